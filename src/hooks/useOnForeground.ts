import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `callback` each time the app returns from the background. */
export function useOnForeground(callback: () => void): void {
  const handleForeground = useEffectEvent(callback);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        handleForeground();
      }
    });
    return () => subscription.remove();
  }, []);
}
