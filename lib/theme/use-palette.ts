import { useColorScheme } from 'react-native';

import { PALETTES, type Palette } from './palette';

/** The current theme's colours, for what takes no class: SVG, icons and navigation. */
export const usePalette = (): Palette => PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
