import { cva, type VariantProps } from 'class-variance-authority';
import { View } from 'react-native';

import { Text } from './Text';

const tagVariants = cva('rounded-full px-2.5 py-1', {
  variants: {
    tone: {
      accent: 'bg-accent-soft',
      success: 'bg-success-soft',
      warning: 'bg-warning-soft',
      muted: 'bg-muted',
    },
  },
});

export function Tag({ label, tone = 'accent' }: { label: string } & VariantProps<typeof tagVariants>) {
  return (
    <View className={tagVariants({ tone })}>
      <Text variant="caption" tone={tone} className="font-semibold">
        {label}
      </Text>
    </View>
  );
}
