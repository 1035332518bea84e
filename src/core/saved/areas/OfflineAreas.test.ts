import {areasAtom} from '@/atoms/saved';
import {overlaps} from '@/utils/box';
import {DAY_MS} from '@/utils/time';
import {Driver} from '@test/support/Driver';
import {oakby} from '@test/towns/oakby';
import {at} from '@test/towns/TownPlan';

const areasOf = app => app.core.store.get(areasAtom);

async function withAreas(centres, town?) {
  const app = new Driver({town});
  for (const centre of centres) {
    await app.core.areas.add(app.save('Home', centre), 500);
  }
  await app.wait();
  return app;
}

async function offlineAfterRelaunch(first, afterMs = 0) {
  const app = await first.relaunch(afterMs);
  app.phone.online.set(false);
  return app;
}

async function downloadingSlowly() {
  const app = new Driver({prepare: phone => phone.service.delayAll(40_000)});
  const home = app.save('Home', [0, 0]);
  await app.do(() => app.core.areas.add(home, 2000), 1);
  return {app, home};
}

it('gives the same words offline as online, from overlapping areas', async () => {
  async function wordsFrom(app) {
    await app.openMap([0, 60]);
    for (let step = -40; step < 40; step++) {
      await app.touch([step * 2, 60 + step * 3]);
    }
    app.core.explore.startStreetWalk();
    await app.do(() => app.core.explore.streetWalk.advance());
    app.core.explore.pause();
    await app.switchMonitor(true);
    await app.travel([
      [7, -80],
      [7, 7],
      [120, 7],
    ]);
    await app.askWhereAmI();
    await app.core.aroundMe.ask();
    return app.heard();
  }
  const online = await wordsFrom(new Driver({town: oakby()}));

  const offline = await wordsFrom(
    await offlineAfterRelaunch(
      await withAreas(
        [
          [0, -400],
          [0, 600],
        ],
        oakby(),
      ),
    ),
  );

  expect(online.length).toBeGreaterThan(20);
  expect(offline).toEqual(online);
});

describe('a download', () => {
  it('speaks its start, sparing progress, and its end', async () => {
    const {app} = await downloadingSlowly();
    await app.wait(20);

    app.phone.service.lastCall!.onProgress!(1_200_000);
    await app.wait(20);

    expect(app.heard('areas')).toEqual([
      'Downloading Home, 2 kilometres',
      'Still downloading Home, 2 kilometres',
      'Still downloading Home, 2 kilometres, 1.2 megabytes so far',
      'Offline area ready: Home, 2 kilometres',
    ]);
  });

  it('leaves nothing when cancelled', async () => {
    const {app} = await downloadingSlowly();

    await app.do(() => app.core.areas.cancel(areasOf(app)[0]), 60);

    expect([app.lastHeard(), areasOf(app), app.phone.disk.files.size]).toEqual([
      'Download cancelled',
      [],
      0,
    ]);
  });

  it('leaves nothing when its favourite is deleted half way', async () => {
    const {app, home} = await downloadingSlowly();

    await app.do(() => app.core.favourites.delete(home), 60);

    expect([app.phone.disk.records.size, app.phone.disk.files.size]).toEqual([
      0, 0,
    ]);
  });
});

describe('a ready area', () => {
  it('goes, with its file, when its favourite is deleted', async () => {
    const app = await withAreas([[0, 0]]);

    await app.do(() => app.core.favourites.delete(app.core.favourites.all[0]));

    expect([areasOf(app), app.phone.disk.files.size]).toEqual([[], 0]);
  });

  it('answers Where Am I with no connection, years later', async () => {
    const app = await offlineAfterRelaunch(
      await withAreas([[0, 0]]),
      1000 * DAY_MS,
    );
    await app.stand([3, -40]);

    expect(await app.askWhereAmI()).toMatch(
      /^Near Alder Road\. Cross street Birch Lane/,
    );
  });

  it('is never asked for again, even in a view that surrounds it', async () => {
    const app = await withAreas([[0, 0]]);
    await app.openMap();

    await app.do(() => [1, 2, 3, 4].forEach(() => app.core.explore.zoom(1)));

    const [area, ...later] = app.phone.service.boxesAsked;
    expect(later.map(box => overlaps(box, area))).toEqual([
      false,
      false,
      false,
      false,
    ]);
  });

  it('is left with one message when there is no connection', async () => {
    const app = await offlineAfterRelaunch(await withAreas([[0, 0]]));
    await app.switchMonitor(true);
    app.forgetHeard();

    await app.travel([
      [7, 650],
      [7, 900],
    ]);

    expect(app.heard()).toEqual([
      'On Alder Road',
      'Leaving the offline area. No connection; address unavailable.',
    ]);
  });

  it('keeps its centre when refreshed after its favourite has moved', async () => {
    const app = await withAreas([[0, 0]]);
    const [home] = app.core.favourites.all;
    app.core.favourites.save({...home, ...at(0, 2500)}, home.id);

    await app.core.areas.download(areasOf(app)[0]);

    const [first, refreshed] = app.phone.service.boxesAsked;
    expect(refreshed).toEqual(first);
  });

  it('is refreshed, not doubled, when asked for again', async () => {
    const app = await withAreas([[0, 0]]);

    await app.do(() => app.core.areas.add(app.core.favourites.all[0], 500));

    expect([areasOf(app).length, app.phone.disk.files.size]).toEqual([1, 1]);
  });

  it('is read only when it is used, and let go when it is not', async () => {
    const app = await (
      await withAreas([
        [0, -2500],
        [0, 0],
        [0, 2500],
      ])
    ).relaunch();

    for (const y of [0, 2500, 0]) {
      await app.openMap([0, y]);
    }

    const [middle, north] = app.phone.disk.filesRead;
    expect(app.phone.disk.filesRead).toEqual([middle, north, middle]);
  });
});
