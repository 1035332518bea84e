import {areasAtom} from '@/atoms/saved';
import {ServiceError} from '@/ports/AddressService';
import {Driver} from '@test/support/Driver';

const areaOf = app => app.core.store.get(areasAtom)[0];

async function withReadyArea() {
  const app = new Driver();
  await app.do(() => app.core.areas.add(app.save('Home', [0, 0]), 500));
  return app;
}

async function offlineTouchAfterRelaunch(first) {
  Object.assign(first.phone.disk, {
    writesLeft: Infinity,
    changesLeft: Infinity,
  });
  const app = await first.relaunch();
  app.phone.online.set(false);
  await app.openMap();
  await app.touch([0, 50]);
  return app.lastHeard();
}

describe.each([
  ['the network drops', phone => phone.online.set(false), 'No connection'],
  [
    'the server is busy',
    phone => phone.service.failAll(new ServiceError('busy')),
    'The map server is busy',
  ],
  [
    'the reply is partial',
    phone => phone.service.failAll(new ServiceError('incomplete')),
    'sent only part of the map',
  ],
  [
    'the reply is over 50 MB',
    phone => phone.service.failAll(new ServiceError('tooLarge')),
    'Choose a smaller radius',
  ],
  [
    'the server fails',
    phone => phone.service.failAll(),
    'Address service not responding',
  ],
  ['the disk is full', phone => (phone.disk.writesLeft = 0), 'storage is full'],
])('when %s in mid-download', (_, fault, reason) => {
  async function suffer(app, download) {
    app.phone.service.delayAll(5000);
    await app.do(download, 1);
    await app.do(() => fault(app.phone), 10);
  }

  it('a new area fails, and the user hears why', async () => {
    const app = new Driver();

    await suffer(app, () => app.core.areas.add(app.save('Home', [0, 0]), 500));

    expect([areaOf(app).status, app.lastHeard()]).toEqual([
      'failed',
      expect.stringContaining(reason),
    ]);
  });

  it('a refresh keeps the old copy', async () => {
    const app = await withReadyArea();

    await suffer(app, () => app.core.areas.download(areaOf(app)));

    expect(await offlineTouchAfterRelaunch(app)).toBe('Alder Road');
  });
});

it('gives up on a server that says nothing for 45 s', async () => {
  const app = new Driver({prepare: phone => phone.service.delayAll(Infinity)});

  await app.do(() => app.core.areas.add(app.save('Home', [0, 0]), 500), 45);

  expect(app.lastHeard()).toContain('Address service not responding');
});

describe('when the app is killed', () => {
  it.each([1, 2, 3])(
    'after write %d of a first download, the area shows as failed, with no file left',
    async changes => {
      const first = new Driver();
      const home = first.save('Home', [0, 0]);
      first.phone.disk.changesLeft = changes;
      await first.do(() => first.core.areas.add(home, 500));

      first.phone.disk.changesLeft = Infinity;
      const app = await first.relaunch();

      expect([areaOf(app).status, app.phone.disk.files.size]).toEqual([
        'failed',
        0,
      ]);
      expect(app.lastHeard()).toContain('The app closed during the download');
    },
  );

  it.each([0, 1, 2, 3, 4])(
    'after write %d of a refresh, one whole copy remains',
    async changes => {
      const app = await withReadyArea();

      app.phone.disk.changesLeft = changes;
      await app.do(() => app.core.areas.download(areaOf(app)));

      expect([
        await offlineTouchAfterRelaunch(app),
        app.phone.disk.files.size,
      ]).toEqual(['Alder Road', 1]);
    },
  );
});

describe.each([
  ['missing', files => files.clear()],
  [
    'truncated',
    files => files.forEach((text, name) => files.set(name, text.slice(0, 40))),
  ],
])('a %s file', (_, damage) => {
  async function launchedWithDamage() {
    const first = await withReadyArea();
    damage(first.phone.disk.files);
    return first.relaunch();
  }

  it('is reported at launch', async () => {
    expect((await launchedWithDamage()).heard()).toEqual([
      'Offline area not usable: Home, 500 metres. Its file is missing or damaged. Download it again.',
    ]);
  });

  it('is mended by Retry', async () => {
    const app = await launchedWithDamage();

    await app.core.areas.download(areaOf(app));

    expect(await offlineTouchAfterRelaunch(app)).toBe('Alder Road');
  });
});

it('reports a file that is garbled but of the right size when it is first used', async () => {
  const first = await withReadyArea();
  first.phone.disk.files.forEach((text, name, files) =>
    files.set(name, 'x'.repeat(text.length)),
  );
  const app = await first.relaunch();

  await app.openMap();

  expect(app.heardLike(/missing or damaged/)).toHaveLength(1);
});

it('does not count time in line against a download', async () => {
  const app = new Driver({prepare: phone => phone.service.delayAll(25_000)});

  await app.do(
    () =>
      ['A', 'B', 'C'].forEach(name =>
        app.core.areas.add(app.save(name, [0, 0]), 500),
      ),
    80,
  );

  expect(app.heardLike(/ready/)).toHaveLength(3);
});
