import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

import { FarText } from '../readout/FarText';

interface Props {
  icon: LucideIcon;
  title: string;
  message: string;
  /** Buttons, each with the class `ACTION`. They stay in view however little room there is. */
  actions: ReactNode;
  children?: ReactNode;
}

export const ACTION = 'grow basis-[130px]';

/** Stands in for the camera while it is not running, and says what to do next. */
export function Panel({ icon, title, message, actions, children }: Props) {
  return (
    <View className="w-full max-w-xl flex-1 gap-3 self-center">
      <ScrollView tabIndex={0} contentContainerClassName="grow justify-center gap-3 py-2">
        <View className="items-center gap-2 pb-2">
          <View className="flex-row flex-wrap items-center justify-center gap-3">
            <View className="rounded-full bg-accent-soft p-3">
              <Icon of={icon} color="accent-ink" size={28} />
            </View>
            <FarText role="heading" aria-level={2} size={32} className="shrink text-center">
              {title}
            </FarText>
          </View>
          <Text tone="muted" className="text-center">
            {message}
          </Text>
        </View>
        {children}
      </ScrollView>
      <View className="flex-row flex-wrap gap-3">{actions}</View>
    </View>
  );
}
