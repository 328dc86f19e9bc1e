import towns from './heights.generated.json';
import { kilometresBetween, NEARBY_KM, type Position } from './place';

function lookUp(position: Position) {
  let closest = { km: NEARBY_KM, metres: 0 };
  for (const [lat = 0, lon = 0, metres = 0] of towns) {
    const km = kilometresBetween(position, { lat, lon });
    closest = km < closest.km ? { km, metres } : closest;
  }
  return closest.metres;
}

// A timetable asks about one place for every day of a month.
let last: (Position & { metres: number }) | undefined;

/** The closest town's metres above the sea, in the countries whose timetables allow for it. Elsewhere it is 0. */
export function heightNear({ lat, lon }: Position) {
  if (last?.lat !== lat || last.lon !== lon) {
    last = { lat, lon, metres: lookUp({ lat, lon }) };
  }
  return last.metres;
}
