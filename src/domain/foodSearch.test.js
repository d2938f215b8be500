import { createFood } from './food';
import { buildSearchIndex, isOnlineQuery, searchIndex } from './foodSearch';

function searchNames(names, query) {
  const index = buildSearchIndex(names.map((name) => createFood({ name })));
  return searchIndex(index, query).map((food) => food.name);
}

describe('searchIndex', () => {
  test('ranks an exact name, a whole word, a word prefix and a substring in that order', () => {
    const names = ['Veggie burger', 'Eggplant', 'Noodles, egg', 'Egg', 'Tofu'];

    expect(searchNames(names, 'egg')).toEqual(['Egg', 'Noodles, egg', 'Eggplant', 'Veggie burger']);
  });

  test('keeps index order between matches of equal rank', () => {
    expect(searchNames(['Soy milk', 'Milk, whole', 'Oat milk'], 'milk')).toEqual([
      'Soy milk',
      'Milk, whole',
      'Oat milk',
    ]);
  });

  test('ranks a food by its worst-matching word', () => {
    expect(searchNames(['Fried eggplant', 'Egg, fried'], 'fried egg')).toEqual([
      'Egg, fried',
      'Fried eggplant',
    ]);
  });

  test('requires every word of the query', () => {
    expect(searchNames(['Salmon, raw', 'Salmon, cooked', 'Cod, raw'], 'raw salmon')).toEqual([
      'Salmon, raw',
    ]);
  });

  test('matches words across name and brand', () => {
    const index = buildSearchIndex([
      { name: 'Skyr', brand: 'Dairy Co' },
      { name: 'Skyr', brand: 'Acme' },
    ]);

    expect(searchIndex(index, 'acme skyr')).toEqual([{ name: 'Skyr', brand: 'Acme' }]);
  });

  test.each([
    ['creme', 'Crème fraîche'],
    ['творог', 'Творог 5%'],
    ['boiled eggs', 'Egg, boiled'],
    ['potatoes', 'Potato, boiled'],
    ['low fat', 'Yogurt, low-fat'],
    ['farmer’s', "Farmer's cheese"],
    ['(roti', 'Chapati (roti)'],
    ['ちーず', 'クリームチーズ'],
  ])('%s finds %s', (query, name) => {
    expect(searchNames(['Tofu', name], query)).toEqual([name]);
  });

  test.each([
    ['eggs', ['Egg noodles', 'Egg'], 'Egg'],
    ['Ei', ['Reis', 'Eiweiß', 'Ei, gekocht', 'Ei'], 'Ei'],
    ['яйцо', ['Яйцо варёное', 'Яйцо'], 'Яйцо'],
    ['卵', ['ゆで卵', '卵白', '卵'], '卵'],
  ])('%s finds the plain egg first', (query, names, expected) => {
    expect(searchNames(names, query)[0]).toBe(expected);
  });

  test('matches a singular form only as a whole word', () => {
    expect(searchNames(['Peanuts', 'Pea soup'], 'peas')).toEqual(['Pea soup']);
  });

  test.each(['', '  ', ', '])('returns nothing for the wordless query "%s"', (query) => {
    expect(searchNames(['Egg, boiled'], query)).toEqual([]);
  });

  test('returns at most 20 foods', () => {
    expect(searchNames(Array(25).fill('Egg salad'), 'egg')).toHaveLength(20);
  });

  test('ranks all matches before it applies the limit', () => {
    expect(searchNames([...Array(25).fill('Egg salad'), 'Egg'], 'egg')[0]).toBe('Egg');
  });
});

describe('isOnlineQuery', () => {
  test.each(['egg', 'сыр', '鸡蛋', 'ハム', 'さけ', '두부'])('accepts "%s"', (query) => {
    expect(isOnlineQuery(query)).toBe(true);
  });

  test.each(['', 'eg', ' eg ', 'a..', '卵', '닭', '🥚🥚'])('rejects "%s"', (query) => {
    expect(isOnlineQuery(query)).toBe(false);
  });
});
