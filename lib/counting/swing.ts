import type { Body } from './body';
import type { Rep, RepRule } from './rule';

interface Sample {
  body: Body;
  level: number;
}

const MAX_SAMPLES = 48;
const PEAK_SHARE = 0.8;
const MAX_DROPOUT_MS = 220;
const DROPOUT_SHARE = 0.6;
const DROPOUT_SPEED_RATIO = 2.3;
/** Of the peak's depth. A smaller change of direction may be the model's jitter. */
const REVERSAL_SHARE = 0.3;

/** One movement out from a resting level and back, with a bounded record of its frames. */
export class Swing {
  /** The level at which the member rests. Depths are measured from it. */
  rest: number;
  start: Body;
  isCounted = false;
  bestConfidence: number;
  wasFramed: boolean;
  private peakLevel: number;
  /** From the start to the peak. */
  private outwardMs = 0;
  /** The least depth since the peak. */
  private retreatDepth = Infinity;
  private samples: Sample[];

  constructor(
    private readonly rule: RepRule,
    body: Body,
    level: number,
    isFramed: boolean,
  ) {
    this.start = body;
    this.rest = this.peakLevel = level;
    this.bestConfidence = body.confidence;
    this.wasFramed = isFramed;
    this.samples = [{ body, level }];
  }

  get peakDepth(): number {
    return this.depthOf(this.peakLevel);
  }

  depthOf(level: number): number {
    return this.rule.depth(level, this.rest);
  }

  /** The member is still at rest, so the movement starts no earlier than this frame. */
  restartAt(body: Body, level: number): void {
    this.start = body;
    this.peakLevel = level;
    this.samples.length = this.bestConfidence = 0;
    this.wasFramed = false;
  }

  add(body: Body, level: number, isFramed: boolean): void {
    if (this.depthOf(level) > this.peakDepth)
      [this.peakLevel, this.outwardMs] = [level, body.timeMs - this.start.timeMs];
    this.bestConfidence = Math.max(this.bestConfidence, body.confidence);
    this.wasFramed ||= isFramed;
    if (this.samples.length >= MAX_SAMPLES) {
      const peakAt = this.samples.findIndex((sample) => sample.level === this.peakLevel);
      this.samples = this.samples.filter((_, i) => i % 2 === 0 || i === peakAt);
    }
    this.samples.push({ body, level });
  }

  /**
   * The model sometimes loses an outstretched limb for a frame or two and draws it at rest. A real limb
   * does not come most of the way back in a fraction of the time that it took to go out.
   */
  isDropout(from: number, to: number, elapsedMs: number): boolean {
    const { peakDepth } = this;
    if (peakDepth < 1 || elapsedMs > MAX_DROPOUT_MS) return false;
    const share = (this.depthOf(from) - this.depthOf(to)) / peakDepth;
    return share > DROPOUT_SHARE && elapsedMs < (share * this.outwardMs) / DROPOUT_SPEED_RATIO;
  }

  /** True once each time that the member comes part of the way back and then goes out again. */
  turnsBackAt(level: number): boolean {
    if (level === this.peakLevel) this.retreatDepth = Infinity;
    const { peakDepth, retreatDepth } = this;
    const depth = this.depthOf(level);
    const reversal = peakDepth * REVERSAL_SHARE;
    const hasTurned =
      peakDepth >= 1 && depth - retreatDepth > reversal * 0.8 && peakDepth - retreatDepth > reversal;
    this.retreatDepth = hasTurned ? Infinity : Math.min(retreatDepth, depth);
    return hasTurned;
  }

  toRep(end: Body): Rep {
    const nearPeak = this.peakDepth * PEAK_SHARE;
    const peak = this.samples.filter(({ level }) => this.depthOf(level) >= nearPeak).map(({ body }) => body);
    return { start: this.start, peak, end, frames: this.samples.map(({ body }) => body) };
  }
}
