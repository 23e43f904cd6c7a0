import type { WikiFile } from "@aiwiki/protocol/files";
import type { Size } from "@/components/overlays/zoom-geometry";

type StatedSize = Pick<WikiFile, "width" | "height">;

/** For an SVG that states none. */
const USUAL_SIZE = { width: 480, height: 360 };
const SHARE_OF_SCREEN = 0.75;
/** Fitting a very tall picture to the screen would leave a thread. */
const LEAST_FITTED_WIDTH = 200;
const LARGEST_IN_TEXT = { width: 200, height: 32 };

export function ownSize({ width, height }: StatedSize): Size {
  return width && height ? { width, height } : USUAL_SIZE;
}

/** The writer's width, else its own as far as the screen's height allows. Its column may narrow it. */
export function shownSize(own: Size, givenWidth: number | null, screenHeight: number): Size {
  const shape = own.width / own.height;
  const fitted = Math.max(LEAST_FITTED_WIDTH, screenHeight * SHARE_OF_SCREEN * shape);
  const width = givenWidth || Math.round(Math.min(own.width, fitted));
  return { width, height: width / shape };
}

/** The width at which a picture fits a square. */
export function widthWithin(picture: StatedSize, side: number): number {
  const { width, height } = ownSize(picture);
  return Math.min(width, side, (side * width) / height);
}

/** Whether it is an icon or a badge, which flows with the words around it. */
export function fitsInText(own: Size, givenWidth: number | null): boolean {
  const { width, height } = shownSize(own, givenWidth, Infinity);
  return width <= LARGEST_IN_TEXT.width && height <= LARGEST_IN_TEXT.height;
}
