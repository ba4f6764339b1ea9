import type { NewBest } from '@/lib/rules/ladder/bests';
import { EXERCISES, unitOf } from '@/lib/rules/program/exercises';
import type { CameraFailure } from '@/lib/services/camera/camera';
import type { Help, WorkoutDisplay } from '@/lib/services/workout/state';
import { pluralize } from '@/lib/utils/format';
import type { BodyArea, Hint } from '@/types/counting';
import type { ExerciseId } from '@/types/exercise';

const HINTS: Record<Exclude<Hint, 'start_pose'>, string> = {
  step_in: 'Step into view',
  move_back: 'Move back, full body not visible',
  move_closer: 'Move closer',
  more_light: 'More light, please',
  turn_sideways: 'Turn sideways',
  face_camera: 'Face the phone',
  lower_phone: 'Put the phone on the floor',
  go_lower: 'Go lower',
  come_up: 'Come all the way up',
  hips_in_line: 'Keep your hips in line',
  hips_up: 'Lift your hips off the floor',
  knees_back: 'Move your knees further back',
  chest_up: 'Keep your chest up',
  hold_still: 'Hold still',
  steady_phone: 'Keep the phone still',
  arms_higher: 'Arms higher',
  feet_wider: 'Feet wider',
  curl_higher: 'Curl higher',
  knees_further: 'Drive your knees further',
  punch_further: 'Punch all the way out',
  lift_shoulders: 'Lift your shoulders higher',
  follow_cue: 'Breathe with the circle',
};

const FROM_THE_HIPS = 'Move back, show your hips and head';

/** The hints whose meaning depends on the exercise. */
const EXERCISE_HINTS: Record<ExerciseId, Partial<Record<Hint, string>> & { start_pose: string }> = {
  squat: { start_pose: 'Stand tall to start', come_up: 'Stand all the way up' },
  pushup: { start_pose: 'Get on your hands, arms straight' },
  jumping_jack: { start_pose: 'Stand with your arms down', come_up: 'Arms all the way down' },
  breathing: { start_pose: 'Sit facing the phone', move_back: FROM_THE_HIPS, hold_still: 'Sit still' },
  crunch: { start_pose: 'Lie on your back, knees bent', come_up: 'Lie all the way back' },
  plank: { start_pose: 'Get into a plank' },
  mountain_climber: { start_pose: 'Get on your hands, legs straight', come_up: 'Straighten your leg again' },
  wall_sit: {
    start_pose: 'Sit against the wall',
    come_up: 'Come up a little',
    chest_up: 'Back against the wall',
  },
  shadow_boxing: {
    start_pose: 'Fists up to your chin',
    move_back: FROM_THE_HIPS,
    come_up: 'Pull your fist back',
  },
};

/** Short enough to read from two metres. */
export const hintText = (exerciseId: ExerciseId, hint: Hint): string =>
  ({ ...HINTS, ...EXERCISE_HINTS[exerciseId] })[hint];

/** What is wrong, and what to do about it. */
export interface Diagnosis {
  problem: string;
  remedy: string;
}

const TILTS: Record<BodyArea, string> = {
  head: 'Tilt the phone up',
  hands: 'Move the phone back',
  hips: 'Tilt the phone down',
  feet: 'Tilt the phone down',
};

const DIAGNOSES: Partial<Record<Hint, Diagnosis>> = {
  step_in: { problem: "I can't see you", remedy: 'Step into view' },
  move_back: { problem: 'You are too close', remedy: 'Move the phone back' },
  move_closer: { problem: 'You are too far away', remedy: 'Come a step closer' },
  more_light: { problem: 'It is too dark', remedy: 'Face a lamp or window' },
  steady_phone: { problem: 'The picture is shaking', remedy: 'Prop the phone up' },
};

const PROBLEMS: Partial<Record<Hint, string>> = {
  start_pose: 'Not in place yet',
  turn_sideways: "I can't tell from this side",
  face_camera: "I can't tell from this side",
  lower_phone: "I can't tell from above",
};

/** The particular words for someone who has gone a long time without a count. */
export function diagnose(exerciseId: ExerciseId, { hint, outOfView }: Help): Diagnosis {
  if (outOfView) {
    // A body on the floor leaves the picture at its sides, where tilting is no help.
    const isLying = EXERCISES[exerciseId].position === 'floor';
    return { problem: `I can't see your ${outOfView}`, remedy: isLying ? TILTS.hands : TILTS[outOfView] };
  }
  return (
    DIAGNOSES[hint] ?? { problem: PROBLEMS[hint] ?? 'Not counting yet', remedy: hintText(exerciseId, hint) }
  );
}

const HALF_TURN = 'Try it turned a little toward the phone.';

/** Another view, for a member who is not being counted. */
export const OTHER_VIEWS: Record<ExerciseId, string> = {
  squat: 'Try it side-on, or facing the phone.',
  pushup: HALF_TURN,
  jumping_jack: 'Try it facing the phone, with room above your head.',
  breathing: 'Try it closer to the phone, with your shoulders uncovered.',
  crunch: 'Try it with the phone raised on a chair.',
  plank: 'Try it side-on with the phone on the floor, or turned a little toward it.',
  mountain_climber: HALF_TURN,
  wall_sit: HALF_TURN,
  shadow_boxing: 'Try it side-on, or turned a little toward the phone.',
};

/** "3 of 20 reps", or "3 reps" without a target. */
export const countText = ({ exerciseId, count, target }: WorkoutDisplay): string =>
  `${count}${target === null ? '' : ` of ${target}`} ${unitOf(exerciseId, target ?? count)}`;

/** "20 reps", "3 to go", or nothing without a target. */
export function amountText({ exerciseId, count, target }: WorkoutDisplay): string {
  if (target === null) return '';
  return count > 0 ? `${target - count} to go` : `${target} ${unitOf(exerciseId, target)}`;
}

export const BEST_TITLES: Record<NewBest['kind'], string> = { session: 'New best', set: 'Longest set yet' };

/** What follows a met target. */
export const invitation = (exerciseId: ExerciseId): string =>
  EXERCISES[exerciseId].kind === 'hold' ? 'Hold on if you can' : 'One more?';

export const BREATH_CUES = {
  in: { title: 'Breathe in', detail: 'Lift your shoulders' },
  out: { title: 'Breathe out', detail: 'Let them drop' },
} as const;

export const FAILURES: Record<CameraFailure['source'], { title: string; advice: string }> = {
  camera: {
    title: 'The camera stopped',
    advice: 'Your reps so far are kept. Close any other app that is using it, or switch cameras.',
  },
  model: {
    title: 'Body tracking failed',
    advice: 'Your reps so far are kept. If it fails again, restart the app.',
  },
  unsupported: {
    title: "This phone can't count reps",
    advice:
      "Its graphics chip can't prepare the camera's pictures. A system update may help; otherwise sign in on another phone.",
  },
};

export const midnightWarning = (minutes: number): string =>
  `Mission ends at midnight, in ${pluralize(minutes, 'minute')}.`;

export const NO_VOICE = 'This phone has no English voice installed, so you hear ticks instead.';

export const NEW_DAY = "It is past midnight. Reps now count toward today's mission.";
