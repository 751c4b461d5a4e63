import {subscribeToManifestSocket} from './manifestSocket';

function subscribeWithMockSockets(baseUrl = 'https://api.example.com') {
  const sockets = [];
  class MockWebSocket {
    static CONNECTING = 0;

    constructor(url) {
      Object.assign(this, {
        url,
        readyState: 1,
        close: jest.fn(),
        createdAtMs: Date.now(),
      });
      sockets.push(this);
    }
  }
  const listener = jest.fn();
  const unsubscribe = subscribeToManifestSocket(
    {baseUrl, WebSocket: MockWebSocket},
    listener,
  );
  return {sockets, listener, unsubscribe};
}

/** Closes the newest socket and returns the time until the next one is created. */
function measureReconnectDelay(sockets) {
  const closedAtMs = Date.now();
  sockets.at(-1).onclose();
  jest.runOnlyPendingTimers();
  return sockets.at(-1).createdAtMs - closedAtMs;
}

beforeEach(() => {
  jest.useFakeTimers();
  // Selects the longest delay of the jitter range.
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test.each([
  ['https://api.example.com', 'wss://api.example.com/manifest/updates'],
  ['http://localhost:8080/api/', 'ws://localhost:8080/api/manifest/updates'],
])('the base URL %s connects to %s', (baseUrl, expectedUrl) => {
  expect(subscribeWithMockSockets(baseUrl).sockets[0].url).toBe(expectedUrl);
});

test.each(['<html>', 'null', '{"version":"2"}'])(
  'the frame %s is ignored',
  data => {
    const {sockets, listener} = subscribeWithMockSockets();

    sockets[0].onmessage({data});

    expect(listener).not.toHaveBeenCalled();
  },
);

test('the reconnect delay doubles up to 60 seconds', () => {
  const {sockets} = subscribeWithMockSockets();

  const delaysInSeconds = Array.from(
    {length: 8},
    () => measureReconnectDelay(sockets) / 1000,
  );

  expect(delaysInSeconds).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
});

test('a received version resets the reconnect delay', () => {
  const {sockets} = subscribeWithMockSockets();
  measureReconnectDelay(sockets);

  sockets.at(-1).onmessage({data: '{"version":2}'});

  expect(measureReconnectDelay(sockets)).toBe(1000);
});

test('unsubscribe closes an open socket', () => {
  const {sockets, unsubscribe} = subscribeWithMockSockets();

  unsubscribe();

  expect(sockets[0].close).toHaveBeenCalledTimes(1);
});

test('unsubscribe closes a connecting socket once it opens', () => {
  const {sockets, unsubscribe} = subscribeWithMockSockets();
  sockets[0].readyState = 0;

  unsubscribe();

  expect(sockets[0].close).not.toHaveBeenCalled();
  sockets[0].onopen();
  expect(sockets[0].close).toHaveBeenCalledTimes(1);
});

test('unsubscribe cancels a scheduled reconnect', () => {
  const {sockets, unsubscribe} = subscribeWithMockSockets();
  sockets[0].onclose();

  unsubscribe();

  jest.runOnlyPendingTimers();
  expect(sockets).toHaveLength(1);
});
