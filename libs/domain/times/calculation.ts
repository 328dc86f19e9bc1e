export const PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;

export const METHODS = [
  'MWL',
  'ISNA',
  'Egypt',
  'Makkah',
  'Karachi',
  'Dubai',
  'Kuwait',
  'Moonsighting',
  'Qatar',
  'Singapore',
  'Tehran',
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
  Singapore: ['SG', 'MY', 'ID', 'BN'],
  Tehran: ['IR'],
  Turkey: ['TR'],
};

// Turkey is largely Hanafi, but its official timetable gives the earlier Asr.
const HANAFI_COUNTRIES = ['PK', 'IN', 'BD', 'AF', 'NP', 'KZ', 'KG', 'TJ', 'TM', 'UZ'];

/** What most timetables in a country follow. */
export function customaryIn(country: string | null): { method: Method; asr: AsrSchool } {
  const among = (countries: string[] = []) => countries.some(code => code === country);
  return {
    method: METHODS.find(method => among(METHOD_COUNTRIES[method])) ?? 'MWL',
    asr: among(HANAFI_COUNTRIES) ? 'Hanafi' : 'Shafi',
  };
}
