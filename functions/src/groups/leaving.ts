import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { groupSignals, type Group } from '../../../libs/domain/groups/group';
import { users } from '../../../libs/domain/member';
import { docOf } from '../core/collections';
import { updateMember } from '../core/members';
import { groupRef, membershipRef, updateGroup, withGroup } from './records';

/** Deletes the memberships and updates each member's `groupIds`. It reads, so it goes before any other write. */
async function deleteMemberships(
  db: Firestore,
  transaction: Transaction,
  groupId: string,
  uids: string[],
) {
  const members = await transaction.getAll(...uids.map(uid => docOf(db, users, uid)));
  for (const { id: uid, exists } of members) {
    transaction.delete(membershipRef(db, groupId, uid));
    if (exists) {
      updateMember(db, transaction, uid, {
        groupIds: FieldValue.arrayRemove(groupId),
        hiddenGroupIds: FieldValue.arrayRemove(groupId),
      });
    }
  }
}

export async function removeFromGroup(
  db: Firestore,
  transaction: Transaction,
  group: Group,
  uid: string,
) {
  if (Object.hasOwn(group.roster, uid)) {
    await deleteMemberships(db, transaction, group.id, [uid]);
    updateGroup(db, transaction, group.id, { [`roster.${uid}`]: FieldValue.delete() });
  }
}

export async function deleteGroupAndMemberships(
  db: Firestore,
  transaction: Transaction,
  group: Group,
) {
  await deleteMemberships(db, transaction, group.id, Object.keys(group.roster));
  transaction.delete(groupRef(db, group.id));
  transaction.delete(docOf(db, groupSignals, group.id));
}

export function leave(db: Firestore, groupId: string, uid: string) {
  return withGroup(db, groupId, async (transaction, group) => {
    if (group?.ownerId === uid) {
      await deleteGroupAndMemberships(db, transaction, group);
    } else if (group) {
      await removeFromGroup(db, transaction, group, uid);
    }
  });
}
