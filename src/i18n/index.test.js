import { t } from 'i18next';
import { applyLanguageTag, normalizeSpaces } from '../../tests/support/locale';
import ARABIC from './locales/ar.json';

test('only the active language and the fallback are loaded', () => {
  jest.isolateModules(() => {
    require('./index').applyLocale({ language: 'de', languageTag: 'de', is24Hour: null });

    expect(Object.keys(require('i18next').store.data)).toEqual(['en', 'de']);
  });
});

test.each(['{{x}}', '{{grams}}', '$t(a)', '$t(common.add)', '$& $1', "Ben & Jo's <b>"])(
  'the name %s stays text in a translation',
  (name) => {
    applyLanguageTag('en');

    expect(normalizeSpaces(t('entry.logItem', { name, grams: 30 }))).toBe(`Log ${name}, 30 g`);
  },
);

test('a name inside right-to-left text is directionally isolated', () => {
  applyLanguageTag('ar');

  expect(t('food.logNamed', { name: 'Skyr 0%' })).toContain('\u2068Skyr 0%\u2069');
});

test.each([
  ['en', 1, '1 day'],
  ['en', 2, '2 days'],
  ['ru', 1, '1 день'],
  ['ru', 2, '2 дня'],
  ['ru', 5, '5 дней'],
  ['ru', 11, '11 дней'],
  ['ru', 21, '21 день'],
])('in %s, a day count of %d is %s', (languageTag, count, expected) => {
  applyLanguageTag(languageTag);

  expect(normalizeSpaces(t('progress.days', { count }))).toBe(expected);
});

test.each([
  [0, 'zero', '٠'],
  [1, 'one', '١'],
  [2, 'two', '٢'],
  [3, 'few', '٣'],
  [11, 'many', '١١'],
  [100, 'other', '١٠٠'],
])('in ar-EG, a day count of %d takes the plural form %s', (count, form, digits) => {
  applyLanguageTag('ar-EG');

  expect(t('progress.days', { count })).toBe(
    ARABIC.progress[`days_${form}`].replace('{{count}}', digits),
  );
});
