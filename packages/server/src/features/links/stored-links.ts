import { isUuid } from "@aiwiki/protocol/addresses";
import { mayHoldNodeLinks } from "@aiwiki/protocol/markdown/node-link-rules";
import { findNodeLinks } from "@aiwiki/protocol/markdown/node-links";
import { type RawBuilder, sql } from "kysely";
import { inWiki } from "../../database/node-fragments";
import { defineJob } from "../../support/workers/jobs";

export interface LinkingNode {
  id: string;
  /** The uuids that its body links to. */
  links: readonly string[];
}

/** The targets that the links table keeps. */
export function storedTargets(targets: readonly string[]): string[] {
  return [...new Set(targets)].filter(isUuid);
}

export const findLinksJob = defineJob("find links", findNodeLinks, (body) =>
  mayHoldNodeLinks(body) ? body.length : 0,
);

export async function linksIn(body: string): Promise<string[]> {
  return storedTargets((await findLinksJob(body)).map(({ target }) => target));
}

/** Parts of a `with` that make these the nodes' only links, and leave alone those that stay. */
export function replaceLinks(wikiId: string, nodes: readonly LinkingNode[]): RawBuilder<unknown> {
  const sources = nodes.flatMap(({ id, links }) => links.map(() => id));
  const targets = nodes.flatMap(({ links }) => links);
  return sql`
    link as (select * from unnest(${sources}::uuid[], ${targets}::uuid[]) as pair (source_id, target_id)),
    unlinked as (
      delete from links where ${inWiki(wikiId)} and ctid = any(array(
        select old.ctid from unnest(${nodes.map(({ id }) => id)}::uuid[]) as source (id), lateral (
          select ctid, source_node_id, target_node_id from links
          where wiki_id = ${wikiId} and source_node_id = source.id order by target_node_id offset 0) old
        where (source_node_id, target_node_id) not in (select * from link)))),
    linked as (insert into links select ${wikiId}, source_id, target_id from link on conflict do nothing)`;
}
