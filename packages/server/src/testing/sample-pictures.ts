import { crc32 } from "node:zlib";
import sharp from "sharp";

/** Stands in a sample photo's Exif, among its coordinates, and in its XMP. */
export const PLACE = "Hidden Cove";

export type PhotoFormat = "jpeg" | "png" | "webp" | "avif";

/** Lies on its side, as a phone stores one. Upright, it is red above and blue below. */
export async function samplePhoto(format: PhotoFormat, width = 400, height = 600): Promise<Buffer> {
  const half = { width: height / 2, height: width, channels: 3, background: "red" } as const;
  const pixels = await sharp({ create: half })
    .extend({ right: half.width, background: "blue" })
    .png()
    .toBuffer();
  return sharp(pixels)
    .withMetadata({ orientation: 6 })
    .withExif({
      IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 3230/100", GPSMapDatum: PLACE },
    })
    .withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/"><City>${PLACE}</City></x:xmpmeta>`)
    .toFormat(format, { effort: 1 })
    .toBuffer();
}

/** The size as a viewer shows it, and whether the top is red, as an upright sample photo's is. */
export async function lookAt(
  picture: Uint8Array,
): Promise<{ width: number; height: number; isUpright: boolean }> {
  const { data, info } = await sharp(picture)
    .autoOrient()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const corners = [data[0], data[(info.width - 1) * info.channels]];
  return {
    width: info.width,
    height: info.height,
    isUpright: corners.every((red = 0) => red > 200),
  };
}

/** A PNG of a few bytes whose header states any size. */
export async function pngClaiming(width: number, height: number): Promise<Buffer> {
  const png = await sharp({ create: { width: 1, height: 1, channels: 3, background: "red" } })
    .png()
    .toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}
