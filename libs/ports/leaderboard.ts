import type { BoardRow } from '../domain/leaderboard/ranking';
import type { Board } from '../domain/leaderboard/scores';
import type { Observer, Stop } from './listening';

export interface LeaderboardBackend {
  /** A board from the top, `depth` rows deep. Refused without Premium. */
  watchBoard(board: Board, depth: number, observer: Observer<BoardRow[]>): Stop;
}
