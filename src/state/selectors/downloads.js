import { TENSE_IDS } from '../../config/tenses';
import { selectInstalledPacks, selectPackDownload } from './packs';

export const selectStorageUsedBytes = state =>
  Object.values(selectInstalledPacks(state)).reduce(
    (totalBytes, pack) => totalBytes + pack.sizeBytes,
    0,
  );

export const selectInstalledPackCount = state =>
  Object.keys(selectInstalledPacks(state)).length;

/** The tenses that are missing or outdated, and not queued already. */
export const selectDownloadableTenseIds = state =>
  TENSE_IDS.filter(tenseId => {
    const { status, isInstalled, hasUpdate } = selectPackDownload(
      state,
      tenseId,
    );
    return status !== 'downloading' && (!isInstalled || hasUpdate);
  });
