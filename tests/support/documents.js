import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { waitFor } from '@testing-library/react-native';

import { getSamplePath } from './media';
import { press } from './testApp';

export const PASSPORT_PATHS = ['passport-1.jpg', 'passport-2.jpg'].map(getSamplePath);
export const CERTIFICATE_PATH = getSamplePath('certificate-of-competency.pdf');

let directory;

afterAll(() => directory && fs.rmSync(directory, { recursive: true }));

/** Returns the path of a file that lasts until the end of the test file. */
export function writeTemporaryFile(fileName, content) {
  directory ??= fs.mkdtempSync(path.join(os.tmpdir(), 'seabag-'));
  fs.writeFileSync(path.join(directory, fileName), content);
  return path.join(directory, fileName);
}

/** The sample certificate, made larger by a comment and a repeated trailer. */
export function writeLargePdf(paddingBytes) {
  const pdf = fs.readFileSync(CERTIFICATE_PATH);
  const padding = Buffer.from(`\n%${'0123456789'.repeat(paddingBytes / 10)}\n`);
  return writeTemporaryFile(
    `${paddingBytes}.pdf`,
    Buffer.concat([pdf, padding, pdf.subarray(pdf.lastIndexOf('startxref'))]),
  );
}

/** A PDF of one page whose text layer holds the lines. */
export function writeTextPdf(lines) {
  const content = `BT /F1 14 Tf 28 TL 72 760 Td ${lines.map((line) => `(${line}) Tj T*`).join(' ')} ET`;
  const resources = '<</Font <</F1 <</Type /Font /Subtype /Type1 /BaseFont /Helvetica>>>>>>';
  const objects = [
    '<</Type /Catalog /Pages 2 0 R>>',
    '<</Type /Pages /Kids [3 0 R] /Count 1>>',
    `<</Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Resources ${resources} /Contents 4 0 R>>`,
    `<</Length ${content.length}>>\nstream\n${content}\nendstream`,
  ].map((object, index) => `${index + 1} 0 obj\n${object}\nendobj\n`);
  // PDFium rebuilds the missing cross-reference table.
  return writeTemporaryFile('text.pdf', `%PDF-1.4\n${objects.join('')}trailer\n<</Root 1 0 R>>\n%%EOF\n`);
}

/** Has the picker of the open AddDocument screen return the files. source is 'Camera', 'Photos' or 'PDF'. */
export function pickFiles(app, source, paths) {
  app.device.media.queueFiles(...paths);
  return press(source);
}

/** Uploads the files through the AddDocument screen, and returns once the upload is in the outbox. */
export async function uploadFiles(app, { type = 'passport', paths = PASSPORT_PATHS } = {}) {
  const isPdf = paths[0].endsWith('.pdf');
  await app.openScreen('AddDocument', { type });
  await pickFiles(app, isPdf ? 'PDF' : 'Photos', paths);
  await press(isPdf ? 'Upload PDF' : new RegExp(`^Upload ${paths.length} page`));
  await waitFor(() => expect(app.navigationRef.getCurrentRoute().name).not.toBe('AddDocument'));
}

/** Stores a verified document with files, as the office does. */
export async function putVerifiedDocument(server, user, { externalId, paths = PASSPORT_PATHS, ...fields }) {
  const form = new FormData();
  const values = { userExternalId: user.externalId, extracted: '{"number": "X1234567"}', ...fields };
  Object.entries(values).forEach(([name, value]) => form.append(name, value));
  paths.forEach((filePath) => form.append('files', new File([fs.readFileSync(filePath)], path.basename(filePath))));
  return server.office.sendRequest('PUT', `/documents/${user.externalId}-${externalId}`, form);
}

/** Returns the paths on the test phone that are under a directory of the given name, such as attachments. */
export function listStoredPaths({ device }, directoryName) {
  return [...device.disk.files.keys()].filter((filePath) => filePath.includes(`/${directoryName}/`));
}
