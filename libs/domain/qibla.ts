import { directionOf } from './times/angles';
import { toRadians, type Position } from './times/place';

/** The Kaaba and the Temple Mount. */
export const HOLY_PLACES = {
  mecca: { lat: 21.4225, lon: 39.8262 },
  jerusalem: { lat: 31.778, lon: 35.2354 },
};

export type HolyPlace = keyof typeof HOLY_PLACES;

/** The great-circle direction, in degrees clockwise from true north. */
export function bearingBetween(from: Position, to: Position) {
  const here = toRadians(from.lat);
  const there = toRadians(to.lat);
  const across = toRadians(to.lon - from.lon);
  return directionOf(
    Math.sin(across) * Math.cos(there),
    Math.cos(here) * Math.sin(there) - Math.sin(here) * Math.cos(there) * Math.cos(across),
  );
}

export const qiblaBearing = (position: Position) => bearingBetween(position, HOLY_PLACES.mecca);
