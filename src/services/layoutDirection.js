import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

const REQUESTED_DIRECTION_KEY = 'requestedLayoutDirection';

/** `direction` is 'ltr' or 'rtl'. React Native applies a new direction only after a reload. */
export async function setLayoutDirection(direction) {
  const isRtl = direction === 'rtl';
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);

  // The stored request survives the reload, so a reload that has no effect is not repeated.
  const previousDirection = await AsyncStorage.getItem(REQUESTED_DIRECTION_KEY);
  if (previousDirection === direction) {
    return;
  }
  await AsyncStorage.setItem(REQUESTED_DIRECTION_KEY, direction);
  if (I18nManager.isRTL !== isRtl) {
    await reloadAppAsync('Layout direction changed');
  }
}
