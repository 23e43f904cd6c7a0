import { foldText } from "@aiwiki/protocol/text";
import { toBatches } from "../../support/workers/batches";
import { defineJob } from "../../support/workers/jobs";
import { sketchAll } from "./sketch";
import type { PackedSurvey, SourcedLink, SurveyedNode } from "./survey";
import { findTextLinks } from "./text-links";

/** Parts the fields of a batch, which is one text so that the main thread only passes it on. */
export const SEPARATOR = "\u001F";
const FIELDS = 7;

const COPY_MARK = /^copy of | (?:\(\d\)|\(copy\)|- copy|copy \d)$/;

/** Blind to case, accents, punctuation, a copy's mark and, in a phrase, plurals. */
export function looseKey(title: string): string {
  const key = foldText(title)
    .replace(COPY_MARK, "")
    .replace(/[^\p{L}\p{M}\p{N}+#]+/gu, " ")
    .trim();
  return key.includes(" ") ? key.replace(/(?<=[a-z]{3})s\b/g, "") : key || title;
}

function digest(batch: string): PackedSurvey {
  const fields = batch.split(SEPARATOR);
  const nodes: SurveyedNode[] = [];
  const links: SourcedLink[] = [];
  const bodies: string[] = [];
  for (let at = 0; at + FIELDS <= fields.length; at += FIELDS) {
    const [id = "", parentId, title = "", version, day, bytes, body = ""] = fields.slice(
      at,
      at + FIELDS,
    );
    nodes.push({
      id,
      parent_id: parentId || null,
      title,
      titleKey: looseKey(title),
      version: Number(version),
      day: Number(day),
      bytes: Number(bytes),
    });
    for (const link of findTextLinks(body)) links.push({ ...link, source_id: id, node: null });
    bodies.push(body);
  }
  return { nodes: toBatches(nodes), links: toBatches(links), sketches: sketchAll(bodies) };
}

/** Reduces a batch of nodes to what a check keeps of them. */
export const digestJob = defineJob("digest nodes for a check", digest, (batch) => batch.length, {
  isForReader: true,
});
