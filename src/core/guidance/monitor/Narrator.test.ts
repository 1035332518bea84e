import {monitoring} from '@test/support/Driver';
import {alderRoad, crossroads} from '@test/towns/crossroads';

describe('street data', () => {
  it('is fetched ahead, so a dead spot changes nothing', async () => {
    const app = await monitoring(
      alderRoad().street('Cedar Street', [0, 320], [200, 320]).joinUp(),
    );
    await app.travel([
      [7, 100],
      [7, 180],
    ]);

    app.phone.online.set(false);
    await app.travel([
      [7, 180],
      [7, 314],
      [50, 314],
    ]);

    expect(app.heardLike(/^On |connection/)).toEqual([
      'On Alder Road',
      'On Cedar Street',
    ]);
  });

  it('spares Nominatim altogether', async () => {
    const app = await monitoring();

    await app.travel([
      [7, -100],
      [7, 600],
    ]);

    expect(app.phone.service.requests.reverse).toBe(0);
  });

  it('is replaced by a reverse lookup every 15 s while it cannot be had', async () => {
    const app = await monitoring(
      crossroads(),
      phone => (phone.service.errors.streetsIn = new Error('Busy')),
    );
    app.phone.service.reverseAnswer = {
      text: '12 Alder Road',
      street: 'Alder Road',
      houseNumber: '12',
    };

    await app.travel([
      [7, 50],
      [7, 125],
    ]);

    expect([app.heard(), app.phone.service.requests.reverse]).toEqual([
      ['Near 12 Alder Road'],
      4,
    ]);
  });

  it('is reported missing once, and the street is spoken when it comes', async () => {
    const app = await monitoring(crossroads(), phone =>
      phone.online.set(false),
    );
    await app.travel([
      [7, 50],
      [7, 150],
    ]);

    app.phone.online.set(true);
    await app.stand([7, 150]);

    expect(app.heard()).toEqual([
      'No connection; address unavailable',
      'On Alder Road',
    ]);
  });

  it('is not missed in silence: new addresses from the reverse lookup are spoken', async () => {
    const app = await monitoring(
      crossroads(),
      phone => (phone.service.errors.streetsIn = new Error('Busy')),
    );

    for (const y of [50, 100]) {
      app.phone.service.reverseAnswer = {
        text: `${y} Alder Road`,
        street: 'Alder Road',
        houseNumber: `${y}`,
      };
      await app.travel([
        [7, y],
        [7, y + 50],
      ]);
    }

    expect(app.heard()).toEqual(['Near 50 Alder Road', 'Near 100 Alder Road']);
  });
});
