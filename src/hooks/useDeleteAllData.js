import { useQueryClient } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { useAppStore } from '../context/StoreContext';
import { deleteUserData, purgeDeletedContent } from '../db/userData';
import { hideToast } from '../utils/toast';
import { useDatabaseWrite } from './useDatabaseWrite';

export function useDeleteAllData() {
  const { database, fileService, crashReporter } = useServices();
  const queryClient = useQueryClient();
  const reloadStore = useAppStore((state) => state.reloadStore);
  const writeDatabase = useDatabaseWrite();

  return async () => {
    hideToast();
    // No table is named, because cached reads are removed below instead of read again.
    if (!(await writeDatabase([], deleteUserData))) {
      return;
    }
    await Promise.all([
      database.runQuery(purgeDeletedContent),
      fileService.deleteCachedFiles(),
    ]).catch((error) => crashReporter.reportError(error));
    // After the purge: resetting the language can change the layout direction and restart the app.
    await reloadStore();
    queryClient.removeQueries({ predicate: ({ meta }) => !meta?.isDeviceState });
  };
}
