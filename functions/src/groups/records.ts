import { randomInt } from 'node:crypto';
import type { Firestore, Transaction, UpdateData } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { chosenAtSchema } from '../../../libs/domain/choices';
import { collection, instant } from '../../../libs/domain/collection';
import { groups, type Group } from '../../../libs/domain/groups/group';
import { drawInviteCode } from '../../../libs/domain/groups/inviteCode';
import { rosterEntrySchema } from '../../../libs/domain/groups/roster';
import { collectionOf, docOf, readDoc, toUpdate } from '../core/collections';
import { signalGroup } from '../core/groupSignals';

// A whole congregation may join at the moment that a code is read out.
const MAX_ATTEMPTS = 10;

/** One member's place in one group, with a copy of their roster entry. */
export const groupMembers = collection(
  'groupMembers',
  v.object({
    groupId: v.string(),
    userId: v.string(),
    joinedAt: instant,
    entry: rosterEntrySchema,
    chosenAt: chosenAtSchema,
  }),
);

export const groupRef = (db: Firestore, groupId: string) => docOf(db, groups, groupId);

export const membershipRef = (db: Firestore, groupId: string, uid: string) =>
  docOf(db, groupMembers, `${groupId}_${uid}`);

export function updateGroup(
  db: Firestore,
  transaction: Transaction,
  groupId: string,
  fields: UpdateData<Group>,
) {
  transaction.update(groupRef(db, groupId), toUpdate(groups, fields));
  signalGroup(db, transaction, groupId);
}

/** Read from the memberships, which outlast `users/uid` during an account's deletion. */
export async function groupIdsOf(db: Firestore, uid: string) {
  const memberships = await collectionOf(db, groupMembers).where('userId', '==', uid).get();
  return memberships.docs.map(membership => membership.data().groupId);
}

export async function groupWithCode(db: Firestore, code: string) {
  const found = await collectionOf(db, groups).where('inviteCode', '==', code).limit(1).get();
  return found.docs[0]?.data();
}

export async function unusedCode(db: Firestore): Promise<string> {
  const code = drawInviteCode(randomInt);
  return (await groupWithCode(db, code)) ? unusedCode(db) : code;
}

/** A transaction that starts by locking a group, which is null if it does not exist. */
export function withGroup<Result>(
  db: Firestore,
  groupId: string,
  work: (transaction: Transaction, group: Group | null) => Promise<Result>,
) {
  return db.runTransaction(
    async transaction => work(transaction, await readDoc(groupRef(db, groupId), transaction)),
    { maxAttempts: MAX_ATTEMPTS },
  );
}
