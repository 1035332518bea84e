import {expect, test} from '@playwright/test';

import {findLayoutFaults} from './findLayoutFaults';
import {openPreview} from './preview';
import {tour} from './tour';

const SIZES = [
  [320, 568],
  [810, 1080],
  [1080, 810],
];
const LEAST_MAP_SIDE = 170;

for (const [width, height] of SIZES) {
  for (const colorScheme of ['light', 'dark'] as const) {
    for (const text of [100, 200]) {
      test(`every screen fits ${width}x${height} ${colorScheme} ${text}%`, async ({
        page,
      }) => {
        await page.emulateMedia({colorScheme});
        const app = await openPreview(
          page,
          `?width=${width}&height=${height}&text=${text}`,
        );

        await tour(page, app, async name => {
          await page.locator('#phone').screenshot({
            path: `test-results/${width}x${height}-${colorScheme}-${text}/${name}.png`,
          });
          expect.soft(await page.evaluate(findLayoutFaults), name).toEqual([]);
          if (await app.control('Map').isVisible()) {
            expect
              .soft((await app.control('Map').boundingBox())!.height, name)
              .toBeGreaterThanOrEqual(LEAST_MAP_SIDE);
          }
        });
      });
    }
  }
}

test('the layout check notices text that a fixed height cuts off', async ({
  page,
}) => {
  const app = await openPreview(page);

  await app
    .text('does not replace')
    .evaluate(text =>
      Object.assign(text.style, {height: '20px', overflow: 'hidden'}),
    );

  expect(await page.evaluate(findLayoutFaults)).toContainEqual(
    expect.stringContaining('Clipped: Hereabouts does not replace'),
  );
});
