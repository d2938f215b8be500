import { useCallback } from 'react';
import { updateSettings } from '../db/settingsRepository';
import { useDatabaseWrite } from './useDatabaseWrite';

export function useUpdateSettings() {
  const writeDatabase = useDatabaseWrite();
  return useCallback(
    (changes) => writeDatabase(['settings'], (connection) => updateSettings(connection, changes)),
    [writeDatabase],
  );
}
