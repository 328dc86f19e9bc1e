import { LONGEST_CITY_QUERY } from '../../../libs/domain/times/place';
import { areaTest } from './areas';
import { openAtlas, type NameList } from './atlas';
import { searchKey } from './format';

const MOST_RESULTS = 12;
const MOST_AREA_WORDS = 10;
/** Before a region or country, anything shorter has to be a whole name. */
const SHORTEST_STEM = 4;
/** Anything shorter looks among small towns only if larger ones leave room. */
const SHORTEST_FOR_SMALL_TOWNS = 3;
const POSTCODE = /\d{4,}/g;
const GAP = /[\s,،，、(]+/g;
const COMMA = /[,،，、(]/;

/** A match is worth its city's population, times each of these that applies. */
const WEIGHTS = { wholeName: 40, otherName: 1 / 8, guessedArea: 1 / 50 };
/** And by one of these in the phone's zone. A whole name elsewhere still beats half of one there. */
const HOME_WEIGHTS = { wholeName: 35, wholeNameInCrowd: 10, stem: 8 };
const CROWDED_ZONE_MILLIONS = 45;

/** The more people share a zone, the less it says about which town the phone is in. */
function wholeNameWeightIn(zoneMillions: number) {
  const share = Math.min(1, CROWDED_ZONE_MILLIONS / zoneMillions);
  return Math.max(HOME_WEIGHTS.wholeNameInCrowd, HOME_WEIGHTS.wholeName * share);
}

/** One way to read a query: a name, then perhaps the words of a county, region or country. */
interface Reading {
  name: string;
  areaWords: string[];
  weight: number;
}

function readingsOf(query: string): Reading[] {
  const splits = [...query.matchAll(GAP)].slice(-MOST_AREA_WORDS).map(gap => ({
    name: searchKey(query.slice(0, gap.index)),
    areaWords: query.slice(gap.index).split(GAP).filter(searchKey),
    weight: gap[0].trim() ? 1 : WEIGHTS.guessedArea,
  }));
  return [
    { name: searchKey(query), areaWords: [], weight: 1 },
    ...splits.filter(split => split.areaWords.length > 0),
  ].filter(reading => reading.name);
}

/** The first line whose key is not before `key`. */
function firstLineFrom(list: NameList, key: string, low = 0, high = list.readNames().length) {
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (list.keyAt(middle) < key) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Keeps the best few of thousands without sorting them all. */
function shortlist() {
  const best: { id: number; score: number }[] = [];
  return {
    ids: () => best.map(match => match.id),
    /** Zero until the list is full. */
    scoreToBeat: () => best[MOST_RESULTS - 1]?.score ?? 0,
    add(id: number, score: number) {
      const earlier = best.findIndex(match => match.id === id);
      if (score > (best[earlier]?.score ?? 0)) {
        best.splice(earlier < 0 ? MOST_RESULTS - 1 : earlier, 1);
        const rank = best.findIndex(match => match.score < score);
        best.splice(rank < 0 ? best.length : rank, 0, { id, score });
      }
    },
  };
}

function findCities(query: string, phoneZone: string) {
  const matches = shortlist();
  for (const { name, areaWords, weight } of readingsOf(query)) {
    const { lists, populationOf, areaIdOf, areasIn, millionsIn } = openAtlas();
    const isHome = areasIn(phoneZone);
    const wholeNameAtHome = wholeNameWeightIn(millionsIn(phoneZone));
    const hasArea = areaWords.length > 0;
    let isInArea: ReturnType<typeof areaTest> | undefined;

    for (const list of lists) {
      const { isMainName, isSmall, cityAt } = list;
      let toBeat = matches.scoreToBeat();
      if (isSmall && toBeat > 0 && name.length < SHORTEST_FOR_SMALL_TOWNS) {
        break;
      }
      const first = firstLineFrom(list, name);
      if (!list.keyAt(first).startsWith(name)) {
        continue;
      }
      const stemsEnd = firstLineFrom(list, `${name}\uffff`, first);
      const wholeEnd = firstLineFrom(list, `${name}\0`, first, stemsEnd);
      const end = hasArea && name.length < SHORTEST_STEM ? wholeEnd : stemsEnd;
      const listWeight = weight * (isMainName ? 1 : WEIGHTS.otherName);
      for (let line = first; line < end; line++) {
        const id = cityAt(line);
        const isWhole = line < wholeEnd;
        const away = populationOf(id) * listWeight * (isWhole ? WEIGHTS.wholeName : 1);
        const home = away * (isWhole ? wholeNameAtHome : HOME_WEIGHTS.stem);
        const score = home > toBeat && isHome[areaIdOf(id)] ? home : away;
        if (score > toBeat && (!hasArea || (isInArea ??= areaTest(areaWords))(areaIdOf(id)))) {
          matches.add(id, score);
          toBeat = matches.scoreToBeat();
        }
      }
    }
  }
  return matches.ids().map(id => openAtlas().city(id));
}

/** The cities that a whole or half-typed query may mean, best first. Those in the phone's zone are favoured. */
export function searchCities(query: string, phoneZone = '') {
  if (query.length > LONGEST_CITY_QUERY) {
    return [];
  }
  const address = query.replace(POSTCODE, '');
  const found = findCities(address, phoneZone);
  if (found.length > 0) {
    return found;
  }
  // An address may name a district or an old county that the list lacks. That is no reason to find nothing.
  const [name, ...areas] = address.split(COMMA);
  const known = areas.filter(area => openAtlas().knowsArea(searchKey(area)));
  return known.length < areas.length ? findCities([name, ...known].join(), phoneZone) : [];
}
