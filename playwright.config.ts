import {defineConfig} from '@playwright/test';

import {loadEnvironment} from './dev/environment';
import {DEFAULT_POSITION} from './dev/fakes/defaultPosition';
import {findChromium} from './e2e/support/chromium';

loadEnvironment();

const SCENES = {testDir: 'e2e/screens', testMatch: '*.ts'};

export default defineConfig({
  globalSetup: './e2e/support/buildPreview.ts',
  fullyParallel: true,
  forbidOnly: true,
  retries: 0,
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  expect: {timeout: 15_000},
  use: {
    viewport: {width: 390, height: 844},
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Madrid',
    geolocation: {
      latitude: DEFAULT_POSITION.lat,
      longitude: DEFAULT_POSITION.lng,
    },
    // A page that was reopened offline needs the second one to reach loopback.
    permissions: ['geolocation', 'local-network-access'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium()},
  },
  projects: [
    {name: 'app', testDir: 'e2e', testMatch: '*.spec.ts'},
    {name: 'accessibility', ...SCENES},
    {name: 'benchmarks', testDir: 'e2e/benchmarks', testMatch: '*.ts'},
    {name: 'screenshots', ...SCENES, use: {deviceScaleFactor: 2}},
  ],
});
