import { DOWNLOAD_IDLE_TIMEOUT_MS, DownloadError } from './download';
import { startIdleTimer } from './idleTimer';

const MINIMUM_FREE_BYTES = 1024 * 1024;
const PROGRESS_INTERVAL_MS = 1000;

function downloadFile(RNFS, { fromUrl, toFile, signal }) {
  return new Promise((resolve, reject) => {
    const timer = startIdleTimer(DOWNLOAD_IDLE_TIMEOUT_MS, () =>
      stopJob('timeout'),
    );
    const handleAbort = () => stopJob('network');

    function removeListeners() {
      timer.cancel();
      signal?.removeEventListener('abort', handleAbort);
    }

    function rejectJob(reason, detail) {
      removeListeners();
      reject(new DownloadError(reason, `GET ${fromUrl} failed: ${detail}`));
    }

    // The job's own promise may never settle after stopDownload on iOS.
    function stopJob(reason) {
      rejectJob(reason, 'stopped');
      RNFS.stopDownload(job.jobId);
    }

    const job = RNFS.downloadFile({
      fromUrl,
      toFile,
      // Longer than the idle timer, so that a stall is reported as a timeout.
      connectionTimeout: 2 * DOWNLOAD_IDLE_TIMEOUT_MS,
      readTimeout: 2 * DOWNLOAD_IDLE_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      // iOS reports progress only when `begin` is passed too.
      begin: timer.restart,
      progress: timer.restart,
      // iOS calls this instead of rejecting when it holds resume data.
      resumable: () => rejectJob('network', 'interrupted'),
    });
    signal?.addEventListener('abort', handleAbort);
    job.promise.then(
      ({ statusCode }) => {
        if (statusCode === 200) {
          removeListeners();
          resolve();
        } else {
          rejectJob('server', `status ${statusCode}`);
        }
      },
      error => rejectJob('network', error.message),
    );
  });
}

/**
 * Adapter over react-native-fs. Paths are relative to the documents directory,
 * whose absolute path changes when iOS updates the app.
 */
export function createFileSystem(RNFS) {
  const resolvePath = path => `${RNFS.DocumentDirectoryPath}/${path}`;
  const exists = path => RNFS.exists(resolvePath(path));

  async function removePath(path) {
    if (await exists(path)) {
      await RNFS.unlink(resolvePath(path));
    }
  }

  return {
    resolvePath,
    exists,
    removePath,
    readText: path => RNFS.readFile(resolvePath(path), 'utf8'),
    writeText: (path, text) => RNFS.writeFile(resolvePath(path), text, 'utf8'),
    copyFile: (sourcePath, targetPath) =>
      RNFS.copyFile(resolvePath(sourcePath), resolvePath(targetPath)),

    createDirectory: path =>
      RNFS.mkdir(resolvePath(path), { NSURLIsExcludedFromBackupKey: true }),

    async listDirectory(path) {
      return (await exists(path)) ? RNFS.readdir(resolvePath(path)) : [];
    },

    /** Moves a file or directory, replacing the target. */
    async movePath(sourcePath, targetPath) {
      await removePath(targetPath);
      await RNFS.moveFile(resolvePath(sourcePath), resolvePath(targetPath));
    },

    /** Resolves to false when the file is missing, unreadable or different. */
    async verifyFile(path, { sizeBytes, sha256 }) {
      try {
        const { size } = await RNFS.stat(resolvePath(path));
        return (
          Number(size) === sizeBytes &&
          (await RNFS.hash(resolvePath(path), 'sha256')) === sha256
        );
      } catch {
        return false;
      }
    },

    /** Rejects with a DownloadError. The caller verifies the file. */
    downloadFile: (url, path, signal) =>
      downloadFile(RNFS, { fromUrl: url, toFile: resolvePath(path), signal }),

    /**
     * Android names ENOSPC in `error`. An iOS download that cannot be saved
     * reports nothing, so only the free space shows the cause.
     */
    async isStorageFull(error) {
      return (
        error.message.includes('ENOSPC') ||
        (await RNFS.getFSInfo()).freeSpace < MINIMUM_FREE_BYTES
      );
    },
  };
}
