import { DAYS_PER_WEEK, getMonthEnd, toLocalDate } from '../utils/dates';

export function getMonthPeriod(monthStart) {
  return { startDate: monthStart, endDate: getMonthEnd(monthStart) };
}

/** Arranges a month's `days` in rows of seven, padded with null. `firstWeekday` is 0 for Sunday. */
export function buildMonthGrid(days, firstWeekday) {
  const offset =
    (toLocalDate(days[0].date).getDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const rowCount = Math.ceil((offset + days.length) / DAYS_PER_WEEK);

  return Array.from({ length: rowCount }, (_row, rowIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_cell, columnIndex) => days[rowIndex * DAYS_PER_WEEK + columnIndex - offset] ?? null,
    ),
  );
}
