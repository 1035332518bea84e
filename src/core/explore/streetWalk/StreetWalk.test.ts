import {mapViewAtom} from '@/atoms/map';
import {afterOneStep, fromSouth, reached} from '@test/support/streetWalk';
import {crossroads} from '@test/towns/crossroads';
import {at} from '@test/towns/TownPlan';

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
  await walk.advance();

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

describe('a street that runs off the loaded map', () => {
  const longRoad = () => fromSouth(380).street('Northgate', [0, 380], [0, 900]);

  it('is followed to what really comes next', async () => {
    expect(await reached(longRoad())).toBe('Alder Road becomes Northgate.');
  });

  it('is not called a dead end when there is no connection', async () => {
    const {app} = await afterOneStep(longRoad(), phone =>
      phone.online.set(false),
    );

    expect(app.lastHeard()).toBe(
      'That way leaves the loaded map. No connection; address unavailable.',
    );
  });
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
