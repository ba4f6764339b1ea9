import type { Size } from '@/components/camera/projection';
import type { ExerciseId } from '@/types/exercise';
import type { ProgramSettings } from '@/types/records';

import type { FormId } from '../figure/movements';

/** One way to do an exercise. The counter accepts them all without being told which. */
export interface Form {
  id: FormId;
  label: string;
  /** How the phone stands. Either way counts; this one fits the body best. */
  phone: 'upright' | 'sideways';
  /** The share of the picture's width and height that the movement may take. */
  span: Size;
  /** Where the phone goes, short enough to read from two metres. */
  place: string;
  /** Which way to face, and the start pose. */
  stance: string;
  move: string;
  /** Completes "You can also…". An exercise's usual form has none. */
  offer?: string;
  /** Taught only to beginners and to members of 60 or over. */
  isGentle?: boolean;
}

/** Filling the tallest phone's screen leaves 57% of a 4:3 picture. */
const TALL = { width: 0.55, height: 0.96 };
const LONG = { width: 0.96, height: 0.55 };
const ARMS_OUT = { width: 0.74, height: 0.96 };

const STANDING = {
  phone: 'upright',
  span: TALL,
  place: 'Phone upright, 2\u00a0to\u00a03\u00a0metres\u00a0away',
} as const;
const LYING = {
  phone: 'sideways',
  span: LONG,
  place: 'Phone on its side on\u00a0the\u00a0floor, 2\u00a0metres\u00a0away',
} as const;

/** The usual form comes first. */
export const FORMS: Record<ExerciseId, readonly [Form, ...Form[]]> = {
  squat: [
    {
      id: 'squat',
      label: 'Standard',
      ...STANDING,
      stance: 'Facing or side-on.',
      move: 'Sit back until your thighs are nearly level, and stand up.',
    },
    {
      id: 'chair_squat',
      label: 'To a chair',
      ...STANDING,
      stance: 'Facing or side-on.',
      move: 'Sit back until you touch a steady chair, and stand up.',
      offer: 'squat to a chair',
    },
  ],
  pushup: [
    {
      id: 'pushup',
      label: 'Standard',
      ...LYING,
      stance: 'Side-on, arms straight.',
      move: 'Lower your chest and press up.',
    },
    {
      id: 'knee_pushup',
      label: 'Knees',
      ...LYING,
      stance: 'Side-on, on your hands and knees, hips forward.',
      move: 'Lower your chest and press up.',
      offer: 'do them from your knees',
    },
    {
      id: 'head_on_pushup',
      label: 'Head-on',
      phone: 'upright',
      span: TALL,
      place: 'Phone upright on the floor, a\u00a0metre\u00a0ahead',
      stance: 'Face the phone, with both hands in view.',
      move: 'Lower your chest and press up.',
      offer: 'face an upright phone in a small room',
    },
    {
      id: 'counter_pushup',
      label: 'Counter',
      ...STANDING,
      stance: 'Side-on, hands on the edge of a counter.',
      move: 'Lower your chest to it and press away.',
      offer: 'lean on a counter',
      isGentle: true,
    },
    {
      id: 'wall_pushup',
      label: 'Wall',
      ...STANDING,
      stance: 'Side-on, a long step from a wall, hands on it.',
      move: 'Bend your elbows and press away.',
      offer: 'push against a wall',
      isGentle: true,
    },
  ],
  jumping_jack: [
    {
      id: 'jumping_jack',
      label: 'Jumping',
      ...STANDING,
      span: ARMS_OUT,
      stance: 'Face the phone.',
      move: 'Jump your feet wide with your arms overhead, and back.',
    },
    {
      id: 'step_jack',
      label: 'Stepping',
      ...STANDING,
      span: ARMS_OUT,
      stance: 'Face the phone.',
      move: 'Step one foot wide with your arms overhead, and back. Change sides.',
      offer: 'step in place of jumping',
    },
  ],
  breathing: [
    {
      id: 'breathing',
      label: 'Standard',
      phone: 'upright',
      span: TALL,
      place: 'Phone upright at chest height, a\u00a0metre\u00a0away',
      stance: 'Sit facing the phone.',
      move: 'Lift your shoulders as you breathe in, and drop them as you breathe out. The white ring follows them.',
    },
  ],
  crunch: [
    {
      id: 'crunch',
      label: 'Standard',
      ...LYING,
      stance: 'Side-on, on your back, knees bent.',
      move: 'Curl your shoulders up and lie back.',
    },
  ],
  plank: [
    {
      id: 'plank',
      label: 'Standard',
      ...LYING,
      stance: 'Side-on, on your forearms or hands.',
      move: 'Hold a straight line from head to heels.',
    },
    {
      id: 'knee_plank',
      label: 'Knees',
      ...LYING,
      stance: 'Side-on, knees down and well back.',
      move: 'Hold a straight line from head to knees.',
      offer: 'hold it from your knees',
    },
  ],
  mountain_climber: [
    {
      id: 'mountain_climber',
      label: 'Standard',
      ...LYING,
      stance: 'Side-on, on your hands.',
      move: 'Drive each knee toward your chest in turn, at any pace.',
    },
  ],
  wall_sit: [
    {
      id: 'wall_sit',
      label: 'Standard',
      ...STANDING,
      stance: 'Side-on, back against a wall.',
      move: 'Slide down until your thighs are nearly level, and hold.',
    },
  ],
  shadow_boxing: [
    {
      id: 'shadow_boxing',
      label: 'Standard',
      phone: 'upright',
      span: TALL,
      place: 'Phone upright at chest height, 2\u00a0metres\u00a0away',
      stance: 'Facing or side-on, fists at your chin.',
      move: 'Punch straight out and pull back.',
    },
  ],
};

const GENTLE_FROM_AGE = 60;

export const needsGentleForms = ({ level, ageYears }: Pick<ProgramSettings, 'level' | 'ageYears'>): boolean =>
  level === 'beginner' || ageYears >= GENTLE_FROM_AGE;

/** The forms that a member is taught, and the one that is demonstrated. */
export interface Lesson {
  forms: Form[];
  form: Form;
}

export function lessonOf(exerciseId: ExerciseId, withGentle: boolean, chosenId?: string): Lesson {
  const form = FORMS[exerciseId].find(({ id }) => id === chosenId) ?? FORMS[exerciseId][0];
  return { form, forms: FORMS[exerciseId].filter((one) => withGentle || !one.isGentle || one === form) };
}

/** "You can also squat to a chair.", or nothing for an exercise with one form. */
export function offerOf(forms: readonly Form[]): string {
  const offers = forms.flatMap(({ offer }) => offer ?? []);
  const last = offers.pop();
  if (last === undefined) return '';
  return `You can also ${offers.length > 0 ? `${offers.join(', ')}, or ` : ''}${last}.`;
}

export const SAFETY = 'Stop\u00a0if\u00a0it\u00a0hurts.';
