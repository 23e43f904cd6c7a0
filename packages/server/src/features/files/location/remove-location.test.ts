import { WikiError } from "@aiwiki/protocol/errors";
import fc from "fast-check";
import sharp from "sharp";
import { expect, test } from "vitest";
import { PLACE, samplePhoto } from "../../../testing/sample-pictures";
import { locationRemover } from "./remove-location";

const FORMATS = ["jpeg", "png", "webp", "avif"];

const cleaned = async (type, bytes) => locationRemover(type, bytes)(Buffer.from(bytes));
const pixelsOf = (bytes) => sharp(bytes).autoOrient().raw().toBuffer();

async function placesIn(bytes) {
  const { exif, xmp } = await sharp(bytes).metadata();
  return [bytes, exif, xmp].filter((part) => part?.includes(PLACE));
}

function box(type, ...parts) {
  const whole = Buffer.concat([`size${type}`, ...parts].map((part) => Buffer.from(part)));
  whole.writeUInt32BE(whole.length);
  return whole;
}

test.each(FORMATS)("a %s loses its place, and keeps each pixel where it was", async (format) => {
  const photo = await samplePhoto(format, 40, 60);
  expect(await placesIn(photo)).toHaveLength(3);
  const clean = await cleaned(`image/${format}`, photo);
  expect(await placesIn(clean)).toEqual([]);
  expect((await pixelsOf(clean)).equals(await pixelsOf(photo))).toBe(true);
  expect((await cleaned(`image/${format}`, clean)).equals(clean)).toBe(true);
});

test.each(["jpeg", "png", "webp"])("a %s loses the video that follows its end", async (format) => {
  const photo = await samplePhoto(format, 40, 60);
  const moving = Buffer.concat([photo, box("moov", box("udta", PLACE))]);
  expect(await cleaned(`image/${format}`, moving)).toEqual(await cleaned(`image/${format}`, photo));
});

test.each(FORMATS)("a %s that says nothing of itself stays as it is", async (format) => {
  const noise = { type: "gaussian", mean: 128, sigma: 60 };
  const picture = await sharp({ create: { width: 300, height: 300, channels: 3, noise } })
    .toFormat(format, { progressive: true, quality: 100, effort: 1 })
    .toBuffer();
  expect((await cleaned(`image/${format}`, picture)).equals(picture)).toBe(true);
});

test("a TIFF loses its coordinates", async () => {
  const { exif } = await sharp(await samplePhoto("jpeg", 40, 60)).metadata();
  const tiff = exif.subarray("Exif\0\0".length);
  const clean = await cleaned("image/tiff", tiff);
  expect([tiff.includes(PLACE), clean.includes(PLACE), clean.length]).toEqual([
    true,
    false,
    tiff.length,
  ]);
});

test.each([
  ["image/jxl", (tiff) => [box("JXL ", "1234"), box("Exif", "1234", tiff)]],
  ["image/x-canon-cr3", (tiff) => [box("ftyp", "crx "), box("moov", box("CMT4", tiff))]],
  ["image/x-fujifilm-raf", (_, photo) => ["FUJIFILMCCD-RAW ", photo]],
  ["image/x-olympus-orf", (tiff) => ["IIRO", tiff.subarray(4)]],
  ["image/tiff", (tiff, photo) => [tiff, photo]],
  ["image/gif", () => [`GIF89a<x:xmpmeta>${PLACE}</x:xmpmeta>`]],
])("a file of type %s loses the place in its Exif and XMP", async (type, partsOf) => {
  const photo = await samplePhoto("jpeg", 40, 60);
  const tiff = (await sharp(photo).metadata()).exif.subarray("Exif\0\0".length);
  const file = Buffer.concat(
    [...partsOf(tiff, photo), box("mdat", "pixels".repeat(200))].map((part) => Buffer.from(part)),
  );
  const clean = await cleaned(type, file);
  expect([clean.includes(PLACE), clean.indexOf("pixels")]).toEqual([false, file.indexOf("pixels")]);
});

test("a video loses its place, and its frames stay where they are", async () => {
  const track = box("trak", box("tkhd", "turned"), box("udta", PLACE));
  const movie = box("moov", track, box("udta", PLACE), box("meta", PLACE));
  const video = Buffer.concat([box("ftyp", "qt  "), movie, box("mdat", "frames")]);
  const clean = await cleaned("video/quicktime", video);
  expect(clean.includes(PLACE)).toBe(false);
  for (const kept of ["turned", "frames"]) expect(clean.indexOf(kept)).toBe(video.indexOf(kept));
});

test.each(FORMATS)("a damaged %s is cleaned or refused, and never grows", async (format) => {
  const photo = await samplePhoto(format, 8, 12);
  const harms = fc.array(fc.tuple(fc.nat(600), fc.nat(255)), { maxLength: 12 });
  const property = fc.asyncProperty(
    harms,
    fc.integer({ min: 12, max: photo.length * 2 }),
    async (changes, end) => {
      const damaged = Buffer.from(photo.subarray(0, end));
      for (const [at, value] of changes) damaged[at] = value;
      const outcome = await cleaned(`image/${format}`, damaged).catch((error) => error);
      expect(outcome instanceof WikiError || outcome.length <= damaged.length).toBe(true);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 500 });
});
