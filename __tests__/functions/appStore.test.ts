import * as logger from 'firebase-functions/logger';
import { getBillingId, verifySubscription } from '../../libs/domain/premium/subscription';
import { certificate, receiptSigner, signed } from '../support/appleCertificates';
import { inDays, mockApple } from '../support/mockApple';
import { testServer } from '../support/server';

jest.mock('firebase-functions/logger');

const apple = mockApple();
const server = testServer(() => ({ stores: apple.stores }));

beforeEach(() => jest.clearAllMocks());

const verify = (uid, data) =>
  server.call(uid, verifySubscription, { receipt: data ? { store: 'appStore', data } : null });

async function buyer(changes) {
  const { uid } = await server.member();
  return { uid, ...(await apple.sell(await server.call(uid, getBillingId), changes)) };
}

test.each(['Production', 'Sandbox'])(
  'a %s purchase writes the subscription, and a replay extends nothing',
  async environment => {
    const { uid, receipt, transaction } = await buyer({ environment });
    await verify(uid, receipt);
    await verify(uid, receipt);
    expect(await server.read(`users/${uid}`)).toMatchObject({ premiumUntil: inDays(33) });
    expect(await server.read(`subscriptions/${uid}`)).toMatchObject({
      userId: uid,
      plan: 'monthly',
      status: 'active',
      currentPeriodEnd: inDays(30),
      externalId: transaction.originalTransactionId,
      sandbox: environment === 'Sandbox',
    });
  },
);

test('a reviewer’s purchase goes through while production still turns the key away', async () => {
  const { uid, receipt, path } = await buyer({ environment: 'Sandbox' });
  apple.answers.set(path.replace('Sandbox', 'Production'), [401, {}]);
  expect(await verify(uid, receipt)).toMatchObject({ premiumUntil: inDays(33) });
});

test.each([
  ['a renewal', { expiresDate: inDays(60) }, 'active', 63],
  ['a cancellation', { renewal: { autoRenewStatus: 0 } }, 'canceled', 30],
  [
    'a failed payment in its grace period',
    { status: 4, renewal: { gracePeriodExpiresDate: inDays(46) } },
    'past_due',
    46,
  ],
  ['a failed payment being retried', { status: 3, expiresDate: inDays(-1) }, 'past_due', -1],
  ['an expiry', { status: 2, expiresDate: inDays(-2) }, 'expired', -2],
  ['a refund', { status: 5, revocationDate: inDays(-3) }, 'expired', -3],
])('%s is picked up, and the first receipt does not undo it', async (_name, news, status, days) => {
  const { uid, receipt, appleSays } = await buyer();
  await verify(uid, receipt);
  await appleSays(news);
  for (const data of [null, receipt]) {
    expect(await verify(uid, data)).toMatchObject({
      subscription: { status },
      premiumUntil: inDays(days),
    });
    expect(await server.read(`users/${uid}`)).toMatchObject({ premiumUntil: inDays(days) });
  }
});

const signedUnder = chain => async claims => signed(await receiptSigner(apple.root, chain), claims);
const claiming = changes => claims => signed(apple.signer, { ...claims, ...changes });
const impostor = async () => receiptSigner(await certificate('CN=Test Root', { ca: true }));

test.each([
  ['under another root', async claims => signed(await impostor(), claims)],
  [
    'that only names our root',
    async claims => {
      const other = await impostor();
      return signed({ ...other, x5c: [...other.x5c.slice(0, 2), ...apple.root.x5c] }, claims);
    },
  ],
  [
    'signed by another key',
    async claims => signed({ ...(await impostor()), x5c: apple.signer.x5c }, claims),
  ],
  [
    'with a short chain',
    claims => signed({ ...apple.signer, x5c: apple.signer.x5c.slice(0, 2) }, claims),
  ],
  ['from an unmarked leaf', signedUnder({ leaf: { oid: '1.2.3.4' } })],
  ['from an unmarked intermediate', signedUnder({ intermediate: { oid: '1.2.3.4' } })],
  ['whose intermediate is no authority', signedUnder({ intermediate: { ca: false } })],
  ['from an expired leaf', signedUnder({ leaf: { daysLeft: -1 } })],
  ['for another app', claiming({ bundleId: 'com.other' })],
  ['for another product', claiming({ productId: 'coins' })],
  ['from a developer’s own machine', claiming({ environment: 'Xcode' })],
  ['shared by family', claiming({ inAppOwnershipType: 'FAMILY_SHARED' })],
  ['that Apple does not know', claiming({ originalTransactionId: '1' })],
  ['that is only text', () => 'not a receipt'],
])('a receipt %s is refused', async (_name, make) => {
  const { uid, transaction } = await buyer();
  await expect(verify(uid, await make(transaction))).rejects.toMatchObject({
    failure: 'refused',
    reason: 'invalidReceipt',
  });
  expect(await server.read(`users/${uid}`)).toMatchObject({ premiumUntil: null });
});

test('a receipt serves its buyer alone, until that account is deleted', async () => {
  const { uid, receipt } = await buyer();
  const other = await server.member();
  await expect(verify(other.uid, receipt)).rejects.toMatchObject({ reason: 'receiptInUse' });
  await verify(uid, receipt);
  await expect(verify(other.uid, receipt)).rejects.toMatchObject({ reason: 'receiptInUse' });

  await server.db.doc(`users/${uid}`).delete();
  await Promise.all(server.features.map(feature => feature.erase?.(uid)));
  expect(await verify(other.uid, receipt)).toMatchObject({ premiumUntil: inDays(33) });
});

test('of two accounts racing with an unmarked receipt, one wins', async () => {
  const { uid, receipt } = await buyer({ appAccountToken: undefined });
  const other = await server.member();
  const outcomes = await Promise.allSettled([verify(uid, receipt), verify(other.uid, receipt)]);
  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('an outage at Apple takes nobody’s Premium away', async () => {
  const { uid, receipt, path } = await buyer();
  await verify(uid, receipt);
  apple.answers.set(path, [503, {}]);
  await expect(verify(uid)).rejects.toMatchObject({ failure: 'unreachable' });
  expect(await server.read(`users/${uid}`)).toMatchObject({ premiumUntil: inDays(33) });
});

test.each([
  [404, 4040002, 'unreachable', 'warn'],
  [404, 4040004, 'unreachable', 'warn'],
  [404, 4040006, 'unreachable', 'warn'],
  [429, 4290000, 'unreachable', 'warn'],
  [404, 4040003, 'unreachable', 'error'],
  [400, 4000002, 'unreachable', 'error'],
  [404, undefined, 'unreachable', 'error'],
  [404, 4040010, 'refused', 'info'],
])('Apple’s %i, code %s, is %s and logged as %s', async (status, code, failure, level) => {
  const { uid, receipt, path } = await buyer();
  apple.answers.set(path, [status, code && { errorCode: code }]);
  await expect(verify(uid, receipt)).rejects.toMatchObject({ failure });
  expect(logger[level]).toHaveBeenCalledWith(expect.any(String), {
    event: 'storeError',
    host: apple.server.host,
    status,
    code,
  });
});

test('a seat that someone else paid for gives Premium until it is taken back', async () => {
  const { receipt, appleSays } = await buyer({ inAppOwnershipType: 'ASSIGNED' });
  const { uid } = await server.member();
  await appleSays({ renewal: null });
  expect(await verify(uid, receipt)).toMatchObject({ subscription: { status: 'active' } });
  await appleSays({ status: 5, revocationDate: inDays(-1), revocationType: 'ASSIGNMENT_REVOKE' });
  expect(await verify(uid)).toMatchObject({ premiumUntil: inDays(-1) });
});
