import { useNavigation } from '@react-navigation/native';
import { useIsPremium, useToday } from '../context/StoreContext';
import { getScanCount } from '../db/scanCounterRepository';
import { countScansLeft } from '../domain/freeTierLimits';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Returns today's remaining scans: Infinity with Premium, undefined while loading. */
export function useScansLeft() {
  const today = useToday();
  const isPremium = useIsPremium();
  const scanCount = useDatabaseQuery({
    queryKey: ['scanCount', today],
    tables: ['scanCounters'],
    read: (connection) => getScanCount(connection, today),
  });
  return scanCount === undefined ? undefined : countScansLeft({ isPremium, scanCount });
}

/** Returns `getScanRoute(params)`: the Scan route, or the Paywall when no scan is left. */
export function useScanRoute() {
  const scansLeft = useScansLeft();

  return (params) => {
    const nextRoute = { name: 'Scan', params };
    return scansLeft === 0
      ? { name: 'Paywall', params: { benefit: 'scans', nextRoute } }
      : nextRoute;
  };
}

export function useOpenScan() {
  const navigation = useNavigation();
  const getScanRoute = useScanRoute();
  return (params) => {
    const route = getScanRoute(params);
    navigation.navigate(route.name, route.params);
  };
}
