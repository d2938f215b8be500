import { MAX_NAME_LENGTH } from '../constants/ranges';

/** Returns the trimmed name, or null when `text` is blank. */
export function parseName(text) {
  return text.trim() || null;
}

/** Counts code points, as SQLite's `length` does. */
export function isNameLengthValid(text) {
  return Array.from(text.trim()).length <= MAX_NAME_LENGTH;
}
