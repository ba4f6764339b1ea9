import { useEffect } from 'react';
import { AppState } from 'react-native';

import { watchClock } from '@/lib/services/clock/clock-watch';
import { shield } from '@/lib/services/shield';

/** Keeps the clock confirmed and the shield in line for as long as the app runs. */
export function useLockService(): void {
  useEffect(() => watchClock(), []);
  useEffect(() => shield.watch(), []);
  useEffect(() => {
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') void shield.reconcile();
    });
    return () => foreground.remove();
  }, []);
}
