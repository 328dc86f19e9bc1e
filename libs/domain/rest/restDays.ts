import { MARKS, type History } from '../history';
import { DAY_MS, type LocalDate } from '../localDate';
import { isSabbath } from '../schedule/sabbath';
import type { RestChange, SabbathCalendar } from './changes';

/** The choices in force from one day until the next period starts. Days count from 1970. */
interface Period {
  start: number;
  weekdays: number[];
  /** The first day after the latest pause. */
  resumes: number;
  sabbath: SabbathCalendar | null;
}

export type RestCalendar = Period[];

const NO_REST: Period = { start: -Infinity, weekdays: [], resumes: -Infinity, sabbath: null };
const WEEKDAY_OF_DAY_ZERO = 4;
const SATURDAY = 6;

// Plain numbers, because a run can ask about thousands of days.
const dayOf = (date: LocalDate) => Date.parse(date) / DAY_MS;
const dateOf = (day: number): LocalDate => new Date(day * DAY_MS).toISOString().slice(0, 10);
const weekdayOn = (day: number) => (day + WEEKDAY_OF_DAY_ZERO) % 7;

function periodAfter(before: Period, change: RestChange): Period {
  const start = dayOf(change.from);
  switch (change.kind) {
    case 'weekly':
      return { ...before, start, weekdays: change.weekdays };
    case 'pause':
      return { ...before, start, resumes: start + (change.days ?? Infinity) };
    case 'sabbath':
      return { ...before, start, sabbath: change.calendar };
  }
}

export function restCalendarOf(changes: RestChange[]): RestCalendar {
  let period = NO_REST;
  return changes.map(change => (period = periodAfter(period, change)));
}

function periodOn(calendar: RestCalendar, day: number) {
  let low = 0;
  let high = calendar.length;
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

/** What the member had chosen on a date. A pause with no `backOn` lasts until they resume. */
export function restChoicesOn(calendar: RestCalendar, date: LocalDate) {
  const { weekdays, resumes, sabbath } = periodOn(calendar, dayOf(date));
  const pause =
    dayOf(date) < resumes ? { backOn: resumes === Infinity ? null : dateOf(resumes) } : null;
  return { weekdays, pause, sabbath };
}

const restsAllOf = ({ weekdays, resumes }: Period, day: number) =>
  day < resumes || weekdays.includes(weekdayOn(day));

function restsOn(calendar: RestCalendar, day: number) {
  const period = periodOn(calendar, day);
  return (
    restsAllOf(period, day) ||
    (period.sabbath !== null &&
      (weekdayOn(day) === SATURDAY || isSabbath(dateOf(day), period.sabbath === 'israel')))
  );
}

export const isRestDay = (calendar: RestCalendar, date: LocalDate) =>
  restsOn(calendar, dayOf(date));

/** A weekly day or a pause, which runs from midnight to midnight. A Sabbath ends at nightfall. */
export const isWholeRestDay = (calendar: RestCalendar, date: LocalDate) =>
  restsAllOf(periodOn(calendar, dayOf(date)), dayOf(date));

/** The streak as it would be if an unmarked rest day neither counted nor broke it. */
export function runAcrossRest({ start, days }: History, calendar: RestCalendar, today: LocalDate) {
  const first = dayOf(start ?? today);
  const todayIndex = dayOf(today) - first;
  const marks = days.padEnd(todayIndex, MARKS.none);
  let gap = marks.length;
  let run = 0;
  for (const { length } of marks.split(MARKS.none).reverse()) {
    run += length;
    gap -= length + 1;
    if (gap < todayIndex && !restsOn(calendar, first + gap)) {
      break;
    }
  }
  return run;
}
