import { configureStore } from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import { FLUSH, PERSIST, persistStore } from 'redux-persist';

import { createTaskQueue } from '../services/taskQueue';
import { createGuardedStorage } from '../storage/guardedStorage';
import { createRootReducer } from './rootReducer';
import { storageStatusChanged } from './storageStatusSlice';

// Pack JSON is too large for the development checks to traverse on each action.
const UNCHECKED_PATHS = ['packs.contents'];

/** Thunks receive `services`, the store's pack queue and `flushStorage`. */
export function createAppStore(services) {
  const storage = createGuardedStorage(services, status =>
    store.dispatch(storageStatusChanged(status)),
  );

  async function flushStorage() {
    await persistor.flush();
    await storage.flushWrites();
  }

  const store = configureStore({
    reducer: createRootReducer(storage),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {
          extraArgument: {
            ...services,
            packQueue: createTaskQueue(),
            flushStorage,
          },
        },
        immutableCheck: { ignoredPaths: UNCHECKED_PATHS },
        serializableCheck: {
          ignoredActions: [FLUSH, PERSIST],
          ignoredPaths: UNCHECKED_PATHS,
        },
      }),
  });
  const persistor = persistStore(store);

  services.api.setInstallIdGetter(() => store.getState().settings.installId);
  AppState.addEventListener('change', appState => {
    if (appState !== 'active') {
      flushStorage();
    }
  });

  return { store, persistor };
}
