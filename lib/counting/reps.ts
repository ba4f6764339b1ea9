import type { Body } from './body';
import { firstFailedGate } from './gates';
import { clamp01 } from './maths';
import { judge } from './rep-judge';
import type { Problem, RepRule, Step, Tracker, Verdict } from './rule';
import { RESTING_DEPTH, Swing, type Sample } from './swing';

/** A rep survives this long with the member unreadable. */
const UNREAD_GRACE_MS = 2500;
/** This long after the last rep, the body counts as still. */
const STILL_MS = 500;
/** Reps closer together than this are one set, and need not pass through the start pose. */
const SET_GAP_MS = 6000;
/** This long without moving, the member has shifted rather than begun a rep, and starts from there. */
const SETTLED_MS = { afterStrayMovement: 300, shortOfDepth: 1500 };
/** This long out of the start pose with no rep, the member is asked to take it. */
const LEFT_START_MS = 5000;
/** A quicker change of direction is the model's, and no reason to tell the member anything. */
const MIN_HALF_REP_MS = 300;

const NOT_RETURNED: Problem = { name: 'it crosses the up threshold', hint: 'come_up' };

type Frame = Omit<Sample, 'depth'>;

/**
 * Finds each movement out from the member's own start pose and back, for the judge. A frame joins the
 * swing only once the next one has shown that it was no spike, but may complete a good rep at once.
 */
export class RepTracker implements Tracker {
  private swing: Swing | null = null;
  /** The newest frame, which has not joined the swing yet. */
  private pending: Frame | null = null;
  private inStartAtMs = -Infinity;
  private movedAtMs = -Infinity;
  private countedAtMs = -Infinity;

  constructor(private readonly rule: RepRule) {}

  interrupt(): void {
    this.swing = this.pending = null;
    this.inStartAtMs = this.countedAtMs = -Infinity;
  }

  step(body: Body | null, isFramed: boolean, timeMs: number): Step {
    if (this.pending && timeMs - this.pending.body.timeMs > UNREAD_GRACE_MS) this.interrupt();
    const offStart = body && firstFailedGate(this.rule.start, body);
    if (body && !offStart) this.inStartAtMs = timeMs;
    const verdict = body && this.take({ body, isFramed });
    const { swing, pending } = this;
    const depth = clamp01(this.sample(swing, pending)?.depth ?? 0);
    const hasLeftStart = timeMs - this.inStartAtMs > LEFT_START_MS && !this.isInSet(timeMs);
    return {
      earned: Number(!!verdict && !verdict.refusal),
      depth,
      isArmed: !!swing?.wasFramed,
      isInStartPose: !!body && isFramed && !offStart && depth < 2 * RESTING_DEPTH,
      problem: hasLeftStart ? offStart : null,
      verdict,
      wantsEveryFrame: !!swing && (this.rule.needsEveryFrame || (!this.rule.isQuick && swing.isReturning)),
    };
  }

  private isInSet(timeMs: number): boolean {
    return timeMs - this.countedAtMs < SET_GAP_MS;
  }

  /** Null when the rule has no reading of the frame. */
  private sample(swing: Swing | null, frame: Frame | null): Sample | null {
    if (!swing || !frame) return null;
    const depth = this.rule.depth(frame.body, swing.start);
    return Number.isFinite(depth) ? { body: frame.body, isFramed: frame.isFramed, depth } : null;
  }

  private take(frame: Frame): Verdict | null {
    const { swing, pending } = this;
    if (!swing) {
      this.pending = null;
      this.startAt(frame);
      return null;
    }
    const next = this.sample(swing, frame);
    const waiting = this.sample(swing, pending);
    if (!next) return null;
    this.pending = frame;
    if (swing.peak.depth >= 1) this.movedAtMs = frame.body.timeMs;
    const maxSpike = this.rule.maxSpike[frame.body.timeMs - this.movedAtMs > STILL_MS ? 'still' : 'moving'];
    const verdict = waiting && !swing.isSpike(waiting, next, maxSpike) ? this.follow(swing, waiting) : null;
    return verdict ?? this.countAtOnce(frame);
  }

  /** Starts a new swing if the frame is in the start pose, or between the reps of a set. */
  private startAt({ body, isFramed }: Frame): void {
    if (this.isInSet(body.timeMs) || !firstFailedGate(this.rule.start, body))
      this.swing = new Swing(body, isFramed);
  }

  private hasReturned(swing: Swing, { depth }: Sample): boolean {
    return swing.isAttempt && depth <= swing.peak.depth * this.rule.returnShare;
  }

  /** The member has come to rest in the start pose, somewhere other than where the swing began. */
  private hasSettled(swing: Swing, sample: Sample): boolean {
    if (swing.steadyMs < SETTLED_MS.afterStrayMovement || firstFailedGate(this.rule.start, sample.body))
      return false;
    if (swing.peak.depth < 1) return swing.steadyMs > SETTLED_MS.shortOfDepth;
    return (
      !swing.isCounted && !!firstFailedGate(this.rule.movement, { ...swing.toRep(sample), isPaused: true })
    );
  }

  private follow(swing: Swing, sample: Sample): Verdict | null {
    if (this.hasReturned(swing, sample)) return this.finish(swing, sample);
    const { peak } = swing;
    swing.add(sample);
    if (sample.depth < 0 || this.hasSettled(swing, sample)) this.startAt(sample);
    const turn = swing.takeTurn();
    return turn && this.judgeTurn(swing, peak, turn);
  }

  /** The member came back from `peak` as far as `turn`, short of the up threshold, and has gone out again. */
  private judgeTurn(swing: Swing, peak: Sample, turn: Sample): Verdict | null {
    const { latest } = swing;
    // A start that the model misread cannot be returned to, but a whole rep from the turn needs none.
    const isWhole =
      this.rule.depth(peak.body, turn.body) >= 1 && !firstFailedGate(this.rule.start, turn.body);
    if (isWhole) {
      const verdict = this.finish(swing, turn);
      const resumed = this.sample(this.swing, latest);
      if (resumed) this.swing?.add(resumed);
      return verdict;
    }
    const shortestMs = Math.min(turn.body.timeMs - peak.body.timeMs, latest.body.timeMs - turn.body.timeMs);
    return swing.isCounted || shortestMs < MIN_HALF_REP_MS
      ? null
      : { refusal: NOT_RETURNED, depth: peak.depth };
  }

  private finish(swing: Swing, end: Sample): Verdict | null {
    const verdict = swing.isCounted ? null : this.judge(swing, end);
    this.swing = null;
    this.startAt(end);
    return verdict;
  }

  /** Counts a good rep on the newest frame, without waiting for the next. */
  private countAtOnce(frame: Frame): Verdict | null {
    const { swing } = this;
    const sample = this.sample(swing, frame);
    if (!swing || !sample || swing.isCounted) return null;
    const hasArrived =
      this.rule.isQuick && sample.depth >= 1 && swing.isAttempt && this.isInSet(frame.body.timeMs);
    const verdict = hasArrived || this.hasReturned(swing, sample) ? this.judge(swing, sample) : null;
    return swing.isCounted ? verdict : null;
  }

  private judge(swing: Swing, end: Sample): Verdict | null {
    const verdict = judge(this.rule, swing, end, this.isInSet(end.body.timeMs));
    swing.isCounted = !!verdict && !verdict.refusal;
    if (swing.isCounted) this.countedAtMs = end.body.timeMs;
    return verdict;
  }
}
