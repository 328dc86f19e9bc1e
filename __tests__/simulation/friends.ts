import assert from 'node:assert';
import {
  answerRequest,
  getProfile,
  removeFollower,
  setBlocked,
} from '../../libs/domain/community/people';
import { DAY_MS } from '../../libs/domain/localDate';
import { toggleEncouragement } from '../../libs/redux/community/encourage';
import {
  loadOlderPosts,
  selectFeed,
  selectFeedCursor,
  watchFeed,
} from '../../libs/redux/community/feed';
import { selectFollowStatus, toggleFollow } from '../../libs/redux/community/follows';
import { selectUnsentCount } from '../../libs/redux/core/outbox/outboxSlice';
import { selectJournal } from '../../libs/redux/journal/selectors';
import { draftFor, editOf, unshare } from '../../libs/redux/journal/writing';
import { selectToday } from '../../libs/redux/member/selectors';
import { fillFeed } from '../support/community';
import { choosePrivacy, hold, remove, write } from './acts';
import { friendsModel } from './friendsModel';
import { memberModel, none } from './memberModel';
import { andSave } from './phone';
import { START } from './server';
import { startFromVersion1 } from './upgrade';

const FEED_DAYS = 30;
const WORD = /\(\w+-\d+\)/g;

async function share(tools, draft) {
  const shared = tools.luck.chance(0.7);
  const receipt = tools.company.shared(draft.reflectionId).try(shared);
  return [
    receipt,
    () => tools.count('shares', +shared),
    ...(await write(tools, draft, { shared })),
  ];
}

async function withdraw({ company, reflection }, act) {
  const receipt = company.shared(reflection.id).try(false);
  await act();
  return [receipt];
}

async function tapFollow({ dispatch, getState, company, model, other, onceSent }, following) {
  if (following !== (selectFollowStatus(getState(), other) === 'none')) {
    return null;
  }
  const link = company.link(model.uid, other);
  const receipt = link.wish.try(following);
  await dispatch(andSave(toggleFollow(other)));
  onceSent(() => assert(link.wish.maybe(link.lastHeard), 'A follow shows as sent, but was not'));
  return [receipt];
}

async function encourage({ dispatch, getState, luck }) {
  const post = luck.pick(selectFeed(getState()).slice(0, 5));
  return post && (await dispatch(andSave(toggleEncouragement(post)))) && [];
}

const ACTS = {
  privacyChanges: [0.15, choosePrivacy],
  holds: [0.6, hold],
  reflections: [0.3, tools => share(tools, tools.dispatch(draftFor(tools.today)))],
  edits: [
    0.15,
    tools => tools.reflection && share(tools, tools.dispatch(editOf(tools.reflection))),
  ],
  unshares: [
    0.15,
    tools =>
      tools.reflection?.shared && withdraw(tools, () => tools.dispatch(unshare(tools.reflection))),
  ],
  deletions: [0.15, tools => tools.reflection && withdraw(tools, () => remove(tools))],
  unfollows: [0.1, tools => tapFollow(tools, false)],
  follows: [0.7, tools => tapFollow(tools, true)],
  encouragements: [0.25, encourage],
};

/** Three members with a phone each, who follow one another and read their feeds. */
export async function friends(world) {
  const { server, luck, count } = world;
  const { mirror } = server;
  const phones = [world.newPhone(), world.newPhone(), world.newPhone()];
  const old = world.isUpgrade && (await startFromVersion1(world, phones[0]));
  const uids = old
    ? [old.model.uid, old.people.follower.uid, old.people.pending.uid]
    : [await server.newMember(), await server.newMember(), await server.newMember()];
  const people = uids.map((uid, index) => ({ uid, model: memberModel(uid), phone: phones[index] }));
  const othersThan = uid => uids.filter(other => other !== uid);
  // This one follows so many that the others' posts reach their feed only by a trigger.
  const crowded = uids[2];
  await server.prepare(project => fillFeed(project, { uid: crowded }, 30));

  const company = friendsModel(uid => mirror.get('users', uid).isPrivate, server.now);
  server.onCall = company.hear;
  mirror.list('follows').forEach(company.startWith);

  function checkFollows() {
    for (const [from, to] of uids.flatMap(uid => othersThan(uid).map(other => [uid, other]))) {
      const status = mirror.get('follows', `${from}_${to}`)?.status ?? 'none';
      if (company.isDue(from, to) && (status === 'accepted' || server.hasRunEveryTrigger())) {
        company.accept(from, to);
      }
      const due = company.link(from, to).status;
      assert(status === due, `${from}’s follow of ${to} is ${status}, and should be ${due}`);
    }
  }

  /** The phone, which is up to date, holds nothing of anyone's but what they share with its member. */
  function checkNoLeak({ uid, phone }) {
    const contents = phone.contents();
    const held = new Set(contents.match(WORD));
    for (const author of othersThan(uid)) {
      const written = mirror.list('reflections', { where: [['userId', '==', author]] });
      const isFollowed = company.follows(uid, author);
      const open = written.filter(({ shared }) => shared && isFollowed);
      const words = [...held].filter(
        word => word.includes(author) && !open.some(({ text }) => text.includes(word)),
      );
      const photos = written.filter(({ photoKey }) => photoKey && contents.includes(photoKey));
      none(words, `${uid} holds words that are not shared with them`);
      none(photos, `${uid} holds another’s photo key`);
      assert(
        isFollowed || !contents.includes(`"userId":"${author}"`),
        `${uid} holds a post by ${author}, whom they do not follow`,
      );
      count('postsWithheld', written.length - open.length);
    }
  }

  /** As far as it has been paged, the feed is the posts of those whom its member follows. */
  function checkFeed({ uid, phone }) {
    const state = phone.state();
    const paged = selectFeedCursor(state)?.createdAt ?? 0;
    const since = Math.max(paged, server.now() - FEED_DAYS * DAY_MS);
    const lines = posts =>
      posts.flatMap(post => (post.createdAt > since ? `${post.postId} ${post.text}` : [])).sort();
    const due = mirror
      .list('feedPosts')
      .filter(({ userId, takenDown }) => company.follows(uid, userId) && !takenDown);
    assert.deepEqual(lines(selectFeed(state)), lines(due));
    count('postsShown', lines(due).length);
    for (const other of othersThan(uid)) {
      const shown = selectFollowStatus(state, other);
      assert(
        (shown === 'accepted') === company.follows(uid, other),
        `${uid}’s follow of ${other} wrongly shows as ${shown}`,
      );
    }
  }

  async function readFeed(person) {
    const { phone } = person;
    const isUpToDate = await phone.look(state => {
      const next = luck.chance(0.3) && selectFeedCursor(state);
      return next ? [watchFeed, loadOlderPosts(next)] : [watchFeed];
    });
    if (isUpToDate) {
      checkNoLeak(person);
      if (
        selectUnsentCount(phone.state()) === 0 &&
        (server.hasRunEveryTrigger() || person.uid !== crowded)
      ) {
        checkFeed(person);
      }
    }
    return isUpToDate;
  }

  const visit = person =>
    person.phone.visit(person.uid, async () => {
      await readFeed(person);
      await person.phone.act(ACTS, ({ getState }) => ({
        company,
        model: person.model,
        other: luck.pick(othersThan(person.uid)),
        today: selectToday(getState()),
        reflection: luck.pick(selectJournal(getState()).slice(0, 5)),
      }));
    });

  async function checkProfile(viewer, uid) {
    const { practice } = await server.call(viewer, getProfile, { uid });
    assert(
      !!practice === company.seesProfile(viewer, uid),
      `${uid}’s profile is wrongly ${practice ? 'open' : 'closed'} to ${viewer}`,
    );
  }

  /** These need a connection, so they are never queued. */
  async function changeCompany(me) {
    const uid = luck.pick(othersThan(me));
    const call = (figure, endpoint, input) => {
      count(figure);
      return server.call(me, endpoint, { uid, ...input }).then(() => checkProfile(uid, me));
    };
    if (company.link(me, uid).blocks && luck.chance(0.5)) {
      await call('unblocks', setBlocked, { blocked: false });
    } else if (company.link(uid, me).status === 'pending' && luck.chance(0.5)) {
      await call('followAnswers', answerRequest, { accept: luck.chance(0.85) });
    } else if (luck.chance(0.03)) {
      await call('blocks', setBlocked, { blocked: true });
    } else if (company.follows(uid, me) && luck.chance(0.05)) {
      await call('followersRemoved', removeFollower);
    }
  }

  function checkSharing({ uid, model }) {
    const where = [['userId', '==', uid]];
    const [written, posts] = ['reflections', 'feedPosts'].map(name => mirror.list(name, { where }));
    const unchosen = written.filter(
      ({ id, shared, createdAt }) => createdAt > START && !company.shared(id).maybe(shared),
    );
    const texts = records => records.flatMap(({ text }) => (text?.[0] === '(' ? text : [])).sort();
    none(unchosen, 'An older choice of sharing stands');
    assert.deepEqual(texts(posts), texts(written.filter(({ shared }) => shared)));
    assert(model.isPrivate.maybe(mirror.get('users', uid).isPrivate), 'An older privacy stands');
    for (const other of othersThan(uid)) {
      const { wish, lastHeard } = company.link(uid, other);
      assert(wish.maybe(lastHeard), 'The last tap on Follow was lost');
    }
  }

  return {
    members: people.length,
    momentsADay: 4,

    async happen() {
      const person = luck.pick(people);
      checkFollows();
      await changeCompany(person.uid);
      await visit(person);
    },

    async audit() {
      checkFollows();
      for (const { uid, phone } of people) {
        await phone.switchOff();
        await phone.visitInPeace(uid);
      }
      await server.catchUp();
      checkFollows();
      for (const person of people) {
        checkSharing(person);
        await checkProfile(person.uid, luck.pick(othersThan(person.uid)));
        await person.phone.visitInPeace(person.uid, async () =>
          assert(await readFeed(person), 'The feed does not load'),
        );
      }
    },
  };
}
