import { memo } from 'react';
import { Text, useColorScheme, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/lib/theme/use-palette';

import { insigniaOf, MOST_STARS_DRAWN, type Piece } from './designs';
import { pathOf } from './facets';
import { METALS, UNEARNED, type Metal } from './metals';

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

/** For a drawing: 96 units high below its origin, and as wide around it. `metal` replaces the pieces' own. */
export function Casting({ pieces, metal }: { pieces: Piece[]; metal?: Metal }) {
  return pieces
    .flatMap((piece) => layersOf(piece, metal))
    .map((layer, i) => <Path key={i} strokeWidth={2.5} strokeLinejoin="round" {...layer} />);
}

interface Look {
  size: number;
  /** Drawn in grey. */
  unearned?: boolean;
}

/** Decorative: the text beside it carries the meaning. */
export function Metalwork({ pieces, size, unearned }: Look & { pieces: Piece[] }) {
  const grey = UNEARNED[useColorScheme() === 'dark' ? 'dark' : 'light'];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-48 0 96 96" style={{ flexShrink: 0 }}>
      <Casting pieces={pieces} metal={unearned ? grey : undefined} />
    </Svg>
  );
}

/** A number on a small plate, across the foot of a piece. It is part of the drawing, so its size is fixed. */
export function Plaque({ label, metal, size, unearned }: Look & { label: string; metal: Metal }) {
  const palette = usePalette();
  return (
    <View aria-hidden className="absolute inset-x-0 bottom-0 items-center">
      <Text
        allowFontScaling={false}
        className="overflow-hidden rounded-full border text-center font-bold tabular-nums"
        style={{
          fontSize: size * 0.18,
          lineHeight: size * 0.24,
          minWidth: size * 0.36,
          paddingHorizontal: size * 0.07,
          color: unearned ? palette['muted-foreground'] : metal.shine,
          backgroundColor: unearned ? palette.muted : metal.deep,
          borderColor: unearned ? palette.border : metal.light,
        }}
      >
        {label}
      </Text>
    </View>
  );
}

export const Insignia = memo(function Insignia({
  rankIndex,
  stars = 0,
  ...look
}: Look & { rankIndex: number; stars?: number }) {
  return (
    <View>
      <Metalwork pieces={insigniaOf(rankIndex, stars)} {...look} />
      {stars > MOST_STARS_DRAWN && <Plaque label={`★ ${stars}`} metal={METALS.gold} {...look} />}
    </View>
  );
});
