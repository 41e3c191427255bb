import { defineConfig } from '@playwright/test';

import { baseConfig } from './support/baseConfig';
import type { TestOptions } from './support/fixtures';

export default defineConfig<TestOptions>({
  ...baseConfig,
  testDir: 'screenshots',
  testMatch: '*.ts',
  timeout: 600_000,
  use: { ...baseConfig.use, deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
  projects: [
    { name: 'en', use: { language: 'en' } },
    { name: 'fr', use: { language: 'fr' } },
  ],
});
