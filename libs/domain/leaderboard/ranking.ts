import type { Board, LeaderboardEntry } from './scores';

/** How much of a board a free member sees. */
export const FREE_ROWS = 3;

/** The least score that earns a row, and the fields that order the rows, each from high to low. */
export const BOARD_QUERIES: Record<Board, { least: number; order: Board[] }> = {
  today: { least: 1, order: ['today'] },
  // Many people tie on seven of seven. They share the rank, and longer streaks are shown first.
  week: { least: 0, order: ['week', 'allTime'] },
  allTime: { least: 0, order: ['allTime'] },
};

export interface BoardRow {
  uid: string;
  displayName: string;
  score: number;
}

export interface RankedRow extends BoardRow {
  rank: number;
}

/** Where a member stands among those listed, whether or not they are listed themselves. */
export interface OwnRank {
  score: number;
  rank: number | null;
}

export function rowOf(board: Board, uid: string, entry: LeaderboardEntry): BoardRow {
  return { uid, displayName: entry.displayName, score: entry[board] };
}

export function earnsRank(board: Board, score: number) {
  return score >= BOARD_QUERIES[board].least;
}

/** Ranks the top of a board. Ties share a rank and use up the next ones: 1, 2, 2, 4. */
export function ranked(rows: BoardRow[]): RankedRow[] {
  let rank = 0;
  return rows.map((row, index) => {
    if (row.score !== rows[index - 1]?.score) {
      rank = index + 1;
    }
    return { ...row, rank };
  });
}

/**
 * A member's rank from the top of a board. Where the rows end above their score, it is the one
 * that the server last `counted`, but never higher than those rows allow.
 */
export function rankWithin(rows: BoardRow[], uid: string, score: number, counted: number | null) {
  const best = 1 + rows.filter(row => row.score > score && row.uid !== uid).length;
  return rows.some(row => row.score <= score) ? best : counted && Math.max(counted, best);
}
