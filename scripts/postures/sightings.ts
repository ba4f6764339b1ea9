import { readBody, type Body } from '@/lib/counting/body';
import type { Posture } from '@/lib/counting/holds/posture';
import { JOINT } from '@/lib/pose/joints';
import { HEIGHT_PX, lens, WIDTH_PX } from '@/tests/support/bodies/camera';
import type { Vector } from '@/tests/support/bodies/skeleton';

import { ARRANGEMENTS } from './arrangements';
import { around, between, chance, pick } from './dice';
import { anyBuild, arrange } from './mannequin';

/** A member who exercises aims the phone, mostly from the side or the front. One who rests can be anywhere. */
function anyView(posture: Posture) {
  const isAimed = posture === 'plank' || posture === 'wall_sit';
  const fromBehindDeg = posture === 'wall_sit' ? 110 : 180;
  const yawDeg = isAimed && chance(0.6) ? between(0, 105) : between(0, fromBehindDeg);
  return {
    yawDeg: chance(0.5) ? yawDeg : -yawDeg,
    heightM: pick([6, between(0.05, 0.7)], [3, between(0.7, 1.6)], [isAimed ? 0 : 3, between(1.3, 2.8)]),
    distanceM: pick([1, between(1.2, 1.8)], [7, between(1.8, 3.6)], [2, between(3.6, 6)]),
    rollDeg: around(0, 3.5),
    aimUpM: around(0.1, 0.2),
    aimRightM: around(0, 0.25),
  };
}

type Seen = ReturnType<ReturnType<typeof lens>>;

/** The torso, which is a thick line from the shoulders to the hips, is between the joint and the phone. */
function isHidden(joint: Seen, seen: Seen[]): boolean {
  return [JOINT.leftShoulder, JOINT.rightShoulder, JOINT.leftHip, JOINT.rightHip].some((index) => {
    const { x, y, pxPerM } = seen[index]!;
    return pxPerM > 1.04 * joint.pxPerM && Math.hypot(x - joint.x, y - joint.y) < 0.25 * pxPerM;
  });
}

/** Errs as the model does: a little everywhere, more with what is hidden, and sometimes wildly with a limb. */
function asTheModelSees(seen: Seen[], isArmLost: boolean): number[] {
  const errorM = between(0.005, 0.024);
  const lostFrom = pick([16, Infinity], [2, JOINT.leftAnkle], [1, JOINT.leftKnee]);
  const isFaceLost = chance(0.15);
  const farPull = chance(0.5) ? between(0, 0.9) : 0;
  return seen.flatMap((joint, index) => {
    const isFace = index < JOINT.leftShoulder;
    const isLost =
      index >= lostFrom ||
      (isArmLost && joint.isFar && index >= JOINT.leftElbow && index < JOINT.leftHip) ||
      (isFace && isFaceLost) ||
      chance(0.02);
    const isGuess = isLost || (isHidden(joint, seen) && chance(0.6));
    const twin = seen[index + (index % 2 ? 1 : -1)] ?? joint;
    const isBehind = joint.isFar && !isFace;
    const pull = isBehind ? farPull * (index < JOINT.leftElbow ? 0.5 : 1) : 0;
    const errorPx = joint.pxPerM * (isLost ? between(0.03, 0.25) : isGuess ? between(0.02, 0.12) : errorM);
    return [
      WIDTH_PX / 2 + around(joint.x + (twin.x - joint.x) * pull, errorPx),
      HEIGHT_PX / 2 + around(joint.y + (twin.y - joint.y) * pull, errorPx),
      isLost ? between(0.02, 0.35) : isGuess ? between(0.15, 0.6) : between(0.35, 0.95),
    ];
  });
}

/** Someone of any build, in one of the postures. */
export function anyBody(): { posture: Posture; joints: Vector[] } {
  const [posture, arranger] = pick(...ARRANGEMENTS);
  const build = anyBuild();
  return { posture, joints: arrange(build, arranger(build)) };
}

/** The same, as the counter would read them. */
export function anySighting(): { posture: Posture; body: Body } {
  const { posture, joints } = anyBody();
  const centre = [0, 1, 2].map((axis) => joints[JOINT.leftHip]![axis]! + around(0, 0.1)) as Vector;
  const view = anyView(posture);
  // Behind the chest of a body on the floor, the model draws the hips on the belly.
  const sag = Math.abs(view.yawDeg) < 40 && ['plank', 'lying'].includes(posture) ? between(0.65, 1) : 1;
  for (const hip of [JOINT.leftHip, JOINT.rightHip]) joints[hip]![1] *= sag;
  const points = asTheModelSees(joints.map(lens(centre, view)), chance(posture === 'lying' ? 0.4 : 0.12));
  return {
    posture,
    body: readBody({ timeMs: 0, width: WIDTH_PX, height: HEIGHT_PX, points, brightness: 1 }, 0, []),
  };
}
