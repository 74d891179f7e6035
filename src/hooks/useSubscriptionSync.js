import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { readClock } from '../state/entitlementThunks';
import { appBackgrounded } from '../state/gateSlice';
import {
  subscribeToPurchases,
  syncSubscription,
} from '../state/purchaseThunks';
import { selectIsSyncDue } from '../state/selectors/entitlement';
import { selectIsOnline } from '../state/selectors/network';
import { selectSettings } from '../state/selectors/settings';

const CLOCK_INTERVAL_MS = 60_000;
const MIN_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** Runs `task` at doubling intervals. Returns a function that stops it. */
function repeatWithBackoff(task) {
  let timer;
  function scheduleTask(delayMs) {
    timer = setTimeout(() => {
      scheduleTask(Math.min(2 * delayMs, MAX_RETRY_DELAY_MS));
      task();
    }, delayMs);
  }
  scheduleTask(MIN_RETRY_DELAY_MS);
  return () => clearTimeout(timer);
}

function startListeners(dispatch) {
  dispatch(readClock());
  const timer = setInterval(() => dispatch(readClock()), CLOCK_INTERVAL_MS);
  const unsubscribeFromPurchases = dispatch(subscribeToPurchases());
  const subscription = AppState.addEventListener('change', appState => {
    dispatch(readClock());
    if (appState === 'active') {
      dispatch(syncSubscription());
    } else if (appState === 'background') {
      dispatch(appBackgrounded());
    }
  });
  return () => {
    clearInterval(timer);
    unsubscribeFromPurchases();
    subscription.remove();
  };
}

/** Keeps the clock, the entitlement and the purchase queue current, from the trial's start. */
export default function useSubscriptionSync() {
  const dispatch = useDispatch();
  const hasTrialStarted = useSelector(
    state => selectSettings(state).firstLaunchAt !== null,
  );
  const canSync = useSelector(selectIsOnline) && hasTrialStarted;
  const isSyncDue = useSelector(selectIsSyncDue);

  useEffect(
    () => (hasTrialStarted ? startListeners(dispatch) : undefined),
    [dispatch, hasTrialStarted],
  );

  useEffect(() => {
    if (canSync) {
      dispatch(syncSubscription());
    }
  }, [dispatch, canSync]);

  useEffect(
    () =>
      canSync && isSyncDue
        ? repeatWithBackoff(() => dispatch(syncSubscription()))
        : undefined,
    [dispatch, canSync, isSyncDue],
  );
}
