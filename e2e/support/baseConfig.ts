import type { PlaywrightTestConfig } from '@playwright/test';
import path from 'node:path';

import {
  API_ORIGIN,
  API_PORT,
  DATA_DIRECTORY,
  findChromium,
  getDatabaseUrl,
  OUTPUT_DIRECTORY,
  PREVIEW_ORIGIN,
  PREVIEW_PORT,
  REPOSITORY_DIRECTORY,
} from './settings';

const STARTUP_TIMEOUT_MS = 300_000;

const reuseExistingServer = process.env.E2E_REUSE === '1';

export const baseConfig: PlaywrightTestConfig = {
  outputDir: OUTPUT_DIRECTORY,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_ORIGIN,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/Paris',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-background-networking', '--disable-component-update', '--disable-quic'],
    },
  },
  webServer: [
    {
      name: 'server',
      // The filter keeps the request log out of the test report.
      command: '.venv/bin/python -m dev --reset --no-seed 2>&1 | grep -vF --line-buffered "[info "',
      stdout: 'pipe',
      cwd: path.join(REPOSITORY_DIRECTORY, 'server'),
      env: {
        API_PORT: `${API_PORT}`,
        DATABASE_URL: getDatabaseUrl(),
        DATA_DIRECTORY,
        // CI runs as root.
        PYTHONWARNINGS: "ignore:You're running the worker with superuser privileges",
      },
      url: `${API_ORIGIN}/health`,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
      timeout: STARTUP_TIMEOUT_MS,
      reuseExistingServer,
    },
    {
      name: 'preview',
      command: 'npx vite build dev/preview --logLevel error && npx vite preview dev/preview',
      cwd: REPOSITORY_DIRECTORY,
      env: { API_PORT: `${API_PORT}`, PREVIEW_PORT: `${PREVIEW_PORT}` },
      url: PREVIEW_ORIGIN,
      timeout: STARTUP_TIMEOUT_MS,
      reuseExistingServer,
    },
  ],
};
