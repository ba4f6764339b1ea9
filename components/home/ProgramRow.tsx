import { router } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';

import { mondaySentence } from '@/components/program/wording';
import { LinkRow } from '@/components/ui/LinkRow';
import { mondayOutlook } from '@/lib/rules/outlook';
import { MAX_DIFFICULTY } from '@/lib/rules/program';
import type { Today } from '@/lib/rules/today';

/** Leads to the Program screen. It speaks of Monday only while a rise is within reach. */
export function ProgramRow({ today }: { today: Today }) {
  const outlook = mondayOutlook(today);
  const canRise = outlook.best.to > outlook.best.from;
  return (
    <LinkRow
      icon={Gauge}
      iconSize={28}
      label="Program"
      detail={
        canRise ? mondaySentence(outlook) : `Difficulty ${today.mission.difficulty} of ${MAX_DIFFICULTY}`
      }
      onPress={() => router.navigate('/program')}
    />
  );
}
