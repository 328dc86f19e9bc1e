import type { Firestore } from 'firebase-admin/firestore';
import {
  BOARD_QUERIES,
  earnsRank,
  FREE_ROWS,
  rowOf,
  type OwnRank,
} from '../../../libs/domain/leaderboard/ranking';
import {
  scoresOf,
  type Board,
  type LeaderboardEntry,
} from '../../../libs/domain/leaderboard/scores';
import { localDateAt } from '../../../libs/domain/localDate';
import type { ServerContext } from '../core/context';
import type { Caller } from '../core/feature';
import { readHistory } from '../streak/readHistory';

export async function readTop(db: Firestore, board: Board) {
  const { least, order } = BOARD_QUERIES[board];
  const listed = db.collection('leaderboard').where(board, '>=', least);
  const top = await order
    .reduce((query, field) => query.orderBy(field, 'desc'), listed)
    .limit(FREE_ROWS)
    .get();
  return top.docs.map(entry => rowOf(board, entry.id, entry.data() as LeaderboardEntry));
}

export async function readOwnRank(
  { db, now }: ServerContext,
  { uid, member }: Caller,
  board: Board,
): Promise<OwnRank> {
  const today = localDateAt(now(), member.timeZone);
  const score = scoresOf(member, await readHistory(db, uid), today)[board];
  if (!earnsRank(board, score)) {
    return { score, rank: null };
  }
  const [ahead, ownEntry] = await Promise.all([
    db.collection('leaderboard').where(board, '>', score).count().get(),
    db.doc(`leaderboard/${uid}`).get(),
  ]);
  // Just after midnight, the member's own entry may still hold yesterday's higher score.
  const countedSelf = ownEntry.get(board) > score;
  return { score, rank: 1 + ahead.data().count - Number(countedSelf) };
}
