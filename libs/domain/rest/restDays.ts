import { MARKS, type History } from '../history';
import { DAY_MS, type LocalDate } from '../localDate';
import type { RestChange } from './changes';

/** The choices in force from one day until the next period starts. Days count from 1970. */
interface Period {
  start: number;
  weekdays: number[];
  /** The first day after the latest pause. */
  resumes: number;
}

export type RestCalendar = Period[];

const NO_REST: Period = { start: -Infinity, weekdays: [], resumes: -Infinity };
const WEEKDAY_OF_DAY_ZERO = 4;

const dayOf = (date: LocalDate) => Date.parse(date) / DAY_MS;

function periodAfter(before: Period, change: RestChange): Period {
  const start = dayOf(change.from);
  return change.kind === 'weekly'
    ? { ...before, start, weekdays: change.weekdays }
    : { ...before, start, resumes: start + (change.days ?? Infinity) };
}

export function restCalendarOf(changes: RestChange[]): RestCalendar {
  let period = NO_REST;
  return changes.map(change => (period = periodAfter(period, change)));
}

function periodOn(calendar: RestCalendar, day: number) {
  let [low, high] = [0, calendar.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((calendar[middle] ?? NO_REST).start <= day) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return calendar[low - 1] ?? NO_REST;
}

function restsOn(calendar: RestCalendar, day: number) {
  const { weekdays, resumes } = periodOn(calendar, day);
  return day < resumes || weekdays.includes((day + WEEKDAY_OF_DAY_ZERO) % 7);
}

export const isRestDay = (calendar: RestCalendar, date: LocalDate) =>
  restsOn(calendar, dayOf(date));

/** The streak as it would be if an unmarked rest day neither counted nor broke it. */
export function runAcrossRest({ start, days }: History, calendar: RestCalendar, today: LocalDate) {
  const first = dayOf(start ?? today);
  const todayIndex = dayOf(today) - first;
  let run = 0;
  for (let index = Math.max(todayIndex, days.length - 1); index >= 0; index--) {
    if ((days[index] ?? MARKS.none) !== MARKS.none) {
      run++;
    } else if (index < todayIndex && !restsOn(calendar, first + index)) {
      break;
    }
  }
  return run;
}
