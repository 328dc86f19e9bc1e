import { Buffer, isAscii } from 'node:buffer';
import { writeFileSync } from 'node:fs';
import {
  packNumbers,
  searchKey,
  type PackedCities,
  type SortedLines,
} from '../../src/services/cities/format';
import { countryNamesOf, regionNamesOf } from './areas';
import { readTowns, type Town } from './geoNames';
import { otherKeysOf } from './otherNames';

const OUTPUT = 'src/services/cities/cities.generated.json';

const distinct = (values: string[]) => [...new Set(values)].sort();

/** Puts entries in the order that the search expects, and joins their names. */
function arrange<Entry extends { name: string }>(unsorted: Entry[]) {
  const sorted = unsorted
    .map(entry => ({ ...entry, key: searchKey(entry.name) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key));
  const ascii = sorted.filter(entry => isAscii(Buffer.from(entry.name)));
  const other = sorted.filter(entry => !isAscii(Buffer.from(entry.name)));
  const joined = (entries: Entry[]) => entries.map(entry => entry.name).join('\n');
  const lines: SortedLines = [joined(ascii), joined(other)];
  return { entries: [...ascii, ...other], lines };
}

const { entries: towns, lines: names } = arrange(readTowns());
const otherNames = arrange(
  // Composed again, a Korean syllable is one character instead of three.
  towns.flatMap((town, id) => otherKeysOf(town).map(key => ({ id, name: key.normalize('NFC') }))),
);
const zones = distinct(towns.map(town => town.timeZone));
const areaOf = (town: Town) =>
  [town.country, zones.indexOf(town.timeZone), ...regionNamesOf(town)].join('|');
const areas = distinct(towns.map(areaOf));

const packed: PackedCities = {
  credit: 'Adapted from GeoNames (geonames.org), CC BY 4.0. Country names from Unicode CLDR.',
  names,
  lats: packNumbers(towns.map(town => (town.lat + 90) * 100)),
  lons: packNumbers(towns.map(town => (town.lon + 180) * 100)),
  populationRoots: packNumbers(towns.map(town => Math.sqrt(town.population) || 1)),
  areaIds: packNumbers(towns.map(town => areas.indexOf(areaOf(town)))),
  otherNames: otherNames.lines,
  otherNameIds: packNumbers(otherNames.entries.map(entry => entry.id)),
  areas: areas.join('\n'),
  zones,
  countries: Object.fromEntries(
    distinct(towns.map(town => town.country)).map(code => [code, countryNamesOf(code)]),
  ),
};

const json = `${JSON.stringify(packed)}\n`;
writeFileSync(OUTPUT, json);
console.log(
  `${OUTPUT}: ${towns.length} places, ${otherNames.entries.length} other names, ${Buffer.byteLength(json)} bytes`,
);
