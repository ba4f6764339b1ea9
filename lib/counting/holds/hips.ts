import type { Body } from '../body';
import { median } from '../maths';

/** Hips that move this far between two still moments have risen or dropped, in body sizes. */
const MIN_MOVE = 0.16;

/** Remembers how a member on the floor came to be where they are, which one picture may not show. */
export class HipWatch {
  lastMove: 'unmoved' | 'rose' | 'dropped' = 'unmoved';
  /** The furthest that the last move has got. */
  private y: number | null = null;

  forget(): void {
    [this.lastMove, this.y] = ['unmoved', null];
  }

  /** Takes the frames of a still moment. */
  see(bodies: readonly Body[]): void {
    const y = median(bodies, ({ hip }) => hip.y);
    this.y ??= y;
    const move = y < this.y ? 'rose' : 'dropped';
    const isFar = Math.abs(y - this.y) > MIN_MOVE * median(bodies, ({ sizePx }) => sizePx);
    if (move === this.lastMove || isFar) [this.lastMove, this.y] = [move, y];
  }
}
