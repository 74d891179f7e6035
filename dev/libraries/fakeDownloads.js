const CHUNK_COUNT = 4;
const NEVER_SETTLED = new Promise(() => {});

/**
 * `downloadFile` and `stopDownload` of the fake react-native-fs. A transport's
 * response may add `chunkDelayMs`, the pause before each quarter of the body,
 * and `isInterrupted`, which drops the connection after the first quarter.
 */
export function createFakeDownloads({ platform, sendRequest, writeFile }) {
  const isIos = platform === 'ios';
  const activeJobIds = new Set();
  let lastJobId = 0;

  // iOS holds resume data once the body has begun, and then never settles.
  function interruptJob({ resumable }) {
    if (!isIos) {
      throw new Error('Download has been aborted');
    }
    resumable?.();
    return NEVER_SETTLED;
  }

  async function runJob(jobId, options) {
    const { fromUrl, toFile, begin, progress } = options;
    const { status, body, chunkDelayMs, isInterrupted } = await sendRequest({
      method: 'GET',
      url: fromUrl,
    });
    if (status !== 200) {
      return { jobId, statusCode: status, bytesWritten: 0 };
    }

    for (let chunkNumber = 1; chunkNumber <= CHUNK_COUNT; chunkNumber += 1) {
      if (chunkDelayMs) {
        await new Promise(resolve => setTimeout(resolve, chunkDelayMs));
      }
      const bytesWritten = Math.ceil((body.length * chunkNumber) / CHUNK_COUNT);
      if (!isIos) {
        await writeFile(toFile, body.subarray(0, bytesWritten));
      }
      if (chunkNumber === 1) {
        begin?.({ jobId, statusCode: status, contentLength: -1 });
      } else if (!isIos || begin) {
        progress?.({ jobId, bytesWritten, contentLength: -1 });
      }
      if (isInterrupted || !activeJobIds.has(jobId)) {
        return interruptJob(options);
      }
    }
    if (isIos) {
      // iOS reports success even when it cannot save the file.
      await writeFile(toFile, body).catch(() => {});
    }
    return { jobId, statusCode: status, bytesWritten: body.length };
  }

  return {
    downloadFile(options) {
      lastJobId += 1;
      const jobId = lastJobId;
      activeJobIds.add(jobId);
      const promise = runJob(jobId, options).finally(() =>
        activeJobIds.delete(jobId),
      );
      return { jobId, promise };
    },

    stopDownload(jobId) {
      activeJobIds.delete(jobId);
    },

    getActiveJobCount: () => activeJobIds.size,
  };
}
