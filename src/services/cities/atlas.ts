import type { City } from '../../../libs/domain/times/place';
import { numberAt, searchKey, type PackedCities, type Run } from './format';

/** One sorted run of names, split when it is first read, and the city that each stands for. */
function listOf({ start, isSmall, lines }: Run, ids?: PackedCities['otherNameIds']) {
  let names: string[] | undefined;
  const readNames = () => (names ??= lines.split('\n'));
  // Each keystroke's search visits nearly the same lines as the one before.
  const keys: Record<number, string> = {};
  return {
    start,
    isSmall,
    isMainName: !ids,
    readNames,
    keyAt: (line: number) => (keys[line] ??= searchKey(readNames()[line] ?? '')),
    cityAt: (line: number) => (ids ? numberAt(ids, start + line) : start + line),
  };
}

export type NameList = ReturnType<typeof listOf>;

function unpack(packed: PackedCities) {
  const mainLists = packed.names.map(run => listOf(run));
  const otherLists = packed.otherNames.map(run => listOf(run, packed.otherNameIds));
  const areas = packed.areas.split('\n');

  const latOf = (id: number) => (numberAt(packed.lats, id) - 9000) / 100;
  const lonOf = (id: number) => (numberAt(packed.lons, id) - 18000) / 100;
  const populationOf = (id: number) => numberAt(packed.populationRoots, id) ** 2;
  const areaIdOf = (id: number) => numberAt(packed.areaIds, id);
  const zoneIdOf = (zone: string) => packed.zones.indexOf(packed.zoneAliases[zone] ?? zone);

  function area(areaId: number) {
    const [country = '', zone, regions = '', counties = ''] = areas[areaId]?.split('|') ?? [];
    return {
      country,
      countryNames: packed.countries[country] ?? [],
      regionNames: regions.split(';'),
      countyNames: counties.split(';'),
      timeZone: packed.zones[Number(zone)] ?? 'UTC',
    };
  }

  const areasByZone: Record<string, boolean[]> = {};

  /** Whether each area, by its id, keeps the zone's time. */
  function areasIn(timeZone: string) {
    const field = `|${zoneIdOf(timeZone)}|`;
    return (areasByZone[timeZone] ??= areas.map(line => line.includes(field)));
  }

  function city(id: number): City {
    const { country, regionNames, countyNames, timeZone } = area(areaIdOf(id));
    const list = mainLists.filter(({ start }) => start <= id).pop();
    return {
      id,
      name: list?.readNames()[id - list.start] ?? '',
      county: countyNames[0] ?? '',
      region: regionNames[0] ?? '',
      country,
      lat: latOf(id),
      lon: lonOf(id),
      timeZone,
      population: populationOf(id),
    };
  }

  return {
    size: packed.size,
    firstSmallTown: packed.firstSmallTown,
    /** Small towns come last. */
    lists: [...mainLists, ...otherLists].sort((a, b) => Number(a.isSmall) - Number(b.isSmall)),
    /** Whether some region's or country's key begins like this. */
    knowsArea: (key: string) => packed.areaKeys.includes(`\n${key}`),
    latOf,
    lonOf,
    populationOf,
    areaIdOf,
    areasIn,
    millionsIn: (zone: string) => packed.zoneMillions[zoneIdOf(zone)] ?? 1,
    area,
    city,
  };
}

let atlas: ReturnType<typeof unpack> | undefined;

/** `require` keeps the data in the one bundle, unevaluated until now. `import()` could become a download. */
export const openAtlas = () => (atlas ??= unpack(require('./cities.generated.json')));
