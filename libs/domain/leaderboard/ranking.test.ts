import fc from 'fast-check';
import { ranked, rankWithin } from './ranking';

const boardOf = scores =>
  [...scores]
    .sort((a, b) => b - a)
    .map((score, index) => ({ uid: `u${index}`, displayName: 'Sam', score }));
const boards = fc.array(fc.nat(8)).map(boardOf);
const countedRank = (board, score) => 1 + board.filter(row => row.score > score).length;

test('ties share a rank, which is one more than the number of people ahead', () => {
  expect(ranked(boardOf([9, 5, 5, 2])).map(row => row.rank)).toEqual([1, 2, 2, 4]);
  fc.assert(
    fc.property(boards, board => {
      expect(ranked(board).map(row => row.rank)).toEqual(
        board.map(row => countedRank(board, row.score)),
      );
    }),
  );
});

test('the top of a board gives the same rank as the whole, or none', () => {
  fc.assert(
    fc.property(boards, fc.nat(10), fc.nat(9), (board, depth, score) => {
      const top = board.slice(0, depth);
      const rank = countedRank(board, score);
      expect(rankWithin(top, 'me', score, null)).toBe(rank <= top.length ? rank : null);
    }),
  );
});

test('a member is never ranked behind their own entry', () => {
  expect(rankWithin(boardOf([7, 6]), 'u0', 6, null)).toBe(1);
});

test('a counted rank stands below the rows, until more of them pass it', () => {
  expect(rankWithin(boardOf([9, 8, 7]), 'me', 1, 40)).toBe(40);
  expect(rankWithin(boardOf([9, 8, 7]), 'me', 1, 3)).toBe(4);
});
