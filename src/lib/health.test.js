import { getHealthState, groupHealthRecords, selectMedicalCertificate } from './health';

const buildRecord = (id, kind, date, title = '') => ({ id, kind, date, title });
const buildDocument = (id, status, issueDate) => ({
  id,
  type: 'medical',
  status,
  createdAt: '2027-01-05T00:00:00Z',
  extracted: { issueDate },
});

test('the newest medical exam decides the certificate, and its own scan is not listed beside it', () => {
  const { record, document } = selectMedicalCertificate({
    healthRecords: [buildRecord('old', 'medical_exam', '2024-01-01'), buildRecord('new', 'medical_exam', '2026-01-01')],
    documents: [buildDocument('scan', 'verified', '2026-01-01')],
  });

  expect([record.id, document]).toEqual(['new', undefined]);
});

test('a verified certificate that was issued after the newest exam is listed beside it', () => {
  const { record, document } = selectMedicalCertificate({
    healthRecords: [{ ...buildRecord('exam', 'medical_exam', '2024-01-01'), validUntil: '2026-01-01' }],
    documents: [
      { ...buildDocument('scan', 'verified'), extracted: { issueDate: '2026-01-01', expiryDate: '2028-01-01' } },
    ],
  });

  expect([record.id, document.id]).toEqual(['exam', 'scan']);
});

test('without an exam, the newest verified medical document decides the certificate', () => {
  const documents = [
    buildDocument('old', 'verified', '2024-01-01'),
    buildDocument('new', 'verified', '2026-01-01'),
    buildDocument('unverified', 'submitted', '2027-01-01'),
  ];

  expect(selectMedicalCertificate({ healthRecords: [], documents }).document.id).toBe('new');
});

test.each([
  ['submitted', '2026-01-01', 'upload'],
  ['extracting', null, 'upload'],
  ['submitted', '2025-12-31', undefined],
  ['rejected', '2026-06-01', undefined],
])(
  'beside an exam of 2026-01-01, a %s document issued on %s gives the waiting upload %s',
  (status, issueDate, expectedId) => {
    const { upload } = selectMedicalCertificate({
      healthRecords: [buildRecord('exam', 'medical_exam', '2026-01-01')],
      documents: [buildDocument('upload', status, issueDate)],
    });

    expect(upload?.id).toBe(expectedId);
  },
);

test('a failed exam is unfit even within its validity', () => {
  expect(getHealthState({ isFit: false, validUntil: '2030-01-01' }, '2027-01-11')).toBe('unfit');
});

test('a record is grouped by kind, unless a newer one supersedes it', () => {
  const groups = groupHealthRecords([
    buildRecord('first dose', 'vaccination', '2020-01-01', 'Typhoid'),
    buildRecord('booster', 'vaccination', '2026-01-01', 'Typhoid'),
    buildRecord('unknown kind', 'dental', '2026-01-01'),
  ]);

  expect(groups).toMatchObject({
    vaccination: [{ id: 'booster' }],
    other: [{ id: 'unknown kind' }],
    superseded: [{ id: 'first dose' }],
  });
});
