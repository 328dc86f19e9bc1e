import * as v from 'valibot';
import { collection, type RecordOf } from '../collection';
import { kilometresBetween, type Position } from '../times/place';

/** One person, or the middle of several who are too close to draw apart. */
export interface Light extends Position {
  count: number;
}

/** It has one document, whose one string is far smaller on the wire than Firestore's arrays. */
export const globes = collection('globe', v.object({ lights: v.string() }));

export type GlobeRecord = RecordOf<typeof globes>;

export const GLOBE_ID = 'today';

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
