import type { Attempt, Counter, CounterReading, Hint } from '@/types/counting';
import type { ExerciseId } from '@/types/exercise';
import type { Pose } from '@/types/pose';

import { jointIndexes, readBody, type Body } from './body';
import { BreathTracker } from './breath';
import { RULES } from './exercises';
import { areaOutOfView, clarityHint, framingHint, isAnyoneThere, isInFrame, isReadable } from './framing';
import { HintSteadier } from './hints';
import { HoldTracker } from './hold';
import { MemberLock } from './member';
import { RepTracker } from './reps';
import type { Problem, Rule, Step, Tracker } from './rule';

/** From a camera's 30 frames a second, these take 15, 7.5 and 3. */
const FRAME_INTERVAL_MS = { moving: 60, still: 130, emptyRoom: 330 };
const AWAY_AFTER_MS = 3000;
const EMPTY_AFTER_MS = 1500;
/** Frames further apart than this are a pause, not a slow camera. */
const MAX_FRAME_GAP_MS = 1000;
/** A member who is in place and still at zero after this long is told what the counter is waiting for. */
const SILENT_ZERO_MS = 8000;

function trackerFor(rule: Rule): Tracker {
  if (rule.kind === 'reps') return new RepTracker(rule);
  return rule.kind === 'hold' ? new HoldTracker(rule) : new BreathTracker(rule);
}

function attemptOf({ earned, refusal }: Step, body: Body, pose: Pose): Attempt | null {
  if (!earned && !refusal) return null;
  const hint = refusal === 'unsure' ? clarityHint(body, pose) : (refusal ?? null);
  return { isCounted: earned > 0, depth: earned > 0 ? 1 : 0.5, durationMs: 1000, hint };
}

/** What all nine exercises share: time, framing, whose body it is, hints and the frame rate. */
class ExerciseCounter implements Counter {
  private readonly tracker: Tracker;
  private readonly member = new MemberLock();
  private readonly hints = new HintSteadier();
  private reading: CounterReading;
  private picture = { width: 0, height: 0 };
  private previousPoseMs = NaN;
  /** Runs only while frames arrive, so a pause is no time at all. */
  private clockMs = 0;
  private framedAtMs = 0;
  private occupiedAtMs = 0;
  private waitingAtMs = 0;
  private countingFrames = 0;

  constructor(private readonly rule: Rule) {
    this.tracker = trackerFor(rule);
    this.reading = {
      count: 0,
      phase: 'waiting',
      depth: 0,
      hint: null,
      attempt: null,
      outOfView: null,
      isInStartPose: false,
      meanConfidence: 0,
      trackedJoints: jointIndexes(rule.tracked),
      cueMs: null,
      frameIntervalMs: this.frameIntervalMs(),
    };
  }

  push(pose: Pose): CounterReading {
    if (!this.tick(pose.timeMs)) return { ...this.reading, attempt: null };
    // A turned phone or the other camera makes every position learnt so far meaningless.
    if (pose.width !== this.picture.width || pose.height !== this.picture.height) this.member.release();
    this.picture = pose;
    const { clockMs, rule, reading } = this;
    const body = readBody(pose, clockMs, rule.tracked);
    const isMember = isReadable(body, pose) && this.isMember(body);
    const isFramed = isMember && isInFrame(body, pose, rule.framed(body));
    if (isFramed) this.framedAtMs = clockMs;
    if (isAnyoneThere(body)) this.occupiedAtMs = clockMs;

    const isAway = clockMs - this.framedAtMs > AWAY_AFTER_MS;
    if (isAway) this.tracker.interrupt();
    const step = this.tracker.step(isMember && !isAway ? body : null, isFramed, clockMs);
    const phase = isAway ? 'away' : step.isArmed || reading.phase === 'counting' ? 'counting' : 'waiting';
    if (phase !== 'counting') this.waitingAtMs = clockMs;
    const share = phase === 'counting' && isFramed ? 1 / ++this.countingFrames : 0;

    return (this.reading = {
      count: reading.count + step.earned,
      phase,
      depth: step.depth,
      hint: this.hintFor(step, body, pose, isFramed),
      attempt: rule.kind === 'hold' ? null : attemptOf(step, body, pose),
      outOfView: isFramed ? null : areaOutOfView(body, pose, rule.framed(body)),
      isInStartPose: isFramed && step.isArmed && (rule.kind !== 'reps' || step.depth < 0.3),
      meanConfidence: reading.meanConfidence + (body.confidence - reading.meanConfidence) * share,
      trackedJoints: reading.trackedJoints,
      cueMs: step.cueMs ?? null,
      frameIntervalMs: this.frameIntervalMs(),
    });
  }

  /** False for a frame that brings no new moment. */
  private tick(poseMs: number): boolean {
    const elapsedMs = poseMs - this.previousPoseMs;
    if (!Number.isFinite(poseMs) || elapsedMs === 0) return false;
    this.previousPoseMs = poseMs;
    if (elapsedMs > 0 && elapsedMs <= MAX_FRAME_GAP_MS) this.clockMs += elapsedMs;
    else this.member.release();
    return true;
  }

  private isMember(body: Body): boolean {
    const identity = this.member.identify(body);
    if (identity === 'newcomer') this.tracker.interrupt();
    return identity !== 'stranger';
  }

  private hintFor(step: Step, body: Body, pose: Pose, isFramed: boolean): Hint | null {
    const { rule, clockMs } = this;
    const worded = (problem?: Problem | null) =>
      problem === 'unsure' ? clarityHint(body, pose) : (problem ?? null);
    const isStuckAtZero = this.reading.count === 0 && clockMs - this.waitingAtMs > SILENT_ZERO_MS;
    if (step.earned > 0 || step.refusal) {
      this.hints.verdict(worded(step.refusal), clockMs);
      this.waitingAtMs = clockMs;
    } else if (isStuckAtZero && rule.kind !== 'cycles') {
      this.hints.verdict(rule.kind === 'reps' ? rule.hints.tooShallow(body) : 'hold_still', clockMs);
      this.waitingAtMs = clockMs;
    }
    return this.hints.update(
      isFramed ? worded(step.problem) : framingHint(body, pose, rule.framed(body)),
      clockMs,
    );
  }

  private frameIntervalMs(): number {
    if (this.clockMs - this.occupiedAtMs > EMPTY_AFTER_MS) return FRAME_INTERVAL_MS.emptyRoom;
    return this.rule.kind === 'reps' ? FRAME_INTERVAL_MS.moving : FRAME_INTERVAL_MS.still;
  }
}

export const createCounter = (id: ExerciseId): Counter => new ExerciseCounter(RULES[id]);
