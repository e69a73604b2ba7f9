import fc from 'fast-check';

import { buildContractWarnings, checkCredentials, createTimelineScale } from './contractValidity';
import { addDays } from './dates';
import { getExpiry } from './expiry';

const TODAY = '2027-01-11';
const CONTRACT = {
  id: 'contract',
  vesselName: 'MV Selat Makassar',
  status: 'confirmed',
  plannedJoin: '2027-02-02',
  plannedSignOff: '2027-11-02',
};

function buildDocument(type, expiryDate, fields) {
  return { id: 'subject', type, title: '', status: 'verified', replacesId: null, extracted: { expiryDate }, ...fields };
}

function buildVaccination(validUntil, fields) {
  return {
    id: 'subject',
    kind: 'vaccination',
    title: 'Typhoid',
    date: '2024-06-01',
    isFit: null,
    validUntil,
    ...fields,
  };
}

/** Returns the warning of the record with the id 'subject'. */
function getWarning({
  documents = [],
  healthRecords = [],
  contract,
  today = TODAY,
  assignments = [{ ...CONTRACT, ...contract }],
}) {
  return buildContractWarnings({ assignments, documents, healthRecords, today }).subject;
}

test('a passport with 120 days left passes the 90-day rule and fails a 9-month contract', () => {
  const expiryDate = addDays(TODAY, 120);

  expect(getExpiry(expiryDate, TODAY).state).toBe('valid');
  expect(getWarning({ documents: [buildDocument('passport', expiryDate)] })).toEqual({
    kind: 'beforeSignOff',
    renewBy: CONTRACT.plannedJoin,
    vesselName: CONTRACT.vesselName,
    assignmentId: CONTRACT.id,
  });
});

test.each([
  ['coc', '2028-02-29', '2028-02-29', undefined],
  ['coc', '2028-02-29', '2028-02-28', 'beforeSignOff'],
  ['coc', '2027-11-02', '2027-01-10', 'expired'],
  ['coc', '2027-11-02', null, undefined],
  ['passport', '2027-11-02', '2028-05-02', undefined],
  ['passport', '2027-11-02', '2028-05-01', 'passportMargin'],
  ['passport', '2027-11-02', '2027-11-02', 'passportMargin'],
  ['passport', '2027-08-31', '2028-02-29', undefined],
  ['passport', '2027-08-31', '2028-02-28', 'passportMargin'],
  ['passport', '2028-08-31', '2029-02-28', undefined],
  ['passport', '2028-02-29', '2028-08-28', 'passportMargin'],
])('a %s with sign-off %s and expiry %s has the warning kind %s', (type, plannedSignOff, expiryDate, expectedKind) => {
  expect(getWarning({ documents: [buildDocument(type, expiryDate)], contract: { plannedSignOff } })?.kind).toBe(
    expectedKind,
  );
});

test.each([
  ['the join, for an expiry at sea', 'coc', '2027-06-01', {}, '2027-02-02'],
  ['the expiry, if that precedes the join', 'coc', '2027-01-20', {}, '2027-01-20'],
  ['the join, for an expired document', 'coc', '2026-12-01', {}, '2027-02-02'],
  ['the expiry, on board', 'coc', '2027-06-01', { status: 'onboard' }, '2027-06-01'],
  ['the expiry, once the planned join is past', 'coc', '2027-06-01', { plannedJoin: '2027-01-10' }, '2027-06-01'],
  ['the sign-off, for a short passport margin on board', 'passport', '2028-01-01', { status: 'onboard' }, '2027-11-02'],
  ['today, for an expired document on board', 'coc', '2026-12-01', { status: 'onboard' }, TODAY],
])('renewBy is %s', (_description, type, expiryDate, contract, expectedDate) => {
  expect(getWarning({ documents: [buildDocument(type, expiryDate)], contract }).renewBy).toBe(expectedDate);
});

test.each([{ plannedSignOff: null }, { status: 'cancelled' }, { status: 'completed' }])(
  'an assignment with %j raises no warning',
  (contract) => {
    expect(getWarning({ documents: [buildDocument('passport', '2027-03-01')], contract })).toBeUndefined();
  },
);

test.each([{ status: 'rejected' }, { status: 'review_needed' }, { archivedAt: '2027-01-01T00:00:00Z' }])(
  'a document with %j raises no warning',
  (fields) => {
    expect(getWarning({ documents: [buildDocument('coc', '2027-06-01', fields)] })).toBeUndefined();
  },
);

test.each([
  ['a passport', 'passport', '', {}, false],
  ['a submitted passport', 'passport', '', { status: 'submitted' }, false],
  ['a rejected passport', 'passport', '', { status: 'rejected' }, true],
  ['a visa with the same title', 'visa', 'US C1/D', { title: ' us  c1/d' }, false],
  ['a visa with another title', 'visa', 'US C1/D', { title: 'Schengen' }, true],
  ['another visa without a title', 'visa', '', {}, true],
  ['its renewal under another title', 'visa', 'US C1/D', { title: 'US crew', replacesId: 'subject' }, false],
])(
  'only a current document of the same kind covers an expiring one: %s',
  (_description, type, title, newerFields, hasWarning) => {
    const documents = [
      buildDocument(type, '2027-06-01', { title }),
      buildDocument(type, '2032-01-01', { id: 'newer', ...newerFields }),
    ];

    expect(Boolean(getWarning({ documents }))).toBe(hasWarning);
  },
);

test.each([
  ['TYPHOID', undefined],
  ['Cholera', 'beforeSignOff'],
])('beside a newer %s vaccination, an expiring typhoid one has the warning kind %s', (title, expectedKind) => {
  const healthRecords = [
    buildVaccination('2027-06-01'),
    buildVaccination('2030-01-01', { id: 'newer', title, date: '2027-01-01' }),
  ];

  expect(getWarning({ healthRecords })?.kind).toBe(expectedKind);
});

test.each([
  ['2027-02-15', 'onboard'],
  ['2027-06-01', 'contract'],
])('with overlapping contracts, an expiry on %s names the first that it fails: %s', (expiryDate, expectedId) => {
  const onboard = {
    ...CONTRACT,
    id: 'onboard',
    status: 'onboard',
    plannedJoin: '2026-06-01',
    plannedSignOff: '2027-03-01',
  };

  expect(
    getWarning({ documents: [buildDocument('coc', expiryDate)], assignments: [CONTRACT, onboard] }).assignmentId,
  ).toBe(expectedId);
});

describe('a medical document beside a medical_exam record of 2026-01-01', () => {
  function buildMedicalRecords({ validUntil, issueDate, expiryDate }) {
    return {
      documents: [buildDocument('medical', expiryDate, { id: 'scan', extracted: { issueDate, expiryDate } })],
      healthRecords: [{ id: 'exam', kind: 'medical_exam', date: '2026-01-01', validUntil }],
    };
  }

  test.each([
    ['the same certificate', '2027-06-01', '2026-01-02', '2027-06-01', 'exam', ['exam', 'scan']],
    ['an earlier certificate', '2028-01-01', '2025-06-01', '2027-06-01', 'exam', []],
    ['an earlier certificate that expires later', '2027-06-01', '2025-12-15', '2027-12-15', 'exam', ['exam']],
    ['a later certificate', '2027-06-01', '2027-01-05', '2029-01-05', 'scan', []],
    ['a certificate without an issue date', '2027-06-01', null, '2029-01-05', 'exam', ['exam']],
    ['the only source of an expiry date', null, '2026-01-01', '2027-06-01', 'scan', ['scan']],
  ])(
    'is checked once if it is %s',
    (_description, validUntil, issueDate, expiryDate, expectedId, expectedWarningIds) => {
      const sources = { ...buildMedicalRecords({ validUntil, issueDate, expiryDate }), today: TODAY };

      expect(checkCredentials({ ...sources, contract: CONTRACT }).map(({ id }) => id)).toEqual([expectedId]);
      expect(Object.keys(buildContractWarnings({ ...sources, assignments: [CONTRACT] }))).toEqual(expectedWarningIds);
    },
  );
});

describe('for any dates', () => {
  const cases = fc
    .record({
      todayOffset: fc.nat(3000),
      joinOffset: fc.integer({ min: -200, max: 200 }),
      signOffOffset: fc.nat(400),
      expiryOffset: fc.integer({ min: -100, max: 900 }),
      type: fc.constantFrom('passport', 'coc'),
      status: fc.constantFrom('confirmed', 'onboard'),
    })
    .map(({ todayOffset, joinOffset, signOffOffset, expiryOffset, type, status }) => {
      const today = addDays('2026-01-01', todayOffset);
      const plannedSignOff = addDays(today, Math.max(0, joinOffset) + signOffOffset);
      const expiryDate = addDays(today, expiryOffset);
      const contract = { status, plannedJoin: addDays(today, joinOffset), plannedSignOff };
      const warning = getWarning({ documents: [buildDocument(type, expiryDate)], contract, today });
      return { today, type, expiryDate, contract, warning };
    });
  const assertForAllCases = (check) => fc.assert(fc.property(cases, check), { seed: 1, numRuns: 500 });

  test('a warning is raised exactly when the expiry precedes the sign-off, plus 6 months for a passport', () => {
    assertForAllCases(({ type, expiryDate, contract, warning }) => {
      const [year, month, day] = contract.plannedSignOff.split('-').map(Number);
      const monthIndex = month - 1 + (type === 'passport' ? 6 : 0);
      const requiredMs = Math.min(Date.UTC(year, monthIndex, day), Date.UTC(year, monthIndex + 1, 0));

      expect(Boolean(warning)).toBe(Date.parse(expiryDate) < requiredMs);
    });
  });

  test('renewBy is between today and the sign-off, and not after an expiry that is still ahead', () => {
    assertForAllCases(({ today, expiryDate, contract, warning }) => {
      fc.pre(Boolean(warning));
      const { renewBy } = warning;

      expect([
        renewBy >= today,
        renewBy <= contract.plannedSignOff,
        expiryDate < today || renewBy <= expiryDate,
      ]).toEqual([true, true, true]);
    });
  });

  test('the timeline puts an expiry on or after the sign-off at or beyond its position', () => {
    assertForAllCases(({ today, expiryDate, contract }) => {
      fc.pre(expiryDate >= today);
      const getPosition = createTimelineScale(contract, today);

      expect(getPosition(expiryDate) >= getPosition(contract.plannedSignOff)).toBe(
        expiryDate >= contract.plannedSignOff,
      );
    });
  });
});
