import { project, type Insets, type Projection, type Size } from '@/components/camera/projection';
import type { ExerciseId } from '@/types/exercise';

import { FORMS, type Form } from '../lesson/forms';

const MARGIN = 12;
const GAP = 8;
export const CONTROL_WIDTH = 64;

const clamp = (value: number, min: number, max: number) => Math.max(min, Math.min(max, value));

/**
 * Sizes what floats on the picture. Upright, the count stands at the bottom between the two controls, where a
 * propped phone sees only floor. On its side, it stands at the top left, above a body that is lying down.
 */
export function layOutStage({ width, height }: Size, insets: Insets) {
  const isWide = width > height;
  const margins = {
    paddingTop: insets.top,
    paddingLeft: Math.max(insets.left, MARGIN),
    paddingRight: Math.max(insets.right, MARGIN),
    paddingBottom: Math.max(insets.bottom, MARGIN),
  };
  const inner = width - margins.paddingLeft - margins.paddingRight;
  const countHeight = isWide ? clamp(height * 0.4, 124, 200) : clamp(height * 0.2, 128, 200);
  return {
    isWide,
    margins,
    countBox: { width: isWide ? countHeight * 1.1 : inner - 2 * (CONTROL_WIDTH + GAP), height: countHeight },
    messageHeight: isWide ? clamp(height * 0.4, 128, 150) : clamp(height * 0.16, 116, 140),
    cardWidth: isWide ? clamp(inner * 0.4, 296, 380) : Math.min(inner, 480),
    circleSize: isWide ? height * 0.36 : Math.min(inner * 0.55, height * 0.26),
  };
}

export type StageLayout = ReturnType<typeof layOutStage>;

/** A phone camera's picture, until the first frame tells. */
const usualPicture = ({ width, height }: Size): Size =>
  width > height ? { width: 640, height: 480 } : { width: 480, height: 640 };

/** Fills the screen only if that cuts off neither the chosen form nor the usual one, since either may be done. */
export function projectPicture(
  picture: Size | null,
  screen: Size,
  exerciseId: ExerciseId,
  form: Form,
): Projection {
  const [usual] = FORMS[exerciseId];
  const share = (side: keyof Size) => Math.max(usual.span[side], form.span[side]);
  return project(picture ?? usualPicture(screen), screen, { width: share('width'), height: share('height') });
}
