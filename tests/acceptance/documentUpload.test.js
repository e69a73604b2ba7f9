import fs from 'node:fs';

import { screen, waitFor } from '@testing-library/react-native';

import {
  CERTIFICATE_PATH,
  listStoredPaths,
  PASSPORT_PATHS,
  pickFiles,
  uploadFiles,
  writeLargePdf,
  writeTemporaryFile,
} from '../support/documents';
import { fill, launchSignedInApp, press } from '../support/testApp';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
const CHUNK_BYTES = 128 * 1024;

const launchNewUser = async () => launchSignedInApp(server, await server.office.createUser());
const fetchDocuments = (app) => app.getScope().api.get('/documents');
const getOffset = ({ method, headers }) => (method === 'PATCH' ? Number(headers['upload-offset']) : null);
const listChunkOffsets = (app) => app.link.requests.map(getOffset).filter((offset) => offset !== null);

async function openAddDocument() {
  const app = await launchNewUser();
  await app.openScreen('AddDocument', { type: 'passport' });
  return app;
}

/** Probes and retries without waiting for the backoff. */
function waitUntilSent(app) {
  return waitFor(async () => {
    await app.context.connectivity.probeIfOffline();
    await app.getScope().outbox.retryNow();
    expect(app.getScope().outbox.getItems()).toEqual([]);
  });
}

/** Starts a large upload, and returns when its third chunk hangs. */
async function startStalledUpload(pdfPath) {
  const app = await launchNewUser();
  app.link.setFault((request) => (getOffset(request) === 2 * CHUNK_BYTES ? 'stall' : null));
  await uploadFiles(app, { type: 'coc', paths: [pdfPath] });
  await waitFor(() => expect(listChunkOffsets(app)).toHaveLength(3));
  app.link.setFault(() => null);
  return { app, uploadPath: `/uploads/${app.getScope().outbox.getItems()[0].checkpoint.uploadId}` };
}

async function expectOneDocumentWith(app, pdfPath) {
  const documents = await fetchDocuments(app);
  expect(documents).toHaveLength(1);
  const content = await app
    .getScope()
    .api.get(`/documents/${documents[0].id}/files/0`, { responseType: 'arraybuffer' });
  expect(fs.readFileSync(pdfPath).equals(content)).toBe(true);
}

test('acceptance check 9: offline cache and queued upload', async () => {
  const user = await server.office.createUser();
  await server.office.putRecord('notices', { title: 'Crew change', body: 'In Busan.', publishedAt: new Date() });
  const onlineApp = await launchSignedInApp(server, user);
  onlineApp.goOffline();
  const app = await onlineApp.restart();

  await app.openScreen('Notices');
  expect(await screen.findByText('Crew change')).toBeOnTheScreen();
  expect(await screen.findByText(/^Offline – last updated \d\d:\d\d$/)).toBeOnTheScreen();
  await uploadFiles(app);
  expect(await screen.findByText('Saved on your phone')).toBeOnTheScreen();
  app.goOnline();

  expect(await screen.findByText('Extracting…')).toBeOnTheScreen();
  expect(await fetchDocuments(app)).toMatchObject([{ type: 'passport', fileKeys: { length: 2 } }]);
  await waitFor(() => expect(listStoredPaths(app, 'attachments')).toEqual([]));
});

test('pages are uploaded in the order that the user arranged', async () => {
  const app = await openAddDocument();
  app.goOffline();
  await pickFiles(app, 'Photos', [...PASSPORT_PATHS, PASSPORT_PATHS[0]]);
  await screen.findByRole('button', { name: 'Upload 3 pages', disabled: false });

  await press('Remove page 3');
  await screen.findByRole('button', { name: 'Upload 2 pages', disabled: false });
  await press('Move page 2 earlier');
  await press('Upload 2 pages');

  await screen.findByText('Saved on your phone');
  const sizes = app
    .getScope()
    .outbox.getItems()[0]
    .attachments.map(({ sizeBytes }) => sizeBytes);
  expect(sizes).toEqual([PASSPORT_PATHS[1], PASSPORT_PATHS[0]].map((path) => fs.statSync(path).size));
});

test('a visa cannot be uploaded without a name', async () => {
  const app = await launchNewUser();
  await app.openScreen('AddDocument', { type: 'visa' });
  await pickFiles(app, 'Camera', [PASSPORT_PATHS[0]]);

  await press('Upload 1 page');

  expect(await screen.findByText(/^Give it a name/)).toBeOnTheScreen();
  expect(app.getScope().outbox.getItems()).toEqual([]);
});

test('a denied camera is explained, with a way to the settings', async () => {
  const app = await openAddDocument();
  app.device.media.queueFailure('camera_denied');

  await press('Camera');
  await press(/Seabag may not use the camera/);

  expect(app.device.system.openSettings).toHaveBeenCalled();
});

test('the draft and the new photo survive Android killing the app behind the camera', async () => {
  const firstApp = await openAddDocument();
  await fill('Note for the office (optional)', 'Renewed in Jakarta');
  await pickFiles(firstApp, 'Camera', [PASSPORT_PATHS[0]]);
  await screen.findByRole('button', { name: 'Upload 1 page', disabled: false });
  firstApp.device.media.queueProcessDeath(PASSPORT_PATHS[1]);
  await press('Camera');
  await waitFor(() => expect(firstApp.device.media.isPickerOpen()).toBe(true));

  await (await firstApp.restart()).openScreen('Documents');
  await press(/Not uploaded yet/);

  expect(await screen.findByRole('button', { name: 'Upload 2 pages' })).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Renewed in Jakarta')).toBeOnTheScreen();
});

test('a photo that iCloud did not deliver can be chosen again', async () => {
  const app = await openAddDocument();
  app.device.media.queueFailure('file_unavailable');
  await press('Photos');
  await screen.findByText(/iCloud/);

  await pickFiles(app, 'Photos', PASSPORT_PATHS);

  expect(await screen.findByRole('button', { name: 'Upload 2 pages', disabled: false })).toBeOnTheScreen();
  expect(screen.queryByText(/iCloud/)).toBeNull();
});

test('a refused upload names the cause, and can be corrected with its note kept', async () => {
  const app = await openAddDocument();
  await fill('Note for the office (optional)', 'From the agent');
  await pickFiles(app, 'PDF', [
    writeTemporaryFile('truncated.pdf', fs.readFileSync(CERTIFICATE_PATH).subarray(0, 300)),
  ]);
  await press('Upload PDF');
  await screen.findByText(/This file is damaged or incomplete/);

  await press('Correct and upload again');
  await press('Remove the PDF');
  await screen.findByRole('button', { name: 'Upload', disabled: false });
  await pickFiles(app, 'PDF', [CERTIFICATE_PATH]);
  await press('Upload PDF');

  await screen.findByText('Extracting…');
  expect(await fetchDocuments(app)).toMatchObject([{ note: 'From the agent' }]);
  await waitFor(() => expect([...listStoredPaths(app, 'attachments'), ...listStoredPaths(app, 'outbox')]).toEqual([]));
});

test('a large PDF continues from the acknowledged offset after a restart and after cuts', async () => {
  const pdfPath = writeLargePdf(1_100_000);
  const firstApp = (await startStalledUpload(pdfPath)).app;
  const faults = new Map([
    [4 * CHUNK_BYTES, 'dropRequest'],
    [6 * CHUNK_BYTES, 'dropReply'],
  ]);
  firstApp.link.setFault((request) => {
    const fault = faults.get(getOffset(request));
    faults.delete(getOffset(request));
    return fault;
  });

  const app = await firstApp.restart();
  await waitUntilSent(app);

  expect(listChunkOffsets(app).map((offset) => offset / CHUNK_BYTES)).toEqual([0, 1, 2, 2, 3, 4, 4, 5, 6, 7, 8]);
  await expectOneDocumentWith(app, pdfPath);
});

test('a lost reply to the creation of a large document sends no chunk again', async () => {
  const pdfPath = writeLargePdf(1_100_000);
  const app = await launchNewUser();
  const faults = ['dropReply'];
  app.link.setFault(({ method, path }) => (method === 'POST' && path === '/documents' ? faults.shift() : null));

  await uploadFiles(app, { type: 'coc', paths: [pdfPath] });
  await waitUntilSent(app);

  expect(listChunkOffsets(app)).toHaveLength(9);
  await expectOneDocumentWith(app, pdfPath);
});

test('an upload that the server has dropped starts again', async () => {
  const pdfPath = writeLargePdf(1_100_000);
  const { app, uploadPath } = await startStalledUpload(pdfPath);
  await app.getScope().api.send('DELETE', uploadPath);

  app.link.cutConnections();
  await waitUntilSent(app);

  await expectOneDocumentWith(app, pdfPath);
});

test('cancelling a large upload frees it on the server', async () => {
  const { app, uploadPath } = await startStalledUpload(writeLargePdf(1_100_000));

  await press(/^Cancel: /);
  await press('Delete');

  await waitFor(() => expect(app.getScope().api.send('HEAD', uploadPath)).rejects.toMatchObject({ status: 404 }));
});

test('an upload held until port sends nothing until the user sends it', async () => {
  const app = await openAddDocument();
  await pickFiles(app, 'PDF', [writeLargePdf(1_100_000)]);
  await press(/^Hold until port/, 'checkbox');
  await press('Save for port');
  await screen.findByText('Held until port');
  await app.synchronize();
  expect(listChunkOffsets(app)).toEqual([]);

  await press(/^Send now/);

  expect(await screen.findByText('Extracting…')).toBeOnTheScreen();
});
