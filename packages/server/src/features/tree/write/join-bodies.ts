import { WikiError } from "@aiwiki/protocol/errors";
import { splitFrontMatter } from "@aiwiki/protocol/markdown/front-matter";
import { blockParser } from "@aiwiki/protocol/markdown/parser";
import { defineJob } from "../../../support/workers/jobs";
import { appendText, closesComment, withFenceClosed } from "./append-text";
import { requireBodyFits } from "./body";

const FOOTNOTE = /^\[(\^[^\]\s]+)\]:(.*)/gm;

/** What each link label and footnote stands for. */
function definitionsIn(body: string): Map<string, string> {
  const env: Parameters<typeof blockParser.parse>[1] = {};
  if (body.includes("]:")) blockParser.parse(body, env);
  const defined = new Map(
    Object.entries(env.references ?? {}).map(([label, { href }]) => [label, href]),
  );
  for (const [, label = "", note = ""] of body.matchAll(FOOTNOTE)) defined.set(label, note.trim());
  return defined;
}

/** Front matter counts only where it opens a body, so the joining one's fields go there. */
function appendBody(kept: string, joining: string): string {
  const [own, joins] = [splitFrontMatter(kept), splitFrontMatter(joining)];
  if (!joins?.hasFields) return appendText(kept, joining);
  const { yaml, body } = own?.hasFields ? own : { yaml: "", body: `\n${kept}` };
  return `---\n${yaml}${joins.yaml}---\n${appendText(body, joins.body)}`;
}

/** Text that the kept body holds already is not added again. */
function joinBodies(kept: string, joining: string): string {
  if (`\n${kept}\n`.includes(`\n${joining.trim()}\n`) || joining.trim() === "") return kept;
  const defined = definitionsIn(kept);
  for (const [label, href] of definitionsIn(joining)) {
    if ((defined.get(label) ?? href) === href) continue;
    throw new WikiError(
      "invalid_input",
      `The two bodies define [${label.toLowerCase()}] differently. Rename it in one of them, then merge.`,
    );
  }
  if (closesComment(kept, joining)) {
    throw new WikiError(
      "invalid_input",
      "The kept body leaves a comment open, which would hide the joining text. Close it with -->, then merge.",
    );
  }
  const joined = kept === "" ? joining : appendBody(withFenceClosed(kept), joining);
  requireBodyFits(joined, "Shorten or split one of the two first, or move it under the other.");
  return joined;
}

export const joinJob = defineJob(
  "join two bodies",
  joinBodies,
  (kept, joining) => kept.length + joining.length,
);
