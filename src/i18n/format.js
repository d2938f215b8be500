import { t } from 'i18next';
import { shiftDays, shiftMonths, toLocalDate } from '../utils/dates';
import { roundToTenth } from '../utils/rounding';

export const MISSING_VALUE = '–';

const RIGHT_TO_LEFT_ISOLATE = '\u2067';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
const NUMBER_STYLES = {
  decimal: { maximumFractionDigits: 4 },
  density: { minimumFractionDigits: 1, maximumFractionDigits: 1 },
  factor: { minimumFractionDigits: 1, maximumFractionDigits: 2 },
  input: { maximumFractionDigits: 2, useGrouping: false },
  percent: { style: 'percent' },
};
const DATE_STYLES = {
  full: { weekday: 'long', month: 'long', day: 'numeric' },
  abbreviated: { weekday: 'short', month: 'short', day: 'numeric' },
  medium: { year: 'numeric', month: 'short', day: 'numeric' },
  monthDay: { month: 'short', day: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
  month: { month: 'short' },
  weekdayName: { weekday: 'long' },
  weekday: { weekday: 'short' },
  weekdayInitial: { weekday: 'narrow' },
};
// A date without a daylight-saving change in any zone, for formatting a time of day.
const REFERENCE_DATE = '2001-01-15';

let activeLocale = { languageTag: 'en', is24Hour: null };
// Constructing an Intl formatter costs far more than using one.
const formatters = new Map();

export function setFormatLocale(locale) {
  activeLocale = locale;
  formatters.clear();
}

export function formatNumber(value, style = 'decimal') {
  return getFormatter(Intl.NumberFormat, style, NUMBER_STYLES[style]).format(value);
}

/** Returns `value` as editable text that `parseDecimal` accepts; null gives an empty field. */
export function formatInputNumber(value) {
  return value === null ? '' : formatNumber(value, 'input');
}

export function formatPercent(percent) {
  return formatNumber(percent / 100, 'percent');
}

/** `unit` is `g`, `ml`, `kg`, `lb` or `kcal`. */
export function formatQuantity(value, unit) {
  return t(`quantity.${unit}`, { value: roundToTenth(value) });
}

export function formatGrams(value) {
  return formatQuantity(value, 'g');
}

export function formatDate(dateKey, style) {
  return getFormatter(Intl.DateTimeFormat, style, DATE_STYLES[style]).format(toLocalDate(dateKey));
}

/** Returns the abbreviated weekday, or its initial in a language that has no abbreviation. */
export function formatWeekday(dateKey) {
  const weekday = formatDate(dateKey, 'weekday');
  return weekday === formatDate(dateKey, 'weekdayName')
    ? formatDate(dateKey, 'weekdayInitial')
    : weekday;
}

/** Formats `dateKey` in `style`, or with its year when that is not the year of `today`. */
export function formatDateInYear(dateKey, style, today) {
  return formatDate(dateKey, isSameYear(dateKey, today) ? style : 'medium');
}

export function formatRelativeDate(dateKey, today) {
  if (dateKey === today) {
    return t('common.today');
  }
  if (dateKey === shiftDays(today, -1)) {
    return t('common.yesterday');
  }
  return formatDateInYear(dateKey, 'monthDay', today);
}

/** Returns null for today, for which a null or undefined `dateKey` also stands. */
export function formatDateUnlessToday(dateKey, today) {
  return dateKey && dateKey !== today ? formatRelativeDate(dateKey, today) : null;
}

/** Names the years only for a period so long that its months would be ambiguous. */
export function formatPeriod({ startDate, endDate }) {
  const style = endDate < shiftMonths(startDate, 11) ? 'monthDay' : 'medium';
  return `${formatDate(startDate, style)} – ${formatDate(endDate, style)}`;
}

export function formatTime(timeKey) {
  const options = { hour: activeLocale.is24Hour ? '2-digit' : 'numeric', minute: '2-digit' };
  if (activeLocale.is24Hour !== null) {
    options.hourCycle = activeLocale.is24Hour ? 'h23' : 'h12';
  }
  const time = toLocalDate(REFERENCE_DATE, timeKey);
  return getFormatter(Intl.DateTimeFormat, 'time', options).format(time);
}

/** Keeps `text`, such as a Latin food name, from reordering right-to-left text around it. */
export function isolateText(text) {
  if (activeLocale.direction !== 'rtl') {
    return text;
  }
  // Direction detection skips nested isolates, so it would read composed text as left-to-right.
  const isolate = text.includes(FIRST_STRONG_ISOLATE)
    ? RIGHT_TO_LEFT_ISOLATE
    : FIRST_STRONG_ISOLATE;
  return isolate + text + POP_DIRECTIONAL_ISOLATE;
}

/** Joins independent facts into one line, leaving out empty ones. */
export function joinDetails(...details) {
  return joinTexts(details, ' · ');
}

/** Joins items with the language's list separator, leaving out empty ones. */
export function joinList(...items) {
  return joinTexts(items, t('common.listSeparator'));
}

export function joinTexts(texts, separator) {
  return texts.filter(Boolean).map(isolateText).join(separator);
}

function isSameYear(firstDateKey, secondDateKey) {
  return firstDateKey.slice(0, 4) === secondDateKey.slice(0, 4);
}

function getFormatter(Formatter, style, options) {
  if (!formatters.has(style)) {
    formatters.set(style, new Formatter(toGregorianTag(activeLocale.languageTag), options));
  }
  return formatters.get(style);
}

// Date keys are Gregorian, and Hermes on iOS honours a calendar only as an extension of the tag.
function toGregorianTag(languageTag) {
  const [baseTag] = languageTag.split('-u-');
  const [numberingSystem = ''] = languageTag.match(/-nu-\w+/) ?? [];
  return `${baseTag}-u-ca-gregory${numberingSystem}`;
}
