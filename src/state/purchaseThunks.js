import {
  purchaseConfirmed,
  purchaseDequeued,
  purchaseQueued,
} from './entitlementSlice';
import { refreshEntitlement, saveEntitlement } from './entitlementThunks';
import { storeSheetToggled } from './gateSlice';
import { flushState } from './persistence';
import {
  selectIsResponseSuperseded,
  selectLastCheck,
  selectNeedsConfirmation,
  selectPendingPurchases,
} from './selectors/entitlement';

// From the best result to the worst. An unconfirmed purchase stays queued.
const PURCHASE_STATUSES = [
  'active',
  'unconfirmed',
  'pending',
  'invalid',
  'inactive',
];

const sendPurchase =
  purchase =>
  async (dispatch, getState, { api, billing }) => {
    const checkBeforeRequest = selectLastCheck(getState());
    try {
      const response = await api.submitPurchase({
        store: billing.store,
        receipt: purchase.receipt,
      });
      if (
        !selectIsResponseSuperseded(getState(), response, checkBeforeRequest)
      ) {
        dispatch(saveEntitlement(response));
      }
      if (response.purchaseStatus === 'pending') {
        dispatch(purchaseDequeued(purchase.id));
      } else {
        await billing.finishPurchase(purchase);
        dispatch(purchaseConfirmed(purchase.id));
      }
      return response.purchaseStatus;
    } catch (error) {
      if (error.code !== 'invalid_receipt') {
        return 'unconfirmed';
      }
      // It stays unfinished, so the store offers it again at the next launch.
      dispatch(purchaseDequeued(purchase.id));
      return 'invalid';
    }
  };

/** Saves `purchases`, then sends every queued one. Resolves to the best of PURCHASE_STATUSES. */
export const confirmPurchases = purchases => async (dispatch, getState) => {
  purchases.forEach(purchase => dispatch(purchaseQueued(purchase)));
  const queuedPurchases = selectPendingPurchases(getState());
  await dispatch(flushState());
  const statuses = await Promise.all(
    queuedPurchases.map(purchase => dispatch(sendPurchase(purchase))),
  );
  await dispatch(flushState());
  return PURCHASE_STATUSES.find(status => statuses.includes(status));
};

const confirmStorePurchases =
  () =>
  async (dispatch, getState, { billing }) => {
    const purchases = await billing.getPurchases();
    await dispatch(
      confirmPurchases(
        purchases.filter(purchase =>
          selectNeedsConfirmation(getState(), purchase),
        ),
      ),
    );
  };

/** Refreshes the entitlement and confirms the store's purchases. Shows no store interface. */
export const syncSubscription = () => dispatch =>
  Promise.all([
    dispatch(refreshEntitlement()),
    dispatch(confirmStorePurchases()),
  ]);

const showStoreSheet = openSheet => async (dispatch, getState, services) => {
  dispatch(storeSheetToggled(true));
  try {
    return await openSheet(services.billing);
  } finally {
    dispatch(storeSheetToggled(false));
  }
};

/** Resolves to active, unconfirmed, pending, invalid, cancelled, blocked or failed. */
export const purchasePlan = plan => async dispatch => {
  const { outcome, purchase } = await dispatch(
    showStoreSheet(billing => billing.purchase(plan)),
  );
  if (outcome !== 'purchased') {
    return outcome;
  }
  const status = await dispatch(confirmPurchases([purchase]));
  return status === 'inactive' ? 'invalid' : status;
};

/** Resolves to active, unconfirmed, pending, invalid, nothingToRestore, restoreFailed or null. */
export const restorePurchases = () => async dispatch => {
  const { outcome, purchases } = await dispatch(
    showStoreSheet(billing => billing.restore()),
  );
  if (outcome !== 'restored') {
    return outcome === 'cancelled' ? null : 'restoreFailed';
  }
  const status = (await dispatch(confirmPurchases(purchases))) ?? 'inactive';
  return status === 'inactive' ? 'nothingToRestore' : status;
};

/** Resolves to manageFailed or null. */
export const manageSubscription = () => async dispatch => {
  try {
    await dispatch(showStoreSheet(billing => billing.manage()));
  } catch {
    return 'manageFailed';
  }
  dispatch(syncSubscription());
  return null;
};

/** Resolves to { products, canMakePayments }. */
export const loadOffer =
  () =>
  async (dispatch, getState, { billing }) => {
    const [products, canMakePayments] = await Promise.all([
      billing.getProducts(),
      billing.canMakePayments(),
    ]);
    return { products, canMakePayments };
  };

/** Confirms the purchases that the store reports by itself. Returns an unsubscribe function. */
export const subscribeToPurchases =
  () =>
  (dispatch, getState, { billing }) =>
    billing.onEntitlementChange(purchase =>
      dispatch(confirmPurchases([purchase])),
    );
