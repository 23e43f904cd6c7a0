import { placesInTiff } from "./exif";

// Raw formats are each maker's own, but hold ordinary Exif and XMP, also in their previews. So these are sought.

const EXIF_STARTS = ["II*\0\b\0\0\0", "MM\0*\0\0\0\b"];
const MOST_FOUND = 16;

function offsetsOf(text: string, bytes: Buffer): number[] {
  const offsets: number[] = [];
  for (
    let at = bytes.indexOf(text);
    at !== -1 && offsets.length < MOST_FOUND;
    at = bytes.indexOf(text, at + 1)
  )
    offsets.push(at);
  return offsets;
}

/** With spaces, since a GIF's reader would take a zero for the end of the text. */
function blankXmp(bytes: Buffer): void {
  for (const start of offsetsOf("<x:xmpmeta", bytes)) {
    const end = bytes.indexOf("</x:xmpmeta>", start);
    if (end !== -1) bytes.fill(" ", start, bytes.indexOf(">", end) + 1);
  }
}

/** Canon keeps the coordinates in a box of their own. */
function canonPlaces(bytes: Buffer): Buffer[] {
  return offsetsOf(`CMT4${EXIF_STARTS[0]}`, bytes).map((at) =>
    bytes.subarray(at + 12, at - 4 + bytes.readUInt32BE(at - 4)),
  );
}

export function placesInOtherPicture(bytes: Buffer): Buffer[] {
  blankXmp(bytes);
  const starts = new Set(EXIF_STARTS.flatMap((start) => offsetsOf(start, bytes)));
  if (/^(?:II|MM)/.test(bytes.toString("latin1", 0, 2))) starts.add(0);
  return [
    ...[...starts].flatMap((start) => placesInTiff(bytes.subarray(start))),
    ...canonPlaces(bytes),
  ];
}
