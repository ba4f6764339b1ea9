import { View } from 'react-native';

import { Earnings } from '@/components/ladder/Earnings';
import { ExerciseTile } from '@/components/ladder/ExerciseTile';
import { Failure } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useActivity } from '@/lib/hooks/use-past';
import { formatDate } from '@/lib/utils/format';
import type { IsoDate, MissionStatus } from '@/types/records';

const OPEN = 'The mission is still open.';

const SENTENCES: Record<MissionStatus, string> = {
  completed: 'You completed the mission.',
  joker: 'You used the joker. It kept the streak, and the mission paid no XP.',
  missed: 'The mission was missed.',
  pending: OPEN,
  in_progress: OPEN,
};

interface Props {
  date: IsoDate;
  status: MissionStatus;
  isWaiting: boolean;
  onClose: () => void;
}

/** What was done and paid on one date, in the mission and outside it. */
export function DaySheet({ date, status, isWaiting, onClose }: Props) {
  const { data, error } = useActivity({ from: date, to: date });
  return (
    <Sheet title={formatDate(date, 'EEEE d MMMM')} onClose={onClose}>
      <Text tone="muted">
        {SENTENCES[status]}
        {isWaiting && ' What you did shows here once this phone is online.'}
      </Text>
      <Failure error={error} />
      {data && data.totals.length > 0 && (
        <View role="list" aria-label="Exercises done" className="flex-row flex-wrap gap-2">
          {data.totals.map(({ exerciseId, count }) => (
            <View
              key={exerciseId}
              accessible
              role="listitem"
              className="grow basis-[4.5rem] rounded-xl bg-muted"
            >
              <ExerciseTile exerciseId={exerciseId} count={count} />
            </View>
          ))}
        </View>
      )}
      {data && data.entries.length > 0 && <Earnings entries={data.entries} />}
    </Sheet>
  );
}
