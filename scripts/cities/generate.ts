import { Buffer, isAscii } from 'node:buffer';
import { writeFileSync } from 'node:fs';
import {
  packNumbers,
  searchKey,
  type PackedCities,
  type Run,
} from '../../src/services/cities/format';
import { countryNamesOf, regionNamesOf } from './areas';
import { withoutCopies } from './copies';
import { countyNamesOf } from './counties';
import { withCurrentNames } from './currentNames';
import { readSmallTowns, readTowns, type Town } from './geoNames';
import { otherKeysOf } from './otherNames';

/** Their timetables allow for a town's height. */
const HEIGHT_COUNTRIES = ['EH', 'ID', 'JO', 'MA'];

const distinct = (values: string[]) => [...new Set(values)].sort();

function write(file: string, data: unknown) {
  const json = `${JSON.stringify(data)}\n`;
  writeFileSync(file, json);
  console.log(`${file}: ${Buffer.byteLength(json)} bytes`);
}

/** Puts entries in the order that the search expects, and joins their names. */
function arrange<Entry extends { name: string; isSmall: boolean }>(unsorted: Entry[]) {
  const sorted = unsorted
    .map(entry => ({ ...entry, key: searchKey(entry.name) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key));
  let entries: Entry[] = [];
  const runs: Run[] = [];
  for (const isSmall of [false, true]) {
    for (const ascii of [true, false]) {
      const run = sorted.filter(
        entry => entry.isSmall === isSmall && isAscii(Buffer.from(entry.name)) === ascii,
      );
      runs.push({ start: entries.length, isSmall, lines: run.map(entry => entry.name).join('\n') });
      entries = entries.concat(run);
    }
  }
  return { entries, runs };
}

const allTowns = withoutCopies(withCurrentNames([...readTowns(), ...readSmallTowns()]));
const largeTowns = allTowns.filter(town => !town.isSmall);
const { entries: towns, runs: names } = arrange(allTowns);
const otherNames = arrange(
  towns.flatMap((town, id) =>
    // Composed again, a Korean syllable is one character instead of three.
    otherKeysOf(town).map(key => ({ id, name: key.normalize('NFC'), isSmall: town.isSmall })),
  ),
);
const zones = distinct(towns.map(town => town.timeZone));
const areaOf = (town: Town) =>
  [
    town.country,
    zones.indexOf(town.timeZone),
    regionNamesOf(town).join(';'),
    countyNamesOf(town).join(';'),
  ].join('|');
const areas = distinct(towns.map(areaOf));
const countries = distinct(towns.map(town => town.country));
const byCountry = <Value>(valueOf: (code: string) => Value) =>
  Object.fromEntries(countries.map(code => [code, valueOf(code)]));
const peopleIn = (zone: string) =>
  towns.reduce((sum, town) => (town.timeZone === zone ? sum + town.population : sum), 0);
const aliasOf = (timeZone: string) =>
  new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;

write('src/services/cities/cities.generated.json', {
  credit: 'Adapted from GeoNames (geonames.org), CC BY 4.0. Country names from Unicode CLDR.',
  size: towns.length,
  firstSmallTown: largeTowns.length,
  names,
  lats: packNumbers(towns.map(town => (town.lat + 90) * 100)),
  lons: packNumbers(towns.map(town => (town.lon + 180) * 100)),
  populationRoots: packNumbers(towns.map(town => Math.sqrt(town.population) || 1)),
  areaIds: packNumbers(towns.map(town => areas.indexOf(areaOf(town)))),
  otherNames: otherNames.runs,
  otherNameIds: packNumbers(otherNames.entries.map(entry => entry.id)),
  areas: areas.join('\n'),
  areaKeys: distinct(
    ['', ...distinct(towns.flatMap(regionNamesOf)), ...countries.flatMap(countryNamesOf)].map(
      searchKey,
    ),
  ).join('\n'),
  zones,
  zoneMillions: zones.map(zone => Math.ceil(peopleIn(zone) / 1e6)),
  zoneAliases: Object.fromEntries(
    zones.filter(zone => aliasOf(zone) !== zone).map(zone => [aliasOf(zone), zone]),
  ),
  countries: byCountry(countryNamesOf),
} satisfies PackedCities);
console.log(`${towns.length} places, ${otherNames.entries.length} other names`);

write(
  'libs/domain/times/heights.generated.json',
  largeTowns
    .filter(town => HEIGHT_COUNTRIES.includes(town.country))
    .map(({ lat, lon, metres }) => [+lat.toFixed(2), +lon.toFixed(2), Math.max(0, metres)]),
);
