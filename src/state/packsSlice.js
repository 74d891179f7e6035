import { createSlice } from '@reduxjs/toolkit';

export const packsPersistConfig = {
  key: 'packs',
  version: 1,
  blacklist: ['progress', 'contents'],
};

const initialState = {
  // tenseId -> { version, sizeBytes } of the newest pack on the server
  catalog: {},
  // tenseId -> { version, sizeBytes, downloadedAt } of the pack on the device
  installed: {},
  // tenseId -> the reason why the last download did not complete
  errors: {},
  // tenseId -> 0 to 1, while the download is queued or running
  progress: {},
  // tenseId -> pack JSON
  contents: {},
  // audioUrl -> tenseId, for the files that await another download
  missingAudio: {},
};

function clearInstalledPack(state, tenseId) {
  delete state.installed[tenseId];
  delete state.contents[tenseId];
  for (const [audioUrl, ownerId] of Object.entries(state.missingAudio)) {
    if (ownerId === tenseId) {
      delete state.missingAudio[audioUrl];
    }
  }
}

const packsSlice = createSlice({
  name: 'packs',
  initialState,
  reducers: {
    catalogReceived(state, { payload: packs }) {
      for (const { tenseId, version, sizeBytes } of packs) {
        // Assigning equal fields keeps the entry's identity for the selectors.
        state.catalog[tenseId] ??= {};
        Object.assign(state.catalog[tenseId], { version, sizeBytes });
      }
    },
    downloadQueued(state, { payload: tenseId }) {
      state.progress[tenseId] = 0;
      // `errors` is persisted and `progress` is not, so a download that a
      // kill interrupts is already failed at the next launch.
      state.errors[tenseId] = 'network';
    },
    downloadProgressed(state, { payload: { tenseId, progress } }) {
      state.progress[tenseId] = progress;
    },
    downloadFailed(state, { payload: { tenseId, reason } }) {
      delete state.progress[tenseId];
      state.errors[tenseId] = reason;
    },
    downloadSucceeded(state, { payload: tenseId }) {
      delete state.progress[tenseId];
      delete state.errors[tenseId];
    },
    packInstalled(state, { payload: { pack, downloadedAt } }) {
      const { tenseId, version, sizeBytes } = pack;
      clearInstalledPack(state, tenseId);
      state.installed[tenseId] = { version, sizeBytes, downloadedAt };
      state.contents[tenseId] = pack;
      delete state.errors[tenseId];
    },
    packLoaded(state, { payload: pack }) {
      state.contents[pack.tenseId] ??= pack;
    },
    packFoundCorrupt(state, { payload: tenseId }) {
      clearInstalledPack(state, tenseId);
      state.errors[tenseId] = 'corrupt';
    },
    packRemoved(state, { payload: tenseId }) {
      clearInstalledPack(state, tenseId);
      delete state.errors[tenseId];
    },
    audioFoundMissing(state, { payload: { tenseId, audioUrl } }) {
      state.missingAudio[audioUrl] = tenseId;
    },
    audioRepaired(state, { payload: audioUrl }) {
      delete state.missingAudio[audioUrl];
    },
  },
});

export const {
  audioFoundMissing,
  audioRepaired,
  catalogReceived,
  downloadFailed,
  downloadProgressed,
  downloadQueued,
  downloadSucceeded,
  packFoundCorrupt,
  packInstalled,
  packLoaded,
  packRemoved,
} = packsSlice.actions;
export default packsSlice.reducer;
