/** Code points of the digit zero: Arabic-Indic, Persian, Devanagari and full-width. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0xff10];
const DECIMAL_SEPARATORS = /[,٫،，．。]/g;
const DIRECTION_MARKS = /[\u061c\u200e\u200f]/g;
const DECIMAL_PATTERN = /^(\d+(\.\d{0,2})?|\.\d{1,2})$/;

function toAsciiDigit(character) {
  const codePoint = character.codePointAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Converts the digits of any supported keyboard to ASCII and removes direction marks. */
export function normalizeDigits(text) {
  return Array.from(text.replace(DIRECTION_MARKS, ''), toAsciiDigit).join('');
}

/**
 * Parses a typed non-negative number, or returns null. A third decimal is rejected, because
 * `1,000` is ambiguous.
 */
export function parseDecimal(text) {
  const normalizedText = normalizeDigits(text).replace(DECIMAL_SEPARATORS, '.').trim();
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : null;
}
