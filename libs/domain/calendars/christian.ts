import { gregorianEaster, orthodoxEaster } from 'date-easter';
import { addDays, weekdayOf } from '../localDate';
import type { Branch } from '../times/branches';
import { moved, yearly, type Dates, type Rule } from './rule';

/** How far the Julian calendar runs behind, from 1900 to 2099. */
const JULIAN_LAG_DAYS = 13;

const easter = (days: number) => moved(year => [String(gregorianEaster(year))], days);
const pascha = (days: number) => moved(year => [String(orthodoxEaster(year))], days);

/** The fourth Sunday before Christmas. */
const adventSunday: Dates = year => [addDays(`${year}-12-03`, -weekdayOf(`${year}-12-03`))];

export const LENT = { on: easter(-46), until: easter(-1) };
export const ADVENT = { on: adventSunday, until: yearly('12-24') };

const keptBy = <Id extends string>(branches: Branch[], rules: Rule<Id>[]): Rule<Id>[] =>
  rules.map(rule => ({ ...rule, branches }));

const WESTERN = keptBy(
  ['western'],
  [
    { id: 'epiphany', on: yearly('01-06'), varies: 'sunday' },
    { id: 'presentation', on: yearly('02-02') },
    { id: 'ashWednesday', on: easter(-46) },
    { id: 'lent', ...LENT, season: true },
    { id: 'palmSunday', on: easter(-7) },
    { id: 'holyWeek', on: easter(-7), days: 7, season: true },
    { id: 'holyThursday', on: easter(-3) },
    { id: 'goodFriday', on: easter(-2) },
    { id: 'holySaturday', on: easter(-1) },
    { id: 'easter', on: easter(0) },
    { id: 'eastertide', on: easter(0), days: 50, season: true },
    { id: 'ascension', on: easter(39), varies: 'sunday' },
    { id: 'pentecost', on: easter(49) },
    { id: 'trinity', on: easter(56) },
    { id: 'corpusChristi', on: easter(60), varies: 'sunday' },
    { id: 'assumption', on: yearly('08-15') },
    { id: 'reformation', on: yearly('10-31'), varies: 'sunday' },
    { id: 'allSaints', on: yearly('11-01') },
    { id: 'allSouls', on: yearly('11-02') },
    { id: 'advent', ...ADVENT, season: true },
    { id: 'christmas', on: yearly('12-25') },
    { id: 'christmastide', on: yearly('12-25'), days: 12, season: true, counted: true },
  ],
);

const BY_PASCHA = keptBy(
  ['orthodox', 'oldCalendar'],
  [
    { id: 'cleanMonday', on: pascha(-48) },
    { id: 'greatLent', on: pascha(-48), days: 40, season: true, counted: true },
    { id: 'lazarusSaturday', on: pascha(-8) },
    { id: 'palmSunday', on: pascha(-7) },
    { id: 'holyWeek', on: pascha(-6), days: 6, season: true },
    { id: 'holyThursday', on: pascha(-3) },
    { id: 'holyFriday', on: pascha(-2) },
    { id: 'holySaturday', on: pascha(-1) },
    { id: 'pascha', on: pascha(0) },
    { id: 'brightWeek', on: pascha(0), days: 7, season: true },
    { id: 'ascension', on: pascha(39) },
    { id: 'pentecost', on: pascha(49) },
    { id: 'holySpiritMonday', on: pascha(50) },
  ],
);

function fixedFeasts(branch: Branch, lagDays: number) {
  const on = (monthAndDay: string) => moved(yearly(monthAndDay), lagDays);
  // On the old calendar, the end of December falls in the next civil year.
  const inWinter =
    (monthAndDay: string): Dates =>
    year =>
      [year - 1, year].flatMap(on(monthAndDay));
  return keptBy(
    [branch],
    [
      { id: 'theophany', on: on('01-06') },
      { id: 'presentation', on: on('02-02') },
      { id: 'annunciation', on: on('03-25') },
      { id: 'peterAndPaul', on: on('06-29') },
      { id: 'dormitionFast', on: on('08-01'), days: 14, season: true },
      { id: 'transfiguration', on: on('08-06') },
      { id: 'dormition', on: on('08-15') },
      { id: 'theotokosNativity', on: on('09-08') },
      { id: 'holyCross', on: on('09-14') },
      { id: 'nativityFast', on: on('11-15'), days: 40, season: true },
      { id: 'theotokosEntry', on: on('11-21') },
      { id: 'christmas', on: inWinter('12-25') },
    ],
  );
}

export const CHRISTIAN_DAYS = [
  ...WESTERN,
  ...BY_PASCHA,
  ...fixedFeasts('orthodox', 0),
  ...fixedFeasts('oldCalendar', JULIAN_LAG_DAYS),
];
