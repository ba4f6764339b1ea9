import { useEffect } from 'react';

/** The router's own `usePreventRemove` never hears of a browser's Back. */
export function useBack(onBack: (() => void) | null): void {
  useEffect(() => {
    if (!onBack || !('navigation' in window)) return;
    const intercept = (event: NavigateEvent) => {
      if (event.navigationType !== 'traverse' || !event.cancelable) return;
      event.preventDefault();
      onBack();
    };
    window.navigation.addEventListener('navigate', intercept);
    return () => window.navigation.removeEventListener('navigate', intercept);
  }, [onBack]);
}
