// The real session, API client and outbox against a model of the server, under random faults.
import { create as createAxios } from 'axios';
import fc from 'fast-check';

import { createTestDevice } from '../../tests/support/testDevice';
import { createAppContext } from '../runtime/createAppContext';

jest.mock('axios', () => ({ create: jest.fn() }));
jest.mock('../query/resources', () => ({ ...jest.requireActual('../query/resources'), RESOURCES: {} }));
jest.mock('./writes', () => ({
  WRITES: {
    testWrite: {
      getRecordKey: ({ recordKey }) => recordKey,
      send: (api, payload, { config }) => api.send('POST', '/writes', payload, config),
    },
  },
}));

const SEQUENCE_COUNT = 300;
const LATENCY_MS = 350;
const SETTLE_MS = 6 * 60_000;
const USER_IDS = ['first', 'second'];
const FAULTS = ['lostRequest', 'lostReply', 'stall', 'portal200', 'portal401', 'error500', 'error429'];

const createReply = (status, body) => ({
  status,
  headers: { 'seabag-api': '1', 'content-type': 'application/json' },
  data: JSON.stringify(body ?? {}),
});

function createServerModel() {
  const userIdsByToken = new Map();
  const usedKeys = new Set();
  const server = { faults: [], appliedWrites: [], revokeTokens: () => userIdsByToken.clear() };
  let tokenCount = 0;

  function handleRequest({ url, headers, data }) {
    if (url === '/auth/verify') {
      tokenCount += 1;
      userIdsByToken.set(`Bearer ${tokenCount}`, data.email);
      return createReply(200, { token: String(tokenCount), user: { id: data.email, featureFlags: [] } });
    }
    const userId = userIdsByToken.get(headers.Authorization);
    if (!userId && url !== '/ping') {
      return createReply(401, { code: 'ended_by_staff' });
    }
    if (url === '/writes' && data.isInvalid) {
      return createReply(400, { code: 'invalid_input' });
    }
    const key = `${userId} ${headers['Idempotency-Key']}`;
    if (url === '/writes' && !usedKeys.has(key)) {
      usedKeys.add(key);
      server.appliedWrites.push({ ...data, receivedUserId: userId });
    }
    return createReply(200, { id: userId, featureFlags: [], resourceVersions: {} });
  }

  function applyFault(fault, config) {
    if (fault?.startsWith('portal')) {
      return { status: Number(fault.slice(-3)), headers: { 'content-type': 'text/html' }, data: '<html></html>' };
    }
    if (fault?.startsWith('error')) {
      return createReply(Number(fault.slice(-3)), { code: fault });
    }
    const reply = fault === 'lostRequest' ? null : handleRequest(config);
    return fault ? null : reply;
  }

  server.request = (config) =>
    new Promise((resolve, reject) => {
      if (config.url === '/auth/verify') {
        resolve(handleRequest(config));
        return;
      }
      const fail = () => reject(new Error('Network Error'));
      const fault = server.faults.shift();
      config.signal.addEventListener('abort', fail);
      if (config.signal.aborted) {
        fail();
      } else if (fault !== 'stall') {
        const reply = applyFault(fault, config);
        setTimeout(() => (reply ? resolve(reply) : fail()), LATENCY_MS);
      }
    });
  return server;
}

async function launchContext(disk) {
  const device = createTestDevice();
  Object.entries(disk ?? {}).forEach(([name, entries]) =>
    entries.forEach((value, key) => device.disk[name].set(key, value)),
  );
  device.network.createWebSocket = () => ({ close() {} });
  const context = createAppContext({ device, apiUrl: 'http://127.0.0.1' });
  await context.start();
  return context;
}

async function runSequence(steps) {
  const server = createServerModel();
  createAxios.mockReturnValue(server);
  let context = await launchContext();
  let userIndex = 0;
  const writes = [];
  const discardableIndexes = new Set();
  const getScope = () => context.session.store.getState().scope;
  const signIn = () => context.session.signIn({ email: USER_IDS[userIndex], confirmDiscard: async () => true });

  function switchUser() {
    writes.forEach((write) => discardableIndexes.add(write.index));
    userIndex = 1 - userIndex;
  }

  const handlers = {
    async write({ recordIndex, isInvalid, hasFile }) {
      const index = writes.length;
      // A later write of the same record replaces a refused one, so each invalid write has a record of its own.
      const recordKey = isInvalid ? `invalid:${index}` : `record:${recordIndex}`;
      const payload = { index, recordKey, isInvalid, userId: USER_IDS[userIndex] };
      await getScope().outbox.enqueue('testWrite', payload, { attachments: hasFile ? [{ path: `${index}` }] : [] });
      writes.push(payload);
    },
    fault: ({ fault }) => server.faults.push(fault),
    wait: ({ durationMs }) => jest.advanceTimersByTimeAsync(durationMs),
    revoke: server.revokeTokens,
    // After a 401 the items stay on the phone, until another user signs in and confirms their deletion.
    async switchUserAfterRevocation() {
      server.revokeTokens();
      server.faults = [];
      getScope().refresh();
      await jest.advanceTimersByTimeAsync(2 * 60_000);
      switchUser();
    },
    // The new context starts from the disk as it is now, so nothing that the old one does while stopping counts.
    async kill() {
      const killedContext = context;
      const disk = Object.entries(context.device.disk).map(([name, entries]) => [name, new Map(entries)]);
      await killedContext.stop();
      context = await launchContext(Object.fromEntries(disk));
    },
    // Sign-out deletes the user's unsent items, after asking.
    async switchUserAfterSignOut() {
      await context.session.signOut();
      switchUser();
    },
  };

  for (const step of steps) {
    await (getScope() ? null : signIn());
    await handlers[step.type](step);
  }
  server.faults = [];
  // The first round may find the token revoked. The user resumes each transfer that was paused.
  for (let roundIndex = 0; roundIndex < 2; roundIndex += 1) {
    await (getScope() ? null : signIn());
    const { outbox } = getScope();
    const pausedItems = outbox.getItems().filter(({ status }) => status === 'paused');
    await Promise.all(pausedItems.map(({ id }) => outbox.resume(id)));
    getScope().refresh();
    await jest.advanceTimersByTimeAsync(SETTLE_MS);
  }

  const remainingItems = getScope().outbox.getItems();
  await context.stop();
  jest.clearAllTimers();
  const keptWrites = writes.filter(({ index }) => !discardableIndexes.has(index));
  return { keptWrites, appliedWrites: server.appliedWrites, remainingItems };
}

const createStep = (weight, type, fields) => ({ weight, arbitrary: fc.record({ type: fc.constant(type), ...fields }) });
const sequences = fc.array(
  fc.oneof(
    createStep(10, 'write', {
      recordIndex: fc.nat(2),
      isInvalid: fc.constantFrom(false, false, false, true),
      hasFile: fc.boolean(),
    }),
    createStep(12, 'fault', { fault: fc.constantFrom(...FAULTS) }),
    createStep(7, 'wait', { durationMs: fc.constantFrom(100, 400, 3000, 40_000) }),
    createStep(3, 'kill'),
    createStep(1, 'revoke'),
    createStep(1, 'switchUserAfterSignOut'),
    createStep(1, 'switchUserAfterRevocation'),
  ),
  { minLength: 8, maxLength: 30 },
);

let outcomes;

beforeAll(async () => {
  jest.useFakeTimers();
  let seed = 1;
  jest.spyOn(Math, 'random').mockImplementation(() => (seed = (seed * 16807) % 2147483647) / 2147483647);
  outcomes = [];
  for (const steps of fc.sample(sequences, { seed: 2027, numRuns: SEQUENCE_COUNT })) {
    outcomes.push(await runSequence(steps));
  }
});

afterAll(() => jest.useRealTimers());

test('every write is applied exactly once or shown as refused', () => {
  for (const { keptWrites, appliedWrites, remainingItems } of outcomes) {
    for (const { index, isInvalid } of keptWrites) {
      expect({
        appliedCount: appliedWrites.filter((write) => write.index === index).length,
        statuses: remainingItems.filter(({ payload }) => payload.index === index).map(({ status }) => status),
      }).toEqual(isInvalid ? { appliedCount: 0, statuses: ['refused'] } : { appliedCount: 1, statuses: [] });
    }
  }
});

test('no write is applied for another user', () => {
  const appliedWrites = outcomes.flatMap((outcome) => outcome.appliedWrites);

  expect(appliedWrites.map(({ receivedUserId }) => receivedUserId)).toEqual(appliedWrites.map(({ userId }) => userId));
});

test('the writes of one record are applied in order', () => {
  for (const { appliedWrites } of outcomes) {
    for (const { recordKey } of appliedWrites) {
      const indexes = appliedWrites.filter((write) => write.recordKey === recordKey).map(({ index }) => index);
      expect(indexes).toEqual([...indexes].sort((first, second) => first - second));
    }
  }
});
