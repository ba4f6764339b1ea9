import type { Hint } from '@/types/counting';

/** One thing that is true of an exercise, as a measure and its limits. */
export interface Gate<Subject> {
  /** What passing it means. */
  name: string;
  /** Leaves the gate out, for a view that cannot show it. */
  unless?(subject: Subject): boolean;
  measure(subject: Subject): number;
  min?: number;
  max?: number;
  /** What to tell a member whom it stops. By default, to take the start pose. */
  hint?: Hint;
}

/** A gate that is weighed with others. Its doubt is 0 up to `margin` inside its limit, and 1 at the limit. */
export interface WeighedGate<Subject> extends Gate<Subject> {
  margin: number;
}

/** However wrong one measure is, it raises no more doubt than this. */
export const MAX_DOUBT = 1.5;

/** How far `subject` is beyond the gate's limits, or negative inside them. */
function excess<Subject>(gate: Gate<Subject>, subject: Subject): number {
  if (gate.unless?.(subject)) return -Infinity;
  const value = gate.measure(subject);
  if (!Number.isFinite(value)) return Infinity;
  return Math.max((gate.min ?? -Infinity) - value, value - (gate.max ?? Infinity));
}

export const firstFailedGate = <Subject>(gates: readonly Gate<Subject>[], subject: Subject) =>
  gates.find((gate) => excess(gate, subject) > 0) ?? null;

export const doubtOf = <Subject>(gate: WeighedGate<Subject>, subject: Subject): number =>
  Math.max(0, Math.min(MAX_DOUBT, 1 + excess(gate, subject) / gate.margin));

/** The sum of the gates' doubts, and the first of those that raised the most. */
export function weigh<Item>(gates: readonly Item[], doubt: (gate: Item, index: number) => number) {
  const doubts = gates.map(doubt);
  return {
    doubt: doubts.reduce((sum, each) => sum + each, 0),
    worst: gates[doubts.indexOf(Math.max(...doubts))]!,
  };
}
