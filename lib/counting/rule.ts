import type { Hint } from '@/types/counting';

import type { Body, Part } from './body';
import type { Gate } from './gates';

interface Seeing {
  /** The joints whose scores make up the pose's confidence. */
  tracked: readonly Part[];
  /** The joints that one side must have inside the picture. */
  framed(body: Body): readonly Part[];
  /** The posture kept throughout the exercise. */
  posture: readonly Gate<Body>[];
}

/** One movement away from rest, as its gates see it. */
export interface Rep {
  start: Body;
  /** The frames nearest its far end. */
  peak: readonly Body[];
  end: Body;
  frames: readonly Body[];
}

export interface RepRule extends Seeing {
  kind: 'reps';
  /** The pose that a rep starts from and returns to. */
  start: readonly Gate<Body>[];
  /** The tracked quantity, in any unit. */
  level(body: Body): number;
  /** 0 at the member's own resting level, 1 at the down threshold. */
  depth(level: number, rest: number): number;
  /** The up threshold, as a share of the depth that the rep reached. */
  returnShare: number;
  smoothingMs: number;
  /** No one moves faster than this, so a quicker change is the model's. */
  maxDepthPerSecond: number;
  /** How quickly the resting level follows a member who shifts while in the start pose. */
  restFadeMs: number;
  /** For a level in pixels: the member or the phone has changed their distance, so it must be learnt again. */
  hasRescaled?(start: Body, body: Body): boolean;
  /** What tells this movement from others that move the same joint. */
  movement: readonly Gate<Rep>[];
  /**
   * For quick, repeated movements. The first of a set is judged on its return, by these gates too. The rest
   * count as they land, since there may be only a frame or two of each.
   */
  opening?: readonly Gate<Rep>[];
  hints: { tooShallow(body: Body): Hint; notReturned: Hint };
}

export interface HoldRule extends Seeing {
  kind: 'hold';
}

export interface BreathRule extends Seeing {
  kind: 'cycles';
}

export type Rule = RepRule | HoldRule | BreathRule;

/** Why nothing is being counted. `unsure` is a pose under the counting confidence. */
export type Problem = Hint | 'unsure';

/** What a tracker makes of one frame. */
export interface Step {
  /** Reps, seconds or breaths that this frame completed. */
  earned: number;
  depth: number;
  /** The start pose has been seen. */
  isArmed: boolean;
  /** True for as long as it is reported. */
  problem?: Problem | null;
  /** Why the rep or breath that just ended did not count. */
  refusal?: Problem | null;
  cueMs?: number;
}

export interface Tracker {
  /** `body` is null when the member cannot be read in this frame. */
  step(body: Body | null, isFramed: boolean, timeMs: number): Step;
  /** Forgets the movement under way and waits for the start pose. */
  interrupt(): void;
}
