import { API_URL } from '../../shared/config/env';

const UNAUTHORIZED_CLOSE_CODE = 4401;
const FORBIDDEN_CLOSE_CODE = 4403;
const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/**
 * Streams a home's snapshots, reconnecting with exponential backoff until the server refuses the
 * caller. Returns a function that closes the stream; no callback runs after it.
 */
export function openLiveSocket({ homeId, token, onSnapshot, onInterrupted, onRefused }) {
  let socket;
  let retryTimer;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;

  function connect() {
    socket = new WebSocket(`${API_URL.replace(/^http/, 'ws')}/homes/${homeId}/live`);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => {
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
      onSnapshot(JSON.parse(data));
    };
    socket.onclose = ({ code }) => {
      if (code === UNAUTHORIZED_CLOSE_CODE || code === FORBIDDEN_CLOSE_CODE) {
        onRefused();
        return;
      }
      // Jitter spreads the reconnections of all tenants after a server restart.
      retryTimer = setTimeout(connect, retryDelayMs * (0.75 + Math.random() / 4));
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      onInterrupted();
    };
  }

  connect();

  return function closeLiveSocket() {
    clearTimeout(retryTimer);
    socket.onmessage = null;
    socket.onclose = null;
    if (socket.readyState === WebSocket.CONNECTING) {
      // Closing during the handshake fails the connection, which browsers log as a warning.
      socket.onopen = () => socket.close();
    } else {
      socket.close();
    }
  };
}
