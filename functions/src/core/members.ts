import type { Firestore, Transaction, UpdateData } from 'firebase-admin/firestore';
import { EMPTY_HISTORY, type History } from '../../../libs/domain/history';
import { users, type Member } from '../../../libs/domain/member';
import { streaks } from '../../../libs/domain/streak';
import { docOf, readDoc, toUpdate } from './collections';

/** Null before onboarding and after deletion. */
export function readMember(db: Firestore, uid: string, transaction?: Transaction) {
  return readDoc(docOf(db, users, uid), transaction);
}

export function updateMember(
  db: Firestore,
  transaction: Transaction,
  uid: string,
  fields: UpdateData<Member>,
) {
  transaction.update(docOf(db, users, uid), toUpdate(users, fields));
}

export async function readHistory(
  db: Firestore,
  uid: string,
  transaction?: Transaction,
): Promise<History> {
  return (await readDoc(docOf(db, streaks, uid), transaction)) ?? EMPTY_HISTORY;
}
