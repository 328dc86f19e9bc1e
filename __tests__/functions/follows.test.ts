import { makeFollower } from '../../dev/sample/social';
import {
  answerRequest,
  getProfile,
  listPeople,
  MAX_BLOCKED,
  removeFollower,
  setBlocked,
  setFollowing,
} from '../../libs/domain/community/people';
import { DAY_MS } from '../../libs/domain/localDate';
import { activityOf, feedOf, shareReflection } from '../support/community';
import { testServer } from '../support/server';

const server = testServer();

const members = (...sketches) => Promise.all(sketches.map(server.member));
const follow = (from, to, following = true) =>
  server.call(from.uid, setFollowing, { uid: to.uid, following });
const answer = (by, to, accept) => server.call(by.uid, answerRequest, { uid: to.uid, accept });
const block = (by, whom, blocked = true) =>
  server.call(by.uid, setBlocked, { uid: whom.uid, blocked });
const profile = (viewer, { uid }) => server.call(viewer.uid, getProfile, { uid });
const listed = async ({ uid }, list) =>
  (await server.call(uid, listPeople, { list, from: null })).people.map(one => one.uid);
const followDocument = (from, to) => server.db.doc(`follows/${from.uid}_${to.uid}`).get();

test('a private member shows only a name until they accept, and then their recent posts arrive', async () => {
  const [ana, bea] = await members(
    {},
    { displayName: 'Bea', tradition: 'islam', prayedDaysAgo: [1, 2] },
  );
  expect(await follow(ana, bea)).toBe('pending');
  await answer(ana, bea, true);
  expect(await profile(ana, bea)).toEqual({
    uid: bea.uid,
    displayName: 'Bea',
    status: 'pending',
    isPrivate: true,
    incoming: 'none',
    practice: null,
  });
  expect(await feedOf(server, ana)).toEqual([]);
  expect(await listed(bea, 'requests')).toEqual([ana.uid]);

  await answer(bea, ana, true);
  await answer(bea, ana, true);
  expect(await follow(ana, bea)).toBe('accepted');
  expect(await profile(ana, bea)).toMatchObject({
    practice: { tradition: 'islam', streak: 2, longest: 2 },
  });
  expect(await feedOf(server, ana)).toEqual([bea.uid]);
  expect(await listed(bea, 'requests')).toEqual([]);
  expect(await listed(bea, 'followers')).toEqual([ana.uid]);
  expect(await listed(ana, 'following')).toEqual([bea.uid]);
  expect(await activityOf(server, ana)).toMatchObject([{ kind: 'accepted', actorName: 'Bea' }]);
  expect(await activityOf(server, bea)).toMatchObject([{ kind: 'follower' }]);
});

test('a cancelled request leaves Activity and can no longer be accepted', async () => {
  const [ana, bea] = await members({}, {});
  await follow(ana, bea);
  await follow(ana, bea, false);
  expect(await activityOf(server, bea)).toEqual([]);
  await answer(bea, ana, true);
  expect(await listed(bea, 'followers')).toEqual([]);
});

test.each([
  ['declined', (bea, ana) => answer(bea, ana, false)],
  ['blocked', (bea, ana) => block(bea, ana)],
])('someone who was %s cannot tell it from waiting', async (_how, turnAway) => {
  const [ana, bea] = await members({}, {});
  const seenByAna = async () => [
    await follow(ana, bea),
    (await followDocument(ana, bea)).updateTime,
    await profile(ana, bea),
  ];
  const waiting = await seenByAna();
  await turnAway(bea, ana);
  expect(await seenByAna()).toEqual(waiting);
  expect(await listed(bea, 'requests')).toEqual([]);
  expect(await activityOf(server, bea)).toEqual([]);
});

test('a block ends both follows, and makes a public member look private', async () => {
  const [ana, bea] = await members({ isPrivate: false }, { isPrivate: false });
  await Promise.all([shareReflection(server, ana), shareReflection(server, bea)]);
  expect([await follow(ana, bea), await follow(bea, ana)]).toEqual(['accepted', 'accepted']);

  await block(bea, ana);
  expect([await feedOf(server, ana), await feedOf(server, bea)]).toEqual([[], []]);
  expect(await profile(ana, bea)).toMatchObject({ isPrivate: true, practice: null });
  expect(await profile(bea, ana)).toMatchObject({ practice: null });
  expect(await follow(ana, bea)).toBe('pending');
  expect(await activityOf(server, bea)).toEqual([]);
  expect(await activityOf(server, ana)).toEqual([]);
  await expect(follow(bea, ana)).rejects.toThrow('cannotFollow');
  expect(await listed(bea, 'blocked')).toEqual([ana.uid]);

  await block(bea, ana, false);
  expect(await listed(bea, 'followers')).toEqual([]);
  expect(await follow(ana, bea)).toBe('accepted');
});

test('a group mate sees a private profile for as long as they share the group', async () => {
  const [ana, bea] = await members({ groupIds: ['choir'] }, { groupIds: ['choir'] });
  expect((await profile(ana, bea)).practice).not.toBeNull();
  await server.db.doc(`users/${ana.uid}`).update({ hiddenGroupIds: ['choir'] });
  expect(await profile(bea, ana)).toMatchObject({ practice: null });
  await server.db.doc(`users/${ana.uid}`).update({ groupIds: [] });
  expect(await profile(ana, bea)).toMatchObject({ practice: null });
});

test('a removed follower loses old posts and gets no new ones', async () => {
  const [ana, bea] = await members({}, {});
  await makeFollower(server, ana.uid, bea.uid);
  await shareReflection(server, bea);
  await server.call(bea.uid, removeFollower, { uid: ana.uid });
  await shareReflection(server, bea);
  expect(await feedOf(server, ana)).toEqual([]);
});

test('a long list comes in pages, with nobody lost or repeated', async () => {
  const others = (await members(...Array(23).fill({}))).map(({ uid }) => uid).sort();
  const [followed, wary] = await members({ isPrivate: false }, { blockedIds: others });
  for (const uid of others) {
    await follow({ uid }, followed);
  }
  for (const [{ uid }, list] of [
    [followed, 'followers'],
    [wary, 'blocked'],
  ]) {
    const first = await server.call(uid, listPeople, { list, from: null });
    const second = await server.call(uid, listPeople, { list, from: first.next });
    expect([...first.people, ...second.people].map(one => one.uid)).toEqual(others);
    expect([first.people.length, second.next]).toEqual([20, null]);
  }
});

test('oneself, a missing member and a full block list are refused', async () => {
  const [ana, bea] = await members(
    { blockedIds: Array.from({ length: MAX_BLOCKED }, (_, index) => `id${index}`) },
    {},
  );
  await expect(follow(ana, ana)).rejects.toThrow('cannotFollow');
  await expect(follow(ana, { uid: 'nobody' })).rejects.toThrow('cannotFollow');
  await expect(follow(ana, { uid: 'users/bea' })).rejects.toThrow('invalidInput');
  await expect(block(bea, bea)).rejects.toThrow('personNotFound');
  await expect(block(ana, bea)).rejects.toThrow('tooManyBlocked');
  expect(await profile(ana, { uid: 'nobody' })).toBeNull();
});

test('after a decline, asking again looks the same but reaches nobody for a week', async () => {
  const [ana, bea] = await members({}, {});
  const askAgain = () => follow(ana, bea, false).then(() => follow(ana, bea));
  await follow(ana, bea);
  await answer(bea, ana, false);
  expect(await askAgain()).toBe('pending');
  expect([await listed(bea, 'requests'), await activityOf(server, bea)]).toEqual([[], []]);

  server.setTime(Date.now() + 8 * DAY_MS);
  await askAgain();
  expect(await listed(bea, 'requests')).toEqual([ana.uid]);
});

test('turning public accepts the requests that wait, and not those that were declined', async () => {
  const [ana, declined, bea] = await members({}, {}, {});
  await follow(ana, bea);
  await follow(declined, bea);
  await answer(bea, declined, false);
  await server.changeMember(bea.uid, { isPrivate: false });
  expect([await listed(bea, 'followers'), await listed(bea, 'requests')]).toEqual([[ana.uid], []]);
});

test('cancelling a request that has just been accepted leaves the follow', async () => {
  const [ana, bea] = await members({}, {});
  await makeFollower(server, ana.uid, bea.uid);
  const cancel = { uid: bea.uid, following: false, requestOnly: true };
  expect(await server.call(ana.uid, setFollowing, cancel)).toBe('accepted');
  expect(await feedOf(server, ana)).toEqual([bea.uid]);
});
