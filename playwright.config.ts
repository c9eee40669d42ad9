import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { defineConfig } from '@playwright/test';

const BROWSERS = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

function findChromium() {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const found =
    process.env.CHROMIUM_PATH ??
    BROWSERS.flatMap((name) => folders.map((folder) => join(folder, name))).find((path) => existsSync(path));
  if (!found) throw new Error('Chromium is not on PATH. Install it, or give its path in CHROMIUM_PATH.');
  return found;
}

const port = process.env.PORT ?? '8421';
const baseURL = `http://127.0.0.1:${port}`;
// Playwright empties this folder before it starts the server.
const outputDir = join(__dirname, 'test-results');

export default defineConfig({
  testDir: 'tests/browser',
  outputDir,
  timeout: 120_000,
  workers: '75%',
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // Each test has a new profile, which would fetch the whole build again. tests/browser/web allows them.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        // Repainting only what moved leaves edges a shade off, which would spoil comparisons of pixels.
        '--disable-partial-raster',
        '--disable-quic',
        '--no-first-run',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
      ],
    },
  },
  webServer: {
    command: 'npm start',
    url: baseURL,
    env: { PORT: port, HOST: '127.0.0.1', DATA_DIR: join(outputDir, 'sync-data'), DATABASE_URL: '' },
    timeout: 600_000,
  },
});
