import { randomUUID } from 'expo-crypto';
import { authenticateAsync, type LocalAuthenticationError } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import { refused } from '../../../libs/ports/errors';
import type { PhoneLock } from '../../../libs/ports/lock';

const FULL_BLUR = 1;

const REASONS: Partial<Record<LocalAuthenticationError, string>> = {
  user_cancel: 'canceled',
  app_cancel: 'canceled',
  system_cancel: 'canceled',
  // How iOS and Android each say that the phone has no screen lock.
  passcode_not_set: 'noPasscode',
  not_enrolled: 'noPasscode',
};

// Android refuses while it has no window, which then has nothing to show either.
const ignore = () => {};

export const lock: PhoneLock = {
  sheetsLeaveApp: Platform.OS === 'android',

  async authenticate(promptMessage) {
    const result = await authenticateAsync({ promptMessage, requireConfirmation: false });
    if (!result.success) {
      throw refused(REASONS[result.error] ?? 'notRecognized');
    }
  },

  hideInSwitcher() {
    if (Platform.OS === 'ios') {
      enableAppSwitcherProtectionAsync(FULL_BLUR);
      return disableAppSwitcherProtectionAsync;
    }
    // The library skips a key that it already holds, even if the window is a new one.
    const key = randomUUID();
    preventScreenCaptureAsync(key).catch(ignore);
    return () => allowScreenCaptureAsync(key).catch(ignore);
  },
};
