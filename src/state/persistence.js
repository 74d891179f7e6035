import {
  createMigrate,
  getStoredState,
  KEY_PREFIX,
  persistReducer,
} from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';

/**
 * Persists one slice under its own key. `storage` is the guarded storage that
 * createAppStore passes to the root reducer, and `migrations` maps each version
 * to a function that upgrades the previous version's state.
 */
export function createPersistedReducer(
  { key, version, migrations = {}, blacklist },
  reducer,
  storage,
) {
  const migrateState = createMigrate(migrations);

  // Migrates here, not in the `migrate` option, so that every failure to
  // restore a value reaches the backup.
  async function restoreState(config) {
    try {
      const state = await getStoredState(config);
      if (state && !Number.isInteger(state._persist?.version)) {
        throw new Error(`Stored state "${key}" has no version`);
      }
      return await migrateState(state, version);
    } catch {
      await storage.backUpItem(`${KEY_PREFIX}${key}`);
      return undefined;
    }
  }

  return persistReducer(
    {
      key,
      version,
      blacklist,
      storage,
      getStoredState: restoreState,
      stateReconciler: autoMergeLevel2,
      // After a timeout, redux-persist would save the initial state.
      timeout: 0,
    },
    reducer,
  );
}

/** Writes pending state changes now. A failure shows in selectStorageStatus. */
export const flushState =
  () =>
  (dispatch, getState, { flushStorage }) =>
    flushStorage();
