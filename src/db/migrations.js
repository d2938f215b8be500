/**
 * Append-only: a released migration never changes. The one at index `n` takes `user_version` from
 * `n` to `n + 1`.
 */
const MIGRATIONS = [
  [
    `CREATE TABLE profile (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      goalType TEXT NOT NULL
        CHECK (goalType IN ('buildMuscle', 'loseFat', 'keepMuscle', 'moreProtein')),
      weightKg REAL NOT NULL CHECK (weightKg BETWEEN 30 AND 300),
      unit TEXT NOT NULL CHECK (unit IN ('kg', 'lb')),
      dayPattern TEXT NOT NULL CHECK (dayPattern IN ('threeMeals', 'threePlusSnack')),
      trainingTime TEXT NOT NULL CHECK (trainingTime IN ('morning', 'afternoon', 'evening', 'none')),
      dailyGoalG INTEGER NOT NULL CHECK (dailyGoalG BETWEEN 20 AND 600),
      goalIsCustom INTEGER NOT NULL CHECK (goalIsCustom IN (0, 1)),
      mealSplit TEXT NOT NULL CHECK (
        (mealSplit ->> 'breakfast') + (mealSplit ->> 'lunch')
          + (mealSplit ->> 'snack') + (mealSplit ->> 'dinner') IS 100
      ),
      createdAt TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE settings (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      reminderOn INTEGER NOT NULL CHECK (reminderOn IN (0, 1)),
      reminderTime TEXT NOT NULL
        CHECK (reminderTime GLOB '[0-2][0-9]:[0-5][0-9]' AND reminderTime < '24'),
      language TEXT,
      colorScheme TEXT NOT NULL CHECK (colorScheme IN ('system', 'light', 'dark')),
      premium INTEGER NOT NULL CHECK (premium IN (0, 1)),
      premiumSource TEXT NOT NULL CHECK (premiumSource IN ('none', 'yearly', 'lifetime'))
    ) STRICT`,
    `CREATE TABLE dayGoals (
      date TEXT PRIMARY KEY CHECK (date IS date(date)),
      goalG INTEGER NOT NULL CHECK (goalG BETWEEN 20 AND 600),
      mealSplit TEXT NOT NULL CHECK (json_valid(mealSplit)),
      mealGuideG REAL CHECK (mealGuideG BETWEEN 12 AND 120)
    ) STRICT, WITHOUT ROWID`,
    // foodId and presetId are not foreign keys: deleting a food or a preset changes no entry.
    `CREATE TABLE entries (
      id TEXT PRIMARY KEY,
      date TEXT NOT NULL CHECK (date IS date(date)),
      time TEXT NOT NULL CHECK (time GLOB '[0-2][0-9]:[0-5][0-9]' AND time < '24'),
      meal TEXT NOT NULL CHECK (meal IN ('breakfast', 'lunch', 'snack', 'dinner')),
      proteinG REAL NOT NULL CHECK (proteinG BETWEEN 0.1 AND 300),
      name TEXT CHECK (length(name) <= 100),
      foodId TEXT,
      foodAmountG REAL CHECK (foodAmountG BETWEEN 0.1 AND 5000),
      presetId TEXT,
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL
    ) STRICT`,
    'CREATE INDEX entriesByDate ON entries (date, meal, proteinG)',
    `CREATE INDEX entriesByFood ON entries (foodId, date, time, createdAt)
      WHERE foodId IS NOT NULL`,
    `CREATE TABLE foods (
      id TEXT PRIMARY KEY,
      barcode TEXT UNIQUE,
      name TEXT NOT NULL CHECK (length(name) <= 100),
      brand TEXT CHECK (length(brand) <= 100),
      proteinPer100g REAL NOT NULL CHECK (proteinPer100g BETWEEN 0 AND 100),
      kcalPer100g REAL CHECK (kcalPer100g BETWEEN 0 AND 910),
      servingG REAL CHECK (servingG BETWEEN 0.1 AND 5000),
      proteinPerServing REAL CHECK (proteinPerServing >= 0),
      servingUnit TEXT NOT NULL CHECK (servingUnit IN ('g', 'ml')),
      isPrepared INTEGER NOT NULL CHECK (isPrepared IN (0, 1)),
      source TEXT NOT NULL CHECK (source IN ('database', 'manual')),
      stapleKey TEXT UNIQUE,
      lastUsedAt TEXT NOT NULL
    ) STRICT`,
    'CREATE INDEX foodsByLastUse ON foods (lastUsedAt)',
    `CREATE TABLE presets (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL CHECK (length(name) <= 100),
      proteinG REAL NOT NULL CHECK (proteinG BETWEEN 0.1 AND 300),
      defaultMeal TEXT NOT NULL CHECK (defaultMeal IN ('breakfast', 'lunch', 'snack', 'dinner')),
      sortIndex INTEGER NOT NULL
    ) STRICT`,
    `CREATE TABLE scanCounters (
      date TEXT PRIMARY KEY CHECK (date IS date(date)),
      count INTEGER NOT NULL CHECK (count >= 0)
    ) STRICT, WITHOUT ROWID`,
  ],
];

export async function migrateDatabase(connection) {
  const { user_version: storedVersion } = await connection.getFirstAsync('PRAGMA user_version');
  if (storedVersion > MIGRATIONS.length) {
    throw new Error(`user_version ${storedVersion} exceeds the supported ${MIGRATIONS.length}`);
  }
  for (let version = storedVersion; version < MIGRATIONS.length; version += 1) {
    await connection.withTransactionAsync(async () => {
      for (const statement of MIGRATIONS[version]) {
        await connection.execAsync(statement);
      }
      await connection.execAsync(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
