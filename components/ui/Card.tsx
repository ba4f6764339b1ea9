import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { classes } from '@/lib/theme/classes';

import { Text } from './Text';

interface Props extends ViewProps {
  title?: string;
  /** Shown at the far end of the title's line. */
  aside?: ReactNode;
}

export function Card({ title, aside, className, children, ...props }: Props) {
  return (
    <View className={classes('gap-3 rounded-xl border border-border bg-card p-4', className)} {...props}>
      {title !== undefined && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text variant="heading" className="shrink">
            {title}
          </Text>
          {aside}
        </View>
      )}
      {children}
    </View>
  );
}
