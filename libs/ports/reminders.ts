import type { ComponentType, ReactNode } from 'react';
import type { Stop } from './listening';

export type NotificationKind = 'daily' | 'prayer' | 'activity';

export interface NotificationWords {
  title: string;
  body: string;
  /** What Android's settings call this kind. */
  kindName: string;
}

export interface Reminder extends NotificationWords {
  /** A name, a colon and a time. No other notification has a colon in its id. */
  id: string;
  kind: Exclude<NotificationKind, 'activity'>;
  at: number;
  /** From then on it is of no use, whether it has been shown or not. */
  expiresAt: number;
}

/** Which kinds the phone will show, and whether it keeps to the minute. */
export type ReminderAccess = Record<NotificationKind | 'exact', boolean>;

export interface ReminderService {
  checkAccess(): Promise<ReminderAccess>;
  requestAccess(): Promise<ReminderAccess>;
  /** Opens the page of the phone's settings that grants what is lacking. */
  openSettings(lacking: keyof ReminderAccess): Promise<void>;
  /**
   * Makes these the only reminders, waiting or showing. One whose time has passed is left as it is.
   * Calls take effect in the order in which they were made.
   */
  replaceAll(reminders: Reminder[]): Promise<void>;
  /** Shows the one silent notification about Activity, or with null removes it. */
  showActivity(words: NotificationWords | null): Promise<void>;
  /** Hears of each tap on a notification, starting with the one that opened the app. */
  watchTaps(listener: (kind: NotificationKind) => void): Stop;
}

export interface TimePickerProps {
  label: string;
  /** `HH:mm`. */
  value: string;
  onChange(value: string): void;
  scheme: 'light' | 'dark';
  /** Android's dialog keeps the phone's language, but for the words on these buttons. */
  locale: string;
  buttons: { confirm: string; cancel: string };
  /** Draws the button, on a phone whose picker is a dialog with none of its own. */
  renderButton(open: () => void): ReactNode;
}

export interface RemindersDevice {
  reminders: ReminderService;
  TimePicker: ComponentType<TimePickerProps>;
}
