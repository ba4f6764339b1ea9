import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  iconSize?: number;
  label: string;
  detail?: string;
  aside?: ReactNode;
  onPress: () => void;
}

/** A row that leads to another screen. */
export function LinkRow({ icon, iconSize, label, detail, aside, onPress }: Props) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-3 active:opacity-60"
    >
      <Icon of={icon} size={iconSize} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 py-1">
        <View className="shrink grow basis-20">
          <Text variant="label">{label}</Text>
          {detail !== undefined && (
            <Text variant="small" tone="muted">
              {detail}
            </Text>
          )}
        </View>
        {aside}
      </View>
      <Icon of={ChevronRight} color="muted-foreground" />
    </Pressable>
  );
}
