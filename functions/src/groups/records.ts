import { randomInt } from 'node:crypto';
import { FieldPath, Timestamp, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { groupFromStored, type Group } from '../../../libs/domain/groups/group';
import { drawInviteCode } from '../../../libs/domain/groups/inviteCode';
import type { RosterEntry } from '../../../libs/domain/groups/roster';

// A whole congregation may join at the moment that a code is read out.
const MAX_ATTEMPTS = 10;

export const groupRef = (db: Firestore, groupId: string) => db.doc(`groups/${groupId}`);

export const membershipRef = (db: Firestore, groupId: string, uid: string) =>
  db.doc(`groupMembers/${groupId}_${uid}`);

export const rosterField = (uid: string) => new FieldPath('roster', uid);

export const storedEntry = (entry: RosterEntry) => ({
  ...entry,
  prayedUntil: Timestamp.fromMillis(entry.prayedUntil),
  streakUntil: Timestamp.fromMillis(entry.streakUntil),
});

/** Read from the memberships, which outlast `users/uid` during an account's deletion. */
export async function groupIdsOf(db: Firestore, uid: string) {
  const memberships = await db.collection('groupMembers').where('userId', '==', uid).get();
  return memberships.docs.map(membership => membership.get('groupId') as string);
}

export async function groupIdWithCode(db: Firestore, code: string) {
  const found = await db
    .collection('groups')
    .where('inviteCode', '==', code)
    .select()
    .limit(1)
    .get();
  return found.docs[0]?.id;
}

export async function unusedCode(db: Firestore): Promise<string> {
  const code = drawInviteCode(randomInt);
  return (await groupIdWithCode(db, code)) ? unusedCode(db) : code;
}

/** A transaction that starts by locking a group, which is null if it does not exist. */
export function withGroup<Result>(
  db: Firestore,
  groupId: string,
  work: (transaction: Transaction, group: Group | null) => Promise<Result>,
) {
  return db.runTransaction(
    async transaction => {
      const data = (await transaction.get(groupRef(db, groupId))).data();
      return work(transaction, data ? groupFromStored(groupId, data) : null);
    },
    { maxAttempts: MAX_ATTEMPTS },
  );
}
