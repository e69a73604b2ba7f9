import http from 'node:http';
import net from 'node:net';

import { listenOnFreePort } from '../../dev/tools/ports';

/**
 * The ship's link: a loopback proxy between the app and the server that records requests and injects faults.
 * A fault is 'dropRequest', 'dropReply', 'stall', or { status, headers?, body? } for a reply that is not the server's.
 */
export async function startLink(serverUrl) {
  const { hostname, port } = new URL(serverUrl);
  const requests = [];
  const sockets = new Set();
  let selectFault = () => null;

  function handleRequest(request, response) {
    const { method, url: path, headers } = request;
    const record = { method, path: path.replace('/api/v1', ''), headers };
    requests.push(record);
    const fault = selectFault(record);
    if (fault === 'dropRequest') {
      request.socket.destroy();
    } else if (fault?.status) {
      request.resume().on('end', () => {
        response.writeHead(fault.status, fault.headers ?? { 'Content-Type': 'text/html' });
        response.end(fault.body ?? '<html>Log in to the ship’s Wi-Fi</html>');
      });
    } else if (fault !== 'stall') {
      const upstreamRequest = http.request({ hostname, port, method, path, headers, agent: false }, (reply) => {
        if (fault === 'dropReply') {
          reply.resume();
          request.socket.destroy();
        } else {
          // Without keep-alive, cutConnections leaves no dead socket in the client's pool.
          reply.pipe(response.writeHead(reply.statusCode, { ...reply.headers, connection: 'close' }));
        }
      });
      upstreamRequest.on('error', () => request.socket.destroy());
      request.on('error', () => upstreamRequest.destroy()).pipe(upstreamRequest);
    }
  }

  function handleUpgrade({ url, headers }, socket) {
    socket.on('error', () => {});
    if (selectFault({ method: 'SOCKET', path: url.replace('/api/v1', ''), headers })) {
      socket.destroy();
      return;
    }
    const upstreamSocket = net.connect(port, hostname).on('error', () => socket.destroy());
    const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    upstreamSocket.write(`GET ${url} HTTP/1.1\r\n${headerLines.join('')}\r\n`);
    socket.pipe(upstreamSocket).pipe(socket);
    socket.on('close', () => upstreamSocket.destroy());
  }

  const proxy = http.createServer(handleRequest).on('upgrade', handleUpgrade);
  proxy.on('connection', (socket) => sockets.add(socket.on('close', () => sockets.delete(socket))));
  const cutConnections = () => sockets.forEach((socket) => socket.destroy());

  return {
    url: `http://127.0.0.1:${await listenOnFreePort(proxy)}`,
    /** Each is { method, path, headers }, with path relative to /api/v1. */
    requests,
    cutConnections,
    /** selector receives each request, and the socket as method 'SOCKET', and returns its fault or null. */
    setFault(selector) {
      selectFault = selector;
    },
    stop() {
      cutConnections();
      return new Promise((resolve) => proxy.close(resolve));
    },
  };
}
