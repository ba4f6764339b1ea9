import { LinearGradient } from 'expo-linear-gradient';

const FADE_HEIGHT = 110;

/** Darkens the picture behind the title bar, so that it stays readable in a bright room. */
export function Shade({ topInset }: { topInset: number }) {
  const height = topInset + FADE_HEIGHT;
  return (
    <LinearGradient
      colors={['rgba(0, 0, 0, 0.75)', 'rgba(0, 0, 0, 0.6)', 'rgba(0, 0, 0, 0)']}
      locations={[0, 1 - (0.6 * FADE_HEIGHT) / height, 1]}
      style={{ position: 'absolute', top: 0, left: 0, right: 0, height }}
    />
  );
}
