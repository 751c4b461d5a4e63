/**
 * Creates the fake of `GET /manifest/updates` and a WebSocket class that connects to it.
 *
 * @param {() => boolean} isReachable Whether a handshake succeeds now.
 */
export function createSocketService(isReachable) {
  const openSockets = new Set();
  let currentFrame = null;

  class FakeWebSocket {
    static CONNECTING = 0;
    static OPEN = 1;
    static CLOSED = 3;

    constructor(url) {
      this.url = url;
      this.readyState = FakeWebSocket.CONNECTING;
      Promise.resolve().then(() => completeHandshake(this));
    }

    close() {
      openSockets.delete(this);
      if (this.readyState !== FakeWebSocket.CLOSED) {
        this.readyState = FakeWebSocket.CLOSED;
        this.onclose?.();
      }
    }
  }

  function completeHandshake(socket) {
    if (socket.readyState === FakeWebSocket.CLOSED || !isReachable()) {
      socket.close();
      return;
    }
    socket.readyState = FakeWebSocket.OPEN;
    openSockets.add(socket);
    socket.onopen?.();
    sendCurrentFrame(socket);
  }

  function sendCurrentFrame(socket) {
    if (currentFrame && openSockets.has(socket)) {
      socket.onmessage?.({data: currentFrame});
    }
  }

  return {
    WebSocket: FakeWebSocket,
    broadcastVersion(version) {
      currentFrame = JSON.stringify({version});
      openSockets.forEach(sendCurrentFrame);
    },
    closeSockets: () => openSockets.forEach(socket => socket.close()),
    getOpenSocketCount: () => openSockets.size,
  };
}
