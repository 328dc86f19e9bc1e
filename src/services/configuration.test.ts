import { readConfiguration } from './configuration';

afterEach(() => jest.restoreAllMocks());

test('missing and blank settings are named, and Sentry’s is optional', () => {
  jest.replaceProperty(process, 'env', {
    EXPO_PUBLIC_FIREBASE_API_KEY: ' key ',
    EXPO_PUBLIC_FIREBASE_APP_ID: ' ',
    EXPO_PUBLIC_CONTACT_EMAIL: 'hello@example.test',
  });
  expect(readConfiguration()).toMatchObject({
    missing: ['EXPO_PUBLIC_FIREBASE_PROJECT_ID', 'EXPO_PUBLIC_FIREBASE_APP_ID'],
    firebase: { apiKey: 'key' },
  });
});
