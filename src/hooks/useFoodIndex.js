import { useMemo, useState } from 'react';
import { getFoodKey } from '../domain/food';
import { buildSearchIndex } from '../domain/foodSearch';
import { listStapleFoods } from '../domain/staples';
import { localizeFood } from '../i18n/foods';
import { useSavedFoods } from './useFoods';

/** Returns `{ foods, savedFoodsByKey, index }` for the saved foods and the unsaved staples. */
export function useFoodIndex() {
  const savedFoods = useSavedFoods();
  const [staples] = useState(() => listStapleFoods().map(localizeFood));

  return useMemo(() => {
    const savedFoodsByKey = new Map(savedFoods?.map((food) => [getFoodKey(food), food]));
    const unsavedStaples = staples.filter((food) => !savedFoodsByKey.has(getFoodKey(food)));
    // Staples wait for the saved foods, which are listed above them.
    const foods = savedFoods ? [...savedFoods, ...unsavedStaples] : [];
    return { foods, savedFoodsByKey, index: buildSearchIndex(foods) };
  }, [savedFoods, staples]);
}
