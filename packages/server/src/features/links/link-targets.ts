import { isUuid } from "@aiwiki/protocol/addresses";
import { possibleAddressees } from "@aiwiki/protocol/markdown/address-links";
import { NODE_LINK_PATTERN } from "@aiwiki/protocol/markdown/node-link-rules";
import type { NodeLabel } from "@aiwiki/protocol/nodes";
import { sql } from "kysely";
import { permittedWikiId, type Reader } from "../access/permissions";
import { type Database, rowsOf } from "../../database/connect";
import { survivorOf } from "../../database/merge-fragments";
import { nodeAt } from "../../database/node-fragments";

/** Everything in these texts that could be a link's target. It needs no parse, and so includes code. */
export function possibleTargets(texts: readonly string[]): string[] {
  const targets = new Set<string>();
  for (const text of texts) {
    for (const [, target = ""] of text.matchAll(NODE_LINK_PATTERN))
      targets.add(target.toLowerCase());
    for (const id of possibleAddressees(text)) targets.add(id);
  }
  return [...targets];
}

/** The titles of those among `targets` that are live nodes of this wiki, by uuid. A merged one has its survivor's. */
export async function readLinkTitles(
  db: Database,
  reader: Reader,
  targets: readonly string[],
): Promise<Record<string, string>> {
  const wikiId = permittedWikiId(reader, "read");
  const ids = targets.filter(isUuid);
  if (ids.length === 0) return {};
  const rows = await rowsOf(
    db,
    sql<NodeLabel>`
    select * from (
      select n.id, case when n.deleted_at is null then n.title else ${survivorOf(wikiId, "n.merged_into")} ->> 'title' end as title
      from unnest(${ids}::uuid[]) as target (id), ${nodeAt(wikiId, "target.id")} n offset 0) titled
    where title is not null`,
  );
  return Object.fromEntries(rows.map(({ id, title }) => [id, title]));
}
