import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { daysFromNow, testRules, userRecord } from '../support/rules';

const rules = testRules();

const follow = (followerId, status) => ({ followerId, followeeId: 'ana', status });

const reset = (ana = {}) =>
  rules.reset({
    'users/ana': userRecord({ groupIds: ['family'], blockedIds: ['blocked'], ...ana }),
    'users/stranger': userRecord({ groupIds: ['choir'] }),
    'users/pending': userRecord(),
    'users/follower': userRecord(),
    'users/mate': userRecord({ groupIds: ['choir', 'family'] }),
    'users/blocked': userRecord({ groupIds: ['family'] }),
    'users/blocker': userRecord({ groupIds: ['family'], blockedIds: ['ana'] }),
    'follows/pending_ana': follow('pending', 'pending'),
    'follows/follower_ana': follow('follower', 'accepted'),
    'followRequests/pending_ana': { followerId: 'pending', followeeId: 'ana' },
    'followerChunks/one': { ownerId: 'ana', followerIds: ['follower'] },
    'feedPosts/post': { userId: 'ana', shareId: 'share', encourageCount: 1 },
    'feedPosts/unshared': { userId: 'ana' },
    'feedPosts/removed': { userId: 'ana', shareId: 'removed', takenDown: true },
    'feedItems/follower_share': { ownerId: 'follower' },
    'feedItems/stranger_share': { ownerId: 'stranger', post: { postId: 'post', shareId: 'share' } },
    'encouragements/earlier~stranger': { postId: 'post', shareId: 'earlier', userId: 'stranger' },
    'activity/ana': { entries: [] },
    'reports/follower_post': { reporterId: 'follower', reportedId: 'ana' },
  });

const get = (uid, path) => getDoc(doc(rules.as(uid), path));
const list = (uid, name, field, value) =>
  getDocs(query(collection(rules.as(uid), name), where(field, '==', value)));
const outcome = allowed => (allowed ? assertSucceeds : assertFails);

function encourage(uid, fields, id = `share~${uid}`) {
  const given = {
    postId: 'post',
    shareId: 'share',
    userId: uid,
    createdAt: serverTimestamp(),
    ...fields,
  };
  return setDoc(doc(rules.as(uid), 'encouragements', id), given);
}

const VIEWERS = [
  null,
  'deleted',
  'stranger',
  'pending',
  'follower',
  'mate',
  'blocked',
  'blocker',
  'ana',
];

describe.each([
  ['private', ['follower', 'mate', 'ana']],
  ['public', ['stranger', 'pending', 'follower', 'mate', 'ana']],
])('a %s member’s post', (privacy, audience) => {
  beforeAll(() => reset({ isPrivate: privacy === 'private' }));

  test.each(VIEWERS.map(uid => [uid, audience.includes(uid)]))(
    'is open to %s: %p',
    async (uid, allowed) => {
      await outcome(allowed)(get(uid, 'feedPosts/post'));
      await outcome(allowed && uid !== 'ana')(encourage(uid));
      await assertFails(list(uid, 'feedPosts', 'userId', 'ana'));
    },
  );
});

describe('between a member and their follower', () => {
  beforeAll(() => reset());

  test.each(['unshared', 'removed', 'missing'])('the %s post cannot be read', id =>
    assertFails(get('follower', `feedPosts/${id}`)),
  );

  test.each([
    ['in another’s name', { userId: 'mate' }, 'share~mate'],
    ['under a second id', {}, 'share2~follower'],
    ['of an earlier sharing', { shareId: 'earlier' }, 'earlier~follower'],
    ['of a post taken down', { postId: 'removed', shareId: 'removed' }, 'removed~follower'],
    ['with a time of its own', { createdAt: daysFromNow(9) }, undefined],
    ['with a message', { text: 'Hello' }, undefined],
  ])('an encouragement %s is denied', (_what, fields, id) =>
    assertFails(encourage('follower', fields, id)),
  );

  test('an encouragement is given once, and only its giver sees it or takes it back', async () => {
    await assertSucceeds(encourage('follower'));
    await assertFails(encourage('follower'));
    for (const uid of ['ana', 'follower']) {
      const expected = outcome(uid === 'follower');
      await expected(get(uid, 'encouragements/share~follower'));
      await expected(list(uid, 'encouragements', 'userId', 'follower'));
      await expected(deleteDoc(doc(rules.as(uid), 'encouragements/share~follower')));
    }
  });

  test.each([null, 'stranger', 'follower', 'ana'])('%s reads only what is theirs', async uid => {
    await outcome(uid === 'follower' || uid === 'ana')(get(uid, 'follows/follower_ana'));
    await outcome(uid === 'follower')(list(uid, 'follows', 'followerId', 'follower'));
    await outcome(uid === 'ana')(list(uid, 'follows', 'followeeId', 'ana'));
    await outcome(uid === 'follower')(get(uid, 'feedItems/follower_share'));
    await outcome(uid === 'follower')(list(uid, 'feedItems', 'ownerId', 'follower'));
    await outcome(uid === 'ana')(get(uid, 'activity/ana'));
  });

  test.each([
    ['pending', 'followRequests/pending_ana'],
    ['ana', 'followRequests/pending_ana'],
    ['ana', 'followerChunks/one'],
    ['follower', 'reports/follower_post'],
    ['ana', 'reports/follower_post'],
  ])('%s cannot read %s', (uid, path) => assertFails(get(uid, path)));

  test.each([
    ['pending', 'follows/pending_ana', { status: 'accepted' }],
    ['ana', 'follows/pending_ana', { status: 'accepted' }],
    ['stranger', 'follows/stranger_ana', follow('stranger', 'pending')],
    ['blocked', 'followRequests/blocked_ana', follow('blocked', 'pending')],
    ['ana', 'followerChunks/one', { followerIds: ['stranger'] }],
    ['ana', 'feedPosts/post', { encourageCount: 99 }],
    ['ana', 'feedPosts/removed', { takenDown: false }],
    ['follower', 'feedItems/follower_share', { ownerId: 'follower' }],
    ['ana', 'activity/ana', { entries: [] }],
    ['follower', 'reports/follower_post', { reporterId: 'follower' }],
  ])('%s cannot write %s', async (uid, path, fields) => {
    const ref = doc(rules.as(uid), path);
    await assertFails(setDoc(ref, fields));
    await assertFails(updateDoc(ref, fields));
    await assertFails(deleteDoc(ref));
  });
});
