import { COUNTING_CONFIDENCE, type Body } from '../body';
import { above } from '../geometry';
import { clamp01, mean, median, most, range } from '../maths';
import { UNSURE, type HoldRule, type Problem, type Step, type Tracker } from '../rule';
import { HipWatch } from './hips';
import { postureChances, POSTURES, type Posture } from './posture';

const WINDOW_MS = 1000;
/** The model may lose the member for the rest of a window. */
const MIN_SHARE_SEEN = 0.5;
/** Within a window, in body sizes. */
const MAX_DRIFT_TO = { begin: 0.1, goOn: 0.25 };
/** The member was in the pose a little before the first frame that showed it, and after the last. */
const HEAD_START_MS = 250;

/** Evidence is the log of the odds for the hold. Under this, one picture is enough to rule it out. */
const UNCLEAR_FROM = -2;
/** What is needed once the hips have been seen to move. */
const MIN_EVIDENCE_AFTER = { rose: 0, dropped: 3.2 };
/** A hold that is under way goes on with this much less. */
const SLACK = 1;

const MOVING: Problem = { name: 'the member holds still', hint: 'hold_still' };

interface Sighting {
  body: Body;
  chances: number[];
  evidence: number;
}

/** Heights are taken over the knees, so that a shaking camera is no movement. */
function drift(sightings: Sighting[]): number {
  // Thirds, because the two halves of a squat's turn at the bottom look alike.
  const thirds = [0, 1, 2].map((i) =>
    sightings.slice((i * sightings.length) / 3, Math.ceil(((i + 1) * sightings.length) / 3)),
  );
  const driftPx = most(['shoulder', 'hip'] as const, (part) =>
    range(thirds, (third) => median(third, ({ body }) => above(body[part], body.knee))),
  );
  return driftPx / median(sightings, ({ body }) => body.sizePx);
}

/** Pays for time in the pose. It goes by medians over a second, so a bad frame decides nothing. */
export class HoldTracker implements Tracker {
  private window: { timeMs: number; sighting: Sighting | null }[] = [];
  private isHolding = false;
  /** The confidence has been reached since the member took the pose. */
  private isSure = false;
  private readonly hips = new HipWatch();
  private paidUntilMs = -Infinity;
  private heldMs = HEAD_START_MS;

  constructor(private readonly rule: HoldRule) {}

  interrupt(): void {
    this.window = [];
    this.hips.forget();
    this.isHolding = this.isSure = false;
  }

  step(body: Body | null, isFramed: boolean, timeMs: number): Step {
    this.window.push({ timeMs, sighting: body && isFramed ? this.sight(body) : null });
    while (this.window.length > 2 && timeMs - this.window[1]!.timeMs >= WINDOW_MS) this.window.shift();

    const sightings = this.window.flatMap((moment) => moment.sighting ?? []);
    if (sightings.length < MIN_SHARE_SEEN * this.window.length) {
      this.isHolding = false;
      return { earned: 0, depth: 0, isArmed: false, isInStartPose: false };
    }
    const { rule, hips } = this;
    const isWholeSecond = timeMs - this.window[0]!.timeMs >= WINDOW_MS;
    const isStill = drift(sightings) <= MAX_DRIFT_TO[this.isHolding ? 'goOn' : 'begin'];
    const evidence = median(sightings, (seen) => seen.evidence);
    const other = this.likeliestOther(sightings);
    if (!rule.risesFrom || (other !== rule.risesFrom && evidence < UNCLEAR_FROM)) hips.forget();
    else if (isStill && isWholeSecond) hips.see(sightings.map((seen) => seen.body));

    const bar = hips.lastMove === 'unmoved' ? rule.minEvidence : MIN_EVIDENCE_AFTER[hips.lastMove];
    const isInPose = evidence >= bar - (this.isHolding ? SLACK : 0);
    this.isSure =
      isInPose && (this.isSure || sightings.some((seen) => seen.body.confidence >= COUNTING_CONFIDENCE));
    const wrongPosture = isInPose ? null : this.problemWith(other, evidence, sightings.at(-1)!.body);
    const problem = wrongPosture ?? (!this.isSure ? UNSURE : isStill ? null : MOVING);
    this.isHolding = !problem && isWholeSecond;
    return {
      earned: this.isHolding ? this.pay(sightings.filter((seen) => seen.evidence >= bar - 2 * SLACK)) : 0,
      depth: clamp01(1 + (evidence - bar) / 10),
      isArmed: isInPose,
      isInStartPose: isInPose,
      problem,
    };
  }

  private problemWith(posture: Posture, evidence: number, body: Body): Problem {
    const isUnclear = evidence >= UNCLEAR_FROM && this.hips.lastMove === 'unmoved';
    const hint = (isUnclear && this.rule.betterView?.(body)) || this.rule.hints[posture];
    return { name: `the posture is ${this.rule.posture}, not ${posture}`, hint };
  }

  private sight(body: Body): Sighting {
    const chances = postureChances(body);
    const chance = chances[POSTURES.indexOf(this.rule.posture)]!;
    return { body, chances, evidence: Math.log((chance + 1e-6) / (1 - chance + 1e-6)) };
  }

  private likeliestOther(sightings: Sighting[]): Posture {
    const chances = POSTURES.map((posture, i) =>
      posture === this.rule.posture ? -1 : mean(sightings, (seen) => seen.chances[i]!),
    );
    return POSTURES[chances.indexOf(Math.max(...chances))]!;
  }

  /** The medians lag, so the frames at either end of the paid time must show the pose themselves. */
  private pay(held: Sighting[]): number {
    if (held.length === 0) return 0;
    const [fromMs, untilMs] = [held[0]!.body.timeMs, held.at(-1)!.body.timeMs];
    const secondsBefore = Math.floor(this.heldMs / 1000);
    this.heldMs += Math.max(0, untilMs - Math.max(fromMs, this.paidUntilMs));
    this.paidUntilMs = Math.max(this.paidUntilMs, untilMs);
    return Math.floor(this.heldMs / 1000) - secondsBefore;
  }
}
