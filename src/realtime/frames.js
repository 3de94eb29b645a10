const listeners = new Set();

/**
 * Calls `listener(frame, membership)` for each WebSocket frame of any of the user's memberships.
 * Returns the unsubscribe function.
 */
export function subscribeToFrames(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function dispatchFrame(frame, membership) {
  for (const listener of listeners) listener(frame, membership);
}

/** Whether frames can have been missed before this one. */
export const isResyncFrame = (frame) => frame.type === 'ready' || frame.type === 'resync';
