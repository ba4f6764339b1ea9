import { Image } from 'expo-image';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useCanBlock } from '@/lib/hooks/use-can-block';

const ARTWORK = require('@/assets/images/welcome.svg') as number;

export function Pitch() {
  const promise = useCanBlock()
    ? 'The apps you choose stay locked until a short daily workout is done.'
    : 'A short workout each day earns XP, keeps your streak and takes you up ten ranks.';
  return (
    <>
      <View aria-hidden className="overflow-hidden rounded-xl bg-primary">
        <Image source={ARTWORK} accessibilityLabel="" style={{ width: '100%', aspectRatio: 2 }} />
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
