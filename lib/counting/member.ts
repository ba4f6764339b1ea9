import type { Body } from './body';
import { distance } from './geometry';

/** How far the shoulders and the hips can both get between two frames, in body sizes. */
const MAX_LEAP = 0.9;
const MAX_GROWTH = 1.7;
const MAX_PATIENCE_MS = 3000;
/** After no one was seen for this long, the member may be anywhere. */
const MAX_UNSEEN_MS = 600;

function isSameBody(a: Body, b: Body): boolean {
  const sizePx = Math.max(a.sizePx, b.sizePx);
  // Exercise moves a body up and down much faster than sideways.
  const leap = (part: 'shoulder' | 'hip') =>
    distance(a[part], { x: b[part].x, y: (a[part].y + b[part].y) / 2 }) / sizePx;
  return (
    Math.min(leap('shoulder'), leap('hip')) <= MAX_LEAP && sizePx <= MAX_GROWTH * Math.min(a.sizePx, b.sizePx)
  );
}

/** The model follows one person, and sometimes jumps to another. This stays with the one who was there. */
export class MemberLock {
  private last: Body | null = null;
  private sinceMs = 0;
  private anyoneAtMs = 0;

  /** Whoever is seen next is a newcomer. */
  release(): void {
    this.last = null;
  }

  /** A stranger who stays becomes the `newcomer`, the sooner the less the member had been seen. */
  identify(body: Body): 'member' | 'stranger' | 'newcomer' {
    const { last } = this;
    const isMember = last !== null && isSameBody(last, body);
    const isAbrupt = body.timeMs - this.anyoneAtMs <= MAX_UNSEEN_MS;
    this.anyoneAtMs = body.timeMs;
    if (last && !isMember && isAbrupt) {
      const patienceMs = Math.min(MAX_PATIENCE_MS, last.timeMs - this.sinceMs);
      if (body.timeMs - last.timeMs <= patienceMs) return 'stranger';
    }
    if (!isMember) this.sinceMs = body.timeMs;
    this.last = body;
    return isMember ? 'member' : 'newcomer';
  }
}
