import { generateKeyPairSync, randomInt } from 'node:crypto';
import { jwtVerify } from 'jose';
import { appStore } from '../../functions/src/premium/appStore';
import { DAY_MS } from '../../libs/domain/localDate';
import { getBillingId, verifySubscription } from '../../libs/domain/premium/subscription';
import { certificate, receiptSigner, signed } from '../support/appleCertificates';
import { mockServer } from '../support/mockServer';
import { testServer } from '../support/server';

const stores = new Map();
const server = testServer(() => ({ stores }));
const apiKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const NOW = Date.now();
const inDays = days => NOW + days * DAY_MS;
const books = new Map();
let root, signer, apple;

beforeAll(async () => {
  root = await certificate('CN=Test Root', { ca: true });
  signer = await receiptSigner(root);
  apple = await mockServer(async ({ url, headers }) => {
    const { payload, protectedHeader } = await jwtVerify(
      headers.authorization.slice('Bearer '.length),
      apiKey.publicKey,
      { issuer: 'issuer', audience: 'appstoreconnect-v1' },
    );
    return payload.bid === 'com.daywick' && protectedHeader.kid === 'key'
      ? (books.get(url) ?? [404, {}])
      : [401, {}];
  });
  stores.set(
    'appStore',
    appStore({
      bundleId: 'com.daywick',
      issuerId: 'issuer',
      keyId: 'key',
      privateKey: apiKey.privateKey.export({ type: 'pkcs8', format: 'pem' }),
      rootFingerprint: root.fingerprint,
      apiUrls: [`${apple.url}/Production`, `${apple.url}/Sandbox`],
    }),
  );
});
afterAll(() => apple.close());

const verify = (uid, data) =>
  server.call(uid, verifySubscription, { receipt: data ? { store: 'appStore', data } : null });

/** A member who has just paid, and a way to change what Apple says afterwards. */
async function buyer(changes = {}) {
  const { uid } = await server.member();
  const transaction = {
    bundleId: 'com.daywick',
    environment: 'Production',
    type: 'Auto-Renewable Subscription',
    inAppOwnershipType: 'PURCHASED',
    originalTransactionId: String(randomInt(1e12)),
    productId: 'daywick.premium.monthly',
    expiresDate: inDays(30),
    appAccountToken: (await server.call(uid, getBillingId)).toUpperCase(),
    ...changes,
  };
  const { environment, originalTransactionId } = transaction;
  const path = `/${environment}/inApps/v1/subscriptions/${originalTransactionId}`;
  async function appleSays({ status = 1, renewal, ...latest } = {}) {
    const last = {
      originalTransactionId,
      status,
      signedTransactionInfo: await signed(signer, { ...transaction, ...latest }),
      signedRenewalInfo: await signed(signer, { autoRenewStatus: 1, ...renewal }),
    };
    books.set(path, [200, { data: [{ lastTransactions: [last] }] }]);
  }
  await appleSays();
  return { uid, path, transaction, appleSays, receipt: await signed(signer, transaction) };
}

test.each(['Production', 'Sandbox'])(
  'a %s purchase writes the subscription, and a replay extends nothing',
  async environment => {
    const { uid, receipt, transaction } = await buyer({ environment });
    await verify(uid, receipt);
    await verify(uid, receipt);
    expect(await server.read(`users/${uid}`)).toMatchObject({ premiumUntil: inDays(30) });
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
  books.set(path.replace('Sandbox', 'Production'), [401, {}]);
  expect(await verify(uid, receipt)).toMatchObject({ premiumUntil: inDays(30) });
});

test.each([
  ['a renewal', { expiresDate: inDays(60) }, 'active', 60],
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

const signedUnder = chain => async claims => signed(await receiptSigner(root, chain), claims);
const claiming = changes => claims => signed(signer, { ...claims, ...changes });
const impostor = async () => receiptSigner(await certificate('CN=Test Root', { ca: true }));

test.each([
  ['under another root', async claims => signed(await impostor(), claims)],
  [
    'that only names our root',
    async claims => {
      const other = await impostor();
      return signed({ ...other, x5c: [...other.x5c.slice(0, 2), ...root.x5c] }, claims);
    },
  ],
  [
    'signed by another key',
    async claims => signed({ ...(await impostor()), x5c: signer.x5c }, claims),
  ],
  ['with a short chain', claims => signed({ ...signer, x5c: signer.x5c.slice(0, 2) }, claims)],
  ['from an unmarked leaf', signedUnder({ leaf: { oid: '1.2.3.4' } })],
  ['from an unmarked intermediate', signedUnder({ intermediate: { oid: '1.2.3.4' } })],
  ['whose intermediate is no authority', signedUnder({ intermediate: { ca: false } })],
  ['from an expired leaf', signedUnder({ leaf: { daysLeft: -1 } })],
  ['for another app', claiming({ bundleId: 'com.other' })],
  ['for another product', claiming({ productId: 'coins' })],
  ['from a developer’s own machine', claiming({ environment: 'Xcode' })],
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
  expect(await verify(other.uid, receipt)).toMatchObject({ premiumUntil: inDays(30) });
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
  books.set(path, [503, {}]);
  await expect(verify(uid)).rejects.toThrow('answered 503');
  expect(await server.read(`users/${uid}`)).toMatchObject({ premiumUntil: inDays(30) });
});
