import {screen} from '@testing-library/react-native';

import {renderApp} from '@test/support/RenderedApp';
import {numberedCrossroads} from '@test/towns/crossroads';
import {at} from '@test/towns/TownPlan';

async function addingAPlace(prepare?, fixDetails = {}) {
  const app = await renderApp({town: numberedCrossroads(), prepare});
  await app.keepStanding([7, 60], fixDetails);
  await app.tap('Favourites', 'Add current place');
  return app;
}

async function saveAs(app, name) {
  await app.type('Name', name);
  await app.tap('Save');
}

const saved = app => app.core.favourites.all;

describe('the address', () => {
  it('fills itself', async () => {
    await addingAPlace();

    expect(screen.getByLabelText('Address')).toHaveDisplayValue(
      '12 Alder Road',
    );
  });

  it('never overwrites what the user typed while it was looked up', async () => {
    const app = await addingAPlace(phone => phone.service.delayAll(5000));

    await app.type('Address', 'Side door');
    await app.wait(10);

    expect(screen.getByLabelText('Address')).toHaveDisplayValue('Side door');
  });

  it('stays empty with no connection, and the place is still saved', async () => {
    const app = await addingAPlace(phone => phone.online.set(false));

    await saveAs(app, 'Stop');

    expect(saved(app)).toMatchObject([
      {name: 'Stop', address: '', ...at(7, 60)},
    ]);
  });
});

describe('an error', () => {
  it.each([
    ['Name', ' ', 'Enter a name'],
    ['Name', 'x'.repeat(81), 'A name can have at most 80 characters'],
    [
      'Alert distance in metres',
      '5',
      'Alert distance must be from 20 to 1000 metres',
    ],
  ])(
    'in %s is spoken and shown, and takes focus',
    async (field, text, error) => {
      const app = await addingAPlace();
      await app.type('Name', 'Stop');
      await app.type(field, text);

      await app.tap('Save');

      expect([app.lastHeard(), app.focused.at(-1)]).toEqual([
        `${error}.`,
        field,
      ]);
      expect(screen.getByText(error)).toBeVisible();
    },
  );

  it('from a full disk is shown, and what was typed stays', async () => {
    const app = await addingAPlace();
    app.phone.disk.writesLeft = 0;

    await saveAs(app, 'Stop');

    expect(screen.getByText(/^Not saved/)).toBeVisible();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Stop');
  });

  it('is given when there is no position to save', async () => {
    const app = await renderApp();
    await app.tap('Favourites', 'Add current place');

    await saveAs(app, 'Stop');
    await app.wait(8);

    expect(app.lastHeard()).toBe('Not saved. No GPS position yet.');
  });
});

describe('it asks', () => {
  it.each([
    ['Keep both', 2],
    ['Keep editing', 1],
  ])(
    'about a name that is taken, and "%s" leaves %d',
    async (answer, count) => {
      const app = await addingAPlace();
      await app.saved('Stop', [0, 500]);

      await saveAs(app, 'stop');
      await app.tap(answer);

      expect(saved(app)).toHaveLength(count);
    },
  );

  it('before saving on a fix worse than 50 m', async () => {
    const app = await addingAPlace(undefined, {accuracyM: 80});

    await saveAs(app, 'Stop');

    expect([app.lastHeard(), saved(app)]).toEqual([
      expect.stringMatching(/^Position uncertain\. Accuracy 80 metres/),
      [],
    ]);
  });

  it('before discarding changes', async () => {
    const app = await addingAPlace();
    await app.type('Name', 'Stop');

    await app.tap('Back', 'Keep editing', 'Back', 'Discard');

    expect(screen.getByText(/No favourites yet/)).toBeVisible();
  });

  it('nothing when only the address has filled itself', async () => {
    const app = await addingAPlace();

    await app.tap('Back');

    expect(screen.getByText(/No favourites yet/)).toBeVisible();
  });
});

it('saves where the user stood, though they walk on while typing', async () => {
  const app = await renderApp();
  await app.stand([7, 60]);
  await app.tap('Monitor', 'Where Am I', 'Save as favourite');
  await app.travel([
    [7, 60],
    [7, 100],
  ]);

  await saveAs(app, 'Stop');

  expect(saved(app)).toMatchObject([at(7, 60)]);
});

it('does not move a place that is renamed', async () => {
  const app = await renderApp();
  await app.saved('Office', [0, 900]);
  await app.keepStanding([7, 60]);
  await app.tap('Favourites', 'More for Office', 'Edit');

  await saveAs(app, 'Work');

  expect(saved(app)).toMatchObject([{name: 'Work', ...at(0, 900)}]);
});

it('saves a favourite with its alert switched off', async () => {
  const app = await addingAPlace();
  await app.tap('Alert when near');

  await saveAs(app, 'Stop');

  expect(saved(app)).toMatchObject([
    {alertEnabled: false, alertDistanceM: 100},
  ]);
});
