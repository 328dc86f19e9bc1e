import fc from 'fast-check';
import { addDays } from './localDate';
import { milestonesOn, sparksOf } from './milestones';

const start = '2024-01-01';
const p = count => 'p'.repeat(count);
const namesOn = (days, index) =>
  milestonesOn({ start, days }, addDays(start, index)).map(one => `${one.kind} ${one.days}`);

test.each([
  ['a first day', p(1), []],
  ['a week', p(7), ['streak 7']],
  ['the day after', p(8), []],
  ['a second run of the same length', `${p(7)}.${p(7)}`, []],
  ['a longer run', `${p(7)}.${p(30)}`, ['streak 30']],
  ['ten scattered days', `${'p.'.repeat(9)}p`, ['total 10']],
  ['a hundred of both', p(100), ['streak 100']],
  ['two at once', `${p(20)}.${p(30)}`, ['streak 30', 'total 50']],
  ['a grace day', `${p(6)}g`, []],
  ['the prayer after that grace day', `${p(6)}gp`, ['streak 7']],
  ['the middle of a long streak', p(412), []],
  ['two years', p(730), ['streak 730']],
])('%s', (_name, days, reached) => expect(namesOn(days, days.length - 1)).toEqual(reached));

test('no milestone comes twice in any history, and a week’s run always brings one', () => {
  const run = fc.tuple(fc.integer({ min: 1, max: 35 }), fc.constantFrom('.', '..', 'g'));
  fc.assert(
    fc.property(fc.array(run, { maxLength: 6 }), runs => {
      const days = `${runs.map(([length, gap]) => p(length) + gap).join('')}p`;
      const reached = [...days].flatMap((_, index) => namesOn(days, index));
      expect([...new Set(reached)]).toEqual(reached);
      expect(reached.includes('streak 7')).toBe(/[pg]{7}/.test(days));
    }),
  );
});

test('days 1, 7, 30, 100 and 365 each have their own flame', () =>
  expect([1, 6, 7, 30, 100, 365, 4000].map(sparksOf)).toEqual([0, 0, 1, 2, 3, 4, 4]));
