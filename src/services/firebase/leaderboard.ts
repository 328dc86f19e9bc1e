import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import { BOARD_QUERIES, rowOf } from '../../../libs/domain/leaderboard/ranking';
import type { LeaderboardEntry } from '../../../libs/domain/leaderboard/scores';
import type { LeaderboardBackend } from '../../../libs/ports/leaderboard';
import type { Connection } from './connection';
import { watchQuery } from './documents';

// Firestore refuses a larger limit from an app, but accepts a query that has none.
const LARGEST_LIMIT = 10_000;

export function leaderboardBackend({ db }: Connection): LeaderboardBackend {
  return {
    watchBoard(board, depth, observer) {
      const { least, order } = BOARD_QUERIES[board];
      return watchQuery<LeaderboardEntry>(
        query(
          collection(db, 'leaderboard'),
          where(board, '>=', least),
          ...order.map(field => orderBy(field, 'desc')),
          ...(depth > LARGEST_LIMIT ? [] : [limit(depth)]),
        ),
        {
          ...observer,
          next: entries => observer.next(entries.map(entry => rowOf(board, entry.id, entry))),
        },
      );
    },
  };
}
