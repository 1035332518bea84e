import {screen} from '@testing-library/react-native';

import {renderApp} from '@test/support/RenderedApp';

const appWith = permissions =>
  renderApp({prepare: phone => Object.assign(phone.permissions, permissions)});

it('gives the reason and names the servers before the system asks', async () => {
  const app = await appWith({location: 'notGranted'});

  await app.tap('Where Am I');

  expect(screen.getByText(/Nominatim and Overpass/)).toBeVisible();
  expect(app.phone.permissions.dialogsShown).toBe(0);
});

it('carries on with the question once location is granted', async () => {
  const app = await appWith({location: 'notGranted', userAllows: true});
  await app.keepStanding([7, 100]);

  await app.tap('Where Am I', 'Continue');

  expect(app.lastHeard()).toMatch(/^Near Alder Road/);
});

it('gives the reason only the first time', async () => {
  const app = await appWith({location: 'notGranted'});

  await app.tap('Where Am I', 'Continue', 'Ask again');

  expect(app.heard()).toEqual([
    'Location permission off',
    'Location permission off',
  ]);
});

it.each(['Explore Map', 'Where Am I', 'Monitor', 'Around me'])(
  '%s says "Location permission off" when it is denied',
  async feature => {
    const app = await appWith({location: 'notGranted'});

    await app.tap(feature, 'Continue');

    expect(app.lastHeard()).toBe('Location permission off');
    expect(
      screen.getByRole('button', {name: 'Open system settings'}),
    ).toBeVisible();
  },
);

it.each([
  ['approximate', 'Precise location off'],
  ['switchedOff', 'Location is switched off on this phone'],
])('has its own message and settings page for %s', async (location, words) => {
  const app = await appWith({location});
  await app.do(() => app.core.settings.remember('locationExplained'));

  await app.tap('Where Am I', 'Open system settings');

  expect([app.heard(), app.phone.permissions.settingsOpened]).toEqual([
    [words],
    [location],
  ]);
});

it('loads the map when the user comes back from the settings with location allowed', async () => {
  const app = await appWith({location: 'switchedOff'});
  await app.keepStanding([7, 100]);
  await app.tap('Explore Map');

  await app.do(() => app.phone.inFront.set(false));
  app.phone.permissions.location = 'precise';
  await app.do(() => app.phone.inFront.set(true), 1);

  expect(app.lastHeard()).toBe('Map ready');
});

it('lets Search and a searched area work without location', async () => {
  const app = await appWith({location: 'notGranted'});
  await app.tap('Search');
  await app.type('Street or city', 'birch');

  await app.tap('Find places', /^Birch Lane/);

  expect(app.lastHeard()).toBe('Map ready');
});
