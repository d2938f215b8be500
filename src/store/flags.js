/** Two flags outside the database, which tell lost data from a fresh install. */
import AsyncStorage from '@react-native-async-storage/async-storage';

const ONBOARDING_KEY = 'onboardingDone';
const PREMIUM_KEY = 'premiumSource';

export async function readFlags() {
  return {
    isOnboardingDone: (await AsyncStorage.getItem(ONBOARDING_KEY)) === 'true',
    premiumSource: await AsyncStorage.getItem(PREMIUM_KEY),
  };
}

export async function writeFlags({ isOnboardingDone, premiumSource }) {
  await AsyncStorage.multiSet([
    [ONBOARDING_KEY, String(isOnboardingDone)],
    [PREMIUM_KEY, premiumSource],
  ]);
}
