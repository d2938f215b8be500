import { defineTable } from './table';

export const dayGoalTable = defineTable({
  name: 'dayGoals',
  columns: ['date', 'goalG', 'mealSplit', 'mealGuideG'],
  jsonColumns: ['mealSplit'],
});

/**
 * Returns SQL for the key of the row that applies on the SQL expression `dateSql`: the latest row
 * on or before that date, else the earliest row.
 */
export function buildGoalDateSql(dateSql) {
  return `COALESCE(
    (SELECT MAX(earlier.date) FROM dayGoals AS earlier WHERE earlier.date <= ${dateSql}),
    (SELECT MIN(date) FROM dayGoals)
  )`;
}

/** Returns the goal that applies on `date`, or null before onboarding. */
export async function getDayGoal(connection, date) {
  const clauses = `WHERE date = ${buildGoalDateSql('?')}`;
  const [dayGoal] = await dayGoalTable.selectRecords(connection, clauses, [date]);
  return dayGoal ? { ...dayGoal, date } : null;
}

/** Gives `date` a row of its own, with the goal that applies on it. */
export async function snapshotDayGoal(connection, date) {
  await dayGoalTable.upsertRecords(connection, [await getDayGoal(connection, date)]);
}

/** Makes `dayGoal` apply from its date on. Later rows exist after travel across time zones. */
export async function startDayGoal(connection, dayGoal) {
  await dayGoalTable.deleteRecords(connection, 'WHERE date > ?', [dayGoal.date]);
  await dayGoalTable.upsertRecords(connection, [dayGoal]);
}
