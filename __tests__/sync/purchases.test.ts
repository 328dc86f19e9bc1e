// The app and the server with their real adapters. Only StoreKit and Apple's server are stand-ins.
import { giveReflections } from '../../dev/sample/reflections';
import { createApi, rethrowForClient } from '../../functions/src/core/api';
import { premiumFeature } from '../../functions/src/premium';
import { refused } from '../../libs/ports/errors';
import { draftChanged, draftOpened } from '../../libs/redux/journal/draftsSlice';
import { selectDrafts } from '../../libs/redux/journal/selectors';
import { selectIsPremium, selectMember } from '../../libs/redux/member/selectors';
import { restorePurchases, subscribe } from '../../libs/redux/premium/purchases';
import { storeBilling } from '../../src/services/phone/storeBilling';
import { fakeStoreKit } from '../support/fakeStoreKit';
import { daily, ownedIn, writeOn } from '../support/journal';
import { inDays, mockApple } from '../support/mockApple';
import { allSent, eventually, noticesOn, testPhones } from '../support/phone';

jest.mock('firebase-functions/logger');

const apple = mockApple();
const world = testPhones();

const serverAt = time =>
  premiumFeature({ ...world, stores: apple.stores, now: () => time ?? Date.now() }, world.features);
const api = createApi(world, serverAt().handlers);

const answerOf = outcome =>
  outcome.catch(rethrowForClient).then(
    result => Response.json({ result }),
    error => Response.json({ error }, { status: error.httpErrorCode.status }),
  );

/** The emulator's functions know only the stand-in store, so this one endpoint is served from here. */
function serveVerification(phone) {
  phone.network.functions.serve('verifySubscription', body => {
    const { data } = JSON.parse(body);
    return answerOf(api(data, { uid: data.uid, token: {} }));
  });
}

async function iPhone({ member, store = fakeStoreKit(apple), sketch } = {}) {
  member ??= await world.member(sketch);
  const phone = await world.phoneOf(null, { billing: storeBilling(store.module) });
  serveVerification(phone);
  await phone.signIn(member);
  return { member, phone, store };
}

const isConfirming = phone => phone.select(state => state.premium.confirming);

const settled = (phone, store) =>
  eventually(() => {
    expect(phone.select(selectIsPremium)).toBe(true);
    expect([isConfirming(phone), store.unfinished.size]).toEqual([false, 0]);
  });

/** Runs the job with this member alone due, since other tests share the database. */
async function recheck({ uid }) {
  await world.db.doc(`subscriptions/${uid}`).update({ recheckAt: new Date(0) });
  await serverAt().jobs.recheckSubscriptions.run();
}

test('a purchase gives Premium, and is finished only then', async () => {
  const { member, phone, store } = await iPhone();
  await phone.dispatch(subscribe('yearly'));
  await settled(phone, store);
  expect(await world.read(`subscriptions/${member.uid}`)).toMatchObject({
    plan: 'yearly',
    externalId: store.sale.transaction.originalTransactionId,
  });
});

test.each(['open', 'closed'])('a purchase approved while the app is %s goes through', async app => {
  const { phone, store } = await iPhone();
  store.outcome = 'pending';
  await expect(phone.dispatch(subscribe('monthly'))).rejects.toThrow('purchasePending');
  expect(phone.select(selectIsPremium)).toBe(false);
  await (app === 'closed' && phone.kill());
  await store.approve();
  await (app === 'closed' && phone.launch());
  await settled(phone, store);
});

test('an approved purchase is being confirmed even before the member’s record shows its id', async () => {
  const { phone, store } = await iPhone();
  phone.network.firestore.hang();
  store.outcome = 'pending';
  await expect(phone.dispatch(subscribe('monthly'))).rejects.toThrow('purchasePending');
  await store.approve();
  await eventually(() => expect(isConfirming(phone)).toBe(true));

  phone.network.firestore.restore();
  await settled(phone, store);
});

test('a renewal with the app closed is recorded, and a refund reaches an open app', async () => {
  const { member, phone, store } = await iPhone();
  await phone.dispatch(subscribe('monthly'));
  await phone.kill();
  await store.sale.appleSays({ expiresDate: inDays(60) });
  await recheck(member);
  expect(await world.read(`users/${member.uid}`)).toMatchObject({ premiumUntil: inDays(63) });
  await phone.launch();
  await eventually(() => expect(phone.select(selectMember).premiumUntil).toBe(inDays(63)));

  await store.sale.appleSays({ status: 5, revocationDate: inDays(-1) });
  await recheck(member);
  await eventually(() => expect(phone.select(selectIsPremium)).toBe(false));
});

test('through an outage after paying it is being confirmed, and then is, unasked', async () => {
  const { phone, store } = await iPhone();
  store.afterCharge = () => apple.answers.set(store.sale.path, [404, { errorCode: 4040006 }]);
  await phone.dispatch(subscribe('monthly'));
  expect([isConfirming(phone), store.unfinished.size]).toEqual([true, 1]);
  await phone.restart();
  await eventually(() => expect(store.sale.timesAsked()).toBeGreaterThan(2));
  expect(isConfirming(phone)).toBe(true);

  await store.sale.appleSays();
  await settled(phone, store);
  expect(phone.reported).toEqual([]);
});

test('a confirmation that ends in a refusal says so', async () => {
  const { phone, store } = await iPhone();
  store.afterCharge = () => apple.answers.set(store.sale.path, [503, {}]);
  await phone.dispatch(subscribe('monthly'));
  apple.answers.delete(store.sale.path);
  await eventually(() => expect(noticesOn(phone)).toEqual(['premium.confirming.refused']));
  expect([isConfirming(phone), store.unfinished.size]).toEqual([false, 1]);
});

test('Restore finds a plan that the server never heard of, for its buyer alone', async () => {
  const { member, phone, store } = await iPhone();
  store.outcome = 'pending';
  await expect(phone.dispatch(subscribe('monthly'))).rejects.toThrow('purchasePending');
  await phone.kill();
  await store.approve();

  const other = await iPhone({ store });
  await expect(other.phone.dispatch(restorePurchases())).rejects.toThrow('receiptInUse');
  expect([isConfirming(other.phone), noticesOn(other.phone)]).toEqual([false, []]);

  store.unfinished.clear();
  const own = await iPhone({ member, store });
  expect(own.phone.select(selectIsPremium)).toBe(false);
  await own.phone.dispatch(restorePurchases());
  expect(own.phone.select(selectIsPremium)).toBe(true);
});

test('reflections refused over the limit are resent with Premium, privately, unless touched', async () => {
  const { member, phone } = await iPhone();
  phone.setOnline(false);
  for (const text of ['Left alone.', 'To be shared.', 'Edited.', 'Opened.']) {
    await writeOn(phone, { text, shared: text === 'To be shared.' });
  }
  await giveReflections(world, member.uid, daily(30));
  phone.setOnline(true);
  await allSent(phone);
  const idOf = words => phone.select(selectDrafts).find(({ text }) => text === words).id;
  phone.dispatch(draftChanged({ id: idOf('Edited.'), text: 'Edited, and half' }));
  phone.dispatch(draftOpened(idOf('Opened.')));

  await phone.dispatch(subscribe('monthly'));
  await allSent(phone);
  const todays = (await ownedIn(world, 'reflections', member))
    .filter(({ localDate }) => localDate === member.today)
    .map(({ text, shared }) => [text, shared]);
  expect(todays.sort()).toEqual([
    ['Left alone.', false],
    ['To be shared.', false],
  ]);
  expect(phone.select(selectDrafts).map(({ text }) => text)).toEqual([
    'Edited, and half',
    'Opened.',
  ]);
  expect(noticesOn(phone)).toContain('journal.notices.resent');
});

test('a phone that wrongly believes in its Premium resends once, and keeps the words', async () => {
  const { phone } = await iPhone({ sketch: { premium: true } });
  const refuse = jest.fn(() => answerOf(Promise.reject(refused('limit'))));
  phone.network.functions.intercept('saveReflection', refuse);
  await writeOn(phone, { text: 'One too many.' });
  await allSent(phone);
  expect(refuse).toHaveBeenCalledTimes(2);
  expect(phone.select(selectDrafts)).toMatchObject([{ text: 'One too many.' }]);
});
