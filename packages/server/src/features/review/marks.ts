import { randomUUID } from "node:crypto";
import { WikiError } from "@aiwiki/protocol/errors";
import type { MarkRequest, ShownNode } from "@aiwiki/protocol/review";
import { type RawBuilder, sql } from "kysely";
import { type Database, requireRoom, rowsOf } from "../../database/connect";
import { childrenOf, nodeWithId } from "../../database/node-fragments";
import { type Access, permittedWikiId } from "../access/permissions";
import { nodeNotFound } from "../tree/refusals";
import { saveTally, takeInNews } from "./catch-up";
import { evaluate, forgetExtents, misfoldedUnder } from "./evaluate";
import { isAmong, ofMember, pageAt, versionAt } from "./fragments";
import { asReviewer, type Reviewer } from "./reviewer";

/** A query for rows of `review_pages`, each with the version that was `shown`. */
type Shown = RawBuilder<unknown>;

function neverShown(field: string): WikiError {
  return new WikiError(
    "invalid_input",
    `${field}: the wiki has not come that far. Give the one that was shown.`,
    { field },
  );
}

function shownUpTo(reviewer: Reviewer, revision: number, onlyAdditions: boolean): Shown {
  if (revision > reviewer.revision) throw neverShown("revision");
  return sql`
    select page.ctid, page.*, ${versionAt(reviewer.wikiId, "page.node_id", revision)} as shown from review_pages page
    where ${ofMember(reviewer)} and kind is not null
      and (not ${onlyAdditions} or (kind in ('extended', 'added') and rank is distinct from 0))`;
}

/** A page with all that was folded into it. What has been moved into it since was not shown there. */
async function shownPage(reviewer: Reviewer, { id, version, revision }: ShownNode): Promise<Shown> {
  const { db, wikiId } = reviewer;
  const [node] = await rowsOf(
    db,
    sql<{ id: string; revision: number | null }>`
    select id, (select revision from node_versions where wiki_id = ${wikiId} and node_id = n.id and version = ${version - 1})
    from ${nodeWithId(wikiId, id)} n`,
  );
  if (!node) throw nodeNotFound(id);
  if (node.revision === null) throw neverShown("version");
  if (revision !== undefined && revision > reviewer.revision) throw neverShown("revision");
  const until = revision ?? node.revision;
  return sql`
    select page.*, ${version}::int as shown from (select ${node.id}::uuid as id) top, ${pageAt(reviewer, "top.id")} page
    union all
    select page.*, ${versionAt(wikiId, "child.id", until)}
    from targets, ${childrenOf(wikiId, "targets.node_id")} child, ${pageAt(reviewer, "child.id")} page
    where targets.kind in ('added', 'deleted') and page.kind = targets.kind and page.rank is null
      and targets.shown > (targets.trail::json ->> 'arrivedOrLeft')::int
      and not exists (select from node_versions
        where wiki_id = ${wikiId} and node_id = child.id and moved and revision + 0 > ${until} order by version offset 0)`;
}

/** Writes the marks and drops their rows. Gives the nodes that have gone on since, and the children left behind. */
async function writeMarks(reviewer: Reviewer, shown: Shown, markId: string): Promise<string[]> {
  const { db, wikiId, userId } = reviewer;
  const rows = await rowsOf(
    db,
    sql<{ id: string }>`
    with recursive targets as (${shown}),
    marked as (select * from (select ctid, node_id, kind, version, shown, (trail::json ->> 'checked')::int as checked from targets) each
      where shown > checked),
    written as (
      insert into review_marks as mark select ${wikiId}, ${userId}, node_id, shown, checked, ${markId} from marked
      on conflict (wiki_id, user_id, node_id) do update set version = excluded.version, mark_id = excluded.mark_id,
        earlier_version = case when mark.mark_id = excluded.mark_id then mark.earlier_version else excluded.earlier_version end),
    dropped as (delete from review_pages where ${isAmong(reviewer, sql`select ctid from marked`)})
    select node_id as id from marked where shown <> version
    union all
    (select child.id from marked, ${childrenOf(wikiId, "marked.node_id")} child where marked.kind in ('added', 'deleted')
      except select node_id from marked)`,
  );
  return rows.map(({ id }) => id);
}

function changeMarks(
  db: Database,
  access: Access,
  change: (reviewer: Reviewer) => Promise<void>,
): Promise<number> {
  const wikiId = permittedWikiId(access, "review");
  requireRoom(db);
  return asReviewer(db, wikiId, access.actor.id, async (reviewer) => {
    await takeInNews(reviewer);
    await change(reviewer);
    await sql`update memberships set mark_revision = mark_revision + 1 where ${ofMember(reviewer)}`.execute(
      reviewer.db,
    );
    return (await saveTally(reviewer)).total;
  });
}

async function evaluateAgain(reviewer: Reviewer, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await evaluate(reviewer, ids);
  await evaluate(reviewer, await misfoldedUnder(reviewer, ids));
  await forgetExtents(reviewer, ["added", "deleted"]);
}

/** A mark covers only what was shown, so an edit that has arrived since stays unchecked. */
export async function markChecked(
  db: Database,
  access: Access,
  request: MarkRequest,
): Promise<{ mark_id: string; total: number }> {
  const { nodes, revision, only_additions = false, request_id: mark_id = randomUUID() } = request;
  const total = await changeMarks(db, access, async (reviewer) => {
    const mark = async (shown: Shown): Promise<void> =>
      evaluateAgain(reviewer, await writeMarks(reviewer, shown, mark_id));
    if (nodes && !only_additions)
      for (const node of nodes) await mark(await shownPage(reviewer, { revision, ...node }));
    else if (!nodes && revision !== undefined)
      await mark(shownUpTo(reviewer, revision, only_additions));
    else
      throw new WikiError(
        "invalid_input",
        "Give either nodes, or a revision with or without only_additions.",
      );
  });
  return { mark_id, total };
}

/** A node that has been checked again since keeps that later mark. */
export async function takeMarkBack(
  db: Database,
  access: Access,
  markId: string,
): Promise<{ total: number }> {
  const total = await changeMarks(db, access, async (reviewer) => {
    const rows = await rowsOf(
      reviewer.db,
      sql<{ node_id: string }>`
      with unmarked as (
        update review_marks set version = earlier_version, mark_id = null
        where ${ofMember(reviewer)} and mark_id = ${markId} returning node_id),
      dropped as (delete from review_pages
        where ${isAmong(reviewer, sql`select page.ctid from unmarked, ${pageAt(reviewer, "unmarked.node_id")} page`)})
      select node_id from unmarked`,
    );
    await evaluateAgain(
      reviewer,
      rows.map(({ node_id }) => node_id),
    );
  });
  return { total };
}

/** For a member who goes or, with no `userId`, a wiki that does. Their memberships must be deleted first. */
export async function forgetReviews(db: Database, wikiId: string, userId?: string): Promise<void> {
  const whose = userId === undefined ? sql`wiki_id = ${wikiId}` : ofMember({ wikiId, userId });
  await sql`with marks as (delete from review_marks where ${whose}) delete from review_pages where ${whose}`.execute(
    db,
  );
}

/** After history itself has been changed, every member's pages are worked out from their marks again. */
export async function restartReviews(db: Database, wikiId: string): Promise<void> {
  await sql`update memberships set review_revision = joined_revision where wiki_id = ${wikiId}`.execute(
    db,
  );
  await db.deleteFrom("review_pages").where("wiki_id", "=", wikiId).execute();
}
