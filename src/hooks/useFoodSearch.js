import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { useLocale } from '../context/StoreContext';
import { getFoodKey } from '../domain/food';
import { buildSearchIndex, isOnlineQuery, searchIndex } from '../domain/foodSearch';
import { listStapleFoods } from '../domain/staples';
import { localizeFood } from '../i18n/foods';
import { getRequestStatus } from './requestStatus';
import { useDebouncedValue } from './useDebouncedValue';
import { useSavedFoods } from './useFoods';

const DEBOUNCE_MS = 400;
const SUGGESTION_COUNT = 20;

/**
 * Returns `{ localFoods, onlineFoods, onlineStatus, retryOnlineSearch }`, with `localFoods`
 * undefined while saved foods load. An empty `query` lists the latest saved foods, then staples.
 */
export function useFoodSearch(query) {
  const localFoods = useLocalFoods();
  const { onlineFoods, ...onlineSearch } = useOnlineSearch(query);
  const localMatches = useMemo(
    () =>
      query === ''
        ? localFoods?.foods.slice(0, SUGGESTION_COUNT)
        : localFoods && searchIndex(localFoods.index, query),
    [localFoods, query],
  );

  return {
    ...onlineSearch,
    localFoods: localMatches,
    // A saved copy, which the user may have corrected, replaces the online product.
    onlineFoods: onlineFoods
      .map((food) => localFoods?.savedFoodsByKey.get(getFoodKey(food)) ?? food)
      .filter((food) => !localMatches?.includes(food)),
  };
}

function useLocalFoods() {
  const savedFoods = useSavedFoods();
  const [staples] = useState(() => listStapleFoods().map(localizeFood));

  return useMemo(() => {
    if (!savedFoods) {
      return undefined;
    }
    const savedFoodsByKey = new Map(savedFoods.map((food) => [getFoodKey(food), food]));
    const unsavedStaples = staples.filter((food) => !savedFoodsByKey.has(getFoodKey(food)));
    const foods = [...savedFoods, ...unsavedStaples];
    return { foods, savedFoodsByKey, index: buildSearchIndex(foods) };
  }, [savedFoods, staples]);
}

function useOnlineSearch(query) {
  const { foodClient } = useServices();
  const { language } = useLocale();
  const isSearchable = isOnlineQuery(query);
  const isSettled = useDebouncedValue(query, DEBOUNCE_MS) === query;
  // The key follows every keystroke, so that a superseded search is cancelled at once.
  const result = useQuery({
    queryKey: ['foodSearch', query.toLowerCase(), language],
    queryFn: ({ signal }) => foodClient.searchFoods(query, { language, signal }),
    enabled: isSearchable && isSettled,
  });

  return {
    onlineFoods: result.data ?? [],
    onlineStatus: isSearchable ? getRequestStatus(result) : 'idle',
    retryOnlineSearch: result.refetch,
  };
}
