import { refused } from '../../libs/ports/errors';
import type { PhoneLock } from '../../libs/ports/lock';
import { control, record } from '../controls';

const answer = control('lock', 'Face, finger or passcode', [
  'recognized',
  'canceled',
  'notRecognized',
  'noPasscode',
]);

export const lock: PhoneLock = {
  sheetsLeaveApp: true,
  async authenticate(reason) {
    record('authenticate', reason);
    if (answer.get() !== 'recognized') {
      throw refused(answer.get());
    }
  },
  hideInSwitcher() {
    record('appSwitcher', 'hidden');
    return () => record('appSwitcher', 'shown');
  },
};
