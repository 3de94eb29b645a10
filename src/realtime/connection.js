const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const HANDSHAKE_TIMEOUT_MS = 15_000;
// The server sends a heartbeat every 25 seconds.
const SILENCE_TIMEOUT_MS = 60_000;
const PING_TIMEOUT_MS = 5000;
const REFUSAL_CLOSE_CODES = [4401, 4403];

/** Exponential, with jitter so that phones do not all return at once after a server restart. */
export function getReconnectDelay(failureCount) {
  const maxDelay = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return (maxDelay / 2) * (1 + Math.random());
}

/**
 * Keeps a WebSocket open until `closeConnection`, or until the server refuses `handshake`.
 * `onFrame` receives every frame, starting with `ready` on each new socket.
 */
export function openConnection({ url, handshake, onFrame, onRefusal }) {
  let socket = null;
  // The reconnect delay while `socket` is null, and otherwise the deadline of its next frame.
  let timer;
  let failureCount = 0;
  let isClosed = false;

  function setTimer(callback, delay) {
    clearTimeout(timer);
    timer = setTimeout(callback, delay);
  }

  function discardSocket() {
    if (!socket) return;
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
    socket = null;
  }

  function scheduleReconnect() {
    discardSocket();
    failureCount += 1;
    setTimer(openSocket, getReconnectDelay(failureCount));
  }

  function closeConnection() {
    isClosed = true;
    clearTimeout(timer);
    discardSocket();
  }

  function openSocket() {
    socket = new WebSocket(url);
    setTimer(scheduleReconnect, HANDSHAKE_TIMEOUT_MS);
    socket.onopen = () => socket.send(JSON.stringify(handshake));
    socket.onmessage = ({ data }) => {
      const frame = JSON.parse(data);
      if (frame.type === 'ready') failureCount = 0;
      setTimer(scheduleReconnect, SILENCE_TIMEOUT_MS);
      onFrame(frame);
    };
    socket.onclose = ({ code }) => {
      if (!REFUSAL_CLOSE_CODES.includes(code)) return scheduleReconnect();
      closeConnection();
      onRefusal();
    };
  }

  /** Skips the reconnect delay, or pings a socket that can have died while the app was suspended. */
  function checkConnection() {
    if (isClosed) return;
    if (!socket) {
      openSocket();
    } else if (socket.readyState === WebSocket.OPEN) {
      socket.send(JSON.stringify({ type: 'ping' }));
      setTimer(scheduleReconnect, PING_TIMEOUT_MS);
    }
  }

  openSocket();
  return { checkConnection, closeConnection };
}
