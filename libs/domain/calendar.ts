import { MARKS, type DayStatus, type History } from './history';
import { EARLIEST_DATE } from './journal/endpoints';
import {
  addMonths,
  daysBetween,
  monthOf,
  weekdayOf,
  type LocalDate,
  type Month,
} from './localDate';

const twoDigits = (value: number) => String(value).padStart(2, '0');
const januaryOf = (month: Month) => `${month.slice(0, 4)}-01`;

/** Back as far as a reflection can be dated, and on through next year, for its holy days. */
export const calendarRange = (today: LocalDate) => ({
  first: monthOf(EARLIEST_DATE),
  last: addMonths(januaryOf(monthOf(today)), 23),
});

export const monthsOfYear = (month: Month) =>
  Array.from({ length: 12 }, (_, index) => addMonths(januaryOf(month), index));

/** A month as rows of seven, with null for the days of its neighbours. 0 is Sunday. */
export function weeksOf(month: Month, firstWeekday: number): (LocalDate | null)[][] {
  const lead = (weekdayOf(`${month}-01`) - firstWeekday + 7) % 7;
  const length = daysBetween(month, addMonths(month, 1));
  return Array.from({ length: Math.ceil((lead + length) / 7) }, (_week, row) =>
    Array.from({ length: 7 }, (_day, column) => {
      const day = row * 7 + column - lead + 1;
      return day >= 1 && day <= length ? `${month}-${twoDigits(day)}` : null;
    }),
  );
}

export const isInRun = (status: DayStatus | null) => status === 'prayed' || status === 'graced';

/** The first and last index of each unbroken stretch of `true`. */
export function stretchesOf(flags: boolean[]) {
  const ended = [...flags, false];
  return flags.flatMap((flag, from) =>
    flag && !flags[from - 1] ? { from, to: ended.indexOf(false, from) - 1 } : [],
  );
}

/** It reads only those months' part of the history. */
export function daysPrayedIn({ start, days }: History, months: Month[]) {
  const indexOf = (month: Month) => (start ? Math.max(0, daysBetween(start, `${month}-01`)) : 0);
  const marks = months.map(month => days.slice(indexOf(month), indexOf(addMonths(month, 1))));
  return marks.join('').split(MARKS.prayed).length - 1;
}
