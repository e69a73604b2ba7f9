const fs = require('node:fs');
const path = require('node:path');

const email = 'rizky@example.com';
const newcomerEmail = 'budi@example.com';
const getSamplePath = (fileName) => path.join(__dirname, '../../samples', fileName);
const PASSPORT_PAGES = ['passport-1.jpg', 'passport-2.jpg'].map(getSamplePath);
const LARGE_PDF = {
  name: 'Certificate of competency, scanned at the harbour office.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.concat([fs.readFileSync(getSamplePath('certificate-of-competency.pdf')), Buffer.alloc(4_300_000)]),
};
// Chromium's PDF viewer raises no event that the page can see.
const PDF_RENDER_MS = 3000;
const LONG_NAME = 'Muhammad Abdurrahman Wirawan Kusumaatmadja Notonegoro Putera';
const LONG_TITLE = 'Proficiency in survival craft and rescue boats (not fast ones)';

const openList = ({ openScreen }) => openScreen('Documents');

async function openDocument({ getResource, openScreen }, screenName, isMatch) {
  await openScreen(screenName, { documentId: (await getResource('documents')).find(isMatch).id });
}

const openReview = (tools) => openDocument(tools, 'DocumentReview', isInReview);
const isInReview = ({ status }) => status === 'review_needed';
const isPdf = ({ mime }) => mime === 'application/pdf';
const isCertificate = ({ type }) => type === 'coc';

async function addFiles(
  tools,
  { type = 'passport', sourceKey = 'documents.form.photos', files = PASSPORT_PAGES } = {},
) {
  await tools.openScreen('AddDocument', { type });
  const [chooser] = await Promise.all([tools.page.waitForEvent('filechooser'), tools.press(sourceKey)]);
  await chooser.setFiles(files);
  await tools.waitForText('documents.form.discard');
}

async function uploadPassport(tools) {
  await addFiles(tools);
  await tools.press('documents.form.upload');
}

/** Has the app receive the seafarer's documents with changes applied to each. */
const changeDocuments =
  (getChanges) =>
  ({ page, server }) =>
    page.route(`${server.url}/api/v1/documents`, async (route) => {
      const response = await route.fetch();
      const json = (await response.json()).map((document) => ({ ...document, ...getChanges(document) }));
      await route.fulfill({ response, json });
    });

async function openChangedDocument(tools, screenName, isMatch) {
  await tools.refresh();
  await openDocument(tools, screenName, isMatch);
}

const scenes = [
  { name: 'list', email, height: 960, run: openList },
  { name: 'add-pages', email, run: addFiles },
  {
    name: 'review',
    email,
    async run(tools) {
      await openReview(tools);
      await tools.page.getByRole('button', { name: await tools.translate('documents.review.enlarge') }).waitFor();
    },
  },
  { name: 'empty', email: newcomerEmail, run: openList },
  {
    name: 'review-zoomed',
    email,
    height: 880,
    async run(tools) {
      await openReview(tools);
      await tools.fill('documents.fields.number', 'X0482917');
      await tools.fill('documents.fields.holderName', 'Rizki Pratama');
    },
  },
  { name: 'detail', email, run: (tools) => openDocument(tools, 'Document', isCertificate) },
  {
    name: 'detail-rejected',
    email,
    run: (tools) => openDocument(tools, 'Document', ({ rejectReason }) => rejectReason),
  },
  {
    name: 'scan',
    email,
    async run(tools) {
      await openDocument(tools, 'DocumentScan', isCertificate);
      await tools.press('documents.scan.zoomOut');
    },
  },
  {
    name: 'add-invalid',
    email,
    async run({ openScreen, press }) {
      await openScreen('AddDocument', { type: 'visa' });
      await press('documents.form.upload');
    },
  },
  {
    name: 'add-large-pdf',
    email,
    run: (tools) => addFiles(tools, { type: 'coc', sourceKey: 'documents.pdf', files: LARGE_PDF }),
  },
  {
    name: 'upload-sending',
    email,
    async run(tools) {
      await tools.stallRoute('/documents');
      await uploadPassport(tools);
      await tools.waitForText('documents.upload.sending');
    },
  },
  {
    name: 'upload-refused',
    email,
    async run(tools) {
      await tools.failRoute('/documents', 400, 'file_damaged');
      await uploadPassport(tools);
      await tools.waitForText('documents.upload.refused');
    },
  },
  {
    name: 'upload-extracting',
    email: 'applicant@example.com',
    async run(tools) {
      await uploadPassport(tools);
      await tools.waitForText('documents.upload.extractingHelp');
    },
  },
  {
    name: 'list-offline',
    email: 'maria@example.com',
    async run(tools) {
      await tools.goOffline();
      await uploadPassport(tools);
      await tools.press('documents.upload.backToList');
    },
  },
  {
    name: 'review-offline',
    email,
    async run(tools) {
      await tools.goOffline();
      await openReview(tools);
    },
  },
  {
    name: 'scan-pack',
    email,
    height: 1600,
    async run({ openScreen, page, waitForText }) {
      await openScreen('Joining');
      await page.getByRole('button', { name: /\d (KB|MB)$/ }).click();
      await waitForText('documents.pack.complete');
    },
  },
  {
    name: 'review-invalid',
    email,
    beforeSignIn: changeDocuments(() => ({ extracted: {}, readings: {} })),
    async run(tools) {
      await openChangedDocument(tools, 'DocumentReview', isInReview);
      await tools.press('documents.review.confirm');
    },
  },
  {
    name: 'detail-long',
    email,
    height: 960,
    beforeSignIn: changeDocuments(({ extracted }) => ({
      status: 'submitted',
      title: LONG_TITLE,
      note: 'Renewed in Jakarta. The original is with the harbour office until Friday.',
      extracted: { ...extracted, holderName: LONG_NAME },
    })),
    run: (tools) => openChangedDocument(tools, 'Document', isCertificate),
  },
  {
    name: 'scan-interrupted',
    email,
    beforeSignIn: changeDocuments(() => ({ sizeBytes: 9_400_000 })),
    async run(tools) {
      await openChangedDocument(tools, 'DocumentScan', isPdf);
      await tools.goOffline();
      await tools.page.getByRole('button', { name: /\d MB$/ }).click();
      await tools.waitForText('documents.scan.interrupted');
    },
  },
  {
    name: 'pdf-scan',
    email,
    async run(tools) {
      await openDocument(tools, 'DocumentScan', isPdf);
      await tools.page.waitForTimeout(PDF_RENDER_MS);
    },
  },
  {
    name: 'pdf-review',
    email,
    beforeSignIn: changeDocuments(() => ({ status: 'review_needed' })),
    async run(tools) {
      await openChangedDocument(tools, 'DocumentReview', isPdf);
      await tools.page.waitForTimeout(PDF_RENDER_MS);
    },
  },
  { name: 'loading', email, beforeSignIn: ({ stallRoute }) => stallRoute('/documents'), run: openList },
  { name: 'error', email, beforeSignIn: ({ failRoute }) => failRoute('/documents'), run: openList },
];

module.exports = { scenes };
