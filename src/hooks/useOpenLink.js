import { openSettings, openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { useFailureReport } from './useFailureReport';

export function useOpenLink() {
  const { t } = useTranslation();
  const reportFailure = useFailureReport();
  const handleError = (error) => reportFailure(error, t('errors.openFailed'));

  return {
    openLink: (url) => openURL(url).catch(handleError),
    openSystemSettings: () => openSettings().catch(handleError),
  };
}
