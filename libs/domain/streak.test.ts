import fc from 'fast-check';
import { dayStatus, EMPTY_HISTORY, withHolds, withLog } from './history';
import { addDays } from './localDate';
import { streakOf } from './streak';

const TODAY = '2027-03-02';
const historyOf = offsets =>
  offsets.reduce(
    (history, days) => withLog(history, addDays(TODAY, days), 'prayed'),
    EMPTY_HISTORY,
  );
const pastDays = fc.array(fc.integer({ min: -25, max: 0 }), { maxLength: 60, size: 'max' });

test.each([
  ['no logs', [], 0],
  ['today alone', [0], 1],
  ['a run ending yesterday', [-3, -2, -1], 3],
  ['a missed yesterday', [-4, -3, -2], 0],
  ['a fresh start', [-4, -3, -2, 0], 1],
  ['a last log dated tomorrow, after flying back', [-2, -1, 0, 1], 4],
  ['tomorrow logged while today is still open', [-3, -2, -1, 1], 3],
])('%s', (_name, offsets, current) => {
  expect(streakOf(historyOf(offsets), TODAY).current).toBe(current);
});

test('it agrees with counting back day by day, in whatever order logs came', () => {
  fc.assert(
    fc.property(pastDays, offsets => {
      const runEndingAt = day => (offsets.includes(day) ? 1 + runEndingAt(day - 1) : 0);
      expect(streakOf(historyOf(offsets), TODAY)).toEqual({
        current: runEndingAt(0) || runEndingAt(-1),
        longest: Math.max(0, ...offsets.map(runEndingAt)),
        total: new Set(offsets).size,
        lastDate: offsets.length ? addDays(TODAY, Math.max(...offsets)) : null,
      });
    }),
  );
});

test('holds that are laid over a history count as their logs will', () => {
  fc.assert(
    fc.property(pastDays, pastDays, (logged, held) => {
      const holds = held.map(days => ({ localDate: addDays(TODAY, days) }));
      expect(withHolds(historyOf(logged), holds)).toEqual(historyOf([...logged, ...held]));
    }),
  );
});

test('flying back a day never shrinks a streak', () => {
  fc.assert(
    fc.property(pastDays, offsets => {
      const history = historyOf(offsets);
      expect(streakOf(history, addDays(TODAY, -1)).current).toBeGreaterThanOrEqual(
        streakOf(history, TODAY).current,
      );
    }),
  );
});

test('a graced day counts toward the streak but not the total', () => {
  expect(streakOf({ start: '2027-02-27', days: 'ppgp' }, TODAY)).toMatchObject({
    current: 4,
    longest: 4,
    total: 3,
  });
});

test('only an unmarked past day since joining is missed', () => {
  const history = { start: '2027-02-27', days: 'pg' };
  const statuses = [-5, -4, -3, -2, -1, 0, 1].map(days =>
    dayStatus(history, addDays(TODAY, days), { today: TODAY, joinedOn: '2027-02-26' }),
  );
  expect(statuses).toEqual([
    'beforeJoining',
    'missed',
    'prayed',
    'graced',
    'missed',
    'open',
    'future',
  ]);
});
