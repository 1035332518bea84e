import {screen} from '@testing-library/react-native';

import {renderApp} from '@test/support/RenderedApp';

async function searchFor(text, prepare?) {
  const app = await renderApp({prepare});
  await app.tap('Search');
  await app.type('Street or city', text);
  await app.tap('Find places');
  return app;
}

it.each([
  ['No places found', 'Nowhere', undefined],
  ['Type a street or a city first', ' ', undefined],
  ['Search needs a connection', 'Birch', phone => phone.online.set(false)],
  ['Address service not responding', 'Birch', phone => phone.service.failAll()],
  [
    'Address service not responding',
    'Birch',
    phone => phone.service.delayAll(9000),
  ],
])('shows and says "%s"', async (words, text, prepare) => {
  const app = await searchFor(text, prepare);

  await app.wait(10);

  expect(app.lastHeard()).toBe(words);
  expect(screen.getByText(words)).toBeVisible();
});

it('does not search while the user types', async () => {
  const app = await searchFor('Birch');

  await app.type('Street or city', 'Alder');
  await app.wait(5);

  expect(app.phone.service.requests.search).toBe(1);
});

it('answers the same search again without asking the server again', async () => {
  const app = await searchFor('Birch');

  await app.tap('Find places');

  expect([app.heardLike(/found/), app.phone.service.requests.search]).toEqual([
    ['1 place found', '1 place found'],
    1,
  ]);
});

it('tries a failed search again, with no word of the old failure', async () => {
  const app = await searchFor('Birch', phone => phone.online.set(false));
  app.phone.online.set(true);
  app.forgetHeard();

  await app.tap('Find places');

  expect(app.heard().filter(words => words !== 'Searching')).toEqual([
    '1 place found',
  ]);
});

it('credits OpenStreetMap with the results', async () => {
  await searchFor('Birch');

  expect(screen.getByText('© OpenStreetMap contributors')).toBeVisible();
});
