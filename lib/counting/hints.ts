import type { Hint } from '@/types/counting';

/** A problem must last this long to be worth a word. */
const ONSET_MS = 700;
const MIN_SHOWN_MS = 1500;
const REFUSAL_SHOWN_MS = 3000;

/** Turns what each frame finds into one hint that stays long enough to read. */
export class HintSteadier {
  private shown: Hint | null = null;
  private shownAtMs = -Infinity;
  private refusal: Hint | null = null;
  private refusalAtMs = -Infinity;
  /** Each problem's recent share of the time, so that two which alternate still yield one hint. */
  private readonly evidenceMs = new Map<Hint, number>();
  private previousMs = 0;

  /** A rep or breath was refused for this reason, or with null, counted. */
  verdict(refusal: Hint | null, timeMs: number): void {
    this.refusal = refusal;
    this.refusalAtMs = timeMs;
  }

  /** The hint to show, given what is wrong in this frame. */
  update(problem: Hint | null, timeMs: number): Hint | null {
    const lasting = this.weigh(problem, timeMs - this.previousMs);
    this.previousMs = timeMs;
    const wanted = lasting ?? (timeMs - this.refusalAtMs < REFUSAL_SHOWN_MS ? this.refusal : null);
    if (wanted !== this.shown && (this.shown === null || timeMs - this.shownAtMs >= MIN_SHOWN_MS)) {
      this.shown = wanted;
      this.shownAtMs = timeMs;
    }
    return this.shown;
  }

  private weigh(problem: Hint | null, elapsedMs: number): Hint | null {
    const fade = Math.exp(-elapsedMs / ONSET_MS);
    if (problem && !this.evidenceMs.has(problem)) this.evidenceMs.set(problem, 0);
    let totalMs = 0;
    let strongest: Hint | null = null;
    let strongestMs = 0;
    this.evidenceMs.forEach((before, hint) => {
      const nowMs = before * fade + (hint === problem ? ONSET_MS * (1 - fade) : 0);
      this.evidenceMs.set(hint, nowMs);
      totalMs += nowMs;
      // The hint on show keeps its place against a rival of about the same weight.
      const weightMs = hint === this.shown ? nowMs * 2 : nowMs;
      if (weightMs > strongestMs) [strongest, strongestMs] = [hint, weightMs];
    });
    return totalMs > ONSET_MS * (strongest === this.shown ? 0.35 : 0.63) ? strongest : null;
  }
}
