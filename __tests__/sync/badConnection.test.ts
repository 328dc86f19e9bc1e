import { giveReflections } from '../../dev/sample/reflections';
import { makeFollower } from '../../dev/sample/social';
import { completeOnboarding } from '../../libs/redux/account/onboarding';
import { selectEncourageCount, toggleEncouragement } from '../../libs/redux/community/encourage';
import { watchFeed } from '../../libs/redux/community/feed';
import { selectPost } from '../../libs/redux/community/posts';
import { selectUnsentCount } from '../../libs/redux/core/outbox/outboxSlice';
import { selectOnline } from '../../libs/redux/core/statusSlice';
import { joinGlobe, leaveGlobe, selectSharedPosition } from '../../libs/redux/globe/sharing';
import { selectJournal } from '../../libs/redux/journal/selectors';
import { unshare } from '../../libs/redux/journal/writing';
import { chooseListing, selectOptedIn } from '../../libs/redux/leaderboard/listing';
import { selectMember } from '../../libs/redux/member/selectors';
import { updateMember } from '../../libs/redux/member/updateMember';
import { markToday } from '../../libs/redux/streak/holds';
import { selectStreak } from '../../libs/redux/streak/selectors';
import { changePrayerSettings, selectPrayerSettings } from '../../libs/redux/times/settings';
import { encourage, shareReflection } from '../support/community';
import { ownedIn, savedTexts, writeOn } from '../support/journal';
import { errorAnswer } from '../support/network';
import { allSent, eventually, newLogin, noticesOn, testPhones } from '../support/phone';

const world = testPhones();

async function memberWithPhone(sketch) {
  const member = await world.member(sketch);
  return [member, await world.phoneOf(member)];
}

test('a server that does not answer is offline, whatever the radio says', async () => {
  const [member, phone] = await memberWithPhone();
  phone.network.firestore.hang();
  await phone.dispatch(markToday());
  await eventually(() => expect(phone.select(selectOnline)).toBe(false));

  phone.network.firestore.restore();
  await eventually(() => expect(phone.select(selectOnline)).toBe(true));
  await allSent(phone);
  expect(await world.read(`streaks/${member.uid}`)).toMatchObject({ total: 1 });
});

test('a share waits for an earlier switch to private, and private words do not', async () => {
  const [member, phone] = await memberWithPhone({ isPrivate: false });
  phone.network.firestore.hang();
  phone.dispatch(updateMember({ isPrivate: true }));
  await writeOn(phone, { text: 'For my friends.', shared: true });
  await writeOn(phone, { text: 'For me.' });
  await eventually(async () => expect(await savedTexts(world, member)).toContain('For me.'));
  expect(await ownedIn(world, 'feedPosts', member)).toEqual([]);

  phone.network.firestore.restore();
  await allSent(phone);
  expect(await ownedIn(world, 'feedPosts', member)).toMatchObject([{ text: 'For my friends.' }]);
});

test.each([
  ['privacy', on => updateMember({ isPrivate: !on }), state => !selectMember(state).isPrivate],
  ['the leaderboard', chooseListing, selectOptedIn],
  [
    'the globe',
    on => (on ? joinGlobe({ lat: 1, lon: 2 }) : leaveGlobe()),
    state => selectSharedPosition(state) !== null,
  ],
  [
    'a prayer alert',
    fajr => changePrayerSettings({ alerts: { fajr } }),
    state => selectPrayerSettings(state).alerts.includes('fajr'),
  ],
])('the later choice of %s wins, though it arrived first', async (_name, turn, selectOn) => {
  const [member, phone] = await memberWithPhone({ premium: true });
  const tablet = await world.phoneOf(member);
  tablet.setOnline(false);
  tablet.dispatch(turn(true));
  await eventually(() => expect([...tablet.disk.keys()].join()).toContain('outbox'));
  phone.dispatch(turn(false));
  await allSent(phone);

  tablet.setOnline(true);
  await allSent(tablet);
  expect([tablet.select(selectOn), phone.select(selectOn)]).toEqual([false, false]);
});

test('of two onboardings that hang, the last answers are saved', async () => {
  const phone = await world.phoneOf();
  await phone.services.auth.signUp(newLogin());
  await eventually(() => expect(phone.session().account).toBeDefined());
  const { uid } = phone.session().account;
  phone.network.firestore.hang();
  phone.dispatch(
    completeOnboarding({ displayName: 'Real Name', tradition: 'islam', timeZone: 'UTC' }, true),
  );
  phone.dispatch(
    completeOnboarding({ displayName: 'Wren', tradition: null, timeZone: 'UTC' }, false),
  );

  phone.network.firestore.restore();
  await eventually(async () => {
    expect(await world.read(`users/${uid}`)).toMatchObject({
      displayName: 'Wren',
      tradition: null,
    });
    expect(await world.read(`prayerSettings/${uid}`)).toMatchObject({ followsPhone: false });
  });
});

test('text that ends in half an emoji is saved, made whole', async () => {
  const [member, phone] = await memberWithPhone();
  await writeOn(phone, { text: 'Thank you \ud83d' });
  await allSent(phone);
  expect(await savedTexts(world, member)).toEqual(['Thank you \ufffd']);
});

test('work that the server fails on is kept and reported once, and other work passes it', async () => {
  const [member, phone] = await memberWithPhone();
  let failures = 0;
  phone.network.functions.intercept('Unlucky.', () => ++failures && errorAnswer(500, 'INTERNAL'));
  await writeOn(phone, { text: 'Unlucky.' });
  await writeOn(phone, { text: 'Next.' });
  await eventually(async () => expect(await savedTexts(world, member)).toEqual(['Next.']));
  await eventually(() => expect(failures).toBeGreaterThan(1));
  expect([phone.select(selectOnline), phone.select(selectUnsentCount)]).toEqual([true, 1]);
  expect(noticesOn(phone)).toEqual(['common.sendFailed']);
  expect(phone.reported).toEqual(['failed: saveReflection functions/internal']);

  phone.network.functions.restore();
  phone.resume();
  await allSent(phone);
  expect(await savedTexts(world, member)).toEqual(['Next.', 'Unlucky.']);
  expect(noticesOn(phone)).toEqual([]);
});

test('an unshare goes before the saves that were waiting', async () => {
  const member = await world.member();
  const [{ id }] = await giveReflections(world, member.uid, [{ shared: true }]);
  const phone = await world.phoneOf(member);
  await eventually(() => expect(phone.select(selectJournal)).toHaveLength(1));
  const [posted] = phone.select(selectJournal);
  phone.setOnline(false);
  await writeOn(phone, { text: 'Slow.' });
  await phone.dispatch(unshare(posted));

  const slowSave = phone.network.functions.holdAnswer('Slow.');
  phone.setOnline(true);
  await slowSave;
  expect(await world.read(`reflections/${id}`)).toMatchObject({ shared: false });
});

describe('the count of encouragements ends as the server’s', () => {
  let phone, post, other, stopWatching;
  const shown = () => phone.select(state => selectEncourageCount(state, post.shareId));
  const heard = () => phone.select(state => selectPost(state, post.shareId)).encourageCount;

  beforeEach(async () => {
    const [author, reader] = await Promise.all([world.member(), world.member()]);
    other = await world.member();
    await makeFollower(world, reader.uid, author.uid);
    post = await shareReflection(world, author);
    await makeFollower(world, other.uid, author.uid);
    await encourage(world, other, post);
    await eventually(async () => expect((await post.read()).encourageCount).toBe(1));
    phone = await world.phoneOf(reader);
    stopWatching = phone.dispatch(watchFeed({ next() {} }));
    await eventually(() => expect(heard()).toBe(1));
  });

  test.each([3, 4, 5])('after %i taps, each made as the last one lands', async taps => {
    for (let tap = 0; tap < taps; tap++) {
      phone.dispatch(toggleEncouragement(post));
      await eventually(() => expect(phone.select(selectUnsentCount)).toBe(0));
    }
    await allSent(phone);
    await eventually(() => expect([heard(), shown()]).toEqual([1 + (taps % 2), 1 + (taps % 2)]));
  });

  test('after one is given offline while another is taken back', async () => {
    phone.setOnline(false);
    phone.dispatch(toggleEncouragement(post));
    stopWatching();
    await encourage(world, other, post, false);
    await eventually(async () => expect((await post.read()).encourageCount).toBe(0));
    phone.setOnline(true);
    await eventually(async () => expect((await post.read()).encourageCount).toBe(1));
    phone.dispatch(watchFeed({ next() {} }));
    await allSent(phone);
    await eventually(() => expect([heard(), shown()]).toEqual([1, 1]));
  });
});

test('totals that a lost trigger left short heal at the next open', async () => {
  const [member, phone] = await memberWithPhone({ prayedDaysAgo: [2, 3] });
  // Its triggers have run by the time that a later log's has.
  const { uid } = await world.member();
  await world.writeHold(uid);
  await eventually(async () => expect(await world.read(`streaks/${uid}`)).not.toBeNull());
  await world.db.doc(`streaks/${member.uid}`).update({ days: 'p', total: 1, longest: 1 });
  await eventually(() => expect(phone.select(selectStreak).total).toBe(1));
  await phone.dispatch((_dispatch, _getState, { saveNow }) => saveNow());

  await phone.restart();
  await eventually(() =>
    expect(phone.select(selectStreak)).toMatchObject({ total: 2, longest: 2 }),
  );
});
