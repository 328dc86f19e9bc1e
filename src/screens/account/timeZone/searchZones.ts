import { rawTimeZones } from '@vvo/tzdb';
import { isTimeZone } from '../../../../libs/domain/localDate';
import { foldText } from '../../../../libs/domain/text';

const MOST_RESULTS = 20;

const wordsOf = (text: string) =>
  foldText(text)
    .split(/[\s_/,-]+/)
    .filter(Boolean);

/** Zones whose name, old names, country or main cities begin with every typed word. */
export function searchZones(query: string) {
  const typed = wordsOf(query);
  return rawTimeZones
    .filter(zone => {
      const words = wordsOf(
        [
          zone.name,
          zone.alternativeName,
          zone.countryName,
          ...zone.mainCities,
          ...zone.group,
        ].join(),
      );
      return typed.every(start => words.some(word => word.startsWith(start)));
    })
    .slice(0, MOST_RESULTS)
    .map(zone => zone.name)
    .filter(isTimeZone);
}
