import type { Position } from '../times/place';

export const DEGREE = Math.PI / 180;

/** A unit vector from the earth's centre: towards 90° east, the north pole and 0° east. */
export type Vector = [number, number, number];

export function vectorOf({ lat, lon }: Position): Vector {
  const across = Math.cos(lat * DEGREE);
  return [across * Math.sin(lon * DEGREE), Math.sin(lat * DEGREE), across * Math.cos(lon * DEGREE)];
}

/** The cosine of the angle between two vectors: 1 when they meet, −1 when opposite. */
export function closeness(a: Vector, b: Vector) {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

/** The point `degrees` from `origin`, on the way to `towards`. */
export function stepTowards(origin: Vector, towards: Vector, degrees: number) {
  const cosine = closeness(origin, towards);
  const sideways = Math.sin(degrees * DEGREE) / Math.sqrt(1 - cosine ** 2);
  const along = Math.cos(degrees * DEGREE) - sideways * cosine;
  return origin.map((part, axis) => along * part + sideways * towards[axis]!) as Vector;
}
