/** Calls `callback` at once, and once more after `intervalMs` if it was requested meanwhile. */
export function createThrottle(callback, intervalMs) {
  let timer = null;
  let isRequested = false;

  function finishInterval() {
    timer = null;
    if (isRequested) requestCall();
  }

  function requestCall() {
    isRequested = timer !== null;
    if (isRequested) return;
    timer = setTimeout(finishInterval, intervalMs);
    callback();
  }

  return { requestCall, cancelCall: () => clearTimeout(timer) };
}
