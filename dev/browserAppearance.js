import { Appearance } from 'react-native';

/** Supplies `Appearance.setColorScheme`, which React Native Web lacks. */
export function installBrowserAppearance() {
  Appearance.setColorScheme = (scheme) => {
    document.documentElement.style.colorScheme = scheme === 'unspecified' ? 'light dark' : scheme;
  };
}
