import Sparkles from 'lucide-react-native/icons/sparkles';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

import { giftsOf } from './wording';

/** What a rank brings. */
export function Gifts({ rankIndex }: { rankIndex: number }) {
  return (
    <View role="list" className="max-w-full gap-2">
      {giftsOf(rankIndex).map((gift) => (
        <View key={gift} role="listitem" className="flex-row items-center gap-2">
          <Icon of={Sparkles} size={16} />
          <Text variant="small" className="shrink">
            {gift}
          </Text>
        </View>
      ))}
    </View>
  );
}
