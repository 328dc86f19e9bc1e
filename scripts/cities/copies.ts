import { kilometresBetween } from '../../libs/domain/times/place';
import { searchKey } from '../../src/services/cities/format';
import { indexBy, SAME_TOWN_KM } from './currentNames';
import type { Town } from './geoNames';

const labelOf = (town: Town) => [town.country, town.regionCode, searchKey(town.name)];

/** Drops a town that has a larger namesake in its region, if it lies close to it or has no count of its own. */
export function withoutCopies(towns: Town[]) {
  const largestFirst = [...towns].sort(
    (a, b) => Number(a.isSmall) - Number(b.isSmall) || b.population - a.population,
  );
  const labelled = indexBy(largestFirst, labelOf);
  return towns.filter(town => {
    const namesakes = labelled(...labelOf(town));
    return !namesakes
      .slice(0, namesakes.indexOf(town))
      .some(larger => !town.isCounted || kilometresBetween(town, larger) < SAME_TOWN_KM);
  });
}
