const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
/** The elongation stroke, vowel marks, and the hamza and madda that distinguish alef forms. */
const ARABIC_MARKS = /[\u0640\u064b-\u065f\u0670]/g;
const HIRAGANA = /[ぁ-ゖ]/g;
const KATAKANA_OFFSET = 0x60;

/** Letters that are typed interchangeably but have no Unicode decomposition. */
const LETTER_REPLACEMENTS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  ı: 'i',
  '\u0671': '\u0627', // Alef wasla to alef
  '\u0649': '\u064a', // Alef maksura to yeh
  '\u0629': '\u0647', // Teh marbuta to heh
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

function toKatakana(hiragana) {
  return String.fromCharCode(hiragana.charCodeAt(0) + KATAKANA_OFFSET);
}

/**
 * Returns a form of `text` for matching, without case, accents or width variants. The final NFC
 * step recomposes Hangul syllables and voiced kana.
 */
export function normalizeText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(ARABIC_MARKS, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter])
    .replace(HIRAGANA, toKatakana)
    .normalize('NFC');
}
