import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';

import { API_PORT, apiUrl, APP_PORT, appUrl, usesRunningServers } from './e2e/support/settings';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns undefined when PATH has none, which selects the browser from `playwright install`. */
function findChromiumOnPath(): string | undefined {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => CHROMIUM_COMMANDS.map((command) => path.join(directory, command)))
    .find(existsSync);
}

const servers: PlaywrightTestConfig['webServer'] = [
  {
    name: 'API',
    command: 'poetry -C ../api run python -m dev --no-reload --temporary-database',
    env: {
      PORT: String(API_PORT),
      PUBLIC_BASE_URL: apiUrl,
      MEDIA_DIRECTORY: path.join(__dirname, 'test-results', 'media'),
    },
    url: `${apiUrl}/health`,
    timeout: 120_000,
    // SIGINT lets the server drop its temporary database.
    gracefulShutdown: { signal: 'SIGINT', timeout: 15_000 },
  },
  {
    name: 'App',
    // Metro's cache ignores environment variables, so --clear is what applies the API address.
    command: [
      // Expo reads the project path only after an option that takes a single value.
      'npx expo export --clear --platform web --output-dir dist dev',
      `npx serve dev/dist --single --no-clipboard --listen ${APP_PORT}`,
    ].join(' && '),
    env: { EXPO_PUBLIC_API_URL: apiUrl, NO_UPDATE_CHECK: '1' },
    url: appUrl,
    timeout: 600_000,
  },
];

export default defineConfig({
  testDir: './e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: appUrl,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    launchOptions: { executablePath: findChromiumOnPath() },
    trace: 'retain-on-failure',
  },
  webServer: usesRunningServers ? undefined : servers,
});
