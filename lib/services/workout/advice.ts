import { EXERCISES } from '@/lib/rules/program/exercises';
import type { CounterReading, Hint } from '@/types/counting';

import { change, type WorkoutState } from './state';
import { HELP_AFTER_MS, HELP_OFFER_MS, HELP_REVIEW_MS, TROUBLE_OVER_MS } from './timing';

/** Tells a member who is resting from one who is in trouble, and decides what each is shown. */

export const NO_ADVICE = { hint: null, tip: null, help: null, offersHelp: false, breath: null } as const;
export const NO_TROUBLE = { troubleMs: 0, sinceHintMs: Infinity, refusal: null, outOfView: null } as const;

/** What the counter says to someone who has left the pose, rather than got it wrong. */
const OUT_OF_POSE: (Hint | null)[] = ['start_pose', 'hips_up'];
/** Further from a hold than this, as when standing after a wall sit, they have left it whatever the hint. */
const NEARLY_HOLDING_DEPTH = 0.7;

/** Once something has counted, a hint is only for an attempt that failed, or a member who can't be seen. */
function isWorthSaying(
  { exerciseId, tracking }: WorkoutState,
  { hint, phase, depth }: CounterReading,
): boolean {
  if (tracking.sessionCount === 0 || phase === 'away') return true;
  const { kind } = EXERCISES[exerciseId];
  if (kind === 'reps') return hint === tracking.refusal;
  return !OUT_OF_POSE.includes(hint) && (kind === 'cycles' || depth >= NEARLY_HOLDING_DEPTH);
}

/** A count has shown that the phone stands well, so stepping out for a rest calls for no help with it. */
const troubleOf = ({ hint, phase, tracking }: WorkoutState) =>
  phase === 'away' && tracking.sessionCount > 0 ? null : hint;

function reviewHelp(state: WorkoutState): WorkoutState {
  const hint = troubleOf(state);
  if (!hint || state.tracking.troubleMs < HELP_AFTER_MS) return change(state, { help: null });
  const outOfView = hint === 'move_back' ? state.tracking.outOfView : null;
  const isSame = state.help?.hint === hint && state.help.outOfView === outOfView;
  return isSame ? state : change(state, { help: { hint, outOfView } });
}

/** The advice for a frame that counted nothing. */
export function adviseOnReading(before: WorkoutState, reading: CounterReading): WorkoutState {
  const { attempt, outOfView } = reading;
  const state = change(before, attempt ? { tip: null } : {}, {
    refusal: attempt?.hint ?? before.tracking.refusal,
    outOfView: outOfView ?? before.tracking.outOfView,
  });
  const hint = isWorthSaying(state, reading) ? reading.hint : null;
  return hint === state.hint ? state : reviewHelp(change(state, { hint }));
}

/** The advice after more time without a count. */
export function adviseOnWait(before: WorkoutState, ms: number): WorkoutState {
  const { exerciseId, stage, tracking } = before;
  const sinceCountMs = tracking.sinceCountMs + ms;
  const sinceHintMs = troubleOf(before) ? 0 : tracking.sinceHintMs + ms;
  const troubleMs = sinceHintMs < TROUBLE_OVER_MS ? tracking.troubleMs + ms : 0;
  // Breathing has no rests: its circle goes on.
  const isResting = tracking.sessionCount > 0 && !tracking.isInSet && EXERCISES[exerciseId].kind !== 'cycles';
  const state = change(
    before,
    {
      offersHelp: stage === 'counting' && sinceCountMs >= HELP_OFFER_MS,
      ...(isResting && { restedSec: Math.floor(sinceCountMs / 1000), tip: null }),
    },
    { sinceCountMs, sinceHintMs, troubleMs },
  );
  const reviewsIn = (spanMs: number) => Math.floor(spanMs / HELP_REVIEW_MS);
  return reviewsIn(troubleMs) === reviewsIn(tracking.troubleMs) ? state : reviewHelp(state);
}
