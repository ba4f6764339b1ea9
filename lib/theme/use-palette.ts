import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

import { PALETTES, type Palette } from './palette';

export const DarkGround = createContext(false);

/** The current theme's colours, for what takes no class: SVG, icons and navigation. */
export function usePalette(): Palette {
  const systemIsDark = useColorScheme() === 'dark';
  return PALETTES[use(DarkGround) || systemIsDark ? 'dark' : 'light'];
}
