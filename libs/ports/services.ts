import type { ComponentType } from 'react';
import type { AccountBackend, AccountDevice, Operator } from './account';
import type { AppleSignIn, AuthService } from './auth';
import type { CommunityBackend, CommunityDevice } from './community';
import type { ContentBackend } from './content';
import type { Clock, Haptics, KeyValueStorage, ShareSheet, Signal } from './device';
import type { GlobeBackend } from './globe';
import type { GroupsBackend } from './groups';
import type { JournalBackend, JournalDevice } from './journal';
import type { LeaderboardBackend } from './leaderboard';
import type { LocationService } from './location';
import type { Call, PracticeBackend } from './practice';
import type { PremiumDevice } from './premium';
import type { TimesBackend, TimesDevice } from './times';
import type { GradientProps } from './views';

/** What the phone itself provides. */
export interface Device
  extends JournalDevice, PremiumDevice, TimesDevice, CommunityDevice, AccountDevice {
  clock: Clock;
  online: Signal;
  foreground: Signal;
  storage: KeyValueStorage;
  haptics: Haptics;
  share: ShareSheet;
  location: LocationService;
  apple: AppleSignIn;
  /** A random UUID. */
  newId(): string;
  Gradient: ComponentType<GradientProps>;
}

/** The server, as one account sees it. */
export interface Backend {
  call: Call;
  practice: PracticeBackend;
  journal: JournalBackend;
  times: TimesBackend;
  content: ContentBackend;
  community: CommunityBackend;
  groups: GroupsBackend;
  leaderboard: LeaderboardBackend;
  globe: GlobeBackend;
  account: AccountBackend;
}

export interface Cloud {
  auth: AuthService;
  backendFor(uid: string): Backend;
  /** While off, reads fail at once and listeners rest, instead of retrying into the void. */
  setNetworkEnabled(enabled: boolean): void;
}

/** Everything that an entry file hands to the app. */
export type Services = Device & Cloud & Operator;
