import {Driver} from '@test/support/Driver';

const names = app => app.core.favourites.all.map(favourite => favourite.name);

function withDamagedOffice(damage = '{"id":') {
  const app = new Driver();
  app.save('Home', [0, 0]);
  const key = `v1/favourite/${app.save('Office', [0, 900]).id}`;
  app.phone.disk.records.set(key, damage);
  return {app, key};
}

describe('a damaged record', () => {
  it.each(['{"id":', 'null', '{"id":"1","name":"Office","lat":91}'])(
    'such as %s costs no other',
    async damage => {
      expect(names(await withDamagedOffice(damage).app.relaunch())).toEqual([
        'Home',
      ]);
    },
  );

  it('is told to the user, once', async () => {
    const second = await withDamagedOffice().app.relaunch();
    const third = await second.relaunch();

    expect([second.heard(), third.heard()]).toEqual([
      [expect.stringMatching(/^1 saved item is damaged/)],
      [],
    ]);
  });

  it('is not overwritten by later saves', async () => {
    const {app, key} = withDamagedOffice();

    (await app.relaunch()).save('Café', [0, 50]);

    expect(app.phone.disk.records.get(key)).toBe('{"id":');
  });

  it('is set aside when it is a setting that the user chooses again', () => {
    const app = new Driver({
      prepare: phone => phone.disk.records.set('v1/setting/units', 'metr'),
    });

    app.core.settings.change('units', 'imperial');

    expect(app.phone.disk.records.get('damaged/setting/units')).toBe('metr');
  });
});

it("leaves a newer version's data untouched, and says so", async () => {
  const first = new Driver();
  first.phone.disk.records.set('v2/setting/units', 'furlongs');
  const app = await first.relaunch();

  app.core.settings.change('units', 'imperial');

  expect(app.phone.disk.records.get('v2/setting/units')).toBe('furlongs');
  expect(app.lastHeard()).toMatch(/newer Hereabouts/);
});

describe('a failed write', () => {
  const fullPhone = () =>
    new Driver({prepare: phone => (phone.disk.writesLeft = 0)});

  it('of a favourite is said aloud and not shown as saved', () => {
    const app = fullPhone();

    app.save('Home', [0, 0]);

    expect([app.heard(), names(app)]).toEqual([
      ['Not saved. The phone’s storage may be full.'],
      [],
    ]);
  });

  it('of a setting is said aloud and changes nothing', () => {
    const app = fullPhone();

    app.core.settings.change('units', 'imperial');

    expect([app.lastHeard(), app.core.settings.current.units]).toEqual([
      expect.stringMatching(/^Not saved/),
      'metric',
    ]);
  });
});

it('keeps the id and the creation time of a favourite that is edited', async () => {
  const app = new Driver();
  const home = app.save('Home', [0, 0]);
  await app.wait(60);

  app.core.favourites.save({...home, name: 'Flat'}, home.id);

  expect(home.id).toMatch(/^[\da-f-]{36}$/);
  expect((await app.relaunch()).core.favourites.all).toEqual([
    {...home, name: 'Flat', updatedAt: '2027-01-04T09:01:00.000Z'},
  ]);
});

it("starts with the units of the phone's locale", () => {
  expect(
    new Driver({prepare: phone => (phone.usesMetric = false)}).core.settings
      .current.units,
  ).toBe('imperial');
});
