import { hunkLines, hunkText, surroundingsOf } from "@aiwiki/protocol/diff/hunks";
import { linesOf } from "@aiwiki/protocol/diff/lines";
import type { Authorship, Hunk, ReviewKind } from "@aiwiki/protocol/review";
import type { NodeText } from "../tree/versions/read-texts";
import { closesComment } from "../tree/write/append-text";
import { isAddition } from "./hiding";
import { knownText } from "./ledger";
import type { Trail } from "./trail";

/** With the versions of the first and the latest step behind it. */
export type BareHunk = Omit<Hunk, keyof Authorship | "first"> & { origin: number; by: number };

const ALONE = { line: 0, above: "", below: "", has_own_edits: false };

/** The start of a comment and its end make sense, and go back, only together. */
function joinedAround(opening: BareHunk, closing: BareHunk, lines: readonly string[]): BareHunk {
  const between = hunkText(
    lines.slice(opening.line + hunkLines(opening.after).length, closing.line),
  );
  return {
    ...opening,
    before: opening.before + between + closing.before,
    after: opening.after + between + closing.after,
    below: closing.below,
    by: Math.max(opening.by, closing.by),
  };
}

function withHidingMarked(hunks: readonly BareHunk[], lines: readonly string[]): BareHunk[] {
  const additions = hunks.filter(({ effect }) => effect === "adds");
  const suspects = additions.filter(({ after }) => /<!--|-->|\]:/.test(after));
  for (const hunk of suspects.length > 0 ? suspects : additions) hunk.effect = "hides";
  const marked: BareHunk[] = [];
  for (const hunk of hunks) {
    const last = marked.at(-1);
    if (last?.effect === "hides" && closesComment(last.after, hunk.after))
      marked.splice(-1, 1, joinedAround(last, hunk, lines));
    else marked.push(hunk);
  }
  return marked;
}

function bodyHunks({ text, hidesText }: Trail, lines: readonly string[]): BareHunk[] {
  const plain = text.divergences.map((divergence): BareHunk => {
    const { line, count, known, origin, by, isTouchedUp = false } = divergence;
    return {
      field: "body",
      effect: isAddition(divergence) ? "adds" : "alters",
      before: hunkText(known),
      after: hunkText(lines.slice(line, line + count)),
      line,
      ...surroundingsOf(lines, line, line + count),
      has_own_edits: isTouchedUp,
      origin,
      by,
    };
  });
  const hunks = hidesText ? withHidingMarked(plain, lines) : plain;
  return hunks.sort((a, b) => Number(a.effect === "adds") - Number(b.effect === "adds"));
}

/** A page's net difference. A page that is new or gone is one hunk. */
export function hunksOf(kind: ReviewKind, trail: Trail, { title, body_md }: NodeText): BareHunk[] {
  const lines = linesOf(body_md);
  const step = trail.arrivedOrLeft ?? trail.checked;
  const whole = { ...ALONE, field: "body" as const, origin: step, by: step };
  if (kind === "added") return [{ ...whole, effect: "adds", before: "", after: hunkText(lines) }];
  if (kind === "deleted") {
    const known = trail.isKnown ? knownText(lines, trail.text.divergences).lines : lines;
    return [{ ...whole, effect: "alters", before: hunkText(known), after: "" }];
  }
  const hunks = bodyHunks(trail, lines);
  if (!trail.text.title) return hunks;
  const { known, by } = trail.text.title;
  return [
    {
      ...ALONE,
      field: "title",
      effect: "alters",
      before: hunkText([known]),
      after: hunkText([title]),
      origin: by,
      by,
    },
    ...hunks,
  ];
}
