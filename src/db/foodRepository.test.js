import { buildEntry, buildFood } from '../../tests/support/builders';
import { openSeededConnection } from '../../tests/support/testDatabase';
import { listAllEntries } from './entryRepository';
import { deleteFood, findSavedFood, listFoods, saveFood } from './foodRepository';

const MANUAL_FOOD = buildFood({ id: 'manual' });
const PRODUCT = buildFood({ id: 'product', barcode: '2000000000015', isPrepared: true });
const STAPLE = buildFood({ id: 'staple', stapleKey: 'egg' });
const foods = [MANUAL_FOOD, PRODUCT, STAPLE];

test.each([
  ['finds a food by id', { id: 'manual' }, MANUAL_FOOD],
  ['finds a product by barcode', { barcode: '2000000000015' }, PRODUCT],
  ['finds a staple by key', { stapleKey: 'egg' }, STAPLE],
  ['returns null for an unknown barcode', { barcode: '2000000000022', stapleKey: null }, null],
])('findSavedFood %s', async (_, keys, expected) => {
  expect(await findSavedFood(await openSeededConnection({ foods }), keys)).toEqual(expected);
});

test('saving corrected values replaces the saved copy', async () => {
  const connection = await openSeededConnection({ foods: [PRODUCT] });

  await saveFood(connection, { ...PRODUCT, proteinPer100g: 11 });

  expect(await listFoods(connection)).toMatchObject([{ id: 'product', proteinPer100g: 11 }]);
});

test('deleting a food leaves the others', async () => {
  const connection = await openSeededConnection({ foods });

  await deleteFood(connection, 'product');

  expect(await listFoods(connection)).toEqual([MANUAL_FOOD, STAPLE]);
});

test.each([
  [
    'editing',
    (connection) => saveFood(connection, { ...PRODUCT, name: 'Skyr', proteinPer100g: 5 }),
  ],
  ['deleting', (connection) => deleteFood(connection, 'product')],
])('%s a food changes no entry', async (_, changeFood) => {
  const entries = [buildEntry({ name: 'Quark', foodId: 'product', foodAmountG: 250 })];
  const connection = await openSeededConnection({ foods, entries });

  await changeFood(connection);

  expect(await listAllEntries(connection)).toEqual(entries);
});
