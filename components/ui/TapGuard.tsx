import { useLayoutEffect } from 'react';
import { View, type GestureResponderEvent, type ViewProps } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_MS = 500;
/** How far from the first tap the second may land. */
const REACH_PX = 44;

/** The last tap, for as long as another could make it a double, and whether the screen has changed since. */
const useLastTap = create<{ x: number; y: number; isGuarded: boolean } | null>(() => null);

let expiry: ReturnType<typeof setTimeout> | undefined;

function noteTap({ nativeEvent: { pageX: x, pageY: y } }: GestureResponderEvent): false {
  useLastTap.setState({ x, y, isGuarded: false });
  clearTimeout(expiry);
  expiry = setTimeout(() => useLastTap.setState(null), DOUBLE_TAP_MS);
  return false;
}

const guard = () => useLastTap.setState((tap) => tap && { ...tap, isGuarded: true });

/**
 * Says that the screen changes when this mounts or unmounts. The second half of a double tap then presses
 * nothing, while the rest of the screen answers at once. Routes, sheets and dialogs have one already.
 */
export function TapGuard() {
  useLayoutEffect(() => (guard(), guard), []);
  return null;
}

function Patch() {
  const tap = useLastTap((last) => (last?.isGuarded ? last : null));
  return (
    tap && (
      <View
        aria-hidden
        collapsable={false}
        className="absolute"
        style={{ left: tap.x - REACH_PX, top: tap.y - REACH_PX, width: 2 * REACH_PX, height: 2 * REACH_PX }}
      />
    )
  );
}

/** Where a `TapGuard` takes effect. It must fill the window. */
export function GuardedArea({ className = 'flex-1', children }: ViewProps) {
  return (
    <View className="flex-1 overflow-hidden">
      <View className={className} onStartShouldSetResponderCapture={noteTap}>
        {children}
      </View>
      <Patch />
    </View>
  );
}
