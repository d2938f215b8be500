import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { countUserData, replaceUserData } from '../db/userData';
import { assertBackupSize, BackupError, parseBackup } from '../domain/backup';
import { showToast } from '../utils/toast';
import { useDatabaseWrite } from './useDatabaseWrite';
import { useRequestNotificationPermission } from './useNotificationPermission';

const TABLES = ['profile', 'settings', 'dayGoals', 'presets', 'foods', 'entries'];
const IDLE_STATE = { step: 'idle' };

/** `state.step` is `idle`, `rejected`, `confirming` or `restoring`. */
export function useBackupRestore() {
  const { t } = useTranslation();
  const { database, fileService, crashReporter } = useServices();
  const writeDatabase = useDatabaseWrite();
  const requestPermission = useRequestNotificationPermission();
  const [state, setState] = useState(IDLE_STATE);

  async function pickBackup() {
    try {
      const file = await fileService.pickFile();
      if (file) {
        assertBackupSize(file.sizeBytes);
        const userData = parseBackup(await file.readText());
        const currentCounts = await database.runQuery(countUserData);
        setState({ step: 'confirming', userData, currentCounts });
      }
    } catch (error) {
      if (error instanceof BackupError) {
        setState({ step: 'rejected', reason: error.reason, path: error.path });
      } else {
        crashReporter.reportError(error);
        setState({ step: 'rejected', reason: 'unreadable' });
      }
    }
  }

  async function confirmRestore() {
    const { userData } = state;
    const showProgress = (progress) => setState({ step: 'restoring', progress });
    showProgress(0);
    const isRestored = await writeDatabase(TABLES, (connection) =>
      replaceUserData(connection, userData, showProgress),
    );
    setState(IDLE_STATE);
    if (!isRestored) {
      return;
    }
    showToast({ title: t('restore.done') });
    // Notification permission does not move to a new phone with the backup.
    if (userData.preferences.reminderOn) {
      requestPermission();
    }
  }

  return { state, pickBackup, confirmRestore, cancelRestore: () => setState(IDLE_STATE) };
}
