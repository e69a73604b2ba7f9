// Input is what the API takes: { answers, signerName, attested }. Values are react-hook-form's, where an answer is
// named by its field's index, because that library gives keys such as "0" or "constructor" a meaning of their own.
import { isSignatureImage } from './signatures';

const DATE_PATTERN = /^\d{4}-\d\d-\d\d$/;

export function getFieldName(fieldIndex) {
  return `field${fieldIndex}`;
}

/** false is an answer; null and blank text are not. */
export function isAnswered(value) {
  return typeof value === 'string' ? value.trim() !== '' : value !== null && value !== undefined;
}

function trimAnswer(value) {
  return typeof value === 'string' ? value.trim() : value;
}

function isAnswerCompatible({ type, options }, answer) {
  switch (type) {
    case 'bool':
      return typeof answer === 'boolean';
    case 'choice':
      return options.includes(answer);
    case 'date':
      return DATE_PATTERN.test(answer);
    case 'text':
      return typeof answer === 'string' && !isSignatureImage(answer);
    case 'signature':
      return typeof answer === 'string';
    default:
      return answer !== undefined;
  }
}

/** Omits an answer that no longer suits its field: the office can replace the template under unsent input. */
export function convertInputToValues(fields, { answers, signerName, attested }) {
  const answersByKey = new Map(Object.entries(answers));
  const getValue = (field) => {
    const answer = answersByKey.get(field.key);
    return isAnswerCompatible(field, answer) ? answer : null;
  };
  return {
    ...Object.fromEntries(fields.map((field, index) => [getFieldName(index), getValue(field)])),
    signerName: signerName ?? '',
    attested: Boolean(attested),
  };
}

export function convertValuesToInput(fields, values) {
  const entries = fields.map(({ key }, index) => [key, trimAnswer(values[getFieldName(index)])]);
  return {
    answers: Object.fromEntries(entries.filter(([, value]) => isAnswered(value))),
    signerName: values.signerName.trim(),
    attested: values.attested,
  };
}

export function isFieldRequired(field, fields, values) {
  if (field.required || !field.requiredIf) {
    return Boolean(field.required);
  }
  const otherIndex = fields.findIndex(({ key }) => key === field.requiredIf.key);
  return trimAnswer(values[getFieldName(otherIndex)]) === field.requiredIf.equals;
}

/** Counts what Submit needs and any optional answers given, so the counts are equal exactly when the form is complete. */
export function countAnswers({ template: { fields }, kind }, values) {
  const answerStates = fields.flatMap((field, index) => {
    const hasAnswer = isAnswered(values[getFieldName(index)]);
    return hasAnswer || isFieldRequired(field, fields, values) ? [hasAnswer] : [];
  });
  if (kind === 'declaration') {
    answerStates.push(values.attested, isAnswered(values.signerName));
  }
  return { answeredCount: answerStates.filter(Boolean).length, totalCount: answerStates.length };
}

/** Takes the fields of a refusal, keyed by path. Returns [{ name, code }] in the order of the screen. */
export function convertFieldErrors(fields, errorsByPath = {}) {
  const namesAndPaths = [
    ...fields.map(({ key }, index) => [getFieldName(index), `answers.${key}`]),
    ['attested', 'attested'],
    ['signerName', 'signerName'],
  ];
  return namesAndPaths.flatMap(([name, path]) => (errorsByPath[path] ? [{ name, code: errorsByPath[path].code }] : []));
}
