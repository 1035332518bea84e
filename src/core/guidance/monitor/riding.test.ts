import {monitoring} from '@test/support/Driver';
import {alderRoad, numberedCrossroads} from '@test/towns/crossroads';
import {TownPlan} from '@test/towns/TownPlan';

const BUS = {speedMps: 10};
const TRAIN = {speedMps: 25};

function withLanes(town) {
  for (let y = 0; y < 2400; y += 60) {
    town
      .street(`Lane ${y}`, [-200, y], [200, y])
      .node({highway: 'bus_stop', name: `Stop ${y}`}, [8, y + 20]);
  }
  return town;
}

it('gives at most one routine message in 15 s, past a lane and a stop every 60 m', async () => {
  const app = await monitoring(withLanes(alderRoad()));

  await app.travel(
    [
      [0, -100],
      [0, 2400],
    ],
    TRAIN,
  );

  const times = app.phone.ear.heard.map(({at}) => at);
  expect(Math.min(...times.slice(1).map((time, i) => time - times[i]))).toBe(
    15_000,
  );
});

it('speaks no numbers or junctions', async () => {
  const app = await monitoring(numberedCrossroads());

  await app.travel(
    [
      [0, -200],
      [0, 400],
    ],
    BUS,
  );

  expect(app.heard()).toEqual(['On Alder Road']);
});

it('stays quiet while the bus creeps up to a junction', async () => {
  const app = await monitoring(numberedCrossroads());
  await app.travel(
    [
      [0, -300],
      [0, -35],
    ],
    BUS,
  );

  await app.travel([
    [0, -35],
    [0, -5],
  ]);

  expect(app.heard()).toEqual(['On Alder Road']);
});

it('speaks numbers again once the rider has walked on from the stop', async () => {
  const app = await monitoring(numberedCrossroads());
  await app.travel(
    [
      [0, -300],
      [0, 50],
    ],
    BUS,
  );

  await app.travel([
    [7, 50],
    [7, 130],
  ]);

  expect(app.lastHeard()).toMatch(/^Numbers /);
});

it('names each stop once as it is passed', async () => {
  const town = alderRoad()
    .node({highway: 'bus_stop', name: 'Town Hall'}, [8, 300])
    .node({highway: 'bus_stop', name: 'Town Hall'}, [-8, 480]);
  const app = await monitoring(town);

  await app.travel(
    [
      [0, 0],
      [0, 800],
    ],
    BUS,
  );

  expect(app.heard()).toEqual(['On Alder Road', 'Passing Town Hall bus stop']);
});

describe('a train', () => {
  it('is never "On" a street that it crosses or runs beside', async () => {
    const app = await monitoring(
      withLanes(new TownPlan()).street(
        'Railway Terrace',
        [12, 900],
        [12, 1200],
      ),
    );

    await app.travel(
      [
        [0, -100],
        [0, 2400],
      ],
      TRAIN,
    );

    expect(app.heardLike(/^On /)).toEqual([]);
  });

  it('hears stations, and not the bus stops on the bridges above', async () => {
    const app = await monitoring(
      withLanes(new TownPlan()).node(
        {railway: 'station', name: 'Oakby'},
        [40, 1000],
      ),
    );

    await app.travel(
      [
        [0, -100],
        [0, 2400],
      ],
      TRAIN,
    );

    expect(app.heardLike(/Pass/)).toEqual(['Passing Oakby station']);
  });
});

it('takes a ride that starts at a corner for a bus, and names its first stop', async () => {
  const app = await monitoring(
    numberedCrossroads().node(
      {highway: 'bus_stop', name: 'Town Hall'},
      [8, 200],
    ),
  );
  await app.stand([5, 12], {}, 20);

  await app.travel(
    [
      [3, 12],
      [3, 300],
    ],
    BUS,
  );

  expect(app.heard()).toEqual([
    'Near Alder Road',
    'On Alder Road',
    'Passing Town Hall bus stop',
  ]);
});
