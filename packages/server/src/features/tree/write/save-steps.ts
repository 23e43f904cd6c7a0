import { type RawBuilder, sql } from "kysely";
import { rowsOf } from "../../../database/connect";
import { nodeAt } from "../../../database/node-fragments";
import { type LinkingNode, replaceLinks } from "../../links/stored-links";
import { LEAST_ALLOWANCE, type PendingNode } from "./pending-node";
import { type ChangeSummary, recordChange } from "./record-change";
import type { LockedWiki } from "../../transactions/wiki-lock";

// All of it is one statement, since a round trip costs more than most of its parts. Each part
// sees the tables as they were before the statement, so their order does not matter.

/** An added node, and an older sibling with its title. */
export interface SameTitle {
  id: string;
  sibling_id: string;
}

export interface StepBatch {
  nodes: readonly PendingNode[];
  /** Those whose links may have changed. */
  linking: readonly LinkingNode[];
  /** Given with the last batch of a change. */
  change?: ChangeSummary | undefined;
}

type Part = RawBuilder<unknown>;

/** What all rows of the change share, sent once. */
function context({ wikiId, actor, revision, now }: LockedWiki): Part {
  return sql`context as not materialized (
    select ${wikiId}::uuid as wiki_id, ${revision}::bigint as revision, ${now}::timestamptz as at,
      ${actor.kind}::text as actor_kind, ${actor.id}::uuid as actor_id)`;
}

/** The steps as a table. One JSON parameter keeps the statement the same for any number of them. */
function given(nodes: readonly PendingNode[]): Part {
  const records = nodes.map(({ first, later, text, writesBody, firstCost, laterCost }) => ({
    id: first.id,
    op: first.op,
    step: first.step,
    difference: first.difference,
    first_cost: firstCost,
    later: later.length > 0 ? JSON.stringify(later) : undefined,
    later_count: later.length,
    later_cost: laterCost,
    title: text?.title,
    lower_title: text?.title.toLowerCase(),
    body_md: writesBody ? text?.body_md : undefined,
    ...first.place,
    sets_deleted: first.deletedWith !== undefined,
    deleted_with: first.deletedWith,
    reverts_to: first.revertsTo,
    undoes: first.undoes,
    merged_into: first.mergedInto,
    part_of: first.partOf,
    added_lines: first.added_lines,
    removed_lines: first.removed_lines,
    has_credential: first.has_credential,
    checks_title: first.checksTitle,
  }));
  return sql`json_to_recordset(${JSON.stringify(records)}) as given (
    id uuid, op text, step int, difference text, first_cost int, later text, later_count int, later_cost int,
    title text, lower_title text, body_md text, parent_id uuid, position bigint, followed uuid,
    sets_deleted boolean, deleted_with uuid, reverts_to int, checks_title boolean,
    merged_into uuid, part_of text, undoes int[], added_lines int, removed_lines int, has_credential boolean)`;
}

/** So that undoing the undo of a merge merges again. */
function mergedIntoAtRevertedVersion(wikiId: string): Part {
  return sql`(select v.merged_into from node_versions v
    where given.reverts_to > 0 and v.wiki_id = ${wikiId} and v.node_id = given.id and v.version = given.reverts_to - 1)`;
}

/**
 * Each node's state before its steps (`old_`) and after them. What the steps leave out comes from
 * the stored row, so a body that stays never leaves Postgres.
 */
function transition(wikiId: string, nodes: readonly PendingNode[]): Part {
  return sql`transition as (
    select given.id, op, step, difference, first_cost, later, later_count, later_cost, followed, reverts_to, checks_title,
      undoes, added_lines, removed_lines, has_credential, part_of,
      old.id is not null and given.position is not null as moved,
      old.id is null or old.difference_cost + first_cost + later_cost
        > greatest(octet_length(old.body_md), ${sql.lit(LEAST_ALLOWANCE)}) as keeps_whole,
      coalesce(old.version, 0) as old_version, coalesce(old.title, '') as old_title, coalesce(old.body_md, '') as old_body,
      old.parent_id as old_parent_id, old.deleted_with as old_deleted_with, old.difference_cost as old_cost,
      coalesce(given.title, old.title) as title, coalesce(given.lower_title, old.lower_title) as lower_title,
      coalesce(given.body_md, old.body_md) as body_md,
      coalesce(given.parent_id, old.parent_id) as parent_id, coalesce(given.position, old.position) as position,
      case when sets_deleted then given.deleted_with else old.deleted_with end as deleted_with,
      case when not sets_deleted then old.deleted_at when given.deleted_with is not null then at end as deleted_at,
      case when not sets_deleted then old.merged_into when given.deleted_with is not null
        then coalesce(given.merged_into, ${mergedIntoAtRevertedVersion(wikiId)}) end as merged_into
    from context cross join ${given(nodes)} left join ${nodeAt(wikiId, "given.id")} old on true)`;
}

/** The version that each node's first step replaces. */
const FIRST_VERSIONS = sql.raw(`first_versions as (
  insert into node_versions (wiki_id, revision, actor_kind, actor_id, created_at, node_id, version, step, op, snapshot_title,
    snapshot_body, body_difference, snapshot_parent_id, snapshot_deleted_with, moved, snapshot_after_id, reverts_to,
    undoes, added_lines, removed_lines, has_credential, merged_into, part_of)
  select wiki_id, revision, actor_kind, actor_id, at, id, old_version, step, op, old_title,
    case when keeps_whole then old_body end, case when not keeps_whole then difference end,
    old_parent_id, old_deleted_with, moved, followed, reverts_to, undoes, added_lines, removed_lines, has_credential,
    merged_into, part_of
  from transition, context)`);

/** The versions that its later edits replace. They change only text, so the place is the final one. */
const LATER_VERSIONS = sql.raw(`later_versions as (
  insert into node_versions (wiki_id, revision, actor_kind, actor_id, created_at, node_id, version, step, op, snapshot_title,
    body_difference, snapshot_parent_id, snapshot_deleted_with, moved, added_lines, removed_lines, has_credential)
  select wiki_id, revision, actor_kind, actor_id, at, id, old_version + edit.ordinality, edit.step, edit.op, edit.title_before,
    edit.difference, parent_id, deleted_with, false, edit.added_lines, edit.removed_lines, edit.has_credential
  from transition, context, rows from (
    json_to_recordset(later::json) as (op text, step int, title_before text, difference text,
      added_lines int, removed_lines int, has_credential boolean)) with ordinality edit)`);

/** An upsert, so that new nodes and changed ones are one part, and each is found by its key. */
const WRITTEN = sql.raw(`written as (
  insert into nodes (wiki_id, id, parent_id, position, title, lower_title, body_md, version, difference_cost,
    updated_at, updated_by_kind, updated_by_id, deleted_at, deleted_with, merged_into)
  select wiki_id, id, parent_id, position, title, lower_title, body_md, old_version + 1 + later_count,
    later_cost + case when keeps_whole then 0 else old_cost + first_cost end,
    at, actor_kind, actor_id, deleted_at, deleted_with, merged_into
  from transition, context
  on conflict (wiki_id, id) do update set parent_id = excluded.parent_id, position = excluded.position,
    title = excluded.title, lower_title = excluded.lower_title, body_md = excluded.body_md,
    version = excluded.version, difference_cost = excluded.difference_cost, updated_at = excluded.updated_at,
    updated_by_kind = excluded.updated_by_kind, updated_by_id = excluded.updated_by_id,
    deleted_at = excluded.deleted_at, deleted_with = excluded.deleted_with, merged_into = excluded.merged_into)`);

/** The statement's result. `<> ''` is the condition of the index of titles, and holds for all. */
function sameTitles(wikiId: string): Part {
  return sql`
    select added.id, sibling.id as sibling_id from transition added, lateral (
      select id from nodes
      where wiki_id = ${wikiId} and parent_id = added.parent_id and lower_title = added.lower_title
        and lower_title <> '' and deleted_at is null
      limit 1) sibling
    where added.checks_title`;
}

/** Keeps each node's old state as a version, then writes its new state and links. */
export function saveSteps(
  wiki: LockedWiki,
  { nodes, linking, change }: StepBatch,
): Promise<SameTitle[]> {
  const { db, wikiId } = wiki;
  const parts = [context(wiki), transition(wikiId, nodes), FIRST_VERSIONS, WRITTEN];
  if (nodes.some(({ later }) => later.length > 0)) parts.push(LATER_VERSIONS);
  if (linking.length > 0) parts.push(replaceLinks(wikiId, linking));
  if (change) parts.push(recordChange(wikiId, change));
  return rowsOf(db, sql<SameTitle>`with ${sql.join(parts)} ${sameTitles(wikiId)}`);
}
