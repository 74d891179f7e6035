import { createSelector } from '@reduxjs/toolkit';
import { getEntitlement } from '../../utils/entitlement';
import { selectIsOnline } from './network';

const CHECK_INTERVAL_MS = 60 * 60 * 1000;

export const selectLastCheck = state => state.entitlement.lastCheck;

/** True if a check that is newer than `response` has replaced `checkBeforeRequest`. */
export function selectIsResponseSuperseded(
  state,
  response,
  checkBeforeRequest,
) {
  const lastCheck = selectLastCheck(state);
  return (
    lastCheck !== checkBeforeRequest &&
    lastCheck.serverTime > Date.parse(response.serverTime)
  );
}

const selectEntitlement = createSelector(
  [
    state => state.settings.firstLaunchAt,
    state => state.entitlement.clock,
    selectLastCheck,
    state => selectIsOnline(state) && !state.entitlement.hasCheckFailed,
  ],
  (firstLaunchAt, clock, lastCheck, canReachServer) =>
    getEntitlement({ firstLaunchAt, clock, lastCheck, canReachServer }),
);

// Components select primitives, so that a clock reading re-renders only what it changes.
export const selectEntitlementStatus = state => selectEntitlement(state).status;

export const selectTrialDaysLeft = state =>
  selectEntitlement(state).trialDaysLeft;

export const selectPendingPurchases = state =>
  state.entitlement.pendingPurchases;

export const selectHasPendingPurchase = state =>
  selectPendingPurchases(state).length > 0;

/** False for a purchase that the server already counts towards an active subscription. */
export const selectNeedsConfirmation = (state, purchase) =>
  selectLastCheck(state)?.status !== 'active' ||
  !state.entitlement.confirmedPurchaseIds.includes(purchase.id);

export function selectIsSyncDue(state) {
  const { clock, lastCheck, hasCheckFailed } = state.entitlement;
  const isCheckOutdated =
    lastCheck === null ||
    Math.abs(clock.deviceTime - lastCheck.deviceTime) >= CHECK_INTERVAL_MS;
  return isCheckOutdated || hasCheckFailed || selectHasPendingPurchase(state);
}
