import { createTaskQueue } from '../services/taskQueue';

const READ_ATTEMPT_COUNT = 3;
const READ_RETRY_DELAY_MS = 200;
const WRITE_RETRY_DELAY_MS = 5000;

/**
 * Wraps AsyncStorage for redux-persist, which would otherwise write the
 * initial state over a value that it failed to read, and drop a failed write.
 * `onStatusChange` receives 'ok', 'readFailed' or 'writeFailed'.
 */
export function createGuardedStorage({ storage, clock }, onStatusChange) {
  const pendingValues = new Map();
  const writeQueue = createTaskQueue();
  let status = 'ok';
  let retryTimerId;

  function setStatus(nextStatus) {
    if (status !== nextStatus && status !== 'readFailed') {
      status = nextStatus;
      onStatusChange(status);
    }
  }

  async function getItem(key) {
    for (let attempt = 1; ; attempt += 1) {
      try {
        return await storage.getItem(key);
      } catch (error) {
        if (attempt === READ_ATTEMPT_COUNT) {
          setStatus('readFailed');
          throw error;
        }
        await new Promise(resolve => setTimeout(resolve, READ_RETRY_DELAY_MS));
      }
    }
  }

  async function writePendingValues() {
    clearTimeout(retryTimerId);
    let hasFailed = false;
    for (const [key, value] of [...pendingValues]) {
      try {
        await storage.setItem(key, value);
        if (pendingValues.get(key) === value) {
          pendingValues.delete(key);
        }
      } catch {
        hasFailed = true;
      }
    }
    if (hasFailed) {
      retryTimerId = setTimeout(flushWrites, WRITE_RETRY_DELAY_MS);
    }
    setStatus(hasFailed ? 'writeFailed' : 'ok');
  }

  const flushWrites = () => writeQueue.runTask(writePendingValues);

  return {
    getItem,
    flushWrites,

    async setItem(key, value) {
      if (status !== 'readFailed') {
        pendingValues.set(key, value);
        await flushWrites();
      }
    },

    /** Copies a value to another key, or refuses all writes if it cannot. */
    async backUpItem(key) {
      if (status === 'readFailed') {
        return;
      }
      try {
        const value = await getItem(key);
        await storage.setItem(`${key}:corrupt:${clock.now()}`, value);
      } catch {
        setStatus('readFailed');
      }
    },
  };
}
