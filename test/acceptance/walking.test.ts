import {screen} from '@testing-library/react-native';

import {renderApp} from '../support/RenderedApp';

it('7. Single proximity alert: no second alert until the route has left beyond 120 m', async () => {
  const app = await renderApp();
  await app.saved('Stop', [80, 0], {alertEnabled: true});
  await app.tap('Monitor');

  // At y = 85 the walker is 117 m from the stop.
  await app.travel(
    [
      [0, -100],
      [0, 85],
      [0, 0],
    ],
    {speedMps: 4},
  );
  expect(app.heard('alert')).toEqual(['Approaching Stop, 100 metres']);

  await app.travel(
    [
      [0, 0],
      [0, 95],
      [0, 0],
    ],
    {speedMps: 4},
  );
  expect(app.heard('alert')).toHaveLength(2);
});

it('8. Repeat: Monitor says its last update again', async () => {
  const app = await renderApp();
  await app.tap('Monitor', 'Open Monitor');
  await app.stand([7, 80]);
  expect(app.lastHeard()).toBe('On Alder Road');
  app.forgetHeard();

  await app.tap('Repeat');

  expect(app.heard()).toEqual(['On Alder Road']);
});

it('9. Report progress: half way to a favourite 1000 m off, it says 500 metres and 50%', async () => {
  const app = await renderApp();
  await app.saved('Office', [0, 1000]);
  await app.stand([0, 0]);
  await app.tap('Report', /^Office/);

  await app.travel(
    [
      [0, 0],
      [0, 500],
    ],
    {speedMps: 10},
  );

  expect(app.lastHeard()).toBe('Office, 500 metres remaining, 50% done.');
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({now: 50});
});

it('11. Background permission refused: Monitor says that it works only while open', async () => {
  const app = await renderApp({
    prepare: phone => (phone.permissions.background = false),
  });

  await app.tap('Monitor', 'Continue');

  expect(app.lastHeard()).toBe('Monitor works only while the app is open');
  expect(screen.getByRole('switch', {name: 'Monitor'})).toBeChecked();
});
