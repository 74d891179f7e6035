import { combineReducers } from '@reduxjs/toolkit';
import networkReducer from './networkSlice';
import packsReducer, { packsPersistConfig } from './packsSlice';
import { createPersistedReducer } from './persistence';
import progressReducer from './progressSlice';
import reviewReducer from './reviewSlice';
import settingsReducer from './settingsSlice';
import storageStatusReducer from './storageStatusSlice';
import verbsReducer from './verbsSlice';

export function createRootReducer(storage) {
  const persist = (config, reducer) =>
    createPersistedReducer(config, reducer, storage);

  return combineReducers({
    network: networkReducer,
    packs: persist(packsPersistConfig, packsReducer),
    progress: persist({ key: 'progress', version: 1 }, progressReducer),
    review: persist({ key: 'review', version: 1 }, reviewReducer),
    settings: persist({ key: 'settings', version: 1 }, settingsReducer),
    storageStatus: storageStatusReducer,
    verbs: persist({ key: 'verbs', version: 1 }, verbsReducer),
  });
}
