import * as v from 'valibot';
import { instant } from '../collection';
import { endpoint } from '../endpoint';
import { DAY_MS } from '../localDate';

export const PLANS = ['monthly', 'yearly'] as const;
export type PlanId = (typeof PLANS)[number];

/** Each plan's product id, the same in both stores. */
export const productIdOf = (plan: PlanId) => `daywick.premium.${plan}`;

const receiptSchema = v.object({
  /** `appStore` or `play`. */
  store: v.pipe(v.string(), v.maxLength(20)),
  /** A signed transaction from the App Store, or a purchase token from Play. */
  data: v.pipe(v.string(), v.minLength(1)),
});

export type Receipt = v.InferOutput<typeof receiptSchema>;

export const subscriptionSchema = v.object({
  plan: v.picklist(PLANS),
  /** `canceled` runs to the end of what was paid for; `past_due` does while the store allows. */
  status: v.picklist(['active', 'past_due', 'canceled', 'expired']),
  currentPeriodEnd: instant,
});

export type Subscription = v.InferOutput<typeof subscriptionSchema>;

/** Three days span a prayed day, a missed one and the next, so even a phone that is offline gives the grace. */
const RENEWAL_LEEWAY_MS = 3 * DAY_MS;

/** A plan that is set to renew runs a little past its period, while news of the renewal is on its way. */
export const premiumEndOf = ({ status, currentPeriodEnd }: Subscription) =>
  currentPeriodEnd + (status === 'active' ? RENEWAL_LEEWAY_MS : 0);

/** The account's own UUID, which the stores attach to a purchase. */
export const getBillingId = endpoint<string>()('getBillingId', v.object({}), { perMinute: 10 });

/** Asks the store about a receipt or, without one, about the member's known subscription. */
export const verifySubscription = endpoint<{
  subscription: Subscription | null;
  premiumUntil: number | null;
}>()('verifySubscription', v.object({ receipt: v.nullable(receiptSchema) }), {
  callable: 'billing',
  maxBytes: 16_000,
  perMinute: 20,
});
