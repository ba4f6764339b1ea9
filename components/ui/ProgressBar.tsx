import { cva } from 'class-variance-authority';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

const fillVariants = cva('h-full rounded-full', {
  variants: { isFull: { true: 'bg-success', false: 'bg-accent' } },
});

interface Props {
  label: string;
  value: number;
  max: number;
}

/** Glides to each new value, unless the member asks for reduced motion, and turns green when full. */
export function ProgressBar({ label, value, max }: Props) {
  const now = Math.min(value, max);
  const percent = (100 * now) / max;
  const width = useAnimatedStyle(() => ({ height: '100%', width: withTiming(`${percent}%`) }), [percent]);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={now}
      className="h-2 overflow-hidden rounded-full bg-muted"
    >
      <Animated.View style={width}>
        <View className={fillVariants({ isFull: now === max })} />
      </Animated.View>
    </View>
  );
}
