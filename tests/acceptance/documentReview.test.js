import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import samples from '../../dev/samples/samples.json';
import {
  CERTIFICATE_PATH,
  listStoredPaths,
  PASSPORT_PATHS,
  pickFiles,
  putVerifiedDocument,
  uploadFiles,
  writeTextPdf,
} from '../support/documents';
import { chooseDate, fill, launchSignedInApp, press } from '../support/testApp';
import { setUpServer } from '../support/testServer';

const server = setUpServer({ hasWorker: true });
const CONFIRM_LABEL = 'Confirm and send to the office';
const EXTRACTION_WAIT = { timeout: 70_000 };
const certificate = samples.certificateOfCompetency.values;

const fetchDocuments = (app) => app.getScope().api.get('/documents');

/** An upload over loopback can end between two looks at the screen. Returns a function that lets it proceed. */
function delayUploads({ device: { files } }) {
  const { createFormPart } = files;
  let releaseUpload;
  const release = new Promise((resolve) => (releaseUpload = resolve));
  files.createFormPart = (...args) => release.then(() => createFormPart(...args));
  return releaseUpload;
}

async function openCertificateReview(user) {
  const app = await launchSignedInApp(server, user ?? (await server.office.createUser()));
  await uploadFiles(app, { type: 'coc', paths: [CERTIFICATE_PATH] });
  await screen.findByDisplayValue(certificate.number, {}, EXTRACTION_WAIT);
  const [document] = await fetchDocuments(app);
  return { app, documentId: document.id };
}

test('acceptance check 2: first document upload', async () => {
  const app = await launchSignedInApp(server, await server.office.createUser());
  app.link.setFault(({ method }) => (method === 'SOCKET' ? 'dropRequest' : null));
  app.link.cutConnections();
  await app.synchronize();
  await press('Documents', 'tab');
  await screen.findByText('No documents yet – add your first certificate');
  await press('Add a document');
  await press(/^Document type/);
  await press('Passport', 'radio');
  await pickFiles(app, 'Photos', PASSPORT_PATHS);
  const releaseUpload = delayUploads(app);

  await press('Upload 2 pages');

  expect(await screen.findByText('Uploading…')).toBeOnTheScreen();
  releaseUpload();
  expect(await screen.findByText('Extracting…')).toBeOnTheScreen();
  expect(await screen.findByDisplayValue(samples.passport.values.number, {}, EXTRACTION_WAIT)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Expiry date, 14 Mar 2035' })).toBeOnTheScreen();
  expect(screen.getByDisplayValue(samples.passport.values.holderName)).toBeOnTheScreen();
  expect(await fetchDocuments(app)).toMatchObject([{ status: 'review_needed', fileKeys: { length: 2 } }]);
});

test('acceptance check 3: date validation on review', async () => {
  const { app } = await openCertificateReview();

  await chooseDate('Expiry date', '2026-05-19');
  await press(CONFIRM_LABEL);

  expect(await screen.findByText('Must be after the issue date')).toBeOnTheScreen();
  await app.synchronize();
  expect(await fetchDocuments(app)).toMatchObject([{ status: 'review_needed' }]);
});

test('the review shows the file that was just uploaded without downloading it', async () => {
  const { app } = await openCertificateReview();

  expect(await screen.findByRole('button', { name: 'Enlarge the page' })).toBeOnTheScreen();
  expect(app.link.requests.filter(({ path }) => path.includes('/files/'))).toEqual([]);
});

test('a date that could be day or month first is marked for checking', async () => {
  const app = await launchSignedInApp(server, await server.office.createUser());
  const lines = ['Medical certificate', 'Certificate number: MC-26-11873', 'Date of expiry: 03/04/2045'];

  await uploadFiles(app, { type: 'medical', paths: [writeTextPdf(lines)] });

  expect(await screen.findByText('Hard to read. Please check.', {}, EXTRACTION_WAIT)).toBeOnTheScreen();
});

test('a holder name that differs from the profile is flagged and kept', async () => {
  await openCertificateReview(await server.office.createUser({ fullName: 'Budi Santoso' }));

  expect(screen.getByText(/Your profile says Budi Santoso/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(certificate.holderName)).toBeOnTheScreen();
});

test('a number that the user already has is pointed out', async () => {
  const user = await server.office.createUser();
  await putVerifiedDocument(server, user, { externalId: 'passport', type: 'passport', paths: [] });
  await openCertificateReview(user);

  await fill('Number', 'x 1234567');

  expect(await screen.findByText('You already have this number: Passport')).toBeOnTheScreen();
});

test('focusing a field below the preview shows its part of the page in the footer', async () => {
  await openCertificateReview();

  fireEvent(screen.getByLabelText('Holder name'), 'focus');

  await waitFor(() => expect(screen.getAllByRole('button', { name: 'Enlarge the page' })).toHaveLength(2));
});

test('typing in the review survives a restart', async () => {
  const { app, documentId } = await openCertificateReview();
  fireEvent(screen.getByLabelText('Issuing authority'), 'focus');
  await fill('Issuing authority', 'Ditjen Hubla');
  await waitFor(() => expect(listStoredPaths(app, 'drafts')).toHaveLength(1));

  await (await app.restart()).openScreen('DocumentReview', { documentId });

  expect(await screen.findByDisplayValue('Ditjen Hubla')).toBeOnTheScreen();
});

test('a confirmation made offline reaches the office after reconnecting', async () => {
  const { app } = await openCertificateReview();
  app.goOffline();
  await press('Does not expire', 'checkbox');
  await press(CONFIRM_LABEL);
  await screen.findByText('Saved on this phone. It goes out when the connection returns.');

  app.goOnline();

  await screen.findByText(/The office is checking this/);
  expect(await fetchDocuments(app)).toMatchObject([
    { status: 'submitted', neverExpires: true, extracted: { ...certificate, expiryDate: null } },
  ]);
  expect(listStoredPaths(app, 'drafts')).toEqual([]);
});

test('a rejected document shows the reason, and uploading again replaces it', async () => {
  const { app, documentId } = await openCertificateReview();
  await press(CONFIRM_LABEL);
  await screen.findByText(/The office is checking this/);
  await server.office.sendRequest('POST', `/documents/${documentId}/reject`, { reason: 'The stamp is missing' });
  await screen.findByText('The stamp is missing');

  await press('Upload again');
  await pickFiles(app, 'PDF', [CERTIFICATE_PATH]);
  await press('Upload PDF');

  await screen.findByDisplayValue(certificate.number, {}, EXTRACTION_WAIT);
  expect(await fetchDocuments(app)).toMatchObject([{ replacesId: documentId }, { archivedAt: expect.any(String) }]);
});

test('deleting a document also deletes its scan and its draft from the phone', async () => {
  const { app } = await openCertificateReview();
  await fill('Number', '123');

  await press('Delete this upload');
  await press('Delete');

  await waitFor(async () => expect(await fetchDocuments(app)).toEqual([]));
  await waitFor(() => expect([...listStoredPaths(app, 'scans'), ...listStoredPaths(app, 'drafts')]).toEqual([]));
});

test('deleting in a review opened from the document also closes the document', async () => {
  const { app, documentId } = await openCertificateReview();
  await app.openScreen('Documents');
  await app.openScreen('Document', { documentId });
  await press('Check the details');

  await press('Delete this upload');
  await press('Delete');

  await waitFor(() => expect(app.navigationRef.getCurrentRoute().name).toBe('Documents'));
});
