import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useCanBlock } from '@/lib/hooks/use-can-block';

const ARTWORK = require('@/assets/images/welcome.svg') as number;
const LOCKED_AND_OPEN_APPS = require('@/assets/images/welcome-apps.svg') as number;

export function Pitch() {
  const canBlock = useCanBlock();
  const promise = canBlock
    ? 'The apps you choose stay locked until a short daily workout is done.'
    : 'A short workout each day earns XP, keeps your streak and takes you up ten ranks.';
  return (
    <>
      <View aria-hidden className="overflow-hidden rounded-xl bg-primary">
        <Image source={ARTWORK} accessibilityLabel="" style={{ width: '100%', aspectRatio: 2 }} />
        {canBlock && (
          <Image source={LOCKED_AND_OPEN_APPS} accessibilityLabel="" style={StyleSheet.absoluteFill} />
        )}
      </View>
      <View className="gap-2 py-2">
        <Text variant="display" role="heading" aria-level={1}>
          Move first.{'\n'}Scroll later.
        </Text>
        <Text tone="muted">
          {promise} The camera counts your reps, and its pictures never leave your phone.
        </Text>
      </View>
    </>
  );
}
