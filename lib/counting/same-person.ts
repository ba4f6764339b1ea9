import { COUNTING_CONFIDENCE, type Body } from './body';
import { distance } from './geometry';

/** How far the shoulders and the hips can both get between two frames, in body sizes. */
const MAX_LEAP = 0.9;
const MAX_GROWTH = 1.7;
/** How long someone else is ignored for, at most. */
const MAX_IGNORED_MS = 3000;
/** After no one was seen for this long, the member may be anywhere. */
const MAX_UNSEEN_MS = 600;

function isSameBody(a: Body | null, b: Body): boolean {
  if (!a) return false;
  const sizePx = Math.max(a.sizePx, b.sizePx);
  // Exercise moves a body up and down much faster than sideways.
  const leap = (part: 'shoulder' | 'hip') =>
    distance(a[part], { x: b[part].x, y: (a[part].y + b[part].y) / 2 }) / sizePx;
  return (
    Math.min(leap('shoulder'), leap('hip')) <= MAX_LEAP && sizePx <= MAX_GROWTH * Math.min(a.sizePx, b.sizePx)
  );
}

/** The model follows one person, and sometimes jumps to another. This stays with the one who was there. */
export class SamePersonCheck {
  private last: Body | null = null;
  /** Bad frames can lead `last` astray, so a return to this one is the same person too. */
  private lastSure: Body | null = null;
  private firstSeenAtMs = 0;
  private anyoneAtMs = 0;

  /** Whoever is seen next is `new`. */
  forget(): void {
    this.last = this.lastSure = null;
  }

  /** An `other` who stays becomes `new`, the sooner the less the first person had been seen. */
  identify(body: Body): 'same' | 'other' | 'new' {
    const { last, lastSure } = this;
    const isSame = isSameBody(last, body) || isSameBody(lastSure, body);
    const isAbrupt = body.timeMs - this.anyoneAtMs <= MAX_UNSEEN_MS;
    const mayBeGuess = body.confidence < COUNTING_CONFIDENCE;
    if (isSame || !mayBeGuess) this.anyoneAtMs = body.timeMs;
    if (last && lastSure && !isSame) {
      const ignoredMs = Math.min(MAX_IGNORED_MS, lastSure.timeMs - this.firstSeenAtMs);
      if ((isAbrupt || mayBeGuess) && body.timeMs - last.timeMs <= ignoredMs) return 'other';
    }
    if (!isSame) [this.firstSeenAtMs, this.lastSure] = [body.timeMs, null];
    this.last = body;
    if (!mayBeGuess) this.lastSure = body;
    return isSame ? 'same' : 'new';
  }
}
