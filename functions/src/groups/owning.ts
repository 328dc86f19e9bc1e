import type { Firestore } from 'firebase-admin/firestore';
import type { Group } from '../../../libs/domain/groups/group';
import { refused } from '../../../libs/ports/errors';
import { deleteGroupAndMemberships, removeFromGroup } from './leaving';
import { unusedCode, updateGroup, withGroup } from './records';

function assertOwner(group: Group | null, uid: string): asserts group is Group {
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
