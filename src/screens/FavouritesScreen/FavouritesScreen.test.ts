import {screen} from '@testing-library/react-native';
import {ScrollView} from 'react-native';

import {renderApp} from '@test/support/RenderedApp';

async function withTwoFavourites() {
  const app = await renderApp();
  await app.saved('Home', [0, 0], {address: '2 Alder Road'});
  await app.saved('Office', [0, 900]);
  await app.tap('Favourites');
  return app;
}

it('gives distance and direction once a position is known', async () => {
  const app = await withTwoFavourites();

  await app.stand([0, 300]);

  expect(
    screen.getByLabelText('Home, 300 metres south, 2 Alder Road'),
  ).toBeVisible();
});

it('keeps its scroll bar in view', async () => {
  await withTwoFavourites();

  expect(screen.UNSAFE_getAllByType(ScrollView).at(-1)!.props).toMatchObject({
    showsVerticalScrollIndicator: true,
    persistentScrollbar: true,
  });
});

it('narrows the list as the user types, and speaks the count', async () => {
  const app = await withTwoFavourites();

  await app.type('Search favourites', 'alder');
  await app.wait(1);

  expect([screen.queryByText('Office'), app.lastHeard()]).toEqual([
    null,
    '1 favourite',
  ]);
});

it('does not show the empty state for a search with no match', async () => {
  const app = await withTwoFavourites();

  await app.type('Search favourites', 'zoo');

  expect(screen.getByText(/^No favourites/)).toHaveTextContent(
    'No favourites match',
  );
});

it('opens a favourite on the map', async () => {
  const app = await withTwoFavourites();

  await app.useAction('Office', 'Open');

  expect(screen.getByText('Searched area')).toBeVisible();
});

it.each([
  ['one', ['More for Office', 'Share'], ['Office']],
  ['a selection', ['Share some', /^Home/, 'Share 1 chosen'], ['Home']],
  ['all', ['Share all'], ['Home', 'Office']],
])('shares %s', async (_, taps, names) => {
  const app = await withTwoFavourites();

  await app.tap(...taps);

  expect(app.phone.sharedFiles[0].text.match(/(?<=<name>)\w+/g)).toEqual(names);
});

it('names the offline area that goes with a favourite, before deleting it', async () => {
  const app = await withTwoFavourites();
  await app.do(() => app.core.areas.add(app.core.favourites.all[1], 1000));

  await app.useAction('Office', 'Delete');

  expect(
    screen.getByText(
      /^Its offline area, 1 kilometre around Office, goes with it/,
    ),
  ).toBeVisible();
});

it('deletes nothing when the user cancels', async () => {
  const app = await withTwoFavourites();

  await app.tap('More for Office', 'Delete', 'Cancel');

  expect(screen.getByText('Office')).toBeVisible();
});

it('imports nothing when the user leaves the preview', async () => {
  const app = await withTwoFavourites();
  app.phone.fileToPick = new TextEncoder().encode(
    '<gpx><wpt lat="1" lon="1"/></gpx>',
  );

  await app.tap('Import', 'Cancel');

  expect(screen.queryByText('Place 1')).toBeNull();
});
