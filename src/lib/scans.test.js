import { estimateMissingBytes, selectPackDocuments } from './scans';

const ARCHIVED = { archivedAt: '2026-01-01T00:00:00Z' };
const createDocument = (id, type, fields) => ({ id, type, status: 'verified', fileKeys: [id], ...fields });

test('the pack holds the current passport, then archived passports, then other verified scans', () => {
  const documents = [
    createDocument('certificate', 'coc'),
    createDocument('archivedCertificate', 'coc', ARCHIVED),
    createDocument('archivedPassport', 'passport', ARCHIVED),
    createDocument('submitted', 'visa', { status: 'submitted' }),
    createDocument('withoutFiles', 'medical', { fileKeys: [] }),
    createDocument('passport', 'passport'),
  ];

  expect(selectPackDocuments(documents).map(({ id }) => id)).toEqual(['passport', 'archivedPassport', 'certificate']);
});

test('the size to download leaves out the files on the phone', () => {
  const documents = [{ fileKeys: ['first', 'second'], sizeBytes: 600 }];

  expect(estimateMissingBytes(documents, { storedKeys: ['first'] })).toBe(300);
});

test('the size to download leaves out the bytes of an incomplete file', () => {
  const documents = [{ fileKeys: ['first', 'second'], sizeBytes: 600 }];

  expect(estimateMissingBytes(documents, { receivedBytes: { first: 100, ofAnotherDocument: 50 } })).toBe(500);
});
