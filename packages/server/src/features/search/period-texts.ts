import { sql } from "kysely";
import { type Database, rowsOf } from "../../database/connect";
import { IS_WRITING, type Period } from "./filters";

/** Reads old versions. The tree does that, and lies above search, so it is handed in. */
export type TextReader = (
  db: Database,
  wikiId: string,
  wanted: readonly { id: string; version: number }[],
) => Promise<({ body_md: string } | undefined)[]>;

/** What a period did to a node. */
export interface Writing {
  /** The time of its last write in the period. */
  at: string;
  /** Its body before the first write and after the last. */
  before: string;
  after: string;
}

export async function readWritings(
  db: Database,
  wikiId: string,
  ids: readonly string[],
  { since, until }: Period,
  readTexts: TextReader,
): Promise<Map<string, Writing>> {
  const spans = await rowsOf(
    db,
    sql<{ id: string; at: string; first: number; last: number }>`
      select given.id, span.* from unnest(${ids}::uuid[]) given (id), lateral (
        select max(created_at) as at, min(version) as first, max(version) + 1 as last from node_versions
        where wiki_id = ${wikiId} and node_id = given.id and ${IS_WRITING}
          and created_at between ${since} and ${until}) span
      where span.at is not null`,
  );
  const wanted = spans.flatMap(({ id, first, last }) => [
    { id, version: first },
    { id, version: last },
  ]);
  const bodies = (await readTexts(db, wikiId, wanted)).map((text) => text?.body_md);
  return new Map(
    spans.map(({ id, at, first }, index) => {
      const [before = "", after = ""] = bodies.slice(2 * index, 2 * index + 2);
      return [id, { at, before: first === 0 ? "" : before, after }];
    }),
  );
}

/** The lines of `now` that `after` has and `before` lacks. */
export function linesGained(now: string, before: string, after: string): string {
  const had = new Set(before.split("\n"));
  const gained = new Set(after.split("\n").filter((line) => !had.has(line)));
  return now
    .split("\n")
    .filter((line) => gained.has(line))
    .join("\n");
}
