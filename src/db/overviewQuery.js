import { DAYS_PER_WEEK, getTrailingPeriod } from '../utils/dates';
import { getDay, getStreak, listDaySummaries } from './historyQueries';
import { listGapCandidates } from './portionQueries';

/** Reads everything on Home that an entry changes, so that one render shows all of it. */
export async function getOverview(connection, today) {
  return {
    day: await getDay(connection, today),
    week: await listDaySummaries(connection, getTrailingPeriod(today, DAYS_PER_WEEK)),
    streak: await getStreak(connection, today),
    gapCandidates: await listGapCandidates(connection, today),
  };
}
