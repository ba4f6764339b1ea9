import { cueLevel, EXHALE_MS, INHALE_MS } from './cue';
import { mean } from './maths';

/** Where the body was over half a second of the cue, in shoulder widths. Heights grow upward. */
export interface BreathSample {
  cueMs: number;
  shoulderHeight: number;
  hipHeight: number;
  sideways: number;
}

export interface BreathFit {
  /** How far the shoulders rose with the cue, in shoulder widths. */
  rise: number;
  hipRise: number;
  correlation: number;
}

/** A member may run a little ahead of the cue, or up to a second behind it. */
const LAGS_MS = [-300, 0, 300, 600, 900, 1200];

/** How long the shoulders take to lift and to drop. Lungs may be full or empty well before the cue turns. */
const PACES_MS = [
  [INHALE_MS, EXHALE_MS],
  [INHALE_MS / 2, EXHALE_MS / 2],
];
const CURVES = LAGS_MS.flatMap((lagMs) =>
  PACES_MS.map(
    ([liftMs, dropMs]) =>
      ({ cueMs }: BreathSample) =>
        cueLevel(cueMs - lagMs, liftMs, dropMs),
  ),
);

const dot = (a: number[], b: number[]) => a.reduce((sum, value, i) => sum + value * b[i]!, 0);

/** Matches one cycle's shoulder heights to the cue's curve, at the lag and the pace that suit them best. */
export function fitBreath(samples: readonly BreathSample[]): BreathFit {
  const centred = (measure: (sample: BreathSample) => number) => {
    const average = mean(samples, measure);
    return samples.map((sample) => measure(sample) - average);
  };
  const times = centred(({ cueMs }) => cueMs);
  // People slump or straighten as they sit, so a steady drift is taken out of every curve.
  const steadied = (measure: (sample: BreathSample) => number) => {
    const values = centred(measure);
    const slope = dot(values, times) / dot(times, times);
    return values.map((value, i) => value - slope * times[i]!);
  };
  const shoulders = steadied(({ shoulderHeight }) => shoulderHeight);
  const hips = steadied(({ hipHeight }) => hipHeight);

  return CURVES.map((curve) => {
    const cue = steadied(curve);
    const [match, power] = [dot(shoulders, cue), dot(cue, cue)];
    const correlation = match / Math.sqrt(power * dot(shoulders, shoulders));
    return { rise: match / power, hipRise: dot(hips, cue) / power, correlation };
  }).reduce((best, fit) => (fit.correlation > best.correlation ? fit : best));
}
