const PATCH_STEP_PX = 16;
const PATCH_ROWS = 4;
const PATCH_COLUMNS = 6;
/** Two pixels on: an enlarged crop repeats its neighbours. */
const NEIGHBOUR_BYTES = 6;
/** A cleaner picture is left as it is. */
const MIN_GRAIN = 1.8;
/** Differences up to this many times the grain are grain. From twice as many they are edges. */
const EDGE_PER_GRAIN = 3.3;
/** Leaves and gravel look like heavy grain, and smoothing that hard would erase pale clothes. */
const MAX_EDGE = 26;
const GRAIN_KEPT = 0.15;

/** The difference between nearby pixels in the picture's flattest patches, where detail cannot explain it. */
function grainOf(rgb: Uint8Array, sidePx: number): number {
  'worklet';
  const samples = PATCH_ROWS * PATCH_COLUMNS;
  const patches: number[] = [];
  for (let top = 0; top < sidePx; top += PATCH_STEP_PX) {
    for (let left = 0; left < sidePx; left += PATCH_STEP_PX) {
      let sum = 0;
      let padding = 0;
      for (let sample = 0; sample < samples; sample++) {
        const y = top + 4 * Math.floor(sample / PATCH_COLUMNS);
        const at = (y * sidePx + left + 2 * (sample % PATCH_COLUMNS)) * 3 + (sample % 3);
        sum += Math.abs(rgb[at]! - rgb[at + NEIGHBOUR_BYTES]!);
        if (rgb[at] === 0) padding++;
      }
      if (padding < samples / 4) patches.push(sum / samples);
    }
  }
  return patches.sort((a, b) => a - b)[patches.length >> 3] ?? 0;
}

/**
 * Smooths a camera's grain away in place and keeps edges. Grain too faint to notice takes MoveNet's
 * scores from 0.7 to under 0.6, where nothing counts, and a plain blur does not bring them back.
 */
export function calmGrain(rgb: Uint8Array, sidePx: number): void {
  'worklet';
  const grain = grainOf(rgb, sidePx);
  if (grain < MIN_GRAIN) return;
  const edge = Math.min(grain * EDGE_PER_GRAIN, MAX_EDGE);
  const rowBytes = sidePx * 3;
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
