import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { memberFromStored } from '../../../libs/domain/member';

/** Null before onboarding and after deletion. Inside a transaction this also locks the document. */
export async function readMember(db: Firestore, uid: string, transaction?: Transaction) {
  const ref = db.doc(`users/${uid}`);
  const data = (await (transaction ? transaction.get(ref) : ref.get())).data();
  return data ? memberFromStored(data) : null;
}
