import fc from 'fast-check';
import { addDays } from '../localDate';
import { scoresOf } from './scores';

const TODAY = '2026-06-20';
const joined = daysAgo => ({ createdAt: Date.parse(`${addDays(TODAY, -daysAgo)}T12:00Z`) });
const ending = (daysAgo, days) => ({
  start: days ? addDays(TODAY, 1 - daysAgo - days.length) : null,
  days,
});

test.each([
  ['no logs', ending(0, ''), { today: 0, week: 0, allTime: 0 }],
  ['a run to today', ending(0, 'pppp.ppp'), { today: 3, week: 6, allTime: 4 }],
  ['a run to yesterday', ending(1, 'ppppppppp'), { today: 0, week: 6, allTime: 9 }],
  ['a graced day', ending(0, 'ppgp'), { today: 4, week: 4, allTime: 4 }],
  ['a log six days ago', ending(6, 'pp'), { today: 0, week: 1, allTime: 2 }],
  ['a log seven days ago', ending(7, 'pp'), { today: 0, week: 0, allTime: 2 }],
])('%s', (_name, history, scores) => {
  expect(scoresOf(joined(100), history, TODAY)).toEqual(scores);
});

test('no score exceeds the account’s age, even with logs from before it or for tomorrow', () => {
  fc.assert(
    fc.property(
      fc.nat(10),
      fc.integer({ min: -1, max: 2 }),
      fc.stringMatching(/^p[pg.]{0,20}p$/),
      (age, lastLog, days) => {
        const scores = scoresOf(joined(age), ending(lastLog, days), TODAY);
        expect(Math.max(...Object.values(scores))).toBeLessThanOrEqual(age + 1);
      },
    ),
  );
  expect(scoresOf(joined(0), ending(-1, 'ppp'), TODAY)).toEqual({ today: 1, week: 1, allTime: 1 });
});
