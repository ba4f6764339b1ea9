import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { usePalette } from '@/lib/theme/use-palette';
import type { Workout } from '@/stores/workout';

import { LivePath } from './LivePath';
import type { Projection, Size } from './projection';
import { NO_SKELETON, skeletonPaths } from './skeleton-paths';

interface Props {
  onFrame: Workout['onFrame'];
  projection: Projection;
  view: Size;
  tone: 'accent' | 'success' | 'warning';
}

/** The body as the model sees it. The joints that the exercise is judged by stand out. */
export function Skeleton({ onFrame, projection, view, tone }: Props) {
  const palette = usePalette();
  const paths = useSharedValue(NO_SKELETON);
  useEffect(
    () =>
      onFrame(({ points }, { trackedJoints }) => paths.set(skeletonPaths(points, trackedJoints, projection))),
    [onFrame, paths, projection],
  );
  return (
    <Svg role="img" aria-label="Skeleton of your pose" {...view} style={StyleSheet.absoluteFill}>
      <LivePath paths={paths} layer="bones" stroke="white" strokeOpacity={0.7} strokeWidth={3} />
      <LivePath paths={paths} layer="joints" stroke="white" strokeWidth={8} />
      <LivePath paths={paths} layer="trackedBones" stroke={palette[tone]} strokeWidth={6} />
      <LivePath paths={paths} layer="trackedJoints" stroke={palette[tone]} strokeWidth={19} />
      <LivePath paths={paths} layer="trackedJoints" stroke="white" strokeWidth={11} />
    </Svg>
  );
}
