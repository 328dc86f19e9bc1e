import type { Firestore } from 'firebase-admin/firestore';
import type { Group } from '../../../libs/domain/groups/group';
import { refused } from '../../../libs/ports/errors';
import { readMember } from '../core/members';
import { deleteGroupAndMemberships, removeFromGroup } from './leaving';
import { unusedCode, updateGroup, withGroup } from './records';

export function assertOwner(group: Group | null, uid: string): asserts group is Group {
  if (group?.ownerId !== uid) {
    throw refused('notGroupOwner');
  }
}

export async function renewCode(db: Firestore, groupId: string, uid: string) {
  const inviteCode = await unusedCode(db);
  await withGroup(db, groupId, async (transaction, group) => {
    assertOwner(group, uid);
    updateGroup(db, transaction, groupId, { inviteCode });
  });
}

/** Also renews the invite code, even if the member has just left, so that they cannot rejoin with it. */
export async function removeMember(db: Firestore, groupId: string, uid: string, memberId: string) {
  if (memberId === uid) {
    throw refused('invalidInput');
  }
  const inviteCode = await unusedCode(db);
  await withGroup(db, groupId, async (transaction, group) => {
    assertOwner(group, uid);
    await removeFromGroup(db, transaction, group, memberId);
    updateGroup(db, transaction, groupId, { inviteCode });
  });
}

export function deleteOwned(db: Firestore, groupId: string, uid: string) {
  return withGroup(db, groupId, async (transaction, group) => {
    if (group) {
      assertOwner(group, uid);
      await deleteGroupAndMemberships(db, transaction, group);
    }
  });
}

export function rename(db: Firestore, groupId: string, uid: string, name: string) {
  return withGroup(db, groupId, async (transaction, group) => {
    assertOwner(group, uid);
    updateGroup(db, transaction, groupId, { name });
  });
}

/** The former owner stays as a member. */
export function handOver(db: Firestore, groupId: string, uid: string, memberId: string) {
  return withGroup(db, groupId, async (transaction, group) => {
    const isRepeat = group?.ownerId === memberId && Object.hasOwn(group.roster, uid);
    if (isRepeat) {
      return;
    }
    assertOwner(group, uid);
    // An account that is being deleted is still on the roster, and would take the group with it.
    if (!Object.hasOwn(group.roster, memberId) || !(await readMember(db, memberId, transaction))) {
      throw refused('notInGroup');
    }
    updateGroup(db, transaction, groupId, { ownerId: memberId });
  });
}
