import { EXERCISES, unitOf } from '@/lib/rules/exercises';
import { isMet } from '@/lib/rules/program';
import type { Voice } from '@/lib/services/voice';
import type { Workout, WorkoutDisplay } from '@/stores/workout';
import type { Hint } from '@/types/counting';
import type { ExerciseId } from '@/types/exercise';

import { BREATH_CUES, COACHING, hintText, NEW_DAY } from './coaching';

/** These come faster than a number can be said, or too steadily to be worth saying each time. */
const COUNTED_IN_FIVES: ExerciseId[] = ['plank', 'wall_sit', 'mountain_climber', 'shadow_boxing'];
const HINT_CHECK_MS = 400;
const HINT_REPEAT_MS = 8000;
/** Someone who has left the room is not nagged for ever. */
const HINT_REPEATS = 3;

function introduction({ exerciseId, count, target }: WorkoutDisplay): string {
  const { place, move } = COACHING[exerciseId];
  const left = target === null ? 0 : target - count;
  const amount = left ? ` ${left} ${unitOf(exerciseId, left)}${count ? ' to go' : ''}.` : '';
  return `${EXERCISES[exerciseId].name}.${amount} ${place} ${move}`;
}

function isWorthSaying({ exerciseId, count, target }: WorkoutDisplay, countBefore: number): boolean {
  if (!COUNTED_IN_FIVES.includes(exerciseId) || count === 1) return true;
  return Math.floor(count / 5) > Math.floor(countBefore / 5) || (target !== null && target - count === 3);
}

interface Senses {
  voice: Voice;
  haptics: { rep(): void; success(): void };
}

/** Tells a member who cannot see the screen what it shows. Returns the way to stop. */
export function announce(store: Workout['store'], { voice, haptics }: Senses): () => void {
  /** The hints said since the last rep: how often, and how long ago. */
  const said = new Map<Hint, { times: number; agoMs: number }>();

  /** The breathing cue starts as soon as the member sits, and must not talk over the introduction. */
  let introducing = false;

  function introduce(state: WorkoutDisplay) {
    said.clear();
    introducing = true;
    voice.say(state.newDay ? `${NEW_DAY} ${introduction(state)}` : introduction(state));
  }

  function onChange(state: WorkoutDisplay, before: WorkoutDisplay) {
    const { exerciseId, stage, count, breath } = state;
    if (state.paused || state.failure || state.outcome === 'finished') return voice.hush();
    const resumed = before.paused || before.failure !== null;
    if (
      exerciseId !== before.exerciseId ||
      (state.newDay && !before.newDay) ||
      (resumed && stage === 'setup')
    ) {
      introduce(state);
    } else if (stage === 'met' && before.stage !== 'met') {
      haptics.success();
      voice.say(`${count}. ${state.targets.every(isMet) ? 'Mission complete' : 'Done'}.`);
    } else if (count > before.count) {
      said.clear();
      introducing = false;
      const worthSaying = isWorthSaying(state, before.count);
      if (worthSaying || EXERCISES[exerciseId].kind !== 'hold') haptics.rep();
      if (worthSaying) voice.say(String(count));
    } else if (stage === 'counting' && before.stage === 'setup' && !breath) {
      voice.sayNext('Go.');
    }
    if (breath && breath !== before.breath && !introducing) {
      voice.sayNext(`${BREATH_CUES[breath].title}. ${BREATH_CUES[breath].detail}.`);
    }
    if (state.saveError && !before.saveError) voice.sayNext('Your reps could not be saved yet.');
  }

  /** A hint waits for silence, and is dropped if it has been followed by then. */
  async function sayHint() {
    for (const record of said.values()) record.agoMs += HINT_CHECK_MS;
    if (!(introducing || store.getState().hint) || (await voice.isSpeaking())) return;
    introducing = false;
    const { hint, exerciseId } = store.getState();
    if (!hint) return;
    const { times, agoMs } = said.get(hint) ?? { times: 0, agoMs: Infinity };
    if (times >= HINT_REPEATS || agoMs < HINT_REPEAT_MS) return;
    said.set(hint, { times: times + 1, agoMs: 0 });
    voice.sayNext(hintText(exerciseId, hint));
  }

  if (store.getState().stage === 'setup') introduce(store.getState());
  const unsubscribe = store.subscribe(onChange);
  const timer = setInterval(() => void sayHint(), HINT_CHECK_MS);
  return () => {
    unsubscribe();
    clearInterval(timer);
    voice.hush();
  };
}
