import {
  convertFieldErrors,
  convertInputToValues,
  convertValuesToInput,
  countAnswers,
  isAnswered,
  isFieldRequired,
} from './formValues';

const buildValues = (fields, answers) => convertInputToValues(fields, { answers });

test.each([
  [false, true],
  ['0', true],
  [null, false],
  [' \n', false],
])('value=%j has isAnswered=%s', (value, expected) => {
  expect(isAnswered(value)).toBe(expected);
});

test.each([
  [false, true],
  [true, false],
  [undefined, false],
])('a field required after "No" has, with answer=%s, isRequired=%s', (answer, expected) => {
  const fields = [{ key: 'is_fit' }, { key: 'reason', requiredIf: { key: 'is_fit', equals: false } }];
  expect(isFieldRequired(fields[1], fields, buildValues(fields, { is_fit: answer }))).toBe(expected);
});

test('a text condition ignores surrounding spaces, as the server does', () => {
  const fields = [{ key: 'bank' }, { key: 'name', requiredIf: { key: 'bank', equals: 'Other' } }];
  expect(isFieldRequired(fields[1], fields, buildValues(fields, { bank: 'Other ' }))).toBe(true);
});

test('keys that have a meaning in JavaScript survive a round trip', () => {
  const fields = ['0', 'constructor', 'prototype', 'toString'].map((key) => ({ key }));
  const json = '{"0":"a","constructor":false,"prototype":"b"}';
  expect(JSON.stringify(convertValuesToInput(fields, buildValues(fields, JSON.parse(json))).answers)).toBe(json);
});

test.each([
  [{ type: 'text' }, true],
  [{ type: 'text' }, 'data:image/png;base64,AAAA'],
  [{ type: 'bool' }, 'Yes'],
  [{ type: 'date' }, 'Last March'],
  [{ type: 'choice', options: ['Halal'] }, 'Vegan'],
  [{ type: 'signature' }, false],
])('a field replaced by %j omits answer=%j', (field, answer) => {
  expect(buildValues([{ key: 'a', ...field }], { a: answer }).field0).toBeNull();
});

test('progress counts the attestation and name, and no unanswered optional field', () => {
  const fields = [{ key: 'a', required: true }, { key: 'b', required: true }, { key: 'c' }];
  const counts = countAnswers({ kind: 'declaration', template: { fields } }, buildValues(fields, { a: false }));
  expect(counts).toEqual({ answeredCount: 1, totalCount: 4 });
});

test('the server’s error paths map to field names', () => {
  const errors = { signerName: { code: 'required' }, 'answers.b': { code: 'max_length' } };
  expect(convertFieldErrors([{ key: 'a' }, { key: 'b' }], errors)).toEqual([
    { name: 'field1', code: 'max_length' },
    { name: 'signerName', code: 'required' },
  ]);
});
