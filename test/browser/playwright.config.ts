import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

import {defineConfig} from '@playwright/test';

const PORT = 5273;

function findChromium() {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const onPath = ['chromium', 'chromium-browser'].flatMap(name =>
    folders.map(folder => join(folder, name)),
  );
  const found = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
  if (!found) {
    throw new Error(
      'Chromium is not on the PATH. Install it, or set CHROMIUM_PATH.',
    );
  }
  return found;
}

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../../test-results',
  fullyParallel: true,
  timeout: 240_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    actionTimeout: 30_000,
    viewport: {width: 1600, height: 1150},
    launchOptions: {executablePath: findChromium()},
  },
  webServer: {
    command: `npm run dev -- --port ${PORT} --strictPort`,
    cwd: '../..',
    port: PORT,
  },
});
