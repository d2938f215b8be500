import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

/** Calls `onChange(isForeground)` whenever the app leaves or enters the foreground. */
export function useAppStateChange(onChange) {
  const handleChange = useEffectEvent((state) => onChange(state === 'active'));

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => handleChange(state));
    return () => subscription.remove();
  }, []);
}

export function useIsForeground() {
  const [isForeground, setIsForeground] = useState(true);
  useAppStateChange(setIsForeground);
  return isForeground;
}
