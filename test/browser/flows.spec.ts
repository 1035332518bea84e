import {Buffer} from 'node:buffer';
import {readFileSync} from 'node:fs';

import {expect, test} from '@playwright/test';

import {openPreview} from './preview';

test('a finger hears the street and number, then the next street', async ({
  page,
}) => {
  const app = await openPreview(page);
  await app.tap('I understand', 'Explore Map', 'Continue');
  await expect(app.spoken).toContainText('Map ready');

  await app.slide(70, 78);

  await expect(app.spoken).toContainText(/Birch Lane.*Alder Road, \d+/);
});

test('a searched street opens as a searched area, and is the address at its centre', async ({
  page,
}) => {
  const app = await openPreview(page);
  await app.tap('I understand', 'Search');
  await app.control('Street or city').fill("king's road");

  await app.tap('Find places', /^King's Road/, 'Address at centre');

  await expect(app.text('Searched area')).toBeVisible();
  await expect(app.spoken).toContainText(/Near \d+ King's Road/);
});

test('a shared file brings back a deleted favourite', async ({page}) => {
  const app = await openPreview(page);
  await app.tap('I understand', 'Favourites', 'Add current place', 'Continue');
  await app.addFavourite('Tea & <Toast>');
  const download = page.waitForEvent('download');
  await app.tap('Share all', 'More for Tea & <Toast>', 'Delete');
  await expect(page.getByText('cannot be undone')).toBeVisible();
  await app.tap('Delete');
  await expect(app.text('No favourites yet')).toBeVisible();

  await app.importFile(readFileSync(await (await download).path(), 'utf8'));
  await app.tap('Add 1 place');

  await expect(app.control(/^Tea & <Toast>/)).toBeVisible();
});

test('Monitor describes the next junction with the screen locked', async ({
  page,
}) => {
  const app = await openPreview(page);
  await app.tap('I understand', 'Monitor', 'Continue');
  await expect(app.spoken).toContainText('Monitor on');

  await app.panel.getByLabel('Screen locked').check();
  await app.panel.getByText('Play a walk').click();

  await expect(app.spoken).toContainText('Birch Lane goes left and right');
});

test('the preview opens a saved Overpass reply', async ({page}) => {
  const app = await openPreview(page);
  const geometry = [
    {lat: 40, lon: 10},
    {lat: 40.002, lon: 10},
  ];
  const reply = {
    elements: [
      {
        type: 'way',
        id: 1,
        tags: {highway: 'residential', name: 'Via Lunga'},
        geometry,
      },
    ],
  };

  await app.panel.getByLabel('Saved Overpass reply').setInputFiles({
    name: 'town.json',
    mimeType: 'application/json',
    buffer: Buffer.from(JSON.stringify(reply)),
  });
  await app.tap('I understand', 'Where Am I', 'Continue');

  await expect(app.spoken).toContainText('Near Via Lunga');
});
