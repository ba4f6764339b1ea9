import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

/** What a screen opened must not stay over the next, which a notification or a sync can bring at any time. */
export function useCloseOnLeave(onClose: () => void): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) onClose();
  }, [isFocused, onClose]);
}
