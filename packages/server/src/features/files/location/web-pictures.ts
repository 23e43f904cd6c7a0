import { crc32 } from "node:zlib";
import { onlyOrientation } from "./exif";

// Each function gives the parts of a picture that stay, in order. No pixel is touched. What follows
// the picture's end goes too: phones put a video there, with a location of its own.

const JPEG = { firstApp: 0xe0, exif: 0xe1, lastApp: 0xef, comment: 0xfe, end: 0xd9 };
const JPEG_COLOUR_SEGMENT = /^(?:JFIF\0|ICC_PROFILE\0|Adobe)/;
const LONGEST_PART = 64 * 1024;

/** Padding, an escaped 0xFF among the pixels, and restarts have no length after them. */
function hasLength(marker: number): boolean {
  return marker >= 0xc0 && marker !== 0xff && (marker < 0xd0 || marker > JPEG.end);
}

export function* jpegParts(bytes: Buffer): Generator<Buffer> {
  let given = 0;
  let at = bytes.indexOf(0xff, 2);
  while (at !== -1 && bytes[at + 1] !== JPEG.end) {
    const marker = bytes[at + 1] ?? 0;
    const isSegment = hasLength(marker) && at + 4 <= bytes.length;
    const end = isSegment ? at + 2 + bytes.readUInt16BE(at + 2) : at + 1;
    const isExtra = (marker >= JPEG.firstApp && marker <= JPEG.lastApp) || marker === JPEG.comment;
    if (isExtra && !JPEG_COLOUR_SEGMENT.test(bytes.toString("latin1", at + 4, at + 16))) {
      const exif = marker === JPEG.exif && onlyOrientation(bytes.subarray(at + 4, end));
      yield bytes.subarray(given, at);
      if (exif) yield Buffer.from([0xff, JPEG.exif, 0, exif.length + 2, ...exif]);
      given = end;
    } else if (end - given > LONGEST_PART) {
      yield bytes.subarray(given, end);
      given = end;
    }
    at = bytes.indexOf(0xff, end);
  }
  yield bytes.subarray(given, at === -1 ? bytes.length : at + 2);
}

const PNG_DRAWING_CHUNK =
  /^(?:IHDR|PLTE|IDAT|IEND|tRNS|cHRM|gAMA|iCCP|sBIT|sRGB|cICP|mDCV|cLLI|bKGD|pHYs|tIME|acTL|fcTL|fdAT)/;
// Credits, and the source that a diagram's editor keeps in its picture.
const PNG_KEPT_TEXT =
  /^(?:tEXt|zTXt|iTXt)(?:Author|Copyright|Software|mxfile|plantuml|application\/vnd\.excalidraw\+json)\0/;

function pngChunk(type: string, data: Buffer): Buffer {
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  chunk.writeUInt32BE(data.length);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

export function* pngParts(bytes: Buffer): Generator<Buffer | undefined> {
  yield bytes.subarray(0, 8);
  for (let at = 8, start = ""; at + 12 <= bytes.length && !start.startsWith("IEND");) {
    const chunk = bytes.subarray(at, at + 12 + bytes.readUInt32BE(at));
    at += chunk.length;
    start = chunk.toString("latin1", 4, 48);
    const exif = start.startsWith("eXIf") ? onlyOrientation(chunk.subarray(8, -4)) : undefined;
    const isKept = PNG_DRAWING_CHUNK.test(start) || PNG_KEPT_TEXT.test(start);
    yield isKept ? chunk : exif && pngChunk("eXIf", exif);
  }
}

const WEBP_DRAWING_CHUNKS = new Set(["VP8X", "VP8 ", "VP8L", "ALPH", "ANIM", "ANMF", "ICCP"]);
const WEBP_FLAGS = { at: 20, exif: 0x08, xmp: 0x04 };

export function* webpParts(bytes: Buffer): Generator<Buffer | undefined> {
  const end = Math.min(bytes.length, 8 + bytes.readUInt32LE(4));
  let [length, hasExif] = [12, false];
  yield bytes.subarray(0, length);
  for (let at = length; at + 8 <= end;) {
    const type = bytes.toString("latin1", at, at + 4);
    const size = bytes.readUInt32LE(at + 4);
    const chunk = bytes.subarray(at, at + 8 + size + (size % 2));
    at += chunk.length;
    const exif = type === "EXIF" ? onlyOrientation(chunk.subarray(8)) : undefined;
    const part = WEBP_DRAWING_CHUNKS.has(type)
      ? chunk
      : exif && Buffer.from([...Buffer.from(type), exif.length, 0, 0, 0, ...exif]);
    hasExif ||= exif !== undefined;
    length += part?.length ?? 0;
    yield part;
  }
  // The header, which stays where it was, says how long the file is and what it holds.
  bytes.writeUInt32LE(length - 8, 4);
  if (bytes.toString("latin1", 12, 16) !== "VP8X") return;
  const flags = (bytes[WEBP_FLAGS.at] ?? 0) & ~WEBP_FLAGS.exif & ~WEBP_FLAGS.xmp;
  bytes[WEBP_FLAGS.at] = flags | (hasExif ? WEBP_FLAGS.exif : 0);
}
