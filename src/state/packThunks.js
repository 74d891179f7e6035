import { DownloadError } from '../services/download';
import {
  getFailureReason,
  installPack,
  reinstallAudioFile,
} from '../services/packInstaller';
import {
  deletePack,
  deleteTemporaryFiles,
  getAudioPath,
  hasPackFile,
  listStoredPacks,
  listStoredVersions,
  readPack,
} from '../storage/packFiles';
import { connectivityChanged } from './networkSlice';
import {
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
} from './packsSlice';
import { flushState } from './persistence';
import { selectIsOnline } from './selectors/network';
import {
  selectInstalledPacks,
  selectInstalledVersion,
  selectIsAudioMissing,
  selectIsDownloading,
  selectMissingAudio,
  selectPackContent,
} from './selectors/packs';

// For background work, which the next launch or reconnection repeats.
const ignoreFailure = () => {};

const findAudioFile = (pack, audioUrl) =>
  pack?.audioFiles.find(({ url }) => url === audioUrl);

const fetchCatalog =
  () =>
  async (dispatch, getState, { api }) => {
    const { packs } = await api.getCatalog();
    dispatch(catalogReceived(packs));
    return packs;
  };

export const refreshCatalog = () => async dispatch => {
  await dispatch(fetchCatalog()).catch(ignoreFailure);
};

const deleteUnusedPacks =
  storedPacks =>
  async (dispatch, getState, { files }) => {
    for (const { tenseId, version } of storedPacks) {
      if (version !== selectInstalledVersion(getState(), tenseId)) {
        await deletePack(files, { tenseId, version });
      }
    }
  };

const deleteUnusedVersions =
  tenseId =>
  async (dispatch, getState, { files }) =>
    dispatch(deleteUnusedPacks(await listStoredVersions(files, tenseId)));

const installNewestPack = tenseId => async (dispatch, getState, services) => {
  const catalog = await dispatch(fetchCatalog());
  const newest = catalog.find(entry => entry.tenseId === tenseId);
  if (!newest) {
    throw new DownloadError('server', `The catalog has no pack ${tenseId}`);
  }
  if (selectInstalledVersion(getState(), tenseId) >= newest.version) {
    return;
  }
  const pack = await installPack(services, newest, progress =>
    dispatch(downloadProgressed({ tenseId, progress })),
  );
  dispatch(packInstalled({ pack, downloadedAt: services.clock.now() }));
  await dispatch(deleteUnusedVersions(tenseId)).catch(ignoreFailure);
};

/** Downloads or updates a pack. Several packs download one after another. */
export const downloadPack =
  tenseId =>
  async (dispatch, getState, { packQueue }) => {
    if (selectIsDownloading(getState(), tenseId)) {
      return;
    }
    dispatch(downloadQueued(tenseId));
    try {
      await packQueue.runTask(() => dispatch(installNewestPack(tenseId)));
      dispatch(downloadSucceeded(tenseId));
    } catch (error) {
      dispatch(downloadFailed({ tenseId, reason: getFailureReason(error) }));
    }
    await dispatch(flushState());
  };

export const removePack =
  tenseId =>
  async (dispatch, getState, { packQueue }) => {
    // Otherwise the running download would install the pack again.
    if (selectIsDownloading(getState(), tenseId)) {
      await packQueue.waitForTasks();
    }
    dispatch(packRemoved(tenseId));
    await dispatch(deleteUnusedVersions(tenseId)).catch(ignoreFailure);
    await dispatch(flushState());
  };

/** Resolves to the pack JSON, or undefined if no usable pack is installed. */
export const loadPack =
  tenseId =>
  async (dispatch, getState, { files }) => {
    const version = selectInstalledVersion(getState(), tenseId);
    if (version !== undefined && !selectPackContent(getState(), tenseId)) {
      const pack = await readPack(files, { tenseId, version });
      // The pack may have been updated or removed during the read.
      if (version === selectInstalledVersion(getState(), tenseId)) {
        dispatch(pack ? packLoaded(pack) : packFoundCorrupt(tenseId));
      }
    }
    return selectPackContent(getState(), tenseId);
  };

const repairAudioFile =
  (tenseId, audioUrl) => async (dispatch, getState, services) => {
    const pack = await dispatch(loadPack(tenseId));
    if (selectIsAudioMissing(getState(), audioUrl)) {
      await reinstallAudioFile(services, pack, findAudioFile(pack, audioUrl));
      dispatch(audioRepaired(audioUrl));
    }
  };

const repairMissingAudio =
  () =>
  async (dispatch, getState, { packQueue }) => {
    const missingAudio = selectMissingAudio(getState());
    for (const [audioUrl, tenseId] of Object.entries(missingAudio)) {
      if (selectIsOnline(getState())) {
        await packQueue
          .runTask(() => dispatch(repairAudioFile(tenseId, audioUrl)))
          .catch(ignoreFailure);
      }
    }
  };

/** Resolves to 'finished', 'stopped' or 'missing'. */
export const playPackAudio =
  ({ tenseId, audioUrl, speed, onProgress }) =>
  async (dispatch, getState, { audio, files }) => {
    const version = selectInstalledVersion(getState(), tenseId);
    const path = getAudioPath({ tenseId, version }, audioUrl);
    // Nothing is awaited before `play`, so that a later `stop` cancels it.
    const outcome = await audio.play(files.resolvePath(path), {
      speed,
      onProgress,
    });
    if (outcome !== 'failed') {
      return outcome;
    }

    const pack = await dispatch(loadPack(tenseId));
    const audioFile = findAudioFile(pack, audioUrl);
    if (!audioFile) {
      return 'missing';
    }
    if (await files.verifyFile(getAudioPath(pack, audioUrl), audioFile)) {
      return 'stopped';
    }
    dispatch(audioFoundMissing({ tenseId, audioUrl }));
    dispatch(repairMissingAudio());
    return 'missing';
  };

export const stopAudio =
  () =>
  (dispatch, getState, { audio }) =>
    audio.stop();

/**
 * Updates the state from the disk. They differ after a kill between a file
 * operation and its state write, and after a restore from a device backup.
 */
const reconcilePacks =
  () =>
  async (dispatch, getState, { files, clock }) => {
    const installedPacks = selectInstalledPacks(getState());
    for (const [tenseId, { version }] of Object.entries(installedPacks)) {
      if (!(await hasPackFile(files, { tenseId, version }))) {
        dispatch(packRemoved(tenseId));
      }
    }
    const storedPacks = await listStoredPacks(files);
    for (const stored of storedPacks) {
      const version = selectInstalledVersion(getState(), stored.tenseId) ?? -1;
      const pack = stored.version > version && (await readPack(files, stored));
      if (pack) {
        dispatch(packInstalled({ pack, downloadedAt: clock.now() }));
      }
    }
    await dispatch(deleteUnusedPacks(storedPacks));
    await deleteTemporaryFiles(files);
  };

/** Call after rehydration. Returns a function that unsubscribes. */
export const startPackMaintenance =
  () =>
  (dispatch, getState, { network, packQueue }) => {
    packQueue.runTask(() => dispatch(reconcilePacks())).catch(ignoreFailure);

    let wasOnline = false;
    return network.subscribe(isOnline => {
      dispatch(connectivityChanged(isOnline));
      if (isOnline && !wasOnline) {
        dispatch(refreshCatalog());
        dispatch(repairMissingAudio());
      }
      wasOnline = isOnline;
    });
  };
