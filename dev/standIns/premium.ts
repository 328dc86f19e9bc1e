import { refused, unreachable } from '../../libs/ports/errors';
import type { PremiumDevice } from '../../libs/ports/premium';
import { basics } from '../../src/services/phone/basics';
import { control, record } from '../controls';
import { FAKE_STANDINGS, fakeReceipt, type FakePurchase } from '../fakeReceipt';
import { network } from './world';

const checkout = control('checkout', 'Store checkout', [
  'succeeds',
  'cancels',
  'fails',
  'unavailable',
]);
const standing = control('storeStanding', 'Restore finds the plan', FAKE_STANDINGS);

const LEDGER_KEY = 'devStore:purchases';

type Ledger = (FakePurchase & { finished?: boolean })[];

const readLedger = async () =>
  JSON.parse((await basics.storage.getItem(LEDGER_KEY)) ?? '[]') as Ledger;
const writeLedger = (ledger: Ledger) => basics.storage.setItem(LEDGER_KEY, JSON.stringify(ledger));

export const premiumStandIns: PremiumDevice = {
  billing: {
    async getPlans() {
      if (checkout.get() === 'unavailable') {
        throw refused('purchasesUnavailable');
      }
      if (network.get() === 'offline') {
        throw unreachable();
      }
      return [
        { id: 'monthly', price: '$2.99', period: 'month' },
        { id: 'yearly', price: '$24.99', period: 'year' },
      ];
    },
    async purchase(plan, billingId) {
      if (checkout.get() !== 'succeeds') {
        throw refused(checkout.get() === 'cancels' ? 'canceled' : 'purchaseFailed');
      }
      const purchase: FakePurchase = {
        id: basics.newId(),
        plan,
        billingId,
        boughtAt: Date.now(),
        status: 'active',
      };
      await writeLedger([...(await readLedger()), purchase]);
      return fakeReceipt(purchase);
    },
    restore: async () =>
      (await readLedger()).map(purchase => fakeReceipt({ ...purchase, status: standing.get() })),
    status: async () => ({
      unfinished: (await readLedger()).filter(purchase => !purchase.finished).map(fakeReceipt),
    }),
    async finish(receipt) {
      const { id } = JSON.parse(receipt.data) as FakePurchase;
      await writeLedger(
        (await readLedger()).map(purchase =>
          purchase.id === id ? { ...purchase, finished: true } : purchase,
        ),
      );
    },
    openManagement: async () => record('storePage', 'subscriptions'),
  },
};
