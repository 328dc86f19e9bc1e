import { range } from '../../dev/sample/members';
import { getProfile } from '../../libs/domain/community/people';
import {
  createGroup,
  handOverGroup,
  joinGroup,
  leaveGroup,
  previewInvitation,
  renameGroup,
  setProgressHidden,
} from '../../libs/domain/groups/endpoints';
import { deliverRosterSignal, groupOf, viewOf } from '../support/groups';
import { testServer } from '../support/server';

const server = testServer();
let ana, ben, cleo, group, groupId;

const reasonFor = call =>
  call.then(
    () => 'ok',
    error => error.reason,
  );

beforeEach(async () => {
  server.setTime(Date.now());
  [ana, ben, cleo] = await Promise.all(
    ['Ana', 'Ben', 'Cleo'].map(displayName =>
      server.member({ displayName, prayedDaysAgo: [1, 2] }),
    ),
  );
  group = await groupOf(server, [ana, ben, cleo]);
  groupId = group.id;
});

test('a block, even one that no trigger has seen, leaves each only the other’s name', async () => {
  await server.db.doc(`users/${ben.uid}`).update({ blockedIds: [cleo.uid] });
  expect((await viewOf(server, cleo, group)).roster[ben.uid]).toEqual({ displayName: 'Ben' });
  expect((await viewOf(server, ben, group)).roster[cleo.uid]).toEqual({ displayName: 'Cleo' });
  expect((await viewOf(server, ana, group)).roster[ben.uid]).toMatchObject({ streak: 2 });
});

test('the shared signal does not tell a blocked member when their blocker prays', async () => {
  const signal = () => server.read(`groupSignals/${groupId}`);
  const pray = ({ uid }) => server.pray(uid).then(() => deliverRosterSignal(server, uid));
  await server.db.doc(`users/${ben.uid}`).update({ blockedIds: [cleo.uid] });
  await server.db.doc(`users/${ana.uid}`).update({ blockedIds: ['stranger'] });
  const { version } = await signal();
  await pray(ben);
  expect(await signal()).toEqual({ version });
  expect((await viewOf(server, ana, group)).roster[ben.uid]).toMatchObject({ streak: 3 });

  await pray(ana);
  await server.call(ben.uid, setProgressHidden, { groupId, hidden: true, chosenAt: server.now() });
  expect(await signal()).toEqual({ version: version + 2 });
});

test('joining again gives no roster', async () => {
  expect(await server.call(cleo.uid, joinGroup, { code: group.inviteCode })).not.toHaveProperty(
    'roster',
  );
});

test.each([joinGroup, previewInvitation])(
  '$name throttles a blocker’s code like a wrong one',
  async endpoint => {
    const [blocked, mistaken] = [await server.member(), await server.member()];
    await server.db.doc(`users/${ana.uid}`).update({ blockedIds: [blocked.uid] });
    for (const attempt of range(1, 12)) {
      const expected = attempt > 10 ? 'tooManyGuesses' : 'groupNotFound';
      expect(await reasonFor(server.call(mistaken.uid, endpoint, { code: '22222222' }))).toBe(
        expected,
      );
      expect(await reasonFor(server.call(blocked.uid, endpoint, { code: group.inviteCode }))).toBe(
        expected,
      );
    }
  },
);

test('a preview names the group and joins nothing', async () => {
  const dara = await server.member();
  expect(await server.call(dara.uid, previewInvitation, { code: group.inviteCode })).toEqual({
    name: 'Evening circle',
    ownerName: 'Ana',
    memberCount: 3,
    joinedId: null,
  });
  expect(await viewOf(server, dara, group)).toBeUndefined();
});

describe('hidden progress', () => {
  const hide = (hidden, chosenAt) =>
    server.call(ben.uid, setProgressHidden, { groupId, hidden, chosenAt });

  test('is hidden from that group alone, until a later choice shows it', async () => {
    const other = await groupOf(server, [ben, cleo]);
    await hide(true, 2);
    await hide(false, 1);
    await server.pray(ben.uid);
    await deliverRosterSignal(server, ben.uid);
    expect((await viewOf(server, ana, group)).roster[ben.uid]).toEqual({ displayName: 'Ben' });
    expect((await viewOf(server, cleo, other)).roster[ben.uid]).toMatchObject({ streak: 3 });
    await hide(false, 3);
    expect((await viewOf(server, ana, group)).roster[ben.uid]).toMatchObject({ streak: 3 });
  });

  test('cannot be read on the profile instead', async () => {
    await hide(true, 1);
    expect(await server.call(ana.uid, getProfile, { uid: ben.uid })).toMatchObject({
      practice: null,
    });
  });
});

test('the owner renames and hands over, and then is a member like any other', async () => {
  const rename = ({ uid }) =>
    reasonFor(server.call(uid, renameGroup, { groupId, name: ' New  name ' }));
  const handOver = (from, to) =>
    reasonFor(server.call(from.uid, handOverGroup, { groupId, memberId: to.uid }));
  expect([await rename(ben), await handOver(ben, ben)]).toEqual(['notGroupOwner', 'notGroupOwner']);
  expect(await handOver(ana, await server.member())).toBe('notInGroup');
  expect([await rename(ana), await handOver(ana, ben), await handOver(ana, ben)]).toEqual([
    'ok',
    'ok',
    'ok',
  ]);
  expect(await rename(ana)).toBe('notGroupOwner');
  await server.call(ana.uid, leaveGroup, { groupId });
  expect(await viewOf(server, cleo, group)).toMatchObject({ name: 'New name', ownerId: ben.uid });
});

test('a founder who handed over cannot repeat the creation to rename it or learn its code', async () => {
  const create = () => server.call(ana.uid, createGroup, { requestId: 'same', name: 'Choir' });
  const { id, inviteCode } = await create();
  await server.call(ben.uid, joinGroup, { code: inviteCode });
  await server.call(ana.uid, handOverGroup, { groupId: id, memberId: ben.uid });
  expect(await reasonFor(create())).toBe('notGroupOwner');
});
