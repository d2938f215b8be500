import { useQueryClient } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { deleteUserData, purgeDeletedContent } from '../db/userData';
import { hideToast } from '../utils/toast';
import { useDatabaseWrite } from './useDatabaseWrite';

export function useDeleteAllData() {
  const { database, fileService, crashReporter } = useServices();
  const queryClient = useQueryClient();
  const writeDatabase = useDatabaseWrite();

  return async () => {
    hideToast();
    // Only the store is reloaded. Cached reads of the other tables are dropped, not read again.
    if (await writeDatabase(['profile', 'settings'], deleteUserData)) {
      queryClient.removeQueries({ predicate: ({ meta }) => !meta?.isDeviceState });
      await Promise.all([
        database.runQuery(purgeDeletedContent),
        fileService.deleteCachedFiles(),
      ]).catch((error) => crashReporter.reportError(error));
    }
  };
}
