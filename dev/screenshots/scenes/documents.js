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

const openList = ({ openScreen }) => openScreen('Documents');

async function openDocument({ getResource, openScreen }, screenName, isMatch) {
  await openScreen(screenName, { documentId: (await getResource('documents')).find(isMatch).id });
}

const openReview = (tools) => openDocument(tools, 'DocumentReview', ({ status }) => status === 'review_needed');
const isCertificate = ({ type }) => type === 'coc';

async function addFiles(
  tools,
  { type = 'passport', sourceKey = 'documents.form.photos', files = PASSPORT_PAGES } = {},
) {
  await tools.openScreen('AddDocument', { type });
  const [chooser] = await Promise.all([tools.page.waitForEvent('filechooser'), tools.press(sourceKey)]);
  await chooser.setFiles(files);
  await tools.page
    .getByRole('button', { name: await tools.translate(sourceKey), disabled: false })
    .last()
    .waitFor();
}

async function uploadPassport(tools) {
  await addFiles(tools);
  await tools.press('documents.form.upload');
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
    height: 1900,
    async run({ openScreen, page, waitForText }) {
      await openScreen('Joining');
      await page.getByRole('button', { name: /\d (KB|MB)$/ }).click();
      await waitForText('documents.pack.complete');
    },
  },
  { name: 'loading', email, beforeSignIn: ({ stallRoute }) => stallRoute('/documents'), run: openList },
  { name: 'error', email, beforeSignIn: ({ failRoute }) => failRoute('/documents'), run: openList },
];

module.exports = { scenes };
