import { WriteBatch } from 'firebase-admin/firestore';
import { purge } from '../../functions/src/account';
import { syncFeeds } from '../../functions/src/community/feeds';
import { readMember } from '../../functions/src/core/members';
import { firestorePhotos } from '../../functions/src/journal/firestorePhotos';
import { deleteAccount } from '../../libs/domain/account/deletion';
import { HOUR_MS } from '../../libs/domain/localDate';
import { openDay } from '../../libs/domain/openDay';
import { memberOfEverything, mentionsOf } from '../support/everyFeature';
import { testServer } from '../support/server';

// With the release's photo store, a search of the database covers the photos too.
const server = testServer(deps => firestorePhotos(deps, 'http://127.0.0.1'));

const runPurge = uid => purge(server, server.features, uid);

/** Lets this many commits through, then fails as a function that has run out of time would. */
async function purgeCutOffAfter(commits, uid) {
  const spies = [
    [WriteBatch.prototype, 'commit'],
    [server.db, 'runTransaction'],
  ].map(([owner, method]) => {
    const original = owner[method];
    return jest.spyOn(owner, method).mockImplementation(function (...args) {
      return commits-- > 0 ? original.apply(this, args) : Promise.reject(new Error('Cut off'));
    });
  });
  const finished = await runPurge(uid).then(
    () => true,
    error => (error.message === 'Cut off' ? false : Promise.reject(error)),
  );
  spies.forEach(spy => spy.mockRestore());
  return finished;
}

test('deleting needs a recent sign-in', async () => {
  const { uid } = await server.member();
  const anHourAgo = { uid, token: { auth_time: (Date.now() - HOUR_MS) / 1000 } };
  await expect(
    server.api({ endpoint: deleteAccount.name, uid, input: {} }, anHourAgo),
  ).rejects.toMatchObject({ reason: 'signInAgain' });
  expect(await server.read(`users/${uid}`)).not.toBeNull();
});

test('a member who used every feature leaves no trace, however often the purge is cut off', async () => {
  const { owner, groupMate, ownGroup, joinedGroup, ownPost, friendsPost } =
    await memberOfEverything(server);
  const { uid, displayName, email, today } = owner;
  const [member, post, litGlobe] = [
    await readMember(server.db, uid),
    await ownPost.read(),
    await server.read('globe/today'),
  ];
  const traces = () => mentionsOf(server, uid, displayName, email);
  expect(await traces()).toContainEqual(expect.stringMatching(/^photoChunks/));

  await server.call(uid, deleteAccount);
  let commits = 1;
  while (!(await purgeCutOffAfter(commits, uid))) {
    commits++;
  }
  expect(commits).toBeGreaterThan(5);
  expect(await traces()).toEqual([`deletions/${uid}`]);
  await expect(server.auth.getUser(uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });

  await server.runJob('publishGlobe');
  expect((await server.read('globe/today')).lights.length).toBeLessThan(litGlobe.lights.length);
  expect(await friendsPost.read()).toMatchObject({ encourageCount: 0 });
  expect(await server.read(`groups/${ownGroup.id}`)).toBeNull();
  expect(await server.read(`users/${groupMate.uid}`)).toMatchObject({ groupIds: [joinedGroup.id] });

  // A token that is still valid, and triggers that come late.
  await expect(server.call(uid, openDay)).rejects.toMatchObject({ reason: 'noAccount' });
  await server.deliverLog(uid, today);
  await syncFeeds(server, null, post);
  const change = { uid, before: { ...member, displayName: 'Before', coarseLat: 0 }, after: member };
  await Promise.all(server.features.map(feature => feature.onMemberChange?.(change)));
  await server.runJob('finishDeletions');
  expect(await traces()).toEqual([`deletions/${uid}`]);

  server.setTime(Date.now() + 3 * HOUR_MS);
  await server.runJob('finishDeletions');
  expect(await traces()).toEqual([]);
});

test('the sweep finishes a deletion whose trigger never ran', async () => {
  const { uid } = await server.member({ prayedDaysAgo: [0, 1] });
  await server.call(uid, deleteAccount);
  server.setTime(Date.now() + 3 * HOUR_MS);
  await server.runJob('finishDeletions');
  expect(await mentionsOf(server, uid)).toEqual([]);
});
