import { useTranslation } from 'react-i18next';
import RestoreDialog from '../../../components/RestoreDialog';
import NavigationRow from '../../../components/ui/NavigationRow';
import { useBackupRestore } from '../../../hooks/useBackupRestore';
import { useDataExport } from '../../../hooks/useDataExport';
import SettingsSection from './SettingsSection';

export default function DataSection() {
  const { t } = useTranslation();
  const { shareBackup, shareSpreadsheet } = useDataExport();
  const restore = useBackupRestore();

  return (
    <>
      <SettingsSection title={t('settings.dataSection')} note={t('settings.dataNote')}>
        <NavigationRow icon="share" title={t('settings.backUp')} onPress={shareBackup} />
        <NavigationRow icon="download" title={t('restore.action')} onPress={restore.pickBackup} />
        <NavigationRow
          icon="grid"
          title={t('settings.exportSpreadsheet')}
          onPress={shareSpreadsheet}
        />
      </SettingsSection>
      <RestoreDialog restore={restore} />
    </>
  );
}
