import {exploring} from '@test/support/Driver';
import {alderRoad, crossroads} from '@test/towns/crossroads';
import {TownPlan} from '@test/towns/TownPlan';

async function wordsAt(town, point) {
  const app = await exploring(town);
  await app.touch(point);
  await app.wait(1);
  return app.heard().join(' | ');
}

const alongX = (x): [[number, number], [number, number]] => [
  [x, -100],
  [x, 100],
];

describe('the street under the finger', () => {
  it('is the named street, not its unnamed pavement', async () => {
    const town = crossroads().way(
      {highway: 'footway', footway: 'sidewalk'},
      ...alongX(8),
    );

    expect(await wordsAt(town, [9, 40])).toBe('Alder Road');
  });

  it('is a named footway, not a nearer unnamed service road', async () => {
    const town = new TownPlan()
      .way({highway: 'footway', name: 'Glovers Walk'}, ...alongX(2))
      .way({highway: 'service'}, ...alongX(-1));

    expect(await wordsAt(town, [0, 0])).toBe('Glovers Walk');
  });

  it.each([
    ['footway', 'Footpath'],
    ['steps', 'Steps'],
    ['service', 'Service road'],
  ])('is spoken by kind for a lone unnamed %s', async (highway, words) => {
    expect(
      await wordsAt(new TownPlan().way({highway}, ...alongX(0)), [1, 0]),
    ).toBe(words);
  });

  it.each([
    [{highway: 'trunk', ref: 'A82'}, 'A82'],
    [{highway: 'primary'}, 'Main road'],
  ])(
    'does not borrow a name for an unnamed main road: %j',
    async (tags, words) => {
      expect(await wordsAt(alderRoad().way(tags, ...alongX(10)), [9, 40])).toBe(
        words,
      );
    },
  );

  it('is the surface street, not a tunnel under it', async () => {
    const town = alderRoad().way(
      {highway: 'primary', name: 'City Tunnel', tunnel: 'yes'},
      ...alongX(6),
    );

    expect(await wordsAt(town, [6, 40])).toBe('Alder Road');
  });

  it('is a square, anywhere inside it', async () => {
    expect(
      await wordsAt(
        new TownPlan().square('Market Square', [-50, -50], [50, 50]),
        [0, 0],
      ),
    ).toBe('Market Square');
  });

  it.each([
    [14.5, 'Alder Road'],
    [15.5, 'No street'],
  ])('at %d m is "%s"', async (x, words) => {
    expect(await wordsAt(alderRoad(), [x, 40])).toBe(words);
  });

  it('is both streets within 8 m of a junction', async () => {
    expect(await wordsAt(crossroads(), [5, 5])).toBe(
      'Alder Road and Birch Lane',
    );
  });

  it('is only the street where its own slip road leaves it', async () => {
    const town = alderRoad().way({highway: 'primary_link'}, [0, 0], [60, 60]);

    expect(await wordsAt(town, [-3, 0])).toBe('Alder Road');
  });

  it('is only the bridge where it passes over a road', async () => {
    const town = alderRoad().way(
      {highway: 'primary', name: 'High Bridge', bridge: 'yes'},
      [-50, 0],
      [50, 0],
    );

    expect(await wordsAt(town, [3, 1])).toBe('High Bridge');
  });
});

describe('the number under the finger', () => {
  it("is on the finger's side, even if one across the road is nearer", async () => {
    const town = alderRoad()
      .house(11, 'Alder Road', [-12, 40])
      .house(14, 'Alder Road', [12, 60]);

    expect(await wordsAt(town, [5, 40])).toBe('Alder Road, 14');
  });

  it("is from across the road when the finger's side has none", async () => {
    expect(
      await wordsAt(alderRoad().house(11, 'Alder Road', [-12, 40]), [5, 40]),
    ).toBe('Alder Road, 11');
  });

  it('is the house whose frontage is nearest, however far back it stands', async () => {
    const town = alderRoad()
      .house(12, 'Alder Road', [40, 40])
      .house(14, 'Alder Road', [9, 50]);

    expect(await wordsAt(town, [5, 40])).toBe('Alder Road, 12');
  });

  it('is left out beyond 50 m', async () => {
    expect(
      await wordsAt(alderRoad().house(12, 'Alder Road', [12, 92]), [5, 40]),
    ).toBe('Alder Road');
  });

  it("is never another street's", async () => {
    expect(
      await wordsAt(crossroads().house(14, 'Birch Lane', [10, 20]), [5, 20]),
    ).toBe('Alder Road');
  });

  it.each(['12A', '223-06', '15;17'])(
    'keeps %s as it is written',
    async number => {
      expect(
        await wordsAt(
          alderRoad().house(number, 'Alder Road', [12, 40]),
          [5, 40],
        ),
      ).toBe(`Alder Road, ${number}`);
    },
  );

  it('is "about" a number that is worked out from the ends of the block', async () => {
    const town = alderRoad()
      .house(2, 'Alder Road', [12, 0])
      .house(10, 'Alder Road', [12, 80])
      .way({'addr:interpolation': 'even'}, [12, 0], [12, 80]);

    expect(await wordsAt(town, [5, 40])).toBe('Alder Road, about 6');
  });
});
