import { applyLanguageTag, normalizeSpaces } from '../../tests/support/locale';
import LANGUAGES from '../constants/languages.json';
import { parseDecimal } from '../utils/decimal';
import {
  formatDate,
  formatGrams,
  formatInputNumber,
  formatNumber,
  formatPercent,
  formatPeriod,
  formatRelativeDate,
  formatTime,
  formatWeekday,
  isolateText,
} from './format';

const LANGUAGE_TAGS = Object.values(LANGUAGES).map(({ languageTag }) => languageTag);

beforeEach(() => applyLanguageTag('en-US'));

test.each([
  ['en', 1250.5, 'decimal', '1,250.5'],
  ['de', 1250.5, 'decimal', '1.250,5'],
  ['ar-EG', 25.5, 'decimal', '٢٥٫٥'],
  ['en', 0.4536, 'decimal', '0.4536'],
  ['en', 10, 'density', '10.0'],
])('in %s, %d in the %s style is %s', (languageTag, value, style, expected) => {
  applyLanguageTag(languageTag);

  expect(formatNumber(value, style)).toBe(expected);
});

test.each([
  ['en', 144, '144 g'],
  ['en', 12.55, '12.6 g'],
  ['de', 25.5, '25,5 g'],
  ['de-CH', 25.5, '25.5 g'],
  ['ru', 25.5, '25,5 г'],
])('in %s, %d grams is %s', (languageTag, value, expected) => {
  applyLanguageTag(languageTag);

  expect(normalizeSpaces(formatGrams(value))).toBe(expected);
});

test.each([
  ['en', '57%'],
  ['de', '57 %'],
  ['tr', '%57'],
])('in %s, 57 percent is %s', (languageTag, expected) => {
  applyLanguageTag(languageTag);

  expect(normalizeSpaces(formatPercent(57))).toBe(expected);
});

test.each([...LANGUAGE_TAGS, 'ar-EG'])('in %s, an input number parses back', (languageTag) => {
  const values = [0, 0.1, 25.5, 144, 1250.25];
  applyLanguageTag(languageTag);

  expect(values.map(formatInputNumber).map(parseDecimal)).toEqual(values);
});

test('a missing input number is an empty field', () => {
  expect(formatInputNumber(null)).toBe('');
});

test.each([
  ['en-US', 'full', 'Tuesday, February 29'],
  ['de', 'full', 'Dienstag, 29. Februar'],
  ['en-GB', 'medium', '29 Feb 2028'],
  ['ja', 'monthYear', '2028年2月'],
  ['ar-SA-u-ca-islamic', 'monthYear', 'فبراير ٢٠٢٨'],
])('in %s, 2028-02-29 in the %s style is %s', (languageTag, style, expected) => {
  applyLanguageTag(languageTag);

  expect(formatDate('2028-02-29', style)).toBe(expected);
});

test.each([
  ['en', 'Thu'],
  ['ar', 'خ'],
])('in %s, Thursday is abbreviated to %s', (languageTag, expected) => {
  applyLanguageTag(languageTag);

  expect(formatWeekday('2027-01-21')).toBe(expected);
});

test.each([
  ['2027-01-21', '2027-01-21', 'Today'],
  ['2026-12-31', '2027-01-01', 'Yesterday'],
  ['2027-01-19', '2027-01-21', 'Jan 19'],
  ['2026-12-30', '2027-01-01', 'Dec 30, 2026'],
])('%s relative to %s is %s', (date, today, expected) => {
  expect(formatRelativeDate(date, today)).toBe(expected);
});

test.each([
  ['2027-01-15', 'Jan 15 – Jan 21'],
  ['2026-12-23', 'Dec 23 – Jan 21'],
  ['2026-01-22', 'Jan 22, 2026 – Jan 21, 2027'],
])('the period from %s to 2027-01-21 is %s', (startDate, expected) => {
  expect(formatPeriod({ startDate, endDate: '2027-01-21' })).toBe(expected);
});

test.each([
  ['en-US', null, '20:00', '8:00 PM'],
  ['de', null, '20:00', '20:00'],
  ['en-US', true, '00:05', '00:05'],
  ['en-GB', false, '00:05', '12:05 am'],
  ['en-GB', false, '12:05', '12:05 pm'],
])('in %s with is24Hour %p, %s is %s', (languageTag, is24Hour, time, expected) => {
  applyLanguageTag(languageTag, is24Hour);

  expect(normalizeSpaces(formatTime(time))).toBe(expected);
});

test('keeps the numbering system that the phone asks for', () => {
  applyLanguageTag('ar-EG-u-nu-latn');

  expect(formatNumber(25.5)).toBe('25.5');
});

test('text composed of isolates stays right-to-left when it is isolated again', () => {
  applyLanguageTag('ar');

  expect(isolateText('2 × \u2068Shake\u2069')).toBe('\u20672 × \u2068Shake\u2069\u2069');
});
