import { defineTable } from './table';

export const scanCounterTable = defineTable({ name: 'scanCounters', columns: ['date', 'count'] });

export async function getScanCount(connection, date) {
  const [counter] = await scanCounterTable.selectRecords(connection, 'WHERE date = ?', [date]);
  return counter?.count ?? 0;
}

export async function incrementScanCount(connection, date) {
  const count = (await getScanCount(connection, date)) + 1;
  await scanCounterTable.upsertRecords(connection, [{ date, count }]);
}
