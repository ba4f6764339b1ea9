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

/** The hint of the first gate that `subject` fails, or null. A measure that is not a number fails. */
export function objection<Subject>(gates: readonly Gate<Subject>[], subject: Subject): Hint | null {
  for (const gate of gates) {
    if (gate.unless?.(subject)) continue;
    const value = gate.measure(subject);
    if (!(value >= (gate.min ?? -Infinity) && value <= (gate.max ?? Infinity)))
      return gate.hint ?? 'start_pose';
  }
  return null;
}
