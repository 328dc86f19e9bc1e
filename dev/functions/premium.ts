import type { ServerContext } from '../../functions/src/core/context';
import type { PremiumAdapters } from '../../functions/src/premium/adapters';
import type { Store } from '../../functions/src/premium/store';
import { DAY_MS } from '../../libs/domain/localDate';
import { FAKE_STORE, type FakePurchase } from '../fakeReceipt';

const PERIOD_DAYS = { monthly: 30, yearly: 365 };

/** A store that believes each receipt, and keeps its books in the emulator's `devStore` collection. */
export function premiumFakes({ db }: ServerContext): PremiumAdapters {
  const store: Store = {
    async identify(receipt) {
      const purchase = JSON.parse(receipt) as FakePurchase;
      await db.doc(`devStore/${purchase.id}`).set(purchase);
      return purchase.id;
    },
    async standingOf(id) {
      const { plan, status, boughtAt, billingId } = (
        await db.doc(`devStore/${id}`).get()
      ).data() as FakePurchase;
      const currentPeriodEnd = boughtAt + PERIOD_DAYS[plan] * DAY_MS;
      return {
        plan,
        status,
        billingId,
        currentPeriodEnd,
        entitled: status !== 'expired',
        sandbox: true,
      };
    },
  };
  return { stores: new Map([[FAKE_STORE, store]]) };
}
