import { exactMatches, type Stretch } from "./stretches";

// What a model retypes differently from how it is stored. Indentation has a meaning, so it stays exact.
const LOOK_ALIKES =
  /(?<=\S)(?<spaces>[^\S\n]+)|(?<single>[‘’‚‛′ʼ])|(?<double>[“”„‟″«»])|(?<dash>[‐-―−])|\P{M}\p{M}{1,8}|[\u1100-\u1112][\u1161-\u11c2]{1,2}/gu;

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

/** As `exactMatches`, but blind to the kind and number of spaces, to the kind of quote or dash, and to how an accent is encoded. */
export function looseMatches(text: string, find: string): Stretch[] {
  if (find.trim() === "") return [];
  const { text: plain, offsets } = toPlain(text);
  return exactMatches(plain, toPlain(find).text, false).flatMap((stretch): Stretch[] => {
    const [start, end] = stretch.map((offset) => offsets[offset]);
    return start === undefined || end === undefined ? [] : [[start, end]];
  });
}
