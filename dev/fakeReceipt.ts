import type { PlanId } from '../libs/domain/premium/subscription';

/** The name on the stand-in's receipts, which only the dev functions know. */
export const FAKE_STORE = 'standIn';

export const FAKE_STANDINGS = ['active', 'canceled', 'past_due', 'expired'] as const;

export interface FakePurchase {
  id: string;
  plan: PlanId;
  billingId?: string;
  boughtAt: number;
  status: (typeof FAKE_STANDINGS)[number];
}

export const fakeReceipt = (purchase: FakePurchase) => ({
  store: FAKE_STORE,
  data: JSON.stringify(purchase),
});
