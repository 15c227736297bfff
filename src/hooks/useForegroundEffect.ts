import { useEffect } from 'react';
import { AppState } from 'react-native';

/** iOS reports `inactive` under system dialogs and at launch, when the app is still on screen. */
export function isInForeground(): boolean {
  return AppState.currentState !== 'background';
}

/**
 * Runs `callback` on mount and at each return to the foreground, and then every `intervalMs`
 * while the app stays there. `callback` must be stable.
 */
export function useForegroundEffect(callback: () => unknown, intervalMs?: number): void {
  useEffect(() => {
    let timer: ReturnType<typeof setInterval> | undefined;
    const handleStateChange = () => {
      clearInterval(timer);
      if (!isInForeground()) return;
      callback();
      if (intervalMs) timer = setInterval(callback, intervalMs);
    };
    handleStateChange();
    const subscription = AppState.addEventListener('change', handleStateChange);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [callback, intervalMs]);
}
