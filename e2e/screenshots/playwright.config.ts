import {defineConfig} from '@playwright/test';
import baseConfig from '../../playwright.config';
import type {WalkOptions} from './support/test';

export default defineConfig<WalkOptions>({
  ...baseConfig,
  testDir: '.',
  // The walks are also accessibility tests. The captures of documents run only here.
  testMatch: ['*.spec.ts', '*.capture.ts'],
  timeout: 480_000,
  // A walk sets the language of its sample login, so two languages cannot run at once.
  workers: 1,
  use: {
    ...baseConfig.use,
    inspection: 'screenshots',
    launchOptions: {
      ...baseConfig.use?.launchOptions,
      // A phone does not snap its letters to whole pixels.
      args: ['--disable-gpu', '--font-render-hinting=none'],
    },
  },
  projects: [
    {name: 'en', use: {language: 'en'}},
    {name: 'es', use: {language: 'es'}},
  ],
});
