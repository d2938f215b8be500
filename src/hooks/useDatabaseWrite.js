import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { useAppStore } from '../context/StoreContext';
import { useFailureReport } from './useFailureReport';

const STORE_TABLES = ['profile', 'settings'];

/**
 * Returns `writeDatabase(tables, write)`, which runs `write(connection)` in one transaction and
 * refreshes whatever reads `tables`. A failed write shows an error toast and resolves to false.
 */
export function useDatabaseWrite() {
  const { t } = useTranslation();
  const { database } = useServices();
  const queryClient = useQueryClient();
  const reloadStore = useAppStore((state) => state.reloadStore);
  const reportFailure = useFailureReport();

  return useCallback(
    async (tables, write) => {
      const isChanged = (table) => tables.includes(table);
      try {
        await database.runTransaction(write);
        if (STORE_TABLES.some(isChanged)) {
          await reloadStore();
        }
      } catch (error) {
        reportFailure(error, t('errors.saveFailed'));
        return false;
      }
      await queryClient.invalidateQueries({
        predicate: ({ meta }) => meta?.tables?.some(isChanged),
      });
      return true;
    },
    [database, queryClient, reloadStore, reportFailure, t],
  );
}
