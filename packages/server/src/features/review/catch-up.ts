import { sql } from "kysely";
import { type Database, rowsOf } from "../../database/connect";
import { evaluate, forgetExtents, NODES_PER_EVALUATION } from "./evaluate";
import { ofMember } from "./fragments";
import { asReviewer, type Reviewer } from "./reviewer";

export interface Tally {
  revision: number;
  total: number;
}

interface NewStep {
  node_id: string;
  revision: number;
  step: number;
  op: string;
}

/** Evaluates the nodes that have changed since the member's pages were last worked out. */
export async function takeInNews(reviewer: Reviewer): Promise<void> {
  const { db, wikiId, doneRevision, revision } = reviewer;
  if (doneRevision === revision) return;
  const seen = new Set<string>();
  let isReshaped = false;
  let last: Pick<NewStep, "revision" | "step"> | undefined = {
    revision: doneRevision + 1,
    step: -1,
  };
  while (last) {
    const steps: NewStep[] = await rowsOf(
      db,
      sql<NewStep>`
      select node_id, revision, step, op from node_versions
      where wiki_id = ${wikiId} and (revision, step) > (${last.revision}, ${last.step}) and revision <= ${revision}
      order by revision, step limit ${sql.lit(NODES_PER_EVALUATION)}`,
    );
    await evaluate(
      reviewer,
      steps.map(({ node_id }) => node_id).filter((id) => !seen.has(id) && seen.add(id)),
    );
    isReshaped ||= steps.some(({ op }) => op !== "rewrite" && op !== "rename");
    last = steps[NODES_PER_EVALUATION - 1];
  }
  // Any edit may add or remove a link to a deleted page.
  await forgetExtents(reviewer, isReshaped ? ["deleted", "added"] : ["deleted"]);
}

export async function saveTally(reviewer: Reviewer): Promise<Tally> {
  const { db, revision } = reviewer;
  const [row] = await rowsOf(
    db,
    sql<{ review_total: number }>`
    update memberships set review_revision = ${revision}, review_total = (select count(*) from (
      select from review_pages where ${ofMember(reviewer)} and rank is not null order by rank offset 0) listed)
    where ${ofMember(reviewer)} returning review_total`,
  );
  return { revision, total: row?.review_total ?? 0 };
}

const running = new Map<string, Promise<Tally>>();

/** Brings a member's pages up to this revision at least. Callers who ask meanwhile share the work. */
export async function catchUp(
  db: Database,
  wikiId: string,
  userId: string,
  revision: number,
): Promise<Tally> {
  const key = `${wikiId} ${userId}`;
  const earlier = await running.get(key);
  if (earlier && earlier.revision >= revision) return earlier;
  const work =
    running.get(key) ??
    asReviewer(db, wikiId, userId, async (reviewer) => {
      await takeInNews(reviewer);
      return saveTally(reviewer);
    }).finally(() => running.delete(key));
  running.set(key, work);
  return work;
}
