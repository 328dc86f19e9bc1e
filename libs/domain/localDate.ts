import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import * as v from 'valibot';

dayjs.extend(utc);

/** A calendar date, `YYYY-MM-DD`. These sort and compare as plain strings. */
export type LocalDate = string;
/** A calendar month, `YYYY-MM`. */
export type Month = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const DATE_FORMAT = 'YYYY-MM-DD';
const formatters = new Map<string, Intl.DateTimeFormat>();

// Numeric en-US fields are the only zone-aware output that Hermes gets right.
function formatterFor(timeZone: string) {
  // A zone's name is valid in any letter case, so members could store endless spellings of one.
  const key = timeZone.toLowerCase();
  let formatter = formatters.get(key);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hour12: false,
    });
    formatters.set(key, formatter);
  }
  return formatter;
}

/** What a wall clock in the zone reads, to the minute, as a UTC-mode dayjs. */
export function wallClockAt(instant: number, timeZone: string) {
  const [month = 0, day = 0, year = 0, hour = 0, minute = 0] = (
    formatterFor(timeZone).format(instant).match(/\d+/g) ?? []
  ).map(Number);
  // Some engines call the hour after midnight 24.
  return dayjs.utc(Date.UTC(year, month - 1, day, hour % 24, minute));
}

export function localDateAt(instant: number, timeZone: string): LocalDate {
  return wallClockAt(instant, timeZone).format(DATE_FORMAT);
}

export function utcOffsetMinutesAt(instant: number, timeZone: string) {
  const wallMinutes = wallClockAt(instant, timeZone).valueOf() / MINUTE_MS;
  return wallMinutes - Math.floor(instant / MINUTE_MS);
}

/** The first instant at which the zone's date is `date` or later. */
export function startOfDate(date: LocalDate, timeZone: string) {
  const utcMidnight = dayjs.utc(date).valueOf();
  // The offset may change that very night, so try the one on either side.
  const candidates = [-DAY_MS, DAY_MS].map(
    shift => utcMidnight - utcOffsetMinutesAt(utcMidnight + shift, timeZone) * MINUTE_MS,
  );
  return Math.min(...candidates.filter(instant => localDateAt(instant, timeZone) >= date));
}

/** The zone's midnight that ends `date`. */
export function endOfDate(date: LocalDate, timeZone: string) {
  return startOfDate(addDays(date, 1), timeZone);
}

export function isTimeZone(name: string) {
  try {
    formatterFor(name);
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = v.pipe(v.string(), v.check(isTimeZone));

export const localDateSchema = v.pipe(v.string(), v.isoDate());

export function addDays(date: LocalDate, days: number): LocalDate {
  return dayjs.utc(date).add(days, 'day').format(DATE_FORMAT);
}

/** False for a date such as 30 February, which would roll over into March. */
export function isRealDate(date: LocalDate) {
  return addDays(date, 0) === date;
}

const DATES_REMEMBERED = 10_000;
const dayNumbers = new Map<LocalDate, number>();

/** Days since 1970. Histories, calendars and unsent holds ask about the same dates again and again. */
export function dayNumberOf(date: LocalDate) {
  let day = dayNumbers.get(date);
  if (day === undefined) {
    if (dayNumbers.size >= DATES_REMEMBERED) {
      dayNumbers.clear();
    }
    day = Date.parse(date) / DAY_MS;
    dayNumbers.set(date, day);
  }
  return day;
}

export function daysBetween(from: LocalDate, to: LocalDate) {
  return dayNumberOf(to) - dayNumberOf(from);
}

export function monthOf(date: LocalDate): Month {
  return date.slice(0, 7);
}

export function addMonths(month: Month, months: number): Month {
  return dayjs.utc(month).add(months, 'month').format('YYYY-MM');
}

export const daysIn = (month: Month) =>
  new Date(Date.UTC(Number(month.slice(0, 4)), Number(month.slice(5)), 0)).getUTCDate();

export function datesOfMonth(month: Month): LocalDate[] {
  return Array.from({ length: daysIn(month) }, (_, index) => addDays(`${month}-01`, index));
}

/** 0 is Sunday. */
export function weekdayOf(date: LocalDate) {
  return dayjs.utc(date).day();
}
