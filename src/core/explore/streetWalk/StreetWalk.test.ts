import {mapViewAtom} from '@/atoms/map';
import {Driver} from '@test/support/Driver';
import {crossroads} from '@test/towns/crossroads';
import {TownPlan, at} from '@test/towns/TownPlan';

/** Starts 100 m south of the origin, and takes one step north. */
async function afterOneStep(town) {
  const app = new Driver({town});
  await app.openMap([0, -100]);
  app.core.explore.startStreetWalk();
  await app.do(() => app.core.explore.streetWalk.advance());
  return {app, walk: app.core.explore.streetWalk};
}

async function reached(town) {
  const {app} = await afterOneStep(town);
  return app.lastHeard()!.replace(/^.*? along Alder Road\. | Next: .*$/g, '');
}

const fromSouth = (toY = 0) =>
  new TownPlan().street('Alder Road', [0, -200], [0, toY]);

describe('the words for', () => {
  it('a crossroads', async () => {
    expect(await reached(crossroads())).toBe(
      'Junction: Birch Lane goes left and right, Alder Road goes ahead.',
    );
  });

  it('a T', async () => {
    const town = fromSouth()
      .street('Birch Lane', [-99, 0], [0, 0])
      .street('Cedar Street', [0, 0], [99, 0]);

    expect(await reached(town)).toBe(
      'Junction: Birch Lane goes left, Cedar Street goes right.',
    );
  });

  it('a staggered junction', async () => {
    const town = fromSouth(200)
      .street('Birch Lane', [0, 0], [99, 0])
      .street('Cedar Street', [0, 15], [-99, 15])
      .joinUp();

    expect(await reached(town)).toBe(
      'Junction: Cedar Street goes left, Alder Road goes ahead, Birch Lane goes right.',
    );
  });

  it.each([14, 28])('a dual carriageway %d m wide', async width => {
    const town = fromSouth(200)
      .street('Ring Road', [-99, 0], [99, 0])
      .street('Ring Road', [99, width], [-99, width])
      .joinUp();

    expect(await reached(town)).toBe(
      'Junction: Ring Road goes left and right, Alder Road goes ahead.',
    );
  });

  it('a roundabout', async () => {
    const town = fromSouth(-20)
      .way(
        {highway: 'primary', junction: 'roundabout'},
        [0, -20],
        [-20, 0],
        [0, 20],
        [20, 0],
        [0, -20],
      )
      .street('Birch Lane', [-20, 0], [-99, 0])
      .street('Cedar Street', [0, 20], [0, 99])
      .street('Dyers Row', [20, 0], [99, 0]);

    expect(await reached(town)).toBe(
      'Roundabout, 3 exits: Birch Lane goes left, Cedar Street goes ahead, Dyers Row goes right.',
    );
  });

  it('a fork', async () => {
    const town = fromSouth()
      .street('Birch Lane', [0, 0], [-30, 99])
      .street('Cedar Street', [0, 0], [30, 99]);

    expect(await reached(town)).toBe(
      'Junction: Birch Lane goes ahead to the left, Cedar Street goes ahead to the right.',
    );
  });

  it('a street that doubles back', async () => {
    const town = fromSouth(200)
      .street('Birch Lane', [0, 0], [60, -99])
      .joinUp();

    expect(await reached(town)).toBe(
      'Junction: Alder Road goes ahead, Birch Lane goes sharp right.',
    );
  });

  it('traffic lights', async () => {
    expect(
      await reached(crossroads().node({highway: 'traffic_signals'}, [0, 0])),
    ).toMatch(/ahead\. Traffic lights\.$/);
  });

  it('a dead end', async () => {
    expect(await reached(fromSouth())).toBe('Dead end.');
  });

  it('a dead end that a path leaves', async () => {
    expect(
      await reached(fromSouth().way({highway: 'footway'}, [0, 0], [0, 50])),
    ).toBe('Dead end. Footpath continues.');
  });

  it('a street that changes its name', async () => {
    expect(
      await reached(fromSouth().street('Northgate', [0, 0], [0, 99])),
    ).toBe('Alder Road becomes Northgate.');
  });

  it('a square', async () => {
    const town = fromSouth()
      .square('Market Square', [-30, 0], [30, 60])
      .street('Birch Lane', [30, 30], [99, 30])
      .joinUp();

    expect(await reached(town)).toBe('Market Square: Birch Lane goes right.');
  });

  it('a loop', async () => {
    const {app, walk} = await afterOneStep(
      fromSouth().street(
        'Alder Road',
        [0, 0],
        [-40, 30],
        [0, 70],
        [40, 30],
        [0, 0],
      ),
    );

    walk.advance();

    expect(app.lastHeard()).toMatch(
      /^210 metres along Alder Road\..*The street loops back to where this step began\./,
    );
  });
});

it.each([
  [
    'a bridge overhead',
    {highway: 'primary', name: 'High Bridge', bridge: 'yes'},
  ],
  ['a pavement', {highway: 'footway', footway: 'sidewalk', name: 'Birch Lane'}],
  ['a driveway', {highway: 'service', service: 'driveway'}],
  [
    'a floor of a shopping centre',
    {highway: 'footway', name: 'Upper Mall', level: '1'},
  ],
])('walks past %s, which is no junction', async (_, tags) => {
  const {app} = await afterOneStep(
    fromSouth().way(tags, [-50, -50], [50, -50]).joinUp(),
  );

  expect(app.lastHeard()).toMatch(/^100 metres along Alder Road\. Dead end\./);
});

it('says the distance, the numbers, and the stops and shops on each side', async () => {
  const town = fromSouth()
    .house(2, 'Alder Road', [12, -150])
    .house(9, 'Alder Road', [-12, -80])
    .house(14, 'Alder Road', [12, -20])
    .node({highway: 'bus_stop', name: 'Town Hall'}, [-8, -60])
    .node({shop: 'bakery', name: 'The Crusty Cob'}, [12, -40]);

  const {app} = await afterOneStep(town);

  expect(app.lastHeard()).toBe(
    '100 metres along Alder Road. Numbers 9 to 14. On the left: Town Hall bus stop. On the right: The Crusty Cob. Dead end. Next: Alder Road, back.',
  );
});

it('recentres the map on the junction reached', async () => {
  const {app} = await afterOneStep(crossroads());

  expect(app.core.store.get(mapViewAtom).centre).toEqual(at(0, 0));
});

it('offers each arm in turn, and the way back', async () => {
  const {app, walk} = await afterOneStep(crossroads());
  app.forgetHeard();

  [1, 2, 3].forEach(() => walk.chooseNextWay());

  expect(app.heard()).toEqual([
    'Birch Lane, right, 3 of 4',
    'Alder Road, back, 4 of 4',
    'Birch Lane, left, 1 of 4',
  ]);
});

it('goes down the arm that was chosen', async () => {
  const {app, walk} = await afterOneStep(crossroads());

  walk.chooseNextWay();
  walk.advance();

  expect(app.lastHeard()).toMatch(/^400 metres along Birch Lane/);
});

it('goes back step by step, as far as the start', async () => {
  const {app, walk} = await afterOneStep(crossroads());
  app.forgetHeard();

  walk.goBack();
  walk.goBack();

  expect(app.heard()).toEqual([
    'Back at Alder Road. Next: Alder Road, north.',
    'This is where the walk began',
  ]);
});

it('does not call the edge of the loaded map a dead end', async () => {
  expect(
    await reached(fromSouth(380).street('Alder Road', [0, 380], [0, 900])),
  ).toBe('Alder Road continues.');
});

it('offers the arms of a junction that the walk began inside', async () => {
  const town = fromSouth(200)
    .street('Ring Road', [-99, -117], [99, -117])
    .street('Ring Road', [99, -83], [-99, -83])
    .joinUp();

  expect(await reached(town)).toBe(
    'Junction: Ring Road goes left and right, Alder Road goes ahead.',
  );
});
