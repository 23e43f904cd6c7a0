import { sql } from "kysely";
import { wikiNotFound } from "../../access/authenticate";
import { type Database, rowsOf } from "../../../database/connect";
import { nodeAt } from "../../../database/node-fragments";
import { type Difference, rebuildText } from "./difference";

export interface NodeText {
  title: string;
  body_md: string;
}

export interface WantedText {
  id: string;
  /** Null for whichever it is at now. */
  version: number | null;
}

interface StoredText {
  index: number;
  title: string;
  base: string;
  /** Differences as JSON, oldest first and parted by commas. */
  chain: string | null;
}

/**
 * The text that each node had at a version, in the order asked, and undefined where it has no
 * such version. Every old text is read through here.
 *
 * A version's body is stored whole, or as a difference from the next version's. So it is rebuilt
 * from the nearest later body that is whole, which may be the node's own.
 */
export async function readTexts(
  db: Database,
  wikiId: string,
  wanted: readonly WantedText[],
): Promise<(NodeText | undefined)[]> {
  if (wanted.length === 0) return [];
  const ids = wanted.map(({ id }) => id);
  const versions = wanted.map(({ version }) => version);
  const fromWantedOn = sql`
    node_versions where asked.version < n.version
      and wiki_id = ${wikiId} and node_id = n.id and version >= asked.version`;
  const rows = await rowsOf(
    db,
    sql<StoredText>`
    select (asked.index - 1)::int as index,
      coalesce((select snapshot_title from ${fromWantedOn} order by version limit 1), n.title) as title,
      coalesce(whole.snapshot_body, n.body_md) as base,
      (select string_agg(body_difference, ',') from (
        select body_difference from ${fromWantedOn} and version < coalesce(whole.version, n.version)
        order by version) between_them) as chain
    from unnest(${ids}::uuid[], ${versions}::int[]) with ordinality as asked (id, version, index)
    cross join ${nodeAt(wikiId, "asked.id")} n
    left join lateral (
      select version, snapshot_body from ${fromWantedOn} and snapshot_body is not null
      order by version limit 1) whole on true
    where coalesce(asked.version, 0) <= n.version`,
  );
  const texts: (NodeText | undefined)[] = wanted.map(() => undefined);
  for (const { index, title, base, chain } of rows) {
    const differences: Difference[] = JSON.parse(`[${chain ?? ""}]`);
    texts[index] = { title, body_md: rebuildText(differences, base) };
  }
  return texts;
}

/** Two versions that a node is known to have had. Only a wiki that has just been deleted lacks them. */
export async function readVersionTexts(
  db: Database,
  wikiId: string,
  id: string,
  one: number,
  other: number,
): Promise<[NodeText, NodeText]> {
  const [first, second] = await readTexts(db, wikiId, [
    { id, version: one },
    { id, version: other },
  ]);
  if (!first || !second) throw wikiNotFound();
  return [first, second];
}
