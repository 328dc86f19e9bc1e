import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import type { Group } from '../../../libs/domain/groups/group';
import { groupRef, membershipRef, rosterField, withGroup } from './records';

/** Clears the members' side of their memberships. It reads, so it goes before any other write. */
async function release(db: Firestore, transaction: Transaction, groupId: string, uids: string[]) {
  const users = await transaction.getAll(...uids.map(uid => db.doc(`users/${uid}`)));
  for (const user of users) {
    transaction.delete(membershipRef(db, groupId, user.id));
    if (user.exists) {
      transaction.update(user.ref, { groupIds: FieldValue.arrayRemove(groupId) });
    }
  }
}

export async function unseat(db: Firestore, transaction: Transaction, group: Group, uid: string) {
  if (Object.hasOwn(group.roster, uid)) {
    await release(db, transaction, group.id, [uid]);
    transaction.update(groupRef(db, group.id), rosterField(uid), FieldValue.delete());
  }
}

export async function disband(db: Firestore, transaction: Transaction, group: Group) {
  await release(db, transaction, group.id, Object.keys(group.roster));
  transaction.delete(groupRef(db, group.id));
}

export function leave(db: Firestore, groupId: string, uid: string) {
  return withGroup(db, groupId, async (transaction, group) => {
    if (group?.ownerId === uid) {
      await disband(db, transaction, group);
    } else if (group) {
      await unseat(db, transaction, group, uid);
    }
  });
}
