/** For each output, its bias and then a weight for each input. */
export type Layer = readonly (readonly number[])[];

/** The inputs and then each layer's outputs. All but the last layer cut negative values off. */
export function activations(layers: readonly Layer[], inputs: number[]): number[][] {
  const all = [inputs];
  for (const layer of layers) {
    const values = all.at(-1)!;
    const floor = layer === layers.at(-1) ? -Infinity : 0;
    // Most values are 0, and a phone runs this without a JIT.
    const live = [...values.keys()].filter((i) => values[i] !== 0);
    all.push(
      layer.map((weights) => {
        let sum = weights[0]!;
        for (let at = 0; at < live.length; at++) sum += weights[live[at]! + 1]! * values[live[at]!]!;
        return Math.max(floor, sum);
      }),
    );
  }
  return all;
}

/** The last layer's outputs as chances that add up to 1. */
export function chancesOf(outputs: readonly number[]): number[] {
  const highest = Math.max(...outputs);
  const odds = outputs.map((output) => Math.exp(output - highest));
  const total = odds.reduce((sum, each) => sum + each);
  return odds.map((each) => each / total);
}
