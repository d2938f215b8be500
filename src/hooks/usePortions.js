import { useLocale, useToday } from '../context/StoreContext';
import { listGapCandidates, listRecentPortions } from '../db/portionQueries';
import { localizeFood } from '../i18n/foods';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useGapCandidates() {
  return usePortionQuery('gapCandidates', listGapCandidates);
}

export function useRecentPortions() {
  return usePortionQuery('recentPortions', listRecentPortions);
}

function usePortionQuery(name, listPortions) {
  const today = useToday();
  const { language } = useLocale();

  return useDatabaseQuery({
    queryKey: [name, today, language],
    tables: ['entries', 'foods', 'presets'],
    read: async (connection) => (await listPortions(connection, today)).map(localizeFood),
  });
}
