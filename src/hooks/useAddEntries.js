import { randomUUID } from 'expo-crypto';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../context/StoreContext';
import { addEntries, deleteEntries } from '../db/entryRepository';
import { saveFood } from '../db/foodRepository';
import { sumProtein } from '../domain/dayProgress';
import { createEntry } from '../domain/entry';
import { getDefaultMeal } from '../domain/mealTimes';
import { describeProtein } from '../i18n/foods';
import { formatDateUnlessToday, joinDetails, joinList } from '../i18n/format';
import { toDateKey, toTimeKey } from '../utils/dates';
import { showToast } from '../utils/toast';
import { useDatabaseWrite } from './useDatabaseWrite';

/**
 * Returns `logPortions(portions, { date, time, meal, newFood })`, which writes one entry per
 * portion and offers one Undo. The destination defaults to now. `newFood` is saved with the
 * entries.
 */
export function useAddEntries() {
  const { t } = useTranslation();
  const { mealSplit } = useProfile();
  const writeDatabase = useDatabaseWrite();

  return useCallback(
    async (portions, { newFood, ...destination } = {}) => {
      const entries = buildEntries(portions, destination, mealSplit);
      const tables = entries.some((entry) => entry.foodId) ? ['entries', 'foods'] : ['entries'];
      const isSaved = await writeDatabase(tables, async (connection) => {
        if (newFood) {
          await saveFood(connection, newFood);
        }
        await addEntries(connection, entries);
      });
      if (isSaved) {
        const name = joinList(...new Set(entries.map((entry) => entry.name)));
        showToast({
          title: t(`entry.addedTo.${entries[0].meal}`),
          detail: joinDetails(
            formatDateUnlessToday(entries[0].date, toDateKey(new Date())),
            describeProtein({ name, proteinG: sumProtein(entries) }),
          ),
          onUndo: () =>
            writeDatabase(['entries'], (connection) => deleteEntries(connection, entries)),
        });
      }
      return isSaved;
    },
    [mealSplit, t, writeDatabase],
  );
}

function buildEntries(portions, destination, mealSplit) {
  const now = new Date();
  const time = destination.time ?? toTimeKey(now);
  const fields = {
    date: destination.date ?? toDateKey(now),
    time,
    meal: destination.meal ?? getDefaultMeal(time, mealSplit),
    timestamp: now.toISOString(),
  };
  return portions.map((portion) => createEntry(portion, { ...fields, id: randomUUID() }));
}
