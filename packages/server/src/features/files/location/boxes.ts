// HEIC, AVIF, MP4 and QuickTime files are nested boxes that point at each other by position. So
// nothing can be cut out of one, and what must go is overwritten.

interface Box {
  type: string;
  whole: Buffer;
  content: Buffer;
}

const MOST_BOXES = 10_000;
const MOST_TRACKS = 32;
const NOTHING = Buffer.alloc(0);

function boxesIn(bytes: Buffer): Box[] {
  const boxes: Box[] = [];
  for (let at = 0; at + 8 <= bytes.length && boxes.length < MOST_BOXES;) {
    const stated = bytes.readUInt32BE(at);
    const isLong = stated === 1 && at + 16 <= bytes.length;
    const size = isLong ? Number(bytes.readBigUInt64BE(at + 8)) : stated || bytes.length - at;
    if (size < 8 || at + size > bytes.length) break;
    const whole = bytes.subarray(at, (at += size));
    boxes.push({
      type: whole.toString("latin1", 4, 8),
      whole,
      content: whole.subarray(isLong ? 16 : 8),
    });
  }
  return boxes;
}

function contentOf(boxes: readonly Box[], type: string): Buffer {
  return boxes.find((box) => box.type === type)?.content ?? NOTHING;
}

/** Turns them into padding, which every reader skips. */
function free(boxes: readonly Box[], types: readonly string[]): Buffer[] {
  const freed = boxes.filter(({ type }) => types.includes(type));
  for (const { whole } of freed) whole.write("free", 4);
  return freed.map(({ content }) => content);
}

/** The ids of the items that are Exif or XMP. */
function describingItems(list: Buffer): Set<number> {
  const entries = boxesIn(list.subarray(list[0] === 0 ? 6 : 8));
  return new Set(
    entries.flatMap(({ content }) => {
      const idBytes = content[0] === 3 ? 4 : 2;
      const type = content.toString("latin1", 6 + idBytes, 10 + idBytes);
      return type === "Exif" || type === "mime" ? content.readUIntBE(4, idBytes) : [];
    }),
  );
}

/** Reads the box `iloc`, which says where each item lies: in the file, or in the box `idat`. */
function extentsOf(ids: ReadonlySet<number>, index: readonly Box[], file: Buffer): Buffer[] {
  const table = contentOf(index, "iloc");
  let at = 4;
  function next(length: number): number {
    at += length;
    if (length === 8) return Number(table.readBigUInt64BE(at - length));
    return length === 0 ? 0 : table.readUIntBE(at - length, length);
  }
  const [version = 0] = table;
  const [sizes, idBytes] = [next(2), version < 2 ? 2 : 4];
  const extents: Buffer[] = [];
  let steps = 0;
  for (let items = next(idBytes); items > 0; items -= 1) {
    const id = next(idBytes);
    const isInIndex = version > 0 && next(2) % 16 === 1;
    const [, base, count] = [next(2), next((sizes >> 4) % 16), next(2)];
    if ((steps += 1 + count) > 2 * MOST_BOXES) throw new RangeError("Too many items");
    const source = isInIndex && ids.has(id) ? contentOf(index, "idat") : file;
    for (let left = count; left > 0; left -= 1) {
      if (version > 0) next(sizes % 16);
      const [start, length] = [base + next(sizes >> 12), next((sizes >> 8) % 16)];
      if (ids.has(id)) extents.push(source.subarray(start, start + length));
    }
  }
  return extents;
}

/** These formats keep the orientation outside their Exif. */
export function placesInHeif(file: Buffer): Buffer[] {
  const top = boxesIn(file);
  const index = boxesIn(contentOf(top, "meta").subarray(4));
  const ids = describingItems(contentOf(index, "iinf"));
  // A phone's own additions, such as the video of a moving photo.
  const additions = free(top, ["mpvd", "sefd"]);
  return ids.size === 0 ? additions : [...additions, ...extentsOf(ids, index, file)];
}

export function placesInVideo(file: Buffer): Buffer[] {
  const top = boxesIn(file);
  const movie = boxesIn(contentOf(top, "moov"));
  const tracks = movie.filter(({ type }) => type === "trak").slice(0, MOST_TRACKS);
  const inTracks = tracks.flatMap(({ content }) => boxesIn(content));
  return [...free(top, ["meta", "uuid"]), ...free([...movie, ...inTracks], ["meta", "udta"])];
}

/** A `brob` is one of the other two, compressed. */
export function placesInJpegXl(file: Buffer): Buffer[] {
  return free(boxesIn(file), ["Exif", "xml ", "brob"]);
}
