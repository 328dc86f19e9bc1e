import { directionOf } from './times/angles';
import { kilometresBetween, toRadians, type Position } from './times/place';

const THE_KAABA: Position = { lat: 21.4225, lon: 39.8262 };

/** The great-circle direction of the Kaaba, in degrees clockwise from true north. */
export function qiblaBearing({ lat, lon }: Position) {
  const here = toRadians(lat);
  const there = toRadians(THE_KAABA.lat);
  const across = toRadians(THE_KAABA.lon - lon);
  return directionOf(
    Math.sin(across) * Math.cos(there),
    Math.cos(here) * Math.sin(there) - Math.sin(here) * Math.cos(there) * Math.cos(across),
  );
}

export const kilometresToKaaba = (position: Position) => kilometresBetween(position, THE_KAABA);
