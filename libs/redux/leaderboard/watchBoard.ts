import { getStandings } from '../../domain/leaderboard/endpoints';
import { BOARD_QUERIES, rowOf } from '../../domain/leaderboard/ranking';
import { leaderboard, type Board, type LeaderboardEntry } from '../../domain/leaderboard/scores';
import type { Query } from '../../ports/backend';
import { isRefusal } from '../../ports/errors';
import { loadOnce } from '../core/liveQuery';
import type { LiveQuery } from '../core/types';
import { selectIsPremium } from '../member/selectors';
import { fullAccessEnded, ownRankReceived, rowsReceived } from './slices';

/** The member's own rank and, for a free member, the top rows. */
export const loadStandings = (board: Board) =>
  loadOnce(
    (_dispatch, _getState, { backend }) => backend.call(getStandings, { board }),
    ({ top, own }) =>
      (dispatch, getState) => {
        dispatch(ownRankReceived({ board, own }));
        if (!selectIsPremium(getState())) {
          dispatch(rowsReceived({ board, rows: top }));
        }
      },
  );

// Firestore refuses a larger limit from an app, but accepts a query that has none.
const LARGEST_LIMIT = 10_000;

function topOf(board: Board, depth: number): Query<LeaderboardEntry> {
  const { least, order } = BOARD_QUERIES[board];
  return {
    where: [[board, '>=', least]],
    orderBy: order.map(field => [field, 'desc']),
    limit: depth > LARGEST_LIMIT ? undefined : depth,
  };
}

export const watchFullBoard =
  (board: Board, depth: number): LiveQuery =>
  progress =>
  (dispatch, getState, { backend }) =>
    backend.watchList(leaderboard, topOf(board, depth), {
      next(entries) {
        const rows = entries.map(entry => rowOf(board, entry.id, entry));
        // Firestore keeps feeding an open listener after Premium has ended.
        if (selectIsPremium(getState())) {
          dispatch(rowsReceived({ board, rows }));
          progress.next();
        }
      },
      error(error) {
        if (isRefusal(error)) {
          dispatch(fullAccessEnded());
        }
        progress.error?.(error);
      },
    });
