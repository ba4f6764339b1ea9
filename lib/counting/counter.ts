import type { Counter, CounterReading, Hint } from '@/types/counting';
import type { ExerciseId } from '@/types/exercise';
import type { Pose } from '@/types/pose';

import { jointIndexes, readBody, type Body } from './body';
import { BreathTracker } from './breath';
import { RULES } from './exercises';
import { areaOutOfView, clarityHint, framingHint, isAnyoneThere, isReadable } from './framing';
import { HintSteadier } from './hints';
import { HoldTracker } from './holds/hold';
import { PlantedJoints } from './planted';
import { RepTracker } from './reps';
import { OUT_OF_FRAME, UNSURE, type Problem, type Rule, type Step, type Tracker } from './rule';
import { SamePersonCheck } from './same-person';

/** From a camera's 30 frames a second, these take 15, 7.5 and 3. */
const FRAME_INTERVAL_MS = { moving: 60, still: 130, emptyRoom: 330 };
const AWAY_AFTER_MS = 3000;
const EMPTY_AFTER_MS = 1500;
/** Frames further apart than this are a pause, not a slow camera. */
const MAX_FRAME_GAP_MS = 1000;

/** A camera's first frames are dark while it finds its exposure. */
const WARM_UP_MS = 1500;

/** Hears the name of the rule that refused a rep or breath, or that stopped a frame from being counted. */
export type RefusalListener = (rule: string, of: 'attempt' | 'frame') => void;

function hintOf(problem: Problem, body: Body, pose: Pose): Hint {
  return problem === UNSURE ? clarityHint(body, pose) : (problem.hint ?? 'start_pose');
}

function trackerFor(rule: Rule): Tracker {
  if (rule.kind === 'reps') return new RepTracker(rule);
  return rule.kind === 'hold' ? new HoldTracker(rule) : new BreathTracker(rule);
}

/** What all nine exercises share: time, framing, whose body it is, hints and the frame rate. */
class ExerciseCounter implements Counter {
  private readonly tracker: Tracker;
  private readonly planted: PlantedJoints;
  private readonly person = new SamePersonCheck();
  private readonly hints = new HintSteadier();
  private reading: CounterReading;
  private picture = { width: 0, height: 0 };
  private previousPoseMs = NaN;
  /** Runs only while frames arrive, so a pause is no time at all. */
  private clockMs = 0;
  private framedAtMs = 0;
  private occupiedAtMs = 0;

  private countingFrames = 0;

  constructor(
    private readonly rule: Rule,
    private readonly onRefusal?: RefusalListener,
  ) {
    this.planted = new PlantedJoints(rule.planted ?? []);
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
    if (pose.width !== this.picture.width || pose.height !== this.picture.height) this.person.forget();
    this.picture = pose;
    const { clockMs, rule, reading } = this;
    const body = readBody(pose, clockMs, rule.tracked);
    const isMember = isReadable(body, pose) && this.isMember(body);
    const outOfView = areaOutOfView(body, pose, rule.framed(body));
    const isFramed = isMember && !outOfView;
    if (isFramed) this.framedAtMs = clockMs;
    if (isAnyoneThere(body)) this.occupiedAtMs = clockMs;

    const isAway = clockMs - this.framedAtMs > AWAY_AFTER_MS;
    if (isAway) this.tracker.interrupt();
    const step = this.tracker.step(isMember && !isAway ? this.planted.steady(body) : null, isFramed, clockMs);
    const phase = isAway ? 'away' : step.isArmed || reading.phase === 'counting' ? 'counting' : 'waiting';

    const share = phase === 'counting' && isFramed ? 1 / ++this.countingFrames : 0;
    const { verdict } = step;
    const problem = isFramed ? step.problem : OUT_OF_FRAME;
    if (verdict?.refusal) this.onRefusal?.(verdict.refusal.name, 'attempt');
    if (problem) this.onRefusal?.(problem.name, 'frame');

    return (this.reading = {
      count: reading.count + step.earned,
      phase,
      depth: step.depth,
      hint: this.hintFor(step, body, pose, isFramed),
      attempt: verdict
        ? {
            isCounted: !verdict.refusal,
            depth: verdict.depth,

            hint: verdict.refusal ? hintOf(verdict.refusal, body, pose) : (verdict.tip ?? null),
          }
        : null,
      outOfView: isAnyoneThere(body) ? outOfView : null,
      isInStartPose: step.isInStartPose,
      meanConfidence: reading.meanConfidence + (body.confidence - reading.meanConfidence) * share,
      trackedJoints: reading.trackedJoints,
      cueMs: step.cueMs ?? null,
      frameIntervalMs: step.wantsEveryFrame && isMember ? 0 : this.frameIntervalMs(),
    });
  }

  /** False for a frame that brings no new moment. */
  private tick(poseMs: number): boolean {
    const elapsedMs = poseMs - this.previousPoseMs;
    if (!Number.isFinite(poseMs) || elapsedMs === 0) return false;
    this.previousPoseMs = poseMs;
    if (elapsedMs > 0 && elapsedMs <= MAX_FRAME_GAP_MS) this.clockMs += elapsedMs;
    else this.person.forget();
    return true;
  }

  private isMember(body: Body): boolean {
    const identity = this.person.identify(body);
    if (identity === 'new') {
      this.tracker.interrupt();
      this.planted.forget();
    }
    return identity !== 'other';
  }

  private hintFor(
    { earned, verdict, problem }: Step,
    body: Body,
    pose: Pose,
    isFramed: boolean,
  ): Hint | null {
    const { rule, clockMs } = this;
    if (earned > 0 || verdict)
      this.hints.verdict(verdict?.refusal ? hintOf(verdict.refusal, body, pose) : null, clockMs);
    const hint = isFramed
      ? problem && hintOf(problem, body, pose)
      : framingHint(body, pose, rule.framed(body));
    const isWarmingUp = hint === 'more_light' && clockMs < WARM_UP_MS;
    return this.hints.update(hint && !isWarmingUp ? hint : null, clockMs);
  }

  private frameIntervalMs(): number {
    if (this.clockMs - this.occupiedAtMs > EMPTY_AFTER_MS) return FRAME_INTERVAL_MS.emptyRoom;
    return this.rule.kind === 'reps' ? FRAME_INTERVAL_MS.moving : FRAME_INTERVAL_MS.still;
  }
}

export const createCounter = (id: ExerciseId, onRefusal?: RefusalListener): Counter =>
  new ExerciseCounter(RULES[id], onRefusal);
