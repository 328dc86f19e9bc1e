import type { Firestore } from 'firebase-admin/firestore';
import {
  BOARD_QUERIES,
  earnsRank,
  FREE_ROWS,
  rowOf,
  type OwnRank,
} from '../../../libs/domain/leaderboard/ranking';
import { leaderboard, scoresOf, type Board } from '../../../libs/domain/leaderboard/scores';
import { dateFor } from '../../../libs/domain/zoneDrift';
import { collectionOf, docOf, readDoc } from '../core/collections';
import type { Caller, ServerContext } from '../core/feature';
import { readHistory } from '../core/members';

export async function readTop(db: Firestore, board: Board) {
  const { least, order } = BOARD_QUERIES[board];
  const ranked = collectionOf(db, leaderboard).where(board, '>=', least);
  const top = await order
    .reduce((query, field) => query.orderBy(field, 'desc'), ranked)
    .limit(FREE_ROWS)
    .get();
  return top.docs.map(entry => rowOf(board, entry.id, entry.data()));
}

export async function readOwnRank(
  { db, now }: ServerContext,
  { uid, member }: Caller,
  board: Board,
): Promise<OwnRank> {
  const today = dateFor(member, now());
  const score = scoresOf(member, await readHistory(db, uid), today)[board];
  if (!earnsRank(board, score)) {
    return { score, rank: null };
  }
  const [ahead, ownEntry] = await Promise.all([
    collectionOf(db, leaderboard).where(board, '>', score).count().get(),
    readDoc(docOf(db, leaderboard, uid)),
  ]);
  // Just after midnight, the member's own entry may still hold yesterday's higher score.
  const countedSelf = ownEntry !== null && ownEntry[board] > score;
  return { score, rank: 1 + ahead.data().count - Number(countedSelf) };
}
