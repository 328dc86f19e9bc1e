import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { testRules, userRecord } from '../support/rules';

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
    'feeds/follower': { authors: { ana: 0, bea: 0 } },
    'feeds/stranger': { authors: { bea: 0 } },
    'encouragements/share~follower': { postId: 'post', shareId: 'share', userId: 'follower' },
    'activity/ana': { entries: [] },
    'reports/follower_post': { reporterId: 'follower', reportedId: 'ana' },
  });

const get = (uid, path) => getDoc(doc(rules.as(uid), path));
const list = (uid, name, field, value) =>
  getDocs(query(collection(rules.as(uid), name), where(field, '==', value)));
const outcome = allowed => (allowed ? assertSucceeds : assertFails);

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
      await outcome(allowed)(list(uid, 'feedPosts', 'userId', 'ana'));
    },
  );
});

test('a group mate reads nothing of a member who hides from their group', async () => {
  await reset({ hiddenGroupIds: ['family'] });
  await assertFails(get('mate', 'feedPosts/post'));
});

describe('between a member and their follower', () => {
  beforeAll(() => reset());

  test('a query must name its authors, and fails for one who may not be seen', async () => {
    const postsFor = (uid, ...filters) =>
      getDocs(query(collection(rules.as(uid), 'feedPosts'), ...filters));
    await assertSucceeds(postsFor('follower', where('userId', 'in', ['ana', 'bea'])));
    await assertFails(postsFor('stranger', where('userId', 'in', ['ana', 'bea'])));
    await assertFails(postsFor('follower'));
    await assertFails(postsFor('stranger', where('shareId', '==', 'share')));
  });

  test.each([null, 'stranger', 'follower', 'ana'])('%s reads only what is theirs', async uid => {
    await outcome(uid === 'follower' || uid === 'ana')(get(uid, 'follows/follower_ana'));
    await outcome(uid === 'follower')(list(uid, 'follows', 'followerId', 'follower'));
    await outcome(uid === 'ana')(list(uid, 'follows', 'followeeId', 'ana'));
    await outcome(uid === 'follower')(get(uid, 'feeds/follower'));
    await outcome(uid === 'follower')(list(uid, 'encouragements', 'userId', 'follower'));
    await outcome(uid === 'follower')(get(uid, 'encouragements/share~follower'));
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
    ['stranger', 'feeds/stranger', { authors: { ana: 0 } }],
    ['follower', 'encouragements/share~follower', { userId: 'follower' }],
    ['ana', 'activity/ana', { entries: [] }],
    ['follower', 'reports/follower_post', { reporterId: 'follower' }],
  ])('%s cannot write %s', async (uid, path, fields) => {
    const ref = doc(rules.as(uid), path);
    await assertFails(setDoc(ref, fields));
    await assertFails(updateDoc(ref, fields));
    await assertFails(deleteDoc(ref));
  });
});
