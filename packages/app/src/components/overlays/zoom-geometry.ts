export interface Size {
  width: number;
  height: number;
}

export interface Fit extends Size {
  /** How many times it may be enlarged from there. */
  mostZoom: number;
}

/** An icon that filled the screen would be only blur. */
const MOST_STRETCH = 2;
const LEAST_ZOOM = 3;

/** The size at which something shows whole. Zooming always reaches its own size. */
export function fitInto(room: Size, { width, height }: Size): Fit {
  const scale = Math.min(room.width / width, room.height / height, MOST_STRETCH);
  return {
    width: width * scale,
    height: height * scale,
    mostZoom: Math.max(LEAST_ZOOM, 1 / scale),
  };
}

/** What one press of a button or key does. */
export const ZOOM_STEP = 1.5;
