/** Reads that join entries with goals. Each touches only the days that it is asked for. */
import { MEALS } from '../constants/nutrition';
import { computeDayProgress, sumProtein } from '../domain/dayProgress';
import { sumGrams } from '../utils/rounding';
import { buildGoalDateSql, getDayGoal } from './dayGoalRepository';
import { listDayEntries } from './entryRepository';

const DAY_SUMMARIES_SQL = `
  WITH RECURSIVE days (day) AS (
    SELECT ? UNION ALL SELECT date(day, '+1 day') FROM days WHERE day < ?
  )
  SELECT day AS date, goalG, mealSplit,
    ${MEALS.map((meal) => `TOTAL(proteinG) FILTER (WHERE meal = '${meal}') AS ${meal}`).join(', ')}
  FROM days
    CROSS JOIN dayGoals ON dayGoals.date = ${buildGoalDateSql('day')}
    LEFT JOIN entries ON entries.date = day
  GROUP BY day
  ORDER BY day`;

// Steps back from yesterday until a day is not reached; that last row is not part of the streak.
const STREAK_SQL = `
  WITH RECURSIVE
    parameters (today) AS (SELECT ?),
    days (day) AS (
      SELECT date(today, '-1 day') FROM parameters
      UNION ALL
      SELECT date(day, '-1 day') FROM days WHERE ${buildIsReachedSql('day')}
    )
  SELECT (SELECT COUNT(*) - 1 FROM days) + ${buildIsReachedSql('today')} AS dayCount
  FROM parameters`;

export async function getDay(connection, date) {
  const entries = await listDayEntries(connection, date);
  const goal = await getDayGoal(connection, date);
  const progress = computeDayProgress({ totalG: sumProtein(entries), goalG: goal.goalG });
  return { date, entries, goal, progress };
}

/** Returns one summary for each day of the period, empty days included. */
export async function listDaySummaries(connection, { startDate, endDate }) {
  const rows = await connection.getAllAsync(DAY_SUMMARIES_SQL, [startDate, endDate]);
  return rows.map(({ date, goalG, mealSplit, ...mealTotals }) => ({
    date,
    goalG,
    mealSplit: JSON.parse(mealSplit),
    mealTotals,
    totalG: sumGrams(Object.values(mealTotals)),
  }));
}

/** Counts consecutive reached days up to `today`, or up to yesterday while today is not. */
export async function getStreak(connection, today) {
  const { dayCount } = await connection.getFirstAsync(STREAK_SQL, [today]);
  return dayCount;
}

function buildIsReachedSql(dateSql) {
  return `(
    (SELECT ROUND(TOTAL(proteinG), 1) FROM entries WHERE date = ${dateSql})
      >= (SELECT goalG FROM dayGoals WHERE date = ${buildGoalDateSql(dateSql)})
  )`;
}
