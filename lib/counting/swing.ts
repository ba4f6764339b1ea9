import type { Body } from './body';
import { most, range } from './maths';
import type { Rep } from './rule';

/** A frame, with its depth from the swing's start. */
export interface Sample {
  body: Body;
  depth: number;
  isFramed: boolean;
}

/** From this depth a movement is an attempt, and the member is told why it did not count. */
const ATTEMPT_DEPTH = 0.5;
/** Under this depth the member has not left the start pose. */
export const RESTING_DEPTH = 0.25;

const MAX_SAMPLES = 48;
const PEAK_SHARE = 0.75;

const RETURNING_SHARE = 0.9;
const MAX_RETURN_PAUSE_MS = 500;
/** Of the peak's depth. A smaller change of direction may be the model's jitter. */
const REVERSAL_SHARE = 0.3;

/** One movement out from a start pose and back, with a bounded record of its frames. */
export class Swing {
  isCounted = false;
  peak: Sample;
  latest: Sample;
  bestConfidence: number;
  wasFramed: boolean;
  private samples: Sample[];
  /** The depth has stayed near this frame's ever since. */
  private steadyFrom: Sample;
  /** The nearest to the start since the peak. */
  private retreat: Sample | null = null;

  constructor(
    readonly start: Body,
    isFramed: boolean,
  ) {
    this.peak = this.latest = this.steadyFrom = { body: start, depth: 0, isFramed };
    this.samples = [this.latest];
    this.bestConfidence = start.confidence;
    this.wasFramed = isFramed;
  }

  get isAttempt(): boolean {
    return this.peak.depth >= ATTEMPT_DEPTH;
  }

  /** Deep enough to count, not counted yet, and now moving back. */
  get isReturning(): boolean {
    const { peak, latest } = this;
    const hasTurned = peak.depth >= 1 && latest.depth < RETURNING_SHARE * peak.depth;
    return hasTurned && !this.isCounted && this.steadyMs < MAX_RETURN_PAUSE_MS;
  }

  get steadyMs(): number {
    return this.latest.body.timeMs - this.steadyFrom.body.timeMs;
  }

  add(sample: Sample): void {
    if (!this.isAttempt && sample.depth < RESTING_DEPTH) [this.samples, this.peak] = [[], sample];
    if (sample.depth > this.peak.depth) this.peak = sample;
    if (Math.abs(sample.depth - this.steadyFrom.depth) > RESTING_DEPTH) this.steadyFrom = sample;
    if (this.samples.length >= MAX_SAMPLES) {
      this.samples = this.samples.filter((kept, i) => i % 2 === 0 || kept === this.peak);
    }
    this.samples.push(sample);
    this.latest = sample;
    this.bestConfidence = Math.max(this.bestConfidence, sample.body.confidence);
    this.wasFramed ||= sample.isFramed;
  }

  /** `sample` stands out from the frames on both sides of it by more than a body can move. */
  isSpike(sample: Sample, after: Sample, maxPerSecond: number): boolean {
    const before = this.latest;
    const [low, high] = [Math.min(before.depth, after.depth), Math.max(before.depth, after.depth)];
    const secondsPerFrame = (after.body.timeMs - before.body.timeMs) / 2000;

    return Math.max(sample.depth - high, low - sample.depth) > maxPerSecond * secondsPerFrame;
  }

  /** Where the member turned, once each time that they come part of the way back and then go out again. */
  takeTurn(): Sample | null {
    const { peak, latest, retreat } = this;
    const hasTurned =
      retreat && peak.depth >= 1 && latest.depth - retreat.depth > peak.depth * REVERSAL_SHARE;
    if (hasTurned || latest === peak) this.retreat = null;
    else if (!retreat || latest.depth < retreat.depth) this.retreat = latest;
    return hasTurned ? retreat : null;
  }

  toRep(end: Sample): Rep {
    const samples = [...this.samples.filter(({ body }) => body.timeMs < end.body.timeMs), end];
    const deepest = most(samples, ({ depth }) => depth);
    const peak = samples.filter(({ depth }) => depth >= deepest * PEAK_SHARE);
    // Of many frames, the deepest one or two are partly jitter.
    const depth = peak.map((sample) => sample.depth).sort((a, b) => b - a)[Math.min(2, peak.length >> 2)]!;
    return {
      start: samples[0]!.body,
      peak: peak.map(({ body }) => body),
      end: end.body,
      frames: samples.map(({ body }) => body),
      depth,
      outMs: range(
        samples.filter((sample) => sample.depth >= depth / 3),
        ({ body }) => body.timeMs,
      ),
    };
  }
}
