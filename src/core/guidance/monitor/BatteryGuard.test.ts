import {Driver, monitoring} from '@test/support/Driver';

async function drainTo(app, percent, isCharging = false) {
  app.phone.battery = {percent, isCharging};
  await app.stand([7, 100], {}, 35);
}

it('warns once at 15%', async () => {
  const app = await monitoring();

  await drainTo(app, 15);
  await drainTo(app, 10);

  expect(app.heardLike(/Battery/)).toEqual([
    'Battery at 15%. Monitor stops below 10%.',
  ]);
});

it('stops Monitor under 10%, and says that alerts are off too', async () => {
  const app = await monitoring();

  await drainTo(app, 9);

  expect(app.lastHeard()).toBe(
    'Battery below 10%. Monitor off. Alerts are off too.',
  );
  expect(app.phone.gps.watches.size).toBe(0);
});

it('lets Report carry on, and says so', async () => {
  const app = await monitoring();
  await app.core.report.start(app.save('Office', [0, 900]));

  await drainTo(app, 9);

  expect(app.lastHeard()).toBe(
    'Battery below 10%. Monitor off. Report and alerts are still on.',
  );
  expect(app.phone.task.notification?.title).toBe('Report on');
});

it.each([
  ['a charging battery', 5, true],
  ['an unknown level', null, false],
])('says nothing of %s', async (_, percent, isCharging) => {
  const app = await monitoring();

  await drainTo(app, percent, isCharging);

  expect(app.heard()).toEqual(['On Alder Road']);
});

it('explains why Monitor cannot start under 10%', async () => {
  const app = new Driver({prepare: phone => (phone.battery.percent = 9)});

  await app.switchMonitor(true);

  expect(app.heard()).toEqual([
    'Monitor cannot start with the battery below 10%. Connect a charger.',
  ]);
});
