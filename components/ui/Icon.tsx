import type { LucideIcon } from 'lucide-react-native';

import type { ColorName } from '@/lib/theme/palette';
import { usePalette } from '@/lib/theme/use-palette';

interface Props {
  /** Import it as `lucide-react-native/icons/NAME`: the package's index adds megabytes to the bundle. */
  of: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or the text beside it carries the meaning. */
export function Icon({ of: Glyph, color = 'accent', size = 20 }: Props) {
  const palette = usePalette();
  return <Glyph aria-hidden size={size} color={palette[color]} style={{ flexShrink: 0 }} />;
}
