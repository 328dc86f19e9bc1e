const PRODUCTS = [
  { id: 'daywick.premium.yearly', displayPrice: '24,99 €', price: '24.99' },
  { id: 'daywick.premium.monthly', displayPrice: '2,99 €', price: '2.99' },
];

/** The native billing module of one Apple account. What it sells is known to `apple`, a `mockApple`. */
export function fakeStoreKit(apple) {
  const listeners = new Set();
  const transactions = [];
  const unfinished = new Set();

  async function charge(productId, token) {
    store.sale = await apple.sell(token, { productId });
    const { originalTransactionId: id, appAccountToken } = store.sale.transaction;
    const transaction = { id, appAccountToken, jws: store.sale.receipt };
    transactions.push(transaction);
    unfinished.add(id);
    store.afterCharge();
    return transaction;
  }

  const store = {
    unfinished,
    /** How the next checkout ends. After `pending`, `approve()` completes it. */
    outcome: 'purchased',
    afterCharge() {},
    module: {
      products: async ids => PRODUCTS.filter(({ id }) => ids.includes(id)),
      async purchase(productId, token) {
        const { outcome } = store;
        store.approve = async () => {
          const transaction = await charge(productId, token);
          listeners.forEach(listener => listener({ transaction }));
        };
        return outcome === 'purchased'
          ? { outcome, transaction: await charge(productId, token) }
          : { outcome };
      },
      sync: async () => 'synced',
      entitlements: async () => transactions,
      unfinished: async () => transactions.filter(({ id }) => unfinished.has(id)),
      finish: async id => unfinished.delete(id),
      addListener(_event, listener) {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      },
    },
  };
  return store;
}
