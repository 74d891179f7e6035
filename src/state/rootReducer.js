import { combineReducers } from '@reduxjs/toolkit';
import activityReducer, { activityPersistConfig } from './activitySlice';
import entitlementReducer from './entitlementSlice';
import gateReducer, { gatePersistConfig } from './gateSlice';
import networkReducer from './networkSlice';
import packsReducer, { packsPersistConfig } from './packsSlice';
import { createPersistedReducer } from './persistence';
import progressReducer from './progressSlice';
import reviewReducer from './reviewSlice';
import settingsReducer from './settingsSlice';
import storageStatusReducer from './storageStatusSlice';
import tutorReducer, { tutorPersistConfig } from './tutorSlice';
import verbsReducer from './verbsSlice';

export function createRootReducer(storage) {
  const persist = (config, reducer) =>
    createPersistedReducer(config, reducer, storage);

  return combineReducers({
    activity: persist(activityPersistConfig, activityReducer),
    entitlement: persist(
      { key: 'entitlement', version: 1 },
      entitlementReducer,
    ),
    gate: persist(gatePersistConfig, gateReducer),
    network: networkReducer,
    packs: persist(packsPersistConfig, packsReducer),
    progress: persist({ key: 'progress', version: 1 }, progressReducer),
    review: persist({ key: 'review', version: 1 }, reviewReducer),
    settings: persist({ key: 'settings', version: 1 }, settingsReducer),
    storageStatus: storageStatusReducer,
    tutor: persist(tutorPersistConfig, tutorReducer),
    verbs: persist({ key: 'verbs', version: 1 }, verbsReducer),
  });
}
