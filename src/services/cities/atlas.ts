import type { City } from '../../../libs/domain/times/place';
import { numberAt, type PackedCities, type SortedLines } from './format';

/** One sorted run of names, and the city that each stands for. */
interface NameList {
  names: string[];
  isMainName: boolean;
  cityAt(line: number): number;
}

function listsOf(sorted: SortedLines, ids?: PackedCities['otherNameIds']): NameList[] {
  const [ascii = [], other = []] = sorted.map(lines => lines.split('\n'));
  return [ascii, other].map(names => {
    const start = names === ascii ? 0 : ascii.length;
    return {
      names,
      isMainName: !ids,
      cityAt: line => (ids ? numberAt(ids, start + line) : start + line),
    };
  });
}

function unpack(packed: PackedCities) {
  const mainLists = listsOf(packed.names);
  const names = ([] as string[]).concat(...mainLists.map(list => list.names));
  const areas = packed.areas.split('\n');

  const latOf = (id: number) => (numberAt(packed.lats, id) - 9000) / 100;
  const lonOf = (id: number) => (numberAt(packed.lons, id) - 18000) / 100;
  const populationOf = (id: number) => numberAt(packed.populationRoots, id) ** 2;
  const areaIdOf = (id: number) => numberAt(packed.areaIds, id);

  function area(areaId: number) {
    const [country = '', zone, ...regionNames] = areas[areaId]?.split('|') ?? [];
    const countryNames = packed.countries[country] ?? [];
    return { country, countryNames, regionNames, timeZone: packed.zones[Number(zone)] ?? 'UTC' };
  }

  function city(id: number): City {
    const { country, countryNames, regionNames, timeZone } = area(areaIdOf(id));
    return {
      id,
      name: names[id] ?? '',
      region: regionNames[0] ?? '',
      country,
      countryName: countryNames[0] ?? country,
      lat: latOf(id),
      lon: lonOf(id),
      timeZone,
      population: populationOf(id),
    };
  }

  const lists = [...mainLists, ...listsOf(packed.otherNames, packed.otherNameIds)];
  return { size: names.length, lists, latOf, lonOf, populationOf, areaIdOf, area, city };
}

let atlas: ReturnType<typeof unpack> | undefined;

/** `require` keeps the data in the one bundle, unevaluated until now. `import()` could become a download. */
export const openAtlas = () => (atlas ??= unpack(require('./cities.generated.json')));
