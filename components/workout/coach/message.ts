import { EXERCISES } from '@/lib/rules/program/exercises';
import { countsPastTarget } from '@/lib/services/workout/reducer';
import type { WorkoutDisplay } from '@/lib/services/workout/state';
import { formatClock } from '@/lib/utils/format';

import { amountText, BEST_TITLES, BREATH_CUES, diagnose, hintText, invitation } from './coaching';

export interface Message {
  /** `quiet` is the ordinary course of things. The others are alerts. */
  tone: 'quiet' | 'plain' | 'tip' | 'warning' | 'success';
  title: string;
  detail?: string;
}

const restClock = (seconds: number, detail: string): Message => ({
  tone: 'quiet',
  title: `Rest ${formatClock(seconds)}`,
  detail,
});

/** The one thing that the member should read now, the most pressing first. While all goes well, the count is enough. */
export function messageFor(state: WorkoutDisplay): Message | null {
  const { exerciseId, stage, camera, phase, help, hint, tip, breath, justPassed } = state;
  if (stage === 'saving') {
    return state.saveError
      ? { tone: 'warning', title: 'Not saved yet' }
      : { tone: 'quiet', title: 'Saving…' };
  }
  if (justPassed && !hint && camera === 'live') {
    return { tone: 'success', title: BEST_TITLES[justPassed.kind], detail: `It was ${justPassed.previous}` };
  }
  if (stage === 'met') {
    return {
      tone: 'success',
      title: 'Done',
      detail: countsPastTarget(state) ? invitation(exerciseId) : undefined,
    };
  }
  if (camera === 'starting') return { tone: 'plain', title: 'Starting the camera…' };
  if (camera === 'stalled')
    return { tone: 'warning', title: 'The camera has frozen', detail: 'Counting paused' };
  if (stage === 'rest') return restClock(state.restSecLeft, `Next: ${EXERCISES[exerciseId].name}`);
  if (help) {
    const { problem, remedy } = diagnose(exerciseId, help);
    return { tone: 'warning', title: problem, detail: remedy };
  }
  const advice = hint && hintText(exerciseId, hint);
  if (stage === 'counting' && phase === 'away') {
    return { tone: 'warning', title: advice ?? hintText(exerciseId, 'step_in'), detail: 'Counting paused' };
  }
  if (advice) return { tone: stage === 'setup' ? 'plain' : 'warning', title: advice };
  if (state.restedSec !== null) return restClock(state.restedSec, amountText(state));
  // Once a breath has counted, the circle is cue enough.
  if (breath && (stage === 'setup' || state.count === 0)) return { tone: 'quiet', ...BREATH_CUES[breath] };
  if (stage === 'setup') {
    return phase === 'counting'
      ? { tone: 'success', title: 'Ready', detail: 'Start when you like' }
      : { tone: 'plain', title: 'Get into place', detail: 'Counting starts by itself' };
  }
  return tip && { tone: 'tip', title: hintText(exerciseId, tip) };
}
