import type { Body, Joint, Part } from './body';

/** A joint whose score falls under this share of its last good one has been lost. */
const LOST_SHARE = 0.65;
/** A joint with this score is believed, whatever it scored before. */
const SURE_SCORE = 0.5;
const MAX_KEPT_MS = 2500;

/** Keeps hands and feet that bear weight at their last sure place while the model guesses at them. */
export class PlantedJoints {
  private readonly sightings = new Map<Part, { joint: Joint; timeMs: number }>();

  constructor(private readonly parts: readonly Part[]) {}

  forget(): void {
    this.sightings.clear();
  }

  steady(body: Body): Body {
    for (const part of this.parts) {
      const last = this.sightings.get(part);
      const isRecent = last && body.timeMs - last.timeMs <= MAX_KEPT_MS;
      const isLost = isRecent && body[part].score < Math.min(SURE_SCORE, LOST_SHARE * last.joint.score);
      if (isLost) body = { ...body, [part]: last.joint };
      else this.sightings.set(part, { joint: body[part], timeMs: body.timeMs });
    }
    return body;
  }
}
