// Exif is laid out as a TIFF file is: directories of 12-byte entries, in either byte order.

const ORIENTATION = 0x0112;
const GPS_DIRECTORY = 0x8825;
/** XMP, IPTC and Photoshop's own records, each of which may name a place. */
const DESCRIPTIONS = new Set([0x02bc, 0x83bb, 0x8649]);
/** By an entry's type. */
const VALUE_BYTES = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4];
const ENTRY_BYTES = 12;
const PREFIX = Buffer.from("Exif\0\0");

interface Entry {
  tag: number;
  whole: Buffer;
  value: Buffer;
}

export function isTiff(bytes: Buffer): boolean {
  return ["II*\0", "MM\0*"].includes(bytes.toString("latin1", 0, 4));
}

/** 0 where the number is cut off. */
function numberIn(tiff: Buffer, part: Buffer, at: number, length: number): number {
  if (at + length > part.length) return 0;
  return tiff[0] === 0x49 ? part.readUIntLE(at, length) : part.readUIntBE(at, length);
}

function entriesAt(tiff: Buffer, start = numberIn(tiff, tiff, 4, 4)): Entry[] {
  const count = start < 8 ? 0 : numberIn(tiff, tiff, start, 2);
  return Array.from({ length: count }, (_, index) => {
    const whole = tiff.subarray(start + 2 + index * ENTRY_BYTES).subarray(0, ENTRY_BYTES);
    const length = (VALUE_BYTES[numberIn(tiff, whole, 2, 2)] ?? 0) * numberIn(tiff, whole, 4, 4);
    const from = length <= 4 ? whole.subarray(8) : tiff.subarray(numberIn(tiff, whole, 8, 4));
    return { tag: numberIn(tiff, whole, 0, 2), whole, value: from.subarray(0, length) };
  });
}

/** Exif with nothing but the given one's orientation, and never longer than it. None for an upright picture. */
export function onlyOrientation(exif: Buffer): Buffer | undefined {
  const start = exif.subarray(0, PREFIX.length).equals(PREFIX) ? PREFIX.length : 0;
  const tiff = exif.subarray(start);
  const entry = isTiff(tiff) ? entriesAt(tiff).find(({ tag }) => tag === ORIENTATION) : undefined;
  const orientation = entry ? numberIn(tiff, entry.value, 0, 2) : 1;
  // A header, then one directory with one entry, whose value is the 20th byte.
  const least = Buffer.from("4d4d002a00000008000101120003000000010001000000000000", "hex");
  if (orientation < 2 || orientation > 8 || tiff.length < least.length) return undefined;
  least[19] = orientation;
  return Buffer.concat([exif.subarray(0, start), least]);
}

/** The parts of a TIFF file, or of a camera's raw one, that can say where it was taken. */
export function placesInTiff(tiff: Buffer): Buffer[] {
  const entries = entriesAt(tiff);
  const places = entries.filter(({ tag }) => DESCRIPTIONS.has(tag)).map(({ value }) => value);
  const gps = entries.find(({ tag }) => tag === GPS_DIRECTORY);
  const start = gps ? numberIn(tiff, gps.value, 0, 4) : 0;
  const fields = entriesAt(tiff, start).flatMap(({ whole, value }) => [whole, value]);
  return fields.length === 0 ? places : [...places, tiff.subarray(start, start + 2), ...fields];
}
