import { turn, type Insets, type Size } from '@/components/camera/projection';
import { EXERCISES } from '@/lib/rules/exercises';
import type { WorkoutDisplay } from '@/lib/services/workout/state';

const MARGIN = 12;
const GAP = 8;
export const GAUGE_WIDTH = 18;
/** A phone camera's picture, on its side. */
const PICTURE_SHAPE = 4 / 3;

const clamp = (value: number, min: number, max: number) => Math.max(min, Math.min(max, value));

export const isPreparing = ({ stage }: WorkoutDisplay): boolean => stage === 'setup' || stage === 'rest';

/**
 * Shares the screen between the readout and the picture, so that nothing lies on the body. Upright, the
 * readout is a band above the picture. On its side, it is a panel to the left.
 */
export function layOutStage(screen: Size, insets: Insets, state: WorkoutDisplay) {
  const isWide = screen.width > screen.height;
  const hasCard = isPreparing(state) || state.help !== null;
  const margins = {
    paddingTop: insets.top,
    paddingLeft: Math.max(insets.left, MARGIN),
    paddingRight: Math.max(insets.right, MARGIN),
    paddingBottom: Math.max(insets.bottom, MARGIN),
  };
  const padding = { ...margins, ...(isWide ? { paddingRight: MARGIN } : { paddingBottom: MARGIN }) };

  const sideWidth = hasCard
    ? Math.min(400, screen.width * 0.55)
    : clamp(screen.width - screen.height * PICTURE_SHAPE - padding.paddingLeft - MARGIN, 240, 340);
  const width = isWide ? sideWidth : screen.width - padding.paddingLeft - padding.paddingRight;
  /** The message stands below the count, rather than beside it. */
  const isColumn = isWide && !hasCard;
  const height = isWide
    ? clamp(screen.height * (isPreparing(state) ? 0.29 : 0.34), 96, 180)
    : clamp(screen.height * 0.22, 124, 156);
  const circleSize = isWide ? Math.min(height, width * 0.46) : screen.height * 0.22;
  const besideCount = EXERCISES[state.exerciseId].kind === 'cycles' ? circleSize : GAUGE_WIDTH;
  const countWidth = isColumn ? width - besideCount - GAP : Math.min(width * 0.36, height * 1.2);
  return {
    isWide,
    isColumn,
    hasCard,
    margins,
    panel: {
      ...padding,
      ...(isWide ? { width: padding.paddingLeft + width + MARGIN } : { maxHeight: screen.height * 0.66 }),
    },
    circleSize,
    countBox: { width: countWidth, height },
  };
}

export type StageLayout = ReturnType<typeof layOutStage>;

/**
 * Where the preview lies on the screen. The picture's `view` takes the bottom right of content that is turned
 * by `degrees`, while a camera's preview must never be turned.
 */
export function previewInsets(content: Size, view: Size, degrees: number): Insets {
  const around = { top: content.height - view.height, left: content.width - view.width, right: 0, bottom: 0 };
  return turn(content, around, -degrees).insets;
}
