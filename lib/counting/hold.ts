import { COUNTING_CONFIDENCE, type Body } from './body';
import { doubtOf, MAX_DOUBT, weigh } from './gates';
import { above } from './geometry';
import { clamp01, median, most, range } from './maths';
import { UNSURE, type HoldRule, type Problem, type Step, type Tracker } from './rule';

const WINDOW_MS = 1000;
/** The model may lose the member for the rest of a window. */
const MIN_SHARE_SEEN = 0.5;
/** A hold that is under way ends only on clear evidence. */
const MAX_DOUBT_TO = { begin: 1, goOn: MAX_DOUBT };
/** Within a window, in body sizes. */
const MAX_DRIFT_TO = { begin: 0.1, goOn: 0.25 };
/** The member was in the pose a little before the first frame that showed it, and after the last. */
const HEAD_START_MS = 250;

const MOVING: Problem = { name: 'the member holds still', hint: 'hold_still' };

interface Sighting {
  body: Body;
  /** One for each of the posture's gates. */
  doubts: number[];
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

/** Pays for time in the pose. Each gate is judged by its median over a second, so a bad frame decides nothing. */
export class HoldTracker implements Tracker {
  private window: { timeMs: number; sighting: Sighting | null }[] = [];
  private isHolding = false;
  /** The confidence has been reached since the member took the pose. */
  private isSure = false;
  private paidUntilMs = -Infinity;
  private heldMs = HEAD_START_MS;

  constructor(private readonly rule: HoldRule) {}

  interrupt(): void {
    this.window = [];
    this.isHolding = this.isSure = false;
  }

  step(body: Body | null, isFramed: boolean, timeMs: number): Step {
    const { posture } = this.rule;
    const sighting = body && isFramed ? { body, doubts: posture.map((gate) => doubtOf(gate, body)) } : null;
    this.window.push({ timeMs, sighting });
    while (this.window.length > 2 && timeMs - this.window[1]!.timeMs >= WINDOW_MS) this.window.shift();

    const sightings = this.window.flatMap((moment) => moment.sighting ?? []);
    if (sightings.length < MIN_SHARE_SEEN * this.window.length) {
      this.isHolding = false;
      return { earned: 0, depth: 0, isArmed: false, isInStartPose: false };
    }
    const stage = this.isHolding ? 'goOn' : 'begin';
    const { doubt, worst } = weigh(posture, (_, i) => median(sightings, ({ doubts }) => doubts[i]!));
    const isInPose = doubt < MAX_DOUBT_TO[stage];
    const depth = isInPose ? 1 : clamp01(1 - doubt / (2 * MAX_DOUBT));

    this.isSure =
      isInPose && (this.isSure || sightings.some((seen) => seen.body.confidence >= COUNTING_CONFIDENCE));
    const isStill = isInPose && drift(sightings) <= MAX_DRIFT_TO[stage];
    const problem = !isInPose ? worst : !this.isSure ? UNSURE : isStill ? null : MOVING;
    this.isHolding = !problem && timeMs - this.window[0]!.timeMs >= WINDOW_MS;
    const earned = this.isHolding ? this.pay(sightings) : 0;
    return { earned, depth, isArmed: isInPose, isInStartPose: isInPose, problem };
  }

  private pay(sightings: Sighting[]): number {
    // The medians lag, so the frames at either end of the paid time must show the pose themselves.
    const held = sightings.filter(({ doubts }) => Math.max(...doubts) < MAX_DOUBT);
    if (held.length === 0) return 0;
    const [fromMs, untilMs] = [held[0]!.body.timeMs, held.at(-1)!.body.timeMs];
    const secondsBefore = Math.floor(this.heldMs / 1000);
    this.heldMs += Math.max(0, untilMs - Math.max(fromMs, this.paidUntilMs));
    this.paidUntilMs = Math.max(this.paidUntilMs, untilMs);
    return Math.floor(this.heldMs / 1000) - secondsBefore;
  }
}
