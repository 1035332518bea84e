import {screen} from '@testing-library/react-native';

import {THEMES} from '@/constant/theme';
import {PUBLIC_SERVERS} from '@/models/Settings';
import {renderAgain, renderApp} from '@test/support/RenderedApp';

async function inSettings(...taps) {
  const app = await renderApp();
  await app.tap('Settings', ...taps);
  return app;
}

async function withSearchServer(address) {
  const app = await inSettings('Map servers');
  await app.type('Nominatim address', address);
  await app.tap('Save');
  return app;
}

async function serverAsked(app) {
  await app.core.search.find('Birch');
  return app.phone.service.lastCall.server;
}

it('changes the theme at once, and keeps it after a relaunch', async () => {
  const app = await inSettings('Dark');
  expect(screen.getByText('Theme')).toHaveStyle({
    color: THEMES.dark.colour.text,
  });

  await renderAgain(app);

  expect(screen.getByText('Explore Map')).toHaveStyle({
    color: THEMES.dark.colour.text,
  });
});

it('changes the units at once', async () => {
  await inSettings('Imperial');

  expect(
    screen.getByLabelText('Default alert distance, 328 feet'),
  ).toBeVisible();
});

it("speaks a sample in the app's own voice at the new rate, even with a screen reader on", async () => {
  const app = await inSettings();
  app.phone.ear.isScreenReaderOn = true;

  await app.tap('Increase Speech rate');

  expect(app.phone.ear.heard).toMatchObject([{by: 'voice', rate: 1.25}]);
});

it('stops the Monitor interval at 10 m', async () => {
  const app = await inSettings(...Array(3).fill('Decrease Monitor interval'));

  expect(app.lastHeard()).toBe('Monitor interval, 10 metres');
});

it('gives a new favourite the default alert distance', async () => {
  await inSettings(
    'Increase Default alert distance',
    'Back',
    'Favourites',
    'Add current place',
  );

  expect(screen.getByLabelText('Alert distance in metres')).toHaveDisplayValue(
    '150',
  );
});

it('sends the next search to a new server', async () => {
  expect(
    await serverAsked(await withSearchServer(' https://search.example.org ')),
  ).toBe('https://search.example.org');
});

it('refuses a server that is not https', async () => {
  const app = await withSearchServer('http://search.example.org');

  expect(
    screen.getByText('Enter a web address that starts with https://'),
  ).toBeVisible();
  expect(await serverAsked(app)).toBe(PUBLIC_SERVERS.nominatimUrl);
});

it('resets to the public servers', async () => {
  const app = await withSearchServer('https://search.example.org');

  await app.tap('Map servers', 'Reset to the public servers');

  expect(await serverAsked(app)).toBe(PUBLIC_SERVERS.nominatimUrl);
});

it('clears saved lookups after asking', async () => {
  expect((await inSettings('Clear saved lookups', 'Clear')).heard()).toEqual([
    'Saved lookups cleared',
  ]);
});

it.each([
  /does not replace a cane/,
  /usually under fifteen metres/,
  /OpenStreetMap contributors/,
  /Version 1\.0\.0/,
])('shows %s in About', async words => {
  await inSettings('About');

  expect(screen.getByText(words)).toBeVisible();
});

it.each([
  ['Decrease', '50%'],
  ['Increase', '200%'],
])('%s stops the speech rate at %s', async (direction, rate) => {
  await inSettings(...Array(5).fill(`${direction} Speech rate`));

  expect(screen.getByLabelText(`Speech rate, ${rate}`)).toBeVisible();
});

it('opens the map heading up once that is the default', async () => {
  await inSettings('Open the map heading up', 'Back', 'Explore Map');

  expect(
    screen.getByRole('button', {name: 'Switch to north up'}),
  ).toBeVisible();
});
