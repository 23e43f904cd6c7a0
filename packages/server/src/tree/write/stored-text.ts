import { findNodeLinks } from "@aiwiki/protocol/markdown/node-links";
import { sql } from "kysely";
import { createBreather } from "../../breather";
import { type Database, rowsOf } from "../../database/connect";
import { linkedUuids } from "./body";
import type { NodeText, Step } from "./step";

/** A step that takes its text from what is stored: the snapshot of a version, or the node's own. */
export interface StepFromStore {
  step: Step;
  textFrom: number | "current" | null;
}

// At the body limit, 20 MB.
const TEXTS_PER_READ = 200;

/** Fills in the steps' texts a few at a time, so that a change of any size needs little memory. */
export async function* withStoredText(
  db: Database,
  wanted: readonly StepFromStore[],
): AsyncGenerator<Step> {
  const breathe = createBreather();
  for (let start = 0; start < wanted.length; start += TEXTS_PER_READ) {
    const batch = wanted.slice(start, start + TEXTS_PER_READ);
    const reading = batch.filter(({ textFrom }) => textFrom !== null);
    const versions = reading.map(({ textFrom }) => (textFrom === "current" ? null : textFrom));
    const rows =
      reading.length === 0
        ? []
        : await rowsOf(
            db,
            sql<NodeText & { id: string }>`
      select asked.id, found.*
      from unnest(${reading.map(({ step }) => step.id)}::uuid[], ${versions}::int[]) as asked (id, version), lateral (
        select title, body_md from nodes where id = asked.id and asked.version is null
        union all
        select snapshot_title, snapshot_body from node_versions where node_id = asked.id and version = asked.version
        offset 0) found`,
          );
    const texts = new Map(rows.map(({ id, ...text }) => [id, text]));
    for (const { step, textFrom } of batch) {
      const text = texts.get(step.id);
      const isSnapshot = text !== undefined && textFrom !== "current";
      const links = isSnapshot
        ? linkedUuids(findNodeLinks(text.body_md).map(({ target }) => target))
        : undefined;
      yield { ...step, text, links };
      await breathe();
    }
  }
}
