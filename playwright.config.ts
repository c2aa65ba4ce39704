import {availableParallelism} from 'node:os';

import {defineConfig} from '@playwright/test';
import which from 'which';

import {API_BASE_URL, API_PORT, PREVIEW_PORT, PREVIEW_URL} from './e2e/support/addresses';
import type {BackendOption} from './e2e/support/fixtures';

export const PREVIEW_SERVER = {
  command: `npx expo export --platform web --no-minify && npx sirv dist --single --quiet --port ${PREVIEW_PORT}`,
  cwd: 'dev',
  env: {EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1'},
  url: PREVIEW_URL,
  timeout: 600_000,
};

export default defineConfig<BackendOption>({
  fullyParallel: true,
  forbidOnly: true,
  // More than ten simultaneous sign-ins to one account would exceed the server's rate limit.
  workers: Math.min(8, Math.ceil(availableParallelism() / 2)),
  reporter: 'list',
  timeout: 90_000,
  expect: {timeout: 15_000},
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 20_000,
    deviceScaleFactor: 2,
    hasTouch: true,
    isMobile: true,
    viewport: {width: 390, height: 844},
    contextOptions: {reducedMotion: 'reduce'},
    launchOptions: {executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium')},
  },
  projects: [
    {name: 'contract-server', testDir: 'e2e/contract', use: {backend: 'server'}},
    {name: 'contract-in-memory', testDir: 'e2e/contract', use: {backend: 'inMemory'}},
    {name: 'journeys', testDir: 'e2e/journeys', use: {backend: 'server'}},
  ],
  webServer: [
    {
      command: 'poetry run python -m dev.e2e_server',
      cwd: 'server',
      env: {API_PORT, API_BASE_URL, PREVIEW_PORT},
      url: `${API_BASE_URL}/health`,
      gracefulShutdown: {signal: 'SIGINT', timeout: 20_000},
      timeout: 120_000,
    },
    PREVIEW_SERVER,
  ],
});
