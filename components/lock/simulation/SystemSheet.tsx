import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Overlay } from '@/components/ui/overlay/Overlay';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Stands in for something that iOS draws, and says so. */
export function SystemSheet({ title, onClose, children }: Props) {
  return (
    <Overlay title={title} onClose={onClose}>
      <View className="flex-1 justify-end bg-black/70">
        <View className="max-h-[92%] w-full max-w-xl self-center rounded-t-2xl border border-border bg-card">
          <ScrollView contentContainerClassName="gap-3 p-4">
            <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
              <Text variant="heading" className="shrink">
                {title}
              </Text>
              <Tag label="Simulation" tone="warning" />
            </View>
            {children}
          </ScrollView>
        </View>
      </View>
    </Overlay>
  );
}
