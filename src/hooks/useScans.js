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

/** Returns the Paywall's route params for continuing to Scan with `scanParams`. */
export function getScanPaywallParams(scanParams) {
  return { benefit: 'scans', nextRoute: { name: 'Scan', params: scanParams } };
}

/** Returns `openScan(params, { replacesScreen })`, which opens the Paywall when no scan is left. */
export function useOpenScan() {
  const navigation = useNavigation();
  const scansLeft = useScansLeft();

  return (params, { replacesScreen = false } = {}) => {
    if (scansLeft === 0) {
      navigation.navigate('Paywall', getScanPaywallParams(params));
    } else if (replacesScreen) {
      navigation.replace('Scan', params);
    } else {
      navigation.navigate('Scan', params);
    }
  };
}
