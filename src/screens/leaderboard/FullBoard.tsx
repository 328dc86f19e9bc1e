import { useMemo, useState } from 'react';
import { SkeletonCard } from '../../../libs/components';
import { useAppSelector } from '../../../libs/core/store';
import { useLive } from '../../../libs/core/useLive';
import type { Board } from '../../../libs/domain/leaderboard/scores';
import { selectRows } from '../../../libs/redux/leaderboard/selectors';
import { FIRST_PAGE } from '../../../libs/redux/leaderboard/slices';
import { watchFullBoard } from '../../../libs/redux/leaderboard/watchBoard';
import { BoardList } from './BoardList';
import { PinnedRank } from './PinnedRank';
import { useStandings } from './useStandings';

/**
 * One listener covers every page, so a row that moves is never doubled or lost between two.
 * Its depth doubles, which keeps a long scroll within twice the reads of the rows loaded.
 */
export function FullBoard({ board }: { board: Board }) {
  const [depth, setDepth] = useState(FIRST_PAGE);
  const live = useLive(useMemo(() => watchFullBoard(board, depth), [board, depth]));
  const loaded = useAppSelector(state => selectRows(state, board)?.length ?? 0);
  const loadingMore = depth > FIRST_PAGE && live.status === 'loading';
  useStandings(board);
  return (
    <>
      <BoardList
        board={board}
        live={live}
        footer={loadingMore && <SkeletonCard lines={1} />}
        onEndReached={() => loaded >= depth && setDepth(loaded * 2)}
      />
      <PinnedRank board={board} />
    </>
  );
}
