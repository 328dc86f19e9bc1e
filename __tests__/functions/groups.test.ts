import { range } from '../../dev/sample/members';
import { createApi } from '../../functions/src/core/api';
import { groupsFeature } from '../../functions/src/groups';
import {
  createGroup,
  deleteGroup,
  joinGroup,
  leaveGroup,
  removeGroupMember,
  renewInviteCode,
} from '../../libs/domain/groups/endpoints';
import { formatInviteCode } from '../../libs/domain/groups/inviteCode';
import { HOUR_MS } from '../../libs/domain/localDate';
import { deliverRosterSignal, fillGroup, groupOf } from '../support/groups';
import { testServer } from '../support/server';

const server = testServer();
const WRONG = { code: '22222222' };

const members = count => Promise.all(range(1, count).map(() => server.member()));
const join = ({ uid }, { inviteCode }) => server.call(uid, joinGroup, { code: inviteCode });
const expectRefusal = (call, reason) =>
  expect(call).rejects.toMatchObject({ failure: 'refused', reason });
const reasons = async calls =>
  (await Promise.allSettled(calls))
    .map(outcome => outcome.reason?.reason ?? outcome.reason?.message ?? 'ok')
    .sort();

/** The roster, the memberships and `users.groupIds` must always name the same people. */
async function expectSeated({ id }, expected) {
  const users = await server.db.collection('users').where('groupIds', 'array-contains', id).get();
  const memberships = await server.db.collection('groupMembers').where('groupId', '==', id).get();
  const roster = Object.keys((await server.read(`groups/${id}`))?.roster ?? {}).sort();
  expect(users.docs.map(user => user.id).sort()).toEqual(roster);
  expect(memberships.docs.map(membership => membership.get('userId')).sort()).toEqual(roster);
  if (typeof expected === 'number') {
    expect(roster).toHaveLength(expected);
  } else {
    expect(roster).toEqual(expected.map(member => member.uid).sort());
  }
}

describe('creating', () => {
  const create = ({ uid }, name, requestId = 'first') =>
    server.call(uid, createGroup, { requestId, name });

  test('a retry makes no second group, and nobody else’s request reaches it', async () => {
    const [ana, ben] = await members(2);
    const group = await create(ana, '  Evening \n circle ');
    expect(group).toMatchObject({ name: 'Evening circle', ownerId: ana.uid });
    expect(await create(ana, 'Evening circle')).toEqual(group);
    expect((await create(ben, 'Taken over')).id).not.toBe(group.id);
    expect((await server.read(`users/${ana.uid}`)).groupIds).toEqual([group.id]);
    await expectSeated(group, [ana]);
  });

  test('a name has 3 to 40 characters', async () => {
    const ana = await server.member();
    for (const name of ['ab', ' a  ', 'x'.repeat(41)]) {
      await expectRefusal(create(ana, name), 'invalidInput');
    }
    for (const name of ['祈祷会', '🙏'.repeat(40)]) {
      expect(await create(ana, name)).toMatchObject({ name });
    }
  });

  test('a member is in 20 groups at most', async () => {
    const ana = await server.member({ groupIds: range(1, 19).map(String) });
    await create(ana, 'The twentieth');
    await expectRefusal(create(ana, 'One more', 'second'), 'tooManyGroups');
    await expectRefusal(join(ana, await groupOf(server, await members(1))), 'tooManyGroups');
  });
});

describe('joining', () => {
  test('a code works however it is typed, and twice is the same as once', async () => {
    const [ana, ben] = await members(2);
    const group = await groupOf(server, [ana]);
    const joined = await join(ben, {
      inviteCode: ` ${formatInviteCode(group.inviteCode).toLowerCase()} `,
    });
    expect(await join(ben, group)).toEqual(joined);
    await expectSeated(group, [ana, ben]);
  });

  test('joins at the same moment stop at exactly 200, and a full group can be deleted', async () => {
    const [owner, ...hopeful] = await members(6);
    const group = await groupOf(server, [owner]);
    await fillGroup(server, group.id, 197);
    expect(await reasons(hopeful.map(member => join(member, group)))).toEqual([
      'groupFull',
      'groupFull',
      'groupFull',
      'ok',
      'ok',
    ]);
    await expectSeated(group, 200);

    await server.call(owner.uid, deleteGroup, { groupId: group.id });
    await expectSeated(group, []);
  });

  test('ten misses stop a member for the hour, on every instance, whatever they got right between', async () => {
    server.setTime(Date.now());
    const [ana, ben, cleo] = await members(3);
    const [group, own] = [await groupOf(server, [ana]), await groupOf(server, [ben])];
    for (let miss = 0; miss < 10; miss++) {
      await join(ben, own);
      const instance = createApi(server, groupsFeature(server).handlers);
      const request = { endpoint: joinGroup.name, uid: ben.uid, input: WRONG };
      await expectRefusal(instance(request, { uid: ben.uid, token: {} }), 'groupNotFound');
    }
    await expectRefusal(join(ben, group), 'tooManyGuesses');
    await join(cleo, group);

    server.setTime(server.now() + HOUR_MS);
    await join(ben, group);
    await expectSeated(group, [ana, ben, cleo]);
  });

  test('a burst of guesses gets no more answers than a slow run', async () => {
    server.setTime(Date.now());
    const { uid } = await server.member();
    const answers = await reasons(range(1, 16).map(() => server.call(uid, joinGroup, WRONG)));
    expect(answers.filter(reason => reason === 'tooManyGuesses').length).toBeGreaterThanOrEqual(6);
  });

  test('a block between a newcomer and the owner keeps them apart', async () => {
    const [owner, blocked] = await members(2);
    const blocker = await server.member({ blockedIds: [owner.uid] });
    await server.db.doc(`users/${owner.uid}`).update({ blockedIds: [blocked.uid] });
    const group = await groupOf(server, [owner]);
    await expectRefusal(join(blocked, group), 'groupNotFound');
    await expectRefusal(join(blocker, group), 'ownerBlocked');
    await expectSeated(group, [owner]);
  });
});

describe('a group of three', () => {
  let owner, ben, cleo, group, groupId;

  beforeEach(async () => {
    [owner, ben, cleo] = await members(3);
    group = await groupOf(server, [owner, ben, cleo]);
    groupId = group.id;
  });

  test('only the owner removes, renews or deletes', async () => {
    for (const { uid } of [ben, await server.member()]) {
      for (const endpoint of [removeGroupMember, renewInviteCode, deleteGroup]) {
        await expectRefusal(
          server.call(uid, endpoint, { groupId, memberId: cleo.uid }),
          'notGroupOwner',
        );
      }
    }
    await expectRefusal(
      server.call(owner.uid, removeGroupMember, { groupId, memberId: owner.uid }),
      'invalidInput',
    );
    await expectSeated(group, [owner, ben, cleo]);
  });

  test('a removed member’s code is dead', async () => {
    await server.call(owner.uid, removeGroupMember, { groupId, memberId: ben.uid });
    await expectRefusal(join(ben, group), 'groupNotFound');
    await expectSeated(group, [owner, cleo]);
  });

  test('a new code replaces the old one and keeps everyone', async () => {
    const dara = await server.member();
    await server.call(owner.uid, renewInviteCode, { groupId });
    await expectRefusal(join(dara, group), 'groupNotFound');
    await join(dara, await server.read(`groups/${groupId}`));
    await expectSeated(group, [owner, ben, cleo, dara]);
  });

  test('leaving is safe to repeat', async () => {
    await server.call(ben.uid, leaveGroup, { groupId });
    await server.call(ben.uid, leaveGroup, { groupId });
    await expectSeated(group, [owner, cleo]);
  });

  test.each([leaveGroup, deleteGroup])('the owner’s $name ends it for everyone', async endpoint => {
    await server.call(owner.uid, endpoint, { groupId });
    await server.call(owner.uid, endpoint, { groupId });
    expect(await server.read(`groups/${groupId}`)).toBeNull();
    await expectSeated(group, []);
    await expectRefusal(join(ben, group), 'groupNotFound');
  });

  test('an erased member leaves no trace, and takes the groups that they own', async () => {
    const owned = await groupOf(server, [ben, cleo]);
    await server.pray(ben.uid);
    await server.db.doc(`users/${ben.uid}`).delete();
    await deliverRosterSignal(server, ben.uid);
    const feature = groupsFeature(server);
    await feature.erase(ben.uid);
    await feature.erase(ben.uid);
    await feature.functions.onRosterSignal.run({ params: { id: ben.uid } });

    await expectSeated(group, [owner, cleo]);
    await expectSeated(owned, []);
    for (const name of ['groups', 'groupMembers', 'rosterSignals']) {
      const { docs } = await server.db.collection(name).get();
      expect(JSON.stringify(docs.map(one => [one.id, one.data()]))).not.toContain(ben.uid);
    }
  });
});
