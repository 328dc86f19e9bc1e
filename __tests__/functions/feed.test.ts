import { range } from '../../dev/sample/members';
import { giveEncouragement, makeFollower } from '../../dev/sample/social';
import { communityFeature } from '../../functions/src/community';
import { countEncouragements } from '../../functions/src/community/encouragements';
import { feedItemsBy, syncFeeds } from '../../functions/src/community/feedItems';
import { CHUNK_SIZE } from '../../functions/src/community/followRecords';
import { readRecentPosts } from '../../functions/src/community/posts';
import { getProfile, setBlocked, setFollowing } from '../../libs/domain/community/people';
import { encouragementId } from '../../libs/domain/community/post';
import { sendReport } from '../../libs/domain/community/report';
import { listReports, suspend, takeDown } from '../../scripts/moderation/actions';
import { activityOf, encourage, feedOf, shareReflection } from '../support/community';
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
  const posts = await readRecentPosts(server.db, uid);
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
      expiresAt: Date.parse('2026-04-08T23:00Z'),
    },
  ]);
});

test('fan-out crosses chunks of followers, and is safe to run twice', async () => {
  const [author, latecomer] = await Promise.all([server.member(), server.member()]);
  const followerIds = range(1, CHUNK_SIZE).map(index => `follower${index}`);
  await server.db
    .collection('followerChunks')
    .add({ ownerId: author.uid, followerIds, size: CHUNK_SIZE });
  await makeFollower(server, latecomer.uid, author.uid);
  const post = await shareReflection(server, author);
  await syncFeeds(server, null, await post.read());
  expect((await feedItemsBy(server.db, author.uid).count().get()).data().count).toBe(
    CHUNK_SIZE + 1,
  );
  expect(await feedOf(server, latecomer)).toEqual([post.shareId]);
});

test('a fan-out that arrives after the unsharing delivers nothing', async () => {
  const [author, follower] = await authorAndFollower();
  const post = await shareReflection(server, author);
  const asShared = await post.read();
  await post.edit({ shared: false });
  await syncFeeds(server, null, asShared);
  expect(await feedOf(server, follower)).toEqual([]);
  expect(await server.read(`feedPosts/${post.postId}`)).toEqual({ userId: author.uid });
});

test('an edit keeps a post’s encouragements, and sharing it again does not', async () => {
  const [author, follower] = await authorAndFollower();
  const post = await shareReflection(server, author);
  const given = await encourage(server, follower, post);
  expect(await post.edit({ text: 'Revised.' })).toMatchObject({
    text: 'Revised.',
    encourageCount: 1,
  });

  await post.edit({ shared: false });
  const again = await post.edit({ shared: true });
  await countEncouragements(server, given);
  expect(await post.read()).toMatchObject({ encourageCount: 0 });
  expect(
    await server.read(`encouragements/${encouragementId(post.shareId, follower.uid)}`),
  ).toBeNull();
  expect(await feedOf(server, follower)).toEqual([again.shareId]);
});

test('an encouragement counts and notifies once, through doubled triggers and second thoughts', async () => {
  const [author, follower] = await authorAndFollower();
  const post = await shareReflection(server, author);
  const given = await giveEncouragement(server, follower.uid, post);
  await Promise.all([countEncouragements(server, given), countEncouragements(server, given)]);
  expect(await post.read()).toMatchObject({ encourageCount: 1 });

  await server.db.doc(`encouragements/${encouragementId(post.shareId, follower.uid)}`).delete();
  await countEncouragements(server, given);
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

test('each count is dated later than the last, even an unchanged one, until the post is unshared', async () => {
  server.setTime('2027-01-20T09:00Z');
  const [author, follower] = await authorAndFollower();
  const post = await shareReflection(server, author);
  const given = await encourage(server, follower, post);
  expect(await post.read()).toMatchObject({ encourageCount: 1, countedAt: server.now() });
  await countEncouragements(server, given);
  expect(await post.read()).toMatchObject({ encourageCount: 1, countedAt: server.now() + 1 });
  await post.edit({ shared: false });
  expect(await server.read(`feedPosts/${post.postId}`)).toEqual({ userId: author.uid });
});

test('an encouragement overtaken by a block tells its author nothing', async () => {
  const [author, follower] = await authorAndFollower();
  const given = await giveEncouragement(
    server,
    follower.uid,
    await shareReflection(server, author),
  );
  await server.call(author.uid, setBlocked, { uid: follower.uid, blocked: true });
  await countEncouragements(server, given);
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
  expect(await server.call(follower.uid, getProfile, { uid: author.uid })).toMatchObject({
    posts: [],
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
  const given = [await encourage(server, leaver, theirs), await encourage(server, friend, own)];
  await server.call(friend.uid, sendReport, {
    uid: leaver.uid,
    postId: own.postId,
    reason: 'other',
  });
  await server.call(leaver.uid, sendReport, { uid: wary.uid, postId: null, reason: 'other' });

  await server.db.doc(`users/${leaver.uid}`).delete();
  await communityFeature(server).erase(leaver.uid);
  expect(await theirs.read()).toMatchObject({ encourageCount: 0 });
  await communityFeature(server).erase(leaver.uid);
  await syncFeeds(server, null, asShared);
  await syncFeeds(server, null, await theirs.read());
  await Promise.all(given.map(one => countEncouragements(server, one)));

  for (const name of [
    'users',
    'follows',
    'followRequests',
    'followerChunks',
    'feedPosts',
    'feedItems',
    'encouragements',
    'activity',
    'reports',
  ]) {
    const { docs } = await server.db.collection(name).get();
    const everything = JSON.stringify(docs.map(one => [one.ref.path, one.data()]));
    expect(everything).not.toMatch(new RegExp(`${leaver.uid}|${own.postId}|Zebedee|Farewell`));
  }
});
