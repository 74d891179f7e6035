import { checkFailed, checkSucceeded, clockRead } from './entitlementSlice';
import { selectLastCheck } from './selectors/entitlement';
import { selectSettings } from './selectors/settings';

export const readClock =
  () =>
  (dispatch, getState, { clock }) => {
    dispatch(clockRead(clock.now()));
  };

/** Stores the body of GET /entitlement or POST /purchases. */
export const saveEntitlement = response => (dispatch, getState) => {
  const { firstLaunchAt } = selectSettings(getState());
  dispatch(readClock());
  dispatch(checkSucceeded({ response, firstLaunchAt }));
};

/** Asks the server for the entitlement. Never rejects: a failure keeps the last known one. */
export const refreshEntitlement =
  () =>
  async (dispatch, getState, { api }) => {
    const checkBeforeRequest = selectLastCheck(getState());
    const response = await api.getEntitlement().catch(() => null);
    // A purchase confirmed during the request can be newer than this response.
    if (selectLastCheck(getState()) === checkBeforeRequest) {
      dispatch(response ? saveEntitlement(response) : checkFailed());
    }
  };
