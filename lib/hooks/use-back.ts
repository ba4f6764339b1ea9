import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Calls `onBack` in place of what the system's Back does. Null leaves Back alone. */
export function useBack(onBack: (() => void) | null): void {
  useEffect(() => {
    if (!onBack) return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => back.remove();
  }, [onBack]);
}
