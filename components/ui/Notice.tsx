import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

const TONES = {
  accent: { box: 'bg-accent-soft', icon: Info },
  success: { box: 'bg-success-soft', icon: CircleCheck },
  warning: { box: 'bg-warning-soft', icon: TriangleAlert },
  danger: { box: 'border border-danger bg-danger-soft', icon: CircleAlert },
} as const;

interface Props {
  tone?: keyof typeof TONES;
  title?: string;
  message: string;
  /** The way out: usually one button. */
  children?: ReactNode;
}

export function Notice({ tone = 'accent', title, message, children }: Props) {
  return (
    <View role={tone === 'danger' ? 'alert' : 'status'} className={`gap-3 rounded-xl p-3 ${TONES[tone].box}`}>
      <View className="flex-row gap-3">
        <Icon of={TONES[tone].icon} color={`${tone}-ink`} />
        <View className="flex-1 gap-0.5">
          {title !== undefined && (
            <Text variant="small" tone={tone} className="font-semibold">
              {title}
            </Text>
          )}
          <Text variant="small">{message}</Text>
        </View>
      </View>
      {children}
    </View>
  );
}

/** Shows why an action failed, and nothing while it has not. */
export function Failure({ error }: { error: Error | null | undefined }) {
  return error ? <Notice tone="danger" message={error.message} /> : null;
}
