import type { Ref } from 'react';
import Svg, { Defs, G, Line, LinearGradient, Path, Rect, Stop, Text, type TextProps } from 'react-native-svg';

import { RANKS } from '@/lib/rules/ladder/ranks';
import { PALETTES } from '@/lib/theme/palette';

import { Rays } from '../Burst';
import { insigniaOf, MOST_STARS_DRAWN } from '../insignia/designs';
import { pathOf, star } from '../insignia/facets';
import { Casting } from '../insignia/Insignia';
import { METALS, UNEARNED } from '../insignia/metals';
import { metalOfRank } from '../insignia/rank-metal';
import type { Picture } from './pictures';

/** Four by five, which feeds and chats show uncropped. */
export const POSTER = { width: 360, height: 450 };

const MIDDLE = POSTER.width / 2;
const COLUMN = 104;
const { background, foreground, 'muted-foreground': muted } = PALETTES.dark;

const Words = (props: TextProps) => (
  <Text textAnchor="middle" fontFamily="System" fontWeight="700" fill={foreground} {...props} />
);

function StarCount({ stars }: { stars: number }) {
  const { deep, light, shine } = METALS.gold;
  const half = 19 + 6 * String(stars).length;
  return (
    <>
      <Rect
        x={-half}
        y={-15}
        width={2 * half}
        height={30}
        rx={15}
        fill={deep}
        stroke={light}
        strokeWidth={1.5}
      />
      <Path d={pathOf(star([17 - half, 0.5], 9)[0]?.points ?? [])} fill={shine} />
      <Words x={10} y={6.5} fontSize={18} fill={shine}>
        {String(stars)}
      </Words>
    </>
  );
}

interface Props {
  picture: Picture;
  width: number;
  height: number;
  ref: Ref<Svg>;
}

/** One drawing, text included, so that it can be made into a file. It is dark in both themes. */
export function Poster({ picture: { rankIndex, stars, lead, title, figures }, ...props }: Props) {
  const metal = metalOfRank(rankIndex);
  return (
    <Svg viewBox={`0 0 ${POSTER.width} ${POSTER.height}`} {...props}>
      <Defs>
        <LinearGradient id="poster" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={metal.enamelShade} />
          <Stop offset={0.8} stopColor={background} />
        </LinearGradient>
      </Defs>
      <Rect {...POSTER} fill="url(#poster)" />
      <Rect
        x={10}
        y={10}
        width={340}
        height={430}
        rx={12}
        fill="none"
        stroke={metal.light}
        strokeOpacity={0.4}
      />
      <G transform={`translate(${MIDDLE} 124) scale(1.72)`}>
        <Rays color={metal.light} sparkColor={metal.shine} />
      </G>
      <G transform={`translate(${MIDDLE} 48) scale(1.58)`}>
        <Casting pieces={insigniaOf(rankIndex, stars)} />
      </G>
      {stars > MOST_STARS_DRAWN && (
        <G transform={`translate(${MIDDLE} 196)`}>
          <StarCount stars={stars} />
        </G>
      )}
      <Words x={MIDDLE} y={250} fontSize={14} fontWeight="600" fill={metal.light}>
        {lead}
      </Words>
      <Words x={MIDDLE} y={287} fontSize={35}>
        {title}
      </Words>
      {RANKS.map(({ name }, index) => (
        <G key={name} transform={`translate(${MIDDLE + 24 * (index - 4.5)} 304) scale(0.2)`}>
          <Casting pieces={insigniaOf(index)} metal={index > rankIndex ? UNEARNED.dark : undefined} />
        </G>
      ))}
      {figures.map(({ value, name }, index) => (
        <G key={name} transform={`translate(${MIDDLE + COLUMN * (index - (figures.length - 1) / 2)} 364)`}>
          {index > 0 && (
            <Line x1={-COLUMN / 2} x2={-COLUMN / 2} y1={-17} y2={19} stroke={muted} strokeOpacity={0.3} />
          )}
          <Words fontSize={20}>{value}</Words>
          <Words y={17} fontSize={12} fontWeight="500" fill={muted}>
            {name}
          </Words>
        </G>
      ))}
      <Words x={MIDDLE} y={421} fontSize={12} fontWeight="600" fill={metal.light}>
        Workout Blocker
      </Words>
    </Svg>
  );
}
