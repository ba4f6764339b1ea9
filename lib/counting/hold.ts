import { COUNTING_CONFIDENCE, type Body } from './body';
import { objection } from './gates';
import { above } from './geometry';
import { median, most, range } from './maths';
import type { HoldRule, Problem, Step, Tracker } from './rule';

const WINDOW_MS = 1000;
/** The rest of a window may be the model's flicker. */
const MIN_SHARE_IN_POSE = 0.7;
/** Within a window, in body sizes. */
const MAX_DRIFT = 0.08;

interface Moment {
  timeMs: number;
  /** Null when out of the pose or out of the picture. */
  body: Body | null;
}

/** Heights are taken over the feet, so that a shaking camera is no movement. */
function drift(bodies: Body[]): number {
  // Thirds, because the two halves of a squat's turn at the bottom look alike.
  const thirds = [0, 1, 2].map((i) =>
    bodies.slice((i * bodies.length) / 3, Math.ceil(((i + 1) * bodies.length) / 3)),
  );
  const driftPx = most(['shoulder', 'hip'] as const, (part) =>
    range(thirds, (third) => median(third, (body) => above(body[part], body.ankle))),
  );
  return driftPx / bodies[0]!.sizePx;
}

/** Pays for time in the pose, once a second of it has shown that the member is holding it and not passing through. */
export class HoldTracker implements Tracker {
  private window: Moment[] = [];
  private paidUntilMs = -Infinity;
  private heldMs = 0;

  constructor(private readonly rule: HoldRule) {}

  interrupt(): void {
    this.window = [];
  }

  step(body: Body | null, isFramed: boolean, timeMs: number): Step {
    const offPose = body && objection(this.rule.posture, body);
    const isInPose = !!body && isFramed && !offPose;
    this.window.push({ timeMs, body: isInPose ? body : null });
    while (this.window.length > 2 && timeMs - this.window[1]!.timeMs >= WINDOW_MS) this.window.shift();

    const bodies = this.window.flatMap((moment) => moment.body ?? []);
    const share = bodies.length / this.window.length;
    const isArmed = share >= MIN_SHARE_IN_POSE;
    const step = { earned: 0, depth: share, isArmed };
    if (!isInPose) return { ...step, problem: offPose };
    if (!isArmed || timeMs - this.window[0]!.timeMs < WINDOW_MS) return step;

    const problem = this.doubt(bodies);
    return problem ? { ...step, problem } : { ...step, earned: this.pay(bodies[0]!.timeMs, timeMs) };
  }

  private doubt(bodies: Body[]): Problem | null {
    if (most(bodies, (body) => body.confidence) < COUNTING_CONFIDENCE) return 'unsure';
    return drift(bodies) <= MAX_DRIFT ? null : 'hold_still';
  }

  private pay(fromMs: number, untilMs: number): number {
    const secondsBefore = Math.floor(this.heldMs / 1000);
    this.heldMs += untilMs - Math.max(fromMs, this.paidUntilMs);
    this.paidUntilMs = untilMs;
    return Math.floor(this.heldMs / 1000) - secondsBefore;
  }
}
