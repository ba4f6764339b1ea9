import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { activations, chancesOf } from '@/lib/counting/holds/network';
import { POSTURES, shapeOf } from '@/lib/counting/holds/posture';

import { around } from './postures/dice';
import { anySighting } from './postures/sightings';

/** Fits the posture network to generated bodies, none of them seen twice, and writes its weights. */
const WEIGHTS_FILE = path.join(__dirname, '../lib/counting/holds/weights.json');
const SIZES = [shapeOf(anySighting().body).length, 96, 48, 32, POSTURES.length];
const STEPS = 48_000;
const BATCH = 128;
const RATE = 0.006;
const DECAY = 0.03;

const filled = (value: (inputs: number) => number) =>
  SIZES.slice(1).map((outputs, layer) =>
    Array.from({ length: outputs }, () =>
      Array.from({ length: SIZES[layer]! + 1 }, () => value(SIZES[layer]!)),
    ),
  );

const weights = filled((inputs) => around(0, Math.sqrt(1 / inputs)));
const [slopes, means, squares] = [filled(() => 1e-12), filled(() => 1e-12), filled(() => 1e-12)];

/** Adds one new body's gradient to `slopes`, and gives the cross-entropy. */
function learnOne(): number {
  const { posture, body } = anySighting();
  const values = activations(weights, shapeOf(body));
  const chances = chancesOf(values.at(-1)!);
  let errors = chances.map((chance, i) => chance - Number(POSTURES[i] === posture));
  for (let layer = weights.length - 1; layer >= 0; layer--) {
    const inputs = values[layer]!;
    const before = inputs.map(() => 1e-12);
    errors.forEach((error, output) => {
      if (error === 0) return;
      const [row, slope] = [weights[layer]![output]!, slopes[layer]![output]!];
      slope[0]! += error;
      for (let i = 0; i < inputs.length; i++) {
        slope[i + 1]! += error * inputs[i]!;
        before[i]! += error * row[i + 1]!;
      }
    });
    errors = before.map((error, i) => (inputs[i]! > 0 ? error : 0));
  }
  return -Math.log(1e-9 + chances[POSTURES.indexOf(posture)]!);
}

/** One step of AdamW. */
function descend(rate: number): void {
  weights.forEach((rows, layer) =>
    rows.forEach((row, output) => {
      const [slope, mean, square] = [slopes, means, squares].map((all) => all[layer]![output]!) as [
        number[],
        number[],
        number[],
      ];
      for (let i = 0; i < row.length; i++) {
        mean[i]! += 0.1 * (slope[i]! - mean[i]!);
        square[i]! += 0.01 * (slope[i]! ** 2 - square[i]!);
        row[i]! -= rate * (mean[i]! / (Math.sqrt(square[i]!) + 1e-8) + DECAY * row[i]!);
        slope[i] = 0;
      }
    }),
  );
}

let loss = 0;
for (let step = 1; step <= STEPS; step++) {
  for (let i = 0; i < BATCH; i++) loss += learnOne();
  descend(RATE * (1 - step / STEPS));
  if (step % (STEPS / 4) > 0) continue;
  console.log(`Step ${step} of ${STEPS}: loss ${(loss / (BATCH * (STEPS / 4))).toFixed(3)}`);
  loss = 0;
}
const rounded = weights.map((rows) => rows.map((row) => row.map((weight) => Number(weight.toFixed(3)))));
writeFileSync(WEIGHTS_FILE, `${JSON.stringify(rounded)}\n`);
