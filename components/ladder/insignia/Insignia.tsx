import { memo } from 'react';
import { useColorScheme } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { DESIGNS, type Piece } from './designs';
import { pathOf } from './facets';
import { UNEARNED, type Metal } from './metals';

interface Layer {
  d: string;
  fill: string;
  stroke?: string;
}

/** Neighbouring facets of one colour become one path, since each path is a native view. */
function layersOf({ facets, metal: own }: Piece, metal: Metal = own): Layer[] {
  const layers: Layer[] = [{ d: pathOf(facets[0]?.points ?? []), fill: 'none', stroke: metal.deep }];
  for (const { points, tone } of facets) {
    const last = layers.at(-1);
    if (last?.fill === metal[tone]) last.d += pathOf(points);
    else layers.push({ d: pathOf(points), fill: metal[tone] });
  }
  return layers;
}

interface Look {
  size: number;
  /** Drawn in grey. */
  unearned?: boolean;
}

/** Decorative: the text beside it carries the meaning. */
export const Metalwork = memo(function Metalwork({ pieces, size, unearned }: Look & { pieces: Piece[] }) {
  const grey = UNEARNED[useColorScheme() === 'dark' ? 'dark' : 'light'];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-48 0 96 96" style={{ flexShrink: 0 }}>
      {pieces
        .flatMap((piece) => layersOf(piece, unearned ? grey : undefined))
        .map((layer, i) => (
          <Path key={i} strokeWidth={2.5} strokeLinejoin="round" {...layer} />
        ))}
    </Svg>
  );
});

export function Insignia({ rankIndex, ...look }: Look & { rankIndex: number }) {
  return <Metalwork pieces={DESIGNS[rankIndex] ?? []} {...look} />;
}
