import { isMainThread } from "node:worker_threads";
import { sql } from "kysely";
import { rowsOf } from "../../database/connect";
import { createBreather } from "../../support/breather";
import { defineJob } from "../../support/workers/jobs";
import { wikiNotFound } from "../access/authenticate";
import { type NodeText, readTexts } from "../tree/versions/read-texts";
import { type StoredVersion, textBefore } from "../tree/versions/stored-version";
import { additionsHide } from "./hiding";
import { advance, type Ledger } from "./ledger";
import type { Reviewer } from "./reviewer";
import type { Trail } from "./trail";

// At the limit of a body, 10 MB.
const STEPS_PER_READ = 100;

interface Lagging {
  id: string;
  version: number;
  trail: Trail;
}

/** Steps of one node from its ledger's version on, oldest first, and the text after them. */
interface Piece {
  ledger: Ledger;
  steps: (StoredVersion & { is_own: boolean })[];
  end: NodeText;
  isLast: boolean;
}

function replayPiece({ ledger, steps, end, isLast }: Piece): Pick<Trail, "text" | "hidesText"> {
  const texts = [end];
  for (const step of steps.toReversed()) texts.unshift(textBefore(step, texts[0] ?? end));
  // Comparing lines that were shuffled is slow, so a piece may end early. The next read goes on from there.
  const until = performance.now() + (isMainThread ? 10 : 1000);
  let text = ledger;
  for (const [at, { is_own }] of steps.entries()) {
    if (at > 0 && performance.now() > until) return { text, hidesText: false };
    text = advance(text, texts[at] ?? end, texts[at + 1] ?? end, is_own);
  }
  return { text, hidesText: isLast && additionsHide(end.body_md, text.divergences) };
}

function sizeOf({ steps, end }: Piece): number {
  const stored = steps.map((step) => (step.snapshot_body ?? step.body_difference ?? "").length);
  // Comparing a text by line takes about a twentieth of the time that parsing it can.
  return Math.max(end.body_md.length, ...stored) * (2 + steps.length / 20);
}

const replayJob = defineJob("replay a page's edits", replayPiece, sizeOf, { isForReader: true });

async function replaySome(
  { db, wikiId, userId, giveWayIfLong }: Reviewer,
  wanted: { page: Lagging; to: number }[],
): Promise<void> {
  const ends = await readTexts(
    db,
    wikiId,
    wanted.map(({ page, to }) => ({ id: page.id, version: to })),
  );
  const ranges = wanted.map(({ page, to }) => ({
    id: page.id,
    low: page.trail.text.version,
    high: to,
  }));
  const rows = await rowsOf(
    db,
    sql<Piece["steps"][number] & { id: string }>`
    select asked.id, v.* from json_to_recordset(${JSON.stringify(ranges)}) as asked (id uuid, low int, high int), lateral (
      select snapshot_title, snapshot_body, body_difference, actor_id = ${userId} as is_own from node_versions
      where wiki_id = ${wikiId} and node_id = asked.id and version >= low and version < high order by version offset 0) v`,
  );
  const breathe = createBreather();
  for (const [index, { page, to }] of wanted.entries()) {
    giveWayIfLong();
    const end = ends[index];
    if (!end) throw wikiNotFound();
    const steps = rows.filter(({ id }) => id === page.id);
    Object.assign(
      page.trail,
      await replayJob({ ledger: page.trail.text, steps, end, isLast: to === page.version }),
    );
    await breathe();
  }
}

/** Brings each trail's text up to its page's version, reading a bounded number of versions at a time. */
export async function replayTexts(reviewer: Reviewer, pages: readonly Lagging[]): Promise<void> {
  for (;;) {
    const wanted = [];
    let room = STEPS_PER_READ;
    for (const page of pages) {
      const count = Math.min(page.version - page.trail.text.version, room);
      if (count > 0) wanted.push({ page, to: page.trail.text.version + count });
      room -= count;
    }
    if (wanted.length === 0) return;
    await replaySome(reviewer, wanted);
  }
}
