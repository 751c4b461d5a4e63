import {once} from 'node:events';
import {createServer, request as createRequest} from 'node:http';
import {connect} from 'node:net';

import {
  createCaptivePortalResponse,
  createErrorResponse,
} from '../../fakeApi/responses';

const ignoreError = () => {};

/** Starts a loopback proxy to `apiUrl` with the fault switches of the fake API. */
export async function startFaultProxy(apiUrl) {
  const {hostname: host, port} = new URL(apiUrl);
  const conditions = {
    delayMs: 0,
    isOffline: false,
    hasCaptivePortal: false,
    refusal: null,
  };
  const tunnelSockets = new Set();
  const closeTunnels = () => tunnelSockets.forEach(socket => socket.destroy());

  function forwardRequest(request, response) {
    const {method, url: path, headers} = request;
    const upstream = createRequest(
      {host, port, method, path, headers},
      upstreamResponse => {
        response.writeHead(
          upstreamResponse.statusCode,
          upstreamResponse.headers,
        );
        upstreamResponse.pipe(response);
      },
    );
    upstream.on('error', () => response.destroy());
    request.pipe(upstream);
  }

  function handleRequest(request, response) {
    const fault = conditions.hasCaptivePortal
      ? createCaptivePortalResponse()
      : conditions.refusal;
    if (conditions.isOffline) {
      response.destroy();
    } else if (fault) {
      response.writeHead(fault.status, fault.headers).end(fault.body);
    } else {
      forwardRequest(request, response);
    }
  }

  function forwardUpgrade(request, socket) {
    if (conditions.isOffline) {
      socket.destroy();
      return;
    }
    const headerLines = Object.entries(request.headers).map(
      ([name, value]) => `${name}: ${value}`,
    );
    const upstream = connect({host, port});
    upstream.write(
      [`GET ${request.url} HTTP/1.1`, ...headerLines, '\r\n'].join('\r\n'),
    );
    socket.pipe(upstream).pipe(socket);
    for (const end of [socket, upstream]) {
      tunnelSockets.add(end.on('error', ignoreError));
    }
  }

  const server = createServer((request, response) => {
    const timer = setTimeout(
      handleRequest,
      conditions.delayMs,
      request,
      response,
    );
    response.on('close', () => clearTimeout(timer));
  });
  server.on('upgrade', forwardUpgrade);
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    switches: {
      setDelay(delayMs) {
        conditions.delayMs = delayMs;
      },
      setRefusal(code, options) {
        conditions.refusal = code && createErrorResponse(code, options);
      },
      setOffline(isOffline) {
        conditions.isOffline = isOffline;
        if (isOffline) {
          closeTunnels();
        }
      },
      setCaptivePortal(hasCaptivePortal) {
        conditions.hasCaptivePortal = hasCaptivePortal;
      },
    },
    async stop() {
      closeTunnels();
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
