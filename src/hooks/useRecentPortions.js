import { useLocale, useToday } from '../context/StoreContext';
import { listRecentPortions } from '../db/portionQueries';
import { localizeFood } from '../i18n/foods';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useRecentPortions() {
  const today = useToday();
  const { language } = useLocale();

  return useDatabaseQuery({
    queryKey: ['recentPortions', today, language],
    tables: ['entries', 'foods'],
    read: async (connection) => (await listRecentPortions(connection, today)).map(localizeFood),
  });
}
