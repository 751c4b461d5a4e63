const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 60_000;

/**
 * Reports the published manifest version on each connect and each publish. After a lost connection
 * it reconnects with exponential backoff.
 *
 * @param {import('./apiClient').Transport} transport
 * @param {(version: number) => void} listener
 * @returns {() => void} Closes the socket and stops reconnecting.
 */
export function subscribeToManifestSocket({baseUrl, WebSocket}, listener) {
  const url = `${baseUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/manifest/updates`;
  let socket;
  let reconnectTimer;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;

  function connect() {
    socket = new WebSocket(url);
    socket.onmessage = handleMessage;
    // A close event follows every error. A Node socket throws an error that has no handler.
    socket.onerror = () => {};
    socket.onclose = scheduleReconnect;
  }

  function handleMessage({data}) {
    const version = parseVersion(data);
    if (version !== null) {
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      listener(version);
    }
  }

  function scheduleReconnect() {
    // The jitter spreads the reconnections of all clients after a server restart.
    const jitterFactor = 0.5 + Math.random() / 2;
    reconnectTimer = setTimeout(connect, reconnectDelayMs * jitterFactor);
    reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
  }

  connect();

  return function unsubscribe() {
    clearTimeout(reconnectTimer);
    socket.onmessage = null;
    socket.onclose = null;
    // React Native on Android ignores close() during the handshake, so such a socket is closed once it opens.
    if (socket.readyState === WebSocket.CONNECTING) {
      socket.onopen = () => socket.close();
    } else {
      socket.close();
    }
  };
}

/** Returns null for a frame that is not a ManifestUpdate. */
function parseVersion(frame) {
  try {
    const {version} = JSON.parse(frame);
    return Number.isInteger(version) ? version : null;
  } catch {
    return null;
  }
}
