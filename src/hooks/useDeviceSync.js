import { focusManager } from '@tanstack/react-query';
import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { useEffect, useState } from 'react';
import { useAppStore } from '../context/StoreContext';
import { useAppStateChange } from './useAppState';

const MS_PER_MINUTE = 60_000;

/** Synchronizes the store with the phone's clock, time zone and language. Mount once. */
export function useDeviceSync() {
  const refreshClock = useAppStore((state) => state.refreshClock);
  const refreshLocale = useAppStore((state) => state.refreshLocale);
  const [launchTimeZone] = useState(getTimeZone);

  useEffect(() => {
    let timer;
    function handleTick() {
      refreshClock();
      timer = setTimeout(handleTick, MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE));
    }
    handleTick();
    return () => clearTimeout(timer);
  }, [refreshClock]);

  useAppStateChange((isForeground) => {
    focusManager.setFocused(isForeground);
    if (!isForeground) {
      return;
    }
    // Hermes keeps the time zone that it started with.
    if (getTimeZone() !== launchTimeZone) {
      reloadAppAsync('Time zone changed');
    }
    refreshClock();
    refreshLocale();
  });
}

function getTimeZone() {
  return getCalendars()[0].timeZone;
}
