import fc from 'fast-check';

import { buildRecordHtml, createCertificate, createContracts } from '../../tests/support/serviceRecord';
import { calculateSeaTime } from './seaTime';
import { MAX_TABLE_ROW_COUNT, selectServiceRecordRows } from './serviceRecord';

test('markup in any field is escaped', () => {
  const markup = '<img src="x">&';
  const html = buildRecordHtml({
    profile: { fullName: markup, rank: markup, nationality: markup, phone: markup, email: markup },
    contracts: createContracts(1, () => ({ vesselName: markup, vesselType: markup, rank: markup })),
    documents: [createCertificate({ title: markup, extracted: { number: markup, authority: markup } })],
  });

  expect(html).not.toContain('<img');
  expect(html.split('&lt;img src=&quot;x&quot;&gt;&amp;')).toHaveLength(14);
});

test('older contracts are summarised, and stay in the total', () => {
  const html = buildRecordHtml({ contracts: createContracts(60) });

  expect(html).toMatch(/34 earlier contracts, from \d+ \w+ 2002, are summarised.*3,400/);
  expect(html).toContain('6,000 days');
});

test.each([
  ['a passport', { type: 'passport' }],
  ['a visa', { type: 'visa' }],
  ['an unverified certificate', { status: 'submitted' }],
  ['an archived certificate', { archivedAt: '2026-01-01T00:00:00Z' }],
])('%s is left out', (_description, fields) => {
  expect(buildRecordHtml({ documents: [createCertificate(fields)] })).not.toContain('AFF-1');
});

test('an expired certificate is marked as expired', () => {
  const documents = [createCertificate({ extracted: { expiryDate: '2027-01-10' } })];

  expect(buildRecordHtml({ documents })).toContain('Expired 10 Jan 2027');
});

test('the tables never exceed the rows of one page', () => {
  const countRows = ({ listed, omitted }) => Math.max(1, listed.length + Math.min(1, omitted.length));
  const property = fc.property(fc.nat(45), fc.nat(45), (contractCount, certificateCount) => {
    const today = '2027-01-11';
    const seaTime = calculateSeaTime(createContracts(contractCount), today);
    const documents = Array.from({ length: certificateCount }, () => createCertificate());

    const { contracts, certificates } = selectServiceRecordRows({ seaTime, documents, today });

    expect(countRows(contracts) + countRows(certificates)).toBeLessThanOrEqual(MAX_TABLE_ROW_COUNT);
  });

  fc.assert(property, { seed: 20270111 });
});
