import { buildFood } from '../../tests/support/builders';
import { applyLanguageTag, normalizeSpaces } from '../../tests/support/locale';
import { buildSearchIndex, searchIndex } from '../domain/foodSearch';
import { listStapleFoods } from '../domain/staples';
import { describeFoodOrigin, describeProtein, describeServing, localizeFood } from './foods';

beforeEach(() => applyLanguageTag('en'));

test.each([
  ['translates a staple that was saved in another language', 'egg', 'Egg'],
  ['keeps the name of a food that is not a staple', null, 'Ei'],
  ['keeps the stored name of an unknown staple', 'removedStaple', 'Ei'],
])('localizeFood %s', (_, stapleKey, expected) => {
  expect(localizeFood(buildFood({ name: 'Ei', stapleKey })).name).toBe(expected);
});

test.each([
  ['en', 'egg'],
  ['es', 'huevo'],
  ['pt', 'ovo'],
  ['fr', 'oeuf'],
  ['de', 'Ei'],
  ['de', 'Eier'],
  ['it', 'uova'],
  ['ru', 'яйца'],
  ['ja', 'たまご'],
  ['it', 'uovo'],
  ['nl', 'ei'],
  ['sv', 'ägg'],
  ['pl', 'jajko'],
  ['ru', 'яйцо'],
  ['tr', 'yumurta'],
  ['ar', 'بيض'],
  ['hi', 'अंडा'],
  ['ja', '卵'],
  ['ko', '달걀'],
  ['ko', '계란'],
  ['zh', '鸡蛋'],
])('in %s, %s finds the plain egg first', (language, query) => {
  applyLanguageTag(language);
  const index = buildSearchIndex(listStapleFoods().map(localizeFood));

  expect(searchIndex(index, query)[0]).toMatchObject({ stapleKey: 'egg' });
});

test.each([
  [{ brand: 'Acme', isPrepared: true }, 'Acme · As prepared'],
  [{ stapleKey: 'egg' }, 'Staple food'],
  [{}, ''],
])('the origin of %j is %j', (fields, expected) => {
  expect(describeFoodOrigin(buildFood(fields))).toBe(expected);
});

test.each([
  [{ stapleKey: 'egg', servingG: 50 }, '1 egg = 50 g'],
  [{ servingG: 330, servingUnit: 'ml' }, '1 serving = 330 ml'],
])('the serving of %j is %j', (fields, expected) => {
  expect(normalizeSpaces(describeServing(buildFood(fields)))).toBe(expected);
});

test.each([
  ['Shake', 'Shake, 30 g'],
  [null, '30 g'],
])('30 g with the name %p is %j', (name, expected) => {
  expect(normalizeSpaces(describeProtein({ name, proteinG: 30 }))).toBe(expected);
});
