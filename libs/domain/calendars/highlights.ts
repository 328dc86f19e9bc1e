import type { HolyDay } from '../holyDays';
import { addDays, daysBetween, type LocalDate } from '../localDate';

const MOST_HIGHLIGHTS = 2;

export interface Highlight {
  day: HolyDay;
  /** Which of its days it is, from 1. It is 0 on the day before. */
  number: number;
  /** Its day began this evening. */
  byNight: boolean;
}

/** What Today has room for: today's holy days, then one that is about to begin, then the innermost season. */
export function highlightsOn(date: LocalDate, turnedDate: LocalDate, days: HolyDay[]): Highlight[] {
  const dateFor = (day: HolyDay) => (day.begins === 'eve' ? turnedDate : date);
  const isOver = (day: HolyDay) => day.lastDate < (day.begins === 'night' ? date : turnedDate);
  const running = days.filter(day => day.date <= dateFor(day) && !isOver(day));
  const ahead = days.filter(day => day.date === addDays(date, 1) && !running.includes(day));
  return [
    ...running.filter(day => !day.season),
    ...ahead.slice(0, 1),
    ...running.filter(day => day.season).slice(-1),
  ]
    .slice(0, MOST_HIGHLIGHTS)
    .map(day => ({
      day,
      number: Math.max(0, daysBetween(day.date, dateFor(day)) + 1),
      byNight: dateFor(day) > date,
    }));
}
