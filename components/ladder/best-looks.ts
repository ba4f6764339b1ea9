import type { LucideIcon } from 'lucide-react-native';
import Medal from 'lucide-react-native/icons/medal';
import Zap from 'lucide-react-native/icons/zap';

import type { NewBest } from '@/lib/rules/bests';

export const BEST_LOOKS: Record<NewBest['kind'], { name: string; icon: LucideIcon }> = {
  session: { name: 'Best session', icon: Medal },
  set: { name: 'Longest set', icon: Zap },
};
