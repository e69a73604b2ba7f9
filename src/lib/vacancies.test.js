import { canApply, filterVacancies, getFilterValues, getVacancyStatus, splitRequirements } from './vacancies';

const vacancy = { rank: 'Bosun', vesselType: 'Tug', closesAt: '2027-01-14', applied: false };

test.each([
  ['2027-01-06', 'open', true],
  ['2027-01-07', 'closing', true],
  ['2027-01-13', 'closing', true],
  ['2027-01-14', 'closed', false],
])('on %s a vacancy that closes on 2027-01-14 is %s, with canApply=%s', (today, status, isApplicable) => {
  expect([getVacancyStatus(vacancy, today), canApply(vacancy, today)]).toEqual([status, isApplicable]);
});

test.each([
  ['waiting', false],
  ['refused', true],
])('an outbox item with status=%s gives canApply=%s', (status, expected) => {
  expect(canApply({ ...vacancy, write: { status } }, '2027-01-01')).toBe(expected);
});

test('a vacancy that the server refused as closed is closed, whatever the phone’s date', () => {
  const write = { status: 'refused', refusal: { code: 'vacancy_closed' } };
  expect(getVacancyStatus({ ...vacancy, write }, '2027-01-13')).toBe('closed');
});

test('spellings that differ in case or spacing are one filter value', () => {
  const vacancies = ['Second Officer', 'SECOND  OFFICER'].map((rank) => ({ ...vacancy, rank }));
  const [rank, ...otherRanks] = getFilterValues(vacancies, 'rank');
  expect([filterVacancies(vacancies, { rank }, '2027-01-01'), otherRanks]).toEqual([vacancies, []]);
});

test('closed vacancies come last', () => {
  const closedVacancy = { ...vacancy, closesAt: '2026-12-01' };
  expect(filterVacancies([closedVacancy, vacancy], { rank: null }, '2027-01-01')).toEqual([vacancy, closedVacancy]);
});

test('requirements lose blank lines and typed bullets', () => {
  expect(splitRequirements('- ECDIS\r\n\r\n• US visa\r\n-20 °C gear')).toEqual(['ECDIS', 'US visa', '-20 °C gear']);
});
