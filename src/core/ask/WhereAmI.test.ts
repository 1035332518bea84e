import {Driver} from '@test/support/Driver';
import {alderRoad, crossroads} from '@test/towns/crossroads';
import {TownPlan} from '@test/towns/TownPlan';

async function standingAt(point, details = {}, town = crossroads()) {
  const app = new Driver({town});
  await app.stand(point, details);
  return app;
}

it('gives the address, the cross street, the heading and the accuracy', async () => {
  const app = await standingAt(
    [3, -40],
    {},
    crossroads().house(12, 'Alder Road', [12, -40]),
  );
  app.phone.compass.report(90);

  expect(await app.askWhereAmI()).toBe(
    'Near 12 Alder Road. Cross street Birch Lane, 40 metres north. Facing east. Accuracy 8 metres.',
  );
});

it('speaks in feet when the units are imperial', async () => {
  const app = await standingAt([3, -40]);
  app.core.settings.change('units', 'imperial');

  expect(await app.askWhereAmI()).toMatch(/130 feet north.*Accuracy 26 feet/);
});

it('gives the distance to the nearest street when away from any', async () => {
  expect(await (await standingAt([60, 150])).askWhereAmI()).toMatch(
    /^60 metres from Alder Road\./,
  );
});

it('does not take a bridge overhead for a cross street', async () => {
  const town = alderRoad().way(
    {highway: 'primary', name: 'High Bridge', bridge: 'yes'},
    [-50, 10],
    [50, 10],
  );

  expect(await (await standingAt([3, 50], {}, town)).askWhereAmI()).toMatch(
    /^Near Alder Road\. Heading/,
  );
});

it('names the suburb where the map has no street at all', async () => {
  const app = await standingAt([0, 0], {}, new TownPlan());
  app.phone.service.reverseAnswer = {
    text: 'Westfield',
    street: '',
    houseNumber: null,
  };

  expect(await app.askWhereAmI()).toMatch(/^Near Westfield\./);
});

it.each([
  [0, 0, 'Heading unknown'],
  [0, -1, 'Heading unknown'],
  [1.3, 0, 'Heading north'],
])(
  'at speed %d on course %d with no compass says "%s"',
  async (speedMps, courseDeg, words) => {
    expect(
      await (await standingAt([3, 50], {speedMps, courseDeg})).askWhereAmI(),
    ).toContain(words);
  },
);

it('corrects the compass to true north', async () => {
  const app = new Driver();
  // In New York, magnetic north is about 12 degrees west.
  app.phone.beAt({lat: 40.72, lon: -73.74});
  app.phone.compass.report(30);

  expect(await app.askWhereAmI()).toContain('Facing north.');
});

it.each([
  [50, /Accuracy 50 metres\.$/],
  [51, /Accuracy 51 metres\. Position uncertain\.$/],
  [Infinity, /Accuracy unknown\. Position uncertain\.$/],
])('with an accuracy of %d m ends like %s', async (accuracyM, ending) => {
  expect(await (await standingAt([3, 50], {accuracyM})).askWhereAmI()).toMatch(
    ending,
  );
});

describe('with no current fix', () => {
  it('gives the last known place and its age', async () => {
    const app = await standingAt([3, 50], {accuracyM: 5});
    await app.wait(600);

    expect(await app.askWhereAmI(8)).toBe(
      'Position uncertain. Last known position, 10 minutes ago: near Alder Road.',
    );
  });

  it('explains the wait, then says that there is no position', async () => {
    const app = new Driver();

    await app.askWhereAmI(8);

    expect(app.heard()).toEqual([
      'Finding your position',
      'No GPS position yet',
    ]);
  });

  it('answers as soon as one comes', async () => {
    const app = new Driver();
    await app.askWhereAmI(5);

    await app.stand([3, 50]);

    expect(app.lastHeard()).toMatch(/^Near Alder Road/);
  });
});

describe('when the service', () => {
  it('delays past 8 s, says so at 8 s', async () => {
    const app = await standingAt([3, 50]);
    app.phone.service.delayAll(9000);

    expect(await app.askWhereAmI(8)).toMatch(
      /^Address service not responding\./,
    );
  });

  it('throws, says so each time that the user asks', async () => {
    const app = await standingAt([3, 50]);
    app.phone.service.failAll();

    await app.askWhereAmI();
    await app.askWhereAmI();

    expect(app.heardLike(/^Address service not responding/)).toHaveLength(2);
  });

  it('is slow only with streets, answers from a reverse lookup', async () => {
    const app = await standingAt([3, 50]);
    app.phone.service.delayMs.streetsIn = 20_000;
    app.phone.service.reverseAnswer = {
      text: '12 Alder Road',
      street: 'Alder Road',
      houseNumber: '12',
    };

    expect(await app.askWhereAmI(3)).toMatch(/^Near 12 Alder Road\./);
  });

  it('is out of reach, says so before what the last loaded map shows', async () => {
    const app = await standingAt([3, 50]);
    await app.askWhereAmI();

    app.phone.online.set(false);

    expect(await app.askWhereAmI()).toBe(
      'No connection; address unavailable. Heading unknown. Accuracy 8 metres. Last loaded map: near Alder Road.',
    );
  });
});

it('turns GPS off again once it has answered', async () => {
  const app = await standingAt([3, 50]);

  await app.askWhereAmI();

  expect(app.phone.gps.watches.size).toBe(0);
});

it("does not answer from the last question's fix when there is a newer one", async () => {
  const app = await standingAt([3, -40]);
  await app.askWhereAmI();

  await app.stand([60, 3]);

  expect(await app.askWhereAmI()).toMatch(/^Near Birch Lane/);
});

it("does not give Monitor's old street while poor fixes have carried the user elsewhere", async () => {
  const app = await standingAt([3, -60]);
  await app.switchMonitor(true);

  await app.stand([300, 3], {accuracyM: 65});

  expect(await app.askWhereAmI()).toMatch(/^Near Birch Lane/);
});

it('does not say "No street" at the edge of an offline area', async () => {
  const app = await standingAt([0, 740], {}, new TownPlan());
  await app.core.areas.add(app.save('Home', [0, 0]), 500);
  app.phone.online.set(false);

  expect(await app.askWhereAmI()).toMatch(
    /^No connection; address unavailable/,
  );
});
