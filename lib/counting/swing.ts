import type { Body } from './body';
import type { Rep, RepRule } from './rule';

interface Sample {
  body: Body;
  level: number;
}

const MAX_SAMPLES = 48;
const PEAK_SHARE = 0.8;

/** One movement out from a resting level and back, with a bounded record of its frames. */
export class Swing {
  /** The level at which the member rests. Depths are measured from it. */
  rest: number;
  start: Body;
  isCounted = false;
  bestConfidence = 0;
  wasFramed = false;
  private peakLevel: number;
  private samples: Sample[] = [];

  constructor(
    private readonly rule: RepRule,
    body: Body,
    level: number,
  ) {
    this.start = body;
    this.rest = this.peakLevel = level;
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
    this.samples.length = 0;
  }

  add(body: Body, level: number, isFramed: boolean): void {
    if (this.depthOf(level) > this.peakDepth) this.peakLevel = level;
    this.bestConfidence = Math.max(this.bestConfidence, body.confidence);
    this.wasFramed ||= isFramed;
    if (this.samples.length >= MAX_SAMPLES) {
      this.samples = this.samples.filter((sample, i) => i % 2 === 0 || sample.level === this.peakLevel);
      this.samples.splice(1, this.samples.length - MAX_SAMPLES * 0.75);
    }
    this.samples.push({ body, level });
  }

  toRep(end: Body, isInSet: boolean): Rep {
    const nearPeak = this.peakDepth * PEAK_SHARE;
    const peak = this.samples.filter(({ level }) => this.depthOf(level) >= nearPeak).map(({ body }) => body);
    return { start: this.start, peak, end, frames: this.samples.map(({ body }) => body), isInSet };
  }
}
