import {screen} from '@testing-library/react-native';

import {renderApp} from '@test/support/RenderedApp';

const ANSWER =
  'Near Alder Road. Cross street Birch Lane, 40 metres north. Heading unknown. Accuracy 8 metres.';

it('shows its answer, and repeats it word for word', async () => {
  const app = await renderApp();
  await app.stand([3, -40]);

  await app.tap('Where Am I', 'Repeat');

  expect(screen.getByText(ANSWER)).toBeVisible();
  expect(app.heard()).toEqual([ANSWER, ANSWER]);
});
