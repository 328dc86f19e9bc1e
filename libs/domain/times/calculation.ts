import { kilometresBetween, type Position } from './place';

export const PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;

/** Those used in many countries, then the national ones. */
export const METHODS = [
  'MWL',
  'ISNA',
  'Egypt',
  'Makkah',
  'Karachi',
  'Moonsighting',
  'Jafari',
  'Twelve',
  'Albania',
  'Algeria',
  'Azerbaijan',
  'Bahrain',
  'Bosnia',
  'Dubai',
  'Indonesia',
  'Jordan',
  'Kazakhstan',
  'Kuwait',
  'Malaysia',
  'Morocco',
  'Oman',
  'Portugal',
  'Qatar',
  'Russia',
  'Singapore',
  'Tehran',
  'Tunisia',
  'Turkey',
] as const;

export const ASR_SCHOOLS = ['Shafi', 'Hanafi'] as const;

export const HIGH_LATITUDE_RULES = [
  'TwilightAngle',
  'SeventhOfTheNight',
  'MiddleOfTheNight',
] as const;

export const LARGEST_OFFSET_MINUTES = 60;

export type Prayer = (typeof PRAYERS)[number];
export type Method = (typeof METHODS)[number];
export type AsrSchool = (typeof ASR_SCHOOLS)[number];
export type HighLatitudeRule = (typeof HIGH_LATITUDE_RULES)[number];

/** Minutes added to each time, to match a local timetable. */
export type Offsets = Record<Prayer, number>;

export const NO_OFFSETS: Offsets = { fajr: 0, dhuhr: 0, asr: 0, maghrib: 0, isha: 0 };

export interface Calculation {
  method: Method;
  asr?: AsrSchool;
  highLatitudeRule?: HighLatitudeRule;
  /** Minutes that the local timetables add to the method's Maghrib. */
  maghribMargin?: number;
  offsets?: Offsets;
}

const METHOD_COUNTRIES: Partial<Record<Method, string[]>> = {
  ISNA: ['US', 'CA'],
  Egypt: ['EG', 'SD', 'SS', 'LY', 'SY', 'LB'],
  Makkah: ['SA', 'YE'],
  Karachi: ['PK', 'IN', 'BD', 'AF', 'NP'],
  Dubai: ['AE'],
  Kuwait: ['KW'],
  Moonsighting: ['GB'],
  Qatar: ['QA'],
  Singapore: ['SG', 'BN'],
  Tehran: ['IR'],
  Turkey: ['TR', 'BG', 'CY', 'GE'],
  Albania: ['AL'],
  Algeria: ['DZ'],
  Azerbaijan: ['AZ'],
  Bahrain: ['BH'],
  Bosnia: ['BA', 'HR'],
  Indonesia: ['ID'],
  Jordan: ['JO'],
  Kazakhstan: ['KZ'],
  Malaysia: ['MY'],
  Morocco: ['MA', 'EH'],
  Oman: ['OM'],
  Portugal: ['PT'],
  Russia: ['RU'],
  Tunisia: ['TN'],
};

/** Where a published table breaks the fast later than the country's method does. */
const MAGHRIB_MARGINS: Record<string, number> = {
  AF: 3,
  AO: 3,
  AR: 5,
  AU: 2,
  BB: 3,
  BD: 3,
  BE: 3,
  BG: 2,
  BW: 4,
  BY: 2,
  CH: 2,
  CL: 7,
  CN: 2,
  CY: 2,
  CZ: 2,
  DE: 8,
  DK: 4,
  EE: 3,
  FJ: 3,
  FR: 3,
  GG: 5,
  GR: 6,
  GY: 3,
  HK: 9,
  HN: 3,
  HR: 2,
  HU: 5,
  IL: 5,
  IQ: 6,
  KH: 2,
  LB: 4,
  LY: 3,
  NL: 6,
  NO: 5,
  PS: 5,
  QA: 3,
  SY: 2,
  YE: 10,
  ZA: 2,
};

const TOWN_KM = 30;

/** Where a town's table is later than the rest of its country's. */
const TOWN_MARGINS = [
  { name: 'Barcelona', lat: 41.39, lon: 2.16, minutes: 2 },
  { name: 'Bradford', lat: 53.79, lon: -1.75, minutes: 3 },
  { name: 'Edmonton', lat: 53.55, lon: -113.47, minutes: 8 },
  { name: 'Glasgow', lat: 55.87, lon: -4.26, minutes: 4 },
  { name: 'Laval', lat: 45.57, lon: -73.69, minutes: 2 },
  { name: 'Toronto', lat: 43.7, lon: -79.42, minutes: 2 },
  { name: 'Toulouse', lat: 43.6, lon: 1.44, minutes: 5 },
  { name: 'Utrecht', lat: 52.09, lon: 5.12, minutes: 8 },
];

function maghribMarginIn(country: string, position?: Position) {
  const town = position && TOWN_MARGINS.find(one => kilometresBetween(one, position) <= TOWN_KM);
  return town?.minutes ?? MAGHRIB_MARGINS[country] ?? 0;
}

// Turkey is largely Hanafi, but its official timetable gives the earlier Asr. Azerbaijan is the reverse.
const HANAFI_COUNTRIES = ['PK', 'IN', 'BD', 'AF', 'NP', 'KZ', 'KG', 'TJ', 'TM', 'UZ', 'AZ'];

const DIVIDED_COUNTRIES = 'AT BE CA CH DE DK ES FI FR GB IE IQ IT LB NL NO RU SE US'.split(' ');

/** True where no one timetable is kept nationwide, so that any default is only a start. */
export const mosquesDisagreeIn = (country: string | null) =>
  DIVIDED_COUNTRIES.includes(country ?? '');

/** What most timetables in a country follow, or those around a position in it. */
export function customaryIn(
  country: string | null,
  position?: Position,
): Required<Pick<Calculation, 'method' | 'asr' | 'maghribMargin'>> {
  const among = (countries: string[] = []) => countries.some(code => code === country);
  return {
    method: METHODS.find(method => among(METHOD_COUNTRIES[method])) ?? 'MWL',
    asr: among(HANAFI_COUNTRIES) ? 'Hanafi' : 'Shafi',
    maghribMargin: maghribMarginIn(country ?? '', position),
  };
}

/** The member's choices over a country's custom. A chosen method is used as it is, with no margin. */
export function withChoices(
  custom: Calculation,
  chosen: { method: Method | null; asr: AsrSchool | null; highLatitudeRule: HighLatitudeRule },
) {
  return {
    method: chosen.method ?? custom.method,
    asr: chosen.asr ?? custom.asr ?? 'Shafi',
    maghribMargin: chosen.method ? 0 : (custom.maghribMargin ?? 0),
    highLatitudeRule: chosen.highLatitudeRule,
  };
}
