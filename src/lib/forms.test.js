import {
  applyFormReply,
  applyFormWrites,
  findStaleDraftNames,
  getFormDisplayStatus,
  groupForms,
  isFormOpen,
  isFormOverdue,
  isFormReturned,
} from './forms';

const form = { id: 'a', status: 'assigned', revision: 1, dueDate: '2027-01-10', answers: {}, staffComment: null };

function buildItem(type, status, revision = 1) {
  return { type, status, payload: { formId: 'a', revision, answers: { size: 'L' }, attested: true } };
}

test.each([
  ['assigned', '2027-01-10', false],
  ['assigned', '2027-01-11', true],
  ['submitted', '2027-01-11', false],
])('a form with status=%s due on 2027-01-10 has on %s isOverdue=%s', (status, today, expected) => {
  expect(isFormOverdue({ ...form, status }, today)).toBe(expected);
});

test('an unknown status is locked', () => {
  expect(isFormOpen({ ...form, status: 'archived' })).toBe(false);
});

test('a returned form stays returned through a draft', () => {
  expect(isFormReturned({ ...form, status: 'draft', staffComment: 'Use EU sizes.' })).toBe(true);
});

test('a waiting submission locks the form', () => {
  const result = applyFormWrites(form, [buildItem('submitForm', 'waiting')]);
  expect([isFormOpen(result), getFormDisplayStatus(result), result.answers]).toEqual([false, 'waiting', { size: 'L' }]);
});

test('a draft of an earlier revision does not change a returned form', () => {
  const returnedForm = { ...form, status: 'returned', revision: 3 };
  expect(applyFormWrites(returnedForm, [buildItem('saveFormDraft', 'waiting')]).answers).toEqual({});
});

test('a refused submission does not change a submitted form', () => {
  const result = applyFormWrites({ ...form, status: 'submitted', revision: 2 }, [buildItem('submitForm', 'refused')]);
  expect([result.status, result.answers]).toEqual(['submitted', {}]);
});

test('a submission refused as stale keeps its answers, and needs a new attestation', () => {
  const result = applyFormWrites({ ...form, status: 'returned', revision: 3 }, [buildItem('submitForm', 'refused')]);
  expect(result).toMatchObject({ answers: { size: 'L' }, attested: false });
});

test('a replayed reply does not undo a later decision', () => {
  const acceptedForm = { ...form, status: 'accepted', revision: 2 };
  expect(applyFormReply([acceptedForm], { ...acceptedForm, status: 'submitted' }, { revision: 1 })).toEqual([
    acceptedForm,
  ]);
});

test('only drafts of deleted forms and earlier revisions are stale', () => {
  const drafts = { 'form-a': { revision: 1 }, 'form-b': { revision: 1 }, 'form-c': { revision: 1 }, profile: {} };
  expect(findStaleDraftNames(drafts, [form, { id: 'b', revision: 2 }])).toEqual(['form-b', 'form-c']);
});

test('sent forms are listed latest first', () => {
  const earlier = { ...form, status: 'accepted', submittedAt: '2027-01-03T00:00:00Z' };
  const later = { ...form, status: 'submitted', submittedAt: null, signedAt: '2027-01-08T00:00:00Z' };
  expect(groupForms([earlier, form, later])).toEqual({ openForms: [form], sentForms: [later, earlier] });
});
