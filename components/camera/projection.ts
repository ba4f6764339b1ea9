export interface Size {
  width: number;
  height: number;
}

export type Fit = 'cover' | 'contain';

/** Where the camera's picture lies in a view: a point of it shows at `left + x × scale`, `top + y × scale`. */
export interface Projection extends Size {
  fit: Fit;
  scale: number;
  left: number;
  top: number;
}

/** A 4:3 picture on the tallest phones keeps 57%. A laptop's webcam in an upright window would keep a third. */
const MIN_VISIBLE_SHARE = 0.55;
/** A body may fill the picture from end to end, so next to nothing of that length may be cut off. */
const MIN_BODY_SHARE = 0.96;

/** Fills the view, unless that would hide too much of the picture, or cut across a body that lies `along` it. */
export function project(picture: Size, view: Size, along: keyof Size): Projection {
  const scales = [view.width / picture.width, view.height / picture.height];
  const [contain, cover] = [Math.min(...scales), Math.max(...scales)];
  const cutsBody = view[along] / (picture[along] * cover) < MIN_BODY_SHARE;
  const fit = cutsBody || contain / cover < MIN_VISIBLE_SHARE ? 'contain' : 'cover';
  const scale = fit === 'cover' ? cover : contain;
  const [width, height] = [picture.width * scale, picture.height * scale];
  return { fit, scale, width, height, left: (view.width - width) / 2, top: (view.height - height) / 2 };
}

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** The size and safe area of a screen, as seen by content that is turned clockwise by `degrees`. */
export function turn(screen: Size, insets: Insets, degrees: number): { size: Size; insets: Insets } {
  const quarters = (Math.round(degrees / 90) + 4) % 4;
  const edges = [insets.top, insets.right, insets.bottom, insets.left];
  const edge = (index: number) => edges[(index + quarters) % 4]!;
  return {
    size: quarters % 2 === 0 ? screen : { width: screen.height, height: screen.width },
    insets: { top: edge(0), right: edge(1), bottom: edge(2), left: edge(3) },
  };
}
