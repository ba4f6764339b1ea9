/** Cut-metal shapes on a 96 × 96 square, lit from the upper left. x is measured from the middle. */

export type Point = readonly [x: number, y: number];

/** The four shades of a metal, brightest first, and the two of the enamel set in it. */
export type Tone = 'shine' | 'light' | 'shade' | 'deep' | 'enamel' | 'enamelShade';

export interface Facet {
  points: readonly Point[];
  tone: Tone;
}

/** A point on a circle around the origin, clockwise from the top. */
export const around = (turns: number, radius: number): Point => [
  radius * Math.sin(2 * Math.PI * turns),
  -radius * Math.cos(2 * Math.PI * turns),
];

export const mirrored = (points: readonly Point[]): Point[] => points.map(([x, y]) => [-x, y]);

/** A whole outline, clockwise, from its right half, which begins and ends on the middle line. */
export const whole = (half: readonly Point[]): Point[] => [...half, ...mirrored(half.slice(1, -1)).reverse()];

/** A shape folded along the middle line, from its right half. One tone lies under the other, so no seam shows. */
export const folded = (half: readonly Point[], lit: Tone = 'shine', unlit: Tone = 'light'): Facet[] => [
  { points: whole(half), tone: lit },
  { points: half, tone: unlit },
];

function toneFacing([x1, y1]: Point, [x2, y2]: Point): Tone {
  const towardsLight = (0.8 * (x2 - x1) - 0.6 * (y2 - y1)) / Math.hypot(x2 - x1, y2 - y1);
  return towardsLight > 0.7 ? 'shine' : towardsLight > -0.1 ? 'light' : 'shade';
}

/** The sloping faces between two clockwise outlines that have as many corners. */
export const bevel = (outer: readonly Point[], inner: readonly Point[]): Facet[] =>
  outer.map((from, i) => {
    const j = (i + 1) % outer.length;
    const to = outer[j] ?? from;
    return { points: [from, to, inner[j] ?? to, inner[i] ?? from], tone: toneFacing(from, to) };
  });

export const scaled = (points: readonly Point[], factor: number, aboutY: number): Point[] =>
  points.map(([x, y]) => [x * factor, aboutY + (y - aboutY) * factor]);

export const chevron = (tipY: number, halfWidth: number, thickness: number): Facet[] =>
  folded([
    [0, tipY],
    [halfWidth, tipY + halfWidth * 0.58],
    [halfWidth, tipY + halfWidth * 0.58 + thickness],
    [0, tipY + thickness],
  ]);

/** Each arm has a lit side and an unlit one. */
export function star(centre: Point, radius: number, arms = 5, waist = 0.46): Facet[] {
  const corner = (i: number): Point => {
    const angle = (Math.PI * i) / arms;
    const reach = i % 2 === 0 ? radius : radius * waist;
    return [centre[0] + reach * Math.sin(angle), centre[1] - reach * Math.cos(angle)];
  };
  return [
    { points: Array.from({ length: 2 * arms }, (_, i) => corner(i)), tone: 'shine' },
    ...Array.from({ length: arms }, (_, arm): Facet => ({
      points: [centre, corner(2 * arm), corner(2 * arm + 1)],
      tone: 'light',
    })),
  ];
}

export const pathOf = (points: readonly Point[]): string =>
  `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}Z`;
