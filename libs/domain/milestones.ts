import { MARKS, type History } from './history';
import { daysBetween, type LocalDate } from './localDate';
import { streakOf } from './streak';

interface Milestone {
  kind: 'streak' | 'total';
  days: number;
}

const isStreakMilestone = (days: number) =>
  [7, 30, 100, 200, 500].includes(days) || days % 365 === 0 || days % 1000 === 0;

const isTotalMilestone = (days: number) => [10, 50, 100, 250].includes(days) || days % 500 === 0;

/**
 * What the prayer on `date` reached for the first time. Each milestone belongs to one date of a
 * history, so nothing has to remember which ones were shown.
 */
export function milestonesOn({ start, days }: History, date: LocalDate): Milestone[] {
  const index = start ? daysBetween(start, date) : -1;
  if (days[index] !== MARKS.prayed) {
    return [];
  }
  const through = (last: number) => streakOf({ start, days: days.slice(0, last + 1) }, date);
  const { current, total } = through(index);
  // As of the prayer before, so that a milestone reached on a grace day goes to the next prayer.
  const { longest } = through(days.slice(0, index).lastIndexOf(MARKS.prayed));
  const streak = [current, current - 1, current - 2].find(
    length => length > longest && isStreakMilestone(length),
  );
  return [
    ...(streak ? [{ kind: 'streak', days: streak } as const] : []),
    ...(isTotalMilestone(total) && total !== streak
      ? [{ kind: 'total', days: total } as const]
      : []),
  ];
}

/** How many sparks a streak has earned for its flame, from 0 to 4. */
export const sparksOf = (streak: number) => [7, 30, 100, 365].filter(days => streak >= days).length;
