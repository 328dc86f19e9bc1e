import { addDays, type LocalDate } from '../localDate';
import type { Branch } from '../times/branches';
import table from './dates.generated.json';

/** The dates on which something falls in a year. Those of the years beside it may come too, and are ignored. */
export type Dates = (year: number) => LocalDate[];

export interface Traits {
  /** Who keeps it on this date. Without it, the whole tradition does. */
  branches?: readonly Branch[];
  /** A stretch of the year that holds other days, such as Lent. */
  season?: boolean;
  /** Its days are known by their number. */
  counted?: boolean;
  /** `eve` begins on the evening before its date. `night` is kept on its date's evening alone. */
  begins?: 'eve' | 'night';
  /** Why a community may keep another date. */
  varies?: 'sighting' | 'almanac' | 'region' | 'sunday' | 'nanakshahi' | 'zone';
}

export interface Rule<Id extends string = string> extends Traits {
  id: Id;
  on: Dates;
  /** Its length, or the dates of its last day. Without either, it is one day. */
  days?: number;
  until?: Dates;
}

export const yearly =
  (monthAndDay: string): Dates =>
  year => [`${year}-${monthAndDay}`];

export const tabled =
  (name: keyof typeof table): Dates =>
  year =>
    table[name].split(' ').filter(date => date.startsWith(`${year}-`));

export const moved =
  (dates: Dates, days: number): Dates =>
  year =>
    dates(year).map(date => addDays(date, days));
