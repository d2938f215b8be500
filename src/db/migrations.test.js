import { readFileSync } from 'node:fs';
import path from 'node:path';
import { openSqliteConnection } from '../../tests/support/sqliteConnection';
import { getDayGoal } from './dayGoalRepository';
import { listAllEntries } from './entryRepository';
import { listFoods } from './foodRepository';
import { migrateDatabase } from './migrations';
import { listPresets } from './presetRepository';
import { getProfile } from './profileRepository';
import { getScanCount } from './scanCounterRepository';
import { getSettings } from './settingsRepository';

const FIXTURE_PATH = path.join(__dirname, '../../tests/fixtures/schemaVersion1.sql');

async function openMigratedFixture() {
  const connection = openSqliteConnection();
  await connection.execAsync(readFileSync(FIXTURE_PATH, 'utf8'));
  await migrateDatabase(connection);
  return connection;
}

async function readSchema(connection) {
  const rows = await connection.getAllAsync(
    'SELECT sql FROM sqlite_schema WHERE sql IS NOT NULL ORDER BY name',
  );
  return rows.map(({ sql }) => sql.replace(/\s+/g, ' '));
}

describe('a version 1 database', () => {
  test('migrates to the schema of a fresh install', async () => {
    const freshConnection = openSqliteConnection();
    await migrateDatabase(freshConnection);

    expect(await readSchema(await openMigratedFixture())).toEqual(
      await readSchema(freshConnection),
    );
  });

  test('keeps the rows of every table', async () => {
    const connection = await openMigratedFixture();

    expect({
      profile: await getProfile(connection),
      settings: await getSettings(connection),
      dayGoal: await getDayGoal(connection, '2027-01-20'),
      entries: await listAllEntries(connection),
      foods: await listFoods(connection),
      presets: await listPresets(connection),
      scanCount: await getScanCount(connection, '2027-01-20'),
    }).toMatchObject({
      profile: { weightKg: 105.6888, unit: 'lb', goalIsCustom: false, mealSplit: { lunch: 35 } },
      settings: { reminderTime: '20:30', language: 'de', premium: true, premiumSource: 'lifetime' },
      dayGoal: { goalG: 148, mealGuideG: 42.3 },
      entries: [{ date: '2027-01-20', proteinG: 17.5, foodId: 'food-1', foodAmountG: 175 }],
      foods: [{ id: 'food-1', barcode: '2000000000015', name: 'Skyr', proteinPer100g: 10 }],
      presets: [{ name: 'Shake', proteinG: 30, defaultMeal: 'snack' }],
      scanCount: 2,
    });
  });
});

test('a database with a newer user_version is rejected without a write', async () => {
  const connection = openSqliteConnection();
  await connection.execAsync('PRAGMA user_version = 99; PRAGMA query_only = ON');

  await expect(migrateDatabase(connection)).rejects.toThrow('user_version 99');
});

describe('CHECK constraints', () => {
  async function updateColumn(table, column, value) {
    const connection = await openMigratedFixture();
    return connection.runAsync(`UPDATE ${table} SET ${column} = ?`, [value]);
  }

  test.each([
    ['profile', 'weightKg', 30],
    ['profile', 'weightKg', 300],
    ['profile', 'dailyGoalG', 20],
    ['profile', 'dailyGoalG', 600],
    ['dayGoals', 'goalG', 20],
    ['dayGoals', 'goalG', 600],
    ['dayGoals', 'mealGuideG', 12],
    ['dayGoals', 'mealGuideG', 120],
    ['entries', 'proteinG', 0.1],
    ['entries', 'proteinG', 300],
    ['entries', 'date', '2028-02-29'],
    ['entries', 'name', 'я'.repeat(100)],
    ['presets', 'proteinG', 0.1],
    ['presets', 'proteinG', 300],
    ['foods', 'proteinPer100g', 0],
    ['foods', 'proteinPer100g', 100],
  ])('%s.%s accepts %j', async (table, column, value) => {
    await expect(updateColumn(table, column, value)).resolves.toMatchObject({ changes: 1 });
  });

  test.each([
    ['profile', 'id', 2],
    ['profile', 'goalType', 'bulk'],
    ['profile', 'weightKg', 29.9],
    ['profile', 'weightKg', 300.1],
    ['profile', 'unit', 'stone'],
    ['profile', 'dayPattern', 'twoMeals'],
    ['profile', 'trainingTime', 'night'],
    ['profile', 'dailyGoalG', 19],
    ['profile', 'dailyGoalG', 601],
    ['profile', 'mealSplit', '{"breakfast":30,"lunch":35,"snack":1,"dinner":35}'],
    ['profile', 'mealSplit', '{"breakfast":30,"lunch":35,"dinner":35}'],
    ['settings', 'reminderTime', '8:00'],
    ['settings', 'colorScheme', 'sepia'],
    ['settings', 'premiumSource', 'monthly'],
    ['dayGoals', 'goalG', 19],
    ['dayGoals', 'goalG', 601],
    ['dayGoals', 'mealGuideG', 11.9],
    ['dayGoals', 'mealGuideG', 120.1],
    ['entries', 'proteinG', 0],
    ['entries', 'proteinG', 300.1],
    ['entries', 'date', '2027-02-29'],
    ['entries', 'date', '21.01.2027'],
    ['entries', 'time', '12:60'],
    ['entries', 'meal', 'brunch'],
    ['entries', 'name', 'a'.repeat(101)],
    ['entries', 'foodAmountG', 0],
    ['presets', 'proteinG', 0],
    ['presets', 'proteinG', 300.1],
    ['presets', 'defaultMeal', 'brunch'],
    ['foods', 'proteinPer100g', -0.1],
    ['foods', 'proteinPer100g', 100.1],
    ['foods', 'servingUnit', 'oz'],
    ['foods', 'source', 'import'],
    ['scanCounters', 'count', -1],
  ])('%s.%s rejects %j', async (table, column, value) => {
    await expect(updateColumn(table, column, value)).rejects.toMatchObject({
      code: 'SQLITE_CONSTRAINT_CHECK',
    });
  });
});
