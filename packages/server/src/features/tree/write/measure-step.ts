import { commonStart } from "@aiwiki/protocol/diff/changed-spans";
import { countIn, lineSpans, linesOf } from "@aiwiki/protocol/diff/lines";
import { defineJob } from "../../../support/workers/jobs";
import { findCredentials } from "../../credentials/find-credentials";
import type { Step } from "./step";

export interface LineCounts {
  added_lines: number;
  removed_lines: number;
}

export interface StepMeasure extends LineCounts {
  /** The kinds of the credentials that it wrote. */
  credentials: string[];
}

function measureEdit(before: string[], after: string[], title: string): StepMeasure {
  const spans = lineSpans(before, after);
  const older = before.join("\n");
  const written = findCredentials([title, ...after].join("\n"));
  return {
    added_lines: countIn(spans, "to"),
    removed_lines: countIn(spans, "from"),
    credentials: written.filter(({ text }) => !older.includes(text)).map(({ kind }) => kind),
  };
}

const measureJob = defineJob(
  "measure an edit",
  measureEdit,
  (before, after) => Math.min(before.length, after.length) * 20 + after.join("").length / 4,
);

/** Looks only at the stretch of the body from its first changed line to its last. */
export function measureStep({ op, text, bodyBefore, isRetitled }: Step): Promise<StepMeasure> {
  const writesBody = op === "create" || bodyBefore !== undefined;
  const before = linesOf(bodyBefore ?? "");
  const after = linesOf((writesBody && text?.body_md) || "");
  const start = commonStart(before, after);
  while (Math.min(before.length, after.length) > start && before.at(-1) === after.at(-1)) {
    before.pop();
    after.pop();
  }
  const title = ((op === "create" || isRetitled) && text?.title) || "";
  return measureJob(before.slice(start), after.slice(start), title);
}
