/* eslint-disable no-bitwise */

// What is worked out on every frame. These run as worklets on the UI thread, in an interpreter,
// so a point costs only a few sums of whole numbers: no trigonometry, no call and no object.
import { DEGREE, type Vector } from '../../../../libs/domain/globe/sphere';

// The drawing's own units, fine enough for whole numbers to move smoothly.
export const RADIUS = 1000;
export const CENTER = 1080;

// Fixed point. A point times an axis, shifted right, is in the drawing's units.
const POINT_BITS = 14;
const AXIS_BITS = 4;

const NUMERALS = Array.from({ length: 2 * CENTER }, (_, value) => ` ${value}`);

/** Vectors laid end to end, three numbers each. */
type Points = Int16Array;

export const toPoints = (vectors: Vector[]): Points =>
  Int16Array.from(vectors.flat(), part => Math.round(part * 2 ** POINT_BITS));

export interface Coast {
  /** Twice round, so that a lap may start anywhere. */
  laps: Points;
  /** The coast is wholly hidden while its first point is this far behind the horizon, in radii. */
  reach: number;
}

/** The screen's axes (right, down and out of it) as vectors on the earth. */
export function cameraOver(lat: number, lon: number) {
  'worklet';
  const scale = RADIUS << AXIS_BITS;
  const sinLat = Math.sin(lat * DEGREE);
  const cosLat = Math.cos(lat * DEGREE);
  const sinLon = Math.sin(lon * DEGREE);
  const cosLon = Math.cos(lon * DEGREE);
  const shift = POINT_BITS + AXIS_BITS;
  return {
    rightX: (scale * cosLon) | 0,
    rightZ: (scale * -sinLon) | 0,
    downX: (scale * sinLat * sinLon) | 0,
    downY: (scale * -cosLat) | 0,
    downZ: (scale * sinLat * cosLon) | 0,
    outX: (scale * cosLat * sinLon) | 0,
    outY: (scale * sinLat) | 0,
    outZ: (scale * cosLat * cosLon) | 0,
    center: (2 * CENTER + 1) << (shift - 1),
    shift,
  };
}

export type Camera = ReturnType<typeof cameraOver>;

/** Where the first of `points` is, in radii from the globe's centre. Behind it, depth is negative. */
export function locate(points: Points, camera: Camera) {
  'worklet';
  const radius = RADIUS << camera.shift;
  const x = points[0]! / radius;
  const y = points[1]! / radius;
  const z = points[2]! / radius;
  return {
    right: x * camera.rightX + z * camera.rightZ,
    down: x * camera.downX + y * camera.downY + z * camera.downZ,
    depth: x * camera.outX + y * camera.outY + z * camera.outZ,
  };
}

/** A speck for each point whose depth is over `goneAt`. A stroke's caps make each a dot. */
export function dotsPath(points: Points, camera: Camera, goneAt = 0) {
  'worklet';
  const { rightX, rightZ, downX, downY, downZ, outX, outY, outZ, center, shift } = camera;
  const numerals = NUMERALS;
  const horizon = (goneAt * (RADIUS << shift)) | 0;
  let path = '';
  for (let at = 0, end = points.length; at < end; at += 3) {
    const x = points[at]!;
    const y = points[at + 1]!;
    const z = points[at + 2]!;
    if (x * outX + y * outY + z * outZ > horizon) {
      path +=
        'M' +
        numerals[(center + x * rightX + z * rightZ) >> shift] +
        numerals[(center + x * downX + y * downY + z * downZ) >> shift] +
        'h1';
    }
  }
  return path;
}

/** Where the coast that leads to the point at `at` meets the horizon, from the globe's centre. */
function horizonBefore(points: Points, at: number, camera: Camera) {
  'worklet';
  const from = locate(points.subarray(at - 3), camera);
  const to = locate(points.subarray(at), camera);
  const along = from.depth / (from.depth - to.depth);
  const right = from.right + (to.right - from.right) * along;
  const down = from.down + (to.down - from.down) * along;
  const scale = RADIUS / Math.hypot(right, down);
  return {
    right,
    down,
    text: ` ${Math.round(CENTER + right * scale)} ${Math.round(CENTER + down * scale)}`,
  };
}

/**
 * The land on the near side. Where a coast dips behind the earth, its outline runs along the
 * horizon to where it comes back. Every landmass fits in a hemisphere, so that is the short way.
 */
export function landPath(coasts: Coast[], camera: Camera) {
  'worklet';
  const { rightX, rightZ, downX, downY, downZ, outX, outY, outZ, center, shift } = camera;
  const numerals = NUMERALS;
  const radius = RADIUS << shift;
  let path = '';
  for (const { laps, reach } of coasts) {
    const lap = laps.length / 2;
    let start = 0;
    let depth = laps[0]! * outX + laps[1]! * outY + laps[2]! * outZ;
    if (depth < -reach * radius) {
      continue;
    }
    while (depth <= 0 && start < lap - 3) {
      start += 3;
      depth = laps[start]! * outX + laps[start + 1]! * outY + laps[start + 2]! * outZ;
    }
    if (depth <= 0) {
      continue;
    }

    path += 'M';
    let dipped = null;
    for (let at = start, end = start + lap; at <= end; at += 3) {
      const x = laps[at]!;
      const y = laps[at + 1]!;
      const z = laps[at + 2]!;
      if (x * outX + y * outY + z * outZ > 0) {
        if (dipped) {
          const risen = horizonBefore(laps, at, camera);
          const clockwise = dipped.right * risen.down > dipped.down * risen.right;
          path += `${dipped.text}A${RADIUS} ${RADIUS} 0 0 ${Number(clockwise)}${risen.text}L`;
          dipped = null;
        }
        path +=
          numerals[(center + x * rightX + z * rightZ) >> shift]! +
          numerals[(center + x * downX + y * downY + z * downZ) >> shift]!;
      } else if (!dipped) {
        dipped = horizonBefore(laps, at, camera);
      }
    }
  }
  return path;
}
