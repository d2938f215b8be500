import { openSqliteConnection } from '../../tests/support/sqliteConnection';
import { openSeededConnection } from '../../tests/support/testDatabase';
import { migrateDatabase } from './migrations';
import { getSettings, updateSettings } from './settingsRepository';

test('the first update fills the other settings with defaults', async () => {
  const connection = openSqliteConnection();
  await migrateDatabase(connection);

  await updateSettings(connection, { reminderOn: true });

  expect(await getSettings(connection)).toEqual({
    reminderOn: true,
    reminderTime: '20:00',
    language: null,
    colorScheme: 'system',
    premium: false,
    premiumSource: 'none',
  });
});

test('an update keeps the other stored settings', async () => {
  const connection = await openSeededConnection({ preferences: { language: 'de' } });

  await updateSettings(connection, { reminderTime: '21:15' });

  expect(await getSettings(connection)).toMatchObject({ language: 'de', reminderTime: '21:15' });
});
