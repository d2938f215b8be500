/** Operations on everything that the user has stored: backup, restore and deletion. */
import { DEFAULT_PREFERENCES } from '../constants/settings';
import { dayGoalTable } from './dayGoalRepository';
import { entryTable, listAllEntries } from './entryRepository';
import { foodTable, listFoods } from './foodRepository';
import { listPresets, presetTable } from './presetRepository';
import { getProfile, profileTable } from './profileRepository';
import { scanCounterTable } from './scanCounterRepository';
import { getSettings, updateSettings } from './settingsRepository';

const BACKED_UP_TABLES = [profileTable, dayGoalTable, presetTable, foodTable, entryTable];

export async function readUserData(connection) {
  const { premium, premiumSource, ...preferences } = await getSettings(connection);
  return {
    profile: await getProfile(connection),
    preferences,
    dayGoals: await dayGoalTable.selectRecords(connection, 'ORDER BY date'),
    presets: await listPresets(connection),
    foods: await listFoods(connection),
    entries: await listAllEntries(connection),
  };
}

export function countUserData(connection) {
  return connection.getFirstAsync(`
    SELECT (SELECT COUNT(*) FROM entries) AS entries,
      (SELECT COUNT(*) FROM foods) AS foods,
      (SELECT COUNT(*) FROM presets) AS presets`);
}

/** Keeps the purchase state and the scan counter. `onProgress` receives the fraction written. */
export async function replaceUserData(connection, userData, onProgress) {
  await clearTables(connection, BACKED_UP_TABLES);
  await updateSettings(connection, userData.preferences);
  await profileTable.upsertRecords(connection, [userData.profile]);
  await dayGoalTable.upsertRecords(connection, userData.dayGoals);
  await presetTable.upsertRecords(connection, userData.presets);
  await foodTable.upsertRecords(connection, userData.foods);
  await entryTable.upsertRecords(connection, userData.entries, onProgress);
}

/** Keeps only the purchase state. */
export async function deleteUserData(connection) {
  await clearTables(connection, [...BACKED_UP_TABLES, scanCounterTable]);
  await updateSettings(connection, DEFAULT_PREFERENCES);
}

/** Removes deleted content from the database file and its WAL. Fails inside a transaction. */
export async function purgeDeletedContent(connection) {
  await connection.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)');
}

async function clearTables(connection, tables) {
  for (const table of tables) {
    await table.deleteRecords(connection);
  }
}
