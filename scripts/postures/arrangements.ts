import type { Posture } from '@/lib/counting/holds/posture';
import { radians } from '@/tests/support/bodies/skeleton';

import { around, between, chance, pick } from './dice';
import { ending, pointing, slopeDeg, type Arrangement, type Build, type Limb } from './mannequin';

type Arranger = (build: Build) => Arrangement;

const sin = (deg: number) => Math.sin(radians(deg));
const onFloor = (headingDeg: number) => ending(headingDeg, between(0.04, 0.09));
const both = (limb: Limb): [Limb, Limb] => [limb, limb];
/** People at rest often place their two limbs differently. */
const either = (limb: () => Limb): [Limb, Limb] => (chance(0.5) ? both(limb()) : [limb(), limb()]);

/** On the forearms or the hands. */
function props({ upperArm, forearm }: Build, isOnHands = chance(0.4)) {
  const [headingDeg, riseDeg] = [
    chance(0.7) ? between(0, 70) : between(70, 180),
    -90 + Math.abs(around(0, 14)),
  ];
  const lower = isOnHands ? pointing(between(-30, 60), around(-84, 7)) : onFloor(between(-55, 15));
  return {
    shouldersM: 0.05 - sin(riseDeg) * (upperArm + (isOnHands ? forearm : 0)),
    arms: both([pointing(headingDeg, riseDeg), lower]),
  };
}

const propped = (build: Build, hipsM: number, { shouldersM, arms } = props(build)) => ({
  hipsM,
  spineDeg: slopeDeg(shouldersM - hipsM, build.torso),
  nodDeg: around(0, 28),
  arms,
});

/** With the hips this far above the line from the shoulders to the ankles. */
function onToes(build: Build, overLineM: number): Arrangement {
  const [front, anklesM, headingDeg] = [props(build), between(0.1, 0.21), 180 - between(-4, 9)];
  const hipsM = Math.max(between(0.21, 0.25), anklesM + 0.62 * (front.shouldersM - anklesM) + overLineM);
  const kneesM = Math.max(0.1, (hipsM + anklesM) / 2 - between(-0.01, 0.08));
  return {
    ...propped(build, hipsM, front),
    legs: both([ending(headingDeg, kneesM), ending(headingDeg, anklesM)]),
  };
}

const shinBehind = (raisedShare: number) =>
  chance(raisedShare) ? pointing(180 + around(0, 10), between(15, 110)) : ending(180, between(0.06, 0.16));

/** With the thighs at this angle to the floor. */
function onKnees(build: Build, thighDeg: number, raisedShare: number, front = props(build)): Arrangement {
  return {
    ...propped(build, 0.06 + build.thigh * sin(thighDeg), front),
    legs: both([pointing(180 - between(0, 12), -thighDeg), shinBehind(raisedShare)]),
  };
}

function kneePlank(build: Build): Arrangement {
  const isOnHands = chance(0.4);
  return onKnees(build, isOnHands ? between(30, 56) : between(23, 50), 0.45, props(build, isOnHands));
}

const armOnFloor = (headingDeg = between(5, 175)): Limb => [
  onFloor(headingDeg),
  onFloor(chance(0.3) ? between(-20, 40) : headingDeg + around(0, 30)),
];
const legBehind = (): Limb => [onFloor(180 - Math.abs(around(0, 16))), shinBehind(0.1)];

const faceDown: Arranger = () => ({
  hipsM: between(0.08, 0.14),
  spineDeg: between(-2, 9),
  rollDeg: around(0, 10),
  nodDeg: around(-15, 18),
  arms: either(() =>
    chance(0.25) ? [pointing(between(100, 180), between(0, 35)), onFloor(0)] : armOnFloor(),
  ),
  legs: either(legBehind),
});

function sphinx(build: Build): Arrangement {
  const front = props(build, chance(0.2));
  const chinInHands = both([front.arms[0][0], pointing(between(-70, 0), between(45, 85))]);
  return {
    ...propped(build, between(0.1, 0.18), front),
    ...(chance(0.15) && { arms: chinInHands }),
    nodDeg: around(-20, 25),
    legs: either(legBehind),
  };
}

const kneeUp = (): Limb => [pointing(between(-25, 50), between(20, 65)), onFloor(between(-40, 30))];
const legAhead = (): Limb => {
  const headingDeg = between(-5, 25);
  return chance(0.55) ? [onFloor(headingDeg), onFloor(headingDeg)] : kneeUp();
};
const anyArm = (): Limb =>
  pick<Limb>(
    [3, [pointing(between(30, 180), between(-90, -70)), pointing(between(0, 90), between(-90, -60))]],
    [3, [pointing(between(0, 90), between(-88, -50)), pointing(between(-35, 10), between(-55, -5))]],
    [3, [pointing(between(0, 90), between(-85, -45)), pointing(between(-95, -30), between(-10, 65))]],
    [2, [pointing(between(-10, 20), between(-25, 10)), pointing(between(-15, 10), between(-15, 15))]],
    [1, [pointing(between(0, 110), between(-60, 80)), pointing(between(-180, 180), between(-30, 90))]],
  );

const faceUp: Arranger = () => ({
  hipsM: between(0.08, 0.14),
  spineDeg: 180 - (chance(0.75) ? between(-2, 10) : between(10, 40)),
  rollDeg: around(0, 10),
  nodDeg: around(10, 18),
  arms: either(() =>
    chance(0.6) ? armOnFloor() : [onFloor(between(0, 70)), pointing(between(-130, 0), between(10, 85))],
  ),
  legs: either(legAhead),
});

/** The left side is up, so the body faces its own left. Headings count outward, and so differ in sign. */
function onOneSide(): Arrangement {
  const [thighDeg, kneeDeg] = [between(0, 90), between(0, 100)];
  const leg = (sign: number, heightM: number): Limb => {
    const headingDeg = 180 - thighDeg + around(0, 15);
    return [ending(sign * headingDeg, heightM), ending(sign * (headingDeg + kneeDeg), heightM)];
  };
  const arm = (sign: number, heightM: number): Limb => [
    ending(sign * between(10, 175), heightM),
    ending(sign * between(0, 150), between(0.05, 0.3)),
  ];
  return {
    hipsM: between(0.13, 0.19),
    spineDeg: chance(0.7) ? between(0, 10) : between(10, 35),
    rollDeg: between(45, 115),
    nodDeg: around(10, 18),
    arms: [arm(1, between(0.08, 0.35)), arm(-1, 0.05)],
    legs: [leg(1, between(0.07, 0.2)), leg(-1, 0.06)],
  };
}

/** Any way up, twisted, and with the limbs anywhere on the floor. */
const sprawled: Arranger = () => ({
  hipsM: between(0.1, 0.18),
  spineDeg: between(-3, 10),
  rollDeg: between(-180, 180),
  twistDeg: around(0, 45),
  skewDeg: around(0, 28),
  arms: [armOnFloor(between(-180, 180)), armOnFloor(between(-180, 180))],
  legs: either(() => {
    const headingDeg = around(175, 18);
    return [onFloor(headingDeg), onFloor(headingDeg + around(0, 25))];
  }),
});

/** Sitting back on the heels, upright or folded over the knees. */
const onHeels = (spineDeg: number, arms: [Limb, Limb]): Arrangement => ({
  hipsM: between(0.22, 0.38),
  spineDeg,
  arms,
  legs: both([onFloor(between(0, 30)), onFloor(180 + between(0, 20))]),
});

const upright = (hipsM: number, spineDeg: number, legs: [Limb, Limb]): Arrangement => ({
  hipsM,
  spineDeg,
  arms: chance(0.8) ? both(anyArm()) : either(anyArm),
  legs,
});

/** With each thigh this far below the level, and the feet on the floor. */
function onFeet(build: Build, thighDeg: number, spineDeg: number, shinDeg = around(-86, 9)): Arrangement {
  const headingDeg = between(-4, 24);
  const hipsM = 0.08 - build.shin * sin(shinDeg) + build.thigh * sin(thighDeg);
  return upright(
    hipsM,
    spineDeg,
    both([pointing(headingDeg, -thighDeg), pointing(between(-15, 35), shinDeg)]),
  );
}

function walking(build: Build): Arrangement {
  const leg = (): Limb => [
    pointing(between(0, 180), between(-90, -60)),
    pointing(between(60, 180), between(-90, -55)),
  ];
  return { ...onFeet(build, 90, between(60, 98)), legs: [leg(), leg()] };
}

const crossedOnFloor = (): Limb => [pointing(between(30, 65), between(-5, 30)), onFloor(between(-135, -85))];

function sittingOnFloor(): Arrangement {
  const legs = chance(0.3)
    ? both(crossedOnFloor())
    : either(() => (chance(0.8) ? legAhead() : crossedOnFloor()));
  const sitting = upright(between(0.08, 0.15), between(55, 105), legs);
  const behind = () => pointing(between(120, 180), between(-80, -50));
  return chance(0.3) ? { ...sitting, spineDeg: between(90, 140), arms: both([behind(), behind()]) } : sitting;
}

/** On a chair or a sofa, with one leg placed as given, or both. */
function seated(build: Build, spineDeg: number, leg: Limb, isBoth = false): Arrangement {
  const sitting = onFeet(build, between(-12, 22), spineDeg, around(-88, 14));
  return { ...sitting, legs: [leg, isBoth ? leg : sitting.legs[1]] };
}

function lounging(build: Build): Arrangement {
  const anyLean = between(65, 120);
  const ankleOnKnee: Limb = [
    pointing(between(15, 55), between(0, 35)),
    pointing(between(-125, -70), between(-30, 10)),
  ];
  const kneeOnKnee: Limb = [
    pointing(between(-32, -10), between(8, 28)),
    pointing(between(-60, 0), between(-72, -35)),
  ];
  const stretched: Limb = [
    pointing(between(-8, 25), between(-25, 10)),
    pointing(between(-15, 20), between(-48, 5)),
  ];
  const drawnUp: Limb = [
    pointing(between(0, 75), between(15, 60)),
    pointing(between(-110, 20), between(-88, -45)),
  ];
  return pick<() => Arrangement>(
    [3, () => seated(build, anyLean, ankleOnKnee)],
    [3, () => seated(build, anyLean, kneeOnKnee)],
    [2, () => seated(build, between(85, 150), stretched, chance(0.7))],
    [3, () => seated(build, anyLean, drawnUp, chance(0.15))],
    [3, () => onFeet(build, between(-15, 20), between(112, 145), around(-78, 14))],
  )();
}

const slumped =
  (arranger: Arranger): Arranger =>
  (build) => ({ ...arranger(build), slump: between(0, 0.25) });

/** Each way to be in a posture, and how often it is drawn. */
export const ARRANGEMENTS: [weight: number, [Posture, Arranger]][] = [
  [24, ['plank', (build) => onToes(build, Math.min(0.27, around(0.04, 0.08)))]],
  [11, ['plank', kneePlank]],
  [6, ['lying', faceDown]],
  [10, ['lying', sphinx]],
  [6, ['lying', faceUp]],
  [4, ['lying', onOneSide]],
  [12, ['lying', sprawled]],
  [4, ['kneeling', (build) => onKnees(build, between(72, 112), 0.05, props(build, chance(0.75)))]],
  [3, ['kneeling', () => onHeels(between(-28, 12), either(armOnFloor))]],
  [2, ['piked', (build) => onToes(build, between(0.36, 0.55))]],
  [16, ['wall_sit', (build) => onFeet(build, chance(0.75) ? around(9, 9) : between(15, 40), around(88, 6))]],
  [3, ['standing', (build) => onFeet(build, between(54, 90), around(88, 7))]],
  [3, ['standing', walking]],
  [1, ['standing', (build) => onFeet(build, between(50, 90), between(-30, 40), around(-95, 6))]],
  [1, ['crouching', (build) => onFeet(build, between(-50, -25), between(50, 88), between(-130, -95))]],
  [3, ['leaning', slumped((build) => onFeet(build, between(-12, 30), between(20, 64), around(-95, 12)))]],
  [8, ['sitting', slumped(sittingOnFloor)]],
  [1, ['sitting', () => onHeels(between(55, 95), either(anyArm))]],
  [1, ['sitting', (build) => upright(0.06 + build.thigh, around(85, 10), onKnees(build, 90, 0).legs)]],
  [11, ['sitting', slumped(lounging)]],
];
