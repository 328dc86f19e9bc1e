import { Timestamp } from 'firebase-admin/firestore';
import { recheckDue } from '../../functions/src/premium/recheck';
import { setListing } from '../../libs/domain/leaderboard/endpoints';
import { HOUR_MS, MINUTE_MS } from '../../libs/domain/localDate';
import { verifySubscription } from '../../libs/domain/premium/subscription';
import { grantPremium } from '../../scripts/moderation/members';
import { inDays, mockApple, NOW } from '../support/mockApple';
import { testServer } from '../support/server';

jest.mock('firebase-functions/logger');

const apple = mockApple();
const server = testServer(() => ({ stores: apple.stores }));

beforeEach(() => server.setTime(NOW));
afterEach(() =>
  Promise.all(
    ['subscriptions', 'server'].map(name => server.db.recursiveDelete(server.db.collection(name))),
  ),
);

async function subscriber() {
  const { uid } = await server.member();
  const sale = await apple.sell();
  await server.call(uid, verifySubscription, {
    receipt: { store: 'appStore', data: sale.receipt },
  });
  return { uid, ...sale };
}

function recheckAt(time) {
  server.setTime(time);
  return server.runJob('recheckSubscriptions');
}

const premiumUntil = async uid => (await server.read(`users/${uid}`)).premiumUntil;

test('a member who never opens the app stays on the leaderboard through a renewal', async () => {
  const { uid, appleSays } = await subscriber();
  await server.call(uid, setListing, { listed: true });
  await appleSays({ expiresDate: inDays(60) });
  server.setTime(inDays(30) + MINUTE_MS);
  await server.runJob('turnOverLeaderboard');
  expect(await server.read(`leaderboard/${uid}`)).not.toBeNull();

  await recheckAt(inDays(30) + 5 * MINUTE_MS);
  server.setTime(inDays(45));
  await server.runJob('turnOverLeaderboard');
  expect(await server.read(`leaderboard/${uid}`)).not.toBeNull();
});

test('the store is asked once a day, which catches a refund, and not for ever', async () => {
  const { uid, appleSays, timesAsked } = await subscriber();
  await appleSays({ status: 5, revocationDate: inDays(0.5) });
  await recheckAt(inDays(0.9));
  expect(timesAsked()).toBe(1);
  await recheckAt(inDays(1));
  expect(await premiumUntil(uid)).toBe(inDays(0.5));

  await recheckAt(inDays(40));
  await recheckAt(inDays(50));
  expect(timesAsked()).toBe(3);
});

test('a renewal that is late is asked after each hour, and the leeway does not grow', async () => {
  const { uid, timesAsked } = await subscriber();
  for (const time of [inDays(29.9), inDays(30), inDays(30) + MINUTE_MS, inDays(30) + HOUR_MS]) {
    await recheckAt(time);
  }
  expect(timesAsked()).toBe(4);
  expect(await premiumUntil(uid)).toBe(inDays(33));
});

test('a check that fails holds up no other, and is tried again in an hour', async () => {
  const [unlucky, lucky] = [await subscriber(), await subscriber()];
  apple.answers.set(unlucky.path, [503, {}]);
  await lucky.appleSays({ expiresDate: inDays(60) });
  await recheckAt(inDays(30));
  await recheckAt(inDays(30) + 5 * MINUTE_MS);
  expect(unlucky.timesAsked()).toBe(2);
  expect(await premiumUntil(unlucky.uid)).toBe(inDays(33));
  expect(await premiumUntil(lucky.uid)).toBe(inDays(63));

  await unlucky.appleSays({ expiresDate: inDays(60) });
  await recheckAt(inDays(30) + HOUR_MS);
  expect(await premiumUntil(unlucky.uid)).toBe(inDays(63));
});

test('a run stops at its limit, and the next takes up the rest', async () => {
  const all = await Promise.all(Array.from({ length: 5 }, subscriber));
  const asked = () => all.map(({ timesAsked }) => timesAsked()).sort();
  server.setTime(inDays(2));
  await recheckDue(server, server.features, { atOnce: 2, pages: 2 });
  expect(asked()).toEqual([1, 2, 2, 2, 2]);
  await recheckDue(server, server.features, { atOnce: 2, pages: 2 });
  expect(asked()).toEqual([2, 2, 2, 2, 2]);
});

test('a subscription that version 1 stored is picked up', async () => {
  const { uid } = await server.member({ premiumUntil: inDays(30) });
  const { transaction } = await apple.sell(undefined, { expiresDate: inDays(60) });
  await server.db.doc(`subscriptions/${uid}`).set({
    userId: uid,
    plan: 'monthly',
    status: 'active',
    currentPeriodEnd: Timestamp.fromMillis(inDays(30)),
    store: 'appStore',
    externalId: transaction.originalTransactionId,
    sandbox: false,
    checkedAt: Timestamp.fromMillis(NOW),
  });
  await recheckAt(inDays(30));
  expect(await premiumUntil(uid)).toBe(inDays(63));
});

test('a grant outlasts a refund, and ending one leaves the leeway', async () => {
  const [refunded, paying] = [await subscriber(), await subscriber()];
  await grantPremium(server, refunded.uid, '2090-01-01');
  const granted = await premiumUntil(refunded.uid);
  await refunded.appleSays({ status: 5, revocationDate: inDays(1) });
  await recheckAt(inDays(2));
  expect(await server.read(`subscriptions/${refunded.uid}`)).toMatchObject({ status: 'expired' });
  expect(await premiumUntil(refunded.uid)).toBe(granted);

  await grantPremium(server, paying.uid, '2090-01-01');
  await grantPremium(server, paying.uid, '2020-01-01');
  expect(await premiumUntil(paying.uid)).toBe(inDays(33));
});

test.each([
  ['the app', uid => server.call(uid, verifySubscription, { receipt: null })],
  ['the schedule', () => recheckAt(inDays(36) + HOUR_MS)],
])('a grace day lost just after a renewal was recorded is given by %s', async (_name, check) => {
  const { uid, appleSays } = await subscriber();
  server.setTime(inDays(36));
  await server.pray(uid, inDays(34));
  await server.pray(uid, inDays(36));
  await appleSays({ expiresDate: inDays(60) });
  const streak = server.features.find(feature => feature.onPremiumRenewed);
  jest.spyOn(streak, 'onPremiumRenewed').mockRejectedValueOnce(new Error('Cut off'));
  await expect(server.call(uid, verifySubscription, { receipt: null })).rejects.toThrow('Cut off');
  expect(await server.read(`streaks/${uid}`)).toMatchObject({ days: 'p.p' });

  await check(uid);
  expect(await server.read(`streaks/${uid}`)).toMatchObject({ days: 'pgp' });
});
