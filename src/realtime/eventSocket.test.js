import { COMPANY_EVENT_SPREAD_MS, createEventSocket } from './eventSocket';

function openSocket() {
  const connections = [];
  const onChange = jest.fn();
  const socket = createEventSocket({
    apiUrl: 'https://crew.invalid',
    createWebSocket(url) {
      connections.push({ url, send: jest.fn(), close: jest.fn() });
      return connections.at(-1);
    },
    getToken: async () => 'token',
    onReady() {},
    onChange,
  });
  socket.open();
  return { socket, connections, onChange };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
});
afterEach(() => jest.useRealTimers());

test('the token is the first message, and is not in the URL', async () => {
  const [connection] = openSocket().connections;

  await connection.onopen();

  expect([connection.url, connection.send.mock.calls]).toEqual([
    'wss://crew.invalid/api/v1/events',
    [['{"token":"token"}']],
  ]);
});

test('a company-wide event is acted on after a random delay', () => {
  const { connections, onChange } = openSocket();

  connections[0].onmessage({ data: '{"type":"changed","scope":"company"}' });
  const immediateCallCount = onChange.mock.calls.length;
  jest.advanceTimersByTime(COMPANY_EVENT_SPREAD_MS / 2);

  expect([immediateCallCount, onChange.mock.calls.length]).toEqual([0, 1]);
});

test('each failed connection doubles the delay before the next', () => {
  const { connections } = openSocket();

  const delays = [1, 2, 3].map(() => {
    const closedAt = Date.now();
    connections.at(-1).onclose({ code: 1006 });
    jest.advanceTimersToNextTimer();
    return Date.now() - closedAt;
  });

  expect(delays).toEqual([1500, 3000, 6000]);
});

test('a closed socket does not reconnect', () => {
  const { socket, connections } = openSocket();

  socket.close();
  connections[0].onclose({ code: 1000 });
  jest.runAllTimers();

  expect(connections).toHaveLength(1);
});

test('a connection that is not ready within 30 s is replaced', () => {
  const { connections } = openSocket();

  jest.advanceTimersByTime(32_000);

  expect([connections.length, connections[0].close.mock.calls.length]).toEqual([2, 1]);
});

test('a ready connection stays open and sends a heartbeat every 5 minutes', () => {
  const { connections } = openSocket();
  connections[0].onmessage({ data: '{"type":"ready"}' });

  jest.advanceTimersByTime(600_000);

  expect([connections.length, connections[0].send.mock.calls.length]).toEqual([1, 2]);
});

test('a connection that opens after close is closed again, without the token', async () => {
  const { socket, connections } = openSocket();
  socket.close();

  await connections[0].onopen();

  expect([connections[0].close.mock.calls.length, connections[0].send.mock.calls]).toEqual([2, []]);
});
