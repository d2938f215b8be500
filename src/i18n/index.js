// Hermes has no Intl.PluralRules, and i18next reads it during initialization.
import 'intl-pluralrules';

import i18next, { changeLanguage, use as addPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { formatNumber, isolateText, setFormatLocale } from './format';
import { FALLBACK_LANGUAGE } from './locale';
import { TRANSLATION_LOADERS } from './translations';

/** Formats every placeholder, so that translations need no format specifiers. */
const placeholderFormatter = {
  type: 'formatter',
  init() {},
  format(value) {
    if (typeof value === 'number') {
      return formatNumber(value);
    }
    return typeof value === 'string' ? isolateText(value) : value;
  },
};

addPlugin(initReactI18next)
  .use(placeholderFormatter)
  .init({
    lng: FALLBACK_LANGUAGE,
    fallbackLng: FALLBACK_LANGUAGE,
    resources: { [FALLBACK_LANGUAGE]: { translation: TRANSLATION_LOADERS[FALLBACK_LANGUAGE]() } },
    initAsync: false,
    interpolation: { escapeValue: false, alwaysFormat: true },
  });

/** Switches all text and formatting to `locale`, loading its language on first use. */
export function applyLocale(locale) {
  const { language } = locale;
  if (!i18next.hasResourceBundle(language, 'translation')) {
    i18next.addResourceBundle(language, 'translation', TRANSLATION_LOADERS[language]());
  }
  setFormatLocale(locale);
  changeLanguage(language);
}
