import { WikiError } from "@aiwiki/protocol/errors";
import { LIMITS } from "@aiwiki/protocol/limits";
import pLimit from "p-limit";
import type { Sharp } from "sharp";
import type { StoredFile } from "./file-details";

export interface Scaled {
  bytes: Buffer;
  type: string;
}

/** Most pictures are decoded a few rows at a time. The others must fit in memory whole. */
const MOST_PIXELS_WHOLE = 30_000_000;
const TALLEST_WEBP = 16_383;
const DEADLINE_SECONDS = 20;
// Models shrink a picture to about the first of these, and some clients take replies of 1 MB at most.
const MODEL_SIDES = [1568, 1024];
const MODEL_BYTES = 700_000;

const oneAtATime = pLimit(1);
let spareRoom: WeakRef<Buffer> | undefined;

/**
 * Lends room for a whole file, to one picture at a time. The room is used again until it is
 * collected, so a crowd of pictures takes the memory of one.
 */
export function withPictureRoom<Result>(work: (room: Buffer) => Promise<Result>): Promise<Result> {
  return oneAtATime(() => {
    const room = spareRoom?.deref() ?? Buffer.allocUnsafeSlow(LIMITS.fileBytes);
    spareRoom = new WeakRef(room);
    return work(room);
  });
}

/** The library is loaded with the first picture, so a server that sees none doesn't pay for it. */
async function openPicture(bytes: Buffer): Promise<Sharp> {
  const { default: sharp } = await import("sharp");
  sharp.cache(false);
  sharp.concurrency(1);
  // Every stored picture has been measured against our own limit.
  const options = { autoOrient: true, failOn: "none", limitInputPixels: false } as const;
  return sharp(bytes, options).timeout({ seconds: DEADLINE_SECONDS });
}

export function damagedPicture(): WikiError {
  return new WikiError(
    "invalid_input",
    "The picture is damaged or states an impossible size, so it was not stored. Save it anew and send that.",
  );
}

/** Reads the header only. An animation is not scalable, since it would stand still. */
export async function measurePicture(
  bytes: Buffer,
): Promise<Pick<StoredFile, "width" | "height" | "is_scalable">> {
  const header = await (await openPicture(bytes)).metadata().catch(() => {
    throw damagedPicture();
  });
  const {
    autoOrient: { width, height },
    format,
    isProgressive,
    pages = 1,
  } = header;
  if (width * height > LIMITS.picturePixels || Math.max(width, height) > LIMITS.pictureSide) {
    throw new WikiError(
      "invalid_input",
      `The picture states ${width} by ${height} pixels, and the limit is ${LIMITS.picturePixels / 1e6} million, or ${LIMITS.pictureSide} to a side. Nothing was stored; send a smaller one.`,
    );
  }
  const isByRows = (format === "jpeg" || format === "png") && !isProgressive;
  return {
    width,
    height,
    is_scalable: pages === 1 && (isByRows || width * height <= MOST_PIXELS_WHOLE),
  };
}

export function canDecode({ type, width, height, is_scalable }: StoredFile): boolean {
  if (width === null || height === null || type === "image/svg+xml") return false;
  return is_scalable || width * height <= MOST_PIXELS_WHOLE;
}

/** Nothing where the pixels turn out to be damaged, or take too long. */
function encode(picture: Sharp, type: string): Promise<Scaled | undefined> {
  return picture.toBuffer().then(
    (bytes) => ({ bytes, type }),
    () => undefined,
  );
}

/** A photo stays a JPEG. The rest become WebP, which keeps transparency. */
export async function scaleToWidth(
  bytes: Buffer,
  type: string,
  width: number,
): Promise<Scaled | undefined> {
  const picture = (await openPicture(bytes)).resize({ width, height: TALLEST_WEBP, fit: "inside" });
  return type === "image/jpeg"
    ? encode(picture.jpeg({ quality: 82 }), type)
    : encode(picture.webp({ quality: 85, smartSubsample: true, effort: 2 }), "image/webp");
}

/** On white, since a model may see what is transparent as black. */
export async function scaleForModel(bytes: Buffer): Promise<Scaled | undefined> {
  let scaled: Scaled | undefined;
  for (const side of MODEL_SIDES) {
    const picture = (await openPicture(bytes))
      .resize(side, side, { fit: "inside", withoutEnlargement: true })
      .flatten({ background: "white" });
    scaled = await encode(picture.jpeg({ quality: 80 }), "image/jpeg");
    if (!scaled || scaled.bytes.length <= MODEL_BYTES) break;
  }
  return scaled;
}
