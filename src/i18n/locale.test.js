import { getLocales } from 'expo-localization';
import { configurePhone } from '../../tests/support/phone';
import { resolveLocale } from './locale';

test.each([
  ['de-AT', null, { language: 'de', languageTag: 'de-AT', direction: 'ltr' }],
  ['ar-EG', null, { language: 'ar', languageTag: 'ar-EG', direction: 'rtl' }],
  ['he-IL', null, { language: 'en', languageTag: 'en', direction: 'ltr' }],
  ['de-AT', 'de', { language: 'de', languageTag: 'de-AT', direction: 'ltr' }],
  ['ar-EG', 'pt', { language: 'pt', languageTag: 'pt-BR', direction: 'ltr' }],
  ['en-US', 'ar', { language: 'ar', languageTag: 'ar', direction: 'rtl' }],
])('a phone in %s with the chosen language %p gives %j', (languageTag, language, expected) => {
  configurePhone({ languageTag });

  expect(resolveLocale(language)).toMatchObject(expected);
});

test('the first supported language of the phone is used', () => {
  configurePhone();
  getLocales.mockReturnValue([
    { languageTag: 'fi-FI', languageCode: 'fi' },
    { languageTag: 'sv-FI', languageCode: 'sv' },
    { languageTag: 'en-FI', languageCode: 'en' },
  ]);

  expect(resolveLocale(null)).toMatchObject({ language: 'sv', languageTag: 'sv-FI' });
});

test('regional settings follow the phone in any chosen language', () => {
  configurePhone({ languageTag: 'en-US', decimalSeparator: '.', uses24hourClock: false });

  expect(resolveLocale('de')).toMatchObject({
    regionCode: 'US',
    decimalSeparator: '.',
    is24Hour: false,
  });
});

test.each([
  ['Sunday', 0, 1],
  ['Monday', 1, 2],
  ['Saturday', 6, 7],
  ['unknown', 1, null],
])('a first weekday that is %s has the index %d', (_, expected, firstWeekday) => {
  configurePhone({ firstWeekday });

  expect(resolveLocale(null).firstWeekday).toBe(expected);
});
