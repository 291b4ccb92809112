import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Timers stand still in the background, and the device's settings may have changed meanwhile. */
export function useOnForeground(callback: () => unknown): void {
  const onForeground = useEffectEvent(callback);
  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      state => state === 'active' && onForeground(),
    );
    return () => subscription.remove();
  }, []);
}
