import {fireEvent, screen, within} from '@testing-library/react-native';

import {t} from '@/i18n';
import {SCREENS} from '@/navigation/screenList';

import {renderApp} from '../support/RenderedApp';

const STATEFUL_ROLES = ['switch', 'radio', 'checkbox'];

/** Each screen's heading, and the taps that lead to it from Home. */
const SCREEN_PATHS: [string, ...(string | RegExp)[]][] = [
  ['Explore Map', 'Explore Map'],
  ['Search', 'Search'],
  ['Where Am I', 'Where Am I'],
  ['Around me', 'Around me'],
  ['Monitor', 'Monitor', 'Open Monitor'],
  ['Report', 'Report'],
  ['Favourites', 'Favourites'],
  ['New favourite', 'Favourites', 'Add current place'],
  ['Import', 'Favourites', 'Import'],
  ['Offline areas', 'Offline areas'],
  ['New offline area', 'Offline areas', 'Download an area'],
  ['Settings', 'Settings'],
  ['Map servers', 'Settings', 'Map servers'],
  ['About', 'Settings', 'About'],
  ['Help', 'Help'],
];

const OTHER_STATES = [
  ['Explore Map', 'Walk the street'],
  ['Report', /^Office/],
  ['Favourites', 'Share some'],
  ['Offline areas', 'Download an area', /^Office/],
];

/** Each sheet's heading, and the taps that open it. */
const SHEET_PATHS = [
  ['Office', 'Favourites', 'More for Office'],
  ['Delete Office?', 'Favourites', 'More for Office', 'Delete'],
  [
    'Discard changes?',
    'Favourites',
    'Add current place',
    'Alert when near',
    'Back',
  ],
  ['Delete this offline area?', 'Offline areas', 'Delete: Office, 500 metres'],
  ['Clear saved lookups?', 'Settings', 'Clear saved lookups'],
  ['Keep both?', 'Around me', 'More for Office', 'Save as favourite', 'Save'],
];

async function furnishedApp() {
  const app = await renderApp();
  app.phone.fileToPick = new TextEncoder().encode(
    '<gpx><wpt lat="1" lon="1"/></gpx>',
  );
  await app.do(() => app.core.areas.add(app.save('Office', [0, 200]), 500));
  await app.keepStanding([7, 60]);
  return app;
}

function expectSoundControls(root = screen.root) {
  const isControl = ({type, props}) =>
    type === 'TextInput' ||
    (type === 'View' && props.accessible && props.onResponderRelease);
  const reachable = within(root).queryAllByLabelText(/./);
  const controls = root.findAll(isControl);
  const labels = controls
    .filter(control => reachable.includes(control))
    .map(({props}) => props.accessibilityLabel);

  expect(labels).not.toEqual([]);
  expect(labels).toEqual([...new Set(labels)]);
  for (const {type, props} of controls) {
    expect(props.accessibilityLabel).toBeTruthy();
    expect(type === 'TextInput' || props.accessibilityRole).toBeTruthy();
    expect(typeof props.accessibilityState?.checked === 'boolean').toBe(
      STATEFUL_ROLES.includes(props.accessibilityRole),
    );
  }
}

const heading = name => screen.getByRole('header', {name});

async function escapeFrom(app, title) {
  await app.do(() => fireEvent(heading(title), 'accessibilityEscape'));
  await app.settle();
}

it('has a path below to every screen', () => {
  const walked = [
    'Safety notice',
    'Hereabouts',
    ...SCREEN_PATHS.map(([title]) => title),
  ];

  expect(walked).toEqual(SCREENS.map(({title}) => t(title)));
});

it.each([
  ['Safety notice', true],
  ['Hereabouts', false],
])(
  'the first screen, %s, can be used without looking',
  async (title, isFreshInstall) => {
    const app = await renderApp({isFreshInstall});

    expect(app.focused).toEqual([title]);
    expectSoundControls();
  },
);

it.each(SCREEN_PATHS)(
  'the %s screen can be used without looking',
  async (title, ...taps) => {
    const app = await furnishedApp();
    await app.tap(...taps.slice(0, -1));
    const previousHeading = app.focused.at(-1);

    await app.tap(taps.at(-1)!);
    expect(app.focused.at(-1)).toBe(title);
    expectSoundControls();

    await escapeFrom(app, title);
    expect(app.focused.at(-1)).toBe(previousHeading);
  },
);

it.each(OTHER_STATES)(
  'the controls stay sound after %s, %s',
  async (...taps) => {
    const app = await furnishedApp();

    await app.tap(...taps);

    expectSoundControls();
  },
);

it.each(SHEET_PATHS)(
  'the sheet "%s" holds focus and gives it back',
  async (title, ...taps) => {
    const app = await furnishedApp();

    await app.tap(...taps);
    fireEvent(heading(title), 'show');
    expect(app.focused.at(-1)).toBe(title);
    expectSoundControls(
      screen.root.find(
        ({type, props}) => type === 'View' && props.accessibilityViewIsModal,
      ),
    );

    await escapeFrom(app, title);
    expect(app.focused.at(-1)).toBe(
      taps.findLast(label => screen.queryByLabelText(label)),
    );
  },
);

it("speaks a screen's result after focus has landed on its heading", async () => {
  const app = await furnishedApp();
  app.phone.ear.isScreenReaderOn = true;
  const focusWhenHeard: unknown[] = [];
  app.phone.ear.onHeard = () => {
    focusWhenHeard.push(app.focused.at(-1));
  };

  await app.tap('Where Am I');

  expect(focusWhenHeard).toEqual(['Where Am I']);
});

it.each([
  ['Search', 'Repeat'],
  ['Favourites', 'Repeat'],
  ['Report', 'Repeat'],
  ['Offline areas', 'Repeat'],
  ['Settings', 'Repeat'],
])(
  '%s has a Repeat that says "Nothing to repeat" at first',
  async (...taps) => {
    const app = await renderApp();

    await app.tap(...taps);

    expect(app.heard()).toEqual(['Nothing to repeat']);
  },
);

it.each(['Explore Map', 'Where Am I', 'Monitor', 'Report', 'Around me'])(
  'Home\'s Repeat action for %s says "Nothing to repeat" at first',
  async button => {
    const app = await renderApp();

    await app.useAction(button, 'Repeat');

    expect(app.heard()).toEqual(['Nothing to repeat']);
  },
);
