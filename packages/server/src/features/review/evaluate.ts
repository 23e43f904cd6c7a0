import { REVIEW_KINDS, type ReviewKind } from "@aiwiki/protocol/review";
import { sql } from "kysely";
import { rowsOf } from "../../database/connect";
import { childrenOf, nodeAt } from "../../database/node-fragments";
import { isAmong, ofMember, pageAt, versionAt } from "./fragments";
import { replayTexts } from "./replay";
import type { Reviewer } from "./reviewer";
import { followSteps, kindOf, needsText, startTrail, type Trail, type TrailStep } from "./trail";

export const NODES_PER_EVALUATION = 500;

interface NodeRow {
  id: string;
  parent_id: string | null;
  version: number;
  deleted_with: string | null;
  kind: ReviewKind | null;
  parent_kind: ReviewKind | null;
  trail: string | null;
  /** Those that its trail has not taken in. */
  steps: TrailStep[] | null;
}

function readNodes(reviewer: Reviewer, ids: readonly string[]): Promise<NodeRow[]> {
  const { db, wikiId, joinedRevision } = reviewer;
  const checked = sql`coalesce((select version from review_marks where ${ofMember(reviewer)} and node_id = n.id),
    ${versionAt(wikiId, "n.id", joinedRevision)})`;
  return rowsOf(
    db,
    sql<NodeRow>`
    select n.id, n.parent_id, n.version, n.deleted_with, page.kind, page.trail, parent.kind as parent_kind, news.steps
    from unnest(${ids}::uuid[]) as asked (id) cross join ${nodeAt(wikiId, "asked.id")} n
    left join ${pageAt(reviewer, "n.id")} page on true
    left join ${pageAt(reviewer, "n.parent_id")} parent on true
    cross join lateral (select json_agg(step) as steps from (
      select version, revision, op, actor_id, moved, has_credential, snapshot_parent_id, snapshot_after_id,
        op <> 'create' and snapshot_deleted_with is null as was_live, reverts_to is not distinct from version as is_erasure,
        op in ('move', 'delete') and added_lines + removed_lines = 0 as keeps_text
      from node_versions
      where wiki_id = ${wikiId} and node_id = n.id and version >= coalesce(page.version, ${checked})
      order by version) step) news`,
  );
}

/** The node's trail up to its present version, or null where the member has checked that version. */
function trailOf(node: NodeRow, userId: string): Trail | null {
  const steps = node.steps ?? [];
  const trail: Trail | undefined =
    node.trail === null ? steps[0] && startTrail(steps[0]) : JSON.parse(node.trail);
  if (!trail) return null;
  followSteps(trail, steps, node.deleted_with === null, userId);
  return trail;
}

/** Forgets the moves of pages that stand where they stood: no live sibling lies between there and here. */
async function settlePlaces(
  { db, wikiId }: Reviewer,
  pages: { node: NodeRow; trail: Trail }[],
): Promise<void> {
  const reordered = pages.filter(({ node, trail }) => trail.place?.parent_id === node.parent_id);
  if (reordered.length === 0) return;
  const places = reordered.map(({ node, trail }) => ({ id: node.id, ...trail.place }));
  const back = await rowsOf(
    db,
    sql<{ id: string }>`
    select n.id from json_to_recordset(${JSON.stringify(places)}) as old (id uuid, after_id uuid)
    cross join ${nodeAt(wikiId, "old.id")} n left join ${nodeAt(wikiId, "old.after_id")} followed on true
    where (followed.id is null or followed.parent_id = n.parent_id
        and (followed.position < n.position or followed.deleted_at is not null))
      and not exists (select from nodes where wiki_id = ${wikiId} and parent_id = n.parent_id and deleted_at is null
        and position > least(n.position, coalesce(followed.position, ${sql.lit(Number.MIN_SAFE_INTEGER)}))
        and position < greatest(n.position, followed.position) order by position offset 0)`,
  );
  for (const { node, trail } of reordered)
    if (back.some(({ id }) => id === node.id)) trail.place = null;
}

function foldsChildren(kind: ReviewKind | null): boolean {
  return kind === "added" || kind === "deleted";
}

/** A page that came or went with its parent has no row of its own. */
function rankOf(
  node: NodeRow,
  kind: ReviewKind | null,
  parentKind: ReviewKind | null,
): number | null {
  const isFolded = foldsChildren(kind) && kind === parentKind && node.deleted_with !== node.id;
  return kind === null || isFolded ? null : REVIEW_KINDS.indexOf(kind) + 1;
}

/** Gives the nodes whose children may now fold differently. */
async function evaluateBatch(reviewer: Reviewer, ids: readonly string[]): Promise<string[]> {
  const { db, wikiId, userId } = reviewer;
  const pages = (await readNodes(reviewer, ids)).flatMap((node) => {
    const trail = trailOf(node, userId);
    return trail
      ? [{ id: node.id, version: node.version, isLive: node.deleted_with === null, node, trail }]
      : [];
  });
  await settlePlaces(reviewer, pages);
  await replayTexts(
    reviewer,
    pages.filter(({ trail }) => needsText(trail)),
  );
  const kinds = new Map(pages.map(({ id, trail, isLive }) => [id, kindOf(trail, isLive)]));
  const kindNow = (id: string | null, stored: ReviewKind | null): ReviewKind | null =>
    id !== null && kinds.has(id) ? (kinds.get(id) ?? null) : stored;
  const rows = pages.map(({ id, version, node, trail }) => {
    const kind = kindNow(id, null);
    const rank =
      trail.credentials.length > 0
        ? 0
        : rankOf(node, kind, kindNow(node.parent_id, node.parent_kind));
    return {
      id,
      version,
      kind,
      rank,
      since: trail.since ?? 0,
      weight: JSON.stringify(trail.text.divergences).length,
      trail,
    };
  });
  await sql`
    insert into review_pages as page (wiki_id, user_id, node_id, version, kind, rank, since, weight, trail)
    select ${wikiId}, ${userId}, * from json_to_recordset(${JSON.stringify(rows)})
      as given (id uuid, version int, kind text, rank smallint, since bigint, weight int, trail text)
    on conflict (wiki_id, user_id, node_id) do update set version = excluded.version, kind = excluded.kind,
      rank = excluded.rank, since = excluded.since, weight = excluded.weight, trail = excluded.trail,
      extent = case when (page.kind, page.rank) = (excluded.kind, excluded.rank) then page.extent end`.execute(
    db,
  );
  return pages
    .filter(
      ({ id, node }) =>
        kinds.get(id) !== node.kind &&
        (foldsChildren(node.kind) || foldsChildren(kindNow(id, null))),
    )
    .map(({ id }) => id);
}

/** Those children of these nodes that are listed though they could fold, or are folded under another kind. */
export async function misfoldedUnder(
  reviewer: Reviewer,
  parentIds: readonly string[],
): Promise<string[]> {
  if (parentIds.length === 0) return [];
  const rows = await rowsOf(
    reviewer.db,
    sql<{ id: string }>`
    select child.id from unnest(${parentIds}::uuid[]) as asked (id)
    left join ${pageAt(reviewer, "asked.id")} parent on true
    cross join ${childrenOf(reviewer.wikiId, "asked.id")} child cross join ${pageAt(reviewer, "child.id")} page
    where page.kind in ('added', 'deleted') and (page.rank is null) = (page.kind is distinct from parent.kind)`,
  );
  return rows.map(({ id }) => id);
}

/** Works out how each of these nodes differs from what the member has checked, and where it is listed. */
export async function evaluate(reviewer: Reviewer, ids: readonly string[]): Promise<void> {
  for (let start = 0; start < ids.length; start += NODES_PER_EVALUATION) {
    reviewer.giveWayIfLong();
    const parentIds = await evaluateBatch(reviewer, ids.slice(start, start + NODES_PER_EVALUATION));
    await evaluate(reviewer, await misfoldedUnder(reviewer, parentIds));
  }
}

/** Makes the listed subtrees be counted again when they are next shown. */
export async function forgetExtents(reviewer: Reviewer, kinds: ReviewKind[]): Promise<void> {
  const counted = sql`select ctid from review_pages
    where ${ofMember(reviewer)} and rank is not null and extent is not null and kind = any(${kinds}::text[]) order by rank`;
  await sql`update review_pages set extent = null where ${isAmong(reviewer, counted)}`.execute(
    reviewer.db,
  );
}
