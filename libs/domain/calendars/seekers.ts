import { tabled, yearly, type Rule } from './rule';

/** Turning points of the year that belong to no one faith. */
export const SEEKERS_DAYS = [
  { id: 'newYear', on: yearly('01-01') },
  { id: 'harmonyWeek', on: yearly('02-01'), days: 7, season: true },
  { id: 'marchEquinox', on: tabled('marchEquinox'), varies: 'zone' },
  { id: 'earthDay', on: yearly('04-22') },
  { id: 'juneSolstice', on: tabled('juneSolstice'), varies: 'zone' },
  { id: 'peaceDay', on: yearly('09-21') },
  { id: 'septemberEquinox', on: tabled('septemberEquinox'), varies: 'zone' },
  { id: 'decemberSolstice', on: tabled('decemberSolstice'), varies: 'zone' },
] as const satisfies Rule[];
