import { createBreather } from "../../../support/breather";
import { damagedPicture } from "../pictures";
import { placesInHeif, placesInJpegXl, placesInVideo } from "./boxes";
import { isTiff } from "./exif";
import { placesInOtherPicture } from "./other-pictures";
import { jpegParts, pngParts, webpParts } from "./web-pictures";

/** Works in place, and gives the part of `bytes` that the file then takes. A second pass changes nothing. */
type Remover = (bytes: Buffer) => Promise<Buffer> | Buffer;

/** No part is longer than what it stands for, so moving it up overwrites only what has been read. */
function keeping(partsOf: (bytes: Buffer) => Iterable<Buffer | undefined>): Remover {
  return async (bytes) => {
    const breathe = createBreather();
    let length = 0;
    for (const part of partsOf(bytes)) {
      length += part?.copy(bytes, length) ?? 0;
      await breathe();
    }
    return bytes.subarray(0, length);
  };
}

function blanking(placesIn: (bytes: Buffer) => Buffer[]): Remover {
  return (bytes) => {
    try {
      const places = placesIn(bytes);
      // Places that overlap could have the whole file overwritten any number of times.
      if (places.reduce((sum, { length }) => sum + length, 0) > bytes.length)
        throw damagedPicture();
      for (const place of places) place.fill(0);
      return bytes;
    } catch (error) {
      throw error instanceof RangeError ? damagedPicture() : error;
    }
  };
}

/** What takes from a file of this type the place where it was made. */
export function locationRemover(type: string, head: Buffer): Remover | undefined {
  if (type === "image/jpeg") return keeping(jpegParts);
  if (type === "image/png") return keeping(pngParts);
  if (type === "image/webp") return keeping(webpParts);
  if (/^image\/(?:avif|hei[cf])/.test(type)) return blanking(placesInHeif);
  if (/^video\/(?:mp4|quicktime|3gpp|x-m4v)/.test(type)) return blanking(placesInVideo);
  if (type === "image/jxl") return blanking(placesInJpegXl);
  return type.startsWith("image/") || isTiff(head) ? blanking(placesInOtherPicture) : undefined;
}
