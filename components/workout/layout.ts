import type { ViewStyle } from 'react-native';

import { project, turn, type Insets, type Projection, type Size } from '@/components/camera/projection';
import { EXERCISES } from '@/lib/rules/exercises';
import type { WorkoutDisplay } from '@/lib/services/workout/state';
import type { ExerciseId } from '@/types/exercise';

import { FORMS } from './forms';

const MARGIN = 12;
const GAP = 8;
export const GAUGE_WIDTH = 18;
/** A phone camera's picture, on its side. */
const PICTURE_SHAPE = 4 / 3;

const clamp = (value: number, min: number, max: number) => Math.max(min, Math.min(max, value));

export const isPreparing = ({ stage }: WorkoutDisplay): boolean => stage === 'setup' || stage === 'rest';

type Margins = Record<`padding${'Top' | 'Left' | 'Right' | 'Bottom'}`, number>;

interface Arrangement {
  readoutStyle: ViewStyle;
  noticesStyle: ViewStyle;
  pictureMinHeight: number;
  /** The message and the buttons stand below the count, rather than beside and above it. */
  isColumn: boolean;
  countBox: Size;
  circleSize: number;
}

const countBeside = (rowWidth: number, height: number): Size => ({
  width: Math.min(rowWidth * 0.36, height * 1.2),
  height,
});

/** The set-up card scrolls rather than squeeze the picture out. */
function layOutBand(screen: Size, margins: Margins, hasCard: boolean): Arrangement {
  const width = screen.width - margins.paddingLeft - margins.paddingRight;
  return {
    readoutStyle: { ...margins, paddingBottom: MARGIN, flexShrink: hasCard ? 1 : 0 },
    noticesStyle: { paddingLeft: margins.paddingLeft, paddingRight: margins.paddingRight },
    pictureMinHeight: hasCard ? screen.height * 0.3 : 0,
    isColumn: false,
    countBox: countBeside(width, clamp(screen.height * 0.22, 124, 156)),
    circleSize: screen.height * 0.22,
  };
}

/** While counting, the panel takes what the whole picture leaves. The set-up card needs more. */
function layOutPanel(screen: Size, margins: Margins, hasCard: boolean, state: WorkoutDisplay): Arrangement {
  const padding = margins.paddingLeft + MARGIN;
  const leftOver = screen.width - screen.height * PICTURE_SHAPE - padding;
  const width = hasCard ? Math.min(400, screen.width * 0.55) : clamp(leftOver, 240, 340);
  const height = clamp(screen.height * (isPreparing(state) ? 0.29 : 0.34), 96, 180);
  const circleSize = Math.min(height, width * 0.46);
  const besideCount = EXERCISES[state.exerciseId].kind === 'cycles' ? circleSize : GAUGE_WIDTH;
  return {
    readoutStyle: { ...margins, paddingRight: MARGIN, width: width + padding },
    noticesStyle: { paddingTop: margins.paddingTop + GAP, paddingRight: margins.paddingRight },
    pictureMinHeight: 0,
    isColumn: !hasCard,
    countBox: hasCard ? countBeside(width, height) : { width: width - besideCount - GAP, height },
    circleSize,
  };
}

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
  const arrangement = isWide
    ? layOutPanel(screen, margins, hasCard, state)
    : layOutBand(screen, margins, hasCard);
  return { ...arrangement, margins, isWide, hasCard };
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

/** Fills the view only if that cuts across none of the exercise's forms, since the member may be doing any. */
export function projectPicture(picture: Size, view: Size, exerciseId: ExerciseId): Projection {
  const projections = FORMS[exerciseId].map(({ phone }) =>
    project(picture, view, phone === 'upright' ? 'height' : 'width'),
  );
  return projections.find(({ fit }) => fit === 'contain') ?? projections[0]!;
}
