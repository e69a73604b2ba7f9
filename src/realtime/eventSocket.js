import { getBaseUrl } from '../api/client';
import { calculateBackoffMs } from '../lib/backoff';
import { EVENTS_PATH } from '../services/session';

const RECONNECT_BACKOFF = { baseMs: 2000, maxMs: 300_000 };
// A connection that lasted this long resets the backoff, so one that drops at once is not reopened in a tight loop.
const STABLE_CONNECTION_MS = 60_000;
// React Native sets no timeout on the handshake.
const READY_TIMEOUT_MS = 30_000;
// The server's pings are invisible to JavaScript, and only a write reveals a TCP connection that the link has dropped.
const HEARTBEAT_INTERVAL_MS = 300_000;
const UNAUTHORISED_CLOSE_CODE = 4401;
// Every open phone gets a company-wide event at once, so each waits a random part of this before it refreshes.
export const COMPANY_EVENT_SPREAD_MS = 15_000;

/**
 * Calls onChange when the server may hold something new, and onReady with the digest of /me at the time of the
 * subscription, which reveals a change made before it. The app works without the socket.
 */
export function createEventSocket({ apiUrl, createWebSocket, getToken, onReady, onChange }) {
  const url = getBaseUrl(apiUrl).replace(/^http/, 'ws') + EVENTS_PATH;
  let socket = null;
  let failureCount = 0;
  let reconnectTimer = null;
  let readyTimer = null;
  let heartbeatTimer = null;
  let spreadTimer = null;

  function handleMessage({ type, scope, digest }) {
    if (type === 'changed' && scope === 'company') {
      spreadTimer ??= setTimeout(() => {
        spreadTimer = null;
        onChange();
      }, Math.random() * COMPANY_EVENT_SPREAD_MS);
    } else if (type === 'changed') {
      onChange();
    } else if (type === 'ready') {
      clearTimeout(readyTimer);
      heartbeatTimer = setInterval(() => socket.send('{}'), HEARTBEAT_INTERVAL_MS);
      onReady(digest);
    }
  }

  function disconnect() {
    const closingSocket = socket;
    socket = null;
    closingSocket?.close();
    clearTimeout(readyTimer);
    clearInterval(heartbeatTimer);
  }

  function scheduleReconnection(connectedAt) {
    disconnect();
    failureCount = Date.now() - connectedAt > STABLE_CONNECTION_MS ? 1 : failureCount + 1;
    reconnectTimer = setTimeout(connect, calculateBackoffMs(failureCount, RECONNECT_BACKOFF));
  }

  function connect() {
    const connectedAt = Date.now();
    const newSocket = createWebSocket(url);
    socket = newSocket;
    reconnectTimer = null;
    readyTimer = setTimeout(() => scheduleReconnection(connectedAt), READY_TIMEOUT_MS);
    newSocket.onopen = async () => {
      // Android ignores close during the handshake, so a socket can open after disconnect.
      if (socket !== newSocket) {
        newSocket.close();
        return;
      }
      try {
        newSocket.send(JSON.stringify({ token: await getToken() }));
      } catch {
        newSocket.close();
      }
    };
    newSocket.onmessage = ({ data }) => socket === newSocket && handleMessage(JSON.parse(data));
    // A close event follows every error.
    newSocket.onerror = () => {};
    newSocket.onclose = ({ code }) => {
      if (socket !== newSocket) {
        return;
      }
      scheduleReconnection(connectedAt);
      if (code === UNAUTHORISED_CLOSE_CODE) {
        onChange();
      }
    };
  }

  return {
    open() {
      if (!socket && reconnectTimer === null) {
        connect();
      }
    },

    close() {
      disconnect();
      clearTimeout(reconnectTimer);
      reconnectTimer = null;
      clearTimeout(spreadTimer);
      spreadTimer = null;
    },
  };
}
