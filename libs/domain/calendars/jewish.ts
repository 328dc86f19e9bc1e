import { isLeapYear } from 'jewish-date';
import { addDays, weekdayOf } from '../localDate';
import { dateOfHebrew, type HebrewMonth } from '../times/hebrew';
import type { Dates, Rule } from './rule';

/** The Hebrew year that is running on 1 January is this far ahead. */
const YEARS_AHEAD = 3760;
const [SUNDAY, FRIDAY, SHABBAT] = [0, 5, 6];

/** `moves` gives the days by which it moves when it falls on a given weekday. */
const hebrew =
  (day: number, name: HebrewMonth, moves: Record<number, number> = {}): Dates =>
  civilYear =>
    [civilYear + YEARS_AHEAD, civilYear + YEARS_AHEAD + 1].map(year => {
      const month = name === 'Adar' && isLeapYear(year) ? 'AdarII' : name;
      const date = dateOfHebrew({ year, month, day });
      const move = moves[weekdayOf(date)];
      return move ? addDays(date, move) : date;
    });

const AFTER_SHABBAT = { [SHABBAT]: 1 };
const eve = { begins: 'eve' } as const;
const israel = { ...eve, branches: ['israel'] } as const;
const diaspora = { ...eve, branches: ['diaspora'] } as const;

export const JEWISH_DAYS = [
  { id: 'roshHashanah', on: hebrew(1, 'Tishri'), days: 2, ...eve },
  { id: 'daysOfAwe', on: hebrew(1, 'Tishri'), days: 10, season: true, ...eve },
  { id: 'fastOfGedaliah', on: hebrew(3, 'Tishri', AFTER_SHABBAT) },
  { id: 'yomKippur', on: hebrew(10, 'Tishri'), ...eve },
  { id: 'sukkot', on: hebrew(15, 'Tishri'), days: 7, counted: true, ...eve },
  { id: 'sheminiAtzeret', on: hebrew(22, 'Tishri'), ...eve },
  { id: 'simchatTorah', on: hebrew(22, 'Tishri'), ...israel },
  { id: 'simchatTorah', on: hebrew(23, 'Tishri'), ...diaspora },
  { id: 'hanukkah', on: hebrew(25, 'Kislev'), days: 8, counted: true, ...eve },
  { id: 'tenthOfTevet', on: hebrew(10, 'Tevet') },
  { id: 'tuBishvat', on: hebrew(15, 'Shevat'), ...eve },
  { id: 'fastOfEsther', on: hebrew(13, 'Adar', { [SHABBAT]: -2 }) },
  { id: 'purim', on: hebrew(14, 'Adar'), ...eve },
  { id: 'passover', on: hebrew(15, 'Nisan'), days: 7, counted: true, ...israel },
  { id: 'passover', on: hebrew(15, 'Nisan'), days: 8, counted: true, ...diaspora },
  { id: 'omer', on: hebrew(16, 'Nisan'), days: 49, season: true, counted: true, ...eve },
  { id: 'yomHashoah', on: hebrew(27, 'Nisan', { [FRIDAY]: -1, [SUNDAY]: 1 }), ...eve },
  { id: 'lagBaomer', on: hebrew(18, 'Iyyar'), ...eve },
  { id: 'shavuot', on: hebrew(6, 'Sivan'), ...israel },
  { id: 'shavuot', on: hebrew(6, 'Sivan'), days: 2, ...diaspora },
  { id: 'fastOfTammuz', on: hebrew(17, 'Tammuz', AFTER_SHABBAT) },
  { id: 'threeWeeks', on: hebrew(17, 'Tammuz', AFTER_SHABBAT), days: 22, season: true },
  { id: 'tishaBav', on: hebrew(9, 'Av', AFTER_SHABBAT), ...eve },
  { id: 'elul', on: hebrew(1, 'Elul'), days: 29, season: true, ...eve },
] as const satisfies Rule[];
