import { randomUUID } from 'expo-crypto';
import { useLocale } from '../context/StoreContext';
import * as foodRepository from '../db/foodRepository';
import { getLastFoodAmount } from '../db/portionQueries';
import { getFoodKey } from '../domain/food';
import { createFoodPortion } from '../domain/portion';
import { localizeFood } from '../i18n/foods';
import { useAddEntries } from './useAddEntries';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useDatabaseWrite } from './useDatabaseWrite';

export function useSavedFoods(queryOptions) {
  const { language } = useLocale();

  return useDatabaseQuery({
    queryKey: ['foods', language],
    tables: ['foods'],
    read: async (connection) => (await foodRepository.listFoods(connection)).map(localizeFood),
    // Logging a food reorders the list, so a comparison by index would share nothing.
    structuralSharing: false,
    ...queryOptions,
  });
}

/** Returns `{ savedFood, lastAmountG }` for a product, staple or saved food; either can be null. */
export function useFoodRecord(food) {
  return useDatabaseQuery({
    queryKey: ['foodRecord', getFoodKey(food)],
    tables: ['foods', 'entries'],
    // Forms take their initial amount from the first result, which must not be a stale one.
    gcTime: 0,
    read: async (connection) => {
      const savedFood = await foodRepository.findSavedFood(connection, food);
      return {
        savedFood: savedFood && localizeFood(savedFood),
        lastAmountG: savedFood && (await getLastFoodAmount(connection, savedFood.id)),
      };
    },
  });
}

/** Returns `logFood(food, amountG, destination)`, which also saves a food that has no id yet. */
export function useLogFood() {
  const logPortions = useAddEntries();

  return (food, amountG, destination) => {
    const newFood = food.id === null ? prepareForSaving(food) : null;
    return logPortions([createFoodPortion(newFood ?? food, amountG)], { ...destination, newFood });
  };
}

export function useFoodEditing() {
  const writeDatabase = useDatabaseWrite();

  return {
    /** Resolves to the saved food, or to null when the write fails. */
    async saveFood(food) {
      const savedFood = prepareForSaving(food);
      const isSaved = await writeDatabase(['foods'], (connection) =>
        foodRepository.saveFood(connection, savedFood),
      );
      return isSaved ? savedFood : null;
    },
    deleteFood: ({ id }) =>
      writeDatabase(['foods'], (connection) => foodRepository.deleteFood(connection, id)),
  };
}

function prepareForSaving(food) {
  return { ...food, id: food.id ?? randomUUID(), lastUsedAt: new Date().toISOString() };
}
