import { getCalendars, getLocales, Weekday } from 'expo-localization';
import LANGUAGES from '../constants/languages.json';

export const FALLBACK_LANGUAGE = 'en';

export function getDirection(language) {
  return LANGUAGES[language].isRtl ? 'rtl' : 'ltr';
}

/** Combines `chosenLanguage` with the phone's regional settings. Null follows the phone. */
export function resolveLocale(chosenLanguage) {
  const phoneLocales = getLocales();
  const [{ firstWeekday, uses24hourClock }] = getCalendars();
  const language =
    chosenLanguage ??
    phoneLocales.find(({ languageCode }) => languageCode in LANGUAGES)?.languageCode ??
    FALLBACK_LANGUAGE;
  const regionalLocale = phoneLocales.find(({ languageCode }) => languageCode === language);

  return {
    language,
    languageTag: (regionalLocale ?? LANGUAGES[language]).languageTag,
    direction: getDirection(language),
    regionCode: phoneLocales[0].regionCode,
    decimalSeparator: phoneLocales[0].decimalSeparator,
    // expo-localization numbers Sunday 1; Date, date-fns and the picker number it 0.
    firstWeekday: (firstWeekday ?? Weekday.MONDAY) - 1,
    is24Hour: uses24hourClock,
  };
}
