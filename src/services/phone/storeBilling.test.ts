import { fakeStoreKit } from '../../../__tests__/support/fakeStoreKit';
import { storeBilling } from './storeBilling';

const billingWith = changes => storeBilling({ ...fakeStoreKit().module, ...changes });
const broken = () => Promise.reject(new Error('StoreKit failed'));

test('plans come in our order, at the store’s prices', async () => {
  expect(await billingWith().getPlans()).toEqual([
    { id: 'monthly', period: 'month', price: '2,99 €', amount: 2.99 },
    { id: 'yearly', period: 'year', price: '24,99 €', amount: 24.99 },
  ]);
  expect(await billingWith({ products: async () => [] }).getPlans()).toEqual([]);
  await expect(billingWith({ products: broken }).getPlans()).rejects.toThrow('unreachable');
});

test.each([
  ['canceled', async () => ({ outcome: 'canceled' })],
  ['purchasePending', async () => ({ outcome: 'pending' })],
  ['purchaseFailed', async () => ({ outcome: 'failed' })],
  ['purchaseFailed', broken],
])('a checkout can be refused with %s', async (reason, purchase) => {
  await expect(billingWith({ purchase }).purchase('monthly', 'id')).rejects.toMatchObject({
    failure: 'refused',
    reason,
  });
});

test('closing the store’s sign-in cancels a restore', async () => {
  await expect(billingWith({ sync: async () => 'canceled' }).restore()).rejects.toThrow('canceled');
});

test('a transaction that is signed anew is listed once, and finished by its id', async () => {
  const finish = jest.fn();
  const unfinished = jest.fn(async () => []);
  unfinished.mockResolvedValueOnce([{ id: '7', jws: 'second', appAccountToken: 'AB' }]);
  const purchase = async () => ({ outcome: 'purchased', transaction: { id: '7', jws: 'first' } });
  const billing = billingWith({ finish, unfinished, purchase });
  await billing.purchase('monthly', 'ab');

  const receipt = { store: 'appStore', data: 'second' };
  expect(await billing.status()).toEqual({ unfinished: [{ receipt, billingId: 'ab' }] });
  await billing.finish(receipt);
  expect(finish.mock.calls).toEqual([['7']]);
  expect(await billing.status()).toEqual({ unfinished: [] });
});

test('without the module nothing is sold, and nothing waits', async () => {
  const billing = storeBilling(null);
  await expect(billing.getPlans()).rejects.toThrow('purchasesUnavailable');
  expect([await billing.restore(), await billing.status()]).toEqual([[], { unfinished: [] }]);
});
