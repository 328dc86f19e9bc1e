import type { PlanId, Receipt } from '../domain/premium/subscription';
import type { Stop } from './listening';

export interface Plan {
  id: PlanId;
  /** The amount billed each period, as the store spells it. */
  price: string;
  /** The same as a number, for comparing plans. */
  amount: number;
  period: 'month' | 'year';
}

/** The phone's app store. Where there is none to talk to, buying is refused with `purchasesUnavailable`. */
export interface BillingService {
  getPlans(): Promise<Plan[]>;
  /** Refuses with `canceled`, `purchasePending` or `purchaseFailed`. */
  purchase(plan: PlanId, billingId: string): Promise<Receipt>;
  restore(): Promise<Receipt[]>;
  /** The purchases that the store has charged for, and not yet been told are finished. */
  status(): Promise<{ unfinished: { receipt: Receipt; billingId?: string }[] }>;
  /** Tells of each purchase that joins those outside checkout, as when a parent approves it. */
  watch(onPurchase: () => void): Stop;
  /** Called only after the server has written the subscription. */
  finish(receipt: Receipt): Promise<void>;
  /** Opens the store's own page for changing or cancelling. */
  openManagement(): Promise<void>;
}

export interface PremiumDevice {
  billing: BillingService;
}
