import * as v from 'valibot';
import { collection, instant, type RecordOf } from './collection';
import { localDateAt, localDateSchema, utcOffsetMinutesAt, type LocalDate } from './localDate';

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

export function holdAt(heldAt: number, timeZone: string): Hold {
  return {
    localDate: localDateAt(heldAt, timeZone),
    heldAt,
    utcOffsetMinutes: utcOffsetMinutesAt(heldAt, timeZone),
  };
}
