import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ErrorScreen from './components/ErrorScreen';
import ToastHost from './components/ui/ToastHost';
import { useAppStore } from './context/StoreContext';
import { useTheme } from './context/ThemeContext';
import { useEntitlementSync } from './hooks/useBilling';
import { useDeviceSync } from './hooks/useDeviceSync';
import { useReminderSync } from './hooks/useReminderSync';
import { useStartup } from './hooks/useStartup';
import { useWindowSync } from './hooks/useWindowSync';
import RootNavigator from './navigation/RootNavigator';

export default function AppContent() {
  const { t } = useTranslation();
  const { direction } = useTheme();
  const status = useStartup();
  const initializeStore = useAppStore((state) => state.initializeStore);

  return (
    <View dir={direction} style={styles.content}>
      {status === 'failed' && (
        <ErrorScreen
          title={t('errors.databaseTitle')}
          message={t('errors.databaseMessage')}
          onRetry={initializeStore}
        />
      )}
      {status === 'ready' && (
        <>
          <RootNavigator />
          <ToastHost />
          <BackgroundSync />
        </>
      )}
    </View>
  );
}

/** A component of its own, so that the state which these hooks follow re-renders no screen. */
function BackgroundSync() {
  useDeviceSync();
  useWindowSync();
  useEntitlementSync();
  useReminderSync();
  return null;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
