import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import { lastChosenAt } from '../../../libs/domain/choices';
import { readDoc } from '../core/collections';
import type { ServerContext } from '../core/feature';
import { updateMember } from '../core/members';
import { membershipRef } from './records';
import { refreshRoster } from './refreshRosters';

interface Choice {
  groupId: string;
  hidden: boolean;
  chosenAt: number;
}

/** False if the choice changed nothing, because a later one stands or the membership has ended. */
export async function hideProgress(
  { db, now }: ServerContext,
  uid: string,
  { groupId, hidden, chosenAt }: Choice,
) {
  const isTaken = await db.runTransaction(async transaction => {
    const ref = membershipRef(db, groupId, uid);
    const membership = await readDoc(ref, transaction);
    if (!membership || chosenAt < lastChosenAt(membership.chosenAt, ['hidden'], now())) {
      return false;
    }
    transaction.update(ref, new FieldPath('chosenAt', 'hidden'), chosenAt);
    updateMember(db, transaction, uid, {
      hiddenGroupIds: hidden ? FieldValue.arrayUnion(groupId) : FieldValue.arrayRemove(groupId),
    });
    return true;
  });
  await refreshRoster(db, groupId, uid);
  return isTaken;
}
