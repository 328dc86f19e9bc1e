import { rawTimeZones } from '@vvo/tzdb';
import { isTimeZone } from '../../../../libs/domain/localDate';
import { foldText } from '../../../../libs/domain/text';
import type { City } from '../../../../libs/domain/times/place';
import { zoneCity } from '../../../../libs/domain/travel';
import { currentLanguage } from '../../../../libs/localization';
import { countryName, zoneName } from '../../../../libs/localization/places';

const MOST_RESULTS = 20;

/**
 * The zones that win a tie, likeliest first, with what people call them that the zone data does
 * not. Each country with several zones has its most populous one here.
 */
const WELL_KNOWN: Record<string, string[]> = {
  UTC: ['GMT', 'Universal', 'Zulu'],
  'America/New_York': ['USA', 'America', 'United States of America', 'NYC', 'Washington DC'],
  'America/Chicago': ['USA'],
  'America/Los_Angeles': ['USA', 'California'],
  'America/Denver': ['USA'],
  'America/Phoenix': ['USA'],
  'America/Anchorage': ['USA'],
  'Pacific/Honolulu': ['USA'],
  'Asia/Kolkata': ['Bharat', 'New Delhi'],
  'Europe/London': [
    'UK',
    'Britain',
    'Great Britain',
    'England',
    'Scotland',
    'Wales',
    'Northern Ireland',
  ],
  'Asia/Shanghai': [],
  'Asia/Jakarta': [],
  'America/Sao_Paulo': ['Brasil'],
  'America/Mexico_City': [],
  'Europe/Moscow': [],
  'Asia/Riyadh': ['Mecca', 'Medina', 'KSA'],
  'Asia/Dubai': ['UAE'],
  'Asia/Seoul': ['Korea'],
  'Asia/Hebron': ['Palestine'],
  'Europe/Istanbul': ['Türkiye'],
  'Europe/Amsterdam': ['Netherlands', 'Holland'],
  'Europe/Prague': ['Czech Republic'],
  'Africa/Kinshasa': ['DRC'],
  'Europe/Madrid': [],
  'Europe/Kyiv': [],
  'America/Toronto': [],
  'Australia/Sydney': [],
  'America/Santiago': [],
  'America/Guayaquil': [],
  'Europe/Lisbon': [],
  'Pacific/Port_Moresby': [],
  'Pacific/Auckland': [],
  'Asia/Ulaanbaatar': [],
  'Pacific/Tahiti': [],
  'Pacific/Tarawa': [],
  'Pacific/Chuuk': [],
  'America/Nuuk': [],
};

const wordsOf = (text: string) =>
  foldText(text.replace(/\./g, ''))
    .split(/[\s_/,-]+/)
    .filter(Boolean);

const keyOf = (text: string) => wordsOf(text).join('_');

function entryOf(name: string, countries: string[], places: string[], others: string[]) {
  const names = [
    name,
    zoneCity(name),
    zoneName(name),
    ...countries,
    ...places,
    ...(WELL_KNOWN[name] ?? []),
  ];
  return {
    name,
    countries: countries.map(keyOf),
    keys: names.map(keyOf),
    words: [...names, ...others].flatMap(wordsOf),
  };
}

function buildIndex() {
  const known = Object.keys(WELL_KNOWN).reverse();
  return rawTimeZones
    .map(zone =>
      entryOf(
        zone.name,
        [zone.countryName, countryName(zone.countryCode)],
        [zone.countryCode, zone.abbreviation, ...zone.mainCities],
        [zone.alternativeName, ...zone.group],
      ),
    )
    .concat(entryOf('UTC', [], [], []))
    .sort((a, b) => known.indexOf(b.name) - known.indexOf(a.name));
}

const indexes: Record<string, ReturnType<typeof buildIndex>> = {};

export const countryOfZone = (name: string) =>
  countryName(rawTimeZones.find(zone => zone.name === name)?.countryCode ?? null);

/** Countries come first, then other whole names, their beginnings, and any word. Failing those, a town's zone. */
export function searchZones(query: string, searchCities: (query: string) => City[]) {
  const zones = (indexes[currentLanguage()] ??= buildIndex());
  const key = keyOf(query);
  const typed = wordsOf(query);
  const named = [
    ...zones.filter(zone => zone.countries.includes(key)),
    ...zones.filter(zone => zone.keys.includes(key)),
    ...zones.filter(zone => zone.keys.some(name => name.startsWith(key))),
    ...zones.filter(zone => typed.every(start => zone.words.some(word => word.startsWith(start)))),
  ].map(zone => zone.name);
  const found = named.length > 0 ? named : searchCities(query).map(city => city.timeZone);
  return [...new Set(found)].slice(0, MOST_RESULTS).filter(isTimeZone);
}
