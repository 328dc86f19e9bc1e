import { BOARDS, type Board, type Scores } from '../../../libs/domain/leaderboard/scores';

// There is a counter for each board and score. That of a multiple of BLOCK counts everyone who has
// at least that score. Any other counts only those of them who are short of the next multiple.
// So a rank is the sum of two counters, and a ten-year streak is in at most 120.
const BLOCK = 64;

const nameOf = (board: Board, score: number) => `${board}${score}`;

/** The counters that add up to the number of people with more than `score`. */
export function countersAbove(board: Board, score: number) {
  const next = score + 1;
  return [...new Set([next, Math.ceil(next / BLOCK) * BLOCK])].map(least => nameOf(board, least));
}

/** Adds one person's scores to `counts`, or takes them out. A counter at zero is left out. */
export function countScores(counts: Record<string, number>, scores: Scores | null, people: number) {
  for (const board of BOARDS) {
    for (let least = scores?.[board] ?? 0; least > 0; least -= least % BLOCK ? 1 : BLOCK) {
      const name = nameOf(board, least);
      counts[name] = (counts[name] ?? 0) + people;
      if (counts[name] === 0) {
        delete counts[name];
      }
    }
  }
}
