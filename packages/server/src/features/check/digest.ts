import { foldText } from "@aiwiki/protocol/text";
import { toBatches } from "../../support/workers/batches";
import { defineJob } from "../../support/workers/jobs";
import { sketchAll } from "./sketch";
import type { PackedSurvey, SurveyedNode } from "./survey";
import { findTextLinks } from "./text-links";

export type NodeRow = Omit<SurveyedNode, "titleKey"> & { body_md: string };

const COPY_MARK = /^copy of | (?:\(\d\)|\(copy\)|- copy|copy \d)$/;

/** Blind to case, accents, punctuation, a copy's mark and, in a phrase, plurals. */
export function looseKey(title: string): string {
  const key = foldText(title)
    .replace(COPY_MARK, "")
    .replace(/[^\p{L}\p{M}\p{N}+#]+/gu, " ")
    .trim();
  return key.includes(" ") ? key.replace(/(?<=[a-z]{3})s\b/g, "") : key || title;
}

function digest(rows: NodeRow[]): PackedSurvey {
  const nodes = rows.map(({ id, parent_id, title, version, bytes, day }) => ({
    id,
    parent_id,
    title,
    version,
    bytes,
    day,
    titleKey: looseKey(title),
  }));
  const links = rows.flatMap(({ id, body_md }) =>
    findTextLinks(body_md).map((link) => ({ ...link, source_id: id, node: null })),
  );
  return {
    nodes: toBatches(nodes),
    links: toBatches(links),
    sketches: sketchAll(rows.map(({ body_md }) => body_md)),
  };
}

/** Reduces nodes to what a check keeps of them. */
export const digestJob = defineJob(
  "digest nodes for a check",
  digest,
  (rows) => rows.reduce((sum, { title, body_md }) => sum + title.length + body_md.length, 0),
  { isForReader: true },
);
