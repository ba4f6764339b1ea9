import { View } from 'react-native';

import { Text } from './Text';

const GROUNDS = {
  accent: 'bg-accent-soft',
  success: 'bg-success-soft',
  warning: 'bg-warning-soft',
  subtle: 'bg-muted',
} as const;

export function Tag({ label, tone = 'accent' }: { label: string; tone?: keyof typeof GROUNDS }) {
  return (
    <View className={`rounded-full px-2.5 py-1 ${GROUNDS[tone]}`}>
      <Text variant="caption" tone={tone} className="font-semibold">
        {label}
      </Text>
    </View>
  );
}
