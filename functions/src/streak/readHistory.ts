import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { EMPTY_HISTORY, type History } from '../../../libs/domain/history';
import { readData } from '../core/documents';

/** Inside a transaction this also locks `streaks/uid`. */
export async function readHistory(db: Firestore, uid: string, transaction?: Transaction) {
  const saved = await readData(db.doc(`streaks/${uid}`), transaction);
  return (saved as History | undefined) ?? EMPTY_HISTORY;
}
