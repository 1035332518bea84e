import {DAY_MS} from '@/utils/time';
import {Driver, exploring} from '@test/support/Driver';
import {crossroads} from '@test/towns/crossroads';

const reverseSays = (houseNumber, street) => phone => {
  phone.service.reverseAnswer = {
    text: `${houseNumber} ${street}`,
    street,
    houseNumber,
  };
};

async function rest(app, point, seconds = 1) {
  await app.touch(point);
  await app.wait(seconds);
}

describe('off the street', () => {
  it('names a street that the finger jumps over between two touch events', async () => {
    const app = await exploring();

    await app.touch([-70, 60], [70, 60]);

    expect(app.heard()).toEqual(['Alder Road']);
  });

  it('says nothing of a gap that the finger crosses within half a second', async () => {
    const app = await exploring();

    await app.touch([0, 60]);
    await rest(app, [40, 40], 0.4);
    await rest(app, [60, 0]);

    expect(app.heard()).toEqual(['Alder Road', 'Birch Lane']);
  });

  it('says "No street" once, however the finger wanders', async () => {
    const app = await exploring();

    await rest(app, [40, 40]);
    await rest(app, [60, 60]);

    expect(app.heard()).toEqual(['No street']);
  });

  it('does not let "No street" cut off the street just crossed', async () => {
    const app = await exploring();
    app.phone.ear.speakingMs = 1500;

    await app.touch([-70, 60], [70, 60]);
    await app.wait(2);

    const [street, noStreet] = app.phone.ear.heard;
    expect(noStreet.at - street.at).toBe(1500);
  });

  it('answers a quick tap on nothing', async () => {
    const app = await exploring();

    await app.touch([50, 50]);
    await app.do(() => app.core.explore.lift(), 1);

    expect(app.heard()).toEqual(['No street']);
  });
});

describe('vibration', () => {
  it('differs between a street and a junction', async () => {
    const app = await exploring();

    await app.touch([0, 30], [0, 20], [0, 3], [30, 0]);

    expect(app.phone.vibrations).toEqual(['street', 'junction', 'street']);
  });

  it("marks the user's own position once", async () => {
    const app = new Driver();
    await app.stand([50, 50]);
    await app.openMap(null);

    await app.touch([70, 50], [51, 50], [50, 50]);

    expect(app.phone.vibrations).toEqual(['ownPosition']);
  });
});

describe('where no number is mapped', () => {
  it('a resting finger hears the number from a reverse lookup', async () => {
    const app = await exploring(crossroads(), reverseSays('14', 'Alder Road'));

    await rest(app, [2, 40]);

    expect(app.heard()).toEqual(['Alder Road', '14, Alder Road']);
  });

  it('a looked-up number of another street is not spoken', async () => {
    const app = await exploring(crossroads(), reverseSays('14', 'Birch Lane'));

    await rest(app, [2, 40]);

    expect(app.heard()).toEqual(['Alder Road']);
  });

  it('a reply for a place that the finger has left is dropped', async () => {
    const app = await exploring(crossroads(), reverseSays('14', 'Alder Road'));
    app.phone.service.delayMs.reverse = 1000;

    await rest(app, [2, 40], 1);
    await rest(app, [2, 90], 1);

    expect(app.heard()).toEqual(['Alder Road']);
  });

  it('a moving finger makes no lookups', async () => {
    const app = await exploring();

    for (let y = 20; y < 100; y += 8) {
      await rest(app, [2, y], 0.4);
    }

    expect(app.phone.service.requests.reverse).toBe(0);
  });

  it.each([
    [29, 0],
    [31, 1],
  ])(
    'a place looked up %d days ago costs %d lookups',
    async (days, lookups) => {
      const first = await exploring(
        crossroads(),
        reverseSays('14', 'Alder Road'),
      );
      await rest(first, [2, 40]);
      const app = await first.relaunch(days * DAY_MS);
      await app.openMap();

      await rest(app, [2, 40]);

      expect(app.phone.service.requests.reverse).toBe(lookups);
    },
  );

  it('a failing service is mentioned once', async () => {
    const app = await exploring();
    app.phone.service.failAll();

    await rest(app, [2, 40]);
    await rest(app, [2, 90]);

    expect(app.heard()).toEqual([
      'Alder Road',
      'Address service not responding',
    ]);
  });
});

describe('before the streets have come', () => {
  it('hears "Loading map", then the street as soon as it arrives', async () => {
    const app = await exploring(
      crossroads(),
      phone => (phone.service.delayMs.streetsIn = 3000),
    );

    await rest(app, [2, 40], 4);

    expect(app.heard()).toEqual(['Loading map', 'Alder Road']);
  });

  it('a resting finger hears the reverse lookup', async () => {
    const app = await exploring(
      crossroads(),
      phone => (phone.service.delayMs.streetsIn = 3000),
    );
    reverseSays('14', 'Alder Road')(app.phone);

    await rest(app, [2, 40]);

    expect(app.heard()).toEqual(['Loading map', 'Alder Road, 14']);
  });

  it('hears the outage, not "No street", with no connection', async () => {
    const app = await exploring(crossroads(), phone => phone.online.set(false));

    await rest(app, [50, 50]);

    expect(app.heard()).toEqual(['No connection; address unavailable']);
  });
});
