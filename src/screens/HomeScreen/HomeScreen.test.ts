import {screen} from '@testing-library/react-native';

import {renderAgain, renderApp} from '@test/support/RenderedApp';

describe('custom actions', () => {
  it('speak the location without leaving Home', async () => {
    const app = await renderApp();
    await app.stand([7, 100]);

    await app.useAction('Where Am I', 'Speak my location');

    expect([app.lastHeard(), app.focused]).toEqual([
      expect.stringMatching(/^Near Alder Road/),
      ['Hereabouts'],
    ]);
  });

  it('switch Monitor', async () => {
    const app = await renderApp();

    await app.useAction('Monitor', 'Turn Monitor on');

    expect(screen.getByRole('switch', {name: 'Monitor'})).toBeChecked();
  });

  it.each([
    ['Explore Map', 'Search', 'Search'],
    ['Favourites', 'Add current place', 'New favourite'],
  ])('jump from %s to %s', async (button, action, heading) => {
    const app = await renderApp();

    await app.useAction(button, action);

    expect(screen.getByRole('header', {name: heading})).toBeVisible();
  });
});

it('shows the battery warning when Monitor starts', async () => {
  const app = await renderApp();

  await app.tap('Monitor');

  expect(
    screen.getByText('Long use of GPS can drain the battery heavily'),
  ).toBeVisible();
});

it("shows Monitor's last message under its toggle", async () => {
  const app = await renderApp();
  await app.tap('Monitor');

  await app.stand([7, 100]);

  expect(screen.getByText('On Alder Road')).toBeVisible();
});

it('shows that the app was killed, until that is dismissed', async () => {
  const first = await renderApp();
  await first.tap('Monitor');
  const app = await renderAgain(first);
  expect(screen.getByText(/Monitor stopped because/)).toBeVisible();

  await app.tap('Dismiss');

  expect(screen.queryByText(/Monitor stopped because/)).toBeNull();
});
