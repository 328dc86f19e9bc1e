import fc from 'fast-check';
import { turnBetween } from './angles';
import { declinationAt, guidanceFor, headingOf } from './heading';
import { toRadians } from './place';

/** A phone turned to `heading`, its top raised by `pitch`, then rolled about its long axis. */
function held(heading, pitch, roll) {
  const [[sz, cz], [sx, cx], [sy, cy]] = [-heading, pitch, roll].map(degrees => [
    Math.sin(toRadians(degrees / 2)),
    Math.cos(toRadians(degrees / 2)),
  ]);
  return {
    qw: cz * cx * cy - sz * sx * sy,
    qx: cz * sx * cy - sz * cx * sy,
    qy: cz * cx * sy + sz * sx * cy,
    qz: sz * cx * cy + cz * sx * sy,
  };
}

const degrees = (min, max) => fc.integer({ min, max });

test('tilt does not move the heading, from flat in the hand to upright', () => {
  const tilts = fc.oneof(
    fc.tuple(degrees(-50, 50), degrees(-80, 80)),
    fc.tuple(degrees(50, 110), fc.constant(0)),
  );
  fc.assert(
    fc.property(degrees(0, 359), tilts, (heading, [pitch, roll]) => {
      expect(turnBetween(heading, headingOf(held(heading, pitch, roll)))).toBeCloseTo(0, 6);
    }),
  );
});

test('a turn takes the short way across north', () => {
  expect([turnBetween(359, 1), turnBetween(1, 359), turnBetween(725, 0)]).toEqual([2, -2, -5]);
});

test('magnetic north is 20° east in Auckland and 27° west in Cape Town', () => {
  const now = Date.parse('2027-01-15');
  expect(declinationAt({ lat: -36.85, lon: 174.76 }, now)).toBeCloseTo(20, 0);
  expect(declinationAt({ lat: -33.92, lon: 18.42 }, now)).toBeCloseTo(-27, 0);
});

test('guidance follows a turn, and holds steady through a tremor', () => {
  let told = null;
  const tell = turn => (told = guidanceFor(turn, told));
  expect([179, -179, 29, 20, 6].map(tell)).toEqual([
    'right',
    'right',
    'right',
    'slightRight',
    'slightRight',
  ]);
  expect([5, 8, -8, -10, -90].map(tell)).toEqual([
    'facing',
    'facing',
    'facing',
    'slightLeft',
    'left',
  ]);
});
