import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '../context/ServicesContext';
import { useLocale } from '../context/StoreContext';
import { getFoodKey } from '../domain/food';
import { isOnlineQuery, searchIndex } from '../domain/foodSearch';
import { getRequestStatus } from '../utils/requestStatus';
import { useDebouncedValue } from './useDebouncedValue';

const DEBOUNCE_MS = 400;
const SUGGESTION_COUNT = 20;

/** An empty `query` lists the latest saved foods, then staples. */
export function useFoodSearch(query, foodIndex) {
  const { foods, savedFoodsByKey, index } = foodIndex;
  const { products, ...onlineSearch } = useOnlineSearch(query);
  const localFoods = useMemo(
    () => (query === '' ? foods.slice(0, SUGGESTION_COUNT) : searchIndex(index, query)),
    [foods, index, query],
  );
  // A saved copy, which the user may have corrected, replaces the online product.
  const onlineFoods = useMemo(
    () =>
      (products ?? [])
        .map((product) => savedFoodsByKey.get(getFoodKey(product)) ?? product)
        .filter((food) => !localFoods.includes(food)),
    [products, savedFoodsByKey, localFoods],
  );

  return { localFoods, onlineFoods, ...onlineSearch };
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
    products: result.data,
    onlineStatus: isSearchable ? getRequestStatus(result) : 'idle',
    retryOnlineSearch: result.refetch,
  };
}
