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
import { readCheckedHistory } from './checkedHistory';
import { countAhead } from './tally';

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
  const score = scoresOf(member, await readCheckedHistory(db, uid), today)[board];
  if (!earnsRank(board, score)) {
    return { score, rank: null };
  }
  // One snapshot, so that nobody is counted twice while their score moves. It takes no locks.
  const [ahead, ownEntry] = await db.runTransaction(
    transaction =>
      Promise.all([
        countAhead(db, transaction, board, score),
        member.publicOnLeaderboard ? readDoc(docOf(db, leaderboard, uid), transaction) : null,
      ]),
    { readOnly: true },
  );
  // Just after midnight, the member's own entry may still hold yesterday's higher score.
  const countedSelf = ownEntry !== null && ownEntry[board] > score;
  return { score, rank: 1 + ahead - Number(countedSelf) };
}
