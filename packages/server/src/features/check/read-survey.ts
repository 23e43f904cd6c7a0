import { sql } from "kysely";
import pLimit from "p-limit";
import { type Database, rowsOf } from "../../database/connect";
import { nodeAt } from "../../database/node-fragments";
import { writeBatches } from "../../support/workers/batches";
import { readDeadLinks } from "./dead-links";
import { digestJob, SEPARATOR } from "./digest";
import { liveNodes, type Scope } from "./scope";
import { joinSketches } from "./sketch";
import type { PackedSurvey } from "./survey";

const BYTES_PER_BATCH = 1_000_000;
/** What a node costs besides its body. */
const BYTES_PER_NODE = 500;
const LONGEST_BLANK_BODY = 100;
/** Some batches are read while others are digested. All checks share these turns, and so few connections. */
const inTurn = pLimit(4);

/** Each batch's ids, as the literal of an array. */
function planBatches(db: Database, scope: Scope): Promise<{ ids: string }[]> {
  return rowsOf(
    db,
    sql<{ ids: string }>`
    select array_agg(id)::text as ids from (
      select id, sum(bytes + ${sql.lit(BYTES_PER_NODE)}) over (rows unbounded preceding) / ${sql.lit(BYTES_PER_BATCH)} as batch
      from ${liveNodes(scope)} live) numbered
    group by batch`,
  );
}

/** Writes the fields that `digestJob` reads. */
async function readBatch(
  db: Database,
  wikiId: string,
  ids: string,
  readsBodies: boolean,
): Promise<string> {
  const separator = sql.lit(SEPARATOR);
  const [row] = await rowsOf(
    db,
    sql<{ batch: string | null }>`
    select string_agg(concat_ws(${separator}, n.id, coalesce(parent_id::text, ''), replace(title, ${separator}, ' '), version,
      floor(date_part('epoch', updated_at) / 86400)::int,
      case when octet_length(body_md) > ${sql.lit(LONGEST_BLANK_BODY)} then octet_length(body_md)
        else octet_length(btrim(body_md, ${" \t\n"})) end,
      case when ${readsBodies} then replace(body_md, ${separator}, ' ') else '' end), ${separator}) as batch
    from unnest(${ids}::uuid[]) as asked (id), ${nodeAt(wikiId, "asked.id")} n`,
  );
  return row?.batch ?? "";
}

/** Reads each node once, and holds only a few batches of bodies at a time. */
export async function readSurvey(
  db: Database,
  scope: Scope,
  readsBodies: boolean,
): Promise<PackedSurvey> {
  async function digestAll(): Promise<PackedSurvey[]> {
    const batches = await planBatches(db, scope);
    return Promise.all(
      batches.map(({ ids }) =>
        inTurn(async () => digestJob(await readBatch(db, scope.wikiId, ids, readsBodies))),
      ),
    );
  }
  const [parts, deadLinks] = await Promise.all([
    digestAll(),
    readsBodies ? readDeadLinks(db, scope) : [],
  ]);
  const links = [await writeBatches(deadLinks), ...parts.map((part) => part.links)];
  return {
    nodes: { json: parts.flatMap(({ nodes }) => nodes.json) },
    links: { json: links.flatMap(({ json }) => json) },
    sketches: joinSketches(parts.map(({ sketches }) => sketches)),
  };
}
