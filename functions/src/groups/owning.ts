import type { Firestore } from 'firebase-admin/firestore';
import type { Group } from '../../../libs/domain/groups/group';
import { refused } from '../../../libs/ports/errors';
import { disband, unseat } from './leaving';
import { groupRef, unusedCode, withGroup } from './records';

function assertOwner(group: Group | null, uid: string): asserts group is Group {
  if (group?.ownerId !== uid) {
    throw refused('notGroupOwner');
  }
}

export async function renewCode(db: Firestore, groupId: string, uid: string) {
  const inviteCode = await unusedCode(db);
  await withGroup(db, groupId, async (transaction, group) => {
    assertOwner(group, uid);
    transaction.update(groupRef(db, groupId), { inviteCode });
  });
}

/** Every member knows the code, so it changes even if this one slipped out a moment before. */
export async function removeMember(db: Firestore, groupId: string, uid: string, memberId: string) {
  if (memberId === uid) {
    throw refused('invalidInput');
  }
  const inviteCode = await unusedCode(db);
  await withGroup(db, groupId, async (transaction, group) => {
    assertOwner(group, uid);
    await unseat(db, transaction, group, memberId);
    transaction.update(groupRef(db, groupId), { inviteCode });
  });
}

export function deleteOwned(db: Firestore, groupId: string, uid: string) {
  return withGroup(db, groupId, async (transaction, group) => {
    if (group) {
      assertOwner(group, uid);
      await disband(db, transaction, group);
    }
  });
}
