/** Calls `onTimeout` after `timeoutMs` without a `restart`, unless cancelled. */
export function startIdleTimer(timeoutMs, onTimeout) {
  let timerId = setTimeout(onTimeout, timeoutMs);
  let isCancelled = false;

  return {
    restart() {
      clearTimeout(timerId);
      if (!isCancelled) {
        timerId = setTimeout(onTimeout, timeoutMs);
      }
    },
    cancel() {
      isCancelled = true;
      clearTimeout(timerId);
    },
  };
}
