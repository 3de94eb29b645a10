import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { registerOpenDraft } from '../offline/drafts/openDrafts';
import { readLocalValue, writeLocalValue } from '../offline/localValues';
import { useMembership } from '../stores/session';
import { showSnackbar } from '../stores/snackbar';

const SAVE_DELAY_MS = 350;

/**
 * Unsent input that survives a restart. `draft` is undefined while it loads and null when there is
 * none. It is stored shortly after each change, on backgrounding and on leaving the screen.
 * `replacementCount` is incremented when the draft is stranded or restored.
 */
export function useDraft(name) {
  const scope = useMembership().memberId;
  const key = `draft:${name}`;
  const [loaded, setLoaded] = useState(null);
  const [replacementCount, setReplacementCount] = useState(0);
  const pendingRef = useRef(null);

  const flushDraft = useCallback(async () => {
    const pending = pendingRef.current;
    if (!pending) return;
    pendingRef.current = null;
    clearTimeout(pending.timer);
    await writeLocalValue(scope, key, pending.value).catch(() =>
      showSnackbar('Your draft couldn’t be saved on this phone.'),
    );
  }, [scope, key]);

  useEffect(() => {
    let isCurrent = true;
    readLocalValue(scope, key).then((value) => {
      if (isCurrent) setLoaded((state) => (state?.key === key ? state : { key, value }));
    });
    const subscription = AppState.addEventListener('change', flushDraft);
    function replaceDraft(value) {
      clearTimeout(pendingRef.current?.timer);
      pendingRef.current = null;
      setLoaded({ key, value });
      setReplacementCount((count) => count + 1);
    }
    const unregisterDraft = registerOpenDraft({ scope, key, flushDraft, replaceDraft });
    return () => {
      isCurrent = false;
      unregisterDraft();
      subscription.remove();
      flushDraft();
    };
  }, [scope, key, flushDraft]);

  function setDraft(value) {
    clearTimeout(pendingRef.current?.timer);
    pendingRef.current = { value, timer: setTimeout(flushDraft, SAVE_DELAY_MS) };
    setLoaded({ key, value });
  }

  function storeDraftNow(value) {
    setDraft(value);
    return flushDraft();
  }

  const discardDraft = () => storeDraftNow(null);

  const draft = loaded?.key === key ? loaded.value : undefined;
  return { draft, replacementCount, setDraft, storeDraftNow, discardDraft };
}
