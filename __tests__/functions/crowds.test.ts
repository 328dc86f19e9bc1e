import { serverCost } from '../../bench/support/serverCost';
import { range } from '../../dev/sample/members';
import { givePrayedPost } from '../../dev/sample/social';
import { syncFeeds } from '../../functions/src/community/feeds';
import { readPost } from '../../functions/src/community/posts';
import { activityOf, encourage, shareReflection } from '../support/community';
import { testServer } from '../support/server';

const server = testServer();

afterEach(() => jest.restoreAllMocks());

test('a hundred encouragements at once are all counted', async () => {
  const author = await server.member({ isPrivate: false });
  const post = await shareReflection(server, author);
  const [last, ...crowd] = await Promise.all(range(0, 100).map(() => server.member()));
  await Promise.all(crowd.map(member => encourage(server, member, post)));
  expect(await post.read()).toMatchObject({ encourageCount: 100 });

  await encourage(server, last, post);
  const activity = await activityOf(server, author);
  expect([activity.length, activity[0].actorId]).toEqual([50, last.uid]);
}, 30_000);

test('a rename reaches Activity a page at a time, and a retry does not start over', async () => {
  const { uid } = await server.member({ displayName: 'Bea' });
  const entry = {
    id: 'one',
    kind: 'accepted',
    actorId: uid,
    actorName: 'Bea',
    createdAt: new Date(),
  };
  const batch = server.db.batch();
  for (const number of range(1, 150)) {
    batch.set(server.db.doc(`activity/follower${number}`), { entries: [entry], actorIds: [uid] });
  }
  await batch.commit();
  const rename = () => server.changeMember(uid, { displayName: 'Beatrix' });

  const transactions = jest.spyOn(server.db, 'runTransaction');
  await rename();
  expect(transactions.mock.calls.length).toBeLessThan(15);
  expect(await activityOf(server, { uid: 'follower99' })).toMatchObject([{ actorName: 'Beatrix' }]);

  await server.db.doc(`users/${uid}`).update({ displayName: 'Bea' });
  expect((await serverCost(rename)).reads).toBeLessThan(25);
});

test('a fan-out that is run again skips the followers it has reached', async () => {
  const author = await server.member();
  const addChunk = name =>
    server.db.collection('followerChunks').add({
      ownerId: author.uid,
      followerIds: range(1, 10).map(number => `${name}${number}`),
      size: 10,
    });
  const post = await readPost(server.db, (await givePrayedPost(server, author)).postId);
  await addChunk('reached');
  await syncFeeds(server, null, post);
  await addChunk('missed');
  expect((await serverCost(() => syncFeeds(server, null, post))).writes).toBe(10);
});
