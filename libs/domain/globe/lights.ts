import * as v from 'valibot';
import { collection, instant, type RecordOf } from '../collection';
import { kilometresBetween, type Position } from '../times/place';

/** One person, or the middle of several who are too close to draw apart. */
export interface Light extends Position {
  count: number;
}

/** It has one document, whose one string is far smaller on the wire than Firestore's arrays. */
export const globes = collection('globe', v.object({ lights: v.string() }));

export type GlobeRecord = RecordOf<typeof globes>;

export const GLOBE_ID = 'today';

/** A person on the globe, until their own midnight. */
export const dotSchema = v.object({ lat: v.number(), lon: v.number(), until: instant });

export type Dot = v.InferOutput<typeof dotSchema>;

/**
 * By uid. Triggers only set `wanted`, so repeating one is harmless. `publishGlobe` then takes
 * `counted` out of the tallies, adds `wanted` and clears `pending`.
 */
export const globeDots = collection(
  'globeDots',
  v.object({ wanted: v.nullable(dotSchema), counted: v.optional(dotSchema), pending: v.boolean() }),
);

const NEAR_KM = 500;

/** One decimal, about 11 km: the finest position that the globe ever learns. */
export function coarsen({ lat, lon }: Position): Position {
  // Adding zero turns −0 into 0.
  return { lat: Math.round(lat * 10) / 10 + 0, lon: Math.round(lon * 10) / 10 + 0 };
}

export function packLights(lights: Light[]) {
  return JSON.stringify(lights.map(({ lat, lon, count }) => [lat, lon, count]));
}

export function unpackLights(packed: string): Light[] {
  const rows = JSON.parse(packed) as [number, number, number][];
  return rows.map(([lat, lon, count]) => ({ lat, lon, count }));
}

export function peopleIn(lights: Pick<Light, 'count'>[]) {
  return lights.reduce((total, light) => total + light.count, 0);
}

export function lightsNear(lights: Light[], position: Position) {
  return lights.filter(light => kilometresBetween(light, position) <= NEAR_KM);
}

/** The lights with one person taken from the light nearest `from`, and shown at `to`. */
export function withPersonMoved(lights: Light[], from: Position | null, to: Position | null) {
  const stays = from && to && from.lat === to.lat && from.lon === to.lon;
  // A merged light may stand too far away to be theirs, and then they get one of their own.
  if (stays && lightsNear(lights, to).length > 0) {
    return lights;
  }
  const distances = from ? lights.map(light => kilometresBetween(light, from)) : [];
  const left = distances.indexOf(Math.min(...distances));
  return lights
    .map((light, index) => (index === left ? { ...light, count: light.count - 1 } : light))
    .filter(light => light.count > 0)
    .concat(to ? [{ ...to, count: 1 }] : []);
}
