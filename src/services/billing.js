import { NativeEventEmitter } from 'react-native';

const PRODUCT_IDS = {
  monthly: 'app.tensehop.monthly',
  yearly: 'app.tensehop.yearly',
};

/**
 * The Billing interface over the StoreBilling native module (StoreBilling.swift
 * on iOS, StoreBillingModule.kt on Android). A purchase is `{ id, receipt }`;
 * only the server decides whether its receipt grants access.
 *
 * @param {object} nativeModule `NativeModules.StoreBilling`
 * @param {'ios' | 'android'} platform
 */
export function createBilling(nativeModule, platform) {
  const isApple = platform === 'ios';
  const listeners = new Set();
  const bufferedPurchases = [];

  new NativeEventEmitter(nativeModule).addListener(
    'purchaseUpdated',
    purchase => {
      if (listeners.size === 0) {
        bufferedPurchases.push(purchase);
      }
      listeners.forEach(listener => listener(purchase));
    },
  );

  async function findOwnedPurchase() {
    const [purchase] = await nativeModule.getPurchases();
    return purchase ? { outcome: 'purchased', purchase } : null;
  }

  async function purchasePlan(plan) {
    if (!(await nativeModule.canMakePayments())) {
      return { outcome: 'blocked' };
    }
    // Google Play has no subscription groups, so it would bill both plans.
    const ownedResult = isApple ? null : await findOwnedPurchase();
    if (ownedResult) {
      return ownedResult;
    }
    const result = await nativeModule.purchase(PRODUCT_IDS[plan]);
    if (result.outcome === 'alreadyOwned') {
      return (await findOwnedPurchase()) ?? { outcome: 'failed' };
    }
    return result;
  }

  async function restorePurchases() {
    if (isApple && !(await nativeModule.syncPurchases())) {
      return { outcome: 'cancelled', purchases: [] };
    }
    const purchases = await nativeModule.getPurchases();
    return { outcome: 'restored', purchases };
  }

  return {
    store: isApple ? 'apple' : 'google',

    /** Resolves false when parental controls or the device block purchases. */
    canMakePayments: () => nativeModule.canMakePayments(),

    /** Resolves `[{ plan, displayPrice }]`; empty if the store is unreachable. */
    async getProducts() {
      const priceByProductId = await nativeModule
        .getPrices(Object.values(PRODUCT_IDS))
        .catch(() => ({}));
      return Object.entries(PRODUCT_IDS)
        .map(([plan, id]) => ({ plan, displayPrice: priceByProductId[id] }))
        .filter(product => product.displayPrice);
    },

    /**
     * Resolves `{ outcome, purchase }`. `outcome` is purchased, pending,
     * cancelled, blocked or failed; only purchased has a `purchase`.
     */
    purchase: plan => purchasePlan(plan).catch(() => ({ outcome: 'failed' })),

    /** Resolves `{ outcome, purchases }`: restored, cancelled or failed. */
    restore: () =>
      restorePurchases().catch(() => ({ outcome: 'failed', purchases: [] })),

    /**
     * Resolves the owned and unfinished purchases without showing any UI. The
     * list is empty if the store is unreachable, so it never proves expiry.
     */
    getPurchases: () => nativeModule.getPurchases().catch(() => []),

    /**
     * Call only after the server has stored the purchase. On Google Play the
     * server's acknowledgement finishes it.
     */
    async finishPurchase(purchase) {
      if (isApple) {
        await nativeModule.finishPurchase(purchase.id);
      }
    },

    /** Opens the store's subscription page; rejects if it cannot. */
    manage: () => nativeModule.showManageSubscriptions(),

    /**
     * Calls `listener(purchase)` for changes outside `purchase()`, such as an
     * Ask to Buy approval. Events are buffered while there is no listener.
     */
    onEntitlementChange(listener) {
      listeners.add(listener);
      bufferedPurchases.splice(0).forEach(purchase => listener(purchase));
      return () => listeners.delete(listener);
    },
  };
}
