// Dates, times, numbers and lists as text. Patterns and separators come from the current language's
// `formats.json`. Month and weekday names come from dayjs, so a new catalogue imports its dayjs locale.
import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import i18next from 'i18next';
import { anchored, isolated } from '../domain/direction';
import { wallClockAt, type LocalDate, type Month } from '../domain/localDate';
import { hebrewDateOf } from '../domain/times/hebrew';
import { hijriDateOf, type HijriShift } from '../domain/times/hijri';
import { currentLanguage } from './index';
import { LANGUAGES, type Catalogue } from './languages';
import { directionIn, numberIn } from './translator';

dayjs.extend(utc);

type Formats = Catalogue['formats'];

// Only this copy of the moment takes the locale. dayjs's own stays English, for ids and stored dates.
const applyPattern = (moment: Dayjs, pattern: string) =>
  moment.locale(LANGUAGES[currentLanguage()].locale).format(pattern);

/** These open a line, so they take a capital even where months and weekdays have none. */
const OPENING: (keyof Formats['dates'])[] = [
  'monthYear',
  'shortMonth',
  'shortWeekday',
  'shortWeekdayDay',
  'weekdayDayMonthHeading',
  'full',
  'fullHeading',
];

export function formatDate(date: LocalDate | Month, format: keyof Formats['dates']) {
  const text = applyPattern(dayjs.utc(date), i18next.t(`formats.dates.${format}`));
  return OPENING.includes(format) ? text.charAt(0).toUpperCase() + text.slice(1) : text;
}

/** "13 Ramadan 1448", or an empty string for a date outside the Hijri tables. */
export function formatHijriDate(date: LocalDate, shift: HijriShift = 0) {
  const hijri = hijriDateOf(date, shift);
  const months = i18next.t('formats.hijri.months', { returnObjects: true });
  return hijri ? i18next.t('formats.hijri.date', { ...hijri, month: months[hijri.month - 1] }) : '';
}

/** "15 Nisan 5787" */
export function formatHebrewDate(date: LocalDate): string {
  const hebrew = hebrewDateOf(date);
  const month = i18next.t(`formats.hebrew.months.${hebrew.month}`);
  return i18next.t('formats.hebrew.date', { ...hebrew, month });
}

const formatWallClock = (wallClock: Dayjs, format: keyof Formats['times']) =>
  applyPattern(wallClock, i18next.t(`formats.times.${format}`));

export function formatTime(instant: number, timeZone: string, uses24Hours: boolean) {
  return formatWallClock(wallClockAt(instant, timeZone), uses24Hours ? 'hours24' : 'hours12');
}

/** A time with its AM or PM apart, for a layout that stacks them. */
export function formatTimeParts(instant: number, timeZone: string, uses24Hours: boolean) {
  const wallClock = wallClockAt(instant, timeZone);
  return {
    digits: formatWallClock(wallClock, uses24Hours ? 'hours24' : 'hours12Digits'),
    dayPeriod: uses24Hours ? null : formatWallClock(wallClock, 'dayPeriod'),
  };
}

/** A stored `HH:mm`, which has no date or zone. */
export function formatTimeOfDay(time: string, uses24Hours: boolean) {
  return formatTime(Date.parse(`2000-01-01T${time}:00Z`), 'UTC', uses24Hours);
}

const digitsOf = (value: number) => numberIn(currentLanguage(), value);

const NUMBER_FORMATS = {
  plain: digitsOf,
  degrees: (value: number) => i18next.t('formats.numbers.degrees', { digits: digitsOf(value) }),
  signed: (value: number) =>
    i18next.t(`formats.numbers.${value < 0 ? 'negative' : 'positive'}`, {
      digits: digitsOf(Math.abs(value)),
    }),
};

/** A number on its own. Inside a sentence, write `{{count, number}}` in the catalogue instead. */
export function formatNumber(value: number, format: keyof typeof NUMBER_FORMATS = 'plain'): string {
  return NUMBER_FORMATS[format](value);
}

/** "1:05:09" */
export function formatCountdown(totalSeconds: number): string {
  const twoDigits = (value: number) => digitsOf(Math.floor(value) % 60).padStart(2, digitsOf(0));
  return i18next.t('formats.countdown', {
    hours: digitsOf(Math.floor(totalSeconds / 3600)),
    minutes: twoDigits(totalSeconds / 60),
    seconds: twoDigits(totalSeconds),
  });
}

/** Leaves out empty items, so that a caller can write `isOwner && t('groups.detail.owner')`. */
export function formatList(
  items: readonly (string | false | null | undefined)[],
  separator: keyof Formats['separators'],
) {
  const texts = items.flatMap(item => item || []);
  if (texts.length < 2) {
    return texts[0] ?? '';
  }
  const direction = directionIn(currentLanguage());
  const between = i18next.t(`formats.separators.${separator}`);
  return anchored(texts.map(text => isolated(text, direction)).join(between), direction);
}

/** "Longest streak: 12" */
export function formatLabeled(label: string, value: string): string {
  return i18next.t('formats.labeled', { label, value });
}
