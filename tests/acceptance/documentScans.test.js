import { screen, waitFor } from '@testing-library/react-native';

import { CERTIFICATE_PATH, listStoredPaths, pickFiles, putVerifiedDocument } from '../support/documents';
import { getDateFromToday, launchSignedInApp, press } from '../support/testApp';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
const DOWNLOAD_LABEL = /^Download \d+ KB$/;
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

test('an interrupted download fetches only the missing files', async () => {
  const { app, passport, certificate } = await openJoiningPack();
  app.link.setFault(({ path }) => (path.endsWith('/files/1') ? 'dropRequest' : null));
  await press(DOWNLOAD_LABEL);
  await screen.findByText(/^No connection/);
  app.goOnline();
  app.link.requests.length = 0;

  await press(DOWNLOAD_LABEL);

  await screen.findByText(COMPLETE_TEXT);
  expect(listDownloads(app).map(({ path }) => path)).toEqual([
    `/documents/${passport.id}/files/1`,
    `/documents/${certificate.id}/files/0`,
  ]);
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
