import { control, record } from '../controls';
import { accountStandIns } from './account';
import { apple } from './apple';
import { communityStandIns } from './community';
import { groupsStandIns } from './groups';
import { location } from './location';
import { lock } from './lock';
import { prayStandIns } from './pray';
import { premiumStandIns } from './premium';
import { remindersStandIns } from './reminders';
import { timesStandIns } from './times';
import { journalStandIns } from './journal';
import { clock, network, signalFrom } from './world';

/** Stand-ins for what only a phone has. */
export const standIns = {
  ...journalStandIns,
  ...prayStandIns,
  ...premiumStandIns,
  ...timesStandIns,
  ...remindersStandIns,
  ...communityStandIns,
  ...groupsStandIns,
  ...accountStandIns,
  clock,
  apple,
  location,
  lock,
  setNativeMode() {},
  online: signalFrom(network),
  foreground: signalFrom(control('app', 'App is in the', ['foreground', 'background'])),
  haptics: {
    success: () => record('haptic', 'success'),
    tick: () => record('haptic', 'tick'),
    counted: (what: string) => record('haptic', what),
  },
  share: { shareText: async (text: string) => record('share', text) },
};
