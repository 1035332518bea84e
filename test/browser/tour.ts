import {type Page, expect} from '@playwright/test';

import type {openPreview} from './preview';

const LONG_NAME =
  'The side door of the community hall, up the ramp and past the two big planters 1';
const GPX =
  '<gpx><wpt lat="52.203" lon="-1.201"><name>Office</name><desc>40 High Street</desc></wpt></gpx>';

/** Visits every screen and sheet, in each of its states, and calls `look` at each. */
export async function tour(
  page: Page,
  app: Awaited<ReturnType<typeof openPreview>>,
  look: (name: string) => Promise<void>,
) {
  async function visit(
    name: string,
    shows: string | RegExp,
    ...taps: (string | RegExp)[]
  ) {
    await app.tap(...taps);
    await expect(
      page
        .locator('#phone, [aria-modal]')
        .getByText(shows)
        .filter({visible: true})
        .first(),
    ).toBeVisible();
    await look(name);
  }

  await visit('safety', 'does not replace');
  await visit('home', 'Explore Map', 'I understand');
  await visit('location-prompt', 'Use your location?', 'Where Am I');
  await visit('location-off', 'Location permission off', 'Not now');
  await visit('where-am-i', 'Accuracy', 'Ask again', 'Continue');
  await visit('around-me', "o'clock", 'Around me');
  await visit('explore', 'Map ready', 'Back', 'Back', 'Explore Map');
  await app.slide(0, 10);
  await page.mouse.up();
  await visit('explore-touched', /Alder Road, \d|\d, Alder Road/);
  await visit(
    'street-walk',
    'along Alder Road',
    'Walk the street',
    'Go to next junction',
  );
  await visit('search-empty', 'Find a place', 'Search');
  await app.control('Street or city').fill('street');
  await visit('search', 'places found', 'Find places');
  await visit('explore-remote', 'Searched area', /^High Street/);

  await visit('favourites-empty', 'No favourites yet', 'Back', 'Favourites');
  await visit('editor-error', 'Enter a name', 'Add current place', 'Save');
  await app.control('Name').fill(LONG_NAME);
  await visit('editor', 'Alert when near');
  await visit('discard-sheet', 'Discard changes?', 'Back');
  await app.tap('Keep editing', 'Save');
  await app.importFile(GPX);
  await visit('import', '40 High Street');
  await visit('favourites', '1 added', 'Add 1 place');
  await visit('row-sheet', 'Edit', `More for ${LONG_NAME}`);
  await visit('delete-sheet', 'cannot be undone', 'Delete');
  await visit(
    'favourites-choosing',
    'Share 1 chosen',
    'Cancel',
    'Share some',
    /^Office/,
  );

  await visit('areas-empty', 'No offline areas yet', 'Back', 'Offline areas');
  await visit('area-picker', 'Choose the favourite', 'Download an area');
  await visit('area-radius', 'Radius', /^Office/);
  await visit('area-ready', 'downloaded', 'Download');
  await app.panel.getByLabel('Slow servers').check();
  await visit(
    'area-downloading',
    'Waiting for the server',
    'Download an area',
    /^The side door/,
    'Download',
  );
  await app.panel.getByLabel('Network').uncheck();
  await visit('area-failed', 'Download failed', /^Refresh: Office/);

  await visit('report-picker', 'Choose a destination', 'Back', 'Report');
  await visit('report', '% done', /^Office/);
  await visit('home-monitor-on', 'Open Monitor', 'Back', 'Monitor');
  await visit('monitor', 'Last alert', 'Open Monitor');
  await visit('settings', 'Speech rate', 'Back', 'Settings');
  await visit('clear-sheet', 'Clear saved lookups?', 'Clear saved lookups');
  await visit('servers', 'Nominatim address', 'Cancel', 'Map servers');
  await visit('about', 'Version', 'Back', 'About');
  await visit('help', 'Exploring with VoiceOver', 'Back', 'Back', 'Help');
}
