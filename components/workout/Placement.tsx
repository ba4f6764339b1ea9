import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';

import type { Form } from './forms';

/** A phone that stands as the form needs it, beside the words for where it goes. */
export function Placement({ phone, children }: Pick<Form, 'phone'> & { children: ReactNode }) {
  return (
    <View className="flex-row items-center gap-2">
      <View style={{ transform: [{ rotate: phone === 'upright' ? '0deg' : '90deg' }] }}>
        <Icon of={Smartphone} color="accent-ink" size={28} />
      </View>
      <View className="flex-1">{children}</View>
    </View>
  );
}
