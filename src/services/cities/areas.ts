import { openAtlas } from './atlas';
import { searchKey } from './format';

const keysByArea: Record<number, string[]> = {};
const keysByCountry: Record<string, string[]> = {};

/** "texas", "tx", "us", "usa" and so on. */
function keysOf(areaId: number) {
  const { country, countryNames, regionNames, countyNames } = openAtlas().area(areaId);
  const countryKeys = (keysByCountry[country] ??= [country, ...countryNames].map(searchKey));
  return [...countyNames, ...regionNames].filter(Boolean).map(searchKey).concat(countryKeys);
}

/** Tests whether an area is the one that some words describe, such as `ON Canada` or `West York`. */
export function areaTest(words: string[]) {
  // For each word, the key of every phrase that begins with it.
  const phrases = words.map((_word, from) =>
    words
      .slice(from)
      .map((_last, extra) => searchKey(words.slice(from, from + extra + 1).join(' '))),
  );
  const fits = (keys: string[], from: number): boolean =>
    phrases[from]?.some(
      (phrase, extra) => keys.some(key => key.startsWith(phrase)) && fits(keys, from + extra + 1),
    ) ?? true;
  const answers: Record<number, boolean> = {};
  return (areaId: number) => (answers[areaId] ??= fits((keysByArea[areaId] ??= keysOf(areaId)), 0));
}
