import fs from 'node:fs';

import { act, screen, waitFor } from '@testing-library/react-native';

import { CERTIFICATE_PATH, listStoredPaths, pickFiles, putVerifiedDocument, writeLargePdf } from '../support/documents';
import { getDateFromToday, launchSignedInApp, press } from '../support/testApp';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
const DOWNLOAD_LABEL = /^Download \d+ KB$/;
const INTERRUPTED_TEXT = 'The download continues when the connection returns';
const COMPLETE_TEXT = /^All on this phone/;

const listDownloads = (app) => app.link.requests.filter(({ path }) => path.includes('/files/'));
const putCertificate = (user, fields) =>
  putVerifiedDocument(server, user, { externalId: 'coc', type: 'coc', paths: [CERTIFICATE_PATH], ...fields });

/** A joiner with a passport of two pages and a certificate of one file. */
async function openJoiningPack() {
  const user = await server.office.createUser();
  await server.office.putRecord('assignments', {
    userExternalId: user.externalId,
    vesselName: 'MV Aurora',
    rank: 'Second Officer',
    port: 'Busan',
    plannedJoin: getDateFromToday(10),
  });
  const passport = await putVerifiedDocument(server, user, { externalId: 'passport', type: 'passport' });
  const certificate = await putCertificate(user);
  const app = await launchSignedInApp(server, user);
  await app.openScreen('Joining');
  return { app, user, passport, certificate };
}

async function downloadJoiningPack() {
  const joiner = await openJoiningPack();
  await press(DOWNLOAD_LABEL);
  await screen.findByText(COMPLETE_TEXT);
  return joiner;
}

test('downloaded scans open and can be shared with the network off from launch', async () => {
  const { app: onlineApp, passport } = await downloadJoiningPack();
  onlineApp.goOffline();
  const app = await onlineApp.restart();
  await app.openScreen('Joining');

  await press(/^Passport/);
  await press('Next page');
  await screen.findByLabelText('Page 2');
  await press('Share this page');

  await waitFor(() =>
    expect(app.device.sharing.shares).toEqual([
      { path: expect.stringContaining(passport.fileKeys[1]), mime: 'image/jpeg', fileName: 'Passport 2.jpg' },
    ]),
  );
});

test('an interrupted pack continues with the missing files when the connection returns', async () => {
  const { app, passport, certificate } = await openJoiningPack();
  app.link.setFault(({ path }) => (path.endsWith('/files/1') || path === '/ping' ? 'dropRequest' : null));
  await press(DOWNLOAD_LABEL);
  await screen.findByText(INTERRUPTED_TEXT);
  app.link.requests.length = 0;

  app.goOnline();

  await screen.findByText(COMPLETE_TEXT);
  expect([...new Set(listDownloads(app).map(({ path }) => path))]).toEqual([
    `/documents/${passport.id}/files/1`,
    `/documents/${certificate.id}/files/0`,
  ]);
});

test('a large PDF continues from its last stored byte after a cut and a restart', async () => {
  const user = await server.office.createUser();
  const pdfPath = writeLargePdf(1_200_000);
  const { id: documentId } = await putCertificate(user, { paths: [pdfPath] });
  const firstApp = await launchSignedInApp(server, user);
  await firstApp.openScreen('DocumentScan', { documentId });
  firstApp.link.setFault(({ headers }) => (headers.range?.startsWith('bytes=786432-') ? 'dropReply' : null));
  await press(/^Download 1.\d MB$/);
  await screen.findByText(INTERRUPTED_TEXT);
  const app = await firstApp.restart();
  app.goOnline();
  app.link.requests.length = 0;
  await app.openScreen('DocumentScan', { documentId });

  await press(DOWNLOAD_LABEL);

  await screen.findByTestId('pdf');
  const [storedPath] = listStoredPaths(app, 'scans');
  expect(listDownloads(app).map(({ headers }) => headers.range)).toEqual([
    'bytes=786432-1048575',
    'bytes=1048576-1310719',
  ]);
  expect(fs.readFileSync(pdfPath).equals(app.device.disk.files.get(storedPath))).toBe(true);
});

test('the scan of a renewed certificate is dropped, and that of an archived passport is kept', async () => {
  const { app, user, passport } = await downloadJoiningPack();

  await putCertificate(user, { externalId: 'renewal', replacesExternalId: `${user.externalId}-coc` });
  await server.office.sendRequest('POST', `/documents/${passport.id}/archive`);
  await app.synchronize();

  expect(listStoredPaths(app, 'scans').map((path) => path.split('/').at(-1))).toEqual(passport.fileKeys);
});

test('signing out during a download leaves no scan on the phone', async () => {
  const { app } = await openJoiningPack();
  app.link.setFault(({ path }) => (path.endsWith('/files/1') ? 'stall' : null));
  await press(DOWNLOAD_LABEL);
  await waitFor(() => expect(listDownloads(app)).toHaveLength(2));
  const { store } = app.getScope().documentStorage.scans;

  await app.context.session.signOut();

  await waitFor(() => expect(store.getState().isPackDownloading).toBe(false));
  expect([...app.device.disk.files.keys()]).toEqual([]);
});

test('a renewal names the document that it replaces', async () => {
  const { app, certificate } = await openJoiningPack();
  await app.openScreen('Document', { documentId: certificate.id });

  await press('Renew');
  await pickFiles(app, 'PDF', [CERTIFICATE_PATH]);
  await press('Upload PDF');

  await screen.findByText('Extracting…');
  expect((await app.getScope().api.get('/documents'))[0]).toMatchObject({ type: 'coc', replacesId: certificate.id });
});

test('a document whose renewal waits on the phone does not offer another', async () => {
  const { app, certificate } = await openJoiningPack();
  app.goOffline();
  await app.openScreen('Document', { documentId: certificate.id });
  await press('Renew');
  await pickFiles(app, 'PDF', [CERTIFICATE_PATH]);
  await press('Upload PDF');
  await screen.findByText('Saved on your phone');

  await act(async () => app.navigationRef.goBack());

  expect(await screen.findByText('Its replacement has not been sent yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Renew' })).toBeNull();
});

test('a verified document is archived, not deleted', async () => {
  const { app, certificate } = await openJoiningPack();
  await app.openScreen('Document', { documentId: certificate.id });

  await press('Archive');
  await screen.findByText('Archive this document?');
  await press('Archive');

  await waitFor(async () =>
    expect((await app.getScope().api.get(`/documents/${certificate.id}`)).archivedAt).toEqual(expect.any(String)),
  );
});
