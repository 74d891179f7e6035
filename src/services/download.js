export const DOWNLOAD_IDLE_TIMEOUT_MS = 30_000;

/** `reason` is 'network', 'timeout', 'storageFull', 'corrupt' or 'server'. */
export class DownloadError extends Error {
  constructor(reason, message) {
    super(message);
    this.name = 'DownloadError';
    this.reason = reason;
  }
}
