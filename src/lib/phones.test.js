import { buildEmailUrl, buildPhoneUrl, isValidPhone, normalizePhone } from './phones';

test.each(['0812-3456-7890', '+62 812 3456 7890', '(+63) 917 123 4567', '0812.3456.7890', '12345'])(
  '%s is a valid phone number',
  (phone) => {
    expect(isValidPhone(phone)).toBe(true);
  },
);

test.each(['1234', '1'.repeat(19), 'ask my wife', '0812 3456 / 0813 4567', '62+812345'])(
  '%s is not a valid phone number',
  (phone) => {
    expect(isValidPhone(phone)).toBe(false);
  },
);

test.each([
  ['a pasted contact', '\u202a+62\u00a0812\u20113456\u202c ', '+62 812-3456'],
  ['full-width digits', '＋６２ ８１２', '+62 812'],
  ['Arabic-Indic digits', '٠٨١٢٩', '08129'],
])('%s is normalised to ASCII', (_description, phone, expectedPhone) => {
  expect(normalizePhone(phone)).toBe(expectedPhone);
});

test.each([
  ['(+63) 917 123 4567', 'tel:+639171234567'],
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
  ['+62 21 555 0100 ext. 12', 'tel:+62215550100'],
  ['021 555 0100 / 021 555 0101', 'tel:0215550100'],
])('%s dials %s', (phone, expectedUrl) => {
  expect(buildPhoneUrl(phone)).toBe(expectedUrl);
});

test('an e-mail address cannot add fields to the message', () => {
  expect(buildEmailUrl('crew?subject=x@example.com')).toBe('mailto:crew%3Fsubject%3Dx@example.com');
});
