import { CHROMIUM } from '../support/chromium.js';

export default {
  testMatch: '*.browser.js',
  outputDir: '../../test-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: '50%',
  timeout: 180_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: { launchOptions: CHROMIUM, actionTimeout: 10_000 },
};
