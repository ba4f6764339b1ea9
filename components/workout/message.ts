import { EXERCISES } from '@/lib/rules/exercises';
import { isMet } from '@/lib/rules/program';
import type { WorkoutDisplay } from '@/lib/services/workout/state';

import { BREATH_CUES, diagnose, hintText, isNewBest } from './coaching';

export interface Message {
  /** `quiet` is the ordinary course of things. The others are alerts. */
  tone: 'quiet' | 'plain' | 'tip' | 'warning' | 'success';
  title: string;
  detail?: string;
}

function progressMessage(state: WorkoutDisplay): Message {
  const { exerciseId, count, target, best } = state;
  if (target !== null) return { tone: 'quiet', title: `${target - count} to go` };
  if (isNewBest(state)) return { tone: 'success', title: 'New best', detail: `It was ${best}` };
  if (best > 0) return { tone: 'quiet', title: `Best: ${best}` };
  return {
    tone: 'quiet',
    title: `As ${EXERCISES[exerciseId].kind === 'hold' ? 'long' : 'many'} as you like`,
  };
}

/** The one thing that the member should read now, the most pressing first. */
export function messageFor(state: WorkoutDisplay): Message {
  const { exerciseId, stage, camera, phase, help, hint, tip, breath } = state;
  if (stage === 'saving') {
    return state.saveError
      ? { tone: 'warning', title: 'Not saved yet' }
      : { tone: 'quiet', title: 'Saving…' };
  }
  if (stage === 'met') {
    const next = state.targets.find((target) => !isMet(target));
    return { tone: 'success', title: 'Done', detail: next && `Next: ${EXERCISES[next.exerciseId].name}` };
  }
  if (camera === 'starting') return { tone: 'plain', title: 'Starting the camera…' };
  if (camera === 'stalled')
    return { tone: 'warning', title: 'The camera has frozen', detail: 'Counting paused' };
  if (stage === 'rest') {
    return {
      tone: 'quiet',
      title: `Rest ${state.restSecLeft}`,
      detail: `Next: ${EXERCISES[exerciseId].name}`,
    };
  }
  if (help) {
    const { problem, remedy } = diagnose(exerciseId, help);
    return { tone: help.hint ? 'warning' : 'plain', title: problem, detail: remedy };
  }
  const advice = hint && hintText(exerciseId, hint);
  if (stage === 'counting' && phase === 'away') {
    return { tone: 'warning', title: advice ?? hintText(exerciseId, 'step_in'), detail: 'Counting paused' };
  }
  if (advice) return { tone: stage === 'setup' ? 'plain' : 'warning', title: advice };
  if (breath) return { tone: 'quiet', ...BREATH_CUES[breath] };
  if (stage === 'setup') {
    return phase === 'counting'
      ? { tone: 'success', title: 'Ready', detail: 'Start when you like' }
      : { tone: 'plain', title: 'Get into place', detail: 'Counting starts by itself' };
  }
  return tip && !isNewBest(state)
    ? { tone: 'tip', title: hintText(exerciseId, tip) }
    : progressMessage(state);
}
