import { router } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';

import { programSummary } from '@/components/program/wording';
import { LinkRow } from '@/components/ui/LinkRow';
import { mondayOutlook } from '@/lib/rules/program/outlook';
import type { Today } from '@/lib/rules/today';

export function ProgramRow({ today }: { today: Today }) {
  return (
    <LinkRow
      icon={Gauge}
      iconSize={28}
      label="Program"
      detail={programSummary(mondayOutlook(today), today.mission.difficulty)}
      onPress={() => router.navigate('/program')}
    />
  );
}
