import { magvar } from 'magvar';
import { directionOf, turnBetween } from './angles';
import type { Position } from './place';

/** A unit quaternion that turns the phone's axes into the world's east, north and up. */
interface Attitude {
  qx: number;
  qy: number;
  qz: number;
  qw: number;
}

export type Guidance = 'left' | 'slightLeft' | 'facing' | 'slightRight' | 'right';

/** The sine of the tilt, about 53°, past which a phone is being held up rather than out. */
const NEARLY_UPRIGHT = 0.8;

const FACING_DEGREES = 5;
const SLIGHT_DEGREES = 30;
/** A hand's tremor at the edge of a band must not flip the words, or buzz again. */
const TREMOR_DEGREES = 4;

/** Where the phone's top edge points. As that edge rises towards the sky, the phone's back takes over. */
export function headingOf({ qx, qy, qz, qw }: Attitude) {
  const top = { east: 2 * (qx * qy - qz * qw), north: 1 - 2 * (qx * qx + qz * qz) };
  const back = { east: -2 * (qx * qz + qy * qw), north: -2 * (qy * qz - qx * qw) };
  const rise = 2 * (qy * qz + qx * qw);
  const upright = Math.max(0, (rise - NEARLY_UPRIGHT) / (1 - NEARLY_UPRIGHT));
  return directionOf(top.east + upright * back.east, top.north + upright * back.north);
}

/** What to add to a magnetic heading to make it a true one, by the World Magnetic Model. */
export const declinationAt = ({ lat, lon }: Position, instant: number) =>
  magvar(lat, lon, 0, new Date(instant));

function bandOf(turn: number): Guidance {
  if (Math.abs(turn) <= FACING_DEGREES) {
    return 'facing';
  }
  if (Math.abs(turn) <= SLIGHT_DEGREES) {
    return turn > 0 ? 'slightRight' : 'slightLeft';
  }
  return turn > 0 ? 'right' : 'left';
}

/** What to tell someone who has `turn` degrees to go, and was last told `previous`. */
export function guidanceFor(turn: number, previous: Guidance | null): Guidance {
  const withinTremor = [-TREMOR_DEGREES, TREMOR_DEGREES].map(shake =>
    bandOf(turnBetween(0, turn + shake)),
  );
  const band = bandOf(turn);
  return previous && band !== 'facing' && withinTremor.includes(previous) ? previous : band;
}
