import {screen} from '@testing-library/react-native';

import {renderApp} from '@test/support/RenderedApp';
import {alderRoad} from '@test/towns/crossroads';

async function onATrip() {
  const app = await renderApp({
    town: alderRoad().node({highway: 'bus_stop', name: 'Town Hall'}, [8, 200]),
  });
  await app.saved('Office', [0, 1000], {
    alertEnabled: true,
    alertDistanceM: 800,
  });
  await app.stand([0, 0]);
  await app.tap('Monitor', 'Report', /^Office/);
  await app.travel(
    [
      [0, 0],
      [0, 300],
    ],
    {speedMps: 10},
  );
  return app;
}

it('shows the distance that remains', async () => {
  await onATrip();

  expect(
    screen.getByLabelText('700 metres remaining in a straight line'),
  ).toBeVisible();
});

it('shows the last stop that was passed', async () => {
  await onATrip();

  expect(
    screen.getByText('Last stop passed: Town Hall bus stop'),
  ).toBeVisible();
});

it('goes back to the picker on Stop', async () => {
  const app = await onATrip();

  await app.tap('Stop');

  expect([app.lastHeard(), app.focused.at(-1)]).toEqual([
    'Report off',
    'Choose a destination',
  ]);
});

it("keeps the last alert for its own Repeat, on Monitor's screen", async () => {
  const app = await onATrip();

  await app.tap('Back', 'Open Monitor', 'Repeat alert');

  expect(app.lastHeard()).toMatch(/^Approaching Office/);
});

it('narrows the destinations as the user types', async () => {
  const app = await renderApp();
  await app.saved('Home', [0, 0]);
  await app.saved('Office', [0, 1000]);
  await app.tap('Report');

  await app.type('Search favourites', 'off');

  expect(screen.getByText(/^(Home|Office)$/)).toHaveTextContent('Office');
});
