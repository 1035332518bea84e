import fc from 'fast-check';

import {Driver, monitoring} from '@test/support/Driver';

const HERE: [number, number] = [7, 100];
const NOTHING_LEFT = {
  watches: 0,
  timers: 0,
  wakeLock: false,
  notification: null,
};

const leftRunning = ({phone, clock}) => ({
  watches: phone.gps.watches.size,
  timers: clock.timers.size,
  wakeLock: phone.task.holdsWakeLock,
  notification: phone.task.notification,
});

describe('the background task', () => {
  it('keeps Monitor speaking with the screen locked', async () => {
    const app = await monitoring();

    app.phone.inFront.set(false);
    await app.stand(HERE);

    expect(app.heard()).toEqual(['On Alder Road']);
  });

  it('has one notification for Monitor and Report', async () => {
    const app = await monitoring();

    await app.core.report.start(app.save('Office', [0, 900]));

    expect(app.phone.task.notification).toMatchObject({
      title: 'Monitor and Report on',
      actions: [{label: 'Where am I'}, {label: 'Repeat'}, {label: 'Stop'}],
    });
  });

  it.each([
    ['whereAmI', /^Near Alder Road/],
    ['repeat', /^On Alder Road$/],
    ['stop', /^Monitor off$/],
  ] as const)(
    "answers the notification's %s from a locked phone",
    async (action, words) => {
      const app = await monitoring();
      app.phone.inFront.set(false);
      await app.stand(HERE);
      app.forgetHeard();

      await app.do(() => app.phone.task.press(action), 1);

      expect(app.heard()).toEqual([expect.stringMatching(words)]);
    },
  );

  it('lasts until the stop notice has been spoken', async () => {
    const app = await monitoring();
    app.phone.ear.speakingMs = 2000;

    await app.switchMonitor(false);
    await app.wait(1);

    expect(leftRunning(app)).toMatchObject({watches: 1, wakeLock: true});
  });

  it('leaves nothing behind, however quickly things are switched on and off', async () => {
    const step = fc.tuple(
      fc.constantFrom(
        'monitorOn',
        'monitorOff',
        'reportOn',
        'reportOff',
        'lock',
        'unlock',
      ),
      fc.constantFrom(null, 0, 0.1, 1),
    );

    await fc.assert(
      fc.asyncProperty(fc.array(step, {maxLength: 12}), async steps => {
        const app = new Driver({prepare: phone => (phone.task.delayMs = 300)});
        const {monitor, report} = app.core;
        const office = app.save('Office', [0, 900]);
        const actions = {
          monitorOn: () => monitor.switchTo(true),
          monitorOff: () => monitor.switchTo(false),
          reportOn: () => report.start(office),
          reportOff: () => report.stop(),
          lock: () => app.phone.inFront.set(false),
          unlock: () => app.phone.inFront.set(true),
        };
        await app.stand(HERE);
        for (const [action, seconds] of steps) {
          actions[action]();
          await (seconds !== null && app.wait(seconds));
        }

        actions.monitorOff();
        await app.do(actions.reportOff, 5);

        expect(leftRunning(app)).toEqual(NOTHING_LEFT);
      }),
      {seed: 1, numRuns: 300},
    );
  });

  it('is explained, and holds no wake lock, when the system will not start it', async () => {
    const app = new Driver({
      prepare: phone => (phone.task.refusesToStart = true),
    });

    await app.switchMonitor(true);

    expect([app.lastHeard(), app.phone.task.holdsWakeLock]).toEqual([
      'Monitor works only while the app is open',
      false,
    ]);
  });
});

describe('without background permission', () => {
  function refused() {
    const app = new Driver({
      prepare: phone => (phone.permissions.background = false),
    });
    app.core.settings.remember('backgroundExplained');
    return app;
  }

  it('Report says that it works only while the app is open', async () => {
    const app = refused();

    await app.do(() => app.core.report.start(app.save('Office', [0, 900])));

    expect(app.lastHeard()).toBe('Report works only while the app is open');
  });

  it('Monitor pauses aloud when the screen locks, and carries on when it opens', async () => {
    const app = refused();
    await app.switchMonitor(true);
    app.forgetHeard();

    app.phone.inFront.set(false);
    await app.stand(HERE, {}, 60);
    app.phone.inFront.set(true);
    await app.stand(HERE);

    expect(app.heard()).toEqual([
      'Monitor paused until the app is open again',
      'On Alder Road',
    ]);
  });
});

it('stops with one message when permission is withdrawn in mid-walk', async () => {
  const app = await monitoring();

  app.phone.permissions.location = 'notGranted';
  await app.do(() => app.phone.gps.fail(), 120);

  expect(app.heard()).toEqual(['Location permission off. Monitor off.']);
});

describe('the next launch', () => {
  it('says once that Monitor was on when the app was killed', async () => {
    const second = await (await monitoring()).relaunch();
    const third = await second.relaunch();

    expect([second.heard(), third.heard()]).toEqual([
      [expect.stringMatching(/^Monitor stopped because the app was closed/)],
      [],
    ]);
  });

  it('says nothing after Monitor was switched off', async () => {
    const app = await monitoring();
    await app.switchMonitor(false);

    expect((await app.relaunch()).heard()).toEqual([]);
  });
});

it('does not say "Monitor on" again after "Monitor off" has cut it off', async () => {
  const app = new Driver({prepare: phone => (phone.ear.speakingMs = 3000)});

  await app.switchMonitor(true);
  await app.switchMonitor(false);
  await app.wait(20);

  expect(app.lastHeard()).toBe('Monitor off');
});

it('keeps speaking when the screen locks while the task is still starting', async () => {
  const app = await monitoring(undefined, phone => (phone.task.delayMs = 500));

  await app.do(() => app.phone.inFront.set(false), 1);
  await app.stand(HERE);

  expect(app.heard()).toEqual(['On Alder Road']);
});
