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

/** Fills the view, unless that would leave less than the `needed` share of the picture's width or height. */
export function project(picture: Size, view: Size, needed: Size): Projection {
  const scales = [view.width / picture.width, view.height / picture.height];
  const [contain, cover] = [Math.min(...scales), Math.max(...scales)];
  const cuts = (side: keyof Size) => view[side] / (picture[side] * cover) < needed[side];
  const fit = cuts('width') || cuts('height') ? 'contain' : 'cover';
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
