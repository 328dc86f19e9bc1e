import type { Direction } from '../domain/direction';
import type { Stop } from './listening';

export interface Clock {
  now(): number;
  /** The phone's IANA zone at this moment. */
  timeZone(): string;
  uses24Hours(): boolean;
  /** 0 is Sunday. */
  firstWeekday(): number;
}

export interface PhoneLanguages {
  /** The BCP 47 tags in the phone's settings, most wanted first. */
  preferred(): string[];
  /** Tells the system which language the app is in. */
  declare(locale: string, direction: Direction): void;
}

/** A yes-or-no fact about the phone, such as being online, that is taken as yes until heard otherwise. */
export interface Signal {
  watch(listener: (value: boolean) => void): Stop;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface Haptics {
  success(): void;
  tick(): void;
  /** Each feels different: a bead, the last bead of one prayer, and the last of a round. */
  counted(what: 'bead' | 'run' | 'round'): void;
}

export interface ShareSheet {
  shareText(text: string): Promise<void>;
}
