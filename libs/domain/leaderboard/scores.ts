import * as v from 'valibot';
import { collection, type RecordOf } from '../collection';
import { logOn, type History } from '../history';
import { addDays, daysBetween, localDateAt, type LocalDate } from '../localDate';
import type { Member } from '../member';
import { streakOf } from '../streak';

export const BOARDS = ['today', 'week', 'allTime'] as const;

export type Board = (typeof BOARDS)[number];

type Scores = Record<Board, number>;

/** By uid. Premium members read all of an entry, so it holds nothing more. */
export const leaderboard = collection(
  'leaderboard',
  v.object({
    id: v.string(),
    displayName: v.string(),
    today: v.number(),
    week: v.number(),
    allTime: v.number(),
  }),
);

export type LeaderboardEntry = Omit<RecordOf<typeof leaderboard>, 'id'>;

export function scoresOf(
  { createdAt, timeZone }: Pick<Member, 'createdAt' | 'timeZone'>,
  history: History,
  today: LocalDate,
): Scores {
  // The rules leave a day's slack at each end for time zones, which must not buy a place.
  const accountDays = Math.max(1, daysBetween(localDateAt(createdAt, timeZone), today) + 1);
  const { current, longest } = streakOf(history, today);
  const week = Array.from({ length: 7 }, (_, daysAgo) => logOn(history, addDays(today, -daysAgo)));
  return {
    today: Math.min(accountDays, logOn(history, today) ? current : 0),
    week: Math.min(accountDays, week.filter(Boolean).length),
    allTime: Math.min(accountDays, longest),
  };
}
