import { encodeSignatureImage, isSignatureTooLarge, MAX_SIGNATURE_BYTES } from './signatures';

test('bytes are encoded as a PNG data URL', () => {
  expect(encodeSignatureImage(Uint8Array.of(0x89, 0x50, 0x4e, 0x47).buffer)).toBe('data:image/png;base64,iVBORw==');
});

test.each([
  [MAX_SIGNATURE_BYTES, false],
  [MAX_SIGNATURE_BYTES + 1, true],
])('an image of %i bytes has isTooLarge=%s', (byteCount, expected) => {
  expect(isSignatureTooLarge(encodeSignatureImage(new ArrayBuffer(byteCount)))).toBe(expected);
});
