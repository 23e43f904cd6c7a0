import { isUuid } from "@aiwiki/protocol/addresses";
import { findAddressLinks, mayHoldAddresses } from "@aiwiki/protocol/markdown/address-links";
import { mayHoldNodeLinks } from "@aiwiki/protocol/markdown/node-link-rules";
import { findNodeLinks } from "@aiwiki/protocol/markdown/node-links";
import { type RawBuilder, sql } from "kysely";
import { inWiki, nodeAt } from "../../database/node-fragments";
import { defineJob } from "../../support/workers/jobs";
import { findFilesJob, replaceFileUses, type UsingNode } from "./file-uses";

export interface LinkingNode extends UsingNode {
  /** The uuids that its body links to. */
  links: readonly string[];
  /** Those that it links to by their address. Only this wiki's count. */
  addressed: readonly string[];
}

/** The targets that the links table keeps. */
export function storedTargets(targets: readonly string[]): string[] {
  return [...new Set(targets)].filter(isUuid);
}

export const findLinksJob = defineJob("find links", findNodeLinks, (body) =>
  mayHoldNodeLinks(body) ? body.length : 0,
);

export const findAddressesJob = defineJob("find addresses", findAddressLinks, (body) =>
  mayHoldAddresses(body) ? body.length : 0,
);

export async function addressedIn(body: string): Promise<string[]> {
  return storedTargets((await findAddressesJob(body)).map(({ target }) => target));
}

/** `known` are its node links, if the body has been parsed already. */
export async function toLinkingNode(
  id: string,
  body: string,
  known?: string[],
): Promise<LinkingNode> {
  const links = known ?? storedTargets((await findLinksJob(body)).map(({ target }) => target));
  return { id, links, addressed: await addressedIn(body), files: await findFilesJob(body) };
}

/** Parts of a `with` that make these the nodes' only links and files, and leave alone those that stay. */
export function replaceLinks(wikiId: string, nodes: readonly LinkingNode[]): RawBuilder<unknown> {
  const pairs = (kind: "links" | "addressed"): RawBuilder<unknown> => sql`
    select * from unnest(${nodes.flatMap((node) => node[kind].map(() => node.id))}::uuid[],
      ${nodes.flatMap((node) => node[kind])}::uuid[]) as pair (source_id, target_id)`;
  return sql`
    link as (${pairs("links")} union all
      ${pairs("addressed")} where exists (select from ${nodeAt(wikiId, "pair.target_id")} target)),
    unlinked as (
      delete from links where ${inWiki(wikiId)} and ctid = any(array(
        select old.ctid from unnest(${nodes.map(({ id }) => id)}::uuid[]) as source (id), lateral (
          select ctid, source_node_id, target_node_id from links
          where wiki_id = ${wikiId} and source_node_id = source.id order by target_node_id offset 0) old
        where (source_node_id, target_node_id) not in (select * from link)))),
    linked as (insert into links select ${wikiId}, source_id, target_id from link on conflict do nothing),
    ${replaceFileUses(wikiId, nodes)}`;
}
