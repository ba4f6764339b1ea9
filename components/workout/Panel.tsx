import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface Props {
  icon: LucideIcon;
  title: string;
  message: string;
  children: ReactNode;
}

/** Stands in for the camera while it is not running, and says what to do next. */
export function Panel({ icon, title, message, children }: Props) {
  return (
    <ScrollView contentContainerClassName="w-full max-w-md grow justify-center gap-3 self-center px-2.5 py-4">
      <View className="items-center gap-2 pb-3">
        <View className="rounded-full bg-accent-soft p-4">
          <Icon of={icon} color="accent-ink" size={32} />
        </View>
        <Text variant="heading" className="text-center text-2xl">
          {title}
        </Text>
        <Text tone="muted" className="text-center">
          {message}
        </Text>
      </View>
      {children}
    </ScrollView>
  );
}
