import {defineConfig} from '@playwright/test';
import baseConfig from '../playwright.config';

const OVERVIEW_FILE = 'overview.screens.ts';

export default defineConfig(baseConfig, {
  testDir: '.',
  timeout: 600_000,
  // A project has its own workers, so the demo data stays out of the other screens' databases.
  projects: [
    {name: 'overview', testMatch: OVERVIEW_FILE},
    {name: 'screens', testMatch: '*.screens.ts', testIgnore: OVERVIEW_FILE},
  ],
  use: {
    deviceScaleFactor: Number(process.env.SCALE_FACTOR ?? 1),
    launchOptions: {
      ...baseConfig.use?.launchOptions,
      // Phones do not hint glyphs; hinting would change where lines wrap.
      args: ['--font-render-hinting=none'],
    },
  },
});
