// What a model retypes differently from how it is stored.
const LOOK_ALIKES =
  /(?<spaces>[^\S\n]+)|(?<single>[‘’‚‛′ʼ])|(?<double>[“”„‟″«»])|(?<dash>[‐-―−])|\P{M}\p{M}{1,8}|[\u1100-\u1112][\u1161-\u11c2]{1,2}/gu;

export type Stretch = [start: number, end: number];

interface Plain {
  text: string;
  /** For each offset in it, the source's. There is none for the inside of what stood for one thing. */
  offsets: (number | undefined)[];
}

function plainFormOf({ 0: found, groups = {}, index, input }: RegExpExecArray): string {
  if (groups["spaces"]) return input[index + found.length] === "\n" ? "" : " ";
  if (groups["single"]) return "'";
  if (groups["double"]) return '"';
  return groups["dash"] ? "-" : found.normalize("NFC");
}

function toPlain(source: string): Plain {
  const plain: Plain = { text: "", offsets: [] };
  let done = 0;
  function copyUpTo(end: number): void {
    const start = plain.text.length;
    plain.text += source.slice(done, end);
    for (let step = 0; step <= end - done; step += 1) plain.offsets[start + step] ??= done + step;
  }
  for (const match of source.matchAll(LOOK_ALIKES)) {
    copyUpTo(match.index);
    plain.text += plainFormOf(match);
    done = match.index + match[0].length;
  }
  copyUpTo(source.length);
  return plain;
}

/** Where `find` stands in a text: everywhere, or else twice at most, overlapping or not. */
export function exactMatches(text: string, find: string, wantsAll: boolean): Stretch[] {
  const found: Stretch[] = [];
  const most = wantsAll ? Infinity : 2;
  let at = text.indexOf(find);
  while (at !== -1 && found.length < most) {
    found.push([at, at + find.length]);
    at = text.indexOf(find, at + (wantsAll ? find.length : 1));
  }
  return found;
}

/** The same, blind to the kind and number of spaces, to the kind of quote or dash, and to how an accent is encoded. */
export function looseMatches(text: string, find: string, wantsAll: boolean): Stretch[] {
  if (find.trim() === "") return [];
  const { text: plain, offsets } = toPlain(text);
  return exactMatches(plain, toPlain(find).text, wantsAll).flatMap((stretch): Stretch[] => {
    const [start, end] = stretch.map((offset) => offsets[offset]);
    return start === undefined || end === undefined ? [] : [[start, end]];
  });
}
