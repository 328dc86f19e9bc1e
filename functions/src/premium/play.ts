import * as v from 'valibot';
import { refused, unreachable } from '../../../libs/ports/errors';
import { askStore, planOf, type ErrorReader, type Purchase, type Store } from './store';

interface PlaySettings {
  packageName: string;
  apiUrl: string;
  accessToken(): Promise<string>;
}

const ENDED = { status: 'expired', entitled: false } as const;

// Any other state (paused, expired, revoked, or one that Play adds later) has ended.
const TERMS: Record<string, Pick<Purchase, 'status' | 'entitled'>> = {
  SUBSCRIPTION_STATE_ACTIVE: { status: 'active', entitled: true },
  SUBSCRIPTION_STATE_CANCELED: { status: 'canceled', entitled: true },
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: { status: 'past_due', entitled: true },
  SUBSCRIPTION_STATE_ON_HOLD: { status: 'past_due', entitled: false },
};

const accountSchema = v.optional(v.object({ obfuscatedExternalAccountId: v.optional(v.string()) }));
const lineItemSchema = v.object({ productId: v.string(), expiryTime: v.optional(v.string()) });

const purchaseSchema = v.object({
  subscriptionState: v.string(),
  acknowledgementState: v.optional(v.string()),
  linkedPurchaseToken: v.optional(v.string()),
  testPurchase: v.optional(v.object({})),
  externalAccountIdentifiers: accountSchema,
  outOfAppPurchaseContext: v.optional(
    v.object({ expiredExternalAccountIdentifiers: accountSchema }),
  ),
  lineItems: v.tupleWithRest([lineItemSchema], lineItemSchema),
});

const errorSchema = v.object({
  error: v.object({ errors: v.looseTuple([v.object({ reason: v.string() })]) }),
});

// Play's reasons for a token that is malformed, unknown, another app's or too old.
const NO_SUCH_PURCHASE = /^(invalid|invalidValue|purchaseToken\w+|subscriptionNoLongerAvailable)$/;

const readError: ErrorReader = body => {
  const code = v.is(errorSchema, body) ? body.error.errors[0].reason : undefined;
  return { code, meaning: NO_SUCH_PURCHASE.test(code ?? '') ? 'noSuchPurchase' : 'fault' };
};

const endOf = ({ expiryTime }: v.InferOutput<typeof lineItemSchema>) =>
  expiryTime ? Date.parse(expiryTime) : 0;

export function play({ packageName, apiUrl, accessToken }: PlaySettings): Store {
  const purchases = `${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases`;
  return {
    // Only Play can validate a token. This checks that it is safe to put in a URL's path.
    async identify(token) {
      if (!/^\w[\w.-]*$/.test(token)) {
        throw refused('invalidReceipt');
      }
      return token;
    },

    async fetchPurchase(token) {
      const access = await accessToken();
      const response = await askStore(
        `${purchases}/subscriptionsv2/tokens/${token}`,
        access,
        readError,
      );
      if (!response) {
        return null;
      }
      const purchase = v.parse(purchaseSchema, await response.json());
      if (purchase.subscriptionState === 'SUBSCRIPTION_STATE_PENDING') {
        throw refused('purchasePending');
      }
      // After a deferred change of plan, both the old and the new are listed.
      const item = purchase.lineItems.reduce((a, b) => (endOf(b) > endOf(a) ? b : a));
      const account =
        purchase.externalAccountIdentifiers ??
        purchase.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
      const term = TERMS[purchase.subscriptionState] ?? ENDED;
      return {
        ...term,
        plan: planOf(item.productId),
        currentPeriodEnd: endOf(item),
        billingId: account?.obfuscatedExternalAccountId,
        sandbox: purchase.testPurchase !== undefined,
        replaces: purchase.linkedPurchaseToken,
        // Play refunds a purchase that is not acknowledged within three days.
        async acknowledge() {
          const isUnacknowledged =
            term.entitled && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
          const url = `${purchases}/subscriptions/${item.productId}/tokens/${token}:acknowledge`;
          if (isUnacknowledged && !(await askStore(url, access, readError, 'POST'))) {
            throw unreachable('storeUnreachable');
          }
        },
      };
    },
  };
}
