import { seededNoise, seededRandom } from '@/tests/support/bodies/camera';

/** Seeded, so that a fit can be repeated. */
const random = seededRandom(1);
const noise = seededNoise(2);

export const between = (min: number, max: number): number => min + (max - min) * random();
export const around = (mean: number, deviation: number): number => mean + deviation * noise();
export const chance = (share: number): boolean => random() < share;

/** One of the choices, each as often as its weight. */
export function pick<Choice>(...choices: (readonly [weight: number, choice: Choice])[]): Choice {
  let left = random() * choices.reduce((sum, [weight]) => sum + weight, 0);
  return choices.find(([weight]) => (left -= weight) < 0)![1];
}
