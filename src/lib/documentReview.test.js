import {
  findDateErrors,
  findDuplicate,
  findReviewHints,
  getExtractedValues,
  isSameName,
  normalizeReviewValues,
} from './documentReview';

const TODAY = '2027-01-11';

test.each([
  ['an issue date of today', { issueDate: TODAY, expiryDate: '2027-01-12' }, {}],
  ['an issue date tomorrow', { issueDate: '2027-01-12', neverExpires: true }, { issueDate: 'issue_date_in_future' }],
  ['an expiry on the issue date', { issueDate: TODAY, expiryDate: TODAY }, { expiryDate: 'expiry_not_after_issue' }],
  ['no expiry', { issueDate: TODAY, expiryDate: null }, { expiryDate: 'expiry_required' }],
  ['a past expiry without an issue date', { issueDate: null, expiryDate: '2020-01-01' }, {}],
  [
    'an early expiry that neverExpires overrides',
    { issueDate: TODAY, expiryDate: '2020-01-01', neverExpires: true },
    {},
  ],
])('the date rules judge %s', (_description, values, expectedErrors) => {
  expect(findDateErrors(values, TODAY)).toEqual({ issueDate: null, expiryDate: null, ...expectedErrors });
});

test.each([
  ['PRATAMA, RIZKY', 'Rizky Pratama'],
  ['JOSE PENA', 'José  Peña'],
  ['OBRIEN MARY ANN', 'Mary-Ann O’Brien'],
  ['NGUYEN VAN DUC', 'Nguyễn Văn Đức'],
  ['MARIA DELACRUZ', 'Maria Dela Cruz'],
  ['ШЕВЧЕНКО ОЛЕГ', 'Олег Шевченко'],
])('%s is the same name as %s', (firstName, secondName) => {
  expect(isSameName(firstName, secondName)).toBe(true);
});

test.each([
  ['RIZKI PRATAMA', 'Rizky Pratama'],
  ['RIZKY', 'Rizky Pratama'],
  ['王伟', '李伟'],
])('%s differs from %s', (firstName, secondName) => {
  expect(isSameName(firstName, secondName)).toBe(false);
});

test.each([
  ['a verified document', {}, 'ab-771204', true],
  ['the document being renewed', { id: 'old' }, 'AB771204', false],
  ['a rejected document', { status: 'rejected' }, 'AB771204', false],
  ['an archived document', { archivedAt: '2026-01-01T00:00:00Z' }, 'AB771204', false],
  ['a document without a number', { extracted: { number: '' } }, ' ', false],
])('the same number on %s is judged as a duplicate or not', (_description, fields, number, isExpectedDuplicate) => {
  const documents = [{ id: 'other', status: 'verified', extracted: { number: 'AB 771204' }, ...fields }];

  const duplicate = findDuplicate({ number, document: { id: 'new', replacesId: 'old' }, documents });

  expect(Boolean(duplicate)).toBe(isExpectedDuplicate);
});

test('stray whitespace is removed from typed values', () => {
  const values = { title: '', number: ' AB  771204 ', authority: 'DFA\nIloilo', holderName: '' };

  expect(normalizeReviewValues(values)).toMatchObject({ number: 'AB 771204', authority: 'DFA Iloilo' });
});

test.each([
  ['uncertain values are marked', {}, { authority: 'uncertain', expiryDate: 'uncertain' }],
  ['an edited value is not marked', { authority: 'DFA Iloilo' }, { expiryDate: 'uncertain' }],
  ['an expiry that neverExpires overrides is not marked', { neverExpires: true }, { authority: 'uncertain' }],
  [
    'a past expiry is pointed out',
    { expiryDate: '2027-01-10' },
    { authority: 'uncertain', expiryDate: 'alreadyExpired' },
  ],
])('in the review, %s', (_description, changes, expectedHints) => {
  const document = {
    extracted: { number: 'AB771204', authority: 'DFA lloilo', expiryDate: '2030-04-03' },
    readings: { number: { isUncertain: false }, authority: { isUncertain: true }, expiryDate: { isUncertain: true } },
  };
  const values = { ...getExtractedValues(document), ...changes };

  expect(findReviewHints({ document, values, today: TODAY })).toEqual(expectedHints);
});
