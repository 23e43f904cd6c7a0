import { mergeTexts } from "@aiwiki/protocol/diff/merge";
import { LIMITS } from "@aiwiki/protocol/limits";
import { fitsInBytes } from "@aiwiki/protocol/text";
import type { Database } from "../../../database/connect";
import { defineJob } from "../../../support/workers/jobs";
import { type NodeText, readVersionTexts } from "../../tree/versions/read-texts";
import type { Merge, Verdict } from "./verdict";

/** The steps that led from one version to a later one. */
type Stretch = [from: number, to: number];

const mergeJob = defineJob("merge texts", mergeTexts, (...texts) => texts.join("").length / 3);

function stretchesOf({ buried }: Verdict): Stretch[] {
  const stretches: Stretch[] = [];
  for (const { version, op } of buried) {
    const last = stretches.at(-1);
    if (last?.[1] === version) last[1] += 1;
    else if (op !== "move") stretches.push([version, version + 1]);
  }
  return stretches;
}

/** Each part of `text` without the edit from `before` to `after`, or null where that is not plain. */
async function withoutEdit(
  text: NodeText,
  before: NodeText,
  after: NodeText,
): Promise<Record<keyof NodeText, string | null>> {
  const body = await mergeJob(after.body_md, before.body_md, text.body_md);
  const fits =
    body !== null && (body.length <= text.body_md.length || fitsInBytes(body, LIMITS.bodyBytes));
  return { title: mergeTexts(after.title, before.title, text.title), body_md: fits ? body : null };
}

/**
 * Takes the buried steps out of a node's text, latest first, and keeps what others wrote. Steps that
 * follow each other go together, and are halved where that fails, until those in conflict stand alone.
 */
export async function mergeBack(
  db: Database,
  wikiId: string,
  verdict: Verdict,
): Promise<Merge & { text: NodeText; present: NodeText }> {
  const read = (stretch: Stretch): Promise<[NodeText, NodeText]> =>
    readVersionTexts(db, wikiId, verdict.node.id, ...stretch);
  const [start, present] = await read([verdict.version, verdict.presentVersion]);
  const waiting = stretchesOf(verdict);
  const conflicts: number[] = [];
  const bodies: Merge["bodies"] = {};
  let text = start;
  for (let stretch = waiting.pop(); stretch; stretch = waiting.pop()) {
    const [from, to] = stretch;
    const [before, after] = await read(stretch);
    const { title, body_md } = await withoutEdit(text, before, after);
    const isWhole = title !== null && body_md !== null;
    if (!isWhole && to - from > 1) {
      const middle = (from + to) >> 1;
      waiting.push([from, middle], [middle, to]);
      continue;
    }
    if (!isWhole) conflicts.unshift(from);
    if (body_md === null) bodies[from] = "stays";
    if (body_md === text.body_md && before.body_md !== after.body_md)
      for (let version = from; version < to; version += 1) bodies[version] = "is gone";
    text = { title: title ?? text.title, body_md: body_md ?? text.body_md };
  }
  return {
    text,
    present,
    conflicts,
    bodies,
    changesText: text.title !== start.title || text.body_md !== start.body_md,
  };
}
