import { createI18n, resolveLanguage } from '.';

function flattenEntries(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenEntries(value, `${prefix}${key}.`),
  );
}

/** Maps each key, without its plural suffix, to its sorted placeholders. A plural need not show its count. */
function getPlaceholdersByKey(language) {
  const entries = flattenEntries(createI18n(language).getResourceBundle(language, 'translation'));
  return Object.fromEntries(
    entries
      .filter(([key]) => !/_(zero|one)$/.test(key))
      .map(([key, text]) => [key.replace(/_other$/, ''), [...new Set(text.match(/{{(?!count)\w+}}/g))].sort()]),
  );
}

test('both languages have the same keys and placeholders', () => {
  expect(getPlaceholdersByKey('id')).toEqual(getPlaceholdersByKey('en'));
});

test("placeholders inside a user's text stay text", () => {
  const title = '{{title}} $t(common.back) <b>';

  expect(createI18n('en').t('notices.readReceipt', { title })).toBe(`Read: ${title}`);
});

test.each([
  ['system', ['in'], 'id'],
  ['system', ['uk', 'id'], 'id'],
  ['system', ['uk'], 'en'],
  ['en', ['id'], 'en'],
])('setting %s with phone languages %j gives %s', (setting, phoneLanguageCodes, expectedLanguage) => {
  expect(resolveLanguage(setting, phoneLanguageCodes)).toBe(expectedLanguage);
});
