import type { PlanId } from '../../libs/domain/premium/subscription';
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
  'awaits approval',
  'unavailable',
]);
const standing = control('storeStanding', 'Restore finds the plan', FAKE_STANDINGS);

const LEDGER_KEY = 'devStore:purchases';

type Ledger = (FakePurchase & { finished?: boolean })[];

const readLedger = async () =>
  JSON.parse((await basics.storage.getItem(LEDGER_KEY)) ?? '[]') as Ledger;
const writeLedger = (ledger: Ledger) => basics.storage.setItem(LEDGER_KEY, JSON.stringify(ledger));

async function charge(plan: PlanId, billingId: string) {
  const id = basics.newId();
  const purchase: FakePurchase = { id, plan, billingId, boughtAt: Date.now(), status: 'active' };
  await writeLedger([...(await readLedger()), purchase]);
  return fakeReceipt(purchase);
}

/** Setting checkout back to "succeeds" approves it. */
let awaitingApproval: Parameters<typeof charge> | undefined;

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
        { id: 'monthly', price: '$2.99', amount: 2.99, period: 'month' },
        { id: 'yearly', price: '$24.99', amount: 24.99, period: 'year' },
      ];
    },
    async purchase(plan, billingId) {
      if (checkout.get() === 'awaits approval') {
        awaitingApproval = [plan, billingId];
        throw refused('purchasePending');
      }
      if (checkout.get() !== 'succeeds') {
        throw refused(checkout.get() === 'cancels' ? 'canceled' : 'purchaseFailed');
      }
      return charge(plan, billingId);
    },
    restore: async () =>
      (await readLedger()).map(purchase => fakeReceipt({ ...purchase, status: standing.get() })),
    status: async () => ({
      unfinished: (await readLedger())
        .filter(purchase => !purchase.finished)
        .map(purchase => ({ receipt: fakeReceipt(purchase), billingId: purchase.billingId })),
    }),
    watch: onPurchase =>
      checkout.watch(outcome => {
        if (outcome === 'succeeds' && awaitingApproval) {
          charge(...awaitingApproval).then(onPurchase);
          awaitingApproval = undefined;
        }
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
