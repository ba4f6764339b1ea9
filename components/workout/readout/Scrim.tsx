import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

/** Dark enough for white text to keep a contrast of 7 over a white wall. */
export const PLATE = 'rounded-2xl bg-black/70';
const [DARK, CLEAR] = ['rgba(0, 0, 0, 0.7)', 'rgba(0, 0, 0, 0)'];
/** Eased, because a straight fade shows a line at each end. */
const FADE = [DARK, 'rgba(0, 0, 0, 0.6)', 'rgba(0, 0, 0, 0.35)', 'rgba(0, 0, 0, 0.1)', CLEAR] as const;

/** Darkens `height` of the picture from one edge, and fades out over `fade` more. */
export function Scrim({ edge, height, fade }: { edge: 'top' | 'bottom'; height: number; fade: number }) {
  const from = Number(edge === 'bottom');
  return (
    <View
      className="pointer-events-none absolute inset-x-0"
      style={{ [edge]: 0, height, backgroundColor: DARK }}
    >
      <LinearGradient
        colors={FADE}
        start={{ x: 0, y: from }}
        end={{ x: 0, y: 1 - from }}
        style={{ position: 'absolute', left: 0, right: 0, [edge]: height, height: fade }}
      />
    </View>
  );
}
