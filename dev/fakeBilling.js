const PRODUCTS = [
  { plan: 'monthly', displayPrice: 'HK$38.00' },
  { plan: 'yearly', displayPrice: 'HK$298.00' },
];

/**
 * In-memory implementation of the Billing interface (src/services/billing.js).
 * Only the server's development settings accept its receipts, and one
 * `accountId` is one subscription there.
 */
export function createFakeBilling({
  store = 'apple',
  accountId = Math.random().toString(36).slice(2),
} = {}) {
  const listeners = new Set();
  const bufferedPurchases = [];
  const unfinishedPurchases = new Map();
  let purchaseOutcome = 'purchased';
  let restoreOutcome = 'restored';
  let hasProducts = true;
  let isBlocked = false;
  let pendingPlan = null;
  let ownedPurchase = null;
  let otherInstallPurchase = null;
  let purchaseCount = 0;
  let manageCallCount = 0;

  function createPurchase(plan) {
    purchaseCount += 1;
    return { id: String(purchaseCount), receipt: `dev:${plan}:${accountId}` };
  }

  function completePurchase(plan) {
    ownedPurchase = createPurchase(plan);
    unfinishedPurchases.set(ownedPurchase.id, ownedPurchase);
    return ownedPurchase;
  }

  function listPurchases() {
    const purchases = [ownedPurchase, ...unfinishedPurchases.values()];
    return [...new Set(purchases.filter(Boolean))];
  }

  return {
    store,

    canMakePayments: async () => !isBlocked,

    getProducts: async () => (hasProducts ? PRODUCTS : []),

    async purchase(plan) {
      if (isBlocked) {
        return { outcome: 'blocked' };
      }
      if (purchaseOutcome === 'purchased') {
        return { outcome: 'purchased', purchase: completePurchase(plan) };
      }
      if (purchaseOutcome === 'pending') {
        pendingPlan = plan;
      }
      return { outcome: purchaseOutcome };
    },

    async restore() {
      if (restoreOutcome !== 'restored') {
        return { outcome: restoreOutcome, purchases: [] };
      }
      ownedPurchase = ownedPurchase ?? otherInstallPurchase;
      return { outcome: 'restored', purchases: listPurchases() };
    },

    getPurchases: async () => listPurchases(),

    async finishPurchase(purchase) {
      unfinishedPurchases.delete(purchase.id);
    },

    async manage() {
      manageCallCount += 1;
    },

    onEntitlementChange(listener) {
      listeners.add(listener);
      bufferedPurchases.splice(0).forEach(purchase => listener(purchase));
      return () => listeners.delete(listener);
    },

    /** @param {'purchased' | 'pending' | 'cancelled' | 'failed'} outcome */
    setPurchaseOutcome(outcome) {
      purchaseOutcome = outcome;
    },

    /** @param {'restored' | 'cancelled' | 'failed'} outcome */
    setRestoreOutcome(outcome) {
      restoreOutcome = outcome;
    },

    setProductsAvailable(isAvailable) {
      hasProducts = isAvailable;
    },

    setPaymentsBlocked(arePaymentsBlocked) {
      isBlocked = arePaymentsBlocked;
    },

    approvePendingPurchase() {
      if (pendingPlan === null) {
        throw new Error('approvePendingPurchase requires a pending purchase');
      }
      const purchase = completePurchase(pendingPlan);
      pendingPlan = null;
      if (listeners.size === 0) {
        bufferedPurchases.push(purchase);
      }
      listeners.forEach(listener => listener(purchase));
    },

    /** The purchase stays hidden from getPurchases() until restore() runs. */
    addPurchaseFromOtherInstall(plan) {
      otherInstallPurchase = createPurchase(plan);
    },

    getUnfinishedPurchases: () => [...unfinishedPurchases.values()],

    getManageCallCount: () => manageCallCount,
  };
}
