import { create as createAxios } from 'axios';

import { createApiClient } from './client';

jest.mock('axios', () => ({ create: jest.fn() }));

const API_HEADERS = { 'seabag-api': '1', 'content-type': 'application/json' };

function createClient(request) {
  createAxios.mockReturnValue({ request });
  return createApiClient({ apiUrl: 'https://crew.invalid', onReachabilityChange() {} });
}

function waitForAbort({ signal }) {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(new Error('canceled'))));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a call with no reply is unreachable after 30 s', async () => {
  const failure = createClient(waitForAbort)
    .get('/me')
    .catch((error) => error);

  await jest.advanceTimersByTimeAsync(30_000);

  expect((await failure).isUnreachable).toBe(true);
});

test('a transfer that makes progress outlasts the timeout', async () => {
  const request = jest.fn(waitForAbort);
  createClient(request).send('POST', '/documents', null, { onUploadProgress() {} });
  await jest.advanceTimersByTimeAsync(25_000);
  const [{ onUploadProgress, signal }] = request.mock.lastCall;

  onUploadProgress({ loaded: 1 });
  await jest.advanceTimersByTimeAsync(25_000);

  expect(signal.aborted).toBe(false);
});

test.each([
  [60, false],
  [160, true],
])('an upload whose 1 MB is buffered at once: after %i s without a reply, isAborted=%s', async (seconds, isAborted) => {
  const request = jest.fn(waitForAbort);
  createClient(request)
    .send('POST', '/documents', null, { onUploadProgress() {} })
    .catch(() => {});
  await jest.advanceTimersByTimeAsync(0);
  const [{ onUploadProgress, signal }] = request.mock.lastCall;

  onUploadProgress({ upload: true, loaded: 1_000_000 });
  await jest.advanceTimersByTimeAsync(seconds * 1000);

  expect(signal.aborted).toBe(isAborted);
});

test('a truncated JSON body is unreachable, not data', async () => {
  const client = createClient(async () => ({ status: 200, headers: API_HEADERS, data: '[{"id":' }));

  await expect(client.get('/documents')).rejects.toMatchObject({ isUnreachable: true });
});
