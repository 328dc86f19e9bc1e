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
  'Algeria',
  'Azerbaijan',
  'Bahrain',
  'Dubai',
  'Indonesia',
  'Jordan',
  'Kazakhstan',
  'Kuwait',
  'Malaysia',
  'Morocco',
  'Oman',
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
  Turkey: ['TR'],
  Algeria: ['DZ'],
  Azerbaijan: ['AZ'],
  Bahrain: ['BH'],
  Indonesia: ['ID'],
  Jordan: ['JO'],
  Kazakhstan: ['KZ'],
  Malaysia: ['MY'],
  Morocco: ['MA', 'EH'],
  Oman: ['OM'],
  Russia: ['RU'],
  Tunisia: ['TN'],
};

// Turkey is largely Hanafi, but its official timetable gives the earlier Asr. Azerbaijan is the reverse.
const HANAFI_COUNTRIES = ['PK', 'IN', 'BD', 'AF', 'NP', 'KZ', 'KG', 'TJ', 'TM', 'UZ', 'AZ'];

const DIVIDED_COUNTRIES = 'AT BE CA CH DE DK ES FI FR GB IE IQ IT LB NL NO RU SE US'.split(' ');

/** True where no one timetable is kept nationwide, so that any default is only a start. */
export const mosquesDisagreeIn = (country: string | null) =>
  DIVIDED_COUNTRIES.includes(country ?? '');

/** What most timetables in a country follow. */
export function customaryIn(country: string | null): { method: Method; asr: AsrSchool } {
  const among = (countries: string[] = []) => countries.some(code => code === country);
  return {
    method: METHODS.find(method => among(METHOD_COUNTRIES[method])) ?? 'MWL',
    asr: among(HANAFI_COUNTRIES) ? 'Hanafi' : 'Shafi',
  };
}
