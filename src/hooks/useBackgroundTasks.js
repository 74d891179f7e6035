import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { startPackMaintenance } from '../state/packThunks';
import { ensureInstallId } from '../state/settingsThunks';
import useSubscriptionSync from './useSubscriptionSync';

/** Starts the work that runs for as long as the app does. Call after rehydration. */
export default function useBackgroundTasks() {
  const dispatch = useDispatch();

  useEffect(() => {
    dispatch(ensureInstallId());
    return dispatch(startPackMaintenance());
  }, [dispatch]);

  useSubscriptionSync();
}
