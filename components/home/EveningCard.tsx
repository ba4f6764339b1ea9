import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Today } from '@/lib/rules/today';
import { formatMinutes } from '@/lib/utils/format';

import { stakeSentence } from './wording';

interface Props {
  today: Today;
  minutesLeft: number;
  children: ReactNode;
}

/** An open mission late in the day: the time left, what is at stake, and the joker if there is one. */
export function EveningCard({ today, minutesLeft, children }: Props) {
  return (
    <Card className="border-warning bg-warning-soft">
      <View className="flex-row items-center gap-3">
        <Icon of={Hourglass} color="warning-ink" />
        <Text variant="heading" tone="warning" className="flex-1 tabular-nums">
          {formatMinutes(minutesLeft)} left today
        </Text>
      </View>
      <Text variant="small" className="-mt-2">
        {stakeSentence(today)}
      </Text>
      {children}
    </Card>
  );
}
