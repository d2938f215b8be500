import { useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { useLocale, useToday } from '../context/StoreContext';
import { findSavedFood } from '../db/foodRepository';
import { incrementScanCount } from '../db/scanCounterRepository';
import { getBarcodeVariants } from '../domain/barcode';
import { isFoodComplete } from '../domain/food';
import { getRequestStatus } from '../utils/requestStatus';
import { useDatabaseWrite } from './useDatabaseWrite';

/** Looks `barcode` up once, in saved foods first. When done, a null `food` means not found. */
export function useBarcodeLookup(barcode) {
  const { database, foodClient } = useServices();
  const { language } = useLocale();
  const today = useToday();
  const writeDatabase = useDatabaseWrite();

  async function lookUpFood({ signal }) {
    for (const variant of getBarcodeVariants(barcode)) {
      const savedFood = await database.runQuery((connection) =>
        findSavedFood(connection, { barcode: variant }),
      );
      if (savedFood) {
        return savedFood;
      }
    }
    const food = await foodClient.lookUpBarcode(barcode, { language, signal });
    if (food && isFoodComplete(food)) {
      await writeDatabase(['scanCounters'], (connection) => incrementScanCount(connection, today));
    }
    return food;
  }

  const result = useQuery({
    queryKey: ['barcodeLookup', barcode],
    queryFn: lookUpFood,
    // Every scan is a new lookup: the food may have been saved or corrected since the last one.
    gcTime: 0,
  });
  return { food: result.data, status: getRequestStatus(result), retryLookup: result.refetch };
}
