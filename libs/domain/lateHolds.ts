import { logOn, MARKS, type History } from './history';
import { addDays, DAY_MS, daysBetween } from './localDate';
import type { PrayerLog } from './prayerLog';

/** A hold's date is the phone's word. After this long, it counts for the member's own streak only. */
const TRUSTED_FOR_MS = 7 * DAY_MS;

/** Notes a log if it reached the server late. A grace day is late if a late hold earned it. */
export function withArrival(
  history: History,
  { localDate, heldAt, createdAt }: Pick<PrayerLog, 'localDate' | 'heldAt' | 'createdAt'>,
  replacedGrace = logOn(history, localDate) === 'grace',
): History {
  const isHold = heldAt !== undefined;
  const isLate = isHold
    ? createdAt - heldAt > TRUSTED_FOR_MS
    : [-1, 1].some(days => history.lateDates?.includes(addDays(localDate, days)));
  const list = isHold && replacedGrace ? 'keptGraces' : 'lateDates';
  const noted = history[list] ?? [];
  return isLate && !noted.includes(localDate)
    ? { ...history, [list]: [...noted, localDate].sort() }
    : history;
}

/** The history that ranks count. */
export function withoutLateDates({ start, days, lateDates }: History): History {
  if (!start || !lateDates) {
    return { start, days };
  }
  const late = new Set(lateDates.map(date => daysBetween(start, date)));
  return {
    start,
    days: days.replace(/./g, (mark, index) => (late.has(index) ? MARKS.none : mark)),
  };
}
