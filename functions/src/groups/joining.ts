import { createHash } from 'node:crypto';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { GroupSummary, InvitationPreview } from '../../../libs/domain/groups/endpoints';
import { MAX_GROUP_MEMBERS, MAX_GROUPS_EACH, type Group } from '../../../libs/domain/groups/group';
import { rosterEntryOf } from '../../../libs/domain/groups/roster';
import { refused } from '../../../libs/ports/errors';
import type { ServerContext } from '../core/feature';
import { readHistory, readMember, updateMember } from '../core/members';
import { lookUpCode } from './guesses';
import { assertOwner } from './owning';
import { groupRef, membershipRef, unusedCode, updateGroup, withGroup } from './records';

const summaryOf = ({ roster: _roster, ...summary }: Group): GroupSummary => summary;

/** Writes the membership and the member's `groupIds`. Returns the entry to add to the group's roster. */
async function addMembership(
  { db, now }: ServerContext,
  transaction: Transaction,
  groupId: string,
  uid: string,
) {
  const [member, history] = await Promise.all([
    readMember(db, uid, transaction),
    readHistory(db, uid, transaction),
  ]);
  if (!member) {
    throw refused('noAccount');
  }
  if (member.groupIds.length >= MAX_GROUPS_EACH) {
    throw refused('tooManyGroups');
  }
  const entry = rosterEntryOf(member, history);
  updateMember(db, transaction, uid, { groupIds: FieldValue.arrayUnion(groupId) });
  transaction.set(membershipRef(db, groupId, uid), {
    groupId,
    userId: uid,
    joinedAt: now(),
    entry,
    chosenAt: {},
  });
  return entry;
}

export async function create(context: ServerContext, uid: string, requestId: string, name: string) {
  const { db, now } = context;
  // Access to posts rests on group ids, so no client gets to choose one.
  const id = createHash('sha256').update(`${uid}/${requestId}`).digest('hex').slice(0, 32);
  const inviteCode = await unusedCode(db);
  return withGroup(db, id, async (transaction, existing) => {
    if (existing) {
      assertOwner(existing, uid);
      // The name may have been corrected between two tries.
      updateGroup(db, transaction, id, { name });
      return summaryOf({ ...existing, name });
    }
    const entry = await addMembership(context, transaction, id, uid);
    const group = {
      id,
      name,
      ownerId: uid,
      inviteCode,
      createdAt: now(),
      roster: { [uid]: entry },
    };
    transaction.create(groupRef(db, id), group);
    return summaryOf(group);
  });
}

export async function preview(
  context: ServerContext,
  uid: string,
  code: string,
): Promise<InvitationPreview> {
  const { id, name, ownerId, roster } = await lookUpCode(context, uid, code);
  return {
    name,
    ownerName: roster[ownerId]?.displayName ?? '',
    memberCount: Object.keys(roster).length,
    joinedId: Object.hasOwn(roster, uid) ? id : null,
  };
}

export async function join(context: ServerContext, uid: string, code: string) {
  const { db } = context;
  const { id } = await lookUpCode(context, uid, code);
  return withGroup(db, id, async (transaction, group) => {
    if (group?.inviteCode !== code) {
      throw refused('groupNotFound');
    }
    if (Object.hasOwn(group.roster, uid)) {
      return summaryOf(group);
    }
    if ((await readMember(db, uid))?.blockedIds.includes(group.ownerId)) {
      throw refused('ownerBlocked');
    }
    if (Object.keys(group.roster).length >= MAX_GROUP_MEMBERS) {
      throw refused('groupFull');
    }
    const entry = await addMembership(context, transaction, id, uid);
    updateGroup(db, transaction, id, { [`roster.${uid}`]: entry });
    return summaryOf(group);
  });
}
