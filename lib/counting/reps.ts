import { COUNTING_CONFIDENCE, type Body } from './body';
import { objection } from './gates';
import { clamp01, easing } from './maths';
import type { Problem, RepRule, Step, Tracker } from './rule';
import { Swing } from './swing';

/** Under this depth the member has not left the start pose. */
const RESTING_DEPTH = 0.1;
/** From this depth a movement is an attempt, and the member is told why it did not count. */
const ATTEMPT_DEPTH = 0.45;
/** A change of direction this large is no jitter. */
const REVERSAL_DEPTH = 0.5;
const POSTURE_GRACE_MS = 300;
const UNREAD_GRACE_MS = 2000;
const SET_GAP_MS = 3000;
const STUCK_MS = 6000;

/** Counts a rep when the level crosses the down threshold, then the up threshold, and the gates agree. */
export class RepTracker implements Tracker {
  private swing: Swing | null = null;
  private previous: Body | null = null;
  private level = 0;
  private offPostureMs = 0;
  /** The least depth since the swing's peak. */
  private retreatDepth = 0;
  private countedAtMs = -Infinity;

  constructor(private readonly rule: RepRule) {}

  interrupt(): void {
    this.swing = this.previous = null;
    this.countedAtMs = -Infinity;
  }

  step(body: Body | null, isFramed: boolean, timeMs: number): Step {
    if (this.previous && timeMs - this.previous.timeMs > UNREAD_GRACE_MS) this.interrupt();
    const measured = body && this.rule.level(body, this.previous ?? body);
    if (!body || measured === null || !Number.isFinite(measured)) return this.report();
    const elapsedMs = timeMs - (this.previous ?? body).timeMs;
    this.previous = body;

    const offPosture = objection(this.rule.posture, body);
    const offStart = offPosture ?? objection(this.rule.start, body);
    this.offPostureMs = offPosture ? this.offPostureMs + elapsedMs : 0;
    if (this.offPostureMs > POSTURE_GRACE_MS) this.interrupt();
    if (this.swing && !offStart && this.rule.hasWalked?.(this.swing.start, body)) this.swing = null;
    if (!this.swing) {
      if (!offStart && isFramed) this.begin(body, measured);
      return this.report({ problem: offStart });
    }

    this.follow(this.swing, measured, elapsedMs);
    if (!offStart) this.settle(this.swing, body, elapsedMs);
    this.swing.add(body, this.level, isFramed);
    return this.report(this.advance(this.swing, body, !offStart));
  }

  private report(outcome?: Partial<Step>): Step {
    const { swing } = this;
    return { earned: 0, depth: swing ? clamp01(swing.depthOf(this.level)) : 0, isArmed: !!swing, ...outcome };
  }

  private begin(body: Body, level: number): void {
    this.level = level;
    this.swing = new Swing(this.rule, body, level);
    this.swing.add(body, level, false);
  }

  private follow(swing: Swing, measured: number, elapsedMs: number): void {
    const jump = Math.abs(swing.depthOf(measured) - swing.depthOf(this.level));
    const possible = (this.rule.maxDepthPerSecond * elapsedMs) / 1000;
    this.level +=
      (measured - this.level) * Math.min(easing(elapsedMs, this.rule.smoothingMs), possible / jump);
  }

  /** In the start pose, keeps the resting level up to date. */
  private settle(swing: Swing, body: Body, elapsedMs: number): void {
    const depth = swing.depthOf(this.level);
    const isAtRest = depth < RESTING_DEPTH && swing.peakDepth < ATTEMPT_DEPTH;
    swing.rest +=
      (this.level - swing.rest) * (isAtRest && depth < 0 ? 1 : easing(elapsedMs, this.rule.restFadeMs));
    if (isAtRest) swing.restartAt(body, this.level);
  }

  private advance(swing: Swing, body: Body, isInStart: boolean): Partial<Step> {
    const { hints, returnShare, countsOutward } = this.rule;
    const depth = swing.depthOf(this.level);
    const { peakDepth } = swing;
    const isInSet = swing.start.timeMs - this.countedAtMs < SET_GAP_MS;

    if (isInStart && peakDepth >= ATTEMPT_DEPTH && depth <= peakDepth * returnShare) {
      this.begin(body, this.level);
      if (swing.isCounted) return {};
      const refusal = peakDepth < 1 ? hints.tooShallow : this.judge(swing, body, isInSet);
      return refusal ? { refusal } : this.count(swing, body);
    }
    if (countsOutward && isInSet && depth >= 1 && !swing.isCounted && !this.judge(swing, body, isInSet)) {
      return this.count(swing, body);
    }

    const wentBackDown =
      peakDepth >= 1 &&
      depth - this.retreatDepth > REVERSAL_DEPTH &&
      this.retreatDepth < peakDepth - REVERSAL_DEPTH;
    this.retreatDepth = depth >= peakDepth || wentBackDown ? depth : Math.min(this.retreatDepth, depth);
    if (wentBackDown) return { refusal: hints.notReturned };
    return { problem: !isInStart && body.timeMs - swing.start.timeMs > STUCK_MS ? 'start_pose' : null };
  }

  private judge(swing: Swing, end: Body, isInSet: boolean): Problem | null {
    if (!swing.wasFramed) return 'move_back';
    if (swing.bestConfidence < COUNTING_CONFIDENCE) return 'unsure';
    return objection(this.rule.movement, swing.toRep(end, isInSet));
  }

  private count(swing: Swing, body: Body): Partial<Step> {
    swing.isCounted = true;
    this.countedAtMs = body.timeMs;
    return { earned: 1 };
  }
}
