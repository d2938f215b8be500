import { snapshotDayGoal } from './dayGoalRepository';
import { markFoodUsed } from './foodRepository';
import { defineTable } from './table';

export const entryTable = defineTable({
  name: 'entries',
  columns: [
    'id',
    'date',
    'time',
    'meal',
    'proteinG',
    'name',
    'foodId',
    'foodAmountG',
    'presetId',
    'createdAt',
    'updatedAt',
  ],
});

/** Returns the entries of `date`, latest first. */
export function listDayEntries(connection, date) {
  const clauses = 'WHERE date = ? ORDER BY time DESC, createdAt DESC, id';
  return entryTable.selectRecords(connection, clauses, [date]);
}

export function listAllEntries(connection) {
  return entryTable.selectRecords(connection, 'ORDER BY date, time, createdAt, id');
}

/** Returns null when there are no entries. */
export async function getLatestEntryDate(connection) {
  const { date } = await connection.getFirstAsync('SELECT MAX(date) AS date FROM entries');
  return date;
}

/** Inserts or replaces `entries`. */
export async function saveEntries(connection, entries) {
  for (const date of new Set(entries.map((entry) => entry.date))) {
    await snapshotDayGoal(connection, date);
  }
  await entryTable.upsertRecords(connection, entries);
}

/** Saves new `entries` and marks their foods as used. */
export async function addEntries(connection, entries) {
  await saveEntries(connection, entries);
  for (const entry of entries.filter(({ foodId }) => foodId !== null)) {
    await markFoodUsed(connection, entry.foodId, entry.createdAt);
  }
}

export async function deleteEntries(connection, entries) {
  for (const { id } of entries) {
    await entryTable.deleteRecords(connection, 'WHERE id = ?', [id]);
  }
}
