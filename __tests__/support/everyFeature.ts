import { randomUUID } from 'node:crypto';
import { fakeReceipt } from '../../dev/fakeReceipt';
import { giveReflections } from '../../dev/sample/reflections';
import { makeFollower } from '../../dev/sample/social';
import { AUTHORS_PER_QUERY } from '../../libs/domain/community/feed';
import { setBlocked, setFollowing } from '../../libs/domain/community/people';
import { sendReport } from '../../libs/domain/community/report';
import { setListing } from '../../libs/domain/leaderboard/endpoints';
import { getBillingId, verifySubscription } from '../../libs/domain/premium/subscription';
import { encourage, fillFeed, shareReflection } from './community';
import { deliverRosterSignal, groupOf, viewOf } from './groups';
import { askPrayer, tapPrayed } from './requests';

/** A private member who has used every feature, and the people whose records they have touched. */
export async function memberOfEverything(server) {
  const owner = await server.member({
    displayName: `Wren ${randomUUID().slice(0, 8)}`,
    prayedDaysAgo: [2, 3],
    coarseLat: -54.8,
    coarseLon: -68.3,
  });
  const { uid } = owner;
  const [follower, pending, groupMate, blocked, stranger] = await Promise.all(
    Array.from({ length: 5 }, () => server.member()),
  );

  const billingId = await server.call(uid, getBillingId);
  const receipt = fakeReceipt({
    id: randomUUID(),
    plan: 'yearly',
    billingId,
    boughtAt: server.now(),
    status: 'active',
  });
  await server.call(uid, verifySubscription, { receipt });
  await server.call(uid, setListing, { listed: true });
  await server.db.doc(`prayerSettings/${uid}`).set({ userId: uid, remindAt: '07:00' });
  await server.db.doc(`bookmarks/${uid}`).set({ quotesFrom: 'mine', changedAt: 1 });

  await fillFeed(server, follower, AUTHORS_PER_QUERY);
  await makeFollower(server, follower.uid, uid);
  await makeFollower(server, uid, follower.uid);
  await server.call(pending.uid, setFollowing, { uid, following: true });
  await server.call(uid, setFollowing, { uid: groupMate.uid, following: true });
  await server.call(uid, setBlocked, { uid: blocked.uid, blocked: true });
  await server.call(blocked.uid, setBlocked, { uid, blocked: true });
  await server.call(uid, sendReport, { uid: blocked.uid, postId: null, reason: 'spam' });
  await server.call(blocked.uid, sendReport, { uid, postId: null, reason: 'spam' });
  const ownGroup = await groupOf(server, [owner, groupMate]);
  const joinedGroup = await groupOf(server, [groupMate, owner]);
  const request = await askPrayer(server, owner, `For ${owner.displayName}`, ownGroup, joinedGroup);
  await tapPrayed(server, groupMate, request);
  await tapPrayed(server, owner, await askPrayer(server, groupMate, 'My exam', joinedGroup));
  await viewOf(server, groupMate, joinedGroup);

  await server.pray(uid);
  await deliverRosterSignal(server, uid);
  await server.runJob('publishGlobe');
  await giveReflections(server, uid, [{ photo: true }]);
  await (await shareReflection(server, owner)).remove();
  const ownPost = await shareReflection(server, owner);
  const friendsPost = await shareReflection(server, follower);
  await encourage(server, follower, ownPost);
  await encourage(server, owner, friendsPost);

  return {
    owner,
    follower,
    pending,
    groupMate,
    blocked,
    stranger,
    ownGroup,
    joinedGroup,
    ownPost,
    friendsPost,
  };
}

/** The paths of all documents that hold any of these words, in their id or anywhere in their data. */
export async function mentionsOf({ db }, ...words) {
  const collections = await Promise.all(
    (await db.listCollections()).map(collection => collection.get()),
  );
  return collections
    .flatMap(({ docs }) => docs)
    .filter(found => words.some(word => (found.id + JSON.stringify(found.data())).includes(word)))
    .map(found => found.ref.path);
}
