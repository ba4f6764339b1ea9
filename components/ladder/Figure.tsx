import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

/** A number with its name below. Several share a wrapping row. */
export function Figure({ value, name }: { value: string; name: string }) {
  return (
    <View accessible className="shrink grow items-center">
      <Text className="text-xl font-bold tabular-nums">{value}</Text>
      <Text variant="caption" tone="muted">
        {name}
      </Text>
    </View>
  );
}
