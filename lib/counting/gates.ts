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

function passes<Subject>(gate: Gate<Subject>, subject: Subject): boolean {
  if (gate.unless?.(subject)) return true;
  const value = gate.measure(subject);
  return Number.isFinite(value) && value >= (gate.min ?? value) && value <= (gate.max ?? value);
}

export const firstFailedGate = <Subject>(gates: readonly Gate<Subject>[], subject: Subject) =>
  gates.find((gate) => !passes(gate, subject)) ?? null;
