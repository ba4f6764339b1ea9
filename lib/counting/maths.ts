export const clamp01 = (value: number): number => (value > 0 ? Math.min(value, 1) : 0);

/** The share of the way to its target that a value with this time constant moves in `elapsedMs`. */
export const easing = (elapsedMs: number, timeConstantMs: number): number =>
  1 - Math.exp(-elapsedMs / timeConstantMs);

type Measure<Item> = (item: Item) => number;

export function median<Item>(items: readonly Item[], measure: Measure<Item>): number {
  const values = items.map(measure).sort((a, b) => a - b);
  return (values[values.length >> 1]! + values[(values.length - 1) >> 1]!) / 2;
}

export const mean = <Item>(items: readonly Item[], measure: Measure<Item>): number =>
  items.reduce((sum, item) => sum + measure(item), 0) / items.length;

export const most = <Item>(items: readonly Item[], measure: Measure<Item>): number =>
  items.reduce((best, item) => Math.max(best, measure(item)), -Infinity);

export const least = <Item>(items: readonly Item[], measure: Measure<Item>): number =>
  items.reduce((best, item) => Math.min(best, measure(item)), Infinity);

export const range = <Item>(items: readonly Item[], measure: Measure<Item>): number =>
  most(items, measure) - least(items, measure);
