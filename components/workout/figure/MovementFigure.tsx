import { useEffect, useMemo } from 'react';
import { View } from 'react-native';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useDerivedValue,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { LivePath } from '@/components/camera/LivePath';
import { usePalette } from '@/lib/theme/use-palette';

import { drawMovement, STROKE_WIDTHS } from './drawing';
import type { FormId } from './movements';

interface Props {
  formId: FormId;
  /** What it shows, for a screen reader. */
  name: string;
  width: number;
  height: number;
}

/** A figure that does the exercise over and over. The movement is the content, so it ignores Reduce Motion. */
export function MovementFigure({ formId, name, width, height }: Props) {
  const palette = usePalette();
  const { frames, periodMs, viewBox, scenery } = useMemo(() => drawMovement(formId), [formId]);
  const share = useSharedValue(0);
  useEffect(() => {
    const period = withTiming(1, {
      duration: periodMs,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    });
    share.set(0);
    share.set(withRepeat(period, -1, false, undefined, ReduceMotion.Never));
    return () => cancelAnimation(share);
  }, [share, periodMs]);
  // An animation's first step can fall just before its start, and its last on the end.
  const paths = useDerivedValue(() => frames[Math.floor(share.value * frames.length)] ?? frames[0]!);

  return (
    <View accessible role="img" aria-label={`Demonstration: ${name}`}>
      <Svg width={width} height={height} viewBox={viewBox}>
        <Path d={scenery} fill="none" stroke={palette.outline} strokeWidth={1.5} strokeLinecap="round" />
        <LivePath paths={paths} layer="far" stroke={palette.primary} strokeWidth={STROKE_WIDTHS.far} />
        <LivePath paths={paths} layer="torso" stroke={palette.accent} strokeWidth={STROKE_WIDTHS.torso} />
        <LivePath paths={paths} layer="head" stroke={palette.foreground} strokeWidth={STROKE_WIDTHS.head} />
        <LivePath
          paths={paths}
          layer="near"
          stroke={palette['accent-ink']}
          strokeWidth={STROKE_WIDTHS.near}
        />
      </Svg>
    </View>
  );
}
