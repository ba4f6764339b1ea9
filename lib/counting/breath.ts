import { COUNTING_CONFIDENCE, type Body } from './body';
import { fitBreath, type BreathFit, type BreathSample } from './breath-fit';
import { CUE_MS } from './cue';
import { firstFailedGate, type Gate } from './gates';
import { clamp01, easing, mean, median, range } from './maths';
import { UNSURE, type BreathRule, type Problem, type Step, type Tracker, type Verdict } from './rule';

const SAMPLE_MS = 500;
/** With the member in place for less of the cue than this, there was no breath to judge. */
const MIN_SEEN_MS = 0.75 * CUE_MS;
/** The least rise that counts, in shoulder widths. */
const MIN_RISE = 0.015;
/** The rise that fills the gauge. */
const FULL_RISE = 0.025;
const GAUGE_SMOOTHING_MS = 350;
/** The first frames place the shoulders roughly, and would pass for the bottom of a breath. */
const GAUGE_SETTLING_MS = 1200;
const GAUGE_FADE_MS = 15_000;

interface Cycle extends BreathFit {
  samples: BreathSample[];
}

const BREATH: Gate<Cycle>[] = [
  {
    name: 'the body stays where it is',
    measure: ({ samples }) => range(samples, ({ sideways }) => sideways),
    max: 0.15,
    hint: 'hold_still',
  },
  {
    name: 'the shoulders move no more than a breath moves them',
    measure: ({ samples }) => range(samples, ({ shoulderHeight }) => shoulderHeight),
    max: 0.3,
    hint: 'hold_still',
  },
  {
    name: 'the shoulders move at all',
    measure: ({ samples }) => range(samples, ({ shoulderHeight }) => shoulderHeight),
    min: MIN_RISE,
    hint: 'lift_shoulders',
  },
  { name: 'they follow the cue', measure: ({ correlation }) => correlation, min: 0.78, hint: 'follow_cue' },
  { name: 'they rise far enough', measure: ({ rise }) => rise, min: MIN_RISE, hint: 'lift_shoulders' },
  {
    name: 'the shoulders rise, not the whole picture',
    // The hips are placed too roughly to settle a small rise.
    unless: ({ rise }) => rise < 0.06,
    measure: ({ rise, hipRise }) => hipRise / rise,
    max: 0.75,
    hint: 'steady_phone',
  },
];

const midShoulder = ({ sides }: Body, axis: 'x' | 'y') =>
  (sides[0].shoulder[axis] + sides[1].shoulder[axis]) / 2;

/**
 * Starts the cue when the member is first in place, and counts each cycle in which the shoulders followed it.
 * The cue then never stops, so that a member who has lost step or been away can join it again.
 */
export class BreathTracker implements Tracker {
  private cueStartMs: number | null = null;
  /** This cycle's frames, by half second. */
  private bins: Body[][] = [];
  private gauge: { fromMs: number; timeMs: number; y: number; lowestY: number; depth: number } | null = null;

  constructor(private readonly rule: BreathRule) {}

  interrupt(): void {
    this.gauge = null;
    this.bins = [];
  }

  step(body: Body | null, isFramed: boolean, timeMs: number): Step {
    const problem = body && firstFailedGate(this.rule.posture, body);
    const isInPose = !!body && isFramed && !problem;
    if (isInPose) this.cueStartMs ??= timeMs;
    if (this.cueStartMs === null)
      return { earned: 0, depth: 0, isArmed: false, isInStartPose: false, problem };

    const hasEnded = timeMs - this.cueStartMs >= CUE_MS;
    const verdict = hasEnded ? this.judge(this.cueStartMs) : null;
    if (hasEnded) [this.cueStartMs, this.bins] = [this.cueStartMs + CUE_MS, []];
    const cueMs = timeMs - this.cueStartMs;
    if (isInPose) {
      (this.bins[Math.floor(cueMs / SAMPLE_MS)] ??= []).push(body);
      this.moveGauge(body);
    }
    const earned = Number(!!verdict && !verdict.refusal);
    return {
      earned,
      depth: this.gauge?.depth ?? 0,
      isArmed: true,
      isInStartPose: isInPose,
      problem,
      verdict,
      cueMs,
    };
  }

  private moveGauge(body: Body): void {
    const measured = midShoulder(body, 'y');
    const gauge = (this.gauge ??= {
      fromMs: body.timeMs,
      timeMs: body.timeMs,
      y: measured,
      lowestY: measured,
      depth: 0,
    });
    const elapsedMs = body.timeMs - gauge.timeMs;
    gauge.timeMs = body.timeMs;
    gauge.y += (measured - gauge.y) * easing(elapsedMs, GAUGE_SMOOTHING_MS);
    const fadedY = gauge.lowestY + (gauge.y - gauge.lowestY) * easing(elapsedMs, GAUGE_FADE_MS);
    const isSettling = body.timeMs - gauge.fromMs < GAUGE_SETTLING_MS;
    gauge.lowestY = isSettling ? gauge.y : Math.max(gauge.y, fadedY);
    gauge.depth = clamp01((gauge.lowestY - gauge.y) / body.shouldersPx / FULL_RISE);
  }

  private judge(cueStartMs: number): Verdict | null {
    const verdict = (refusal: Problem | null, rise = 0) => ({
      refusal,
      depth: Math.max(0, rise / MIN_RISE) || 0,
    });
    if (this.bins.filter(Boolean).length * SAMPLE_MS < MIN_SEEN_MS) return null;
    const bodies = this.bins.flat();
    if (mean(bodies, ({ confidence }) => confidence) < COUNTING_CONFIDENCE) return verdict(UNSURE);
    const widthPx = median(bodies, ({ shouldersPx }) => shouldersPx);
    const samples = this.bins.flatMap((bin) => ({
      cueMs: mean(bin, ({ timeMs }) => timeMs) - cueStartMs,
      shoulderHeight: -median(bin, (body) => midShoulder(body, 'y')) / widthPx,
      hipHeight: -median(bin, ({ hip }) => hip.y) / widthPx,
      sideways: median(bin, (body) => midShoulder(body, 'x')) / widthPx,
    }));
    const fit = fitBreath(samples);
    return verdict(firstFailedGate(BREATH, { samples, ...fit }), fit.rise);
  }
}
