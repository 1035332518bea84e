import {screen} from '@testing-library/react-native';

import {renderApp} from '@test/support/RenderedApp';

it('gives the usual GPS error', async () => {
  await renderApp({isFreshInstall: true});

  expect(
    screen.getByText(/usually under fifteen metres, and sometimes a few dozen/),
  ).toBeVisible();
});
