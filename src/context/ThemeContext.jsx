import { createContext, useContext, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { PALETTES } from '../constants/colors';
import LANGUAGES from '../constants/languages.json';
import { ROBOTO_FONTS, SYSTEM_FONTS } from '../constants/typography';
import { useAppStore, useLocale } from './StoreContext';

const ThemeContext = createContext(null);
const styleSheetCaches = { light: new WeakMap(), dark: new WeakMap() };

/** `forcedScheme` overrides the user's choice, for screens that are dark in both themes. */
export function ThemeProvider({ forcedScheme, children }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const chosenScheme = useAppStore((state) => state.settings.colorScheme);
  const scheme = forcedScheme ?? (chosenScheme === 'system' ? systemScheme : chosenScheme);
  const locale = useLocale();

  // A new locale gives a new theme, which re-renders memoized components that format dates.
  const theme = useMemo(
    () => ({
      scheme,
      colors: PALETTES[scheme],
      fonts: LANGUAGES[locale?.language]?.usesSystemFont ? SYSTEM_FONTS : ROBOTO_FONTS,
      direction: locale?.direction,
    }),
    [scheme, locale],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns `createStyles(colors)`, computed once per scheme. */
export function useThemedStyles(createStyles) {
  return getStyleSheet(createStyles, useTheme().scheme);
}

function getStyleSheet(createStyles, scheme) {
  const cache = styleSheetCaches[scheme];
  if (!cache.has(createStyles)) {
    cache.set(createStyles, createStyles(PALETTES[scheme]));
  }
  return cache.get(createStyles);
}
