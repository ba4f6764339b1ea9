import { EXERCISES } from '@/lib/rules/program/exercises';
import { isMet } from '@/lib/rules/program/program';
import type { Tone } from '@/lib/services/tones';
import type { Voice } from '@/lib/services/voice';
import { countsPastTarget, isPreparing, isRunning, isTargetMet } from '@/lib/services/workout/reducer';
import type { WorkoutDisplay } from '@/lib/services/workout/state';
import type { Workout } from '@/stores/workout';
import type { ExerciseId } from '@/types/exercise';

import {
  amountText,
  BEST_TITLES,
  BREATH_CUES,
  diagnose,
  FAILURES,
  hintText,
  invitation,
  midnightWarning,
  NEW_DAY,
  OTHER_VIEWS,
} from './coaching';
import { FORMS, offerOf, type Lesson } from '../lesson/forms';

/** These come faster than a number can be said, or too steadily to be worth saying each time. */
const COUNTED_IN_FIVES: ExerciseId[] = ['plank', 'wall_sit', 'mountain_climber', 'shadow_boxing'];
const COUNTDOWN = [3, 2, 1];
const ADVICE_CHECK_MS = 400;
const HINT_REPEAT_MS = 8000;
/** Someone who has left the room is not nagged for ever. */
const MAX_HINT_TIMES = 3;

export interface Senses {
  voice: Voice;
  /** A tone and a vibration, as far as the member wants them. */
  signal: (tone: Tone) => void;
}

const isHold = ({ exerciseId }: WorkoutDisplay) => EXERCISES[exerciseId].kind === 'hold';

function introduction(state: WorkoutDisplay, { form, forms }: Lesson): string {
  const what = [EXERCISES[state.exerciseId].name, amountText(state)].filter(Boolean).join('. ');
  const offer = form === forms[0] ? offerOf(forms) : '';
  return `${state.stage === 'rest' ? 'Rest. Next: ' : ''}${what}. ${form.place}. ${form.stance} ${form.move} ${offer}`.trim();
}

/** The seconds of a hold's countdown that have just passed. A slow camera can bring two at once. */
function countdownOf(state: WorkoutDisplay, before: WorkoutDisplay): number[] {
  const { count, target } = state;
  if (target === null || !isHold(state)) return [];
  return COUNTDOWN.filter((left) => before.count < target - left && target - left <= count);
}

function isWorthSaying({ exerciseId, count }: WorkoutDisplay, before: WorkoutDisplay): boolean {
  const isFifth = Math.floor(count / 5) > Math.floor(before.count / 5);
  const opensSet = before.count === 0 || before.restedSec !== null;
  return !COUNTED_IN_FIVES.includes(exerciseId) || opensSet || isFifth;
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

/** What is worth saying now, in order, and how often. */
function adviceFor({ exerciseId, help, hint, phase, count }: WorkoutDisplay) {
  if (help) {
    const { problem, remedy } = diagnose(exerciseId, help);
    // Another view is no use to someone who is not in the picture at all.
    const offers =
      help.hint === 'step_in' ? [] : [`${OTHER_VIEWS[exerciseId]} ${offerOf(FORMS[exerciseId])}`];
    return [`${problem}. ${remedy}.`, ...offers].map((text) => ({ text: text.trim(), maxTimes: 1 }));
  }
  const mayBeResting = phase === 'away' && count > 0;
  return hint ? [{ text: hintText(exerciseId, hint), maxTimes: mayBeResting ? 1 : MAX_HINT_TIMES }] : [];
}

/** Tells a member who cannot see the screen what it shows. Returns the way to stop. */
export function announce(
  store: Workout['store'],
  { voice, signal }: Senses,
  lessonOf: (exerciseId: ExerciseId) => Lesson,
): () => void {
  /** The advice given since the last count: how often, and how long ago. */
  const said = new Map<string, { times: number; agoMs: number }>();
  const tipsSaid = new Set<string>();
  /** The breathing cue starts as soon as the member sits, and must not talk over the introduction. */
  let introducing = false;
  /** Is said at the next silence, unless the member has got on without it or the stage has passed. */
  let prompt: { text: string; stage: WorkoutDisplay['stage'] } | null = null;

  function introduce(state: WorkoutDisplay) {
    said.clear();
    tipsSaid.clear();
    introducing = true;
    prompt = null;
    voice.explain(introduction(state, lessonOf(state.exerciseId)));
  }

  /** The last target of a mission waits for its save to be called done. */
  function onTargetMet(state: WorkoutDisplay) {
    if (!isHold(state)) voice.say(String(state.count));
    if (state.kind === 'mission' && state.targets.every(isMet)) signal('tick');
    else congratulate(state, 'Done.');
  }

  function congratulate(state: WorkoutDisplay, words: string) {
    signal('done');
    voice.say(words);
    if (countsPastTarget(state)) prompt = { text: invitation(state.exerciseId), stage: 'met' };
  }

  function onCount(state: WorkoutDisplay, before: WorkoutDisplay) {
    const { exerciseId, count, tip, justPassed } = state;
    const countdown = countdownOf(state, before);
    if (justPassed && justPassed !== before.justPassed) {
      signal('done');
      voice.say(`${count}. ${BEST_TITLES[justPassed.kind]}!`);
    } else {
      const isSaid = countdown.length === 0 && isWorthSaying(state, before);
      if (isSaid || countdown.length > 0 || !isHold(state)) signal('tick');
      if (isSaid) voice.sayWhileTrue(String(count));
    }
    if (tip && !tipsSaid.has(tip)) {
      tipsSaid.add(tip);
      voice.say(hintText(exerciseId, tip));
    }
  }

  function onProgress(state: WorkoutDisplay, before: WorkoutDisplay) {
    if (state.count > before.count) {
      said.clear();
      introducing = false;
      prompt = null;
      for (const left of countdownOf(state, before)) voice.say(String(left));
    }
    if (isTargetMet(state) && !isTargetMet(before)) onTargetMet(state);
    else if (state.count > before.count) onCount(state, before);
    else if (EXERCISES[state.exerciseId].kind !== 'cycles' && isUnderWay(state) && !isUnderWay(before)) {
      prompt = { text: 'Go.', stage: 'counting' };
    }
  }

  function onBreath(breath: 'in' | 'out') {
    signal(breath === 'in' ? 'inhale' : 'exhale');
    if (!introducing) voice.sayWhileTrue(`${BREATH_CUES[breath].title}. ${BREATH_CUES[breath].detail}.`);
  }

  function onChange(state: WorkoutDisplay, before: WorkoutDisplay | null) {
    const { exerciseId, breath, phase, isWon } = state;
    if (!isWon && (state.paused || state.outcome)) return voice.hush();
    const alerts = alertsFor(state, before);
    for (const alert of alerts) voice.alert(alert);
    if (alerts.length > 0) signal('alert');
    if (state.failure) return;

    const isBack = before !== null && !isRunning(before);
    // An alert cuts an introduction off, so it is given again.
    if (
      !before ||
      exerciseId !== before.exerciseId ||
      (isPreparing(state) && (isBack || alerts.length > 0))
    ) {
      if (isPreparing(state)) introduce(state);
    } else onProgress(state, before);
    if (isWon && !before?.isWon) congratulate(state, 'Mission complete.');
    if (breath && breath !== before?.breath && phase !== 'away') onBreath(breath);
  }

  /** Advice waits for silence, so what has been followed by then is never said. */
  function advise() {
    for (const record of said.values()) record.agoMs += ADVICE_CHECK_MS;
    if (voice.isSpeaking()) return;
    introducing = false;
    const state = store.getState();
    if (prompt?.stage === state.stage && isRunning(state) && !state.hint) {
      voice.say(prompt.text);
      prompt = null;
      return;
    }
    const text = adviceFor(state).find(({ text, maxTimes }) => {
      const record = said.get(text);
      return !record || (record.times < maxTimes && record.agoMs >= HINT_REPEAT_MS);
    })?.text;
    if (text === undefined) return;
    said.set(text, { times: (said.get(text)?.times ?? 0) + 1, agoMs: 0 });
    if (state.help) voice.explain(text);
    else voice.say(text);
  }

  onChange(store.getState(), null);
  const unsubscribe = store.subscribe(onChange);
  const timer = setInterval(advise, ADVICE_CHECK_MS);
  return () => {
    unsubscribe();
    clearInterval(timer);
    // "Mission complete", or the loss of the camera, may still be sounding as its screen opens.
    const { isWon, failure } = store.getState();
    if (!isWon && !failure) voice.hush();
  };
}
