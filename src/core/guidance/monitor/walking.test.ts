import {monitoring} from '@test/support/Driver';
import {alderRoad, numberedCrossroads} from '@test/towns/crossroads';
import {TownPlan} from '@test/towns/TownPlan';

const STREET = /^(On|Near) /;

describe('the street', () => {
  it('is spoken on the first good fix, with its numbers', async () => {
    const app = await monitoring(numberedCrossroads());

    await app.stand([7, 100]);

    expect(app.heard()).toEqual(['On Alder Road, numbers 17 to 22']);
  });

  it('does not change for a side road that the walker only passes', async () => {
    const app = await monitoring();

    await app.travel([
      [7, -60],
      [7, 60],
    ]);

    expect(app.heardLike(STREET)).toEqual(['On Alder Road']);
  });

  it.each([
    ['speed and course', {}],
    ['neither speed nor course', {speedMps: null, courseDeg: null}],
  ])(
    'changes within 28 m of a corner, on fixes with %s',
    async (_, details) => {
      const app = await monitoring();

      await app.travel(
        [
          [7, -60],
          [7, 7],
          [35, 7],
        ],
        details,
      );

      expect(app.heardLike(STREET)).toEqual(['On Alder Road', 'On Birch Lane']);
    },
  );

  it('changes in the end for a walker too slow to have a course', async () => {
    const app = await monitoring();

    await app.travel(
      [
        [7, -60],
        [7, 7],
        [70, 7],
      ],
      {speedMps: 0.4},
    );

    expect(app.heardLike(STREET)).toEqual(['On Alder Road', 'On Birch Lane']);
  });

  it('does not change while the walker stands still and GPS drifts', async () => {
    const app = await monitoring();
    await app.travel([
      [7, -60],
      [7, -7],
    ]);

    await app.stand([22, 0], {}, 60);

    expect(app.heardLike(STREET)).toEqual(['On Alder Road']);
  });

  it('is only "Near", once, for a walker well off it', async () => {
    const app = await monitoring(alderRoad());

    await app.travel([
      [45, 0],
      [45, 100],
    ]);

    expect(app.heard()).toEqual(['Near Alder Road']);
  });

  it('is only "Near" for someone who starts at a corner', async () => {
    const app = await monitoring();

    await app.stand([5, 8]);

    expect(app.heard()).toEqual(['Near Alder Road']);
  });

  it('does not flicker between "On" and "Near" at the edge', async () => {
    const app = await monitoring(alderRoad());

    await app.travel([
      [20, 0],
      [28, 30],
      [28, 70],
      [20, 100],
      [28, 130],
      [28, 170],
    ]);

    expect(app.heard()).toEqual(['On Alder Road']);
  });

  it('is the kind of path, far from any street', async () => {
    const app = await monitoring(
      new TownPlan().way({highway: 'path'}, [0, 0], [0, 100]),
    );

    await app.stand([2, 50]);

    expect(app.heard()).toEqual(['Footpath']);
  });

  it('is spoken after the voice has failed to finish an utterance', async () => {
    const app = await monitoring();
    app.phone.ear.speakingMs = Infinity;

    await app.travel([
      [7, -35],
      [7, 7],
      [40, 7],
    ]);

    expect(app.lastHeard()).toBe('On Birch Lane');
  });

  it('is the one that Where Am I gives, though another is nearer', async () => {
    const app = await monitoring();
    await app.travel([
      [7, -60],
      [7, 0],
    ]);

    expect(await app.askWhereAmI()).toMatch(/^Near Alder Road\./);
  });
});

describe('numbers', () => {
  it('are spoken every 25 m', async () => {
    const app = await monitoring(numberedCrossroads());

    await app.travel([
      [7, 50],
      [7, 105],
    ]);

    expect(app.heard()).toEqual([
      'On Alder Road, numbers 7 to 12',
      'Numbers 13 to 16',
      'Numbers 17 to 22',
    ]);
  });

  it('follow the interval in Settings', async () => {
    const app = await monitoring(numberedCrossroads());
    app.core.settings.change('monitorIntervalM', 50);

    await app.travel([
      [7, 50],
      [7, 105],
    ]);

    expect(app.heard()).toEqual([
      'On Alder Road, numbers 5 to 14',
      'Numbers 15 to 24',
    ]);
  });

  it('run from the lowest to the highest, as numbers and not as text', async () => {
    const app = await monitoring(
      alderRoad()
        .house('15;17', 'Alder Road', [12, 5])
        .house('9A', 'Alder Road', [-12, 0]),
    );

    await app.stand([7, 0]);

    expect(app.heard()).toEqual(['On Alder Road, numbers 9A to 17']);
  });
});

it('silences all but alerts under Hush', async () => {
  const app = await monitoring(numberedCrossroads());
  app.save('Stop', [7, 150], {alertEnabled: true});
  app.core.monitor.hush(true);
  app.forgetHeard();

  await app.travel([
    [7, -60],
    [7, 60],
  ]);

  expect(app.heard()).toEqual(['Approaching Stop, 100 metres']);
});

it('names a street that was entered under Hush once Hush ends', async () => {
  const app = await monitoring();
  app.core.monitor.hush(true);
  await app.travel([
    [7, -60],
    [7, 7],
    [70, 7],
  ]);

  app.core.monitor.hush(false);
  await app.stand([70, 7]);

  expect(app.lastHeard()).toBe('On Birch Lane');
});
