import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Insignia } from '@/components/ladder/insignia/Insignia';
import { metalOfRank } from '@/components/ladder/insignia/rank-metal';
import { LockDial } from '@/components/ladder/LockDial';
import { AlwaysDark } from '@/components/ui/AlwaysDark';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useCanBlock } from '@/lib/hooks/use-can-block';
import { useLocksApps } from '@/lib/hooks/use-locks-apps';
import { useShieldStatus } from '@/lib/hooks/use-shield';
import { isOpen } from '@/lib/rules/missions/mission';
import type { Today } from '@/lib/rules/today';
import { PALETTES } from '@/lib/theme/palette';
import type { ExerciseId } from '@/types/exercise';

import { Tomorrow } from './Tomorrow';
import { WeekStrip } from './WeekStrip';
import { blockingDetail, effortSentence, lockTitle } from './wording';

const ROW = 'flex-row flex-wrap items-center gap-x-4 gap-y-2';

/** The lock, the mission's progress and the time it will take. Where apps can be blocked it leads to their list. */
function LockSummary({ today }: { today: Today }) {
  const { mission, unlocked, progress } = today;
  const status = useShieldStatus();
  const canBlock = useCanBlock();
  const title = lockTitle(today, useLocksApps());
  const effort = effortSentence(today);
  const detail = blockingDetail(status);
  const summary = (
    <>
      <LockDial
        targets={mission.targets}
        open={unlocked}
        closedColor={metalOfRank(progress.rankIndex).light}
      />
      <View className="shrink grow basis-32 gap-0.5">
        <Text className="text-2xl font-bold leading-tight tracking-tight">{title}</Text>
        {effort !== null && <Text variant="label">{effort}</Text>}
        {canBlock && (
          <View className="flex-row items-center">
            <Text variant="small" className="shrink text-foreground/80">
              {detail}
            </Text>
            <Icon of={ChevronRight} size={16} color="foreground" />
          </View>
        )}
      </View>
    </>
  );
  if (!canBlock) return <View className={ROW}>{summary}</View>;
  return (
    <Pressable
      role="button"
      aria-label={[title, effort, detail, 'Blocked apps'].filter(Boolean).join('. ')}
      onPress={() => router.push('/blocked-apps')}
      className={`${ROW} active:opacity-70`}
    >
      {summary}
    </Pressable>
  );
}

/** A rim of the rank's metal, with its insignia set faintly into the corner. */
function Plate({ today, children }: { today: Today; children: ReactNode }) {
  const { rankIndex } = today.progress;
  const metal = metalOfRank(rankIndex);
  return (
    <View
      className={`gap-4 overflow-hidden rounded-2xl border-[1.5px] p-4 ${today.unlocked ? 'bg-success-soft' : 'bg-card'}`}
      style={{ borderColor: metal.shade }}
    >
      {!today.unlocked && (
        <LinearGradient colors={[metal.enamelShade, PALETTES.dark.card]} style={StyleSheet.absoluteFill} />
      )}
      <View className="absolute -right-6 -top-4 rotate-12 opacity-15">
        <Insignia rankIndex={rankIndex} size={140} />
      </View>
      <LockSummary today={today} />
      <WeekStrip today={today} date={today.mission.date} />
      {children}
    </View>
  );
}

/** The top of Home. It is dark and holds the main button until the day is earned, and then turns green. */
export function Hero({ today, onExercise }: { today: Today; onExercise: (id: ExerciseId) => void }) {
  const { mission, unlocked, tomorrow } = today;
  const plate = (
    <Plate today={today}>
      {isOpen(mission) ? (
        <Button
          label={mission.status === 'in_progress' ? 'Resume' : 'Start'}
          onPress={() => router.push('/workout')}
        />
      ) : (
        <Tomorrow targets={tomorrow} onExercise={onExercise} />
      )}
    </Plate>
  );
  return unlocked ? plate : <AlwaysDark className="rounded-2xl">{plate}</AlwaysDark>;
}
