import { sql } from "kysely";
import { type Database, rowsOf } from "../../database/connect";
import { inWiki, nodeAt } from "../../database/node-fragments";
import { defineJob } from "../../support/workers/jobs";
import { findCredentials } from "../credentials/find-credentials";
import { differenceOf } from "../tree/versions/difference";
import type { NodeText } from "../tree/versions/read-texts";
import { type StoredVersion, textBefore } from "../tree/versions/stored-version";
import { eraseIn } from "./erase-in";

// Stored differences can split a secret, so every version is rebuilt, each node's from its newest back.

// At the limit of a body, 20 MB of versions and as much of nodes.
const ROWS_PER_READ = 200;
const LAST_UUID = "ffffffff-ffff-ffff-ffff-ffffffffffff";

interface VersionRow extends StoredVersion {
  node_id: string;
  version: number;
  has_credential: boolean;
}

interface SweptNode extends NodeText {
  is_deleted: boolean;
}

/** A node's newest row comes with the node. */
type SweepRow = VersionRow & (SweptNode | { title: null });

export interface Swept {
  /** The nodes whose own text held the secret, without it. */
  nodes: (SweptNode & { id: string })[];
  /** For each version that held it, the id of its node. */
  holders: string[];
  /** The rows that must be stored anew. */
  rows: VersionRow[];
  /** The text of the last row, as it was, from which the next read goes on. */
  next: NodeText;
}

function erased({ title, body_md }: NodeText, secret: string): NodeText {
  return { title: eraseIn(title, secret), body_md: eraseIn(body_md, secret) };
}

function differ(one: NodeText, other: NodeText): boolean {
  return one.title !== other.title || one.body_md !== other.body_md;
}

function rewritten(
  { node_id, version, snapshot_body, body_difference, has_credential }: VersionRow,
  text: NodeText,
  next: NodeText,
): VersionRow {
  return {
    node_id,
    version,
    snapshot_title: text.title,
    snapshot_body: snapshot_body === null ? null : text.body_md,
    body_difference: body_difference && JSON.stringify(differenceOf(text.body_md, next.body_md)),
    has_credential: has_credential && findCredentials(`${next.title}\n${next.body_md}`).length > 0,
  };
}

function sweepRows(rows: readonly SweepRow[], start: NodeText, secret: string): Swept {
  const swept: Swept = { nodes: [], holders: [], rows: [], next: start };
  let nextErased = erased(start, secret);
  for (const row of rows) {
    if (row.title !== null) {
      swept.next = { title: row.title, body_md: row.body_md };
      nextErased = erased(row, secret);
      if (differ(row, nextErased))
        swept.nodes.push({ id: row.node_id, is_deleted: row.is_deleted, ...nextErased });
    }
    const text = textBefore(row, swept.next);
    const textErased = erased(text, secret);
    const holds = differ(text, textErased);
    if (holds) swept.holders.push(row.node_id);
    if (holds || differ(swept.next, nextErased))
      swept.rows.push(rewritten(row, textErased, nextErased));
    [swept.next, nextErased] = [text, textErased];
  }
  return swept;
}

const sweepJob = defineJob("erase from versions", sweepRows, (rows, start) => {
  let [length, total] = [start.body_md.length, 0];
  for (const row of rows) {
    length = Math.max(
      row.title === null ? length : row.body_md.length,
      (row.snapshot_body ?? row.body_difference ?? "").length,
    );
    total += length;
  }
  // Finding a string is far quicker than parsing.
  return total / 20;
});

function readRows(
  db: Database,
  wikiId: string,
  after: Pick<VersionRow, "node_id" | "version">,
): Promise<SweepRow[]> {
  return rowsOf(
    db,
    sql<SweepRow>`
    select v.*, n.title, n.body_md, n.deleted_at is not null as is_deleted from (
      select node_id, version, snapshot_title, snapshot_body, body_difference, has_credential from node_versions
      where wiki_id = ${wikiId} and (node_id, version) < (${after.node_id}, ${after.version})
      order by node_id desc, version desc limit ${sql.lit(ROWS_PER_READ)}) v
    left join ${nodeAt(wikiId, "v.node_id")} n on n.version = v.version + 1
    order by v.node_id desc, v.version desc`,
  );
}

/** Goes through all of a wiki's nodes and versions, which must not change meanwhile. It writes nothing. */
export async function* sweepHistory(
  db: Database,
  wikiId: string,
  secret: string,
): AsyncGenerator<Swept> {
  let last: Pick<VersionRow, "node_id" | "version"> | undefined = {
    node_id: LAST_UUID,
    version: 0,
  };
  let next = { title: "", body_md: "" };
  while (last) {
    const rows: SweepRow[] = await readRows(db, wikiId, last);
    const swept: Swept = await sweepJob(rows, next, secret);
    yield swept;
    [next, last] = [swept.next, rows[ROWS_PER_READ - 1]];
  }
}

export async function saveVersions(
  db: Database,
  wikiId: string,
  rows: readonly VersionRow[],
): Promise<void> {
  if (rows.length === 0) return;
  await sql`
    update node_versions set snapshot_title = given.snapshot_title, snapshot_body = given.snapshot_body,
      body_difference = given.body_difference, has_credential = given.has_credential
    from (select *, (select ctid from node_versions
        where wiki_id = ${wikiId} and node_id = each.node_id and version = each.version) as place
      from json_to_recordset(${JSON.stringify(rows)}) as each (node_id uuid, version int,
        snapshot_title text, snapshot_body text, body_difference text, has_credential boolean) offset 0) given
    where ${inWiki(wikiId)} and node_versions.ctid = given.place`.execute(db);
}
