import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { useTheme } from '../context/ThemeContext';

/** Applies the theme's background and layout direction to the native window. Mount once. */
export function useWindowSync() {
  const { setLayoutDirection } = useServices();
  const { colors, direction } = useTheme();

  useEffect(() => {
    setBackgroundColorAsync(colors.background);
  }, [colors]);

  useEffect(() => {
    setLayoutDirection(direction);
  }, [direction, setLayoutDirection]);
}
