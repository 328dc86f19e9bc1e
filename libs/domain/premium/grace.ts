import { logOn, MARKS, withLog, type History } from '../history';
import { addDays, datesOfMonth, monthOf, type LocalDate, type Month } from '../localDate';
import { isPremiumAt, type Member } from '../member';

/** A moment at which the member showed up: a hold, or the app opening. */
export interface Visit {
  date: LocalDate;
  at: number;
}

/** A grace is charged to the month of the day after it, which is when it was given. */
export function isGraceSpent(history: History, month: Month) {
  return datesOfMonth(month).some(date => logOn(history, addDays(date, -1)) === 'grace');
}

export function lastGraceMonth({ start, days }: History): Month | null {
  const index = days.lastIndexOf(MARKS.grace);
  return start && index >= 0 ? monthOf(addDays(start, index + 1)) : null;
}

export function followsOneMiss(history: History, date: LocalDate) {
  return !logOn(history, addDays(date, -1)) && logOn(history, addDays(date, -2)) === 'prayed';
}

/** The one grace rule: once a month, a premium member's visit covers a single missed day before it. */
export function withGraces(
  history: History,
  member: Pick<Member, 'premiumUntil'>,
  visits: Visit[],
) {
  return visits.reduce((graced, { date, at }) => {
    const isDue =
      isPremiumAt(member, at) &&
      followsOneMiss(graced, date) &&
      !isGraceSpent(graced, monthOf(date));
    return isDue ? withLog(graced, addDays(date, -1), 'grace') : graced;
  }, history);
}
