import type { TextProps } from 'react-native';

import { Text } from '@/components/ui/Text';
import { classes } from '@/lib/theme/classes';

/** Text to be read from two metres. It is already as large as the screen allows, so it does not scale further. */
export function FarText({ size, className, ...props }: TextProps & { size: number }) {
  return (
    <Text
      allowFontScaling={false}
      className={classes('font-bold tabular-nums', className)}
      style={{ fontSize: size, lineHeight: Math.round(size * (size > 60 ? 1.02 : 1.15)) }}
      {...props}
    />
  );
}
