import { View } from 'react-native';

import { Insignia } from '@/components/ladder/insignia/Insignia';
import { Text } from '@/components/ui/Text';

export function NoHistory() {
  return (
    <View className="items-center gap-1 py-4">
      <Insignia rankIndex={1} size={56} unearned />
      <Text variant="label" className="text-center">
        Your first mission is waiting
      </Text>
      <Text variant="small" tone="subtle" className="text-center">
        Complete it from Home, and your climb starts here.
      </Text>
    </View>
  );
}
