import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Medal from 'lucide-react-native/icons/medal';
import Trophy from 'lucide-react-native/icons/trophy';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { BADGES } from '@/lib/rules/ladder/badges';

const BENEFITS = [
  {
    icon: Dumbbell,
    label: 'All nine exercises',
    detail: 'Adds crunches, plank, mountain climbers, wall sit and shadow boxing.',
  },
  { icon: Trophy, label: 'Weekly challenges', detail: 'Three a week, each with bonus XP.' },
  {
    icon: Medal,
    label: `${BADGES.filter(({ proOnly }) => proOnly).length} more badges`,
    detail: 'Earned with those exercises and challenges.',
  },
];

export function Benefits() {
  return (
    <Card title="What Pro adds" className="gap-4">
      {BENEFITS.map(({ icon, label, detail }) => (
        <View key={label} className="flex-row items-center gap-3">
          <View className="rounded-lg bg-accent-soft p-[10px]">
            <Icon of={icon} />
          </View>
          <View className="flex-1">
            <Text variant="label">{label}</Text>
            <Text variant="small" tone="muted">
              {detail}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}
