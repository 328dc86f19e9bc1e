import { closeness, vectorOf } from '../../../../libs/domain/globe/sphere';
import { utcOffsetMinutesAt } from '../../../../libs/domain/localDate';
import type { Position } from '../../../../libs/domain/times/place';
import { toPoints, type Coast } from './frame';

type Pair = [lat: number, lon: number];

// Required on first use, so that launching the app does not evaluate it.
const generated = (): { coasts: Pair[][]; zones: Record<string, Pair> } =>
  require('./earth.generated.json');

const MINUTES_PER_DEGREE = 4;
/** The latitude that shows the most land. */
const TEMPERATE = 25;

function coastOf(pairs: Pair[]): Coast {
  const lap = pairs.map(([lat, lon]) => vectorOf({ lat, lon }));
  const furthest = Math.min(...lap.map(vector => closeness(lap[0]!, vector)));
  return {
    laps: toPoints([...lap, ...lap]),
    reach: furthest > 0 ? Math.sqrt(1 - furthest ** 2) : Infinity,
  };
}

export const loadCoasts = () => generated().coasts.map(coastOf);

/** Every other point, without the islands that this leaves no shape. */
export const loadRoughCoasts = () =>
  generated()
    .coasts.map(pairs => pairs.filter((_, index) => index % 2 === 0))
    .filter(pairs => pairs.length > 2)
    .map(coastOf);

/** A zone's largest town, or for a zone without one, such as UTC, the meridian of its clock. */
export function positionOfZone(timeZone: string, now: number): Position {
  const [lat, lon] = generated().zones[timeZone] ?? [
    TEMPERATE,
    utcOffsetMinutesAt(now, timeZone) / MINUTES_PER_DEGREE,
  ];
  return { lat, lon };
}
