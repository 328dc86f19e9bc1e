import { randomUUID } from 'node:crypto';
import * as logger from 'firebase-functions/logger';
import { fakeReceipt } from '../../dev/fakeReceipt';
import { premiumAdapters } from '../../functions/src/premium/adapters';
import { play } from '../../functions/src/premium/play';
import { DAY_MS } from '../../libs/domain/localDate';
import { getBillingId, verifySubscription } from '../../libs/domain/premium/subscription';
import { mockServer } from '../support/mockServer';
import { testServer } from '../support/server';

jest.mock('firebase-functions/logger');

// The release's own adapters, with nothing configured until the test adds Play.
const server = testServer(() => premiumAdapters({}));
const PURCHASES = '/androidpublisher/v3/applications/com.daywick/purchases';
const NOW = Date.now();
const inDays = days => NOW + days * DAY_MS;
const books = new Map();
let google;

const playError = (code, reason) => [code, { error: { code, errors: [{ reason }] } }];

beforeAll(async () => {
  google = await mockServer(({ method, url, headers }) => {
    if (headers.authorization !== 'Bearer access') {
      return [401, {}];
    }
    return method === 'POST'
      ? [200, {}]
      : (books.get(url.replace(`${PURCHASES}/subscriptionsv2/tokens/`, '')) ??
          playError(400, 'invalid'));
  });
  server.stores.set(
    'play',
    play({ packageName: 'com.daywick', apiUrl: google.url, accessToken: async () => 'access' }),
  );
});
beforeEach(() => server.setTime(NOW));
afterAll(() => google.close());

const verify = (uid, data) =>
  server.call(uid, verifySubscription, { receipt: data ? { store: 'play', data } : null });
const acknowledgements = token =>
  google.requests
    .filter(({ method, url }) => method === 'POST' && url.includes(token))
    .map(({ url }) => url);

function playSays({
  token = randomUUID(),
  state = 'ACTIVE',
  days = 365,
  productId = 'daywick.premium.yearly',
  ...rest
} = {}) {
  const lineItems = [{ productId, expiryTime: new Date(inDays(days)).toISOString() }];
  books.set(token, [200, { subscriptionState: `SUBSCRIPTION_STATE_${state}`, lineItems, ...rest }]);
  return token;
}

test('a purchase is written, then acknowledged, but never for the wrong account', async () => {
  const [buyer, other] = [await server.member(), await server.member()];
  const token = playSays({
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    externalAccountIdentifiers: {
      obfuscatedExternalAccountId: await server.call(buyer.uid, getBillingId),
    },
  });
  await expect(verify(other.uid, token)).rejects.toMatchObject({ reason: 'receiptInUse' });
  expect(acknowledgements(token)).toEqual([]);

  expect(await verify(buyer.uid, token)).toEqual({
    premiumUntil: inDays(368),
    subscription: { plan: 'yearly', status: 'active', currentPeriodEnd: inDays(365) },
  });
  expect(acknowledgements(token)).toEqual([
    `${PURCHASES}/subscriptions/daywick.premium.yearly/tokens/${token}:acknowledge`,
  ]);
});

test.each([
  ['ACTIVE', 'active', 403],
  ['CANCELED', 'canceled', 400],
  ['IN_GRACE_PERIOD', 'past_due', 400],
  ['ON_HOLD', 'past_due', 0],
  ['PAUSED', 'expired', 0],
  ['EXPIRED', 'expired', 0],
])('%s becomes %s', async (state, status, days) => {
  const { uid } = await server.member();
  const token = playSays();
  await verify(uid, token);
  playSays({ token, state, days: 400 });
  expect(await verify(uid)).toMatchObject({ subscription: { status }, premiumUntil: inDays(days) });
});

test('restoring an old, ended purchase leaves the current one standing', async () => {
  const { uid } = await server.member();
  await verify(uid, playSays());
  expect(await verify(uid, playSays({ state: 'EXPIRED', days: -90 }))).toMatchObject({
    subscription: { status: 'active' },
    premiumUntil: inDays(368),
  });
});

test('a change of plan replaces the purchase that it links to, for the same account only', async () => {
  const [buyer, other] = [await server.member(), await server.member()];
  const first = playSays();
  await verify(buyer.uid, first);
  const second = playSays({
    linkedPurchaseToken: first,
    productId: 'daywick.premium.monthly',
    days: 200,
  });
  await expect(verify(other.uid, second)).rejects.toMatchObject({ reason: 'receiptInUse' });
  expect(await verify(buyer.uid, second)).toMatchObject({
    subscription: { plan: 'monthly' },
    premiumUntil: inDays(203),
  });
});

test('a purchase that Play has forgotten has expired, but not while it is paid for', async () => {
  const { uid } = await server.member();
  const token = playSays({ days: 30 });
  await verify(uid, token);
  books.set(token, playError(410, 'purchaseTokenNoLongerValid'));
  await expect(verify(uid)).rejects.toMatchObject({ failure: 'unreachable' });
  server.setTime(inDays(100));
  expect(await verify(uid)).toMatchObject({
    subscription: { status: 'expired' },
    premiumUntil: inDays(30),
  });
});

test('a wrong package name is the operator’s to hear of, and no fault of the receipt', async () => {
  const { uid } = await server.member();
  books.set('secret-token', playError(404, 'applicationNotFound'));
  await expect(verify(uid, 'secret-token')).rejects.toMatchObject({ failure: 'unreachable' });
  const logged = JSON.stringify(logger.error.mock.calls);
  expect(logged).toContain('applicationNotFound');
  expect(logged).not.toContain('secret-token');
});

test.each([
  ['unpaid', () => playSays({ state: 'PENDING' }), 'purchasePending'],
  ['for another product', () => playSays({ productId: 'coins' }), 'invalidReceipt'],
  ['unknown', () => 'unknown', 'invalidReceipt'],
  ['a path', () => `x/../${playSays()}`, 'invalidReceipt'],
])('a token that is %s gives no Premium', async (_name, token, reason) => {
  const { uid } = await server.member();
  await expect(verify(uid, token())).rejects.toMatchObject({ reason });
  expect(await server.read(`subscriptions/${uid}`)).toBeNull();
});

test.each([
  { store: 'appStore', data: 'anything' },
  fakeReceipt({ id: 'free', plan: 'yearly', boughtAt: NOW, status: 'active' }),
])('the release refuses a $store receipt that it is not configured for', async receipt => {
  const { uid } = await server.member();
  await expect(server.call(uid, verifySubscription, { receipt })).rejects.toMatchObject({
    reason: 'storeNotConfigured',
  });
});
