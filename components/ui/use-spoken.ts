import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has the screen reader say `text` when it appears or changes on the screen in view. On a phone, the roles
 * `alert` and `status` announce nothing.
 */
export function useSpoken(text: string | null, urgent = false): void {
  const screen = use(NavigationContext);
  const speak = useEffectEvent((words: string) => {
    if (screen?.isFocused() === false) return;
    AccessibilityInfo.announceForAccessibilityWithOptions(
      words,
      urgent ? { priority: 'high' } : { queue: true },
    );
  });
  useEffect(() => {
    if (text) speak(text);
  }, [text]);
}
