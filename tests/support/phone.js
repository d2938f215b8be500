/** Controls for the simulated phone: its regional settings, text size, clock and app state. */
import { act } from '@testing-library/react-native';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState, Dimensions } from 'react-native';

const appStateListeners = new Set();

AppState.addEventListener.mockImplementation((_event, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

/** `firstWeekday` is 1 for Sunday, as in expo-localization. */
export function configurePhone({
  languageTag = 'en-GB',
  decimalSeparator = '.',
  firstWeekday = 2,
  uses24hourClock = true,
  timeZone = 'Europe/Berlin',
  fontScale = 1,
} = {}) {
  const [languageCode, regionCode] = languageTag.split('-');
  const size = { width: 390, height: 844, scale: 3, fontScale };
  Dimensions.set({ window: size, screen: size });
  getLocales.mockReturnValue([{ languageTag, languageCode, regionCode, decimalSeparator }]);
  getCalendars.mockReturnValue([{ firstWeekday, uses24hourClock, timeZone }]);
}

/** Advances the fake clock, running the timers and promises that fall due. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs rounds of reads and renders until a screen and the parts that it mounts have their data. */
export async function flushUpdates() {
  for (let round = 0; round < 4; round += 1) {
    await advanceTime(1);
  }
}

export async function setAppState(state) {
  await act(async () => appStateListeners.forEach((listener) => listener(state)));
  await flushUpdates();
}

/** Leaves the app and returns to it, at the local date and time `now` if given. */
export async function returnToApp(now) {
  await setAppState('background');
  if (now) {
    jest.setSystemTime(new Date(now));
  }
  await setAppState('active');
}
