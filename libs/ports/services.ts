import type { ComponentType } from 'react';
import type { AccountDevice, Operator } from './account';
import type { AppleSignIn, AuthService } from './auth';
import type { Backend } from './backend';
import type { CommunityDevice } from './community';
import type { Clock, Haptics, KeyValueStorage, PhoneLanguages, ShareSheet, Signal } from './device';
import type { GroupsDevice } from './groups';
import type { JournalDevice } from './journal';
import type { LocationService } from './location';
import type { PhoneLock } from './lock';
import type { PrayDevice } from './pray';
import type { PremiumDevice } from './premium';
import type { RemindersDevice } from './reminders';
import type { TimesDevice } from './times';
import type { GradientProps } from './views';

/** What the phone itself provides. */
export interface Device
  extends
    JournalDevice,
    PrayDevice,
    PremiumDevice,
    TimesDevice,
    RemindersDevice,
    CommunityDevice,
    GroupsDevice,
    AccountDevice {
  clock: Clock;
  languages: PhoneLanguages;
  online: Signal;
  foreground: Signal;
  storage: KeyValueStorage;
  haptics: Haptics;
  share: ShareSheet;
  location: LocationService;
  apple: AppleSignIn;
  lock: PhoneLock;
  /** Gives the phone's own dialogs, pickers and keyboard the app's look. */
  setNativeMode(mode: 'system' | 'light' | 'dark'): void;
  /** A random UUID. */
  newId(): string;
  Gradient: ComponentType<GradientProps>;
}

export interface Cloud {
  auth: AuthService;
  backendFor(uid: string): Backend;
  /** Which of these accounts no longer exist. It works with nobody signed in. */
  findDeleted(uids: string[]): Promise<string[]>;
  /** While off, reads fail at once and listeners rest, instead of retrying into the void. */
  setNetworkEnabled(enabled: boolean): void;
}

/** Everything that an entry file hands to the app. */
export type Services = Device & Cloud & Operator;
