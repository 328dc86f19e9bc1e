import { kilometresBetween, NEARBY_KM, type Position } from '../../../libs/domain/times/place';
import { openAtlas } from './atlas';

const KM_PER_DEGREE_OF_LATITUDE = 111;

/** Small towns are left out, so that a position takes the name of its city and not of a suburb. */
export function citiesNear(position: Position) {
  const { firstSmallTown, latOf, lonOf, city } = openAtlas();
  const nearby = [];
  for (let id = 0; id < firstSmallTown; id++) {
    const lat = latOf(id);
    if (
      Math.abs(lat - position.lat) * KM_PER_DEGREE_OF_LATITUDE <= NEARBY_KM &&
      kilometresBetween(position, { lat, lon: lonOf(id) }) <= NEARBY_KM
    ) {
      nearby.push(city(id));
    }
  }
  return nearby;
}
