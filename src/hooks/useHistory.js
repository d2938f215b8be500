import { getLatestEntryDate } from '../db/entryRepository';
import { getDay, getStreak, listDaySummaries } from '../db/historyQueries';
import { useDatabaseQuery } from './useDatabaseQuery';

const TABLES = ['entries', 'dayGoals'];

/** Returns `{ date, entries, goal, progress }`. */
export function useDay(date, queryOptions) {
  return useDatabaseQuery({
    queryKey: ['day', date],
    tables: TABLES,
    read: (connection) => getDay(connection, date),
    ...queryOptions,
  });
}

export function useDaySummaries(period, queryOptions) {
  return useDatabaseQuery({
    queryKey: ['daySummaries', period],
    tables: TABLES,
    read: (connection) => listDaySummaries(connection, period),
    ...queryOptions,
  });
}

export function useLatestEntryDate(queryOptions) {
  return useDatabaseQuery({
    queryKey: ['latestEntryDate'],
    tables: TABLES,
    read: getLatestEntryDate,
    ...queryOptions,
  });
}

export function useStreak(today, queryOptions) {
  return useDatabaseQuery({
    queryKey: ['streak', today],
    tables: TABLES,
    read: (connection) => getStreak(connection, today),
    ...queryOptions,
  });
}
