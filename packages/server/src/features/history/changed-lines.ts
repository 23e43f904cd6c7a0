import { lineSpans, linesOf } from "@aiwiki/protocol/diff/lines";
import type { ChangedLines } from "@aiwiki/protocol/history";
import { defineJob } from "../../support/workers/jobs";

function changedLines(before: string, after: string): ChangedLines[] {
  const [old, now] = [linesOf(before), linesOf(after)];
  return lineSpans(old, now).map(({ from, to }) => ({
    line: to[0] + 1,
    removed: old.slice(...from),
    added: now.slice(...to),
  }));
}

export const changedLinesJob = defineJob(
  "list changed lines",
  changedLines,
  (before, after) => Math.min(before.length, after.length) * 2,
  { isForReader: true },
);
