import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsOnline } from '../../../state/selectors/network';
import { refreshQuota, refreshStaleQuota } from '../../../state/tutorThunks';

// One timeout for `resetsAt` would be wrong after the device sleeps or its clock changes.
const RESET_CHECK_INTERVAL_MS = 10_000;

/** Fetches the quota on focus, on reconnection and once its reset time has passed. */
export default function useQuotaRefresh() {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);

  useFocusEffect(
    useCallback(() => {
      if (!isOnline) {
        return undefined;
      }
      dispatch(refreshQuota());
      const timer = setInterval(
        () => dispatch(refreshStaleQuota()),
        RESET_CHECK_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    }, [dispatch, isOnline]),
  );
}
