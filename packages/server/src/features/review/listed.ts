import { isUuid } from "@aiwiki/protocol/addresses";
import type { ReviewPage } from "@aiwiki/protocol/review";
import { type RawBuilder, sql } from "kysely";
import { type Database, rowsOf } from "../../database/connect";
import { backlinkCount, survivorOf } from "../../database/merge-fragments";
import { childrenOf, FIRST_UUID, nodeAt, nodeWithId, pathTo } from "../../database/node-fragments";
import { invalidCursor } from "../../support/paging";
import { isAmong, type Member, ofMember, pageAt } from "./fragments";
import { asReviewer, type Reviewer } from "./reviewer";

const PAGES_PER_BATCH = 20;
const WEIGHT_PER_BATCH = 30_000;

export interface ReviewQuery {
  node_id?: string | undefined;
  cursor?: string | undefined;
}

type Extent = Pick<ReviewPage, "descendants" | "broken_links">;

export interface ListedPage extends Pick<
  ReviewPage,
  "id" | "title" | "path" | "version" | "kind" | "merged_into"
> {
  trail: string;
  extent: Extent | null;
  cursor: string;
}

function chosenPages(
  member: Member,
  { node_id, cursor = `0_0_${FIRST_UUID}` }: ReviewQuery,
): RawBuilder<unknown> {
  if (node_id !== undefined) {
    return sql`select page.* from ${nodeWithId(member.wikiId, node_id)} n, ${pageAt(member, "n.id")} page where page.kind is not null`;
  }
  const [, rank, since, id = ""] = /^(\d)_(\d{1,15})_(.*)$/.exec(cursor) ?? [];
  if (!isUuid(id)) throw invalidCursor();
  return sql`select * from review_pages
    where ${ofMember(member)} and rank is not null and (rank, since, node_id) > (${rank}, ${since}, ${id})
    order by rank, since, node_id limit ${sql.lit(PAGES_PER_BATCH + 1)}`;
}

/** Counts what is folded into each of these pages. A listed page keeps its count. */
function measureExtents(
  reviewer: Reviewer,
  ids: string[],
): Promise<{ id: string; extent: Extent }[]> {
  const { db, wikiId } = reviewer;
  const isLost = sql`(select ${survivorOf(wikiId, "gone.merged_into")} is null from ${nodeAt(wikiId, "folded.id")} gone)`;
  const linksTo = sql`case when folded.kind = 'deleted' and ${isLost} then ${backlinkCount(wikiId, "folded.id")} else 0 end`;
  return rowsOf(
    db,
    sql<{ id: string; extent: Extent }>`
    with recursive tops as (select page.* from unnest(${ids}::uuid[]) as asked (id), ${pageAt(reviewer, "asked.id")} page),
    folded as (
      select node_id as top_id, node_id as id, kind from tops
      union all
      select top_id, child.id, page.kind from folded, ${childrenOf(wikiId, "folded.id")} child, ${pageAt(reviewer, "child.id")} page
      where page.rank is null and page.kind = folded.kind),
    extents as (
      select top_id as id, json_build_object('descendants', count(*) - 1, 'broken_links', sum(${linksTo})) as extent
      from folded group by top_id),
    kept as (
      update review_pages set extent = (select extent from extents where id = node_id)
      where ${isAmong(reviewer, sql`select ctid from tops where rank is not null`)})
    select * from extents`,
  );
}

/** One batch of the list, or the one page that was asked for. */
export async function readListed(
  db: Database,
  member: Member,
  query: ReviewQuery,
): Promise<[pages: ListedPage[], nextCursor: string | null]> {
  const { wikiId, userId } = member;
  const found = await rowsOf(
    db,
    sql<ListedPage & { of: number }>`
    select n.id, n.title, ${pathTo(wikiId, "n.parent_id")} as path, page.version, page.kind, page.trail, page.extent,
      ${survivorOf(wikiId, "n.merged_into")} as merged_into, concat_ws('_', page.rank, page.since, n.id) as cursor, page.of
    from (select * from (
      select *, count(*) over () as of,
        sum(weight) over (order by rank, since, node_id) - weight as weight_before
      from (${chosenPages(member, query)}) chosen) sized
      where weight_before < ${sql.lit(WEIGHT_PER_BATCH)}) page, ${nodeAt(wikiId, "page.node_id")} n
    order by page.rank, page.since, n.id`,
  );
  const rows = found.slice(0, PAGES_PER_BATCH);
  const unmeasured = rows.filter(
    ({ kind, extent }) => !extent && (kind === "added" || kind === "deleted"),
  );
  if (unmeasured.length > 0) {
    const ids = unmeasured.map(({ id }) => id);
    const extents = await asReviewer(db, wikiId, userId, (reviewer) =>
      measureExtents(reviewer, ids),
    );
    for (const page of unmeasured)
      page.extent = extents.find(({ id }) => id === page.id)?.extent ?? null;
  }
  const last = rows.at(-1);
  return [rows, last && last.of > rows.length ? last.cursor : null];
}
