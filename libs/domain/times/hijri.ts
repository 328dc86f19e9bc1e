import { gregorianToHijri, hijriToGregorian } from '@tabby_ai/hijri-converter';
import { addDays, type LocalDate } from '../localDate';

const RAMADAN = 9;

/** Days added to the Umm al-Qura date. At -1, each month begins a day later than in Mecca. */
export const HIJRI_SHIFTS = [2, 1, 0, -1, -2] as const;

export type HijriShift = (typeof HIJRI_SHIFTS)[number];

/** These go by their own sighting of the moon, which mostly comes a day after Mecca's date. */
const SOUTH_ASIA = ['IN', 'PK', 'BD', 'NP', 'LK'];

export const usualHijriShiftIn = (country: string | null): HijriShift =>
  SOUTH_ASIA.some(code => code === country) ? -1 : 0;

/** The Hijri date whose daylight falls on `date`, or null outside the years that Umm al-Qura's tables cover. */
export function hijriDateOf(date: LocalDate, shift: HijriShift = 0) {
  const shifted = shift ? addDays(date, shift) : date;
  const [year = 0, month = 0, day = 0] = shifted.split('-').map(Number);
  return shifted >= '1924-08-01' && shifted <= '2077-11-16'
    ? gregorianToHijri({ year, month, day })
    : null;
}

/** The reverse, or null outside the same years. */
export function dateOfHijri(
  hijri: { year: number; month: number; day: number },
  shift: HijriShift,
) {
  if (hijri.year < 1343 || hijri.year > 1500) {
    return null;
  }
  const { year, month, day } = hijriToGregorian(hijri);
  return new Date(Date.UTC(year, month - 1, day - shift)).toISOString().slice(0, 10);
}

export const isInRamadan = (date: LocalDate, shift: HijriShift = 0) =>
  hijriDateOf(date, shift)?.month === RAMADAN;
