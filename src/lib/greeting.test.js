import { getGreetingName } from './greeting';

test.each([
  [' Rizky  Pratama', 'Rizky'],
  ['Sukarno', 'Sukarno'],
  ['Capt. M. Rizky Pratama', 'Rizky'],
  ['', ''],
])('the greeting name of %j is %j', (fullName, expectedName) => {
  expect(getGreetingName(fullName)).toBe(expectedName);
});
