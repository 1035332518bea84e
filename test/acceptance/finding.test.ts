import {fireEvent, screen} from '@testing-library/react-native';

import {TalkBackSurface, VoiceOverSurface} from '@/native-modules/finger';

import {renderAgain, renderApp} from '../support/RenderedApp';
import {numberedCrossroads} from '../towns/crossroads';

it('1. Safety notice: appears on a fresh install, and not after a relaunch', async () => {
  const app = await renderApp({isFreshInstall: true});
  expect(
    screen.getByText(
      /does not replace a cane, a guide dog or your own attention/,
    ),
  ).toBeVisible();

  await app.tap('I understand');
  expect(screen.getByRole('button', {name: 'Explore Map'})).toBeVisible();

  await renderAgain(app);
  expect(screen.queryByText('Safety notice')).toBeNull();
  expect(screen.getByRole('button', {name: 'Explore Map'})).toBeVisible();
});

it.each([
  {
    reader: 'VoiceOver',
    Surface: VoiceOverSurface,
    moveTo: ({x, y}) =>
      fireEvent(screen.getByLabelText('Map'), 'responderMove', {
        nativeEvent: {locationX: x, locationY: y},
      }),
  },
  {
    reader: 'TalkBack',
    Surface: TalkBackSurface,
    moveTo: ({x, y}) =>
      fireEvent(screen.getByTestId('hover-surface'), 'fingerHover', {
        nativeEvent: {x, y, lifted: false},
      }),
  },
])(
  '2. Finger exploration: $reader announces street and number once per change',
  async ({Surface, moveTo}) => {
    const app = await renderApp({Surface, town: numberedCrossroads()});
    app.phone.ear.isScreenReaderOn = true;
    await app.stand([0, 50]);
    await app.tap('Explore Map');
    app.forgetHeard();

    for (const x of [30, 12, 8, 4, -4, -8, -12]) {
      await app.do(() => moveTo(app.onCanvas([x, 60])), 0.02);
    }

    expect(app.phone.ear.heard).toMatchObject([
      {text: 'Alder Road, 12', by: 'screenReader', interrupt: true},
      {text: '11, Alder Road', by: 'screenReader', interrupt: true},
    ]);
  },
);

it('3. Zoom limit: five zoom-outs stop at 2000 m with "Maximum area"', async () => {
  const app = await renderApp();
  await app.stand([0, 50]);
  await app.tap('Explore Map');
  expect(
    screen.getByText('200 metres across', {includeHiddenElements: true}),
  ).toBeOnTheScreen();
  app.forgetHeard();

  for (let press = 0; press < 5; press++) {
    await app.useAction('Map', 'Zoom out');
  }

  expect(app.heard()).toEqual([
    '400 metres across',
    '800 metres across',
    '1.6 kilometres across',
    'Maximum area',
    'Maximum area',
  ]);
  expect(
    screen.getByText('2 kilometres across', {includeHiddenElements: true}),
  ).toBeOnTheScreen();
});

it('4. Remote search: a result opens the searched area, whose centre is that street', async () => {
  const app = await renderApp();
  await app.tap('Search');
  await app.type('Street or city', 'Birch Lane');

  await app.tap('Find places', 'Birch Lane, Oakby, United Kingdom');
  await app.useAction('Map', 'Address at centre');

  expect(screen.getByText('Searched area')).toBeVisible();
  expect(app.lastHeard()).toMatch(/^Near Birch Lane\./);
});

it('5. Where Am I offline: says that there is no connection, with the accuracy', async () => {
  const app = await renderApp({prepare: phone => phone.online.set(false)});
  await app.stand([7, 40], {accuracyM: 12});

  await app.tap('Where Am I');

  expect(app.lastHeard()).toBe(
    'No connection; address unavailable. Heading unknown. Accuracy 12 metres.',
  );
});
