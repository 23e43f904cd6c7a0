import { WikiError } from "@aiwiki/protocol/errors";
import type { NodeLabel } from "@aiwiki/protocol/nodes";
import { querySchema } from "@aiwiki/protocol/search";
import { sql } from "kysely";
import { permittedWikiId, type Reader } from "../access/permissions";
import type { RateLimit } from "../accounts/rate-limit";
import { type Database, rowsOf } from "../../database/connect";
import { nodeAt, nodeWithId } from "../../database/node-fragments";
import { readNode } from "../tree/read-node";
import type { Publication } from "./public-wiki";
import { searchPublicWiki } from "./searching";
import { readLevels, readTreeAround, type TreeLevel } from "./tree-around";
import { asVisitor } from "./visitor";

/** What can be read from an address that leads to no page. */
export interface Clues {
  nodeId: string | undefined;
  words: string;
}

export interface NearestPages {
  pages: NodeLabel[];
  tree: TreeLevel[];
}

const PAGES = { guessed: 3, around: 4 };
/** Apart from searches, so that a crawler's dead addresses don't use up a reader's. */
const GUESSES: RateLimit = { what: "guesses at a public page", attempts: 20, seconds: 60 };

/** A deleted node's nearest live ancestor, and that one's child on the way to it. */
async function findGap(
  db: Database,
  visitor: Reader,
  nodeId: string,
): Promise<{ id: string; below_id: string } | undefined> {
  const wikiId = permittedWikiId(visitor, "read");
  const [gap] = await rowsOf(
    db,
    sql<{ id: string; below_id: string }>`
    with recursive up as (
      select id, parent_id, deleted_at, null::uuid as below_id from ${nodeWithId(wikiId, nodeId)} gone
      union all
      select above.id, above.parent_id, above.deleted_at, up.id from up, ${nodeAt(wikiId, "up.parent_id")} above
      where up.deleted_at is not null)
    select id, below_id from up where deleted_at is null and below_id is not null`,
  );
  return gap;
}

async function guessPages(
  publication: Publication,
  words: string,
  readerAddress: string,
): Promise<NodeLabel[]> {
  const query = querySchema.safeParse(words).data;
  if (query === undefined) return [];
  try {
    const request = { query, limit: PAGES.guessed };
    return (await searchPublicWiki(publication, request, readerAddress, GUESSES)).results;
  } catch (error) {
    if (error instanceof WikiError && error.code === "rate_limited") return [];
    throw error;
  }
}

/** Pages that hold the address's words, then those around a deleted page, or else the wiki's first. */
export async function readNearestPages(
  publication: Publication,
  { nodeId, words }: Clues,
  readerAddress: string,
): Promise<NearestPages> {
  const { db, wiki } = publication;
  const guessed = await guessPages(publication, words, readerAddress);
  return asVisitor(publication, async (visitor) => {
    const gap = nodeId === undefined ? undefined : await findGap(db, visitor, nodeId);
    const parent = await readNode(db, visitor, gap?.id ?? wiki.root_node_id);
    const [around] = await readLevels(
      db,
      visitor,
      [{ parent, throughId: gap?.below_id }],
      PAGES.around,
    );
    const found = [
      ...guessed,
      ...(parent.path.length > 0 ? [parent] : []),
      ...(around?.rows ?? []),
    ];
    const pages = new Map(found.map(({ id, title }) => [id, { id, title }]));
    return {
      pages: [...pages.values()],
      tree: await readTreeAround(db, visitor, parent),
    };
  });
}
