import {renderApp} from '@test/support/RenderedApp';

it('explores a street from its row', async () => {
  const app = await renderApp();
  await app.keepStanding([0, 50]);

  await app.tap(
    'Around me',
    'Streets',
    /^Birch Lane, street/,
    'Address at centre',
  );

  expect(app.lastHeard()).toMatch(/^Near Birch Lane\./);
});

it("looks around the map's centre in compass words", async () => {
  const app = await renderApp();
  await app.keepStanding([0, 50], {speedMps: 1.3, courseDeg: 90});

  await app.tap('Explore Map', 'Pan north', 'Around the centre', 'Streets');

  expect(app.lastHeard()).toBe(
    'Alder Road, street, here. Birch Lane, street, 150 metres, south.',
  );
});
