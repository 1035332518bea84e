/** @jest-environment node */
import {PUBLIC_SERVERS} from '@/models/Settings';
import {html, json, serviceAnswering} from '@test/support/loopbackServer';

import {gapMsFor} from './Nominatim';

const HERE = {lat: 51.5007, lon: -0.1246};
const place = (address, extra = {}) => ({
  lat: '51.5007',
  lon: '-0.1246',
  display_name: 'Corner Stores, Oakby',
  address,
  ...extra,
});

async function reverseOf(body) {
  const {service, call} = await serviceAnswering(json(body));
  return service.reverse(HERE, call);
}

async function searchOf(body) {
  const {service, call} = await serviceAnswering(json(body));
  return service.search('anything', call);
}

describe('a search', () => {
  it('sends the text as text, with our own User-Agent', async () => {
    const {service, call, requests} = await serviceAnswering(json([]));

    await service.search('A&B #1?', call);

    expect(requests).toMatchObject([
      {
        url: '/search?q=A%26B%20%231%3F&format=jsonv2&addressdetails=1&limit=10',
        headers: {'user-agent': expect.stringMatching(/^Hereabouts\/1\.2\.3 /)},
      },
    ]);
  });

  it('gives name, locality and country', async () => {
    const reply = [
      place(
        {
          road: 'Alder Road',
          suburb: 'Westfield',
          town: 'Oakby',
          country: 'United Kingdom',
        },
        {name: 'Alder Road'},
      ),
    ];

    expect(await searchOf(reply)).toEqual([
      {
        ...HERE,
        name: 'Alder Road',
        street: 'Alder Road',
        locality: 'Oakby',
        country: 'United Kingdom',
      },
    ]);
  });

  it('names a house by its address', async () => {
    expect(
      await searchOf([
        place({house_number: '9', road: 'Alder Road'}, {name: ''}),
      ]),
    ).toMatchObject([{name: '9 Alder Road'}]);
  });

  it('leaves blank what the service leaves out', async () => {
    expect(await searchOf([place(undefined, {name: null})])).toMatchObject([
      {name: 'Corner Stores', locality: '', country: ''},
    ]);
  });

  it('takes an empty list for no result', async () => {
    expect(await searchOf([])).toEqual([]);
  });
});

describe('a reverse lookup', () => {
  it('asks for local names', async () => {
    const {service, call, requests} = await serviceAnswering(json(place({})));

    await service.reverse(HERE, call);

    expect(requests).toMatchObject([
      {
        url: '/reverse?lat=51.50070&lon=-0.12460&format=jsonv2&addressdetails=1',
        headers: {'accept-language': '*'},
      },
    ]);
  });

  it.each([
    [
      {shop: 'Corner Stores', house_number: '12', road: 'Alder Road'},
      '12 Alder Road',
    ],
    [{pedestrian: 'Butter Lane'}, 'Butter Lane'],
    [{suburb: 'Westfield'}, 'Westfield'],
    [{house_number: '4', hamlet: 'Nether Oakby'}, '4 Nether Oakby'],
  ])('reads %j as "%s"', async (address, text) => {
    expect(await reverseOf(place(address))).toMatchObject({text});
  });

  it('does not trust the street or number of a house 344 m away', async () => {
    const reply = place(
      {house_number: '12', road: 'Alder Road', suburb: 'Westfield'},
      {lat: '51.5038'},
    );

    expect(await reverseOf(reply)).toEqual({
      text: 'Westfield',
      street: '',
      houseNumber: null,
    });
  });

  it.each([{error: 'Unable to geocode'}, place({country: 'Suomi'})])(
    'takes %j for no address',
    async reply => {
      expect(await reverseOf(reply)).toBeNull();
    },
  );
});

it.each([
  ['403', html(403)],
  ['429', html(429)],
  ['503', html(503)],
  ['HTML with 200', html(200)],
  ['JSON of another shape', json({error: {code: 400}})],
  ['a coordinate that is no number', json(place({}, {lat: 'nan'}))],
  ['a dropped connection', response => response.destroy()],
])('rejects %s', async (_, answer) => {
  const {service, call} = await serviceAnswering(answer);

  await expect(service.reverse(HERE, call)).rejects.toThrow();
});

describe('the limiter', () => {
  async function waitAfter(answer) {
    const {service, call, clock} = await serviceAnswering(answer);
    await Promise.allSettled([service.search('first', call)]);
    service.reverse(HERE, call);
    await clock.advance();
    return [...clock.timers].map(timer => timer.dueAt - clock.now());
  }

  it.each([
    ['an answer', json([]), 500],
    ['a 429', html(429), 30_000],
    ['Retry-After in seconds', html(503, {'Retry-After': '120'}), 120_000],
    [
      'Retry-After as a date',
      html(503, {'Retry-After': 'Mon, 04 Jan 2027 09:01:00 GMT'}),
      60_000,
    ],
  ])('holds the next call back after %s', async (_, answer, ms) => {
    expect(await waitAfter(answer)).toEqual([ms]);
  });

  it('keeps calls to the public server a second apart', () => {
    expect(gapMsFor(`${PUBLIC_SERVERS.nominatimUrl}/`)).toBe(1000);
  });

  it('never sends a lookup that was abandoned while it waited', async () => {
    const {service, call, clock, requests} = await serviceAnswering(
      json(place({})),
    );
    await service.reverse({lat: 1, lon: 0}, call);
    const abandoned = new AbortController();
    const lookups = Promise.allSettled([
      service.reverse({lat: 2, lon: 0}, {...call, signal: abandoned.signal}),
      service.reverse({lat: 3, lon: 0}, call),
    ]);

    abandoned.abort();
    await clock.advance(500);
    await lookups;

    expect(requests.map(({url}) => url!.match(/lat=\d/)![0])).toEqual([
      'lat=1',
      'lat=3',
    ]);
  });
});
