import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 500;

/** Covers its parent for a moment, so that the second of two taps never presses what the first brought up. */
export function TapGuard() {
  const [isUp, setIsUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return isUp && <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill} />;
}
