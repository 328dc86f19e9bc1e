import { LONGEST_CITY_QUERY } from '../../../libs/domain/times/place';
import { openAtlas } from './atlas';
import { searchKey } from './format';

const MOST_RESULTS = 12;
const MOST_AREA_WORDS = 6;
/** Before a region or country, anything shorter has to be a whole name. */
const SHORTEST_STEM = 4;
const POSTCODE = /\d{4,}/g;

/** A match is worth its city's population, times each of these that applies. */
const WEIGHTS = { wholeName: 40, otherName: 1 / 8, guessedArea: 1 / 50 };

/** One way to read a query: a name, then perhaps a region or country. */
interface Reading {
  name: string;
  area: string;
  weight: number;
}

function readingsOf(query: string): Reading[] {
  const splits = [...query.matchAll(/[\s,،，、(]+/g)].slice(-MOST_AREA_WORDS).map(gap => ({
    name: searchKey(query.slice(0, gap.index)),
    area: searchKey(query.slice(gap.index)),
    weight: gap[0].trim() ? 1 : WEIGHTS.guessedArea,
  }));
  return [
    { name: searchKey(query), area: '', weight: 1 },
    ...splits.filter(split => split.area),
  ].filter(reading => reading.name);
}

const areaSpellings = new Map<number, string[]>();

/** "texas", "tx", "usa", "texasusa" and so on. */
function spellingsOf(areaId: number) {
  let spellings = areaSpellings.get(areaId);
  if (!spellings) {
    const { country, countryNames, regionNames } = openAtlas().area(areaId);
    const countries = [country, ...countryNames].map(searchKey);
    spellings = ['', ...regionNames.map(searchKey)].flatMap(region =>
      countries.map(name => region + name),
    );
    areaSpellings.set(areaId, spellings);
  }
  return spellings;
}

/** The first line whose key is not before `key`. */
function firstLineFrom(names: string[], key: string, low = 0, high = names.length) {
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (searchKey(names[middle] ?? '') < key) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Keeps the best few of thousands without sorting them all. */
function shortlist() {
  let best: { id: number; score: number }[] = [];
  let toBeat = 0;
  return {
    ids: () => best.map(match => match.id),
    wouldTake: (score: number) => score > toBeat,
    add(id: number, score: number) {
      if (!best.some(match => match.id === id && match.score >= score)) {
        best = [...best.filter(match => match.id !== id), { id, score }]
          .sort((a, b) => b.score - a.score)
          .slice(0, MOST_RESULTS);
        toBeat = best[MOST_RESULTS - 1]?.score ?? 0;
      }
    },
  };
}

/** The cities that a whole or half-typed query may mean, best first. */
export function searchCities(query: string) {
  if (query.length > LONGEST_CITY_QUERY) {
    return [];
  }
  const matches = shortlist();
  for (const { name, area, weight } of readingsOf(query.replace(POSTCODE, ''))) {
    const { lists, populationOf, areaIdOf } = openAtlas();
    const isInArea = (id: number) =>
      !area || spellingsOf(areaIdOf(id)).some(spelling => spelling.startsWith(area));

    for (const { names, isMainName, cityAt } of lists) {
      const first = firstLineFrom(names, name);
      const stemsEnd = firstLineFrom(names, `${name}\uffff`, first);
      const wholeEnd = firstLineFrom(names, `${name}\0`, first, stemsEnd);
      const end = area && name.length < SHORTEST_STEM ? wholeEnd : stemsEnd;
      const listWeight = weight * (isMainName ? 1 : WEIGHTS.otherName);
      for (let line = first; line < end; line++) {
        const id = cityAt(line);
        const score = populationOf(id) * listWeight * (line < wholeEnd ? WEIGHTS.wholeName : 1);
        if (matches.wouldTake(score) && isInArea(id)) {
          matches.add(id, score);
        }
      }
    }
  }
  return matches.ids().map(id => openAtlas().city(id));
}
