import { useQueryErrorResetBoundary } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import ErrorScreen from './ErrorScreen';

/** Reports a render error or a failed read in `children`, and offers to try again. */
export default function AppErrorBoundary({ onBack, children }) {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  const { reset: resetFailedQueries } = useQueryErrorResetBoundary();

  function handleError(error) {
    crashReporter.reportError(error);
    // An error in the first render would leave the splash screen over the recovery screen.
    SplashScreen.hide();
  }

  return (
    <ErrorBoundary
      onError={handleError}
      onReset={resetFailedQueries}
      fallbackRender={({ resetErrorBoundary }) => (
        <ErrorScreen
          title={t('errors.crashTitle')}
          message={t('errors.crashMessage')}
          onRetry={resetErrorBoundary}
          onBack={onBack}
        />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
