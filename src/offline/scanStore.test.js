import { createStore } from 'zustand/vanilla';

import { createFiles } from '../../dev/device/storage';
import { ApiError, UNREACHABLE_CODE } from '../api/ApiError';
import { createScanStore } from './scanStore';

const CONTENT = new Uint8Array([1, 2, 3, 4, 5]);
const DOCUMENT = { id: 'certificate', mime: 'image/jpeg', fileKeys: ['scan.jpg'] };
const INCOMPLETE_PATH = 'scans/scan.jpg.download';

/** request stands in for the API client's. Returns the loaded store, and its disk as a Map from path to bytes. */
async function loadScanStore({ storedFiles = {}, request }) {
  const disk = new Map(Object.entries(storedFiles));
  const connectivity = { store: createStore(() => ({})), isOnline: () => false };
  const scans = createScanStore({ api: { request }, files: createFiles(disk, {}), connectivity, directory: 'scans' });
  await scans.load();
  return { scans, disk };
}

const rejectWith = (fields) => () => Promise.reject(new ApiError(fields));

test('a reply with the whole file replaces the bytes received earlier', async () => {
  const { scans, disk } = await loadScanStore({
    storedFiles: { [INCOMPLETE_PATH]: new Uint8Array([9, 9]) },
    request: async () => ({ data: CONTENT.buffer, headers: {} }),
  });

  await scans.downloadFile(DOCUMENT, 0);

  expect([...disk]).toEqual([['scans/scan.jpg', CONTENT]]);
});

test('a file whose last range was stored before a restart is completed', async () => {
  const { scans, disk } = await loadScanStore({
    storedFiles: { [INCOMPLETE_PATH]: CONTENT },
    request: rejectWith({ code: 'http_416', status: 416 }),
  });

  await scans.downloadFile(DOCUMENT, 0);

  expect([...disk]).toEqual([['scans/scan.jpg', CONTENT]]);
});

test('a download stopped while it waits for the connection keeps its bytes and reports no error', async () => {
  const { scans } = await loadScanStore({
    storedFiles: { [INCOMPLETE_PATH]: CONTENT.slice(0, 2) },
    request: rejectWith({ code: UNREACHABLE_CODE }),
  });
  const completion = scans.downloadFile(DOCUMENT, 0);
  await new Promise(setImmediate);

  await scans.stopDownload('scan.jpg');

  expect(await completion).toBeUndefined();
  expect(scans.store.getState()).toMatchObject({ downloadingKeys: [], receivedBytes: { 'scan.jpg': 2 } });
});

test('a file that the server refuses does not stop the rest of the pack', async () => {
  const request = jest
    .fn(async () => ({ data: CONTENT.buffer, headers: { 'content-range': 'bytes 0-4/5' } }))
    .mockImplementationOnce(rejectWith({ code: 'http_404', status: 404 }));
  const { scans } = await loadScanStore({ request });

  await scans.downloadPack([DOCUMENT, { id: 'visa', fileKeys: ['visa.jpg'] }]);

  expect(scans.store.getState()).toMatchObject({ storedKeys: ['visa.jpg'], packError: { status: 404 } });
});

test('the incomplete file of a deleted document is removed', async () => {
  const { scans, disk } = await loadScanStore({ storedFiles: { [INCOMPLETE_PATH]: CONTENT } });

  await scans.removeObsoleteFiles([]);

  expect(disk.size).toBe(0);
});

test('an uploaded PNG is not kept as the scan, which the server stores as a JPEG', async () => {
  const { scans } = await loadScanStore({ storedFiles: { 'attachments/page.png': CONTENT } });

  await scans.storeUploadedFiles(DOCUMENT, [{ path: 'attachments/page.png', mime: 'image/png', sizeBytes: 5 }]);

  expect(scans.store.getState().storedKeys).toEqual([]);
});
