import { createSlice } from '@reduxjs/toolkit';
import { clockRead } from './entitlementSlice';

const MAX_MISS_COUNT = 3;
export const LOCKOUT_SECONDS = 30;

export const gatePersistConfig = {
  key: 'gate',
  version: 1,
  blacklist: ['hasPass', 'isStoreSheetOpen'],
};

const gateSlice = createSlice({
  name: 'gate',
  initialState: {
    hasPass: false,
    isStoreSheetOpen: false,
    missCount: 0,
    // { remainingMs, deviceTime }. A deadline would move with the device clock.
    lockout: null,
  },
  reducers: {
    gatePassed(state) {
      state.hasPass = true;
      state.missCount = 0;
    },
    gateMissed(state, { payload: deviceTime }) {
      state.missCount += 1;
      if (state.missCount === MAX_MISS_COUNT) {
        state.missCount = 0;
        state.lockout = { remainingMs: LOCKOUT_SECONDS * 1000, deviceTime };
      }
    },
    parentScreensLeft(state) {
      state.hasPass = false;
    },
    // On Android, the store's sheet sends the app to the background.
    appBackgrounded(state) {
      state.hasPass &&= state.isStoreSheetOpen;
    },
    storeSheetToggled(state, { payload: isOpen }) {
      state.isStoreSheetOpen = isOpen;
    },
  },
  extraReducers: builder =>
    builder.addCase(clockRead, (state, { payload: deviceTime }) => {
      if (state.lockout) {
        const elapsedMs = Math.max(0, deviceTime - state.lockout.deviceTime);
        const remainingMs = state.lockout.remainingMs - elapsedMs;
        state.lockout = remainingMs > 0 ? { remainingMs, deviceTime } : null;
      }
    }),
});

export const {
  appBackgrounded,
  gateMissed,
  gatePassed,
  parentScreensLeft,
  storeSheetToggled,
} = gateSlice.actions;

export default gateSlice.reducer;
