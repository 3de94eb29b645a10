import { useEffect, useEffectEvent, useState } from 'react';

import { findCachedFile, loadCachedFile } from '../../offline/fileCache';
import { useIsOnline } from '../../stores/connection';

// A page that scrolls past faster than this is not downloaded.
const DOWNLOAD_DELAY_MS = 100;

/** The local `uri` of a cache entry. Reconnecting or `retryDownload` repeats a failed download. */
export function useCachedFile(entry) {
  const isOnline = useIsOnline();
  const [result, setResult] = useState({});
  const [retryCount, setRetryCount] = useState(0);

  const startLoading = useEffectEvent(() => {
    let isCurrent = true;
    const showFile = (file) => isCurrent && file && setResult({ uri: file.uri });
    const showError = (error) => isCurrent && setResult({ error });
    findCachedFile(entry).then(showFile, showError);
    const timer = setTimeout(
      () => loadCachedFile(entry).then(showFile, showError),
      DOWNLOAD_DELAY_MS,
    );
    return function stopLoading() {
      isCurrent = false;
      clearTimeout(timer);
    };
  });
  const isNeeded = Boolean(entry) && !result.uri;
  useEffect(() => (isNeeded ? startLoading() : undefined), [isNeeded, isOnline, retryCount]);

  function retryDownload() {
    setResult({});
    setRetryCount(retryCount + 1);
  }
  return { ...result, retryDownload };
}
