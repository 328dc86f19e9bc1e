import * as v from 'valibot';
import { collection, instant, type RecordOf } from './collection';
import {
  HOUR_MS,
  localDateAt,
  localDateSchema,
  utcOffsetMinutesAt,
  type LocalDate,
} from './localDate';

export const HOLD_DURATION_MS = 1500;

/** A finished hold, as the phone saw it. The rules check that its parts agree. */
export const holdSchema = v.object({
  localDate: localDateSchema,
  heldAt: instant,
  utcOffsetMinutes: v.number(),
});

export type Hold = v.InferOutput<typeof holdSchema>;

/** A grace day has no hold behind it. */
export const prayerLogs = collection(
  'prayerLogs',
  v.object({
    ...v.partial(holdSchema, ['heldAt', 'utcOffsetMinutes']).entries,
    userId: v.string(),
    kind: v.picklist(['prayed', 'grace']),
    createdAt: instant,
  }),
);

export type PrayerLog = RecordOf<typeof prayerLogs>;
export type LogKind = PrayerLog['kind'];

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
