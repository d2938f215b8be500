import { useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import AppErrorBoundary from '../components/AppErrorBoundary';
import { hideScreenToast } from '../utils/toast';

const ROOT_ROUTES = ['Tabs', 'Onboarding'];

/**
 * Wraps each stack screen. It has its own safe area, since an iOS modal starts below the status
 * bar.
 */
export default function ScreenLayout({ navigation, route, children }) {
  useEffect(hideScreenToast, []);

  return (
    <SafeAreaProvider>
      <AppErrorBoundary onBack={ROOT_ROUTES.includes(route.name) ? undefined : navigation.goBack}>
        {children}
      </AppErrorBoundary>
    </SafeAreaProvider>
  );
}
