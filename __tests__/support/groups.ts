import { randomUUID } from 'node:crypto';
import { docOf } from '../../functions/src/core/collections';
import { groupRef, membershipRef } from '../../functions/src/groups/records';
import { createGroup, getGroups, joinGroup } from '../../libs/domain/groups/endpoints';
import { rosterEntryOf } from '../../libs/domain/groups/roster';
import { EMPTY_HISTORY } from '../../libs/domain/history';
import { users } from '../../libs/domain/member';

/** A group that its first member created and the rest joined. */
export async function groupOf(server, [owner, ...others], name = 'Evening circle') {
  const group = await server.call(owner.uid, createGroup, { requestId: randomUUID(), name });
  for (const { uid } of others) {
    await server.call(uid, joinGroup, { code: group.inviteCode });
  }
  return group;
}

/** The group as this member is sent it, if they are. */
export const viewOf = async (server, { uid }, { id }) =>
  (await server.call(uid, getGroups, { groupIds: [id] }))[0];

/** Adds `count` more members, who have no login, in one commit. Gives their ids. */
export async function fillGroup({ db, now }, groupId, count) {
  const batch = db.batch();
  const joinedAt = now();
  const roster = {};
  for (let number = 1; number <= count; number++) {
    const uid = randomUUID().replace(/-/g, '');
    const member = { displayName: `Member ${number}`, timeZone: 'UTC' };
    roster[uid] = rosterEntryOf(member, EMPTY_HISTORY);
    batch.set(docOf(db, users, uid), { ...member, createdAt: joinedAt, groupIds: [groupId] });
    batch.set(membershipRef(db, groupId, uid), {
      groupId,
      userId: uid,
      joinedAt,
      entry: roster[uid],
    });
  }
  await batch.set(groupRef(db, groupId), { roster }, { merge: true }).commit();
  return Object.keys(roster);
}

/** Gives what runs the roster trigger, as Firestore would if the member's streak left a signal. */
export async function rosterTriggerOf(server, uid) {
  const after = await server.db.doc(`rosterSignals/${uid}`).get();
  const { functions } = server.features.find(feature => feature.functions?.onRosterSignal);
  return () =>
    after.exists && functions.onRosterSignal.run({ params: { id: uid }, data: { after } });
}

export const deliverRosterSignal = async (server, uid) => (await rosterTriggerOf(server, uid))();
