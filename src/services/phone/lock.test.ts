import { authenticateAsync } from 'expo-local-authentication';
import * as capture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { lock } from './lock';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-local-authentication', () => ({ authenticateAsync: jest.fn() }));
jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(async () => {}),
  allowScreenCaptureAsync: jest.fn(async () => {}),
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
}));

test.each([
  ['passcode_not_set', 'noPasscode'],
  ['not_enrolled', 'noPasscode'],
  ['user_cancel', 'canceled'],
  ['lockout', 'notRecognized'],
  ['unknown: -1004, User interaction required', 'notRecognized'],
])('%s is refused as %s', async (error, reason) => {
  authenticateAsync.mockResolvedValue({ success: false, error });
  await expect(lock.authenticate('Open')).rejects.toMatchObject({ reason });
});

test('iOS blurs the app fully', () => {
  Platform.OS = 'ios';
  lock.hideInSwitcher()();
  expect(capture.enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1);
  expect(capture.disableAppSwitcherProtectionAsync).toHaveBeenCalled();
});

test('on Android, ending one hiding leaves the next in place', () => {
  Platform.OS = 'android';
  const stopFirst = lock.hideInSwitcher();
  lock.hideInSwitcher();
  stopFirst();
  const [first, second] = capture.preventScreenCaptureAsync.mock.calls;
  expect(first).not.toEqual(second);
  expect(capture.allowScreenCaptureAsync.mock.calls).toEqual([first]);
});
