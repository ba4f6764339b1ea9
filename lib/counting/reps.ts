import { COUNTING_CONFIDENCE, type Body } from './body';
import { objection } from './gates';
import { clamp01, easing } from './maths';
import type { Problem, RepRule, Step, Tracker } from './rule';
import { Swing } from './swing';

/** Under this depth the member has not left the start pose. */
const RESTING_DEPTH = 0.1;
/** From this depth and length a movement is an attempt, and the member is told why it did not count. */
const ATTEMPT_DEPTH = 0.45;
const ATTEMPT_MS = 180;
const POSTURE_GRACE_MS = 300;
const UNREAD_GRACE_MS = 2000;
/** Passing through the start pose between reps takes less than this. */
const SETTLED_MS = 500;
/** This long in the start pose but off the resting level, the member has shifted rather than begun a rep. */
const LINGER_MS = 2000;
const SET_GAP_MS = 3500;
const STUCK_MS = 6000;

/** Counts a rep when the level crosses the down threshold, then the up threshold, and the gates agree. */
export class RepTracker implements Tracker {
  private swing: Swing | null = null;
  private previous: Body | null = null;
  private level = 0;
  private offPostureMs = 0;
  private inStartMs = 0;
  private countedAtMs = -Infinity;

  constructor(private readonly rule: RepRule) {}

  interrupt(): void {
    this.swing = this.previous = null;
    this.countedAtMs = -Infinity;
  }

  step(body: Body | null, isFramed: boolean, timeMs: number): Step {
    if (this.previous && timeMs - this.previous.timeMs > UNREAD_GRACE_MS) this.interrupt();
    if (!body) return this.report();
    const measured = this.rule.level(body);
    if (!Number.isFinite(measured)) return this.report();
    const elapsedMs = timeMs - (this.previous ?? body).timeMs;
    if (this.swing?.isDropout(this.level, measured, elapsedMs)) return this.report();
    this.previous = body;

    const offPosture = objection(this.rule.posture, body);
    const offStart = offPosture ?? objection(this.rule.start, body);
    this.offPostureMs = offPosture ? this.offPostureMs + elapsedMs : 0;
    if (this.offPostureMs > POSTURE_GRACE_MS) this.interrupt();
    this.inStartMs = offStart ? 0 : this.inStartMs + elapsedMs;
    const isSettled = this.inStartMs > SETTLED_MS;
    if (this.swing && isSettled && this.rule.hasRescaled?.(this.swing.start, body)) this.swing = null;
    if (!this.swing) {
      if (!offStart) this.begin(body, measured, isFramed);
      return this.report({ problem: offStart });
    }

    this.follow(this.swing, measured, elapsedMs);
    if (!offStart) this.settle(this.swing, body, elapsedMs);
    this.swing.add(body, this.level, isFramed);
    return this.report(this.advance(this.swing, body, !offStart, isFramed));
  }

  private report(outcome?: Partial<Step>): Step {
    const { swing } = this;
    return {
      earned: 0,
      depth: swing ? clamp01(swing.depthOf(this.level)) : 0,
      isArmed: !!swing?.wasFramed,
      ...outcome,
    };
  }

  private begin(body: Body, level: number, isFramed: boolean): void {
    this.level = level;
    this.swing = new Swing(this.rule, body, level, isFramed);
  }

  /** Smooths the level, and lets it change no faster than a body can. */
  private follow(swing: Swing, measured: number, elapsedMs: number): void {
    const jump = Math.abs(swing.depthOf(measured) - swing.depthOf(this.level));
    const possible = (this.rule.maxDepthPerSecond * elapsedMs) / 1000;
    const share = Math.min(easing(elapsedMs, this.rule.smoothingMs), possible / jump);
    this.level += (measured - this.level) * share;
  }

  /** In the start pose, keeps the resting level up to date. */
  private settle(swing: Swing, body: Body, elapsedMs: number): void {
    const depth = swing.depthOf(this.level);
    const isAtRest = depth < RESTING_DEPTH && swing.peakDepth < ATTEMPT_DEPTH;
    const isLingering = body.timeMs - swing.start.timeMs > LINGER_MS;
    const fade = isAtRest || isLingering ? easing(elapsedMs, this.rule.restFadeMs) : 0;
    swing.rest += (this.level - swing.rest) * (isAtRest && depth < 0 ? 1 : fade);
    if (isAtRest) swing.restartAt(body, this.level);
  }

  private advance(swing: Swing, body: Body, isInStart: boolean, isFramed: boolean): Partial<Step> {
    const { hints, returnShare, opening } = this.rule;
    const depth = swing.depthOf(this.level);
    const { peakDepth } = swing;
    const isInSet = body.timeMs - this.countedAtMs < SET_GAP_MS;

    if (isInStart && peakDepth >= ATTEMPT_DEPTH && depth <= peakDepth * returnShare) {
      this.begin(body, this.level, isFramed);
      const isBlip = peakDepth < 1 && body.timeMs - swing.start.timeMs < ATTEMPT_MS;
      if (swing.isCounted || isBlip) return {};
      const refusal = peakDepth < 1 ? hints.tooShallow(body) : this.judge(swing, body, isInSet);
      return refusal ? { refusal } : this.count(swing, body);
    }
    if (opening && isInSet && depth >= 1 && !swing.isCounted && !this.judge(swing, body, isInSet)) {
      return this.count(swing, body);
    }

    if (swing.turnsBackAt(this.level) && !swing.isCounted) return { refusal: hints.notReturned };
    return { problem: !isInStart && body.timeMs - swing.start.timeMs > STUCK_MS ? 'start_pose' : null };
  }

  private judge(swing: Swing, end: Body, isInSet: boolean): Problem | null {
    if (!swing.wasFramed) return 'move_back';
    if (swing.bestConfidence < COUNTING_CONFIDENCE) return 'unsure';
    const rep = swing.toRep(end);
    return objection(this.rule.movement, rep) ?? (isInSet ? null : objection(this.rule.opening ?? [], rep));
  }

  private count(swing: Swing, body: Body): Partial<Step> {
    swing.isCounted = true;
    this.countedAtMs = body.timeMs;
    return { earned: 1 };
  }
}
