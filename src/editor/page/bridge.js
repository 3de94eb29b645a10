export function postToApp(type, payload) {
  window.ReactNativeWebView.postMessage(JSON.stringify({ type, ...payload }));
}

/** Calls `handlers[message.type]` for each message from the app. */
export function listenToApp(handlers) {
  // Android dispatches on `document` and iOS on `window`; the capture phase receives both.
  window.addEventListener(
    'message',
    (event) => {
      const message = JSON.parse(event.data);
      handlers[message.type](message);
    },
    { capture: true },
  );
}
