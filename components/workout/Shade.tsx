import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

const dark = (opacity: number) => `rgba(0, 0, 0, ${opacity})`;

/** Darkens the picture behind the title and the count, so that they stay readable in a bright room. */
export function Shade({ wide }: { wide: boolean }) {
  return (
    <>
      <LinearGradient
        colors={[dark(0.75), dark(0.55), dark(0)]}
        locations={wide ? [0, 0.14, 0.32] : [0, 0.33, 0.5]}
        style={StyleSheet.absoluteFill}
      />
      {wide && (
        <LinearGradient
          colors={[dark(0.6), dark(0.5), dark(0)]}
          locations={[0, 0.34, 0.52]}
          start={{ x: 0, y: 0.5 }}
          end={{ x: 1, y: 0.5 }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
}
