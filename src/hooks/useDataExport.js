import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { useLocale, useToday } from '../context/StoreContext';
import { listAllEntries } from '../db/entryRepository';
import { readUserData } from '../db/userData';
import { serializeBackup } from '../domain/backup';
import { mapMeals } from '../domain/mealSplit';
import { serializeSpreadsheet, SPREADSHEET_COLUMNS } from '../domain/spreadsheet';
import { useFailureReport } from './useFailureReport';

/** The share sheet does not report a cancellation, so neither export claims success. */
export function useDataExport() {
  const { t } = useTranslation();
  const { database, fileService } = useServices();
  const { decimalSeparator } = useLocale();
  const today = useToday();
  const reportFailure = useFailureReport();

  async function shareExport({ name, mimeType, read, serialize }) {
    try {
      const content = serialize(await database.runQuery(read));
      await fileService.shareFile({ name, mimeType, content });
    } catch (error) {
      reportFailure(error, t('errors.exportFailed'));
    }
  }

  return {
    shareBackup: () =>
      shareExport({
        name: `aminote-backup-${today}.json`,
        mimeType: 'application/json',
        read: readUserData,
        serialize: serializeBackup,
      }),
    shareSpreadsheet: () =>
      shareExport({
        name: `aminote-entries-${today}.csv`,
        mimeType: 'text/csv',
        read: listAllEntries,
        serialize: (entries) =>
          serializeSpreadsheet(entries, {
            columnTitles: SPREADSHEET_COLUMNS.map((column) => t(`spreadsheet.${column}`)),
            mealNames: mapMeals((meal) => t(`meals.${meal}`)),
            decimalSeparator,
          }),
      }),
  };
}
