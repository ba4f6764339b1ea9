import { View } from 'react-native';

import { EXERCISES } from '@/lib/rules/exercises';
import { isMet } from '@/lib/rules/program';
import type { WorkoutDisplay } from '@/stores/workout';

import { hintText } from './coaching';
import { FarText } from './FarText';

const TONES = {
  plain: { box: 'bg-black/75', text: 'text-white' },
  warning: { box: 'bg-warning', text: 'text-black' },
  success: { box: 'bg-success', text: 'text-black' },
};

interface Message {
  tone: keyof typeof TONES;
  title: string;
  detail?: string;
}

function messageFor({
  exerciseId,
  stage,
  phase,
  hint,
  breath,
  targets,
  picture,
}: WorkoutDisplay): Message | null {
  if (stage === 'met') {
    const next = targets.find((target) => !isMet(target));
    return { tone: 'success', title: 'Done', detail: next && `Next: ${EXERCISES[next.exerciseId].name}` };
  }
  if (!picture) return { tone: 'plain', title: 'Starting the camera…' };
  const title = hint && hintText(exerciseId, hint);
  if (stage === 'setup') {
    if (title) return { tone: 'plain', title, detail: 'Counting starts by itself' };
    return phase === 'counting' && !breath
      ? { tone: 'success', title: 'Ready', detail: 'Start when you like' }
      : null;
  }
  if (phase === 'away')
    return { tone: 'warning', title: title ?? hintText(exerciseId, 'step_in'), detail: 'Counting paused' };
  return title ? { tone: 'warning', title } : null;
}

/** The one thing that the member should read now, if any. */
export function Banner({ state, size }: { state: WorkoutDisplay; size: number }) {
  const message = messageFor(state);
  if (!message) return null;
  const { box, text } = TONES[message.tone];
  return (
    <View accessible role="alert" className={`max-w-full self-center rounded-2xl px-5 py-2.5 ${box}`}>
      <FarText size={message.tone === 'plain' ? size * 0.8 : size} className={`text-center ${text}`}>
        {message.title}
      </FarText>
      {message.detail !== undefined && (
        <FarText size={size * 0.55} className={`text-center font-semibold ${text}`}>
          {message.detail}
        </FarText>
      )}
    </View>
  );
}
