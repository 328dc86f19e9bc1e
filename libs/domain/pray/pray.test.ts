import fc from 'fast-check';
import { addDays } from '../localDate';
import { TRADITIONS } from '../member';
import { beadsIn, completedBy, placeAfter } from './beads';
import { mysteriesOn } from './mysteries';
import { MAX_ANY_COUNT, roundOf, STRANDS } from './strands';
import { firstChoicesOf, strandsFor } from './ways';
import { readWholeNumber } from './wholeNumber';

/** The prayer shown before each bead of one round. */
function prayersOf(strand) {
  const round = roundOf(strand);
  return Array.from({ length: beadsIn(round) }, (_, count) => placeAfter(round, count).run.prayer);
}

const times = (count, ...prayers) => Array(count).fill(prayers).flat();

test.each([
  [
    'tasbih',
    [...['subhanAllah', 'alhamdulillah', 'allahuAkbar'].flatMap(one => times(33, one)), 'tahlil'],
  ],
  [
    'fatimah',
    [...times(34, 'allahuAkbar'), ...times(33, 'alhamdulillah'), ...times(33, 'subhanAllah')],
  ],
  ['mala', times(108, undefined)],
  ['rope', times(100, 'jesusPrayer')],
  [
    'rosary',
    [
      ...['creed', 'ourFather', ...times(3, 'hailMary'), 'gloryBe'],
      ...times(5, 'ourFather', ...times(10, 'hailMary'), 'gloryBe'),
      'hailHolyQueen',
    ],
  ],
])('a round of the %s', (strand, prayers) => {
  expect(prayersOf(strand)).toEqual(prayers);
});

test('the mysteries from Monday to Sunday', () => {
  expect([0, 1, 2, 3, 4, 5, 6].map(days => mysteriesOn(addDays('2027-01-04', days)))).toEqual(
    'joyful sorrowful glorious luminous sorrowful joyful glorious'.split(' '),
  );
});

test.each([
  ['the Sunday before Lent', '2027-02-07', 'glorious'],
  ['Ash Wednesday', '2027-02-10', 'glorious'],
  ['the first Sunday of Lent', '2027-02-14', 'sorrowful'],
  ['Palm Sunday', '2027-03-21', 'sorrowful'],
  ['Easter', '2027-03-28', 'glorious'],
  ['the Sunday before Advent', '2027-11-21', 'glorious'],
  ['the first Sunday of Advent', '2027-11-28', 'joyful'],
  ['a Sunday that is Christmas Eve', '2028-12-24', 'joyful'],
  ['the Sunday after Christmas', '2027-12-26', 'glorious'],
])('on %s, %s, they are %s', (_day, date, mysteries) => {
  expect(mysteriesOn(date)).toBe(mysteries);
});

test('a bead feels different exactly when it ends a prayer or a round', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...STRANDS),
      fc.integer({ min: 1, max: MAX_ANY_COUNT }),
      fc.nat(3000),
      (strand, anyCount, count) => {
        const round = roundOf(strand, anyCount);
        const [before, after] = [count, count + 1].map(beads => placeAfter(round, beads));
        const withinRound = after.run === before.run ? 'bead' : 'run';
        expect(after.rounds * beadsIn(round) + after.inRound).toBe(count + 1);
        expect(completedBy(round, count + 1)).toBe(
          after.rounds > before.rounds ? 'round' : withinRound,
        );
      },
    ),
    { seed: 108, numRuns: 2000 },
  );
});

test.each(TRADITIONS)('%s is offered every strand, its own first', tradition => {
  expect([...strandsFor(tradition)].sort()).toEqual([...STRANDS].sort());
  expect(strandsFor(tradition)[0]).toBe(firstChoicesOf(tradition).strand);
});

test.each(['1000', ' 1,000 ', '1.000', '1 000', '١٠٠٠', '۱۰۰۰', '01000'])(
  '%j is a thousand',
  typed => {
    expect(readWholeNumber(typed)).toBe(1000);
  },
);

test.each(['', '1.5', '-3', '1e3', '0x10', 'ten'])('%j is no whole number', typed => {
  expect(readWholeNumber(typed)).toBeNaN();
});
