import { randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { range } from '../../dev/sample/members';
import { givePrayedPost, makeFollower } from '../../dev/sample/social';
import { AUTHORS_PER_QUERY } from '../../libs/domain/community/feed';
import { removeFollower, setBlocked, setFollowing } from '../../libs/domain/community/people';
import { HOUR_MS } from '../../libs/domain/localDate';
import {
  selectEncourageCount,
  selectEncouraged,
  toggleEncouragement,
} from '../../libs/redux/community/encourage';
import {
  loadOlderPosts,
  selectFeed,
  selectFeedCursor,
  watchFeed,
} from '../../libs/redux/community/feed';
import { followLane, selectFollowStatus, toggleFollow } from '../../libs/redux/community/follows';
import { peopleApi } from '../../libs/redux/community/peopleApi';
import { selectPost } from '../../libs/redux/community/posts';
import { selectProfile, watchProfilePosts } from '../../libs/redux/community/profile';
import { selectUnsentCount } from '../../libs/redux/core/outbox/outboxSlice';
import { fillFeed, shareReflection } from '../support/community';
import { allSent, diskOf, eventually, lastNoticeOn, testPhones } from '../support/phone';

const world = testPhones();

const openFeed = phone => phone.dispatch(watchFeed({ next() {} }));
const postOn = (phone, { shareId }) => phone.select(state => selectPost(state, shareId));

const { endpoints } = peopleApi;
const openProfile = (phone, { uid }) => phone.dispatch(watchProfilePosts(uid)({ next() {} }));
const runOn = (phone, query) =>
  new Promise((next, error) => phone.dispatch(query({ next, error })));
const turnPage = phone => runOn(phone, loadOlderPosts(phone.select(selectFeedCursor)));
const arrives = (phone, post) => eventually(() => expect(postOn(phone, post)).toBeDefined());
const everythingOn = phone => diskOf(phone) + phone.select(JSON.stringify);

async function followedPost() {
  const [author, reader] = await Promise.all([world.member(), world.member()]);
  await makeFollower(world, reader.uid, author.uid);
  const post = await shareReflection(world, author, 'Between us.');
  return { author, reader, post, phone: await world.phoneOf(reader) };
}

test.each([
  ['unsharing', ({ post }) => post.edit({ shared: false })],
  ['deleting', ({ post }) => post.remove()],
  [
    'unfollowing',
    ({ author, reader }) =>
      world.call(reader.uid, setFollowing, { uid: author.uid, following: false }),
  ],
  ['removal', ({ author, reader }) => world.call(author.uid, removeFollower, { uid: reader.uid })],
  [
    'a block',
    ({ author, reader }) => world.call(author.uid, setBlocked, { uid: reader.uid, blocked: true }),
  ],
])('%s takes a post off the phone, though its feed was closed', async (what, revoke) => {
  const scene = await followedPost();
  const { phone, author } = scene;
  const stops = [openFeed(phone), openProfile(phone, author)];
  await eventually(() => expect(diskOf(phone)).toContain('Between us.'));
  stops.forEach(stop => stop());

  await revoke(scene);
  if (['unsharing', 'deleting'].includes(what)) {
    openFeed(phone);
  }
  await eventually(() => expect(everythingOn(phone)).not.toContain('Between us.'));
});

test.each([
  ['turning private', { isPrivate: false }, { isPrivate: true }],
  ['leaving the group', { groupIds: ['choir'] }, { groupIds: [] }],
])('%s ends the view from a profile, which was never saved', async (_what, before, after) => {
  const [author, viewer] = await Promise.all([
    world.member(before),
    world.member({ groupIds: ['choir'] }),
  ]);
  const post = await shareReflection(world, author, 'Between us.');
  const phone = await world.phoneOf(viewer);
  openProfile(phone, author);
  await arrives(phone, post);
  expect(diskOf(phone)).not.toContain('Between us.');
  await world.db.doc(`users/${author.uid}`).update(after);
  await eventually(() => expect(everythingOn(phone)).not.toContain('Between us.'));
});

test('being removed from a group closes a mate’s profile that is open', async () => {
  const [author, viewer] = await Promise.all([
    world.member({ groupIds: ['choir'] }),
    world.member({ groupIds: ['choir'] }),
  ]);
  const post = await shareReflection(world, author, 'Between us.');
  const phone = await world.phoneOf(viewer);
  await phone.dispatch(endpoints.profile.initiate(author.uid));
  openProfile(phone, author);
  await arrives(phone, post);
  await world.db.doc(`users/${viewer.uid}`).update({ groupIds: [] });
  await eventually(() => {
    expect(everythingOn(phone)).not.toContain('Between us.');
    expect(phone.select(state => selectProfile(state, author.uid)).practice).toBeNull();
  });
});

test.each([0, AUTHORS_PER_QUERY])(
  'an empty feed hears of a first post, after %i other follows',
  async others => {
    const [author, reader] = await Promise.all([world.member(), world.member()]);
    await fillFeed(world, reader, others);
    await makeFollower(world, reader.uid, author.uid);
    const phone = await world.phoneOf(reader);
    await new Promise(next => phone.dispatch(watchFeed({ next })));
    await arrives(phone, await givePrayedPost(world, author));
  },
);

test('an edit reaches a post that is on screen', async () => {
  const { phone, post } = await followedPost();
  openFeed(phone);
  await eventually(() => expect(postOn(phone, post).text).toBe('Between us.'));
  await post.edit({ text: 'Between friends.' });
  await eventually(() => expect(postOn(phone, post).text).toBe('Between friends.'));
});

test('Encourage shows at once, the last tap wins, and a second phone learns of it', async () => {
  const { phone, post, reader } = await followedPost();
  const shownOn = one =>
    one.select(state => [
      selectEncouraged(state, post.shareId),
      selectEncourageCount(state, post.shareId),
    ]);
  openFeed(phone);
  await arrives(phone, post);
  for (const expected of [
    [true, 1],
    [false, 0],
    [true, 1],
  ]) {
    phone.dispatch(toggleEncouragement(post));
    expect(shownOn(phone)).toEqual(expected);
  }
  const shownMeanwhile = new Set();
  await eventually(() => {
    shownMeanwhile.add(shownOn(phone).join());
    expect(postOn(phone, post).encourageCount).toBe(1);
    expect(phone.select(selectUnsentCount)).toBe(0);
  });
  expect([...shownMeanwhile]).toEqual(['true,1']);

  const second = await world.phoneOf(reader);
  openFeed(second);
  await arrives(second, post);
  await eventually(() => expect(shownOn(second)).toEqual([true, 1]));

  phone.dispatch(toggleEncouragement(post));
  await allSent(phone);
  await eventually(() => expect(shownOn(second)).toEqual([false, 0]));
});

test('a profile that opens while an unfollow is on its way ends up closed', async () => {
  const { phone, author } = await followedPost();
  const practice = () => phone.select(state => selectProfile(state, author.uid)).practice;
  await eventually(() =>
    expect(phone.select(state => selectFollowStatus(state, author.uid))).toBe('accepted'),
  );
  phone.dispatch(endpoints.profile.initiate(author.uid));
  await eventually(() => expect(practice()).not.toBeNull());
  phone.dispatch(followLane.queue(author.uid, { uid: author.uid, following: false }));
  await allSent(phone);
  await eventually(() => expect(practice()).toBeNull());
});

test('refreshing a list of people covers every page on show', async () => {
  const member = await world.member();
  const ids = Array.from({ length: 23 }, (_, index) => `${member.uid}x${10 + index}`);
  await Promise.all(ids.map(id => world.db.doc(`profiles/${id}`).set({ displayName: 'Someone' })));
  const block = blockedIds => world.db.doc(`users/${member.uid}`).update({ blockedIds });
  await block(ids.slice(0, -1));
  const phone = await world.phoneOf(member);
  const list = phone.dispatch(endpoints.people.initiate('blocked'));
  await list;
  await phone.dispatch(endpoints.people.initiate('blocked', { direction: 'forward' }));

  await block(ids.toSpliced(21, 1));
  const { pages } = await list.refetch().unwrap();
  expect(pages.flatMap(page => page.people).map(({ uid }) => uid)).toEqual(ids.toSpliced(21, 1));
});

test('Follow shows at once, the last tap wins, and a refusal rolls it back', async () => {
  const [member, other] = await Promise.all([world.member(), world.member()]);
  const phone = await world.phoneOf(member);
  const status = uid => phone.select(state => selectFollowStatus(state, uid));
  for (const expected of ['pending', 'none', 'pending', 'none']) {
    phone.dispatch(toggleFollow(other.uid));
    expect(status(other.uid)).toBe(expected);
  }
  phone.dispatch(toggleFollow('departed'));
  expect(status('departed')).toBe('pending');

  await allSent(phone);
  expect(await world.read(`follows/${member.uid}_${other.uid}`)).toBeNull();
  expect([status(other.uid), status('departed')]).toEqual(['none', 'none']);
  expect(lastNoticeOn(phone)).toMatchObject({ text: 'community.follow.refused' });
});

test('search finds either end of a name in any script, and tells only the name', async () => {
  const tag = randomUUID().slice(0, 8);
  const names = [`${tag}Élodie`, `Иван ${tag}`, `${tag}🙏`, `${tag}李 ${tag}明`];
  const [seeker, ...others] = await Promise.all(
    [tag, ...names].map(displayName => world.member({ displayName })),
  );
  const phone = await world.phoneOf(seeker);
  const search = typed => phone.dispatch(endpoints.searchPeople.initiate(typed)).unwrap();
  expect((await search(tag.toUpperCase())).map(one => one.displayName).sort()).toEqual(
    [...names].sort(),
  );
  await makeFollower(world, seeker.uid, others[0].uid);
  expect(await search(`${tag}ELO`)).toEqual([
    { uid: others[0].uid, displayName: names[0], status: 'accepted' },
  ]);
  expect(await search(`${tag}/nobody`)).toEqual([]);
});

test('the phone last opened holds the push token, and only its own sign-out detaches it', async () => {
  const member = await world.member();
  const tokenOnRecord = async () => (await world.read(`users/${member.uid}`)).pushToken;
  async function phoneWithToken() {
    const token = randomUUID();
    let hear;
    const push = {
      register: async () => hear(token),
      onToken(listener) {
        hear = listener;
        return () => {};
      },
      unregister: jest.fn(),
    };
    const phone = await world.phoneOf(member, { push });
    await eventually(() =>
      expect(phone.select(state => state.member.record.pushToken)).toBe(token),
    );
    phone.setForeground(false);
    return { ...phone, push, token };
  }
  const older = await phoneWithToken();
  const newer = await phoneWithToken();
  // Each comes back from the background believing that the token on record is its own.
  for (const phone of [older, newer]) {
    phone.setForeground(true);
    await eventually(async () => expect(await tokenOnRecord()).toBe(phone.token));
    phone.setForeground(false);
  }

  await older.signOut();
  expect(await tokenOnRecord()).toBe(newer.token);
  await newer.signOut();
  expect(await tokenOnRecord()).toBeNull();
  expect(newer.push.unregister).toHaveBeenCalled();
});

test('a new follow brings the last hour’s posts newest first', async () => {
  const [author, reader] = await Promise.all([world.member(), world.member()]);
  const newestFirst = [];
  for (const text of ['One', 'Two', 'Three', 'Four', 'Five']) {
    newestFirst.unshift((await shareReflection(world, author, text)).shareId);
  }
  const phone = await world.phoneOf(reader);
  openFeed(phone);
  await makeFollower(world, reader.uid, author.uid);
  await eventually(() => expect(phone.select(selectFeed)).toHaveLength(5));
  expect(phone.select(selectFeed).map(post => post.shareId)).toEqual(newestFirst);
});

test('a feed of many authors pages to its end, saves 60 posts and carries on after a restart', async () => {
  const reader = await world.member();
  const authors = {};
  await Promise.all(
    range(1, 35).map(async number => {
      const author = { uid: `${reader.uid}f${number}`, displayName: 'Friend' };
      const hoursAgo = hours => Math.floor(Date.now() / HOUR_MS - hours) * HOUR_MS;
      authors[author.uid] = new Date(hoursAgo(number));
      for (const streak of [number, number + 35]) {
        await givePrayedPost({ ...world, now: () => hoursAgo(streak) }, author, streak);
      }
    }),
  );
  await world.db.doc(`feeds/${reader.uid}`).set({ authors, complete: true });
  const phone = await world.phoneOf(reader);
  const streaks = () => phone.select(selectFeed).map(post => post.streak);
  async function readToEnd() {
    await runOn(phone, watchFeed);
    while (phone.select(selectFeedCursor)) {
      await turnPage(phone);
    }
    expect(streaks()).toEqual(range(1, 70));
  }
  await readToEnd();
  await eventually(() => expect(diskOf(phone)).toContain(phone.select(selectFeed)[59].postId));
  expect(diskOf(phone)).not.toContain(phone.select(selectFeed)[65].postId);
  await phone.restart();
  expect(streaks()).toEqual(range(1, 60));
  await readToEnd();
});

test('after a crowded hour a launch reads only the saved posts again, and misses no change', async () => {
  const { author, phone, post } = await followedPost();
  await Promise.all(range(1, 90).map(streak => givePrayedPost(world, author, streak)));
  async function readToEnd() {
    while (phone.select(selectFeedCursor)) {
      await turnPage(phone);
    }
    return phone.select(selectFeed);
  }
  await runOn(phone, watchFeed);
  const all = await readToEnd();
  await eventually(() => expect(diskOf(phone)).toContain(all[59].postId));
  await phone.restart();
  await post.edit({ shared: false });

  const backend = phone.dispatch((_dispatch, _getState, tools) => tools.backend);
  const watches = jest.spyOn(backend, 'watchList');
  await runOn(phone, watchFeed);
  const [from, query] = watches.mock.calls.find(([{ name }]) => name === 'feedPosts');
  expect(await backend.list(from, query)).toHaveLength(59);
  expect(phone.select(selectFeed)).toEqual(all.slice(1, 60));

  expect(await readToEnd()).toEqual(all.slice(1));
  await world.db.doc(`feedPosts/${all.at(-1).postId}`).update({ encourageCount: 1, revision: 1 });
  await eventually(() => expect(postOn(phone, all.at(-1)).encourageCount).toBe(1));
});

/** A phone that has a first page and the changes since. One hour has 50 posts, and the hour before has one. */
async function inCrowdedHour(change = async _post => {}) {
  const [author, reader] = await Promise.all([world.member(), world.member()]);
  await makeFollower(world, reader.uid, author.uid);
  const start = Date.now();
  await Promise.all(
    range(0, 50).map(async streak => {
      const now = () => (streak ? start : start - HOUR_MS);
      const { postId } = await givePrayedPost({ ...world, now }, author, streak);
      await change(world.db.doc(`feedPosts/${postId}`));
    }),
  );
  const phone = await world.phoneOf(reader);
  const next = jest.fn();
  phone.dispatch(watchFeed({ next }));
  await eventually(() => expect(next.mock.calls.length).toBeGreaterThan(1));
  return phone;
}

test('the rest of a crowded hour comes with its changes, and is not paged as well', async () => {
  const phone = await inCrowdedHour();
  expect(phone.select(selectFeed)).toHaveLength(50);
  await turnPage(phone);
  expect(phone.select(selectFeed)).toHaveLength(51);
  expect(phone.select(selectFeedCursor)).toBeNull();
});

test('a crowded hour of posts from version 1, which no change brings, is paged in full', async () => {
  const phone = await inCrowdedHour(post => post.update({ changedAt: FieldValue.delete() }));
  while (phone.select(selectFeedCursor)) {
    await turnPage(phone);
  }
  expect(phone.select(selectFeed)).toHaveLength(51);
});
