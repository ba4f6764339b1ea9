import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface Props {
  icon: ComponentProps<typeof Icon>['of'];
  color: ComponentProps<typeof Icon>['color'];
  title: string;
  detail: string;
  /** A control at the far end, which drops below the text when there is no room. */
  children?: ReactNode;
}

export function StatusRow({ icon, color, title, detail, children }: Props) {
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
      <View accessible className="shrink grow-[9] basis-40 flex-row items-center gap-3">
        <Icon of={icon} color={color} />
        <View className="flex-1">
          <Text variant="label">{title}</Text>
          <Text variant="small" tone="subtle">
            {detail}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}
