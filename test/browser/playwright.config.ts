import {defineConfig} from '@playwright/test';

import {findChromium} from './findChromium';

const PORT = 5273;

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
    gracefulShutdown: {signal: 'SIGINT', timeout: 5000},
  },
});
