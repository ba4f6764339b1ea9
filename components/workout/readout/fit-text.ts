import type { Size } from '@/components/camera/projection';

/** The mean width of a bold letter in the system typefaces, with a little to spare, as a share of the size. */
const LETTER_WIDTH = 0.56;
export const LINE_HEIGHT = 1.12;

const MIN_SIZE = 16;
/** A detail keeps this size until its title is smaller. */
const DETAIL_SIZE = 24;

function heightOf(text: string, size: number, width: number): number {
  const perLine = width / (size * LETTER_WIDTH);
  let [lines, used] = [1, -1];
  for (const { length } of text.split(' ')) {
    if (length > perLine) return Infinity;
    if (used + 1 + length > perLine) [lines, used] = [lines + 1, length];
    else used += 1 + length;
  }
  return lines * size * LINE_HEIGHT;
}

/** The largest sizes at which a title and its detail wrap inside a box. */
export function fitText(title: string, detail: string | undefined, { width, height }: Size, maxSize: number) {
  for (let titleSize = maxSize; ; titleSize--) {
    const detailSize = Math.min(DETAIL_SIZE, titleSize);
    const needed = heightOf(title, titleSize, width) + (detail ? heightOf(detail, detailSize, width) : 0);
    if (needed <= height || titleSize === MIN_SIZE) return { titleSize, detailSize };
  }
}
