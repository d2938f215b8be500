import { defineTable } from './table';

export const foodTable = defineTable({
  name: 'foods',
  columns: [
    'id',
    'barcode',
    'name',
    'brand',
    'proteinPer100g',
    'kcalPer100g',
    'servingG',
    'proteinPerServing',
    'servingUnit',
    'isPrepared',
    'source',
    'stapleKey',
    'lastUsedAt',
  ],
  booleanColumns: ['isPrepared'],
});

export function listFoods(connection) {
  return foodTable.selectRecords(connection, 'ORDER BY lastUsedAt DESC, id');
}

/** Returns the saved food with the same id, barcode or staple key, or null. */
export async function findSavedFood(connection, { id = null, barcode = null, stapleKey = null }) {
  const clauses = 'WHERE id = ? OR barcode = ? OR stapleKey = ?';
  const [food = null] = await foodTable.selectRecords(connection, clauses, [
    id,
    barcode,
    stapleKey,
  ]);
  return food;
}

export function saveFood(connection, food) {
  return foodTable.upsertRecords(connection, [food]);
}

export async function markFoodUsed(connection, id, timestamp) {
  await connection.runAsync('UPDATE foods SET lastUsedAt = ? WHERE id = ?', [timestamp, id]);
}

export function deleteFood(connection, id) {
  return foodTable.deleteRecords(connection, 'WHERE id = ?', [id]);
}
