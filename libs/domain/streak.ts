import { lastDateOf, MARKS, type History } from './history';
import { daysBetween, type LocalDate } from './localDate';

interface Streak {
  current: number;
  longest: number;
  /** Days prayed. A graced day keeps a streak going but is not a prayer. */
  total: number;
  lastDate: LocalDate | null;
}

/** The `streaks/uid` document. Its `current` is as of the latest log. */
export interface StreakRecord extends History, Streak {
  userId: string;
}

/** The one streak rule, for the app and the functions alike. */
export function streakOf(history: History, today: LocalDate): Streak {
  const { start, days } = history;
  const todayIndex = start ? daysBetween(start, today) : 0;
  let current = 0;
  let longest = 0;
  let logged = 0;
  let runEnd = -1;
  for (const { length } of days.split(MARKS.none)) {
    runEnd += length + 1;
    logged += length;
    longest = Math.max(longest, length);
    // A run that reaches yesterday is alive. After a flight west it may even reach tomorrow.
    if (runEnd >= todayIndex) {
      current = Math.max(current, length);
    }
  }
  const graced = days.split(MARKS.grace).length - 1;
  return { current, longest, total: logged - graced, lastDate: lastDateOf(history) };
}
