import { mkdirSync } from 'node:fs';
import { launch, main } from './support/processes';

// They name no real project. Without them the bundles would open on "not configured".
const SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'unset',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'unset',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'unset',
  EXPO_PUBLIC_CONTACT_EMAIL: 'unset@localhost',
  EXPO_PUBLIC_SENTRY_DSN: 'http://unset@localhost/1',
};

// Release JavaScript for both phones, built by the command that Xcode and Gradle run.
main(async () => {
  mkdirSync('build', { recursive: true });
  for (const platform of ['ios', 'android']) {
    const output = `build/${platform}.js`;
    const args = [
      'export:embed',
      '--platform',
      platform,
      '--dev',
      'false',
      '--minify',
      'true',
      '--entry-file',
      'index.js',
      '--bundle-output',
      output,
      '--sourcemap-output',
      `${output}.map`,
    ];
    const code = await launch('expo', args, { env: { ...process.env, ...SETTINGS } }).exited;
    if (code !== 0) {
      return code;
    }
  }
  return 0;
});
