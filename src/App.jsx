import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import AppContent from './AppContent';
import AppErrorBoundary from './components/AppErrorBoundary';
import QueryProvider from './context/QueryProvider';
import { ServicesProvider } from './context/ServicesContext';
import { StoreProvider } from './context/StoreContext';
import { ThemeProvider } from './context/ThemeContext';

/** `services` are the adapters to the phone and the network; see docs/architecture.md. */
export default function App({ services }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesProvider services={services}>
            <StoreProvider>
              <QueryProvider>
                <ThemeProvider>
                  <AppErrorBoundary>
                    <AppContent />
                  </AppErrorBoundary>
                </ThemeProvider>
              </QueryProvider>
            </StoreProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
