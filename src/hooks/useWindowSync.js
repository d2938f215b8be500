import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { useSettings } from '../context/StoreContext';
import { useTheme } from '../context/ThemeContext';

/** Applies the theme and layout direction to the native window and its dialogs. Mount once. */
export function useWindowSync() {
  const { setLayoutDirection, crashReporter } = useServices();
  const { colors, direction } = useTheme();
  const { colorScheme } = useSettings();

  useEffect(() => {
    Appearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme);
  }, [colorScheme]);

  useEffect(() => {
    setBackgroundColorAsync(colors.background);
  }, [colors]);

  useEffect(() => {
    setLayoutDirection(direction).catch((error) => crashReporter.reportError(error));
  }, [direction, setLayoutDirection, crashReporter]);
}
