import type { ComponentType, ReactNode } from 'react';
import type { ReminderKind } from '../domain/times/reminders';

export interface Reminder {
  id: string;
  kind: ReminderKind;
  at: number;
  title: string;
  body: string;
  /** What Android's settings call this kind. */
  kindName: string;
}

/** Which kinds the phone will show, and whether it keeps to the minute. */
export type ReminderAccess = Record<ReminderKind | 'exact', boolean>;

export interface ReminderService {
  checkAccess(): Promise<ReminderAccess>;
  requestAccess(): Promise<ReminderAccess>;
  /** Opens the page of the phone's settings that grants what is lacking. */
  openSettings(lacking: keyof ReminderAccess): Promise<void>;
  /** Makes these the only reminders waiting. Calls take effect in the order in which they were made. */
  replaceAll(reminders: Reminder[]): Promise<void>;
}

export interface TimePickerProps {
  label: string;
  /** `HH:mm`. */
  value: string;
  onChange(value: string): void;
  scheme: 'light' | 'dark';
  /** Draws the button, on a phone whose picker is a dialog with none of its own. */
  renderButton(open: () => void): ReactNode;
}

export interface RemindersDevice {
  reminders: ReminderService;
  TimePicker: ComponentType<TimePickerProps>;
}
