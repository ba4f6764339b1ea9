/** A place in a picture, as shares of its width and height. */
export type Place = [x: number, y: number];

/** What stands before the lens, as an upright photograph of it: interleaved RGB. */
export interface Scene {
  width: number;
  height: number;
  rgb: Uint8Array;
}

/** A picture of the scene, told by the place in the scene that each of its own places shows. */
export interface Picture {
  width: number;
  height: number;
  shows(place: Place): Place;
}

export const wrapDegrees = (degrees: number) => ((degrees % 360) + 360) % 360;

/** The picture turned clockwise by a multiple of 90 degrees. */
export function turned(picture: Picture, degrees: number): Picture {
  if (wrapDegrees(degrees) === 0) return picture;
  const quarter: Picture = {
    width: picture.height,
    height: picture.width,
    shows: ([x, y]) => picture.shows([y, 1 - x]),
  };
  return turned(quarter, degrees - 90);
}

export const mirrored = (picture: Picture): Picture => ({
  ...picture,
  shows: ([x, y]) => picture.shows([1 - x, y]),
});

/** The picture centred in a box. With `contain`, places on the bars lie outside the scene. */
export function fitted(picture: Picture, box: { width: number; height: number }, fit: string): Picture {
  const scales = [box.width / picture.width, box.height / picture.height];
  const scale = fit === 'contain' ? Math.min(...scales) : Math.max(...scales);
  const [across, down] = scales.map((each) => each / scale);
  return { ...box, shows: ([x, y]) => picture.shows([0.5 + (x - 0.5) * across, 0.5 + (y - 0.5) * down]) };
}

/** The picture's pixels, as interleaved RGB. Outside the scene it is black. */
export function pixelsOf({ width, height, shows }: Picture, scene: Scene): Uint8Array {
  const pixels = new Uint8Array(width * height * 3);
  for (let row = 0; row < height; row++) {
    const [startX, startY] = shows([0, (row + 0.5) / height]);
    const [endX, endY] = shows([1, (row + 0.5) / height]);
    for (let column = 0; column < width; column++) {
      const along = (column + 0.5) / width;
      const x = (startX + (endX - startX) * along) * scene.width;
      const y = (startY + (endY - startY) * along) * scene.height;
      if (x < 0 || y < 0 || x >= scene.width || y >= scene.height) continue;
      const from = ((y | 0) * scene.width + (x | 0)) * 3;
      const to = (row * width + column) * 3;
      pixels[to] = scene.rgb[from];
      pixels[to + 1] = scene.rgb[from + 1];
      pixels[to + 2] = scene.rgb[from + 2];
    }
  }
  return pixels;
}
