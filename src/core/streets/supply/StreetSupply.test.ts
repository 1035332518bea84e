import {boxAround, containsBox} from '@/utils/box';
import {DAY_MS} from '@/utils/time';
import {Driver, exploring} from '@test/support/Driver';
import {at} from '@test/towns/TownPlan';

it('asks for the same box from nearby positions, which gives neither away', async () => {
  const [first, second] = [new Driver(), new Driver()];

  await first.openMap([0, 0]);
  await second.openMap([23, -41]);

  expect(first.phone.service.boxesAsked).toEqual(
    second.phone.service.boxesAsked,
  );
});

it('fetches a whole wide view in one request', async () => {
  const app = await exploring();

  await app.do(() => [1, 2, 3, 4].forEach(() => app.core.explore.zoom(1)));

  const [, ...later] = app.phone.service.boxesAsked;
  expect(later.map(box => containsBox(box, boxAround(at(0, 0), 1000)))).toEqual(
    [true],
  );
});

it('keeps a box within the 180th meridian', async () => {
  const app = await exploring();

  await app.do(() => app.core.explore.open({lat: -16.8, lon: 179.9999}));

  expect(app.phone.service.boxesAsked[1].east).toBe(180);
});

it.each([
  [29, 0],
  [31, 1],
])(
  'after %d days, asks %d times for streets that it had',
  async (days, requests) => {
    const app = await (await exploring()).relaunch(days * DAY_MS);

    await app.openMap();

    expect(app.phone.service.requests.streetsIn).toBe(requests);
  },
);

it('drops the oldest streets once the cache passes 50 MB', async () => {
  const first = new Driver();
  const names = [3, 2, 1].map(
    age => `cache1_${first.clock.now() - age}_1_1_2_2.json`,
  );
  names.forEach(name =>
    first.phone.disk.files.set(name, 'x'.repeat(20_000_000)),
  );

  const app = await first.relaunch();

  expect([...app.phone.disk.files.keys()]).toEqual(names.slice(1));
});

it('fetches again in place of a damaged cache file', async () => {
  const first = await exploring();
  first.phone.disk.files.forEach((text, name, files) =>
    files.set(name, text.slice(0, 50)),
  );
  const app = await first.relaunch();

  await app.openMap();
  await app.touch([0, 50]);

  expect(app.lastHeard()).toBe('Alder Road');
});

it('still shows the streets when the disk is full', async () => {
  const app = await exploring(undefined, phone => (phone.disk.writesLeft = 0));

  await app.touch([0, 50]);

  expect(app.heard()).toEqual(['Alder Road']);
});

it('caches nothing from a failed request', async () => {
  const app = await exploring(undefined, phone => phone.service.failAll());

  expect(app.phone.disk.files.size).toBe(0);
});

it('clears saved streets and addresses, and keeps offline areas', async () => {
  const app = await exploring();
  app.phone.service.reverseAnswer = {
    text: 'Alder Road',
    street: 'Alder Road',
    houseNumber: null,
  };
  await app.core.explore.sayCentre();
  await app.core.areas.add(app.save('Office', [0, 2500]), 500);

  await app.core.clearLookups();

  const {files, lookups} = app.phone.disk;
  expect([...files.keys(), ...lookups.keys()]).toEqual([
    expect.stringMatching(/^area/),
  ]);
});

it('does not make a new place wait behind the download of one that was left', async () => {
  const app = await exploring(undefined, phone =>
    phone.service.delayAll(40_000),
  );
  app.phone.service.delayAll(0);

  await app.openMap([0, 2500]);

  expect(app.heard()).toEqual(['Map ready']);
});
