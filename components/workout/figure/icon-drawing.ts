import { between, boxAround, pointsOf, type Limb } from './body';
import { line } from './drawing';
import { MOVEMENTS, type FormId } from './movements';

/** The moment of each movement by which it is best known, as a share of its period. */
const TELLING_SHARES: Partial<Record<FormId, number>> = {
  pushup: 0,
  knee_pushup: 0,
  head_on_pushup: 0.25,
  counter_pushup: 0,
  wall_pushup: 0.15,
  jumping_jack: 0.3,
  step_jack: 0.17,
  mountain_climber: 0.25,
  shadow_boxing: 0.25,
};

/** Limbs that lie over the body, and would blur it. */
const LEFT_OUT: Partial<Record<FormId, 'arms' | 'legs'>> = { crunch: 'arms', head_on_pushup: 'legs' };

const MARGIN = 9;

/** A stick figure in a square box. `unit` is one pixel of a 24 px icon, so its lines can match Lucide's. */
export function drawIcon(formId: FormId) {
  const { at, furniture = [] } = MOVEMENTS[formId];
  const body = at(TELLING_SHARES[formId] ?? 0.5);
  const { view, arms, legs } = body;
  const neck = between(arms[0][0]!, arms[1][0]!, 0.5);
  const pelvis = between(legs[0][0]!, legs[1][0]!, 0.5);
  // A far limb that only shadows the near one would blur it at this size.
  const distinct = ([far, near]: readonly [Limb, Limb]) => {
    const [[farX, farY], [nearX, nearY]] = [far[2]!, near[2]!];
    return view === 'front' || Math.hypot(farX - nearX, farY - nearY) > 6 ? [far, near] : [near];
  };
  const limbs = [
    ...(LEFT_OUT[formId] === 'arms' ? [] : distinct(arms)).map((arm) => [neck, ...arm.slice(1, 3)]),
    ...(LEFT_OUT[formId] === 'legs' ? [] : distinct(legs)).map((leg) => [pelvis, ...leg.slice(1, 3)]),
  ];
  const head = between(neck, body.head, 1.25);
  const { left, top, width, height } = boxAround([head, ...pointsOf(body), ...furniture.flat()], MARGIN);
  const side = Math.max(width, height);
  const floor = width > 1.2 * height ? `M${left + 4} 7h${width - 8}` : '';
  return {
    viewBox: `${left + (width - side) / 2} ${top + (height - side) / 2} ${side} ${side}`,
    unit: side / 24,
    head,
    body: [[neck, pelvis], ...limbs].map(line).join(''),
    furniture: floor + furniture.map(line).join(''),
  };
}
