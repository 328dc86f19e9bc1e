import { withArrival } from '../../domain/lateHolds';
import { earnsRank, ranked, rankWithin, type OwnRank } from '../../domain/leaderboard/ranking';
import { scoresOf, type Board } from '../../domain/leaderboard/scores';
import { createLatestSelector, createSelector } from '../core/memoize';
import { selectNow } from '../core/statusSlice';
import type { RootState } from '../core/types';
import { selectMember, selectToday } from '../member/selectors';
import { holdsLane, selectHistory, selectSavedHistory } from '../streak/selectors';

/** Undefined until the board has been seen once. */
export const selectRows = createSelector(
  [
    (state: RootState, board: Board) => state.leaderboard.rows[board],
    (state: RootState, board: Board) => state.leaderboardLaterRows[board],
  ],
  (first, later = []) => first && ranked([...first, ...later]),
);

/** The history as the server would note it, if the unsent holds arrived now. */
const selectArrivedHistory = createLatestSelector(
  [selectHistory, holdsLane.selectWaiting, selectNow],
  (history, holds, createdAt) =>
    holds.reduce((noted, hold) => withArrival(noted, { ...hold, createdAt }), history),
);

const selectOwnScores = createSelector([selectMember, selectArrivedHistory, selectToday], scoresOf);

const selectScoresWithLateDates = createSelector(
  [selectMember, selectHistory, selectToday],
  (member, { start, days }, today) => scoresOf(member, { start, days }, today),
);

/** Whether holds that arrived late would have given the member a higher score on this board. */
export const selectLoweredByLateHolds = (state: RootState, board: Board) =>
  selectOwnScores(state)[board] < selectScoresWithLateDates(state)[board];

/** The member's scores without their unsent holds: those that the server would rank. */
export const selectConfirmedScores = createSelector(
  [selectMember, selectSavedHistory, selectToday],
  scoresOf,
);

/** The score is the phone's own, so a rank that was counted for another score is set aside. */
export const selectOwnRank = createSelector(
  [
    selectRows,
    (state: RootState, board: Board) => state.leaderboard.places[board],
    (state: RootState, board: Board) => selectOwnScores(state)[board],
    (_state: RootState, board: Board) => board,
    (_state: RootState, _board: Board, ownUid: string) => ownUid,
  ],
  (rows = [], counted, score, board, ownUid): OwnRank => {
    const rank = rankWithin(rows, ownUid, score, counted?.score === score ? counted.rank : null);
    return { score, rank: earnsRank(board, score) ? rank : null };
  },
);
