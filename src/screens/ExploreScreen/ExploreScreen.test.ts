import {screen} from '@testing-library/react-native';
import {G} from 'react-native-svg';

import {renderApp} from '@test/support/RenderedApp';

import {StreetLayer} from './components/StreetLayer';

async function onTheMap() {
  const app = await renderApp();
  app.phone.compass.report(0);
  await app.keepStanding([0, 50]);
  await app.tap('Explore Map');
  return app;
}

/** A new object each time the street layer renders. */
const streetDrawing = () =>
  screen.UNSAFE_getByType(StreetLayer).findByType(G).props;

it("shows the finger's words in the caption, and does not draw the streets again", async () => {
  const app = await onTheMap();
  const before = streetDrawing();

  await app.touch([0, 60], [50, 0]);

  expect(screen.getByText('Birch Lane')).toBeVisible();
  expect(streetDrawing()).toBe(before);
});

it('turns by changing a transform, and does not draw the streets again', async () => {
  const app = await onTheMap();
  await app.tap('Switch to heading up');
  const before = streetDrawing();

  await app.do(() => app.phone.compass.report(90));

  expect(
    screen.UNSAFE_getByType(StreetLayer).parent!.parent!.parent!.props
      .transform,
  ).toMatch(/rotate\(-9\d\)/);
  expect(streetDrawing()).toBe(before);
});

it('has a visible button for every custom action', async () => {
  await onTheMap();

  const actions = screen
    .getByLabelText('Map')
    .props.accessibilityActions.map(({label}) => label);

  expect(actions).toEqual(
    expect.arrayContaining([
      'Zoom in',
      'Zoom out',
      'Pan north',
      'Pan south',
      'Pan east',
      'Pan west',
      'Address at centre',
      'Return to my position',
      'Repeat',
    ]),
  );
  actions.forEach(name =>
    expect(screen.getByRole('button', {name})).toBeVisible(),
  );
});

it('offers the actions on the caption too, where the rotor works', async () => {
  const app = await onTheMap();

  await app.useAction('Map ready', 'Pan west');

  expect(app.lastHeard()).toBe('Moved 100 metres west');
});

it('saves the centre as a favourite', async () => {
  const app = await onTheMap();
  await app.tap('Pan north', 'Save centre as favourite');

  await app.type('Name', 'Corner');
  await app.tap('Save', 'Back', 'Favourites');

  expect(
    screen.getByLabelText(/^Corner, 100 metres north, Alder Road/),
  ).toBeVisible();
});

it("repeats a step of the walk after the finger's words have replaced it", async () => {
  const app = await onTheMap();
  await app.tap('Walk the street');
  await app.touch([50, 0]);

  await app.tap('Repeat the step');

  expect(app.lastHeard()).toBe(
    'Starting at Alder Road. Next: Alder Road, north.',
  );
});
