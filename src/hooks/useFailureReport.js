import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { showToast } from '../utils/toast';

/** Returns `reportFailure(error, title)`, which tells both the user and the crash reporter. */
export function useFailureReport() {
  const { t } = useTranslation();
  const { crashReporter } = useServices();

  return useCallback(
    (error, title) => {
      crashReporter.reportError(error);
      showToast({ title, detail: t('errors.pleaseRetry'), isError: true });
    },
    [crashReporter, t],
  );
}
