import {
  alternating,
  armsOut,
  FOREARM_PLANK,
  GUARD,
  HIGH_PLANK,
  ON_THE_BACK,
  reaching,
  SEATED,
  squat,
} from './exercises';
import { padded, repeat, sequence, still, swings, through, towards, type Motion } from './motion';
import { both, LENGTH_M, posture, radians, STANDING, type Posture } from './skeleton';

const REPS = 3;
const reps = (rest: Posture, far: Partial<Posture>, periodMs = 1600) =>
  padded(swings(towards(rest, posture(far, rest)), REPS, periodMs), 300);

const arms = (upperArm: number, forearm: number) => ({ upperArm: both(upperArm), forearm: both(forearm) });
const legs = (thigh: number, shin: number) => ({ thigh: both(thigh), shin: both(shin) });

const ALL_FOURS = posture({ torso: 78, ...legs(0, -90), ...arms(0, 0), pivot: 1 });
const KNEELING = posture(legs(0, -90));
const CROUCH = posture({ torso: 75, ...legs(105, -45), ...arms(10, 10), pivot: 1 });
export const PRONE = posture({ torso: 90, ...legs(-90, -90), ...arms(90, 90) });
export const SPHINX = posture({ torso: 56, ...arms(0, 90) }, PRONE);
const SITTING_ON_THE_FLOOR = posture({ torso: -10, ...arms(-20, -20) }, ON_THE_BACK);
export const LYING = posture(arms(90, 90), ON_THE_BACK);
const PLANK = posture({ pivot: 1 }, HIGH_PLANK);
const ONE_LEG_BACK = posture({ thigh: [-62, 0], shin: [-62, -90] }, ALL_FOURS);

function cobra(extent: number): Posture {
  const torso = 30 + 45 * extent;
  const [aheadM, upM] = [Math.sin, Math.cos].map((part) => LENGTH_M.torso * part(radians(torso)));
  return posture({ torso, ...reaching(0.45 - aheadM!, upM!) }, PRONE);
}

function gait(
  strideDeg: number,
  kneeDeg: number,
  elbowDeg: number,
  periodMs: number,
  travel: (share: number) => Partial<Posture>,
): Motion {
  const durationMs = 6000;
  return {
    durationMs,
    at(timeMs) {
      const swing = Math.sin((2 * Math.PI * timeMs) / periodMs);
      const each = (angle: (phase: number) => number): [number, number] => [angle(swing), angle(-swing)];
      return posture({
        thigh: each((phase) => strideDeg * phase + Math.max(0, phase) * kneeDeg),
        shin: each((phase) => strideDeg * phase - Math.max(0, phase) * kneeDeg * 0.6 - 8),
        upperArm: each((phase) => -35 * phase),
        forearm: each((phase) => elbowDeg - 35 * phase),
        ...travel(timeMs / durationMs),
      });
    },
  };
}

/** Rest and idle movement, which must earn nothing. */
export const IDLE: Record<string, Motion> = {
  'standing still': still(STANDING, 4000),
  'holding a guard': still(GUARD, 4000),
  'all fours': still(ALL_FOURS, 4000),
  'lying face down': still(PRONE, 4000),
  sphinx: padded(through(1500, PRONE, SPHINX), 2500),
  'sitting on the floor': still(SITTING_ON_THE_FLOOR, 4000),
  'sitting cross-legged': still(
    posture({ ...legs(85, 60), thighOut: both(50), shinOut: both(-75) }, SEATED),
    6000,
  ),
  'lying on the back': still(posture(legs(92, 92), LYING), 4000),
  'lying with the knees up': still(LYING, 4000),
  "child's pose": still(posture({ torso: 100, ...legs(62, -90), ...arms(80, 90), pivot: 1 }), 4000),
  'sitting with an ankle on a knee': still(
    posture({ thigh: [105, 88], thighOut: [40, 8], shin: [60, 0], shinOut: [-75, 2] }, SEATED),
    4000,
  ),
  'walking up': padded(gait(22, 10, 15, 1100, (share) => ({ forwardM: 4 * (share - 1) }))),
  'walking away': padded(gait(22, 10, 15, 1100, (share) => ({ forwardM: 1.2 * (1 - share) }))),
  'walking up and back': gait(22, 10, 15, 1100, (share) => ({ forwardM: -2.5 * Math.sin(Math.PI * share) })),
  'touching the toes': reps(STANDING, { torso: 125, ...legs(10, 5) }),
  'waving both arms': reps(STANDING, armsOut(165), 1000),
  'waving one arm': reps(
    posture({ upperArmOut: [70, 8], forearmOut: [200, 8] }),
    { forearmOut: [110, 8] },
    700,
  ),
  'swinging the arms': reps(posture(arms(-30, -20)), arms(170, 175), 1200),
  clapping: reps(
    posture({ ...arms(40, 110), forearmOut: both(-40) }),
    { ...arms(70, 90), ...armsOut(70) },
    900,
  ),
  'side bends': reps(STANDING, { upperArmOut: [170, 8], forearmOut: [210, 8] }, 3000),
};

/** Head-on its lean does not show, and it looks like sitting upright. */
export const SLOUCHING = still(posture({ torso: -35, ...legs(85, 40) }, SEATED), 4000);

/** Everyday movements with a squat, a push-up or a sit-up in them. They should earn nothing either. */
export const EVERYDAY: Record<string, Motion> = {
  'picking something up': reps(STANDING, { torso: 80, ...legs(50, -20), ...arms(10, 10) }),
  'kneeling and standing': padded(repeat(3, through(1200, STANDING, KNEELING, STANDING))),
  'lying down and getting up': sequence(
    through(1100, STANDING, CROUCH, SITTING_ON_THE_FLOOR, LYING),
    still(LYING, 2000),
    through(1100, LYING, SITTING_ON_THE_FLOOR, CROUCH, STANDING),
  ),
};

/** Exercise that is none of the nine. It may count, since no honest rep is refused to keep it out. */
export const OTHER_EXERCISE: Record<string, Motion> = {
  'jogging on the spot': gait(15, 25, 95, 700, () => ({})),
  'high knees': gait(5, 85, 95, 700, () => ({})),
  deadlifts: reps(STANDING, { torso: 62, ...legs(62, -12), ...arms(-5, -5) }),
  lunges: reps(STANDING, { thigh: [85, -10], shin: [-5, -95] }),
  'split squats': reps(posture({ thigh: [28, -22], shin: [10, -38] }), { thigh: [85, -10], shin: [-5, -95] }),
  'side lunges': reps(STANDING, {
    torso: 30,
    thigh: [70, 15],
    shin: [-25, 15],
    thighOut: [15, 48],
    shinOut: [0, 48],
  }),
  'tuck jumps': reps(STANDING, { ...legs(100, -20), liftM: 0.7 }, 900),
  'lateral raises': reps(STANDING, armsOut(92)),
  'front raises': reps(STANDING, arms(90, 90)),
  curls: reps(STANDING, arms(15, 150)),
  'shoulder presses': reps(posture({ upperArmOut: both(50), forearmOut: both(175) }), armsOut(165)),
  'pushing both arms out': reps(GUARD, arms(88, 92), 1500),
  'bird dogs': padded(
    alternating(
      (side) => towards(ALL_FOURS, posture({ thigh: side ? [0, -90] : [-90, 0] }, ALL_FOURS)),
      4,
      2000,
    ),
  ),
  'bending the arms on all fours': reps(ALL_FOURS, { torso: 108, ...arms(-65, 45) }),
  cobras: padded(swings(cobra, REPS, 2200)),
  'a reverse plank': still(posture({ torso: -67, ...legs(67, 67), ...arms(0, 0) }), 6000),
  'downward dog': still(posture({ torso: 132, ...legs(-35, -35), ...arms(45, 45) }), 6000),
  'glute bridges': reps(LYING, { torso: -120, ...legs(112, 15) }),
  'leg raises': reps(posture(legs(92, 92), LYING), legs(175, 175)),
  'bench presses': reps(posture(arms(180, 180), LYING), arms(95, 180)),
  'bent-over rows': reps(posture({ torso: 70, ...legs(30, -12), ...arms(0, 0) }), arms(-85, 0)),
  burpees: padded(
    repeat(
      REPS,
      through(450, STANDING, CROUCH, PLANK, CROUCH, posture({ ...arms(170, 175), liftM: 0.2 }), STANDING),
    ),
  ),
};

export const NEAR_MISSES = { ...IDLE, ...EVERYDAY, ...OTHER_EXERCISE };

/** From standing into an exercise's start pose, the way people do it. */
export const GETTING_INTO_POSITION = {
  squat: sequence(NEAR_MISSES['walking up']!, still(squat(0), 1000)),
  jumping_jack: NEAR_MISSES['walking away']!,
  pushup: through(900, STANDING, CROUCH, ALL_FOURS, ONE_LEG_BACK, PLANK),
  mountain_climber: through(900, STANDING, CROUCH, ALL_FOURS, ALL_FOURS, ONE_LEG_BACK, PLANK),
  plank: through(900, STANDING, CROUCH, ALL_FOURS, FOREARM_PLANK),
  crunch: through(900, STANDING, CROUCH, SITTING_ON_THE_FLOOR, ON_THE_BACK),
  shadow_boxing: through(700, STANDING, GUARD),
};
