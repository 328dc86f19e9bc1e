import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { EMPTY_HISTORY, type History } from '../../../libs/domain/history';
import { withArrival } from '../../../libs/domain/lateHolds';
import { prayerLogs } from '../../../libs/domain/prayerLog';
import { streaks } from '../../../libs/domain/streak';
import { collectionOf, docOf, readDoc } from '../core/collections';

/**
 * A member's history with every late hold noted. Version 1 noted none, so for a streak that it
 * stored this reads the logs, once. It then writes, so it must be the transaction's last read.
 */
export async function readCheckedHistory(
  db: Firestore,
  uid: string,
  transaction?: Transaction,
): Promise<History> {
  const ref = docOf(db, streaks, uid);
  const streak = await readDoc(ref, transaction);
  if (!streak || streak.arrivalsChecked) {
    return streak ?? EMPTY_HISTORY;
  }
  if (!transaction) {
    return db.runTransaction(own => readCheckedHistory(db, uid, own));
  }
  const logs = await transaction.get(collectionOf(db, prayerLogs).where('userId', '==', uid));
  const history = logs.docs
    // A log is only ever rewritten to turn a grace day into a prayed one.
    .map(log => ({ ...log.data(), replacedGrace: !log.createTime.isEqual(log.updateTime) }))
    .sort((a, b) => a.createdAt - b.createdAt)
    .reduce<History>((noted, log) => withArrival(noted, log, log.replacedGrace), streak);
  transaction.set(ref, { ...streak, ...history, arrivalsChecked: true });
  return history;
}
