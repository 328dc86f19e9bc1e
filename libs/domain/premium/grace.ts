import { MARKS, withLog, type History } from '../history';
import {
  addDays,
  dayNumberOf,
  daysBetween,
  daysIn,
  monthOf,
  type LocalDate,
  type Month,
} from '../localDate';
import { isPremiumAt, type Member } from '../member';

/** A moment at which the member showed up: a hold, or the app opening. */
export interface Visit {
  date: LocalDate;
  at: number;
}

/** A grace is charged to the month of the day after it, which is when it was given. */
const monthCharged = (graced: LocalDate) => monthOf(addDays(graced, 1));

/** Whether the month's grace stays spent on a day whose hold then arrived too late. */
export function isGraceKept({ keptGraces = [] }: History, month: Month) {
  return keptGraces.map(monthCharged).includes(month);
}

export function isGraceSpent(history: History, month: Month) {
  const first = `${month}-01`;
  const offset = daysBetween(history.start ?? first, first) - 1;
  const charged = history.days.substring(offset, offset + daysIn(month));
  return isGraceKept(history, month) || charged.includes(MARKS.grace);
}

export function lastGraceMonth({ start, days, keptGraces = [] }: History): Month | null {
  const index = days.lastIndexOf(MARKS.grace);
  const graced = start && index >= 0 ? [addDays(start, index)] : [];
  return [...graced, ...keptGraces].map(monthCharged).sort().pop() ?? null;
}

const isAfterOneMiss = (days: string, index: number) =>
  (days[index - 1] ?? MARKS.none) === MARKS.none && days[index - 2] === MARKS.prayed;

export function followsOneMiss({ start, days }: History, date: LocalDate) {
  return isAfterOneMiss(days, daysBetween(start ?? date, date));
}

/** The one grace rule: once a month, a premium member's visit covers a single missed day before it. */
export function withGraces(
  history: History,
  member: Pick<Member, 'premiumUntil'>,
  visits: Visit[],
) {
  const firstDay = history.start ? dayNumberOf(history.start) : 0;
  let spentIn: Month | undefined;
  return visits.reduce((graced, { date, at }) => {
    const mayEarnGrace = isAfterOneMiss(graced.days, dayNumberOf(date) - firstDay);
    if (!mayEarnGrace || !isPremiumAt(member, at) || monthOf(date) === spentIn) {
      return graced;
    }
    spentIn = monthOf(date);
    return isGraceSpent(graced, spentIn) ? graced : withLog(graced, addDays(date, -1), 'grace');
  }, history);
}
