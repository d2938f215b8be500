import { keepPreviousData } from '@tanstack/react-query';
import { useLocale, useToday } from '../context/StoreContext';
import { getOverview } from '../db/overviewQuery';
import { localizeFood } from '../i18n/foods';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Returns today's `{ day, week, streak, gapCandidates }`. */
export function useOverview() {
  const today = useToday();
  const { language } = useLocale();

  return useDatabaseQuery({
    queryKey: ['overview', today, language],
    tables: ['entries', 'dayGoals', 'foods', 'presets'],
    placeholderData: keepPreviousData,
    read: async (connection) => {
      const overview = await getOverview(connection, today);
      return { ...overview, gapCandidates: overview.gapCandidates.map(localizeFood) };
    },
  });
}
