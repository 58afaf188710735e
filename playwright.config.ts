import {defineConfig} from '@playwright/test';
import {findChromium} from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: require.resolve('./e2e/support/globalSetup'),
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 180_000,
  expect: {timeout: 20_000},
  use: {
    actionTimeout: 20_000,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    viewport: {width: 390, height: 844},
    contextOptions: {reducedMotion: 'reduce'},
    launchOptions: {executablePath: findChromium(), args: ['--disable-gpu']},
    screenshot: 'only-on-failure',
  },
});
