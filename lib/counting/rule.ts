import type { Hint } from '@/types/counting';

import type { Body, Part } from './body';
import type { Gate } from './gates';
import type { Posture } from './holds/posture';

interface Seeing {
  /** The joints whose scores make up the pose's confidence. */
  tracked: readonly Part[];
  /** The joints that must be inside the picture. */
  framed(body: Body): readonly Part[];
  /** The joints that stay where they are, and so can be kept there when the model loses them. */
  planted?: readonly Part[];
}

/** One movement away from the start pose and back, as its gates see it. */
export interface Rep {
  /** The last frame at rest. */
  start: Body;
  /** The frames nearest its far end. */
  peak: readonly Body[];
  /** At the up threshold, so only part of the way back, or wherever the member has paused. */
  end: Body;
  /** The member has paused at `end`, and may yet come back. */
  isPaused?: boolean;
  frames: readonly Body[];
  depth: number;
  /** How long it stayed beyond a third of that depth. */
  outMs: number;
}

export interface RepRule extends Seeing {
  kind: 'reps';
  /** The pose that a set starts from. One frame in it is enough. */
  start: readonly Gate<Body>[];
  /** How far `body` has moved from the member's own `start`: 1 at the down threshold, or NaN for no reading. */
  depth(body: Body, start: Body): number;
  /** The up threshold, as a share of the depth that the rep reached. */
  returnShare: number;
  /**
   * A frame that stands out from both its neighbours faster than this, in depth per second, is the model's
   * mistake. A body that has been still cannot move as fast as one that is moving.
   */
  maxSpike: { still: number; moving: number };
  /** For movements of only a frame or two. After the first of a set, they count without waiting for the return. */
  isQuick?: boolean;
  /** At 15 frames a second, many reps would fall between two frames. */
  needsEveryFrame?: boolean;
  /** What tells this movement from idle ones that move the same joint. */
  movement: readonly Gate<Rep>[];
  /** What the first rep of a set must also meet, so that neither jitter nor idle movement opens one. */
  opening?: readonly Gate<Rep>[];
  /** Good form. The first that a counted rep fails gives its tip. */
  form?: readonly Gate<Rep>[];
  tooShallow: Hint;
}

export interface HoldRule extends Seeing {
  kind: 'hold';
  posture: Posture;
  /** The log of the odds at which someone who is first seen in the posture is believed. */
  minEvidence: number;
  /** What to tell a member who is in another posture. By default, to take the start pose. */
  hints: Partial<Record<Posture, Hint>>;
  /** The posture that the hips rise from into the hold, and drop back to. */
  risesFrom?: Posture;
  /** What to ask for when the picture cannot tell the hold from rest, if another view would. */
  betterView?(body: Body): Hint | null;
}

export interface BreathRule extends Seeing {
  kind: 'cycles';
  posture: readonly Gate<Body>[];
}

export type Rule = RepRule | HoldRule | BreathRule;

/** Why nothing is being counted: a failed gate, or a rule that all exercises share. */
export type Problem = Pick<Gate<never>, 'name' | 'hint'>;

/** Its hint depends on the picture, so the counter chooses it. */
export const UNSURE: Problem = { name: 'the confidence reaches 0.6' };
export const OUT_OF_FRAME: Problem = { name: 'the body is in the picture', hint: 'move_back' };

/** On one rep or breath. */
export interface Verdict {
  /** Null when it counted. */
  refusal: Problem | null;
  tip?: Hint;
  depth: number;
}

/** What a tracker makes of one frame. */
export interface Step {
  /** Reps, seconds or breaths that this frame completed. */
  earned: number;
  depth: number;
  /** The start pose has been seen. */
  isArmed: boolean;
  isInStartPose: boolean;
  /** True for as long as it is reported. */
  problem?: Problem | null;
  verdict?: Verdict | null;
  cueMs?: number;
  /** The next frame may count a rep, or be the only one that shows it. */
  wantsEveryFrame?: boolean;
}

export interface Tracker {
  /** `body` is null when the member cannot be read in this frame. */
  step(body: Body | null, isFramed: boolean, timeMs: number): Step;
  /** Forgets the movement under way and waits for the start pose. */
  interrupt(): void;
}
