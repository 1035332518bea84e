import fc from 'fast-check';

import {Driver, monitoring} from '@test/support/Driver';

async function nearStop(prepare?) {
  const app = await monitoring(undefined, prepare);
  app.save('Stop', [0, 0], {alertEnabled: true});
  return app;
}

/** Whether each fix gave an alert. */
async function alertsAt(app, fixes) {
  const alerts: boolean[] = [];
  for (const {metres, accuracyM = 8} of fixes) {
    app.forgetHeard();
    await app.stand([0, metres], {accuracyM});
    alerts.push(app.heard('alert').length > 0);
  }
  return alerts;
}

it('alerts on entering the zone, and again only after leaving it by a fifth', async () => {
  const distances = [150, 99, 104, 97, 119, 95, 5, 121, 99];

  const alerts = await alertsAt(
    await nearStop(),
    distances.map(metres => ({metres})),
  );

  expect(distances.filter((_, i) => alerts[i])).toEqual([99, 99]);
});

it('does not fire on a fix worse than 50 m', async () => {
  expect(
    await alertsAt(await nearStop(), [
      {metres: 50, accuracyM: 51},
      {metres: 50, accuracyM: 50},
    ]),
  ).toEqual([false, true]);
});

it('does not let a fix worse than 50 m reset the zone', async () => {
  expect(
    await alertsAt(await nearStop(), [
      {metres: 50},
      {metres: 400, accuracyM: 90},
      {metres: 50},
    ]),
  ).toEqual([true, false, false]);
});

it('never alerts twice without leaving the zone', async () => {
  const fix = fc.record({
    metres: fc.integer({min: 0, max: 160}).map(metres => metres + 0.5),
    accuracyM: fc.integer({min: 1, max: 80}),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(fix, {minLength: 10, maxLength: 40}),
      async fixes => {
        const alerts = await alertsAt(await nearStop(), fixes);

        const events = fixes.map(({metres, accuracyM}, i) =>
          alerts[i] ? 'alert ' : metres > 120 && accuracyM <= 50 ? 'left ' : '',
        );
        expect(events.join('')).not.toContain('alert alert');
      },
    ),
    {seed: 1},
  );
});

it('speaks and vibrates at once, while the network hangs', async () => {
  const app = await nearStop(phone => phone.service.delayAll(60_000));

  await app.stand([0, 99]);

  expect([...app.heard('alert'), app.phone.vibrations]).toEqual([
    'Approaching Stop, 100 metres',
    ['alert'],
  ]);
});

it('stays silent for a favourite whose alert is off', async () => {
  const app = await monitoring();
  app.save('Stop', [0, 0], {alertEnabled: false});

  expect(await alertsAt(app, [{metres: 10}])).toEqual([false]);
});

it('stays silent while neither Monitor nor Report is on', async () => {
  const app = new Driver();
  app.save('Stop', [0, 0], {alertEnabled: true});
  await app.openMap(null);

  expect(await alertsAt(app, [{metres: 10}])).toEqual([false]);
});

it('alerts under Report alone, and not again when Monitor joins it', async () => {
  const app = new Driver();
  await app.core.report.start(app.save('Stop', [0, 0], {alertEnabled: true}));
  await app.stand([0, 99]);

  await app.switchMonitor(true);
  await app.stand([0, 98]);

  expect(app.heard('alert')).toEqual(['Approaching Stop, 100 metres']);
});
