import * as v from 'valibot';
import { docOf, readDoc } from '../../functions/src/core/collections';
import type { ServerContext } from '../../functions/src/core/feature';
import type { PremiumAdapters } from '../../functions/src/premium/adapters';
import type { Store } from '../../functions/src/premium/store';
import { collection } from '../../libs/domain/collection';
import { DAY_MS } from '../../libs/domain/localDate';
import { PLANS } from '../../libs/domain/premium/subscription';
import { FAKE_STANDINGS, FAKE_STORE, type FakePurchase } from '../fakeReceipt';

const PERIOD_DAYS = { monthly: 30, yearly: 365 };

const fakePurchases = collection<FakePurchase>(
  'devStore',
  v.object({
    id: v.string(),
    plan: v.picklist(PLANS),
    billingId: v.optional(v.string()),
    boughtAt: v.number(),
    status: v.picklist(FAKE_STANDINGS),
  }),
);

/** A store that accepts every receipt, and keeps its purchases in the Firestore emulator. */
export function premiumFakes({ db }: ServerContext): PremiumAdapters {
  const store: Store = {
    async identify(receipt) {
      const purchase = v.parse(fakePurchases.schema, JSON.parse(receipt));
      await docOf(db, fakePurchases, purchase.id).set(purchase);
      return purchase.id;
    },
    async fetchPurchase(id) {
      const purchase = await readDoc(docOf(db, fakePurchases, id));
      if (!purchase) {
        return null;
      }
      const { plan, status, boughtAt, billingId } = purchase;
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
  return { stores: new Map([[FAKE_STORE, store]]), storeSecrets: [] };
}
