import { gregorianToHijri } from '@tabby_ai/hijri-converter';
import type { LocalDate } from '../localDate';

const RAMADAN = 9;

/** The Umm al-Qura date, or null outside the years that its tables cover. */
export function hijriDateOf(date: LocalDate) {
  const [year = 0, month = 0, day = 0] = date.split('-').map(Number);
  return date >= '1924-08-01' && date <= '2077-11-16'
    ? gregorianToHijri({ year, month, day })
    : null;
}

export const isInRamadan = (date: LocalDate) => hijriDateOf(date)?.month === RAMADAN;
