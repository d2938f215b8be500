import { normalizeText } from '../utils/text';

const MAX_RESULT_COUNT = 20;
const MIN_ONLINE_QUERY_LENGTH = 3;
const MIN_ONLINE_CJK_QUERY_LENGTH = 2;

/** Kana, Han ideographs and Hangul syllables. */
const CJK_CHARACTER = /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7a3]/;
const WORD_SEPARATORS = /[\s,.;:!?&+*/()[\]"'‘’“”„«»「」、。・،–—-]+/g;
const PLURAL_SUFFIXES = ['s', 'es'];

/** A lower rank is listed first. */
const RANK = { exactName: 0, wholeWord: 1, wordPrefix: 2, substring: 3, noMatch: 4 };

/** Returns the normalized words of `text`, separated by single spaces. */
function normalizeWords(text) {
  return normalizeText(text).replace(WORD_SEPARATORS, ' ').trim();
}

/** Returns `text` and its possible singular forms, so that `eggs` finds `egg`. */
function listWordForms(text) {
  const suffixes = PLURAL_SUFFIXES.filter((suffix) => text.endsWith(suffix) && text !== suffix);
  return [text, ...suffixes.map((suffix) => text.slice(0, -suffix.length))];
}

function createTerm(word) {
  return {
    wholeWords: listWordForms(word).map((form) => ` ${form} `),
    wordPrefix: ` ${word}`,
    substring: word,
  };
}

function rankTerm(text, { wholeWords, wordPrefix, substring }) {
  if (wholeWords.some((wholeWord) => text.includes(wholeWord))) {
    return RANK.wholeWord;
  }
  if (text.includes(wordPrefix)) {
    return RANK.wordPrefix;
  }
  return text.includes(substring) ? RANK.substring : RANK.noMatch;
}

/** Unless its name matches exactly, an index item has the rank of its worst-matching term. */
function rankIndexItem({ name, text }, exactNames, terms) {
  if (exactNames.includes(name)) {
    return RANK.exactName;
  }
  return Math.max(...terms.map((term) => rankTerm(text, term)));
}

/** `foods` are in priority order, which breaks ties between matches of equal rank. */
export function buildSearchIndex(foods) {
  return foods.map((food) => {
    const name = normalizeWords(food.name);
    const details = [food.brand, food.keywords].join(' ').trim();
    // With a space on both sides of each word, `includes` can test for word boundaries.
    const text = details ? ` ${name} ${normalizeWords(details)} ` : ` ${name} `;
    return { food, name, text };
  });
}

/**
 * Returns the foods whose name, brand or keywords contain every word of `query`, best match first.
 */
export function searchIndex(index, query) {
  const normalizedQuery = normalizeWords(query);
  if (normalizedQuery === '') {
    return [];
  }
  const exactNames = listWordForms(normalizedQuery);
  const terms = normalizedQuery.split(' ').map(createTerm);
  return index
    .map((item) => ({ food: item.food, rank: rankIndexItem(item, exactNames, terms) }))
    .filter(({ rank }) => rank !== RANK.noMatch)
    .sort((first, second) => first.rank - second.rank)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ food }) => food);
}

export function isOnlineQuery(query) {
  const text = normalizeWords(query);
  const minLength = CJK_CHARACTER.test(text)
    ? MIN_ONLINE_CJK_QUERY_LENGTH
    : MIN_ONLINE_QUERY_LENGTH;
  return Array.from(text).length >= minLength;
}
