import { DeviceEventEmitter } from 'react-native';

import { createBilling } from './billing';

const PURCHASE = { id: '2000000001', receipt: 'signed-receipt' };
const STORE_ERROR = new Error('The store is unreachable');

function createFakeNativeModule(platform) {
  const appleMethods = {
    syncPurchases: jest.fn().mockResolvedValue(true),
    finishPurchase: jest.fn().mockResolvedValue(null),
  };
  return {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    canMakePayments: jest.fn().mockResolvedValue(true),
    getPrices: jest.fn().mockResolvedValue({}),
    purchase: jest
      .fn()
      .mockResolvedValue({ outcome: 'purchased', purchase: PURCHASE }),
    getPurchases: jest.fn().mockResolvedValue([]),
    showManageSubscriptions: jest.fn().mockResolvedValue(null),
    ...(platform === 'ios' && appleMethods),
  };
}

let nativeModule;
let billing;

function setUpBilling(platform) {
  DeviceEventEmitter.removeAllListeners('purchaseUpdated');
  nativeModule = createFakeNativeModule(platform);
  billing = createBilling(nativeModule, platform);
}

function emitPurchaseUpdate() {
  DeviceEventEmitter.emit('purchaseUpdated', PURCHASE);
}

describe.each([
  ['ios', 'apple'],
  ['android', 'google'],
])('billing on %s', (platform, expectedStore) => {
  beforeEach(() => setUpBilling(platform));

  it(`names the store ${expectedStore}`, () => {
    expect(billing.store).toBe(expectedStore);
  });

  it('lists the monthly plan first, with the store prices unchanged', async () => {
    nativeModule.getPrices.mockResolvedValue({
      'app.tensehop.yearly': '298,00 €',
      'app.tensehop.monthly': '38,00 €',
    });
    expect(await billing.getProducts()).toEqual([
      { plan: 'monthly', displayPrice: '38,00 €' },
      { plan: 'yearly', displayPrice: '298,00 €' },
    ]);
  });

  it('omits a plan that the store does not return', async () => {
    nativeModule.getPrices.mockResolvedValue({ 'app.tensehop.yearly': '$9' });
    expect(await billing.getProducts()).toEqual([
      { plan: 'yearly', displayPrice: '$9' },
    ]);
  });

  it('lists no products when the price query fails', async () => {
    nativeModule.getPrices.mockRejectedValue(STORE_ERROR);
    expect(await billing.getProducts()).toEqual([]);
  });

  it('purchases the product of the given plan', async () => {
    expect(await billing.purchase('yearly')).toEqual({
      outcome: 'purchased',
      purchase: PURCHASE,
    });
    expect(nativeModule.purchase).toHaveBeenCalledWith('app.tensehop.yearly');
  });

  it.each(['pending', 'cancelled'])('reports a %s purchase', async outcome => {
    nativeModule.purchase.mockResolvedValue({ outcome });
    expect(await billing.purchase('monthly')).toEqual({ outcome });
  });

  it('reports a store error as a failed purchase', async () => {
    nativeModule.purchase.mockRejectedValue(STORE_ERROR);
    expect(await billing.purchase('monthly')).toEqual({ outcome: 'failed' });
  });

  it('opens no store sheet when payments are blocked', async () => {
    nativeModule.canMakePayments.mockResolvedValue(false);
    expect(await billing.purchase('monthly')).toEqual({ outcome: 'blocked' });
    expect(nativeModule.purchase).not.toHaveBeenCalled();
  });

  it('restores the purchases of the store account', async () => {
    nativeModule.getPurchases.mockResolvedValue([PURCHASE]);
    expect(await billing.restore()).toEqual({
      outcome: 'restored',
      purchases: [PURCHASE],
    });
  });

  it('reports a store error as a failed restore', async () => {
    nativeModule.getPurchases.mockRejectedValue(STORE_ERROR);
    expect(await billing.restore()).toEqual({
      outcome: 'failed',
      purchases: [],
    });
  });

  it('lists no purchases when the silent query fails', async () => {
    nativeModule.getPurchases.mockRejectedValue(STORE_ERROR);
    expect(await billing.getPurchases()).toEqual([]);
  });

  it('rejects when the subscription page cannot open', async () => {
    nativeModule.showManageSubscriptions.mockRejectedValue(STORE_ERROR);
    await expect(billing.manage()).rejects.toBe(STORE_ERROR);
  });

  it('delivers an update to a listener', () => {
    const listener = jest.fn();
    billing.onEntitlementChange(listener);
    emitPurchaseUpdate();
    expect(listener.mock.calls).toEqual([[PURCHASE]]);
  });

  it('delivers a buffered update to the first listener only', () => {
    const [firstListener, secondListener] = [jest.fn(), jest.fn()];
    emitPurchaseUpdate();
    billing.onEntitlementChange(firstListener);
    billing.onEntitlementChange(secondListener);
    expect(firstListener.mock.calls).toEqual([[PURCHASE]]);
    expect(secondListener).not.toHaveBeenCalled();
  });

  it('delivers no update after unsubscribing', () => {
    const listener = jest.fn();
    const unsubscribe = billing.onEntitlementChange(listener);
    unsubscribe();
    emitPurchaseUpdate();
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('App Store billing', () => {
  beforeEach(() => setUpBilling('ios'));

  it('finishes a transaction only in finishPurchase', async () => {
    const { purchase } = await billing.purchase('monthly');
    expect(nativeModule.finishPurchase).not.toHaveBeenCalled();
    await billing.finishPurchase(purchase);
    expect(nativeModule.finishPurchase).toHaveBeenCalledWith(PURCHASE.id);
  });

  it('shows no sign-in prompt for the silent query', async () => {
    await billing.getPurchases();
    expect(nativeModule.syncPurchases).not.toHaveBeenCalled();
  });

  it('reports a dismissed sign-in prompt as a cancelled restore', async () => {
    nativeModule.syncPurchases.mockResolvedValue(false);
    expect((await billing.restore()).outcome).toBe('cancelled');
  });
});

describe('Google Play billing', () => {
  beforeEach(() => setUpBilling('android'));

  it('returns the owned subscription instead of buying a second', async () => {
    nativeModule.getPurchases.mockResolvedValue([PURCHASE]);
    expect((await billing.purchase('yearly')).purchase).toBe(PURCHASE);
    expect(nativeModule.purchase).not.toHaveBeenCalled();
  });

  it('queries again when the store answers alreadyOwned', async () => {
    nativeModule.purchase.mockResolvedValue({ outcome: 'alreadyOwned' });
    nativeModule.getPurchases
      .mockResolvedValueOnce([])
      .mockResolvedValueOnce([PURCHASE]);
    expect((await billing.purchase('yearly')).purchase).toBe(PURCHASE);
  });

  it('fails when an alreadyOwned subscription cannot be found', async () => {
    nativeModule.purchase.mockResolvedValue({ outcome: 'alreadyOwned' });
    expect(await billing.purchase('yearly')).toEqual({ outcome: 'failed' });
  });

  it('finishes a purchase without a native call', async () => {
    await expect(billing.finishPurchase(PURCHASE)).resolves.toBeUndefined();
  });
});
