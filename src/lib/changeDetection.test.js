import { CHANGE_DETECTORS } from './changeDetection';

const detectKinds = (name, previous, current) => CHANGE_DETECTORS[name](previous, current).map(({ kind }) => kind);
const withStatus = (status, fields) => (status ? [{ id: 'a', status, ...fields }] : []);

test.each([
  ['documents', 'submitted', 'verified', ['documentVerified']],
  ['documents', 'submitted', 'rejected', ['documentRejected']],
  ['documents', 'verified', 'verified', []],
  ['documents', 'review_needed', 'submitted', []],
  ['documents', 'submitted', 'future_status', []],
  ['documents', null, 'verified', []],
  ['forms', null, 'assigned', ['formAssigned']],
  ['forms', 'submitted', 'accepted', ['formAccepted']],
  ['forms', 'submitted', 'returned', ['formReturned']],
  ['forms', 'assigned', 'draft', []],
  ['forms', 'draft', 'submitted', []],
  ['assignments', null, 'proposed', ['assignmentAdded']],
  ['assignments', null, 'completed', []],
  ['assignments', 'proposed', 'confirmed', ['assignmentChanged']],
  ['assignments', 'confirmed', null, ['assignmentChanged']],
  ['assignments', 'completed', null, []],
])('%s: from %s to %s gives %j', (name, previousStatus, status, expected) => {
  expect(detectKinds(name, withStatus(previousStatus), withStatus(status))).toEqual(expected);
});

test.each([
  ['plannedJoin', ['assignmentChanged']],
  ['travelLegs', ['assignmentChanged']],
  ['updates', ['assignmentChanged']],
  ['readinessItems', []],
])('a change to an assignment’s %s gives %j', (field, expected) => {
  expect(detectKinds('assignments', withStatus('joining'), withStatus('joining', { [field]: 'new' }))).toEqual(
    expected,
  );
});

test.each([
  [{ phone: '1' }, null, ['profileReviewed']],
  [null, { phone: '1' }, []],
])('pendingChanges from %j to %j gives %j', (previousChanges, pendingChanges, expected) => {
  expect(detectKinds('profile', { pendingChanges: previousChanges }, { pendingChanges })).toEqual(expected);
});

describe('notices', () => {
  const createNotice = (day, isUnread = true) => ({ id: day, publishedAt: `2027-01-${day}T00:00:00Z`, isUnread });
  const previous = { results: [createNotice('10')], next: 'cursor' };

  test.each([
    ['a newer unread notice', createNotice('11'), ['noticePublished']],
    ['a notice already read on another phone', createNotice('11', false), []],
    ['an older notice that enters the loaded pages', createNotice('09'), []],
  ])('%s', (_name, notice, expected) => {
    expect(detectKinds('notices', previous, { results: [...previous.results, notice] })).toEqual(expected);
  });
});
