import * as v from 'valibot';
import { collection, type RecordOf } from '../collection';
import { logOn, type History } from '../history';
import { withoutLateDates } from '../lateHolds';
import { addDays, daysBetween, HOUR_MS, localDateAt, type LocalDate } from '../localDate';
import type { Member } from '../member';
import { streakOf } from '../streak';

export const BOARDS = ['today', 'week', 'allTime'] as const;

export type Board = (typeof BOARDS)[number];

export const scoresSchema = v.object({ today: v.number(), week: v.number(), allTime: v.number() });

export type Scores = v.InferOutput<typeof scoresSchema>;

/** By uid. Premium members read all of an entry, so it holds nothing more. */
export const leaderboard = collection(
  'leaderboard',
  v.object({ id: v.string(), displayName: v.string(), ...scoresSchema.entries }),
);

export type LeaderboardEntry = Omit<RecordOf<typeof leaderboard>, 'id'>;

const WESTERNMOST_OFFSET_MS = -12 * HOUR_MS;

export function scoresOf(
  { createdAt }: Pick<Member, 'createdAt'>,
  wholeHistory: History,
  today: LocalDate,
): Scores {
  const history = withoutLateDates(wholeHistory);
  // The rules leave a day's slack at each end for time zones, which must not buy a place.
  // The member may have joined in another zone, so their first date is the earliest that any had.
  const joinedOn = localDateAt(createdAt + WESTERNMOST_OFFSET_MS, 'UTC');
  const accountDays = Math.max(1, daysBetween(joinedOn, today) + 1);
  const { current, longest } = streakOf(history, today);
  const week = Array.from({ length: 7 }, (_, daysAgo) => logOn(history, addDays(today, -daysAgo)));
  return {
    today: Math.min(accountDays, logOn(history, today) ? current : 0),
    week: Math.min(accountDays, week.filter(Boolean).length),
    allTime: Math.min(accountDays, longest),
  };
}
