import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { check } from 'react-native-permissions';
import { location } from './location';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('react-native-permissions', () => ({ check: jest.fn(), PERMISSIONS: { ANDROID: {} } }));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };

test('without access the phone is not asked for a position', async () => {
  check.mockResolvedValue('denied');
  expect(await location.readPosition()).toBe('denied');
  expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
});

test.each([
  ['android', 'POSITION_UNAVAILABLE', 'off'],
  ['ios', 'POSITION_UNAVAILABLE', 'noFix'],
  ['android', 'TIMEOUT', 'noFix'],
  ['ios', 'PERMISSION_DENIED', 'blocked'],
])('on %s, %s means %s', async (system, error, obstacle) => {
  Platform.OS = system;
  check.mockResolvedValue('granted');
  Geolocation.getCurrentPosition.mockImplementation((_found, fail) =>
    fail({ ...CODES, code: CODES[error] }),
  );
  expect(await location.readPosition()).toBe(obstacle);
});
