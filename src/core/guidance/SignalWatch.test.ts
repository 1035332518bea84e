import {Driver, monitoring} from '@test/support/Driver';

const HERE: [number, number] = [7, 100];

describe('the GPS signal', () => {
  it('is lost and found once over ten short gaps and a long one', async () => {
    const app = await monitoring();

    for (const gap of [...Array(10).fill(3), 120, 0]) {
      await app.stand(HERE);
      await app.wait(gap);
    }

    expect(app.heard()).toEqual([
      'On Alder Road',
      'GPS signal lost',
      'GPS signal found',
      'On Alder Road',
    ]);
  });

  it('is lost, and the watch restarted, when the same fix comes for 120 s', async () => {
    const app = await monitoring();

    await app.stand(HERE, {takenAt: app.clock.now()}, 120);

    expect(app.heardLike(/GPS/)).toEqual(['GPS signal lost']);
    expect(app.phone.gps.starts).toBeGreaterThan(1);
  });

  it('is lost when fixes are poor, and no street is spoken from them', async () => {
    const app = await monitoring();

    await app.stand(HERE, {accuracyM: 80}, 60);

    expect(app.heard()).toEqual(['GPS signal lost']);
  });

  it('is watched again after a fault', async () => {
    const app = await monitoring();

    await app.do(() => app.phone.gps.fail(), 6);

    expect([app.phone.gps.starts, app.phone.gps.watches.size]).toEqual([2, 1]);
  });
});

it('tells someone who switches Monitor on that Report has already lost the signal', async () => {
  const app = new Driver();
  await app.do(() => app.core.report.start(app.save('Office', [0, 900])), 60);

  await app.switchMonitor(true);

  expect(app.heard('monitor').at(-1)).toBe('GPS signal lost');
});

it.each([-60_000, 60_000])(
  "follows the walker when the phone's clock is out by %d ms",
  async skewMs => {
    const app = await monitoring();

    for (let second = 0; second < 40; second++) {
      await app.stand(HERE, {takenAt: app.clock.now() + skewMs});
    }

    expect(app.heard()).toEqual(['On Alder Road']);
  },
);
