import { countExpiringDocuments, countOpenForms, listAttentionItems } from './attention';
import { addDays } from './dates';

const today = '2028-02-29';

function buildDocument(id, status, remainingDayCount, fields) {
  return { id, status, extracted: { expiryDate: addDays(today, remainingDayCount) }, ...fields };
}

function buildForm(id, status, remainingDayCount) {
  return {
    id,
    status,
    dueDate: addDays(today, remainingDayCount),
    staffComment: status === 'returned' ? 'Sign again' : null,
  };
}

function listReasons(sources) {
  const items = listAttentionItems({
    outboxItems: [],
    forms: [],
    documents: [],
    healthRecords: [],
    warnings: {},
    today,
    ...sources,
  });
  return items.map(({ id, reason }) => `${id}: ${reason}`);
}

test('items are ordered by urgency, then by date', () => {
  const reasons = listReasons({
    healthRecords: [{ id: 'typhoid', validUntil: addDays(today, 100) }],
    warnings: { typhoid: {} },
    documents: [
      buildDocument('coc', 'verified', 60),
      buildDocument('book', 'submitted', 0),
      buildDocument('medical', 'review_needed', 700),
      buildDocument('visa', 'rejected', 700),
      buildDocument('training', 'verified', -1),
    ],
    forms: [buildForm('sizes', 'returned', 5), buildForm('declaration', 'draft', -1)],
    outboxItems: [{ id: 'upload', status: 'refused' }],
  });

  expect(reasons).toEqual([
    'upload: refused',
    'declaration: overdue',
    'sizes: returned',
    'training: expired',
    'visa: rejected',
    'medical: unconfirmed',
    'book: expiring',
    'coc: expiring',
    'typhoid: contract',
  ]);
});

test('records that need no action are not listed', () => {
  const reasons = listReasons({
    documents: [
      buildDocument('valid', 'verified', 91),
      buildDocument('archived', 'verified', -5, { archivedAt: '2028-01-01T00:00:00Z' }),
      buildDocument('rejected', 'rejected', 700),
      buildDocument('replacement', 'submitted', 700, { replacesId: 'rejected' }),
    ],
    forms: [buildForm('due today', 'assigned', 0), buildForm('sent late', 'submitted', -3)],
    outboxItems: [{ id: 'waiting', status: 'waiting' }],
  });

  expect(reasons).toEqual([]);
});

test('an expiring document with a contract warning is listed once', () => {
  expect(listReasons({ documents: [buildDocument('coc', 'verified', 90)], warnings: { coc: {} } })).toEqual([
    'coc: expiring',
  ]);
});

test('the expiring count covers current documents with at most 90 days left', () => {
  const documents = [-1, 0, 90, 91].map((dayCount) => buildDocument('id', 'verified', dayCount));

  expect(countExpiringDocuments([...documents, buildDocument('id', 'rejected', 5)], today)).toEqual({
    totalCount: 3,
    lateCount: 1,
  });
});

test('the task count covers the forms that are not submitted', () => {
  const forms = [buildForm('a', 'assigned', -1), buildForm('b', 'returned', 3), buildForm('c', 'accepted', -9)];

  expect(countOpenForms(forms, today)).toEqual({ totalCount: 2, lateCount: 1 });
});

test('a medical document and its medical_exam record are one item', () => {
  const reasons = listReasons({
    documents: [buildDocument('scan', 'verified', 120, { type: 'medical' })],
    healthRecords: [{ id: 'exam', kind: 'medical_exam', validUntil: addDays(today, 120) }],
    warnings: { scan: {}, exam: {} },
  });

  expect(reasons).toEqual(['scan: contract']);
});
