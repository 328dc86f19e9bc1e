import { getStandings } from '../../domain/leaderboard/endpoints';
import type { Board } from '../../domain/leaderboard/scores';
import { isRefusal } from '../../ports/errors';
import { loadOnce } from '../liveQuery';
import { selectIsPremium } from '../practice/member';
import type { LiveQuery } from '../store';
import { fullAccessEnded, ownRankReceived, rowsReceived } from './slices';

/** The member's own rank and, for a free member, the top rows. */
export const loadStandings = (board: Board) =>
  loadOnce(async (dispatch, getState, { backend }, isStopped) => {
    const { top, own } = await backend.call(getStandings, { board });
    if (isStopped()) {
      return;
    }
    dispatch(ownRankReceived({ board, place: own }));
    if (!selectIsPremium(getState())) {
      dispatch(rowsReceived({ board, rows: top }));
    }
  });

export const watchFullBoard =
  (board: Board, depth: number): LiveQuery =>
  progress =>
  (dispatch, getState, { backend }) =>
    backend.leaderboard.watchBoard(board, depth, {
      next(rows) {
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
