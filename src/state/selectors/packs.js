import { createSelector } from '@reduxjs/toolkit';

export const selectInstalledPacks = state => state.packs.installed;

export const selectInstalledVersion = (state, tenseId) =>
  state.packs.installed[tenseId]?.version;

export const selectIsDownloading = (state, tenseId) =>
  tenseId in state.packs.progress;

export const selectPackContent = (state, tenseId) =>
  state.packs.contents[tenseId];

export const selectMissingAudio = state => state.packs.missingAudio;

export const selectIsAudioMissing = (state, audioUrl) =>
  audioUrl in state.packs.missingAudio;

function getDownloadStatus({ installed, error, progress }) {
  if (progress !== undefined) {
    return 'downloading';
  }
  if (error) {
    return 'failed';
  }
  return installed ? 'ready' : 'notDownloaded';
}

/** `isInstalled` stays true during an update and after a failed one. */
export const selectPackDownload = createSelector(
  [
    (state, tenseId) => state.packs.installed[tenseId],
    (state, tenseId) => state.packs.catalog[tenseId],
    (state, tenseId) => state.packs.errors[tenseId],
    (state, tenseId) => state.packs.progress[tenseId],
  ],
  (installed, newest, error, progress) => {
    const status = getDownloadStatus({ installed, error, progress });
    return {
      status,
      version: (installed ?? newest)?.version ?? null,
      sizeBytes: (installed ?? newest)?.sizeBytes ?? null,
      downloadedAt: installed?.downloadedAt ?? null,
      progress: progress ?? (status === 'ready' ? 1 : 0),
      error: status === 'failed' ? error : null,
      isInstalled: Boolean(installed),
      hasUpdate: Boolean(installed && newest?.version > installed.version),
    };
  },
);
