import { defineConfig } from '@playwright/test';
import { EMULATOR_FAULT, RETRIES } from './__tests__/support/emulatorFault';
import { LOOPBACK, portsFrom } from './scripts/support/project';
import { chromiumOptions } from './scripts/support/prerequisites';

const LARGEST_TEXT = JSON.stringify({ textSize: JSON.stringify('largest') });

/** Set LOOK to run the journeys on another phone. */
const LOOKS = {
  light: { viewport: { width: 390, height: 844 } },
  dark: { viewport: { width: 430, height: 932 }, colorScheme: 'dark' },
  small: { viewport: { width: 320, height: 640 }, appearance: LARGEST_TEXT },
};

export default defineConfig({
  testDir: '__tests__/journeys',
  outputDir: 'build/journeys',
  fullyParallel: true,
  workers: '75%',
  forbidOnly: true,
  retries: [{ count: RETRIES, condition: new RegExp(EMULATOR_FAULT) }],
  reporter: 'list',
  // A function's first call starts its process, which on a busy machine takes a while.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: `http://${LOOPBACK}:${portsFrom(process.env.DAYWICK_PORT).app}`,
    timezoneId: 'UTC',
    locale: 'en-GB',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    ...LOOKS[process.env.LOOK ?? 'light'],
    launchOptions: chromiumOptions(),
  },
});
