import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

export function NoHistory() {
  return (
    <View className="items-center gap-1 px-4 py-3">
      <Text variant="label" className="text-center">
        Your first mission is waiting
      </Text>
      <Text variant="small" tone="muted" className="text-center">
        Complete it from Home, and your climb starts here.
      </Text>
    </View>
  );
}
