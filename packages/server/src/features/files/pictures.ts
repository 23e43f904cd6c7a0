import { WikiError } from "@aiwiki/protocol/errors";
import { LIMITS } from "@aiwiki/protocol/limits";
import pLimit from "p-limit";
import type { Metadata, Sharp } from "sharp";
import type { StoredFile } from "./file-details";

export interface Scaled {
  bytes: Buffer;
  type: string;
}

/** What decoding one picture may take. */
const MOST_MEMORY = 200 * 1024 * 1024;
/** An animation's first frame, or any picture of this size, takes less. */
const ALWAYS_DECODED_PIXELS = 4_000_000;
const ROWS_IN_MEMORY = 1500;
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

/** An estimate. Plain JPEG and PNG are decoded some rows at a time, and AVIF is held several times over. */
function memoryToDecode({
  format,
  isProgressive,
  width,
  height,
  channels,
  depth,
}: Metadata): number {
  const rowBytes = width * channels * (depth === "uchar" ? 1 : 2);
  if ((format === "jpeg" || format === "png") && !isProgressive)
    return rowBytes * Math.min(height, ROWS_IN_MEMORY);
  return rowBytes * height * (format === "heif" ? 4 : 2);
}

/** Reads the header only. An animation is not scalable, since it would stand still. */
export async function measurePicture(
  bytes: Buffer,
): Promise<Pick<StoredFile, "width" | "height" | "is_scalable">> {
  const header = await (await openPicture(bytes)).metadata().catch(() => {
    throw damagedPicture();
  });
  const { width, height } = header.autoOrient;
  if (width * height > LIMITS.picturePixels || Math.max(width, height) > LIMITS.pictureSide) {
    throw new WikiError(
      "invalid_input",
      `The picture states ${width} by ${height} pixels, and the limit is ${LIMITS.picturePixels / 1e6} million, or ${LIMITS.pictureSide} to a side. Nothing was stored; send a smaller one.`,
    );
  }
  return {
    width,
    height,
    is_scalable: (header.pages ?? 1) === 1 && memoryToDecode(header) <= MOST_MEMORY,
  };
}

export function canDecode({ type, width, height, is_scalable }: StoredFile): boolean {
  if (width === null || height === null || type === "image/svg+xml") return false;
  return is_scalable || width * height <= ALWAYS_DECODED_PIXELS;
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
