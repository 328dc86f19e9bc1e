import type { Firestore, Transaction, UpdateData } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { EMPTY_HISTORY, type History } from '../../../libs/domain/history';
import { displayNameSchema, users, type Member } from '../../../libs/domain/member';
import { streaks } from '../../../libs/domain/streak';
import { docOf, readDoc, toUpdate } from './collections';

/** The name that others are shown. Every profile, post, roster and rank gets it from here. */
export function publicName(chosen: string) {
  const name = v.safeParse(displayNameSchema, chosen);
  return name.success ? name.output : '???';
}

/** The member under their public name. Null before onboarding and after deletion. */
export async function readMember(
  db: Firestore,
  uid: string,
  transaction?: Transaction,
): Promise<Member | null> {
  const member = await readDoc(docOf(db, users, uid), transaction);
  return member && { ...member, displayName: publicName(member.displayName) };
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
