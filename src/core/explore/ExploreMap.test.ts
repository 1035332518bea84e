import {mapBearingAtom, mapViewAtom} from '@/atoms/map';
import {offsetFrom} from '@/utils/geo';
import {Driver, exploring} from '@test/support/Driver';
import {at} from '@test/towns/TownPlan';

function centreOf(app) {
  const {x, y} = offsetFrom(at(0, 0), app.core.store.get(mapViewAtom).centre);
  return [Math.round(x) + 0, Math.round(y) + 0];
}

async function headingUpAt(point, magneticDeg) {
  const app = new Driver();
  app.core.settings.change('headingUp', true);
  app.phone.compass.report(magneticDeg);
  await app.stand(point);
  await app.openMap(null);
  return app;
}

describe('the view', () => {
  it('follows the walker', async () => {
    const app = await headingUpAt([0, 0], 0);

    await app.stand([0, 30]);

    expect(centreOf(app)).toEqual([0, 30]);
  });

  it('puts what is ahead at the top when heading up', async () => {
    const app = await headingUpAt([-50, 60], 90);

    app.core.explore.touch({x: 200, y: 100});

    expect(app.lastHeard()).toBe('Alder Road');
  });

  it('pans half a span toward true north, however it is turned', async () => {
    const app = await headingUpAt([0, 0], 90);

    app.core.explore.pan(0);

    expect(centreOf(app)).toEqual([0, 100]);
  });

  it('neither turns nor recentres while a finger is down', async () => {
    const app = await headingUpAt([0, 0], 90);
    const bearing = app.core.store.get(mapBearingAtom);
    await app.touch([0, 0]);

    app.phone.compass.report(180);
    await app.stand([0, 30]);

    expect([centreOf(app), app.core.store.get(mapBearingAtom)]).toEqual([
      [0, 0],
      bearing,
    ]);
  });

  it('opens a remote place north up', async () => {
    const app = await headingUpAt([0, 0], 90);

    await app.openMap([0, 500]);

    expect(app.core.store.get(mapBearingAtom)).toBe(0);
  });

  it('says that north is up when there is no compass to turn by', async () => {
    const app = await exploring();
    await app.stand([0, 0]);

    await app.do(() => app.core.explore.toggleHeadingUp(), 1);

    expect(app.lastHeard()).toBe('Heading unknown. North is up.');
  });

  it('returns from a remote place to the user', async () => {
    const app = await exploring();
    await app.stand([0, 700]);

    await app.core.explore.returnToPosition();

    expect(app.core.store.get(mapViewAtom)).toMatchObject({
      centre: at(0, 700),
      isRemote: false,
    });
  });

  it('says "Minimum area" on reaching 50 m, and on pressing against it', async () => {
    const app = await exploring();

    [1, 2, 3].forEach(() => app.core.explore.zoom(-1));

    expect(app.heard()).toEqual([
      '100 metres across',
      'Minimum area',
      'Minimum area',
    ]);
  });
});

describe('address at centre', () => {
  async function afterSearchingBirchLane() {
    const app = await exploring();
    app.core.explore.open({...at(0, 2), street: 'Birch Lane'});
    return app;
  }

  it('names the street that was searched for, though another is nearer', async () => {
    const app = await afterSearchingBirchLane();

    await app.core.explore.sayCentre();

    expect(app.lastHeard()).toMatch(/^Near Birch Lane/);
  });

  it('names the nearest street once the map has been panned', async () => {
    const app = await afterSearchingBirchLane();

    app.core.explore.pan(0);
    await app.core.explore.sayCentre();

    expect(app.lastHeard()).toBe(
      'Near Alder Road. Cross street Birch Lane, 100 metres south.',
    );
  });
});

describe('loading', () => {
  it('speaks the error at 8 s, and announces streets that come later', async () => {
    const app = await exploring(undefined, phone =>
      phone.service.delayAll(20_000),
    );
    const start = app.clock.now();

    await app.wait(30);

    expect(
      app.phone.ear.heard.map(({text, at: time}) => [time - start, text]),
    ).toEqual([
      [400, 'Loading map'],
      [8000, 'Address service not responding'],
      [20_000, 'Map ready'],
    ]);
  });

  it('loads by itself when the connection comes back', async () => {
    const app = await exploring(undefined, phone => phone.online.set(false));

    await app.do(() => app.phone.online.set(true));

    expect(app.heard()).toEqual(['Map ready']);
  });
});

describe('the sensors', () => {
  const watching = ({phone}) => [
    phone.gps.watches.size,
    phone.compass.watches.size,
  ];

  it('stop when the map is left', async () => {
    const app = await headingUpAt([0, 0], 0);

    app.core.explore.pause();

    expect(watching(app)).toEqual([0, 0]);
  });

  it('stop when the screen locks', async () => {
    const app = await headingUpAt([0, 0], 0);

    app.phone.inFront.set(false);

    expect(watching(app)).toEqual([0, 0]);
  });

  it('share one GPS watch with Monitor', async () => {
    const app = await headingUpAt([0, 0], 0);

    await app.switchMonitor(true);

    expect(app.phone.gps.starts).toBe(1);
  });
});

it('calls the centre uncertain when it is the user on a poor fix', async () => {
  const app = new Driver();
  await app.stand([0, 100], {accuracyM: 900});

  await app.openMap(null);
  await app.core.explore.sayCentre();

  expect(app.heardLike(/Position uncertain/)).toEqual([
    'Position uncertain. Accuracy 900 metres.',
    expect.stringMatching(/^Near Alder Road/),
  ]);
});
