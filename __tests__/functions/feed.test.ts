import { serverCost } from '../../bench/support/serverCost';
import { range } from '../../dev/sample/members';
import { givePrayedPost, makeFollower } from '../../dev/sample/social';
import { communityFeature } from '../../functions/src/community';
import { syncFeeds } from '../../functions/src/community/feeds';
import { CHUNK_SIZE } from '../../functions/src/community/followRecords';
import { AUTHORS_PER_QUERY, completeFeed } from '../../libs/domain/community/feed';
import {
  answerRequest,
  searchPeople,
  setBlocked,
  setFollowing,
} from '../../libs/domain/community/people';
import { encouragementId, hourOf } from '../../libs/domain/community/post';
import { sendReport } from '../../libs/domain/community/report';
import { HOUR_MS } from '../../libs/domain/localDate';
import { ar } from '../../libs/localization/ar';
import { listReports, takeDown } from '../../scripts/moderation/actions';
import { suspend } from '../../scripts/moderation/members';
import { activityOf, encourage, feedOf, fillFeed, shareReflection } from '../support/community';
import { mentionsOf } from '../support/everyFeature';
import { ownedIn } from '../support/journal';
import { testServer } from '../support/server';

const server = testServer();

const pushesFor = ({ uid }) =>
  server.push.sent.filter(({ userId }) => userId === uid).map(({ payload }) => payload);

async function authorAndFollower(sketch) {
  const author = await server.member({ displayName: 'Bea', ...sketch });
  const follower = await server.member({ displayName: 'Ana' });
  await makeFollower(server, follower.uid, author.uid);
  return [author, follower];
}

test('only today’s prayer makes a post, once, with no minute, date or zone on it', async () => {
  server.setTime('2026-03-09T23:47:13Z');
  const { uid } = await server.member({ displayName: 'Bea', timeZone: 'Asia/Kathmandu' });
  await server.pray(uid, '2026-03-08T23:00Z');
  await server.pray(uid);
  await server.pray(uid);
  const posts = await ownedIn(server, 'feedPosts', { uid });
  expect(await Promise.all(posts.map(({ postId }) => server.read(`feedPosts/${postId}`)))).toEqual([
    {
      postId: expect.not.stringContaining('2026'),
      shareId: expect.not.stringContaining(uid),
      userId: uid,
      authorName: 'Bea',
      type: 'prayed',
      reflectionId: null,
      text: null,
      streak: 2,
      encourageCount: 0,
      createdAt: Date.parse('2026-03-09T23:00Z'),
      changedAt: Date.parse('2026-03-09T23:00Z'),
      expiresAt: Date.parse('2026-04-08T23:00Z'),
    },
  ]);
});

test('a post is fanned out only to those who had filled a query before they followed', async () => {
  const [author, light, heavy] = await Promise.all(range(1, 3).map(() => server.member()));
  await fillFeed(server, light, AUTHORS_PER_QUERY - 1);
  await fillFeed(server, heavy, AUTHORS_PER_QUERY);
  for (const { uid } of [light, heavy]) {
    await makeFollower(server, uid, author.uid);
  }
  const post = await server.read(`feedPosts/${(await givePrayedPost(server, author)).postId}`);
  expect((await serverCost(() => syncFeeds(server, null, post))).writes).toBe(1);

  for (const follower of [light, heavy]) {
    expect(await feedOf(server, follower)).toContain(author.uid);
    await server.call(follower.uid, setFollowing, { uid: author.uid, following: false });
    expect(await feedOf(server, follower)).not.toContain(author.uid);
  }
});

test('an encouragement of a prayer expires, and not before its post', async () => {
  const [author, follower] = await authorAndFollower();
  const key = await givePrayedPost(server, author);
  await encourage(server, follower, key);
  const given = await server.read(`encouragements/${encouragementId(key.shareId, follower.uid)}`);
  const post = await server.read(`feedPosts/${key.postId}`);
  expect(given.expiresAt).toBeGreaterThanOrEqual(post.expiresAt);
});

test('fan-out crosses chunks of followers, and is safe to run twice', async () => {
  const [author, latecomer] = await Promise.all([server.member(), server.member()]);
  const followerIds = range(1, CHUNK_SIZE).map(index => `follower${index}`);
  await server.db
    .collection('followerChunks')
    .add({ ownerId: author.uid, followerIds, size: CHUNK_SIZE });
  await fillFeed(server, latecomer, AUTHORS_PER_QUERY);
  await makeFollower(server, latecomer.uid, author.uid);
  const post = await shareReflection(server, author);
  await syncFeeds(server, null, await post.read());
  for (const uid of ['follower1', `follower${CHUNK_SIZE}`, latecomer.uid]) {
    const { authors } = await server.read(`feeds/${uid}`);
    expect(authors[author.uid].toMillis()).toBe(hourOf((await post.read()).createdAt));
  }
});

test('a withdrawn post keeps only its author and the hour, even once its reflection is deleted', async () => {
  server.setTime('2027-01-20T09:41Z');
  const [author, follower] = await authorAndFollower();
  const post = await shareReflection(server, author);
  await encourage(server, follower, post);
  await post.edit({ shared: false });
  await post.remove();
  expect(await server.read(`feedPosts/${post.postId}`)).toEqual({
    userId: author.uid,
    changedAt: Date.parse('2027-01-20T09:00Z'),
    expiresAt: Date.parse('2027-02-19T09:00Z'),
  });
});

test('a feed is built from version 1 follows, and loses the words of its takedowns', async () => {
  const [author, follower] = await authorAndFollower();
  await server.call(follower.uid, setFollowing, {
    uid: (await server.member()).uid,
    following: true,
  });
  const { postId, edit } = await shareReflection(server, author);
  await server.db.doc(`feedPosts/${postId}`).update({ takenDown: true });
  await server.db.doc(`feeds/${follower.uid}`).delete();
  await server.call(follower.uid, completeFeed);
  expect(await feedOf(server, follower)).toEqual([author.uid]);
  expect(await edit({ text: 'Back again' })).toBeNull();
  expect(Object.keys(await server.read(`feedPosts/${postId}`)).sort()).toEqual([
    'changedAt',
    'expiresAt',
    'userId',
  ]);
});

test('a feed that is built finds each author’s latest hour, however much another has posted', async () => {
  const [reader, busy, quiet, silent] = await Promise.all(range(1, 4).map(() => server.member()));
  await fillFeed(server, reader, AUTHORS_PER_QUERY);
  for (const [author, ...hours] of [[quiet, 1], [busy, 2, 3, 4], [silent]]) {
    await makeFollower(server, reader.uid, author.uid);
    for (const hour of hours) {
      await givePrayedPost({ ...server, now: () => hour * HOUR_MS }, author);
    }
  }
  await server.db.doc(`feeds/${reader.uid}`).delete();
  await server.call(reader.uid, completeFeed);
  const { authors } = await server.read(`feeds/${reader.uid}`);
  expect([busy, quiet, silent].map(({ uid }) => authors[uid].toMillis() / HOUR_MS)).toEqual([
    4, 1, 0,
  ]);
});

test('an edit keeps a post’s encouragements, and sharing it again does not', async () => {
  const [author, follower] = await authorAndFollower();
  const post = await shareReflection(server, author);
  await encourage(server, follower, post);
  expect(await post.edit({ text: 'Revised.' })).toMatchObject({
    text: 'Revised.',
    encourageCount: 1,
  });

  await post.edit({ shared: false });
  const again = await post.edit({ shared: true });
  await expect(encourage(server, follower, post)).rejects.toThrow('postNotFound');
  expect(await post.read()).toMatchObject({ encourageCount: 0 });
  expect(
    await server.read(`encouragements/${encouragementId(post.shareId, follower.uid)}`),
  ).toBeNull();
  expect(again.shareId).not.toBe(post.shareId);
});

test('an encouragement counts and notifies once, through doubled calls and second thoughts', async () => {
  const [author, follower] = await authorAndFollower();
  const post = await shareReflection(server, author);
  await Promise.all([encourage(server, follower, post), encourage(server, follower, post)]);
  await encourage(server, follower, post);
  expect(await post.read()).toMatchObject({ encourageCount: 1 });

  await encourage(server, follower, post, false);
  await encourage(server, follower, post, false);
  expect(await post.read()).toMatchObject({ encourageCount: 0 });
  expect((await activityOf(server, author))[0]).toMatchObject({ withdrawn: true });

  await encourage(server, follower, post);
  expect(await post.read()).toMatchObject({ encourageCount: 1 });
  expect(await activityOf(server, author)).toMatchObject([
    { kind: 'encouragedReflection', withdrawn: false },
    { kind: 'follower' },
  ]);
  expect(pushesFor(author)).toEqual([
    { kind: 'encouragement', title: 'Daywick', body: 'Ana encouraged you.' },
  ]);
});

test('an encouragement is pushed in the language of the phone that gets it', async () => {
  const [author, follower] = await authorAndFollower({ pushLanguage: 'ar' });
  await encourage(server, follower, await shareReflection(server, author));
  expect(pushesFor(author)[0].body).toContain(
    ar.system.encouraged.replace('{{name}}', '\u2068Ana\u2069'),
  );
});

test('nobody encourages their own post, or one that they may not see', async () => {
  const [author, follower] = await authorAndFollower();
  const post = await shareReflection(server, author);
  await server.call(author.uid, setBlocked, { uid: follower.uid, blocked: true });
  for (const member of [author, follower, await server.member()]) {
    await expect(encourage(server, member, post)).rejects.toThrow('postNotFound');
  }
  expect([await activityOf(server, author), pushesFor(author)]).toEqual([[], []]);
});

test('a new name reaches posts and other people’s Activity', async () => {
  const [author, follower] = await authorAndFollower();
  const post = await shareReflection(server, author);
  await server.changeMember(author.uid, { displayName: 'Beatrix' });
  expect(await post.read()).toMatchObject({ authorName: 'Beatrix' });
  expect(await activityOf(server, follower)).toMatchObject([{ actorName: 'Beatrix' }]);
});

test('a push token follows its phone to the next account', async () => {
  const [first, second] = await authorAndFollower({ pushToken: 'family-tablet' });
  await server.changeMember(second.uid, { pushToken: 'family-tablet' });
  expect(await server.read(`users/${first.uid}`)).toMatchObject({ pushToken: null });
  expect(await server.read(`users/${second.uid}`)).toMatchObject({ pushToken: 'family-tablet' });
});

test('a reported post is listed, taken down, and stays down through edits and sharing again', async () => {
  const [author, follower] = await authorAndFollower();
  const stranger = await server.member();
  const post = await shareReflection(server, author, 'Unkind\u202e words');
  const complaint = { uid: author.uid, postId: post.postId, reason: 'hate' };
  await expect(server.call(stranger.uid, sendReport, complaint)).rejects.toThrow('postNotFound');
  await server.call(follower.uid, sendReport, complaint);
  await post.edit({ text: 'Kind words' });
  expect(await listReports(server)).toContain('"Unkind\ufffd words"');

  await takeDown(server, post.postId);
  expect(await listReports(server)).not.toContain(post.postId);
  expect((await activityOf(server, author))[0]).toMatchObject({ kind: 'takedown' });
  for (const change of [{ text: 'Back again' }, { shared: false }, { shared: true }]) {
    expect(await post.edit(change)).toBeNull();
  }
  const stored = () => server.read(`feedPosts/${post.postId}`);
  // Whoever may read the author's posts can read this, so it looks like any withdrawal.
  expect(await stored()).toEqual({
    userId: author.uid,
    expiresAt: expect.any(Number),
    changedAt: expect.any(Number),
  });

  await suspend(server, author.uid);
  expect(await server.auth.getUser(author.uid)).toMatchObject({ disabled: true });
});

test('an erased member leaves no id, name, words or count behind, even after late triggers', async () => {
  const [leaver, friend] = await authorAndFollower({ displayName: 'Zebedee' });
  const [asked, asker, wary] = await Promise.all([
    server.member(),
    server.member(),
    server.member(),
  ]);
  await makeFollower(server, leaver.uid, friend.uid);
  await server.call(leaver.uid, setFollowing, { uid: asked.uid, following: true });
  await server.call(asker.uid, setFollowing, { uid: leaver.uid, following: true });
  await server.call(wary.uid, setBlocked, { uid: leaver.uid, blocked: true });
  const [own, theirs] = [
    await shareReflection(server, leaver, 'Farewell'),
    await shareReflection(server, friend),
  ];
  const asShared = await own.read();
  await encourage(server, leaver, theirs);
  await encourage(server, friend, own);
  await server.call(asked.uid, answerRequest, { uid: leaver.uid, accept: false });
  await server.call(leaver.uid, searchPeople, { typed: 'Ana' });
  await server.db.doc('feedItems/version1').set({ post: { authorId: leaver.uid } });
  await server.call(friend.uid, sendReport, {
    uid: leaver.uid,
    postId: own.postId,
    reason: 'other',
  });
  await server.call(leaver.uid, sendReport, { uid: wary.uid, postId: null, reason: 'other' });

  await server.db.doc(`users/${leaver.uid}`).delete();
  await server.db.doc(`profiles/${leaver.uid}`).delete();
  await communityFeature(server).erase(leaver.uid);
  expect(await theirs.read()).toMatchObject({ encourageCount: 0 });
  await communityFeature(server).erase(leaver.uid);
  await syncFeeds(server, null, asShared);
  await syncFeeds(server, null, await theirs.read());

  const traces = await mentionsOf(server, leaver.uid, own.postId, 'Zebedee', 'Farewell');
  expect(
    traces.filter(path => !/^(reflections|journals|prayerSettings|streaks)\//.test(path)),
  ).toEqual([]);
});

test('a tower of accents is cut from a post', async () => {
  const post = await shareReflection(server, await server.member(), `x${'\u0301'.repeat(200)}`);
  expect((await post.read()).text).toBe(`x${'\u0301'.repeat(4)}`);
});
