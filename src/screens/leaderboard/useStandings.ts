import { useMemo } from 'react';
import { useAppSelector } from '../../../libs/core/store';
import { useLive } from '../../../libs/core/useLive';
import type { Board } from '../../../libs/domain/leaderboard/scores';
import { selectConfirmedScores } from '../../../libs/redux/leaderboard/selectors';
import { loadStandings } from '../../../libs/redux/leaderboard/watchBoard';

/** Loads the member's rank, and reloads it when their score changes. */
export function useStandings(board: Board) {
  const score = useAppSelector(selectConfirmedScores)[board];
  const request = useMemo(() => ({ score, query: loadStandings(board) }), [board, score]);
  return useLive(request.query);
}
