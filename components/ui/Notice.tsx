import { cva } from 'class-variance-authority';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useSpoken } from './use-spoken';

const noticeVariants = cva('gap-3 rounded-xl p-3', {
  variants: {
    tone: {
      accent: 'bg-accent-soft',
      success: 'bg-success-soft',
      warning: 'bg-warning-soft',
      destructive: 'border border-destructive bg-destructive-soft',
    },
  },
});

const ICONS = { accent: Info, success: CircleCheck, warning: TriangleAlert, destructive: CircleAlert };

interface Props {
  tone?: keyof typeof ICONS;
  title?: string;
  message: string;
  /** The way out: usually one button. */
  children?: ReactNode;
}

export function Notice({ tone = 'accent', title, message, children }: Props) {
  const isAlert = tone === 'destructive';
  useSpoken(title === undefined ? message : `${title}. ${message}`, isAlert);
  return (
    <View role={isAlert ? 'alert' : 'status'} className={noticeVariants({ tone })}>
      <View className="flex-row gap-3">
        <Icon of={ICONS[tone]} color={`${tone}-ink`} />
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
  return error ? <Notice tone="destructive" message={error.message} /> : null;
}
