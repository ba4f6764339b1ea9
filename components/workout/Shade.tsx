import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

const dark = (opacity: number) => `rgba(0, 0, 0, ${opacity})`;

/** Darkens the picture behind the title and the count, so that they stay readable in a bright room. */
export function Shade({ wide }: { wide: boolean }) {
  return (
    <>
      <LinearGradient
        colors={[dark(0.75), dark(0.6), dark(0)]}
        locations={[0, 0.12, 0.26]}
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient
        colors={[dark(0), dark(0.55), dark(0.75)]}
        locations={wide ? [0.5, 0.7, 1] : [0.54, 0.72, 1]}
        {...(wide && { start: { x: 1, y: 0.5 }, end: { x: 0, y: 0.5 } })}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}
