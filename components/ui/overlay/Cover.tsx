import { useEffect, useEffectEvent, useRef } from 'react';
import { AccessibilityInfo, BackHandler, Keyboard, View } from 'react-native';

import type { CoverProps } from './layers';

/**
 * A plain view, and no `Modal`: iOS refuses to present one while another is up, or a sheet of its own such
 * as the app picker, and React Native then leaves it unseen over the screen for good.
 */
export function Cover({ title, onClose, isTop, children }: CoverProps & { isTop: boolean }) {
  const view = useRef<View>(null);
  const close = useEffectEvent(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    const back = BackHandler.addEventListener('hardwareBackPress', () => (close(), true));
    return () => back.remove();
  }, []);
  useEffect(() => {
    // The native view exists only once this task is over.
    const timer = setTimeout(() => {
      if (isTop && view.current) AccessibilityInfo.sendAccessibilityEvent(view.current, 'focus');
    });
    return () => clearTimeout(timer);
  }, [isTop]);
  return (
    <View
      ref={view}
      role="dialog"
      aria-label={title}
      collapsable={false}
      className="absolute inset-0"
      onAccessibilityEscape={onClose}
    >
      {children}
    </View>
  );
}
