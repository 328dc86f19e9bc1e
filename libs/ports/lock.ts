import type { Stop } from './listening';

export interface PhoneLock {
  /** Asks for the phone's biometrics or passcode. Refuses with `canceled`, `noPasscode` or `notRecognized`. */
  authenticate(reason: string): Promise<void>;
  /** Hides the app's picture in the app switcher. */
  hideInSwitcher(): Stop;
  /** Android reports its own pickers and dialogs as the app going to the background. */
  sheetsLeaveApp: boolean;
}
