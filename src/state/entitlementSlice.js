import { createSlice } from '@reduxjs/toolkit';
import { advanceClock, createCheck, INITIAL_CLOCK } from '../utils/entitlement';

const MAX_CONFIRMED_PURCHASE_IDS = 20;

function removePendingPurchase(state, purchaseId) {
  state.pendingPurchases = state.pendingPurchases.filter(
    purchase => purchase.id !== purchaseId,
  );
}

const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: {
    clock: INITIAL_CLOCK,
    // The server's last response (see createCheck)
    lastCheck: null,
    hasCheckFailed: false,
    // The { id, receipt } of each purchase that the server has yet to decide on
    pendingPurchases: [],
    confirmedPurchaseIds: [],
  },
  reducers: {
    clockRead(state, { payload: deviceTime }) {
      state.clock = advanceClock(state.clock, deviceTime);
    },
    checkSucceeded(state, { payload: { response, firstLaunchAt } }) {
      state.lastCheck = createCheck({ ...state, firstLaunchAt }, response);
      state.hasCheckFailed = false;
    },
    checkFailed(state) {
      state.hasCheckFailed = true;
    },
    purchaseQueued(state, { payload: { id, receipt } }) {
      removePendingPurchase(state, id);
      state.pendingPurchases.push({ id, receipt });
    },
    purchaseConfirmed(state, { payload: purchaseId }) {
      removePendingPurchase(state, purchaseId);
      state.confirmedPurchaseIds = [
        ...new Set([purchaseId, ...state.confirmedPurchaseIds]),
      ].slice(0, MAX_CONFIRMED_PURCHASE_IDS);
    },
    purchaseDequeued(state, { payload: purchaseId }) {
      removePendingPurchase(state, purchaseId);
    },
  },
});

export const {
  checkFailed,
  checkSucceeded,
  clockRead,
  purchaseConfirmed,
  purchaseDequeued,
  purchaseQueued,
} = entitlementSlice.actions;

export default entitlementSlice.reducer;
