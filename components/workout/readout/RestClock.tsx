import { View } from 'react-native';

import type { WorkoutDisplay } from '@/lib/services/workout/state';
import { formatClock } from '@/lib/utils/format';

import { amountText } from '../coach/coaching';
import { FarText } from './FarText';
import { PLATE } from './Scrim';

/** The rest between two sets, and what is left to do. */
export function RestClock({ state, size }: { state: WorkoutDisplay; size: number }) {
  if (state.restedSec === null) return null;
  return (
    <View accessible role="timer" className={`items-center px-4 py-2 ${PLATE}`}>
      <FarText size={size}>Rest {formatClock(state.restedSec)}</FarText>
      {state.target !== null && (
        <FarText size={24} className="font-medium">
          {amountText(state)}
        </FarText>
      )}
    </View>
  );
}
