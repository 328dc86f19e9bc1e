import dayjs from 'dayjs';
import { toGregorianDate, toJewishDate, type JewishMonthType } from 'jewish-date';
import type { LocalDate } from '../localDate';

export type HebrewMonth = Exclude<JewishMonthType, 'None'>;

interface HebrewDate {
  year: number;
  month: HebrewMonth;
  day: number;
}

/** The Hebrew date whose daylight falls on `date`. */
export function hebrewDateOf(date: LocalDate): HebrewDate {
  // The library reads the day in the phone's own zone, so it gets noon in that zone.
  const { year, monthName, day } = toJewishDate(dayjs(date).hour(12).toDate());
  return { year, month: monthName as HebrewMonth, day };
}

export const dateOfHebrew = ({ year, month, day }: HebrewDate): LocalDate =>
  dayjs(toGregorianDate({ year, monthName: month, day })).format('YYYY-MM-DD');
