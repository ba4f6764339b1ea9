import { vars } from 'nativewind';
import { View, type ViewProps } from 'react-native';

import { HSL } from '@/lib/theme/palette';
import { DarkGround } from '@/lib/theme/use-palette';

const DARK = vars(HSL.dark);

/** Gives its children the dark theme whatever the system's. */
export function AlwaysDark({ className = 'flex-1 bg-background', children }: ViewProps) {
  return (
    <DarkGround value>
      <View style={DARK} className={className}>
        {children}
      </View>
    </DarkGround>
  );
}
