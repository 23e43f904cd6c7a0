import { REVIEW_KINDS } from "@aiwiki/protocol/review";
import { type RawBuilder, sql } from "kysely";
import { type Column, inWiki } from "../../database/node-fragments";
import type { Reviewer } from "./reviewer";

export type Member = Pick<Reviewer, "wikiId" | "userId">;

/** Rank 0 is for a page with a credential. The kinds follow in their order, with those that only add last. */
export const FIRST_ADDING_RANK = REVIEW_KINDS.indexOf("extended") + 1;

export function ofMember({ wikiId, userId }: Member): RawBuilder<boolean> {
  return sql`wiki_id = ${wikiId} and user_id = ${userId}`;
}

/** Joins the member's row for a node. */
export function pageAt(member: Member, nodeId: Column): RawBuilder<unknown> {
  return sql`lateral (select ctid, * from review_pages where ${ofMember(member)} and node_id = ${sql.raw(nodeId)} offset 0)`;
}

/** The version that a node was at. `+ 0` keeps the plan on the node's own versions. */
export function versionAt(
  wikiId: string,
  nodeId: Column,
  revision: RawBuilder<unknown> | number,
): RawBuilder<number> {
  return sql`coalesce((select version + 1 from node_versions
    where wiki_id = ${wikiId} and node_id = ${sql.raw(nodeId)} and revision + 0 <= ${revision}
    order by version desc limit 1), 0)`;
}

/** Matches the rows that a query's `ctid` column names, without reading the member's others. */
export function isAmong({ wikiId }: Member, rows: RawBuilder<unknown>): RawBuilder<boolean> {
  return sql`${inWiki(wikiId)} and ctid = any(array(${rows}))`;
}
