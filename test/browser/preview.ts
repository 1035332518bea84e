import {Buffer} from 'node:buffer';

import {type Page, expect} from '@playwright/test';

/** The app in the browser preview, and the panel beside it. */
export async function openPreview(page: Page, query = '') {
  await page.goto(`/${query}`);
  const panel = page.locator('#panel');
  const control = (name: string | RegExp) =>
    page.getByLabel(name, {exact: true}).filter({visible: true}).last();

  const preview = {
    panel,
    control,
    spoken: panel.getByRole('list', {name: 'Spoken'}),
    text: (words: string | RegExp) =>
      page.locator('#phone').getByText(words).filter({visible: true}).first(),
    async tap(...names: (string | RegExp)[]) {
      for (const name of names) {
        await control(name).click();
      }
    },
    async addFavourite(name: string) {
      await control('Name').fill(name);
      await preview.tap('Save');
      await expect(preview.spoken).toContainText(`${name} saved`);
    },
    async importFile(text: string) {
      const chooser = page.waitForEvent('filechooser');
      await preview.tap('Import');
      await (
        await chooser
      ).setFiles({
        name: 'My places.GPX',
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(text),
      });
    },
    /** From the centre of the map, in screen points. The finger stays down. */
    async slide(right: number, down: number) {
      const {x, y, width, height} = (await control('Map').boundingBox())!;
      await page.mouse.move(x + width / 2, y + height / 2);
      await page.mouse.down();
      await page.mouse.move(x + width / 2 + right, y + height / 2 + down, {
        steps: 10,
      });
    },
  };
  return preview;
}
