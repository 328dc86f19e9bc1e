import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { storedEntry } from '../../functions/src/groups/records';
import { createGroup, joinGroup } from '../../libs/domain/groups/endpoints';
import { rosterEntryOf } from '../../libs/domain/groups/roster';
import { EMPTY_HISTORY } from '../../libs/domain/history';

/** A group that its first member created and the rest joined. */
export async function groupOf(server, [owner, ...others], name = 'Evening circle') {
  const group = await server.call(owner.uid, createGroup, { requestId: randomUUID(), name });
  for (const { uid } of others) {
    await server.call(uid, joinGroup, { code: group.inviteCode });
  }
  return group;
}

/** Seats `count` more members, who have no login, in one commit. Gives their ids. */
export async function fillGroup({ db, now }, groupId, count) {
  const batch = db.batch();
  const joinedAt = Timestamp.fromMillis(now());
  const roster = {};
  for (let seat = 1; seat <= count; seat++) {
    const uid = randomUUID().replace(/-/g, '');
    const member = { displayName: `Member ${seat}`, timeZone: 'UTC' };
    roster[uid] = storedEntry(rosterEntryOf(member, EMPTY_HISTORY));
    batch.set(db.doc(`users/${uid}`), { ...member, createdAt: joinedAt, groupIds: [groupId] });
    batch.set(db.doc(`groupMembers/${groupId}_${uid}`), {
      groupId,
      userId: uid,
      joinedAt,
      entry: roster[uid],
    });
  }
  await batch.set(db.doc(`groups/${groupId}`), { roster }, { merge: true }).commit();
  return Object.keys(roster);
}

/** Runs the roster trigger, as Firestore would if the member's streak left a signal. */
export async function deliverRosterSignal(server, uid) {
  if (await server.read(`rosterSignals/${uid}`)) {
    const { functions } = server.features.find(feature => feature.functions?.onRosterSignal);
    await functions.onRosterSignal.run({ params: { uid } });
  }
}
