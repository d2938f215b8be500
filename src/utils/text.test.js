import { normalizeText } from './text';

test.each([
  ['Latin case and accents', 'Crème Brûlée', 'creme brulee'],
  ['decomposed accents', 'Cre\u0300me', 'creme'],
  ['Cyrillic case', 'Творог', 'творог'],
  ['Cyrillic ё', 'Сёмга', 'семга'],
  ['Turkish dotted and dotless i', 'İç Fındık', 'ic findik'],
  ['German ß', 'Eiweiß', 'eiweiss'],
  ['Polish ł', 'Łosoś', 'losos'],
  ['ø and æ', 'Knækbrød', 'knaekbrod'],
  ['œ', 'Œuf', 'oeuf'],
  ['Arabic vowel marks', 'بَيْض', 'بيض'],
  ['Arabic elongation', 'بيـــض', 'بيض'],
  ['Arabic alef forms', 'أإآٱ', 'اااا'],
  ['Arabic teh marbuta', 'جبنة', 'جبنه'],
  ['Arabic alef maksura', 'مشوى', 'مشوي'],
  ['full-width forms', 'Ｓｋｙｒ５', 'skyr5'],
  ['half-width katakana', 'ﾁｰｽﾞ', 'チーズ'],
  ['hiragana', 'たまご', 'タマゴ'],
])('normalizes %s', (_, text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

test.each([
  ['Devanagari vowel signs', 'मूंगफली'],
  ['Hangul syllables', '닭가슴살'],
  ['kana voicing', 'ハバパ'],
  ['Han ideographs', '鸡蛋'],
])('preserves %s', (_, text) => {
  expect(normalizeText(text)).toBe(text);
});
