import { isShortId, isUuid } from "@aiwiki/protocol/addresses";
import { WikiError } from "@aiwiki/protocol/errors";
import type { NodeLabel } from "@aiwiki/protocol/nodes";
import { sql } from "kysely";
import { type Database, rowsOf } from "../../database/connect";
import { nodeAt } from "../../database/node-fragments";
import { permittedWikiId, type Reader } from "../access/permissions";
import { nameOf, nodeNotFound } from "./refusals";

export interface Namesake extends NodeLabel {
  parent_title?: string | null;
}

const NAMESAKES_SHOWN = 10;

/** The first live nodes with each title, in any case. The last conditions are those of the index of titles. */
export function nodesTitled(
  db: Database,
  wikiId: string,
  titles: readonly string[],
): Promise<Namesake[]> {
  const keys = titles.map((title) => title.toLowerCase());
  return rowsOf(
    db,
    sql<Namesake>`
    select id, title, null as parent_title from (select * from nodes
      where wiki_id = ${wikiId} and id = (select root_node_id from wikis where id = ${wikiId}) offset 0) root
    where lower_title = any(${keys}::text[])
    union all
    select found.* from unnest(${keys}::text[]) as asked (key), lateral (
      select n.id, n.title, (select title from ${nodeAt(wikiId, "n.parent_id")} parent) from nodes n
      where wiki_id = ${wikiId} and lower_title = asked.key
        and parent_id is not null and deleted_at is null and lower_title <> ''
      order by parent_id limit ${sql.lit(NAMESAKES_SHOWN + 1)}) found`,
  );
}

/** The id of the one node that has a title. */
export function onlyNamesake(title: string, found: readonly Namesake[]): string {
  const [first, second] = found;
  if (!first) throw nodeNotFound(title);
  if (!second) return first.id;
  const shown = found
    .slice(0, NAMESAKES_SHOWN)
    .map((node) => nameOf(node) + (node.parent_title ? ` under "${node.parent_title}"` : ""));
  throw new WikiError(
    "ambiguous_title",
    `Several nodes have this title: ${shown.join(", ")}${found.length > shown.length ? ", and more" : ""}. Give the id of the one that you mean.`,
  );
}

const NODE_FIELDS = ["node_id", "under_id"] as const;

/** Makes a read whose `node_id` or `under_id` may be a title. What could be an id is tried as one first. */
export async function readByName<Input extends object, Result>(
  db: Database,
  reader: Reader,
  input: Input,
  read: (input: Input) => Promise<Result>,
): Promise<Result> {
  const field = NODE_FIELDS.find((name) => Reflect.get(input, name) !== undefined);
  const given: unknown = field && Reflect.get(input, field);
  if (!field || typeof given !== "string" || isUuid(given)) return read(input);
  try {
    if (isShortId(given)) return await read(input);
  } catch (error) {
    const isUnknown = error instanceof WikiError && error.code === "not_found";
    if (!isUnknown || error.details.node_id !== given) throw error;
  }
  const found = await nodesTitled(db, permittedWikiId(reader, "read"), [given]);
  return read({ ...input, [field]: onlyNamesake(given, found) });
}
