import type { TextProps } from 'react-native';

import { Text } from '@/components/ui/Text';
import { classes } from '@/lib/theme/classes';

import { LINE_HEIGHT } from './fit-text';

/** Text to be read from two metres. It is already as large as the screen allows, so it does not scale further. */
export function FarText({ size, className, style, ...props }: TextProps & { size: number }) {
  return (
    <Text
      allowFontScaling={false}
      className={classes('font-bold tabular-nums', className)}
      style={[{ fontSize: size, lineHeight: Math.floor(size * (size > 60 ? 1 : LINE_HEIGHT)) }, style]}
      {...props}
    />
  );
}
