import { DEFAULT_SETTINGS } from '../constants/settings';
import { defineTable } from './table';

const settingsTable = defineTable({
  name: 'settings',
  columns: Object.keys(DEFAULT_SETTINGS),
  booleanColumns: ['reminderOn', 'premium'],
});

/** Returns null until the first `updateSettings`. */
export async function getSettings(connection) {
  const [settings = null] = await settingsTable.selectRecords(connection);
  return settings;
}

export async function updateSettings(connection, changes) {
  const settings = (await getSettings(connection)) ?? DEFAULT_SETTINGS;
  await settingsTable.deleteRecords(connection);
  await settingsTable.upsertRecords(connection, [{ ...settings, ...changes }]);
}
