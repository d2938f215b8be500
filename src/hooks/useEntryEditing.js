import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteEntries, saveEntries } from '../db/entryRepository';
import { describeProtein } from '../i18n/foods';
import { showToast } from '../utils/toast';
import { useDatabaseWrite } from './useDatabaseWrite';

export function useUpdateEntry() {
  const writeDatabase = useDatabaseWrite();

  return (entry, changes) => {
    const updatedEntry = { ...entry, ...changes, updatedAt: new Date().toISOString() };
    return writeDatabase(['entries'], (connection) => saveEntries(connection, [updatedEntry]));
  };
}

export function useDeleteEntry() {
  const { t } = useTranslation();
  const writeDatabase = useDatabaseWrite();

  return useCallback(
    async (entry) => {
      const isDeleted = await writeDatabase(['entries'], (connection) =>
        deleteEntries(connection, [entry]),
      );
      if (isDeleted) {
        showToast({
          title: t('entry.deleted'),
          detail: describeProtein(entry),
          isScreenBound: false,
          onUndo: () =>
            writeDatabase(['entries'], (connection) => saveEntries(connection, [entry])),
        });
      }
      return isDeleted;
    },
    [t, writeDatabase],
  );
}
