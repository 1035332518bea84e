import {aroundAtom} from '@/atoms/map';
import {Driver} from '@test/support/Driver';
import {crossroads} from '@test/towns/crossroads';
import {at} from '@test/towns/TownPlan';

const HEADING_NORTH = {speedMps: 1.3, courseDeg: 0};
const withStop = () =>
  crossroads().node({highway: 'bus_stop', name: 'Town Hall'}, [35, 70]);

async function lookingAround(town, details: object = HEADING_NORTH, spot?) {
  const app = new Driver({town});
  await app.stand([0, 50], details);
  await app.do(() => app.core.aroundMe.ask(spot), 1);
  return app;
}

it('gives name, kind, distance and clock direction', async () => {
  expect((await lookingAround(withStop())).lastHeard()).toBe(
    "Town Hall, bus stop, 40 metres, 2 o'clock.",
  );
});

it('uses compass words when there is no heading', async () => {
  expect((await lookingAround(withStop(), {})).lastHeard()).toBe(
    'Town Hall, bus stop, 40 metres, north-east.',
  );
});

it('uses compass words around a spot on the map', async () => {
  expect(
    (await lookingAround(withStop(), HEADING_NORTH, at(35, 100))).lastHeard(),
  ).toBe('Town Hall, bus stop, 30 metres, south.');
});

it('says a stop once, though it is mapped as several objects', async () => {
  const town = withStop()
    .node({public_transport: 'platform', name: 'Town Hall'}, [33, 68])
    .node(
      {public_transport: 'stop_position', bus: 'yes', name: 'Town Hall'},
      [40, 75],
    );

  expect((await lookingAround(town)).lastHeard()).toBe(
    "Town Hall, bus stop, 40 metres, 2 o'clock.",
  );
});

it.each([
  [{crossing: 'zebra'}, 'zebra crossing'],
  [
    {
      crossing: 'traffic_signals',
      'traffic_signals:sound': 'yes',
      tactile_paving: 'yes',
    },
    'crossing with traffic lights, sound signal and tactile paving',
  ],
  [{'traffic_signals:sound': 'no', tactile_paving: 'incorrect'}, 'crossing'],
])(
  'names a crossing tagged %j with the street that it crosses',
  async (tags, words) => {
    const town = crossroads()
      .node({highway: 'crossing', ...tags}, [0, 20])
      .joinUp();

    expect((await lookingAround(town)).lastHeard()).toBe(
      `Alder Road, ${words}, 30 metres, 6 o'clock.`,
    );
  },
);

describe('along a row of shops, one every 30 m', () => {
  const shops = () =>
    [8, 7, 6, 5, 4, 3, 2, 1].reduce(
      (town, n) =>
        town.node({shop: 'bakery', name: `Shop ${n}`}, [0, 50 + 30 * n]),
      crossroads(),
    );

  it('speaks the nearest five', async () => {
    expect(
      (await lookingAround(shops())).lastHeard()!.match(/Shop \d/g),
    ).toEqual(['Shop 1', 'Shop 2', 'Shop 3', 'Shop 4', 'Shop 5']);
  });

  it('lists all within 200 m', async () => {
    expect(
      (await lookingAround(shops())).core.store.get(aroundAtom).things,
    ).toHaveLength(6);
  });
});

it.each([
  [
    'street',
    "Alder Road, street, here. Birch Lane, street, 50 metres, 6 o'clock.",
  ],
  ['favourite', "Home, favourite, 20 metres, 9 o'clock."],
  ['shop', 'Nothing found within 200 metres.'],
] as const)(
  'speaks only one kind under the %s filter',
  async (filter, words) => {
    const app = await lookingAround(withStop());
    app.save('Home', [-20, 50]);

    await app.do(() => app.core.aroundMe.ask(undefined, filter), 1);

    expect(app.lastHeard()).toBe(words);
  },
);

it('gives the outage, not "Nothing found", where no map has loaded', async () => {
  const app = new Driver({prepare: phone => phone.online.set(false)});

  await app.core.aroundMe.ask(at(0, 0));

  expect(app.lastHeard()).toBe('No connection; address unavailable.');
});

it('speaks from where the user is by the time a slow map arrives', async () => {
  const app = new Driver({
    town: withStop(),
    prepare: phone => phone.service.delayAll(15_000),
  });
  await app.stand([0, 50]);
  app.core.aroundMe.ask();

  await app.travel([
    [0, 50],
    [0, 72],
  ]);

  expect(app.heard()).toEqual([
    'Looking around',
    'Address service not responding.',
    "Town Hall, bus stop, 35 metres, 3 o'clock.",
  ]);
});
