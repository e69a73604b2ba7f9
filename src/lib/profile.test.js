import {
  getChangeStatus,
  getInitials,
  isAcceptablePhone,
  layerProfileEdits,
  nestProfileFields,
  selectChangedFields,
} from './profile';

const profile = {
  phone: '0811 111',
  address: 'Semarang',
  nextOfKin: { name: 'Dewi' },
  pendingChanges: { phone: '0822 222' },
};
const createItem = (status, edits) => ({ status, payload: { edits } });

test('flat edits become a partial request body', () => {
  expect(nestProfileFields({ address: '', nextOfKinName: 'Dewi', nextOfKinPhone: '12345' })).toEqual({
    address: '',
    nextOfKin: { name: 'Dewi', phone: '12345' },
  });
});

test('regrouped digits and surrounding spaces are no change', () => {
  expect(selectChangedFields({ phone: '0811-111', address: ' Semarang\n' }, profile)).toEqual({});
});

test('an emptied field is a change', () => {
  expect(selectChangedFields({ phone: ' ', address: 'Semarang' }, profile)).toEqual({ phone: '' });
});

test('a waiting edit overrides the pending value', () => {
  expect(layerProfileEdits(profile, [createItem('waiting', { phone: '0833 333' })]).proposedValues.phone).toBe(
    '0833 333',
  );
});

test('a refused edit is not a proposed value', () => {
  expect(layerProfileEdits(profile, [createItem('refused', { phone: '1' })]).proposedValues.phone).toBe('0822 222');
});

test.each([
  ['phone', 'pending'],
  ['address', 'waiting'],
  ['nextOfKinName', null],
])('the change status of %s is %s', (fieldName, expectedStatus) => {
  const layers = layerProfileEdits(profile, [createItem('waiting', { address: 'Solo' })]);

  expect(getChangeStatus(layers, [fieldName])).toBe(expectedStatus);
});

test('a phone that the office stored as free text does not block the form', () => {
  expect(isAcceptablePhone('via agent', 'via agent')).toBe(true);
});

test.each([
  ['Rizky Adi Pratama', 'RP'],
  [' suryanto ', 'S'],
  ['𠮷田 太郎', '𠮷太'],
])('the initials of %s are %s', (fullName, expectedInitials) => {
  expect(getInitials(fullName)).toBe(expectedInitials);
});
