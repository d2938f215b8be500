import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import LANGUAGES from '../constants/languages.json';
import { LEGAL_PAGES } from '../data/legalPages';
import { REFERENCES } from '../data/references';
import STAPLE_FOODS from '../data/stapleFoods.json';
import { TRANSLATION_LOADERS } from './translations';

const SOURCE_DIRECTORY = path.join(__dirname, '..');
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
/** Arabic expresses these counts by the form of the noun, without a numeral. */
const ARABIC_IMPLICIT_COUNT_SUFFIX = /_(zero|one|two)$/;
/** Captures the string or template literal that is the first argument of `t`. */
const TRANSLATION_CALL = /\bt\(\s*(['`])(.+?)\1/g;

/** Returns the texts of `tree` by dotted key. */
function flattenTexts(tree, prefix = '') {
  const parts = Object.entries(tree).map(([key, value]) =>
    typeof value === 'string' ? { [prefix + key]: value } : flattenTexts(value, `${prefix}${key}.`),
  );
  return Object.assign({}, ...parts);
}

function subtractKeys(keys, excludedKeys) {
  return keys.filter((key) => !excludedKeys.includes(key));
}

function listPlaceholders(text) {
  return [...new Set(text.match(/{+[^{}]*}*|}+/g))].sort();
}

const ENGLISH_TEXTS = flattenTexts(TRANSLATION_LOADERS.en());
const BASE_KEYS = [
  ...new Set(Object.keys(ENGLISH_TEXTS).map((key) => key.replace(PLURAL_SUFFIX, ''))),
];

test('the app has 16 languages', () => {
  expect(Object.keys(LANGUAGES).join(' ')).toBe('en es pt fr de it nl sv pl ru tr ar hi ja ko zh');
});

describe.each(Object.keys(LANGUAGES))('%s', (language) => {
  const texts = flattenTexts(TRANSLATION_LOADERS[language]());
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const expectedKeys = BASE_KEYS.flatMap((key) =>
    key in ENGLISH_TEXTS ? [key] : pluralCategories.map((category) => `${key}_${category}`),
  );

  function hasEnglishPlaceholders(key) {
    const isCountImplicit = language === 'ar' && ARABIC_IMPLICIT_COUNT_SUFFIX.test(key);
    const text = isCountImplicit ? `{{count}} ${texts[key]}` : texts[key];
    const englishText = ENGLISH_TEXTS[key.replace(PLURAL_SUFFIX, '_other')];
    return listPlaceholders(text).join() === listPlaceholders(englishText).join();
  }

  test('has a text for every key and plural form', () => {
    expect(expectedKeys.filter((key) => !texts[key])).toEqual([]);
  });

  test('has no extra key', () => {
    expect(subtractKeys(Object.keys(texts), expectedKeys)).toEqual([]);
  });

  test('has the placeholders of the English texts', () => {
    expect(expectedKeys.filter((key) => key in texts && !hasEnglishPlaceholders(key))).toEqual([]);
  });
});

describe('en.json and the source code', () => {
  const usedKeys = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((fileName) => /(?<!\.test)\.jsx?$/.test(fileName))
    .map((fileName) => readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'))
    .flatMap((source) => Array.from(source.matchAll(TRANSLATION_CALL), (match) => match[2]));

  /** Each `${…}` of a template literal matches one segment of a key. */
  function createKeyPattern(usedKey) {
    return new RegExp(`^${usedKey.replace(/\$\{.*?\}/g, '\\w+').replaceAll('.', '\\.')}$`);
  }

  test('every key that the code uses exists', () => {
    const missingKeys = usedKeys.filter((usedKey) => {
      const pattern = createKeyPattern(usedKey);
      return !BASE_KEYS.some((key) => pattern.test(key));
    });

    expect(missingKeys).toEqual([]);
  });

  test('every key is used', () => {
    const patterns = usedKeys.map(createKeyPattern);
    const appConfig = readFileSync(path.join(SOURCE_DIRECTORY, '../app.config.js'), 'utf8');

    const unusedKeys = BASE_KEYS.filter(
      (key) => !appConfig.includes(key) && !patterns.some((pattern) => pattern.test(key)),
    );

    expect(unusedKeys).toEqual([]);
  });
});

test.each([
  ['staples', STAPLE_FOODS.map(({ key }) => key)],
  ['servings', STAPLE_FOODS.map(({ servingKey }) => servingKey)],
  ['sources.items', REFERENCES.map(({ key }) => key)],
  ...Object.entries(LEGAL_PAGES).map(([page, { sections }]) => [
    `legal.${page}`,
    ['title', ...sections],
  ]),
])('the keys under %s match the bundled data', (parentKey, expectedKeys) => {
  const prefix = `${parentKey}.`;
  const childKeys = BASE_KEYS.filter((key) => key.startsWith(prefix)).map(
    (key) => key.slice(prefix.length).split('.')[0],
  );

  expect(new Set(childKeys)).toEqual(new Set(expectedKeys));
});
