import {screen} from '@testing-library/react-native';

import {renderApp} from '@test/support/RenderedApp';

async function downloading(prepare?) {
  const app = await renderApp({prepare});
  await app.saved('Home', [0, 0]);
  await app.saved('Office', [0, 900]);
  await app.tap('Offline areas', 'Download an area');
  await app.type('Search favourites', 'off');
  await app.tap('Office', '2 kilometres', 'Download');
  return app;
}

it('lists an area with its name, radius, status, size and date', async () => {
  await downloading();

  expect(
    screen.getByLabelText(
      /^Office, 2 kilometres\. Ready\. 1 kilobyte, downloaded [34] January 2027\.$/,
    ),
  ).toBeVisible();
});

it('finishes a download after the user has left the screen', async () => {
  const app = await downloading(phone => phone.service.delayAll(10_000));

  await app.tap('Back');
  await app.wait(10);

  expect(app.lastHeard()).toBe('Offline area ready: Office, 2 kilometres');
});

it('retries a failed download', async () => {
  const app = await downloading(phone => phone.service.failAll());
  app.phone.service.failAll(null);

  await app.tap(/^Retry/);

  expect(screen.getByText('Ready')).toBeVisible();
});

it('deletes an area after asking', async () => {
  const app = await downloading();

  await app.tap(/^Delete: Office/, 'Delete');

  expect(screen.getByText(/^No offline areas yet/)).toBeVisible();
});
