import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface Props {
  icon: LucideIcon;
  headline: string;
  points?: { icon: LucideIcon; text: string }[];
}

/** Why a step asks for what it does. */
export function Explanation({ icon, headline, points }: Props) {
  return (
    <>
      <View className="items-center gap-4 py-4">
        <View className="h-[88px] w-[88px] items-center justify-center rounded-full bg-accent-soft">
          <Icon of={icon} size={40} />
        </View>
        <Text variant="heading" className="max-w-full text-center text-xl">
          {headline}
        </Text>
      </View>
      {points && (
        <Card className="gap-4">
          {points.map((point) => (
            <View key={point.text} className="flex-row items-center gap-3">
              <Icon of={point.icon} />
              <Text className="flex-1">{point.text}</Text>
            </View>
          ))}
        </Card>
      )}
    </>
  );
}
