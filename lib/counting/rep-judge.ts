import { COUNTING_CONFIDENCE, SEEN_SCORE, type Part } from './body';
import { firstFailedGate, type Gate } from './gates';
import { distance } from './geometry';
import { least, mean, median, most } from './maths';
import { OUT_OF_FRAME, UNSURE, type Problem, type Rep, type RepRule, type Verdict } from './rule';
import type { Sample, Swing } from './swing';

const MOVING_PARTS: Part[] = ['ear', 'shoulder', 'elbow', 'wrist', 'hip', 'knee'];

/** What the first rep of every set must meet, so that a body that has not moved counts nothing. */
const NO_JITTER: Gate<Rep>[] = [
  { name: 'it lasts longer than a flicker', measure: ({ outMs }) => outMs, min: 90 },
  {
    // Depth is a share of the body, and of a body that points at the phone the jitter is a large share.
    name: 'a joint moves further than the model jitters',
    measure: ({ start, peak }) =>
      most([0, 1] as const, (side) =>
        most(MOVING_PARTS, (part) =>
          median(peak, ({ sides }) => distance(sides[side][part], start.sides[side][part])),
        ),
      ) / start.pictureWidthPx,
    min: 0.015,
    hint: 'move_closer',
  },
];

function shallowness(rule: RepRule, rep: Rep): Problem {
  // With a joint lost at its far end, the rep may only seem shallow.
  const worstScore = least(rule.tracked, (part) => mean(rep.peak, (body) => body[part].score));
  return worstScore < SEEN_SCORE ? UNSURE : { name: 'it crosses the down threshold', hint: rule.tooShallow };
}

/** Judges a swing as far as `end`. Null when it was no attempt at the exercise, such as getting into place. */
export function judge(rule: RepRule, swing: Swing, end: Sample, isInSet: boolean): Verdict | null {
  const rep = swing.toRep(end);
  const { depth } = rep;
  const gates = isInSet ? rule.movement : [...rule.movement, ...(rule.opening ?? []), ...NO_JITTER];
  // A gate that only asks for more depth is no sign that a shallow rep was some other movement.
  const failed = firstFailedGate(
    depth < 1 ? gates.filter(({ hint }) => hint !== rule.tooShallow) : gates,
    rep,
  );
  if (failed && depth < 1) return null;
  if (!swing.wasFramed) return { refusal: OUT_OF_FRAME, depth };
  if (swing.bestConfidence < COUNTING_CONFIDENCE) return { refusal: UNSURE, depth };
  const refusal = depth < 1 ? shallowness(rule, rep) : failed;
  return refusal ? { refusal, depth } : { refusal, depth, tip: firstFailedGate(rule.form ?? [], rep)?.hint };
}
