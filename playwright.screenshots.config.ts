import {defineConfig} from '@playwright/test';

import baseConfig, {PREVIEW_SERVER} from './playwright.config';

/** Screenshots use the in-memory API, so they need neither Python nor a database. */
export default defineConfig({
  ...baseConfig,
  testDir: 'e2e/screenshots',
  projects: [
    {name: 'light', use: {colorScheme: 'light'}},
    {name: 'dark', use: {colorScheme: 'dark'}},
    {name: 'light-narrow', use: {colorScheme: 'light', viewport: {width: 320, height: 640}}},
    {name: 'dark-narrow', use: {colorScheme: 'dark', viewport: {width: 320, height: 640}}},
  ],
  webServer: PREVIEW_SERVER,
});
