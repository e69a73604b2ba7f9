import { sanitizeFileName } from './fileNames';

test.each([
  ['Sea service - Олексій O’Neil.pdf', 'Sea service - Олексій O’Neil.pdf'],
  ['../../Visa C1/D #2.jpg', 'Visa C1 D 2.jpg'],
  ['???.pdf', 'file.pdf'],
  [`${'𠮷'.repeat(200)}.pdf`, `${'𠮷'.repeat(60)}.pdf`],
])('file name %# becomes one safe path segment', (fileName, expectedName) => {
  expect(sanitizeFileName(fileName)).toBe(expectedName);
});
