import { sql } from "kysely";
import { type Database, rowsOf } from "../../../database/connect";
import { changeAt } from "../../../database/node-fragments";
import { createBreather } from "../../../support/breather";
import { readTexts } from "../../tree/versions/read-texts";
import type { PastStep } from "./facts";
import { phrasesJob, type TextPair } from "./phrases";
import type { Verdict } from "./verdict";

// Undoing only one end of a move of text would lose that text, or leave it twice.

const STEPS_PER_READ = 100;

interface Reading {
  db: Database;
  wikiId: string;
}

/** Each step with the phrases that it wrote into its node, if some are `sought`, or else with all that it took out. */
async function* phrasesOf(
  { db, wikiId }: Reading,
  all: readonly PastStep[],
  sought?: ReadonlySet<string>,
): AsyncGenerator<[PastStep, string[]]> {
  const steps = all.filter(
    ({ op }) => op === "rewrite" || op === "restore" || op === (sought ? "create" : "delete"),
  );
  for (let start = 0; start < steps.length; start += STEPS_PER_READ) {
    const batch = steps.slice(start, start + STEPS_PER_READ);
    const wanted = batch.flatMap(({ node_id: id, version }) => [
      { id, version },
      { id, version: version + 1 },
    ]);
    const texts = await readTexts(db, wikiId, wanted);
    const pairs = batch.map((step, index): TextPair => {
      const before = (step.snapshot_deleted_with === null && texts[index * 2]?.body_md) || "";
      const after = (step.op !== "delete" && texts[index * 2 + 1]?.body_md) || "";
      return sought ? [after, before] : [before, after];
    });
    const phrases = await phrasesJob(pairs, sought);
    for (const [index, step] of batch.entries()) yield [step, phrases[index] ?? []];
  }
}

/** The revisions of those `takers` that wrote what one of the `givers` took out of another node. */
async function findTakers(
  reading: Reading,
  givers: readonly PastStep[],
  takers: readonly PastStep[],
): Promise<number[]> {
  if (takers.length === 0) return [];
  /** Null for a phrase that left several nodes. */
  const giverOf = new Map<string, string | null>();
  for await (const [{ node_id }, phrases] of phrasesOf(reading, givers)) {
    for (const phrase of phrases)
      giverOf.set(phrase, giverOf.has(phrase) && giverOf.get(phrase) !== node_id ? null : node_id);
  }
  const revisions: number[] = [];
  if (giverOf.size === 0) return revisions;
  for await (const [step, phrases] of phrasesOf(reading, takers, new Set(giverOf.keys()))) {
    if (phrases.some((phrase) => giverOf.get(phrase) !== step.node_id))
      revisions.push(step.revision);
  }
  return revisions;
}

/** Whether a later change of several steps removed lines from the node, and so may have moved them on. */
async function mayHaveMovedOn(
  { db, wikiId }: Reading,
  { node_id, version }: PastStep,
  until: number,
): Promise<boolean> {
  const found = await rowsOf(
    db,
    sql`select from (select * from node_versions
        where wiki_id = ${wikiId} and node_id = ${node_id} and version > ${version} and version < ${until}
        order by version offset 0) v, ${changeAt(wikiId, "v.revision")} c
      where v.removed_lines > 0 and c.version_count > 1 and not c.is_undo limit 1`,
  );
  return found.length > 0;
}

function carriesText({ part_of, op }: PastStep): boolean {
  return (part_of === "merge" || part_of === "split") && op !== "move";
}

/** The revisions of the changes that must stay whole, since they share text with a step that stays. */
export async function findTornChanges(
  db: Database,
  wikiId: string,
  verdicts: readonly Verdict[],
): Promise<number[]> {
  if (verdicts.every(({ buried }) => buried.length === 0)) return [];
  const reading = { db, wikiId };
  const breathe = createBreather();
  const [taken, staying]: [PastStep[], PastStep[]] = [[], []];
  const changes = new Map<number, Record<"taken" | "staying", PastStep[]>>();
  for (const { steps, version, presentVersion, buried, merge } of verdicts) {
    for (const step of [...buried, ...steps.filter((each) => each.version >= version)]) {
      const body = step.version >= version ? undefined : merge?.bodies[step.version];
      const stays =
        (step.version < version && !merge) ||
        body === "stays" ||
        (body === "is gone" && (await mayHaveMovedOn(reading, step, presentVersion)));
      (stays ? staying : taken).push(step);
      const change = changes.get(step.revision) ?? { taken: [], staying: [] };
      changes.set(step.revision, change);
      change[stays ? "staying" : "taken"].push(step);
    }
    await breathe();
  }
  // Text is lost also where it was moved in two changes. Text that would stand twice holds up only its own.
  const torn = await findTakers(reading, staying, taken);
  for (const [revision, change] of changes) {
    const isHalved = change.taken.some(carriesText) && change.staying.some(carriesText);
    if (isHalved || (await findTakers(reading, change.taken, change.staying)).length > 0)
      torn.push(revision);
  }
  return torn;
}
