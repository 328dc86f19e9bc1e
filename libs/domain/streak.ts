import * as v from 'valibot';
import { collection, type RecordOf } from './collection';
import { historySchema, lastDateOf, MARKS, type History } from './history';
import { daysBetween, localDateSchema, type LocalDate } from './localDate';

const streakSchema = v.object({
  current: v.number(),
  longest: v.number(),
  /** Days prayed. A graced day keeps a streak going but is not a prayer. */
  total: v.number(),
  lastDate: v.nullable(localDateSchema),
});

type Streak = v.InferOutput<typeof streakSchema>;

/** By uid. Its `current` is as of the latest log. */
export const streaks = collection(
  'streaks',
  v.object({
    userId: v.string(),
    ...historySchema.entries,
    ...streakSchema.entries,
    /** False until the late holds from version 1, which noted none, have been looked for. */
    arrivalsChecked: v.optional(v.boolean(), false),
  }),
);

export type StreakRecord = RecordOf<typeof streaks>;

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
