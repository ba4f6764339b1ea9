import { bevel, chevron, folded, mirrored, scaled, star, whole, type Facet, type Point } from './facets';
import { METALS, type Metal } from './metals';

export interface Piece {
  metal: Metal;
  /** Back to front. The first is the piece's outline. */
  facets: Facet[];
}

const HEXAGON: Point[] = [
  [0, 7],
  [35.5, 27.5],
  [35.5, 68.5],
  [0, 89],
];
const SHIELD: Point[] = [
  [0, 4],
  [17, 12],
  [34, 14],
  [34, 56],
  [26, 75],
  [0, 92],
];
const WINGED_SHIELD: Point[] = [
  [0, 10],
  [14, 18],
  [29, 20],
  [29, 60],
  [22, 78],
  [0, 94],
];
const CROWNED_SHIELD: Point[] = [
  [0, 27],
  [27, 32],
  [27, 63],
  [20, 80],
  [0, 94],
];
const CROWN: Point[] = [
  [0, 2],
  [9, 17],
  [23, 8],
  [19, 33],
  [0, 33],
];

function plate(half: Point[], centreY: number): Facet[] {
  const inner = scaled(half, 0.8, centreY);
  return [
    { points: whole(half), tone: 'light' },
    ...bevel(whole(half), whole(inner)).filter(({ tone }) => tone !== 'light'),
    ...folded(inner, 'enamel', 'enamelShade'),
  ];
}

function chevrons(count: number, centreY: number, halfWidth: number, thickness: number): Facet[] {
  const pitch = thickness + 4.5;
  const height = (count - 1) * pitch + thickness + halfWidth * 0.58;
  return Array.from({ length: count }, (_, i) =>
    chevron(centreY - height / 2 + i * pitch, halfWidth, thickness),
  ).flat();
}

/** Lowest feather first, so that each lies over the one below it. */
function wings(feathers: number, topY: number): Facet[][] {
  return Array.from({ length: feathers }, (_, i) => feathers - 1 - i).flatMap((row) => {
    const x = 46.5 - row * 1.6;
    const y = topY + row * 15;
    const tip: Point = [x, y];
    const heel: Point[] = [
      [x - 1.5, y + 11],
      [x - 7, y + 21],
      [16, y + 35],
    ];
    const outline: Point[] = [[16, y + 19], [x - 12, y + 10], tip, ...heel];
    const underside: Point[] = [[16, y + 28], [x - 9, y + 15], tip, ...heel];
    return [
      [
        { points: outline, tone: 'light' },
        { points: underside, tone: 'shade' },
      ],
      [
        { points: mirrored(outline), tone: 'shine' },
        { points: mirrored(underside), tone: 'light' },
      ],
    ] satisfies Facet[][];
  });
}

const cast = (metal: Metal, ...shapes: Facet[][]): Piece[] => shapes.map((facets) => ({ metal, facets }));

const bronze = (step: number): Piece[] =>
  cast(METALS.bronze, [...plate(HEXAGON, 48), ...chevrons(step, 45, 21 - step * 1.3, 13 - step * 1.7)]);

const silver = (step: number): Piece[] =>
  cast(METALS.silver, [
    ...plate(SHIELD, 47),
    ...chevrons(step, 38 + step, 19, 12 - step * 1.5),
    ...star([0, 57 + step * 3.7], 12 - step, 4, 0.5),
  ]);

const STARS: Facet[][] = [
  star([0, 51], 21),
  [...star([0, 38], 14.5), ...star([0, 65], 14.5)],
  [...star([-11, 42], 11.5), ...star([11, 42], 11.5), ...star([0, 64], 14.5)],
];

const gold = (step: number): Piece[] =>
  cast(METALS.gold, ...wings(step + 1, 24 - step * 7), [
    ...plate(WINGED_SHIELD, 52),
    ...(STARS[step - 1] ?? []),
  ]);

const master: Piece[] = [
  ...cast(METALS.amethyst, ...wings(4, 3)),
  ...cast(METALS.gold, folded(CROWN), [...plate(CROWNED_SHIELD, 58), ...star([0, 57], 20.5, 8, 0.52)]),
];

/**
 * Each rank's pieces, back to front: three tiers of three, then Master. A tier has its own metal and its
 * own outline, so that it reads without colour; each step within it adds a chevron or a star.
 */
export const DESIGNS: readonly Piece[][] = [
  ...[bronze, silver, gold].flatMap((tier) => [1, 2, 3].map((step) => tier(step))),
  master,
];

/** More than this would not fit across an insignia, so they are shown as one star and their number. */
export const MOST_STARS_DRAWN = 5;

/** Master's insignia with a banner of stars across its foot. */
export function starredMaster(stars: number): Piece[] {
  const halfWidth = 8.2 * stars + 5.5;
  const banner: Point[] = [
    [0, 73],
    [halfWidth, 73],
    [halfWidth - 3, 83.5],
    [halfWidth, 94],
    [0, 94],
  ];
  const row = Array.from({ length: stars }, (_, i) =>
    star([(i - (stars - 1) / 2) * 16.4, 84.3], 8.4, 5, 0.5),
  );
  return [
    ...master,
    ...cast(METALS.amethyst, [{ points: whole(banner), tone: 'deep' }]),
    ...cast(METALS.gold, ...row),
  ];
}

export const insigniaOf = (rankIndex: number, stars = 0): Piece[] =>
  stars > 0 && stars <= MOST_STARS_DRAWN ? starredMaster(stars) : (DESIGNS[rankIndex] ?? []);

/** The plate of the first tier, empty, for a badge's icon to lie on. */
export const medal = (metal: Metal): Piece[] => cast(metal, plate(HEXAGON, 48));
