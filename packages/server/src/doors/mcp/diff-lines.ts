import { commonStart } from "@aiwiki/protocol/diff/changed-spans";
import type { ChangedLines, TextDiff, Version } from "@aiwiki/protocol/history";
import { pieceEnd } from "./reply-size";

const WORDS_AROUND = 12;

/** ` +3 -1`, or nothing where no line changed. */
export function lineCounts({
  added_lines,
  removed_lines,
}: Pick<Version, "added_lines" | "removed_lines">): string {
  return added_lines || removed_lines ? ` +${added_lines} -${removed_lines}` : "";
}

/** A paragraph is one line, so the far parts that an edit left alone become "…". */
function aroundEdit(before: string, after: string): string[] {
  const [old, now] = [before.split(" "), after.split(" ")];
  const sameStart = commonStart(old, now);
  const sameEnd = commonStart(old.slice(sameStart).reverse(), now.slice(sameStart).reverse());
  const head = Math.max(sameStart - WORDS_AROUND, 0);
  const tail = Math.max(sameEnd - WORDS_AROUND, 0);
  const middle = (words: string[]): string =>
    `${head > 0 ? "…" : ""}${words.slice(head, words.length - tail).join(" ")}${tail > 0 ? "…" : ""}`;
  return [`-${middle(old)}`, `+${middle(now)}`];
}

function hunkLines({ line, removed, added }: ChangedLines): string[] {
  const lines =
    removed.length === 1 && added.length === 1
      ? aroundEdit(removed.join(), added.join())
      : [...removed.map((text) => `-${text}`), ...added.map((text) => `+${text}`)];
  return line === 1 ? lines : [`@@ line ${line}`, ...lines];
}

export function diffText({ old_title, hunks }: TextDiff): string {
  const renamed = old_title === null ? [] : [`Was titled: ${old_title}`];
  return [...renamed, ...hunks.flatMap(hunkLines)].join("\n");
}

/** An entry's heading, with as much of its diff as fits and a count of the rest. */
export function withDiff(heading: string, diff: TextDiff | undefined, room: number): string {
  const text = diff ? diffText(diff) : "";
  if (text === "") return heading;
  const end = pieceEnd(text, 0, Math.floor(room));
  if (end === text.length) return `${heading}\n${text}`;
  return `${heading}\n${text.slice(0, end).trimEnd()}\n… lines cut: ${text.slice(end).split("\n").length}`;
}
