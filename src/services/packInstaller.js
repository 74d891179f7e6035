import { ApiError } from '../api/ApiError';
import {
  commitPack,
  getAudioPath,
  listStoredVersions,
  runInTemporaryDirectory,
} from '../storage/packFiles';
import { getAudioFileName, validatePack } from '../storage/packValidation';
import { DownloadError } from './download';

const PARALLEL_DOWNLOAD_COUNT = 4;

/** After the first failure, aborts the other tasks and waits for them. */
async function runInParallel(items, task) {
  const pendingItems = [...items];
  const controller = new AbortController();
  const errors = [];

  async function runWorker() {
    while (pendingItems.length > 0 && errors.length === 0) {
      try {
        await task(pendingItems.shift(), controller.signal);
      } catch (error) {
        errors.push(error);
        controller.abort();
      }
    }
  }

  await Promise.all(Array.from({ length: PARALLEL_DOWNLOAD_COUNT }, runWorker));
  if (errors.length > 0) {
    throw errors[0];
  }
}

async function downloadAudioFile({ api, files }, audioFile, path, signal) {
  await files.downloadFile(api.resolveUrl(audioFile.url), path, signal);
  if (!(await files.verifyFile(path, audioFile))) {
    throw new DownloadError(
      'corrupt',
      `${audioFile.url} does not match its size and SHA-256`,
    );
  }
}

async function findStoredCopy(files, storedPacks, audioFile) {
  for (const stored of storedPacks) {
    const path = getAudioPath(stored, audioFile.url);
    if (await files.verifyFile(path, audioFile)) {
      return path;
    }
  }
  return undefined;
}

async function collectAudioFiles(services, pack, directory, onProgress) {
  const { files } = services;
  const storedPacks = await listStoredVersions(files, pack.tenseId);
  const totalBytes = pack.audioFiles.reduce(
    (sum, { sizeBytes }) => sum + sizeBytes,
    0,
  );
  let completedBytes = 0;

  await runInParallel(pack.audioFiles, async (audioFile, signal) => {
    const path = `${directory}/${getAudioFileName(audioFile.url)}`;
    const storedPath = await findStoredCopy(files, storedPacks, audioFile);
    if (storedPath) {
      await files.copyFile(storedPath, path);
    } else if (!signal.aborted) {
      await downloadAudioFile(services, audioFile, path, signal);
    }
    completedBytes += audioFile.sizeBytes;
    onProgress(completedBytes / totalBytes);
  });
}

/**
 * Downloads one version of a pack beside any stored version, from which it
 * copies the unchanged audio. Resolves to the pack JSON.
 */
export async function installPack(services, { tenseId, version }, onProgress) {
  const { api, files } = services;
  const pack = await api.getPack(tenseId, version);
  validatePack(pack, { tenseId, version });

  await runInTemporaryDirectory(files, async directory => {
    await collectAudioFiles(services, pack, directory, onProgress);
    await commitPack(files, pack, directory);
  });
  return pack;
}

export function reinstallAudioFile(services, pack, audioFile) {
  return runInTemporaryDirectory(services.files, async directory => {
    const path = `${directory}/${getAudioFileName(audioFile.url)}`;
    await downloadAudioFile(services, audioFile, path);
    await services.files.movePath(path, getAudioPath(pack, audioFile.url));
  });
}

/** Maps any error of a download to the reason that the screens explain. */
export function getFailureReason(error) {
  if (error instanceof DownloadError) {
    return error.reason;
  }
  if (!(error instanceof ApiError)) {
    return 'corrupt';
  }
  if (error.status !== null) {
    return 'server';
  }
  return error.code === 'timeout' ? 'timeout' : 'network';
}
