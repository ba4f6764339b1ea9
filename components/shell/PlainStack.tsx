import { Stack } from 'expo-router';

/** Screens draw their own title bars. */
export function PlainStack() {
  return <Stack screenOptions={{ headerShown: false }} />;
}
