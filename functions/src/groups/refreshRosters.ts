import { isDeepStrictEqual } from 'node:util';
import type { Firestore } from 'firebase-admin/firestore';
import { rosterEntryOf } from '../../../libs/domain/groups/roster';
import { fromStored } from '../../../libs/domain/stored';
import { readMember } from '../core/members';
import { readHistory } from '../streak/readHistory';
import { groupIdsOf, groupRef, membershipRef, rosterField, storedEntry } from './records';

/**
 * Only the membership is locked. That puts this run in order with a removal and with other runs
 * for the same member, while a wait for a busy group holds nothing that their streak needs.
 */
function refreshRoster(db: Firestore, groupId: string, uid: string) {
  return db.runTransaction(async transaction => {
    const membership = await transaction.get(membershipRef(db, groupId, uid));
    const [member, history] = await Promise.all([readMember(db, uid), readHistory(db, uid)]);
    if (!membership.exists || !member) {
      return;
    }
    const entry = rosterEntryOf(member, history);
    if (!isDeepStrictEqual(entry, fromStored(membership.get('entry')))) {
      transaction.update(membership.ref, { entry: storedEntry(entry) });
      transaction.update(groupRef(db, groupId), rosterField(uid), storedEntry(entry));
    }
  });
}

/** Brings a member's line in each of their groups up to date. Safe to run late, twice or out of order. */
export async function refreshRosters(db: Firestore, uid: string) {
  const groupIds = await groupIdsOf(db, uid);
  await Promise.all(groupIds.map(groupId => refreshRoster(db, groupId, uid)));
}
