import { defineConfig } from '@playwright/test';

import { baseConfig } from './support/baseConfig';

export default defineConfig({
  ...baseConfig,
  testMatch: '*.spec.ts',
  // The report lists a test that passes on its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  projects: [
    { name: 'app', grepInvert: /@clock/ },
    // The server has one clock, so the tests that move it run last, one at a time.
    { name: 'clock', grep: /@clock/, workers: 1, dependencies: ['app'] },
  ],
});
