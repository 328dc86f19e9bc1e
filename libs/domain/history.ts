import * as v from 'valibot';
import { addDays, dayNumberOf, daysBetween, localDateSchema, type LocalDate } from './localDate';
import type { Hold, LogKind } from './prayerLog';

/** A member's whole history at one character a day, from `start` to the latest log. */
export const historySchema = v.object({
  start: v.nullable(localDateSchema),
  days: v.string(),
  /** Dates whose log reached the server too late to be ranked. */
  lateDates: v.optional(v.array(localDateSchema)),
  /** Graced dates whose hold came too late to give the grace back. */
  keptGraces: v.optional(v.array(localDateSchema)),
});

export type History = v.InferOutput<typeof historySchema>;

export const EMPTY_HISTORY: History = { start: null, days: '' };

export const MARKS = { prayed: 'p', grace: 'g', none: '.' } as const;

export function logOn(history: History, date: LocalDate): LogKind | null {
  const mark = history.start && history.days[daysBetween(history.start, date)];
  if (mark === MARKS.prayed) {
    return 'prayed';
  }
  return mark === MARKS.grace ? 'grace' : null;
}

export function withLog(history: History, date: LocalDate, kind: LogKind): History {
  const start = history.start ?? date;
  const index = daysBetween(start, date);
  if (index < 0) {
    return { ...history, start: date, days: MARKS[kind].padEnd(-index, MARKS.none) + history.days };
  }
  const before = history.days.slice(0, index).padEnd(index, MARKS.none);
  return { ...history, start, days: before + MARKS[kind] + history.days.slice(index + 1) };
}

export function withHolds(history: History, holds: Pick<Hold, 'localDate'>[]): History {
  let { start, days } = history;
  let firstDay = start ? dayNumberOf(start) : Infinity;
  for (const { localDate } of holds) {
    const day = dayNumberOf(localDate);
    const gap = day - firstDay - days.length;
    firstDay = Math.min(firstDay, day);
    // Most go on the end, which needs no copy of the days before them.
    if (gap >= 0) {
      days += MARKS.prayed.padStart(gap + 1, MARKS.none);
    } else {
      ({ start, days } = withLog({ start, days }, localDate, 'prayed'));
    }
  }
  return holds.length > 0 ? { ...history, start, days } : history;
}

export function lastDateOf({ start, days }: History): LocalDate | null {
  return start && addDays(start, days.length - 1);
}

export type DayStatus =
  'prayed' | 'graced' | 'rest' | 'missed' | 'open' | 'future' | 'beforeJoining';

interface Circumstances {
  today: LocalDate;
  joinedOn: LocalDate;
  isRestDay?(date: LocalDate): boolean;
}

export function dayStatus(
  history: History,
  date: LocalDate,
  { today, joinedOn, isRestDay }: Circumstances,
): DayStatus {
  const kind = logOn(history, date);
  if (kind) {
    return kind === 'prayed' ? 'prayed' : 'graced';
  }
  if (isRestDay?.(date)) {
    return 'rest';
  }
  if (date >= today) {
    return date === today ? 'open' : 'future';
  }
  return date < joinedOn ? 'beforeJoining' : 'missed';
}
