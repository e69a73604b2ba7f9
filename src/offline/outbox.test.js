import { createTestDevice } from '../../tests/support/testDevice';
import { ApiError } from '../api/ApiError';
import { createOutbox } from './outbox';

const ATTACHMENT = { path: 'attachments/page.jpg', mime: 'image/jpeg', sizeBytes: 4 };

const createError = (status, code = 'server_error') => new ApiError({ status, code, message: code });
const createNoReplyError = () => createError(null, 'unreachable');
const waitForever = () => new Promise(() => {});
const getRecordKey = ({ recordKey = 'record' }) => recordKey;

async function openOutbox({ device = createTestDevice(), send = jest.fn(), get = jest.fn(), isOnline = true } = {}) {
  const outbox = createOutbox({
    api: { get },
    files: device.files,
    directory: 'outbox',
    createId: device.createId,
    writes: {
      save: { getRecordKey, send },
      submit: { getRecordKey, send, supersedes: ['save'] },
      remove: { getRecordKey, send, successCodes: ['not_found'] },
    },
    isOnline: () => isOnline,
    onItemSent() {},
  });
  await outbox.load();
  return { outbox, device, send };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('an item that was being sent when the app was killed is sent after the restart, with the same key', async () => {
  const { outbox, device } = await openOutbox({ send: waitForever });
  const item = await outbox.enqueue('save', {});

  const restarted = await openOutbox({ device });
  await restarted.outbox.sendPendingItems();

  expect(restarted.send.mock.calls.map(([, , { config }]) => config.idempotencyKey)).toEqual([item.id]);
});

test('a large upload does not delay a small write', async () => {
  const { outbox } = await openOutbox({ send: (_api, { isLarge }) => (isLarge ? waitForever() : null) });

  await outbox.enqueue('save', { recordKey: 'upload', isLarge: true }, { attachments: [ATTACHMENT] });
  await outbox.enqueue('save', { recordKey: 'form' });
  await jest.advanceTimersByTimeAsync(0);

  expect(outbox.getItems().map(({ recordKey }) => recordKey)).toEqual(['upload']);
});

test('a refusal is not retried', async () => {
  const { outbox, send } = await openOutbox({ send: jest.fn().mockRejectedValue(createError(409, 'vacancy_closed')) });

  await outbox.enqueue('save', {});
  await jest.advanceTimersByTimeAsync(3_600_000);

  expect(send).toHaveBeenCalledTimes(1);
  expect(outbox.getItems()).toMatchObject([{ status: 'refused', refusal: { code: 'vacancy_closed' } }]);
});

test.each([408, 429, 500, 503])('status %i is retried', async (status) => {
  const { outbox } = await openOutbox({ send: jest.fn().mockRejectedValueOnce(createError(status)) });

  await outbox.enqueue('save', {});
  await jest.advanceTimersByTimeAsync(2000);

  expect(outbox.getItems()).toEqual([]);
});

test('a file that draws three error replies while /ping answers is paused', async () => {
  const { outbox, send } = await openOutbox({ send: jest.fn().mockRejectedValue(createError(413, 'unreachable')) });

  await outbox.enqueue('save', {}, { attachments: [ATTACHMENT] });
  await jest.advanceTimersByTimeAsync(3_600_000);

  expect([send.mock.calls.length, outbox.getItems()[0].status]).toEqual([3, 'paused']);
});

test('a revoked token is found by /me before any byte of a file is sent', async () => {
  const { outbox, send } = await openOutbox({ get: jest.fn().mockRejectedValue(createError(401, 'ended_by_staff')) });

  await outbox.enqueue('save', {}, { attachments: [ATTACHMENT] });
  await jest.advanceTimersByTimeAsync(0);

  expect(send).not.toHaveBeenCalled();
});

test('a held item is sent only when it is resumed', async () => {
  const { outbox, send } = await openOutbox();
  const item = await outbox.enqueue('save', {}, { attachments: [ATTACHMENT], isHeld: true });
  await jest.advanceTimersByTimeAsync(60_000);
  const heldCallCount = send.mock.calls.length;

  await outbox.resume(item.id);
  await jest.advanceTimersByTimeAsync(0);

  expect([heldCallCount, send.mock.calls.length]).toEqual([0, 1]);
});

test('a write removes the unsent items of its record that it supersedes', async () => {
  const { outbox } = await openOutbox({ isOnline: false });
  await outbox.enqueue('save', {});

  await outbox.enqueue('submit', {});

  expect(outbox.getItems().map(({ type }) => type)).toEqual(['submit']);
});

test("a sent item's files are deleted", async () => {
  const { outbox, device } = await openOutbox();
  await device.files.writeText(ATTACHMENT.path, 'page');

  await outbox.enqueue('save', {}, { attachments: [ATTACHMENT] });
  await outbox.sendPendingItems();

  expect([...device.disk.files.keys()]).toEqual([]);
});

test('a corrected item keeps the files that it shares with the refused one', async () => {
  const send = jest.fn(waitForever).mockRejectedValueOnce(createError(400, 'invalid_input'));
  const { outbox, device } = await openOutbox({ send });
  await device.files.writeText(ATTACHMENT.path, 'page');
  await outbox.enqueue('save', {}, { attachments: [ATTACHMENT] });
  await outbox.sendPendingItems();

  await outbox.enqueue('save', { title: 'Corrected' }, { attachments: [ATTACHMENT] });

  expect([outbox.getItems().length, await device.files.readText(ATTACHMENT.path)]).toEqual([1, 'page']);
});

test.each([
  ['is truncated', '{"formatVersion":1,"va'],
  ['has an unknown format version', '{"formatVersion":99,"value":{}}'],
  ['has an unknown type', '{"formatVersion":1,"value":{"type":"unknownWrite","attachments":[]}}'],
])('an item that %s is reported and its file is kept', async (_description, text) => {
  const device = createTestDevice();
  await device.files.writeText('outbox/item.json', text);

  const { outbox } = await openOutbox({ device });

  expect([outbox.itemStore.getState().damagedNames, device.disk.files.size]).toEqual([['item'], 1]);
});

test('an item that cannot be stored is rejected, not sent', async () => {
  const { outbox, device, send } = await openOutbox();
  jest.spyOn(device.files, 'writeText').mockRejectedValue(new Error('No space left on device'));

  await expect(outbox.enqueue('save', {})).rejects.toThrow('No space left');

  expect(send).not.toHaveBeenCalled();
});

test("an error with one of the write's successCodes completes the item", async () => {
  const { outbox } = await openOutbox({ send: jest.fn().mockRejectedValue(createError(404, 'not_found')) });

  await outbox.enqueue('remove', {});
  await outbox.sendPendingItems();

  expect(outbox.getItems()).toEqual([]);
});

test('the backoff does not grow while each attempt advances the checkpoint', async () => {
  const send = jest.fn(async (_api, _payload, { saveCheckpoint }) => {
    await saveCheckpoint({ sentBytes: send.mock.calls.length });
    throw createNoReplyError();
  });
  const { outbox } = await openOutbox({ send });

  await outbox.enqueue('save', {}, { attachments: [ATTACHMENT] });
  await jest.advanceTimersByTimeAsync(20_000);

  expect(send.mock.calls.length).toBeGreaterThanOrEqual(10);
});

test('the backoff grows while no attempt advances the checkpoint', async () => {
  const { outbox, send } = await openOutbox({ send: jest.fn().mockRejectedValue(createNoReplyError()) });

  await outbox.enqueue('save', {}, { attachments: [ATTACHMENT] });
  await jest.advanceTimersByTimeAsync(20_000);

  expect(send.mock.calls.length).toBeLessThanOrEqual(5);
});

test('an item whose file could not be read at launch is recovered, ahead of later items', async () => {
  const { outbox: firstOutbox, device } = await openOutbox({ isOnline: false });
  const firstItem = await firstOutbox.enqueue('save', {});
  jest.spyOn(device.files, 'readText').mockRejectedValueOnce(new Error('Operation not permitted'));
  const { outbox } = await openOutbox({ device, isOnline: false });

  await outbox.reloadDamagedValues();
  await outbox.enqueue('save', {});

  expect(outbox.itemStore.getState().damagedNames).toEqual([]);
  expect(outbox.getItems()).toMatchObject([{ id: firstItem.id, sequence: 1 }, { sequence: 2 }]);
});

test('an item is enqueued although the item that it supersedes cannot be removed', async () => {
  const { outbox, device } = await openOutbox({ isOnline: false });
  await outbox.enqueue('save', {});
  jest.spyOn(device.files, 'remove').mockRejectedValue(new Error('Input/output error'));

  await expect(outbox.enqueue('submit', {})).resolves.toMatchObject({ type: 'submit' });
});
