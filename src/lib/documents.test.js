import { applyDocumentWrites, getDisplayedStatus, groupByType } from './documents';

const TODAY = '2027-01-11';
const document = { id: '1', type: 'coc', status: 'review_needed', title: '', extracted: { number: 'A' } };
const createItem = (type, status = 'waiting') => ({
  type,
  status,
  createdAt: 0,
  payload: { documentId: '1', values: { number: 'B', neverExpires: true } },
});

test('a waiting confirmation shows the typed values', () => {
  expect(applyDocumentWrites([document], [createItem('confirmDocument')])).toMatchObject([
    { status: 'submitted', neverExpires: true, extracted: { number: 'B' } },
  ]);
});

test('a waiting deletion hides the document', () => {
  expect(applyDocumentWrites([document], [createItem('deleteDocument')])).toEqual([]);
});

test.each(['confirmDocument', 'archiveDocument', 'deleteDocument'])('a refused %s changes no value', (type) => {
  const item = createItem(type, 'refused');

  expect(applyDocumentWrites([document], [item])).toEqual([{ ...document, write: item }]);
});

test.each([
  [{ status: 'verified', extracted: { expiryDate: TODAY } }, 'verified'],
  [{ status: 'verified', extracted: { expiryDate: '2027-01-10' } }, 'expired'],
  [{ status: 'review_needed', extracted: { expiryDate: '2027-01-10' } }, 'review_needed'],
  [{ status: 'verified', archivedAt: '2026-01-01T00:00:00Z' }, 'archived'],
  [{ status: 'submitted', write: { status: 'waiting' } }, 'waiting'],
  [{ status: 'added_later' }, 'unknown'],
])('a document with %j is shown as %s', (fields, expectedKey) => {
  expect(getDisplayedStatus({ ...document, ...fields }, TODAY).key).toBe(expectedKey);
});

test('a type that this version lacks is grouped under other', () => {
  const groups = groupByType([{ type: 'added_later' }, { type: 'passport' }]);

  expect(groups.map(({ type }) => type)).toEqual(['passport', 'other']);
});
