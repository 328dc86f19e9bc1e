import { importPKCS8, SignJWT } from 'jose';
import * as z from 'zod/mini';
import { refused } from '../../../libs/ports/errors';
import { signedClaims } from './appleSignature';
import { askStore, planOf, type Standing, type Store } from './store';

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

const statusesSchema = z.object({
  data: z.array(
    z.object({
      lastTransactions: z.array(
        z.object({
          originalTransactionId: z.string(),
          status: z.number(),
          signedTransactionInfo: z.string(),
          signedRenewalInfo: z.string(),
        }),
      ),
    }),
  ),
});

const renewalSchema = z.object({
  autoRenewStatus: z.number(),
  gracePeriodExpiresDate: z.optional(z.number()),
});

const transactionSchema = z.object({
  bundleId: z.string(),
  environment: z.enum(['Production', 'Sandbox']),
  type: z.literal('Auto-Renewable Subscription'),
  inAppOwnershipType: z.literal('PURCHASED'),
  originalTransactionId: z.string().check(z.regex(/^\d+$/)),
  productId: z.string(),
  expiresDate: z.number(),
  revocationDate: z.optional(z.number()),
  isUpgraded: z.optional(z.boolean()),
  appAccountToken: z.optional(z.string()),
});

function termOf(
  status: number,
  { expiresDate, revocationDate, isUpgraded }: z.infer<typeof transactionSchema>,
  renewal: z.infer<typeof renewalSchema>,
): Pick<Standing, 'status' | 'entitled' | 'currentPeriodEnd'> {
  switch (revocationDate || isUpgraded ? STATUS.revoked : status) {
    case STATUS.active:
      return {
        status: renewal.autoRenewStatus ? 'active' : 'canceled',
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
    const transaction = transactionSchema.safeParse(await signedClaims(jws, rootFingerprint)).data;
    if (transaction?.bundleId !== bundleId) {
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
    for (const apiUrl of apiUrls) {
      const response = await askStore(`${apiUrl}/inApps/v1/subscriptions/${externalId}`, token);
      if (response) {
        const groups = statusesSchema.parse(await response.json()).data;
        return groups
          .flatMap(group => group.lastTransactions)
          .find(latest => latest.originalTransactionId === externalId);
      }
    }
  }

  return {
    identify: async receipt => (await readTransaction(receipt)).originalTransactionId,

    async standingOf(externalId) {
      const latest = await latestOf(externalId);
      if (!latest) {
        return null;
      }
      const transaction = await readTransaction(latest.signedTransactionInfo);
      const renewal = renewalSchema.parse(
        await signedClaims(latest.signedRenewalInfo, rootFingerprint),
      );
      return {
        plan: transaction.plan,
        billingId: transaction.appAccountToken?.toLowerCase(),
        sandbox: transaction.environment === 'Sandbox',
        ...termOf(latest.status, transaction, renewal),
      };
    },
  };
}
