import fc from 'fast-check';
import { BOARDS } from '../../../libs/domain/leaderboard/scores';
import { countersAbove, countScores } from './counters';

const anyScore = fc.oneof(fc.nat(4000), fc.integer({ min: 62, max: 66 }), fc.nat(2));
const anyScores = fc.record({ today: anyScore, week: fc.nat(7), allTime: anyScore });

test('two counters tell how many are ahead, however scores have come, changed and gone', () => {
  fc.assert(
    fc.property(
      fc.array(fc.tuple(anyScores, fc.option(anyScores))),
      fc.constantFrom(...BOARDS),
      anyScore,
      (people, board, score) => {
        const counts = {};
        for (const [before, after] of people) {
          countScores(counts, before, 1);
          countScores(counts, after, 1);
          countScores(counts, before, -1);
        }
        const names = countersAbove(board, score);
        expect(names.length).toBeLessThanOrEqual(2);
        expect(names.reduce((sum, name) => sum + (counts[name] ?? 0), 0)).toBe(
          people.filter(([, after]) => after?.[board] > score).length,
        );
      },
    ),
  );
});

test('a thirty-year streak stays within Firestore’s 500 increments a write', () => {
  const counts = {};
  countScores(counts, { today: 11_007, week: 7, allTime: 11_007 }, 1);
  expect(Object.keys(counts).length).toBeLessThanOrEqual(500);
});
