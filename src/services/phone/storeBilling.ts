import { PLANS, productIdOf, type Receipt } from '../../../libs/domain/premium/subscription';
import { refused, unreachable } from '../../../libs/ports/errors';
import type { BillingService } from '../../../libs/ports/premium';

interface Transaction {
  id: string;
  jws: string;
  /** In upper case. */
  appAccountToken?: string;
}

const REFUSALS = { canceled: 'canceled', pending: 'purchasePending', failed: 'purchaseFailed' };

type PurchaseResult =
  { outcome: 'purchased'; transaction: Transaction } | { outcome: keyof typeof REFUSALS };

/** The native module in modules/app-store-billing. */
export interface StoreKit {
  products(ids: string[]): Promise<{ id: string; displayPrice: string; price: string }[]>;
  purchase(productId: string, appAccountToken: string): Promise<PurchaseResult>;
  sync(): Promise<'synced' | 'canceled'>;
  entitlements(): Promise<Transaction[]>;
  unfinished(): Promise<Transaction[]>;
  finish(transactionId: string): Promise<void>;
  addListener(
    event: 'onTransaction',
    listener: (event: { transaction: Transaction }) => void,
  ): { remove(): void };
}

type Sales = Omit<BillingService, 'openManagement'>;

const unavailable = () => Promise.reject(refused('purchasesUnavailable'));
const unanswered = (cause: unknown) => Promise.reject(unreachable('storeUnreachable', cause));

const NO_STORE: Sales = {
  getPlans: unavailable,
  purchase: unavailable,
  finish: unavailable,
  restore: async () => [],
  status: async () => ({ unfinished: [] }),
  watch: () => () => {},
};

const receiptOf = ({ jws }: Transaction): Receipt => ({ store: 'appStore', data: jws });

/** Sells through StoreKit. Without the module nothing can be bought. */
export function storeBilling(storeKit: StoreKit | null): Sales {
  if (!storeKit) {
    return NO_STORE;
  }
  // By id, which is how one is finished: StoreKit may sign the same transaction anew.
  const unfinished = new Map<string, Transaction>();
  const note = (transaction: Transaction) => unfinished.set(transaction.id, transaction);

  return {
    async getPlans() {
      const products = await storeKit.products(PLANS.map(productIdOf)).catch(unanswered);
      return PLANS.flatMap(id => {
        const product = products.find(offered => offered.id === productIdOf(id));
        const period = id === 'yearly' ? 'year' : 'month';
        return product
          ? { id, period, price: product.displayPrice, amount: Number(product.price) }
          : [];
      });
    },

    async purchase(plan, billingId) {
      const result = await storeKit
        .purchase(productIdOf(plan), billingId)
        .catch((cause: unknown) => Promise.reject(refused('purchaseFailed', cause)));
      if (result.outcome !== 'purchased') {
        throw refused(REFUSALS[result.outcome]);
      }
      note(result.transaction);
      return receiptOf(result.transaction);
    },

    async restore() {
      if ((await storeKit.sync().catch(unanswered)) === 'canceled') {
        throw refused('canceled');
      }
      return (await storeKit.entitlements()).map(receiptOf);
    },

    async status() {
      (await storeKit.unfinished()).forEach(note);
      return {
        unfinished: [...unfinished.values()].map(transaction => ({
          receipt: receiptOf(transaction),
          billingId: transaction.appAccountToken?.toLowerCase(),
        })),
      };
    },

    async finish({ data }) {
      const transaction = [...unfinished.values()].find(({ jws }) => jws === data);
      if (transaction) {
        await storeKit.finish(transaction.id);
        unfinished.delete(transaction.id);
      }
    },

    watch(onPurchase) {
      const listening = storeKit.addListener('onTransaction', ({ transaction }) => {
        note(transaction);
        onPurchase();
      });
      return () => listening.remove();
    },
  };
}
