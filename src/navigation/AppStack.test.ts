import {readFileSync} from 'node:fs';

import {screen} from '@testing-library/react-native';
import {Dimensions, Platform} from 'react-native';

import {renderApp} from '@test/support/RenderedApp';

afterEach(() => jest.restoreAllMocks());

const topScreen = () =>
  screen.root.findAll(({type}) => String(type) === 'RNSScreen').at(-1)!.props;

it.each([
  ['phone', 411, 'portrait_up'],
  ['tablet', 800, 'default'],
])(
  'an Android %s has the orientation that suits %d dp',
  async (_, width, orientation) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest
      .spyOn(Dimensions, 'get')
      .mockReturnValue({width, height: 1280, scale: 2, fontScale: 1});

    await renderApp();

    expect(topScreen().screenOrientation).toBe(orientation);
  },
);

it.each([
  ['iPhone', '', 1],
  ['iPad', '~ipad', 4],
])('an %s has the orientations that suit it', (_, keySuffix, count) => {
  const plist = readFileSync('ios/Hereabouts/Info.plist', 'utf8');

  const [listed] = plist
    .split(`UISupportedInterfaceOrientations${keySuffix}</key>`)[1]
    .split('</array>');

  expect(listed).toContain('UIInterfaceOrientationPortrait<');
  expect(listed.match(/<string>/g)).toHaveLength(count);
});

it('does not take a swipe on the map for "back"', async () => {
  const app = await renderApp();

  await app.tap('Explore Map');

  expect(topScreen().gestureEnabled).toBe(false);
});

describe('a screen that crashes', () => {
  async function crashWithMonitorOn() {
    jest.spyOn(console, 'error').mockImplementation();
    const app = await renderApp({
      Surface: () => {
        throw new Error('Broken');
      },
    });
    await app.tap('Monitor', 'Explore Map');
    return app;
  }

  it('shows and speaks a way back, which works', async () => {
    const app = await crashWithMonitorOn();
    expect(app.lastHeard()).toMatch(
      /^This screen stopped working.*Back to Home/,
    );

    await app.tap('Back to Home');

    expect(screen.getByRole('button', {name: 'Where Am I'})).toBeVisible();
  });

  it('does not stop Monitor', async () => {
    const app = await crashWithMonitorOn();

    await app.stand([7, 100]);

    expect(app.lastHeard()).toBe('On Alder Road');
  });
});

it('renders no hidden screen on a fix', async () => {
  const app = await renderApp();
  await app.saved('Office', [0, 900]);
  await app.stand([7, -80]);
  await app.tap(
    'Monitor',
    'Favourites',
    /^Office/,
    'Return to my position',
    'Search',
  );
  app.renders = 0;

  await app.travel([
    [7, -80],
    [7, 7],
    [40, 7],
  ]);

  expect([app.lastHeard(), app.renders]).toEqual(['On Birch Lane', 0]);
});
