import { getLocales } from 'expo-localization';

import { getDeviceLanguage, i18n } from '.';
import { en } from './locales/en';
import { fr } from './locales/fr';

function flattenMessages(node, prefix = '') {
  if (typeof node === 'string') return [[prefix, node]];
  return Object.entries(node).flatMap(([key, child]) => flattenMessages(child, `${prefix}/${key}`));
}

function listKeys(messages) {
  return flattenMessages(messages)
    .map(([key]) => key)
    .sort();
}

function listPlaceholders(messages) {
  return flattenMessages(messages).flatMap(([key, text]) =>
    (text.match(/{{.+?}}/g) ?? []).map((placeholder) => `${key} ${placeholder}`),
  );
}

test('French and English have the same keys', () => {
  expect(listKeys(fr)).toEqual(listKeys(en));
});

test('French uses no placeholder that English lacks', () => {
  const englishPlaceholders = listPlaceholders(en);

  expect(listPlaceholders(fr).filter((name) => !englishPlaceholders.includes(name))).toEqual([]);
});

test('interpolates a value without HTML escaping', () => {
  expect(i18n.t('appliances:delete.title', { name: "<b>O'Neil</b>" })).toBe(
    "Delete “<b>O'Neil</b>”?",
  );
});

test.each([
  [['fr', 'en'], 'fr'],
  [['de', 'fr'], 'fr'],
  [['de'], 'en'],
])('a device set to %j uses %s', (languageCodes, expectedLanguage) => {
  getLocales.mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));

  expect(getDeviceLanguage()).toBe(expectedLanguage);
});
