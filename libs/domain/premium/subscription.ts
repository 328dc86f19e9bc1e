import * as z from 'zod/mini';
import { endpoint } from '../endpoint';

export const PLANS = ['monthly', 'yearly'] as const;
export type PlanId = (typeof PLANS)[number];

/** Each plan's product id, the same in both stores. */
export const productIdOf = (plan: PlanId) => `daywick.premium.${plan}`;

const receiptSchema = z.object({
  /** `appStore` or `play`. */
  store: z.string().check(z.maxLength(20)),
  /** A signed transaction from the App Store, or a purchase token from Play. */
  data: z.string().check(z.minLength(1)),
});

export type Receipt = z.infer<typeof receiptSchema>;

export interface Subscription {
  plan: PlanId;
  /** `canceled` runs to the end of what was paid for; `past_due` does while the store allows. */
  status: 'active' | 'past_due' | 'canceled' | 'expired';
  currentPeriodEnd: number;
}

/** The account's own UUID, which the stores attach to a purchase. */
export const getBillingId = endpoint<string>()('getBillingId', z.object({}), { perMinute: 10 });

/** Asks the store about a receipt or, without one, about the member's known subscription. */
export const verifySubscription = endpoint<{
  subscription: Subscription | null;
  premiumUntil: number | null;
}>()('verifySubscription', z.object({ receipt: z.nullable(receiptSchema) }), {
  maxBytes: 16_000,
  perMinute: 20,
});
