import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import type { Workout } from '@/stores/workout';

import { LivePath } from './LivePath';
import type { Projection, Size } from './projection';
import { NO_SKELETON, skeletonPaths } from './skeleton-paths';

interface Props {
  onFrame: Workout['onFrame'];
  projection: Projection;
  view: Size;
  /** The colour of the tracked joints and bones. */
  color: string;
}

/** The body as the model sees it. The joints that the exercise is judged by stand out. */
export function Skeleton({ onFrame, projection, view, color }: Props) {
  const paths = useSharedValue(NO_SKELETON);
  useEffect(
    () =>
      onFrame(({ points }, { trackedJoints }) => paths.set(skeletonPaths(points, trackedJoints, projection))),
    [onFrame, paths, projection],
  );
  return (
    <Svg
      role="img"
      aria-label="Skeleton of your pose"
      width={view.width}
      height={view.height}
      style={StyleSheet.absoluteFill}
    >
      <LivePath paths={paths} layer="bones" stroke="white" strokeOpacity={0.7} strokeWidth={3} />
      <LivePath paths={paths} layer="joints" stroke="white" strokeWidth={8} />
      {/* A dark edge holds a pale metal against a pale wall. */}
      <LivePath paths={paths} layer="trackedBones" stroke="black" strokeOpacity={0.7} strokeWidth={10} />
      <LivePath paths={paths} layer="trackedBones" stroke={color} strokeWidth={6} />
      <LivePath paths={paths} layer="trackedJoints" stroke={color} strokeWidth={19} />
      <LivePath paths={paths} layer="trackedJoints" stroke="white" strokeWidth={11} />
    </Svg>
  );
}
