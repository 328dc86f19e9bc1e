import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../../../libs/ports/device';

// Despite its name, this option skips only the library's own check of Android's ringer mode.
// From Android 13 the vibration is sent as touch feedback, so the phone's switch for that still holds.
const WHEN_SILENCED_TOO = { ignoreAndroidSystemSettings: true };
const NEVER_MISSED = { ...WHEN_SILENCED_TOO, enableVibrateFallback: true };

// One, two and three or more pulses, which can be told apart with eyes shut.
const COUNTED = {
  bead: 'impactMedium',
  run: 'notificationWarning',
  round: 'notificationError',
} as const;

export const haptics: Haptics = {
  success: () => trigger('notificationSuccess', NEVER_MISSED),
  tick: () => trigger('impactLight', WHEN_SILENCED_TOO),
  counted: what => trigger(COUNTED[what], what === 'bead' ? WHEN_SILENCED_TOO : NEVER_MISSED),
};
