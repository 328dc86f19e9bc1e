import { generateKeyPairSync, randomInt } from 'node:crypto';
import { jwtVerify } from 'jose';
import { appStore } from '../../functions/src/premium/appStore';
import { DAY_MS } from '../../libs/domain/localDate';
import { certificate, receiptSigner, signed } from './appleCertificates';
import { mockServer } from './mockServer';

export const NOW = Date.now();
export const inDays = days => NOW + days * DAY_MS;

const TRANSACTION_NOT_FOUND = [404, { errorCode: 4040010 }];

/** The App Store Server API on loopback. `stores` holds the real adapter, pointed at it. Call it at the top of a file. */
export function mockApple() {
  const apiKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const apple = {
    stores: new Map(),
    /** By path: `[status, json]`. */
    answers: new Map(),

    /** A subscription that has just been paid for, and a way to change what Apple says of it. */
    async sell(billingId, changes = {}) {
      const transaction = {
        bundleId: 'com.daywick',
        environment: 'Production',
        type: 'Auto-Renewable Subscription',
        inAppOwnershipType: 'PURCHASED',
        originalTransactionId: String(randomInt(1e12)),
        productId: 'daywick.premium.monthly',
        expiresDate: inDays(30),
        appAccountToken: billingId?.toUpperCase(),
        ...changes,
      };
      const { environment, originalTransactionId } = transaction;
      const path = `/${environment}/inApps/v1/subscriptions/${originalTransactionId}`;
      async function appleSays({ status = 1, renewal = {}, ...latest } = {}) {
        const last = {
          originalTransactionId,
          status,
          signedTransactionInfo: await signed(apple.signer, { ...transaction, ...latest }),
          signedRenewalInfo: renewal
            ? await signed(apple.signer, { autoRenewStatus: 1, ...renewal })
            : undefined,
        };
        apple.answers.set(path, [200, { data: [{ lastTransactions: [last] }] }]);
      }
      await appleSays();
      return {
        path,
        transaction,
        appleSays,
        receipt: await signed(apple.signer, transaction),
        timesAsked: () => apple.server.requests.filter(({ url }) => url === path).length,
      };
    },
  };

  beforeAll(async () => {
    apple.root = await certificate('CN=Test Root', { ca: true });
    apple.signer = await receiptSigner(apple.root);
    apple.server = await mockServer(async ({ url, headers }) => {
      const { payload, protectedHeader } = await jwtVerify(
        headers.authorization.slice('Bearer '.length),
        apiKey.publicKey,
        { issuer: 'issuer', audience: 'appstoreconnect-v1' },
      );
      return payload.bid === 'com.daywick' && protectedHeader.kid === 'key'
        ? (apple.answers.get(url) ?? TRANSACTION_NOT_FOUND)
        : [401, {}];
    });
    apple.stores.set(
      'appStore',
      appStore({
        bundleId: 'com.daywick',
        issuerId: 'issuer',
        keyId: 'key',
        privateKey: apiKey.privateKey.export({ type: 'pkcs8', format: 'pem' }),
        rootFingerprint: apple.root.fingerprint,
        apiUrls: [`${apple.server.url}/Production`, `${apple.server.url}/Sandbox`],
      }),
    );
  });
  afterAll(() => apple.server.close());
  return apple;
}
