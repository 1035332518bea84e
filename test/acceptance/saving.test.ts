import {fireEvent, screen} from '@testing-library/react-native';

import {renderAgain, renderApp} from '../support/RenderedApp';
import {numberedCrossroads} from '../towns/crossroads';

it('6. Favourite creation: "Stop" appears in the list, and "sto" finds it', async () => {
  const app = await renderApp();
  await app.keepStanding([7, 40]);
  await app.tap('Favourites');
  expect(
    screen.getByText('No favourites yet. Add one from Where Am I or here.'),
  ).toBeVisible();

  await app.tap('Add current place');
  await app.type('Name', 'Stop');
  await app.type('Alert distance in metres', '100');
  await app.tap('Save');
  expect(screen.getByLabelText(/^Stop, .*Alert at 100 metres$/)).toBeVisible();

  await app.type('Search favourites', 'sto');
  expect(screen.getByText('Stop')).toBeVisible();
});

it('10. Share and import: two shared favourites come back after being deleted', async () => {
  const app = await renderApp();
  await app.saved('Home', [0, 0]);
  await app.saved('Office', [0, 900]);
  await app.tap('Favourites', 'Share all');
  for (const name of ['Home', 'Office']) {
    await app.useAction(name, 'Delete');
    await app.tap('Delete');
  }
  expect(screen.getByText(/No favourites yet/)).toBeVisible();

  app.phone.fileToPick = new TextEncoder().encode(
    app.phone.sharedFiles[0].text,
  );
  await app.tap('Import');
  expect(screen.getByText('2 places to add.')).toBeVisible();
  expect(screen.getAllByText(/^(Home|Office)$/)).toHaveLength(2);

  await app.tap('Add 2 places');
  expect(screen.getAllByLabelText(/^(Home|Office)$/)).toHaveLength(2);
});

it('12. Offline area: after a relaunch with no network, its streets are still announced', async () => {
  const first = await renderApp({town: numberedCrossroads()});
  await first.saved('Home', [0, 0]);
  await first.tap(
    'Offline areas',
    'Download an area',
    'Home',
    '500 metres',
    'Download',
  );

  const app = await renderAgain(first, {
    prepare: phone => phone.online.set(false),
  });
  await app.stand([0, 50]);
  await app.tap('Explore Map');
  const {x, y} = app.onCanvas([7, 60]);
  await app.do(() =>
    fireEvent(screen.getByLabelText('Map'), 'responderGrant', {
      nativeEvent: {locationX: x, locationY: y},
    }),
  );

  expect(app.heard()).toEqual(['Map ready', 'Alder Road, 12']);
});
