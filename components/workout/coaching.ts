import type { Hint } from '@/types/counting';
import type { ExerciseId } from '@/types/exercise';

export interface Coaching {
  /** How the phone stands. Either way counts; this one fits the body best. */
  phone: 'upright' | 'sideways';
  /** Where to put the phone. */
  place: string;
  /** The start pose and the movement. */
  move: string;
  /** Short enough to read from two metres, for the hints whose meaning depends on the exercise. */
  hints: Partial<Record<Hint, string>> & { start_pose: string };
}

const STANDING = { phone: 'upright', place: 'Stand the phone upright, 2 to 3 metres away.' } as const;
const LYING = {
  phone: 'sideways',
  place: 'Stand the phone on its side on the floor, 2 metres away.',
} as const;
const FROM_THE_HIPS = 'Move back, show your hips and head';

export const COACHING: Record<ExerciseId, Coaching> = {
  squat: {
    ...STANDING,
    move: 'Facing or side-on. Sit back until your thighs are nearly level, and stand up.',
    hints: { start_pose: 'Stand tall to start', come_up: 'Stand all the way up' },
  },
  pushup: {
    ...LYING,
    move: 'Side-on, arms straight. Lower your chest and press up. From the knees counts.',
    hints: { start_pose: 'Get on your hands, arms straight' },
  },
  jumping_jack: {
    ...STANDING,
    move: 'Face the phone. Jump your feet wide with your arms overhead, and back.',
    hints: { start_pose: 'Stand with your arms down', come_up: 'Arms all the way down' },
  },
  breathing: {
    phone: 'upright',
    place: 'Stand the phone upright at chest height, about a metre away.',
    move: 'Sit facing the phone. Lift your shoulders as you breathe in, and drop them as you breathe out.',
    hints: { start_pose: 'Sit facing the phone', move_back: FROM_THE_HIPS, hold_still: 'Sit still' },
  },
  crunch: {
    ...LYING,
    move: 'Side-on, on your back, knees bent. Curl your shoulders up and lie back.',
    hints: { start_pose: 'Lie on your back, knees bent', come_up: 'Lie all the way back' },
  },
  plank: {
    ...LYING,
    move: 'Side-on, on your forearms or hands. Hold a straight line from head to heels.',
    hints: { start_pose: 'Get into a plank' },
  },
  mountain_climber: {
    ...LYING,
    move: 'Side-on, on your hands. Drive each knee toward your chest in turn.',
    hints: { start_pose: 'Get on your hands, legs straight', come_up: 'Straighten your leg again' },
  },
  wall_sit: {
    ...STANDING,
    move: 'Side-on, back against a wall. Slide down until your thighs are level, and hold.',
    hints: {
      start_pose: 'Sit against the wall',
      come_up: 'Come up a little',
      chest_up: 'Back against the wall',
    },
  },
  shadow_boxing: {
    phone: 'upright',
    place: 'Stand the phone upright at chest height, 2 metres away.',
    move: 'Side-on, fists at your chin. Punch straight out and pull back.',
    hints: {
      start_pose: 'Fists up to your chin',
      move_back: FROM_THE_HIPS,
      come_up: 'Pull your fist back',
    },
  },
};

const HINTS: Record<Exclude<Hint, 'start_pose'>, string> = {
  step_in: 'Step into view',
  move_back: 'Move back, full body not visible',
  move_closer: 'Move closer',
  more_light: 'More light, please',
  turn_sideways: 'Turn sideways',
  face_camera: 'Face the phone',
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

export const hintText = (exerciseId: ExerciseId, hint: Hint): string =>
  ({ ...HINTS, ...COACHING[exerciseId].hints })[hint];

export const BREATH_CUES = {
  in: { title: 'Breathe in', detail: 'Lift your shoulders' },
  out: { title: 'Breathe out', detail: 'Let them drop' },
} as const;

export const midnightWarning = (minutes: number): string =>
  `Mission ends at midnight, in ${minutes} ${minutes === 1 ? 'minute' : 'minutes'}.`;

export const NEW_DAY = "It is past midnight. Your reps now count toward today's new mission.";
