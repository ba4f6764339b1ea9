import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';
import { Path, type PathProps } from 'react-native-svg';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface Props<Layer extends string> extends Pick<PathProps, 'stroke' | 'strokeWidth' | 'strokeOpacity'> {
  paths: Pick<DerivedValue<Record<Layer, string>>, 'value'>;
  layer: Layer;
}

/** A round-ended line that follows a shared value, so that moving it renders nothing in React. */
export function LivePath<Layer extends string>({ paths, layer, ...stroke }: Props<Layer>) {
  const animatedProps = useAnimatedProps(() => ({ d: paths.value[layer] }));
  return (
    <AnimatedPath
      animatedProps={animatedProps}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
      {...stroke}
    />
  );
}
