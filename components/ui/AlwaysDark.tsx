import { vars } from 'nativewind';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HSL } from '@/lib/theme/palette';
import { DarkGround } from '@/lib/theme/use-palette';

const DARK = vars(HSL.dark);

/** Gives its children the dark theme whatever the system's, for what lies over the camera. */
export function AlwaysDark({ children }: { children: ReactNode }) {
  return (
    <DarkGround value>
      <View style={DARK} className="flex-1 bg-background">
        {children}
      </View>
    </DarkGround>
  );
}
