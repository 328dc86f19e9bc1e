import { readDoc } from '../../functions/src/core/collections';
import { groupsFeature } from '../../functions/src/groups';
import { groupRef } from '../../functions/src/groups/records';
import { deleteGroup, removeGroupMember } from '../../libs/domain/groups/endpoints';
import { membersAt, tallyOf } from '../../libs/domain/groups/roster';
import { openDay } from '../../libs/domain/openDay';
import { deliverRosterSignal, fillGroup, groupOf } from '../support/groups';
import { testServer } from '../support/server';

const server = testServer();
let owner, ben, group;

async function matesOf({ id }) {
  const { roster } = await readDoc(groupRef(server.db, id));
  return membersAt(roster, server.now(), []);
}

const lineOf = async ({ uid }, within = group) =>
  (await matesOf(within)).find(mate => mate.uid === uid);

beforeEach(async () => {
  server.setTime('2026-06-20T12:00Z');
  owner = await server.member();
  ben = await server.member({ displayName: 'Ben', prayedDaysAgo: [1, 2] });
  group = await groupOf(server, [owner, ben]);
});

test('a prayer reaches each of the member’s groups, and a second delivery writes nothing', async () => {
  const other = await groupOf(server, [ben]);
  expect(await lineOf(ben)).toMatchObject({ status: 'notYet', streak: 2 });
  await server.pray(ben.uid);
  await deliverRosterSignal(server, ben.uid);
  expect(await lineOf(ben)).toMatchObject({ status: 'prayedToday', streak: 3 });
  expect(await lineOf(ben, other)).toMatchObject({ status: 'prayedToday', streak: 3 });

  const lastWrite = async () => (await server.db.doc(`groups/${group.id}`).get()).updateTime;
  const before = await lastWrite();
  await deliverRosterSignal(server, ben.uid);
  expect(await lastWrite()).toEqual(before);
});

test('a roster tells a name and a streak, and no zone, tradition or history', async () => {
  const { roster } = await server.read(`groups/${group.id}`);
  expect(Object.keys(roster[ben.uid]).sort()).toEqual([
    'displayName',
    'prayedUntil',
    'streak',
    'streakUntil',
  ]);
});

test('a grace day keeps the streak that the group sees', async () => {
  const cleo = await server.member({ premium: true, prayedDaysAgo: [2, 3, 4] });
  const hers = await groupOf(server, [cleo]);
  expect(await lineOf(cleo, hers)).toMatchObject({ streak: 0 });
  await server.call(cleo.uid, openDay);
  await deliverRosterSignal(server, cleo.uid);
  expect(await lineOf(cleo, hers)).toMatchObject({ status: 'notYet', streak: 4 });
});

test('a new name or zone shows, and a late trigger does not bring back the old', async () => {
  await server.pray(ben.uid);
  await server.changeMember(ben.uid, { displayName: 'Benedict' });
  expect(await lineOf(ben)).toMatchObject({ displayName: 'Benedict', status: 'prayedToday' });
  await server.changeMember(ben.uid, { timeZone: 'Pacific/Kiritimati' });
  await groupsFeature(server).onMemberChange({
    uid: ben.uid,
    before: { displayName: 'B' },
    after: { displayName: 'Ben' },
  });
  expect(await lineOf(ben)).toMatchObject({ displayName: 'Benedict', status: 'notYet', streak: 3 });
});

test('a prayer on its way does not put a removed member back', async () => {
  await server.pray(ben.uid);
  await Promise.all([
    deliverRosterSignal(server, ben.uid),
    server.call(owner.uid, removeGroupMember, { groupId: group.id, memberId: ben.uid }),
  ]);
  await deliverRosterSignal(server, ben.uid);
  expect(await lineOf(ben)).toBeUndefined();
});

test('a deleted group stays deleted and costs no streak, even if a member’s record still names it', async () => {
  await server.call(owner.uid, deleteGroup, { groupId: group.id });
  await server.db.doc(`users/${ben.uid}`).update({ groupIds: [group.id] });
  await server.pray(ben.uid);
  await deliverRosterSignal(server, ben.uid);
  expect(await server.read(`streaks/${ben.uid}`)).toMatchObject({ current: 3 });
  expect(await server.read(`groups/${group.id}`)).toBeNull();
});

test('a streak does not wait for a busy group, even behind its own last roster update', async () => {
  await server.pray(ben.uid, '2026-06-17T12:00Z');
  let waiting;
  await server.db.runTransaction(
    async transaction => {
      await transaction.get(server.db.doc(`groups/${group.id}`));
      waiting = deliverRosterSignal(server, ben.uid);
      await server.pray(ben.uid);
      expect(await server.read(`streaks/${ben.uid}`)).toMatchObject({ current: 4 });
      expect(await lineOf(ben)).toMatchObject({ streak: 2 });
    },
    { maxAttempts: 1 },
  );
  await waiting;
  await deliverRosterSignal(server, ben.uid);
  expect(await lineOf(ben)).toMatchObject({ streak: 4 });
});

test('200 people praying at once all keep their streak and all show', async () => {
  const uids = [owner.uid, ben.uid, ...(await fillGroup(server, group.id, 198))];
  await Promise.all(uids.map(uid => server.pray(uid).then(() => deliverRosterSignal(server, uid))));
  const streaks = await server.db.getAll(...uids.map(uid => server.db.doc(`streaks/${uid}`)));
  expect(streaks.filter(streak => streak.get('lastDate') === '2026-06-20')).toHaveLength(200);
  expect(tallyOf(await matesOf(group))).toEqual({ prayed: 200, total: 200 });
});
