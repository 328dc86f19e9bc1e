import fc from 'fast-check';
import { addDays } from '../localDate';
import { dayIndexOn } from './quote';

const counts = fc.record({ free: fc.integer({ min: 1, max: 60 }), premium: fc.nat(60) });
const anyDate = fc.integer({ min: -2000, max: 9000 }).map(days => addDays('2024-01-01', days));
const upTo = length => Array.from({ length }, (_, index) => index);

test.each([
  ['2024-01-01', 0],
  ['2024-03-01', 60],
  ['2024-12-31', 365],
  ['2025-01-01', 0],
  ['2027-01-07', 4],
  ['2023-12-31', 365],
])('on %s a free member gets quote %i of 366', (date, index) => {
  expect(dayIndexOn(date, { free: 366, premium: 100 }, false)).toBe(index);
});

test('from any date, a member meets each of their quotes once before any repeats', () => {
  fc.assert(
    fc.property(counts, anyDate, fc.boolean(), (quotes, start, isPremium) => {
      const cycle = upTo(quotes.free + (isPremium ? quotes.premium : 0));
      const met = cycle.map(day => dayIndexOn(addDays(start, day), quotes, isPremium));
      expect(met.sort((a, b) => a - b)).toEqual(cycle);
    }),
  );
});

test('a new premium member meets a premium quote within five days', () => {
  fc.assert(
    fc.property(anyDate, start =>
      upTo(5).some(day => dayIndexOn(addDays(start, day), { free: 366, premium: 100 }, true) >= 366),
    ),
  );
});
