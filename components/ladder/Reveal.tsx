import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, withSpring, withTiming } from 'react-native-reanimated';

interface Props {
  shown: boolean;
  /** The size that it grows from. */
  fromScale?: number;
  children: ReactNode;
}

/** Keeps its place while hidden, so that nothing moves when it appears. Screen readers get it at once. */
export function Reveal({ shown, fromScale = 0.94, children }: Props) {
  const style = useAnimatedStyle(
    () => ({
      opacity: withTiming(shown ? 1 : 0, { duration: 200 }),
      transform: [{ scale: withSpring(shown ? 1 : fromScale, { duration: 400, dampingRatio: 0.55 }) }],
    }),
    [shown, fromScale],
  );
  return <Animated.View style={style}>{children}</Animated.View>;
}
