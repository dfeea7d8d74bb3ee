import { defineConfig } from '@playwright/test';

import { API_URL, APP_URL, DATABASE_URL, findChromium } from './e2e/support/environment';

const reuseExistingServer = !process.env.CI;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 240_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  projects: [
    { name: 'acceptance', testDir: 'e2e/acceptance' },
    // Both visit every screen: one checks it with axe, the other saves its pictures.
    { name: 'accessibility', testDir: 'e2e/screens' },
    { name: 'screenshots', testDir: 'e2e/screens' },
    { name: 'benchmark', testDir: 'e2e/benchmark' },
  ],
  use: {
    baseURL: APP_URL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    reducedMotion: 'reduce',
    screenshot: 'only-on-failure',
    storageState: {
      cookies: [],
      origins: [{ origin: APP_URL, localStorage: [{ name: 'avensDev.apiUrl', value: API_URL }] }],
    },
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        '--allow-loopback-in-peer-connection',
        '--font-render-hinting=none',
      ],
    },
  },
  webServer: [
    {
      command: 'go -C server run ./dev -reset',
      env: { DATABASE_URL, HTTP_ADDRESS: new URL(API_URL).host },
      url: `${API_URL}/readyz`,
      timeout: 600_000,
      reuseExistingServer,
    },
    {
      command: `npx expo export --platform web dev && npx serve --no-clipboard --no-request-logging --listen tcp://${new URL(APP_URL).host} dev/dist`,
      env: { EXPO_OFFLINE: '1', NO_UPDATE_CHECK: '1' },
      url: APP_URL,
      timeout: 600_000,
      reuseExistingServer,
    },
  ],
});
