import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { memberFromStored } from '../../../libs/domain/member';
import { readData } from './documents';

/** Null before onboarding and after deletion. Inside a transaction this also locks the document. */
export async function readMember(db: Firestore, uid: string, transaction?: Transaction) {
  const data = await readData(db.doc(`users/${uid}`), transaction);
  return data ? memberFromStored(data) : null;
}
