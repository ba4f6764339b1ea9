import { EXERCISES } from '@/lib/rules/exercises';
import type { Tone } from '@/lib/services/tones';
import type { Voice } from '@/lib/services/voice';
import { isMissionWon, isRunning } from '@/lib/services/workout/reducer';
import type { WorkoutDisplay } from '@/lib/services/workout/state';
import type { Workout } from '@/stores/workout';
import type { ExerciseId } from '@/types/exercise';

import {
  amountText,
  BREATH_CUES,
  diagnose,
  FAILURES,
  hintText,
  isNewBest,
  midnightWarning,
  NEW_DAY,
  otherView,
} from './coaching';
import { formsOf, FORMS, offerOf } from './forms';

/** These come faster than a number can be said, or too steadily to be worth saying each time. */
const COUNTED_IN_FIVES: ExerciseId[] = ['plank', 'wall_sit', 'mountain_climber', 'shadow_boxing'];
const COUNTDOWN_SEC = 3;
const ADVICE_CHECK_MS = 400;
const ADVICE_REPEAT_MS = 8000;

/** Someone who has left the room is not nagged for ever. */
const MAX_TIMES = { hint: 3, help: 1, tip: 1 };

type AdviceKind = keyof typeof MAX_TIMES;

export interface Senses {
  voice: Voice;
  /** A tone and a vibration, as far as the member wants them. */
  signal: (tone: Tone) => void;
}

function introduction(state: WorkoutDisplay, withGentleForms: boolean): string {
  const { exerciseId, stage } = state;
  const [{ place, move }] = FORMS[exerciseId];
  const what = [EXERCISES[exerciseId].name, amountText(state)].filter(Boolean).join('. ');
  const offer = offerOf(formsOf(exerciseId, withGentleForms));
  return `${stage === 'rest' ? 'Rest. Next: ' : ''}${what}. ${place}. ${move} ${offer}`.trim();
}

/** The words for a count that has just risen, if it is worth any. */
function countWords(state: WorkoutDisplay, before: WorkoutDisplay): string | null {
  const { exerciseId, count, target } = state;
  const left = target === null ? Infinity : target - count;
  if (isNewBest(state) && !isNewBest(before)) return `${count}. New best!`;
  if (EXERCISES[exerciseId].kind === 'hold' && left <= COUNTDOWN_SEC) return String(left);
  const isFifth = Math.floor(count / 5) > Math.floor(before.count / 5);
  return !COUNTED_IN_FIVES.includes(exerciseId) || count === 1 || isFifth ? String(count) : null;
}

/** What the member must hear in full, whatever else is being said. `before` is null as the workout starts. */
function alertsFor(state: WorkoutDisplay, before: WorkoutDisplay | null): string[] {
  const { failure, camera, saveError, minutesLeft, newDay, stage } = state;
  if (failure) return before?.failure ? [] : [`${FAILURES[failure.source].title}. Nothing is being counted.`];
  // Whatever arose during a pause is said on resuming.
  const heard = before && isRunning(before) ? before : null;
  const alerts = [
    camera === 'stalled' && heard?.camera !== 'stalled' && 'The camera has frozen. Nothing is being counted.',
    saveError !== null &&
      (!heard?.saveError || (stage === 'saving' && heard.stage !== 'saving')) &&
      `Your reps are not saved yet. ${saveError}`,
    minutesLeft !== null && !heard?.minutesLeft && midnightWarning(minutesLeft),
    newDay && !heard?.newDay && NEW_DAY,
  ];
  return alerts.filter((alert) => alert !== false);
}

const isUnderWay = ({ stage, camera }: WorkoutDisplay) => stage === 'counting' && camera === 'live';

/** What is worth saying now, the most pressing first. */
function adviceFor(state: WorkoutDisplay): { kind: AdviceKind; text: string }[] {
  const { exerciseId, help, hint, tip } = state;
  if (help) {
    const { problem, remedy } = diagnose(exerciseId, help);
    const view = otherView(state);
    const offers = view ? [`${view} ${offerOf(FORMS[exerciseId])}`.trim()] : [];
    return [`${problem}. ${remedy}.`, ...offers].map((text) => ({ kind: 'help', text }));
  }
  if (hint) return [{ kind: 'hint', text: hintText(exerciseId, hint) }];
  return tip ? [{ kind: 'tip', text: hintText(exerciseId, tip) }] : [];
}

/** Tells a member who cannot see the screen what it shows. Returns the way to stop. */
export function announce(
  store: Workout['store'],
  { voice, signal }: Senses,
  withGentleForms: boolean,
): () => void {
  /** The advice given so far: how often, and how long ago. A count clears all but the tips. */
  const said = new Map<string, { kind: AdviceKind; times: number; agoMs: number }>();
  /** The breathing cue starts as soon as the member sits, and must not talk over the introduction. */
  let introducing = false;

  function introduce(state: WorkoutDisplay) {
    said.clear();
    introducing = true;
    voice.say(introduction(state, withGentleForms));
  }

  function onCount(state: WorkoutDisplay, before: WorkoutDisplay) {
    for (const [text, { kind }] of said) if (kind !== 'tip') said.delete(text);
    introducing = false;
    const words = countWords(state, before);
    if (isNewBest(state) && !isNewBest(before)) signal('done');
    else if (words || EXERCISES[state.exerciseId].kind !== 'hold') signal('tick');
    if (words) voice.say(words);
  }

  function onTargetMet(state: WorkoutDisplay) {
    const lastCount = EXERCISES[state.exerciseId].kind === 'hold' ? '' : `${state.count}. `;
    signal('done');
    voice.say(`${lastCount}${isMissionWon(state) ? 'Mission complete' : 'Done'}.`);
  }

  function onChange(state: WorkoutDisplay, before: WorkoutDisplay | null) {
    const { exerciseId, stage, count, breath } = state;
    if (state.paused || (state.outcome && !isMissionWon(state))) return voice.hush();
    const alerts = alertsFor(state, before);
    for (const alert of alerts) voice.alert(alert);
    if (alerts.length > 0) signal('alert');
    if (state.failure) return;

    const isPreparing = stage === 'setup' || stage === 'rest';
    const isBack = before !== null && !isRunning(before);
    // An alert cuts an introduction off, so it is given again.
    if (!before || exerciseId !== before.exerciseId || (isPreparing && (isBack || alerts.length > 0))) {
      if (isPreparing) introduce(state);
    } else if (stage === 'met') {
      if (before.stage !== 'met') onTargetMet(state);
    } else if (stage === 'counting' && count > before.count) {
      onCount(state, before);
    } else if (EXERCISES[exerciseId].kind !== 'cycles' && isUnderWay(state) && !isUnderWay(before)) {
      voice.sayNext('Go.');
    }
    if (breath && breath !== before?.breath && !introducing) {
      voice.sayNext(`${BREATH_CUES[breath].title}. ${BREATH_CUES[breath].detail}.`);
    }
  }

  function dueAdvice() {
    return adviceFor(store.getState()).find(({ kind, text }) => {
      const record = said.get(text);
      return !record || (record.times < MAX_TIMES[kind] && record.agoMs >= ADVICE_REPEAT_MS);
    });
  }

  /** Advice waits for silence, and is dropped if it has been followed by then. */
  async function advise() {
    for (const record of said.values()) record.agoMs += ADVICE_CHECK_MS;
    if (!(introducing || dueAdvice()) || (await voice.isSpeaking())) return;
    introducing = false;
    const advice = dueAdvice();
    if (!advice) return;
    const { kind, text } = advice;
    said.set(text, { kind, times: (said.get(text)?.times ?? 0) + 1, agoMs: 0 });
    voice.sayNext(text);
  }

  onChange(store.getState(), null);
  const unsubscribe = store.subscribe(onChange);
  const timer = setInterval(() => void advise(), ADVICE_CHECK_MS);
  return () => {
    unsubscribe();
    clearInterval(timer);
    // "Mission complete" may still be sounding as its screen opens.
    if (!isMissionWon(store.getState())) voice.hush();
  };
}
