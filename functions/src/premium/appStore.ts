import { importPKCS8, SignJWT } from 'jose';
import * as v from 'valibot';
import { refused } from '../../../libs/ports/errors';
import { signedClaims } from './appleSignature';
import { askStore, planOf, type ErrorReader, type Purchase, type Store } from './store';

interface AppStoreSettings {
  bundleId: string;
  issuerId: string;
  keyId: string;
  privateKey: string;
  rootFingerprint: string;
  /** Asked in turn: production, then the sandbox that App Review buys in. */
  apiUrls: string[];
}

const STATUS = { active: 1, expired: 2, billingRetry: 3, billingGrace: 4, revoked: 5 };

// From `APIError` in Apple's App Store Server Library.
const NO_SUCH_PURCHASE = [4000006, 4000008, 4040001, 4040005, 4040010];
const RETRYABLE = [4040002, 4040004, 4040006];

const readError: ErrorReader = body => {
  const code = v.is(v.object({ errorCode: v.number() }), body) ? body.errorCode : undefined;
  if (code && NO_SUCH_PURCHASE.includes(code)) {
    return { code, meaning: 'noSuchPurchase' };
  }
  return { code, meaning: code && RETRYABLE.includes(code) ? 'temporary' : 'fault' };
};

const statusesSchema = v.object({
  data: v.array(
    v.object({
      lastTransactions: v.array(
        v.object({
          originalTransactionId: v.string(),
          status: v.number(),
          signedTransactionInfo: v.string(),
          signedRenewalInfo: v.optional(v.string()),
        }),
      ),
    }),
  ),
});

const renewalSchema = v.object({
  autoRenewStatus: v.optional(v.number()),
  gracePeriodExpiresDate: v.optional(v.number()),
});

const transactionSchema = v.object({
  bundleId: v.string(),
  environment: v.picklist(['Production', 'Sandbox']),
  type: v.literal('Auto-Renewable Subscription'),
  // `ASSIGNED` is a seat that an organization or a group has paid for.
  inAppOwnershipType: v.picklist(['PURCHASED', 'ASSIGNED']),
  originalTransactionId: v.pipe(v.string(), v.regex(/^\d+$/)),
  productId: v.string(),
  expiresDate: v.number(),
  revocationDate: v.optional(v.number()),
  isUpgraded: v.optional(v.boolean()),
  appAccountToken: v.optional(v.string()),
});

function termOf(
  status: number,
  { expiresDate, revocationDate, isUpgraded }: v.InferOutput<typeof transactionSchema>,
  renewal: v.InferOutput<typeof renewalSchema>,
): Pick<Purchase, 'status' | 'entitled' | 'currentPeriodEnd'> {
  switch (revocationDate || isUpgraded ? STATUS.revoked : status) {
    case STATUS.active:
      return {
        status: renewal.autoRenewStatus === 0 ? 'canceled' : 'active',
        entitled: true,
        currentPeriodEnd: expiresDate,
      };
    case STATUS.billingGrace:
      return {
        status: 'past_due',
        entitled: true,
        currentPeriodEnd: renewal.gracePeriodExpiresDate ?? expiresDate,
      };
    case STATUS.billingRetry:
      return { status: 'past_due', entitled: false, currentPeriodEnd: expiresDate };
    default:
      return {
        status: 'expired',
        entitled: false,
        currentPeriodEnd: revocationDate ?? expiresDate,
      };
  }
}

export function appStore({
  bundleId,
  issuerId,
  keyId,
  privateKey,
  rootFingerprint,
  apiUrls,
}: AppStoreSettings): Store {
  async function readTransaction(jws: string) {
    const transaction = await signedClaims(jws, rootFingerprint);
    if (!v.is(transactionSchema, transaction) || transaction.bundleId !== bundleId) {
      throw refused('invalidReceipt');
    }
    return { ...transaction, plan: planOf(transaction.productId) };
  }

  async function latestOf(externalId: string) {
    const token = await new SignJWT({ bid: bundleId })
      .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
      .setIssuer(issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(await importPKCS8(privateKey, 'ES256'));
    // Production rejects every key until the app's first release, so try the sandbox after a failure too.
    let failure: unknown;
    for (const apiUrl of apiUrls) {
      const response = await askStore(
        `${apiUrl}/inApps/v1/subscriptions/${externalId}`,
        token,
        readError,
      ).catch((error: unknown) => {
        failure = error;
      });
      if (response) {
        const groups = v.parse(statusesSchema, await response.json()).data;
        return groups
          .flatMap(group => group.lastTransactions)
          .find(latest => latest.originalTransactionId === externalId);
      }
    }
    if (failure) {
      throw failure;
    }
  }

  return {
    identify: async receipt => (await readTransaction(receipt)).originalTransactionId,

    async fetchPurchase(externalId) {
      const latest = await latestOf(externalId);
      if (!latest) {
        return null;
      }
      const transaction = await readTransaction(latest.signedTransactionInfo);
      const renewal = v.parse(
        renewalSchema,
        latest.signedRenewalInfo
          ? await signedClaims(latest.signedRenewalInfo, rootFingerprint)
          : {},
      );
      // A seat belongs to its holder, whoever paid.
      const isBuyer = transaction.inAppOwnershipType === 'PURCHASED';
      return {
        plan: transaction.plan,
        billingId: isBuyer ? transaction.appAccountToken?.toLowerCase() : undefined,
        sandbox: transaction.environment === 'Sandbox',
        ...termOf(latest.status, transaction, renewal),
      };
    },
  };
}
