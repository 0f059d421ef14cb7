import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Runs on mounting, and each time that the app returns to the foreground. */
export function useOnForeground(run: () => void): void {
  const onForeground = useEffectEvent(run);
  useEffect(() => {
    onForeground();
    const watching = AppState.addEventListener(
      'change',
      (state) => state === 'active' && onForeground(),
    );
    return () => watching.remove();
  }, []);
}
