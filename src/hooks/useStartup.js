import Ionicons from '@expo/vector-icons/Ionicons';
import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useAppStore } from '../context/StoreContext';

const FONTS = { Roboto_400Regular, Roboto_500Medium, Roboto_700Bold, ...Ionicons.font };

SplashScreen.preventAutoHideAsync();

/** Loads fonts and data behind the splash screen. Returns `loading`, `ready` or `failed`. */
export function useStartup() {
  const storeStatus = useAppStore((state) => state.status);
  const initializeStore = useAppStore((state) => state.initializeStore);
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const status = areFontsLoaded || fontError ? storeStatus : 'loading';

  useEffect(() => {
    initializeStore();
  }, [initializeStore]);

  useEffect(() => {
    if (status !== 'loading') {
      SplashScreen.hide();
    }
  }, [status]);

  return status;
}
