import { COUNTING_CONFIDENCE, SEEN_SCORE } from './body';
import { doubtOf, firstFailedGate, MAX_DOUBT, weigh } from './gates';
import { distance } from './geometry';
import { least, mean } from './maths';
import { OUT_OF_FRAME, UNSURE, type Problem, type Rep, type RepRule, type Verdict } from './rule';
import type { Swing } from './swing';

/** What a rep must meet by itself. */
const STRICT = { minDepth: 1, maxDoubt: 1 };
/** What the first of a set must meet to vouch for others. One that barely counted may itself be a mistake. */
const CLEAR = { minDepth: 1.2, maxDoubt: 0.5 };
/** What a rep must meet when it looks like the member's last good one. No one gate can refuse it. */
const FAMILIAR = { minDepth: 0.75, maxDoubt: MAX_DOUBT + 0.6 };
/** So that one good rep does not pay for a whole set of something else. */
const MAX_FORGIVEN_IN_A_ROW = 4;
const SET_GAP_MS = 6000;
/** How far the joints may be from where they were in the last good rep, on average, in body sizes. */
const MAX_UNLIKENESS = 0.35;
/** The share of that rep's depth that it must reach. */
const MIN_SHARE_OF_DEPTH = 0.52;

/** Weighs the evidence for each rep, with the benefit of the doubt for one like those before it in the set. */
export class RepJudge {
  private lastGood: Swing | null = null;
  private forgiven = 0;
  private countedAtMs = -Infinity;

  constructor(private readonly rule: RepRule) {}

  endSet(): void {
    this.countedAtMs = -Infinity;
  }

  isInSet(timeMs: number): boolean {
    return timeMs - this.countedAtMs < SET_GAP_MS;
  }

  /** Counts a rep that needs no benefit of the doubt. Null for any other. */
  countIfGood(swing: Swing, rep: Rep): Verdict | null {
    if (this.refusalOf(swing, rep, STRICT)) return null;
    const isClear = rep.depth >= CLEAR.minDepth && this.weigh(rep).doubt < CLEAR.maxDoubt;
    this.lastGood = isClear || this.isInSet(rep.start.timeMs) ? swing : null;
    this.forgiven = 0;
    return this.count(rep);
  }

  /** The last word on a movement that has ended. Null when it was no attempt at the exercise. */
  judge(swing: Swing, rep: Rep): Verdict | null {
    const good = this.countIfGood(swing, rep);
    if (good) return good;
    const standard = this.isFamiliar(rep) ? FAMILIAR : STRICT;
    const refusal = this.refusalOf(swing, rep, standard);
    if (!refusal) {
      this.forgiven++;
      return this.count(rep);
    }
    if (rep.depth < standard.minDepth) {
      // A gate that only asks for more depth is no sign that a shallow rep was some other movement.
      const tooShallow = this.rule.tooShallow(rep.start);
      const gates = this.rule.movement.filter(({ hint }) => hint !== tooShallow);
      if (this.isStray(rep, gates)) return null;
    }
    return { refusal, depth: rep.depth };
  }

  /** It is some other movement, such as getting into place. */
  isStray(rep: Rep, gates = this.rule.movement): boolean {
    return this.weigh(rep, gates).doubt >= (this.isFamiliar(rep) ? FAMILIAR : STRICT).maxDoubt;
  }

  private count(rep: Rep): Verdict {
    this.countedAtMs = rep.end.timeMs;
    const tip = firstFailedGate(this.rule.form ?? [], rep)?.hint;
    return { refusal: null, tip, depth: Math.max(1, rep.depth) };
  }

  private weigh(rep: Rep, gates = this.rule.movement) {
    return weigh(gates, (gate) => doubtOf(gate, rep));
  }

  private refusalOf(swing: Swing, rep: Rep, { minDepth, maxDoubt }: typeof STRICT): Problem | null {
    if (!swing.wasFramed) return OUT_OF_FRAME;
    if (swing.bestConfidence < COUNTING_CONFIDENCE) return UNSURE;
    if (rep.depth < minDepth) {
      // With a joint lost at its far end, the rep may only seem shallow.
      const worstScore = least(this.rule.tracked, (part) => mean(rep.peak, (body) => body[part].score));
      if (worstScore < SEEN_SCORE) return UNSURE;
      return { name: 'it crosses the down threshold', hint: this.rule.tooShallow(rep.start) };
    }
    const { doubt, worst } = this.weigh(rep);
    return doubt < maxDoubt ? null : worst;
  }

  private isFamiliar(rep: Rep): boolean {
    const { lastGood } = this;
    if (!lastGood || this.forgiven >= MAX_FORGIVEN_IN_A_ROW) return false;
    const body = rep.peak[rep.peak.length >> 1]!;
    const goodBody = lastGood.peak.body;
    const apartPx = mean(this.rule.tracked, (part) => distance(body[part], goodBody[part]));
    return (
      this.isInSet(rep.start.timeMs) &&
      apartPx <= MAX_UNLIKENESS * goodBody.sizePx &&
      rep.depth >= MIN_SHARE_OF_DEPTH * lastGood.peak.depth
    );
  }
}
