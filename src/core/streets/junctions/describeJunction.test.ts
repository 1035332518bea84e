import {afterOneStep, fromSouth, reached} from '@test/support/streetWalk';
import {crossroads} from '@test/towns/crossroads';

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

    await walk.advance();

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
