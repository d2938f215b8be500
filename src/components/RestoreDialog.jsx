import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_BACKUP_MEGABYTES } from '../constants/limits';
import { useProfile } from '../context/StoreContext';
import { formatPercent } from '../i18n/format';
import RestoreSummary from './RestoreSummary';
import Button from './ui/Button';
import ButtonRow from './ui/ButtonRow';
import Dialog from './ui/Dialog';
import ProgressBar from './ui/ProgressBar';

/** Shows the current step of `useBackupRestore`. */
export default function RestoreDialog({ restore: { state, confirmRestore, cancelRestore } }) {
  const { t } = useTranslation();
  const profile = useProfile();

  if (state.step === 'rejected') {
    const message = t(`restore.reasons.${state.reason}`, {
      path: state.path,
      megabytes: MAX_BACKUP_MEGABYTES,
    });
    return (
      <Dialog
        icon="document"
        tone="warning"
        title={t('restore.rejectedTitle')}
        message={message}
        onClose={cancelRestore}
      >
        <Button label={t('common.close')} onPress={cancelRestore} />
      </Dialog>
    );
  }

  if (state.step === 'confirming') {
    return (
      <Dialog
        icon="download"
        title={t('restore.confirmTitle')}
        message={profile && t('restore.replaceWarning')}
        onClose={cancelRestore}
      >
        <RestoreSummary userData={state.userData} profile={profile} counts={state.currentCounts} />
        <ButtonRow
          buttons={[
            { label: t('common.cancel'), variant: 'secondary', onPress: cancelRestore },
            {
              label: t('restore.confirm'),
              variant: profile ? 'danger' : 'primary',
              onPress: confirmRestore,
            },
          ]}
        />
      </Dialog>
    );
  }

  if (state.step === 'restoring') {
    const percent = Math.floor(state.progress * 100);
    // The transaction cannot be interrupted, so Android's Back button does nothing.
    return (
      <Dialog
        icon="download"
        title={t('restore.progress')}
        message={formatPercent(percent)}
        onClose={() => {}}
      >
        <View
          accessible
          role="progressbar"
          aria-label={t('restore.progress')}
          aria-valuenow={percent}
          aria-valuemin={0}
          aria-valuemax={100}
        >
          <ProgressBar fraction={state.progress} />
        </View>
      </Dialog>
    );
  }

  return null;
}
