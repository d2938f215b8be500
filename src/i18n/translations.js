/** Metro evaluates a module on its first `require`, so an unused language is never loaded. */
export const TRANSLATION_LOADERS = {
  en: () => require('./locales/en.json'),
  es: () => require('./locales/es.json'),
  pt: () => require('./locales/pt.json'),
  fr: () => require('./locales/fr.json'),
  de: () => require('./locales/de.json'),
  it: () => require('./locales/it.json'),
  nl: () => require('./locales/nl.json'),
  sv: () => require('./locales/sv.json'),
  pl: () => require('./locales/pl.json'),
  ru: () => require('./locales/ru.json'),
  tr: () => require('./locales/tr.json'),
  ar: () => require('./locales/ar.json'),
  hi: () => require('./locales/hi.json'),
  ja: () => require('./locales/ja.json'),
  ko: () => require('./locales/ko.json'),
  zh: () => require('./locales/zh.json'),
};
