import type { NodeLabel } from "@aiwiki/protocol/nodes";
import { type RawBuilder, sql } from "kysely";
import { type Column, nodeAt, nodeWithId } from "./node-fragments";

// A merged node is a deleted one whose `merged_into` leads, perhaps through others, to a survivor.
// Undoing undos can close a chain into a ring, which `union` ends.

/** The live node to which a `merged_into` leads, as a subquery of one row or none. */
function survivorFrom(wikiId: string, mergedInto: Column): RawBuilder<unknown> {
  return sql`(with recursive chain as (
      select id, title, merged_into, deleted_at from ${nodeAt(wikiId, mergedInto)} nearest
      union
      select next.id, next.title, next.merged_into, next.deleted_at from chain, ${nodeAt(wikiId, "chain.merged_into")} next)
    select id, title from chain where deleted_at is null)`;
}

/** The live node into which a node was merged. Null if it never was, or that one is deleted. */
export function survivorOf(wikiId: string, mergedInto: Column): RawBuilder<NodeLabel | null> {
  return sql`case when ${sql.raw(mergedInto)} is not null
    then (select to_json(survivor) from ${survivorFrom(wikiId, mergedInto)} survivor) end`;
}

/** As `nodeWithId`, but a merged node gives way to its survivor. */
export function nodeToRead(wikiId: string, given: string): RawBuilder<unknown> {
  return sql`(select * from nodes where wiki_id = ${wikiId} and id = (
    select coalesce((${survivorOf(wikiId, "named.merged_into")} ->> 'id')::uuid, id) from ${nodeWithId(wikiId, given)} named))`;
}

/** A subquery of the ids that lead to a node: its own, and those of all that were merged into it. */
export function idsLeadingTo(wikiId: string, nodeId: Column): RawBuilder<unknown> {
  return sql`lateral (with recursive alias (id) as (
      select ${sql.raw(nodeId)}
      union
      select merged.id from alias, lateral (
        select id from nodes where wiki_id = ${wikiId} and merged_into = alias.id order by deleted_at offset 0) merged)
    select id from alias)`;
}

/** How many live nodes link to a node. */
export function backlinkCount(wikiId: string, nodeId: Column): RawBuilder<number> {
  return sql`(select count(distinct source.id) from ${idsLeadingTo(wikiId, nodeId)} target, lateral (
      select source_node_id from links where wiki_id = ${wikiId} and target_node_id = target.id
      order by target_node_id, source_node_id offset 0) link, ${nodeAt(wikiId, "link.source_node_id")} source
    where source.deleted_at is null)`;
}
