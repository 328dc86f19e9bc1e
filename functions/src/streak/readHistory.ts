import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { EMPTY_HISTORY, type History } from '../../../libs/domain/history';

/** Inside a transaction this also locks `streaks/uid`. */
export async function readHistory(db: Firestore, uid: string, transaction?: Transaction) {
  const ref = db.doc(`streaks/${uid}`);
  const saved = await (transaction ? transaction.get(ref) : ref.get());
  return (saved.data() as History | undefined) ?? EMPTY_HISTORY;
}
