import { applyLocale } from '../../src/i18n';
import { getDirection } from '../../src/i18n/locale';

/** Switches text and formatting to `languageTag`. A null `is24Hour` follows the language. */
export function applyLanguageTag(languageTag, is24Hour = null) {
  const [language] = languageTag.split('-');
  applyLocale({ language, languageTag, is24Hour, direction: getDirection(language) });
}

/** Replaces no-break spaces, whose use varies between ICU versions, with plain ones. */
export function normalizeSpaces(text) {
  return text.replace(/\s/g, ' ');
}
