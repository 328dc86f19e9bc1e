import { isDeepStrictEqual } from 'node:util';
import type { Firestore } from 'firebase-admin/firestore';
import { groups } from '../../../libs/domain/groups/group';
import { rosterEntryOf } from '../../../libs/domain/groups/roster';
import { readDoc, toUpdate } from '../core/collections';
import { signalGroup } from '../core/groupSignals';
import { readHistory, readMember } from '../core/members';
import { groupIdsOf, groupMembers, groupRef, membershipRef } from './records';

async function holdsAnyOf(db: Firestore, groupId: string, uids: string[]) {
  const group = uids.length > 0 && (await readDoc(groupRef(db, groupId)));
  return !!group && uids.some(uid => Object.hasOwn(group.roster, uid));
}

/**
 * Locks only the membership, which is enough to order this with a removal or another refresh. The
 * member and streak are read without a lock, so waiting for a busy group never delays a prayer.
 */
export function refreshRoster(db: Firestore, groupId: string, uid: string) {
  return db.runTransaction(async transaction => {
    const ref = membershipRef(db, groupId, uid);
    const membership = await readDoc(ref, transaction);
    const [member, history] = await Promise.all([readMember(db, uid), readHistory(db, uid)]);
    if (!membership || !member) {
      return;
    }
    const entry = member.hiddenGroupIds.includes(groupId)
      ? { displayName: member.displayName }
      : rosterEntryOf(member, history);
    if (isDeepStrictEqual(entry, membership.entry)) {
      return;
    }
    transaction.update(ref, toUpdate(groupMembers, { entry }));
    transaction.update(groupRef(db, groupId), toUpdate(groups, { [`roster.${uid}`]: entry }));
    // Everyone hears the signal, so it would tell a blocked group mate the minute of each prayer.
    const isProgress = 'streak' in entry && entry.displayName === membership.entry.displayName;
    if (!isProgress || !(await holdsAnyOf(db, groupId, member.blockedIds))) {
      signalGroup(db, transaction, groupId);
    }
  });
}

/** Updates a member's roster entry in each of their groups. Safe to run late, twice or out of order. */
export async function refreshRosters(db: Firestore, uid: string, known?: string[]) {
  const groupIds = known ?? (await groupIdsOf(db, uid));
  await Promise.all(groupIds.map(groupId => refreshRoster(db, groupId, uid)));
}
