import { HOUR_MS, localDateAt, utcOffsetMinutesAt, type LocalDate } from './localDate';

export const HOLD_DURATION_MS = 1500;

export type LogKind = 'prayed' | 'grace';

/** A finished hold, as the phone saw it. The rules check that its parts agree. */
export interface Hold {
  localDate: LocalDate;
  heldAt: number;
  utcOffsetMinutes: number;
}

export interface PrayerLog extends Partial<Hold> {
  userId: string;
  localDate: LocalDate;
  kind: LogKind;
  createdAt: number;
}

export function prayerLogId(uid: string, date: LocalDate) {
  return `${uid}_${date}`;
}

export function holdAt(instant: number, timeZone: string): Hold {
  return {
    localDate: localDateAt(instant, timeZone),
    heldAt: instant,
    utcOffsetMinutes: utcOffsetMinutesAt(instant, timeZone),
  };
}

/** A clock this far behind the server's has been set back, and could mark a past day. */
export function isClockBehind(now: number, lastServerTime: number) {
  return now < lastServerTime - HOUR_MS;
}
