/** Coprime with the three channels, so that all of them are sampled. */
const SAMPLE_STRIDE_BYTES = 211;
/** Two pixels on: an enlarged crop repeats its neighbours. */
const NEIGHBOUR_BYTES = 6;
const MAX_GRAIN = 13;
/** A cleaner picture is left as it is. */
const MIN_GRAIN = 2;
/** Differences up to this many times the grain are grain. From twice as many they are edges. */
const EDGE_PER_GRAIN = 3.2;
const GRAIN_KEPT = 0.15;

/** The median difference between nearby pixels, leaving out the black padding. */
function grainOf(rgb: Uint8Array): number {
  'worklet';
  const histogram = new Uint16Array(MAX_GRAIN + 1);
  let samples = 0;
  for (let at = 0; at + NEIGHBOUR_BYTES < rgb.length; at += SAMPLE_STRIDE_BYTES) {
    if (rgb[at] === 0) continue;
    histogram[Math.min(Math.abs(rgb[at]! - rgb[at + NEIGHBOUR_BYTES]!), MAX_GRAIN)]!++;
    samples++;
  }
  let grain = 0;
  for (let below = histogram[0]!; below < samples / 2; below += histogram[grain]!) grain++;
  return grain;
}

/**
 * Smooths a camera's grain away in place and keeps edges. Grain too faint to notice takes MoveNet's
 * scores from 0.7 to under 0.6, where nothing counts, and a plain blur does not bring them back.
 */
export function calmGrain(rgb: Uint8Array, rowBytes: number): void {
  'worklet';
  const grain = grainOf(rgb);
  if (grain < MIN_GRAIN) return;
  const edge = grain * EDGE_PER_GRAIN;
  const kept = new Int16Array(511);
  for (let difference = -255; difference <= 255; difference++) {
    const edgeness = Math.min(1, Math.max(0, Math.abs(difference) / edge - 1));
    kept[difference + 255] = Math.round(difference * (GRAIN_KEPT + (1 - GRAIN_KEPT) * edgeness));
  }
  // Each pixel leans on the ones to its left and above, which are smooth already.
  for (let at = rowBytes, end = rgb.length; at < end; at++) {
    const expected = (rgb[at - 3]! + rgb[at - rowBytes]!) >> 1;
    rgb[at] = expected + kept[rgb[at]! - expected + 255]!;
  }
}
