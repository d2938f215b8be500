/** Reads that derive one-tap portions from presets, foods and recent entries. */
import { RECENT_USE_DAYS } from '../constants/limits';
import { createFoodPortion, createPresetPortion, rankPortions } from '../domain/portion';
import { shiftDays } from '../utils/dates';

const RECENT_PORTION_COUNT = 8;
const FOOD_COLUMNS = 'foods.id, foods.name, stapleKey, proteinPer100g, servingG, servingUnit';

const LAST_AMOUNT_SQL = `(
  SELECT foodAmountG FROM entries
  WHERE foodId = foods.id AND foodAmountG IS NOT NULL
  ORDER BY date DESC, time DESC, createdAt DESC
  LIMIT 1
)`;

// Materializing the window first keeps the cost independent of the length of the history.
const RECENT_ENTRIES_SQL = `
  WITH recentEntries AS MATERIALIZED (SELECT * FROM entries WHERE date >= ?)`;

const PRESET_CANDIDATES_SQL = `${RECENT_ENTRIES_SQL}
  SELECT presets.id, presets.name, presets.proteinG, MAX(createdAt) AS lastUsedAt
  FROM presets LEFT JOIN recentEntries ON presetId = presets.id
  GROUP BY presets.id
  ORDER BY sortIndex`;

// The usual amount of a food is its most frequent one, with ties going to the latest.
const FOOD_CANDIDATES_SQL = `${RECENT_ENTRIES_SQL},
  amounts AS (
    SELECT foodId, foodAmountG, ROW_NUMBER() OVER (
      PARTITION BY foodId ORDER BY COUNT(foodAmountG) DESC, MAX(date || time || createdAt) DESC
    ) AS amountRank
    FROM recentEntries
    WHERE foodId IS NOT NULL
    GROUP BY foodId, foodAmountG
  )
  SELECT ${FOOD_COLUMNS}, lastUsedAt, foodAmountG AS amountG
  FROM amounts JOIN foods ON foods.id = foodId
  WHERE amountRank = 1`;

const RECENT_FOODS_SQL = `
  SELECT ${FOOD_COLUMNS}, lastUsedAt, ${LAST_AMOUNT_SQL} AS amountG
  FROM foods
  ORDER BY lastUsedAt DESC
  LIMIT ${RECENT_PORTION_COUNT}`;

// With MAX, SQLite takes the other columns from the row that holds the maximum.
const RECENT_NAMED_ENTRIES_SQL = `${RECENT_ENTRIES_SQL}
  SELECT id, name, proteinG, MAX(createdAt) AS lastUsedAt
  FROM recentEntries
  WHERE name IS NOT NULL AND foodId IS NULL AND presetId IS NULL
  GROUP BY name
  ORDER BY lastUsedAt DESC
  LIMIT ${RECENT_PORTION_COUNT}`;

/** Returns every preset and each recently logged food at its usual amount, latest used first. */
export async function listGapCandidates(connection, today) {
  const startDate = shiftDays(today, -RECENT_USE_DAYS);
  const presetRows = await connection.getAllAsync(PRESET_CANDIDATES_SQL, [startDate]);
  const foodRows = await connection.getAllAsync(FOOD_CANDIDATES_SQL, [startDate]);
  return rankPortions([...presetRows.map(createPresetPortion), ...foodRows.map(toFoodPortion)]);
}

/** Returns the latest saved foods at their last amount, and the latest named manual entries. */
export async function listRecentPortions(connection, today) {
  const startDate = shiftDays(today, -RECENT_USE_DAYS);
  const foodRows = await connection.getAllAsync(RECENT_FOODS_SQL);
  const entryRows = await connection.getAllAsync(RECENT_NAMED_ENTRIES_SQL, [startDate]);
  const portions = [...foodRows.map(toFoodPortion), ...entryRows.filter(isFirstWithName)];
  return rankPortions(portions).slice(0, RECENT_PORTION_COUNT);
}

/** Returns the amount in the latest entry of the food, or null. */
export async function getLastFoodAmount(connection, foodId) {
  const sql = `SELECT ${LAST_AMOUNT_SQL} AS amountG FROM foods WHERE id = ?`;
  const row = await connection.getFirstAsync(sql, [foodId]);
  return row?.amountG ?? null;
}

function toFoodPortion(row) {
  return createFoodPortion(row, row.amountG);
}

// SQLite's NOCASE collation covers ASCII only.
function isFirstWithName({ name }, index, rows) {
  return rows.findIndex((row) => row.name.toLowerCase() === name.toLowerCase()) === index;
}
