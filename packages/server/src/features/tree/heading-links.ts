import { LIMITS } from "@aiwiki/protocol/limits";
import type { HeadingLink, Page } from "@aiwiki/protocol/nodes";
import { anchorsMeantBy } from "@aiwiki/protocol/presentation/places";
import { sql } from "kysely";
import { permittedWikiId, type Reader } from "../access/permissions";
import { type Database, rowsOf } from "../../database/connect";
import { nodeAt } from "../../database/node-fragments";
import { type Anchors, anchorsJob, mayLinkToHeading, type NodeText } from "../links/anchors";
import { walkOutline } from "./outline";
import { unlessGone } from "./reading-order";

const MOST_ANCHORS = 500;
/** A document that was split is no deeper than markdown's headings. */
const DOCUMENT = { depth: 6, nodes: 1000, bytes: 5 * LIMITS.bodyBytes };

function placeAt({ places }: Anchors, anchor: string): ReturnType<typeof places.get> {
  return anchorsMeantBy(anchor)
    .map((meant) => places.get(meant))
    .find(Boolean);
}

/** A subtree's titles, with those of its first bodies that may hold a writer's id. */
async function readDocument(
  db: Database,
  reader: Reader,
  nodeId: string,
  depth: number,
): Promise<{ nodes: NodeText[]; isWhole: boolean }> {
  const wikiId = permittedWikiId(reader, "read");
  const request = { nodeId, depth, limit: DOCUMENT.nodes };
  const outline = await walkOutline(db, reader, request).catch(unlessGone);
  if (!outline) return { nodes: [], isWhole: false };
  const all = [outline.top, ...outline.below];
  let bytes = 0;
  const searched = all.filter((node) => (bytes += node.body_bytes) <= DOCUMENT.bytes);
  const rows = await rowsOf(
    db,
    sql<Pick<NodeText, "id" | "body_md">>`
    select n.id, n.body_md
    from unnest(${searched.map(({ id }) => id)}::uuid[]) as wanted (id), ${nodeAt(wikiId, "wanted.id")} n
    where strpos(n.body_md, ' id=') > 0 or strpos(n.body_md, '<a name=') > 0`,
  );
  const bodies = new Map(rows.map(({ id, body_md }) => [id, body_md]));
  return {
    nodes: all.map(({ id, title }) => ({ id, title, body_md: bodies.get(id) ?? "" })),
    isWhole: outline.next_cursor === null,
  };
}

/**
 * Where the page's `#anchor` links, and `asked`, lead when that is not on the page. Splitting a
 * document leaves them in other nodes, so each is sought under the page, then under its parent, and
 * so on. The root's children are each a document of their own, so only their titles count.
 */
export async function readHeadingLinks(
  db: Database,
  reader: Reader,
  { node, sections, link_titles }: Pick<Page, "node" | "sections" | "link_titles">,
  asked?: string,
): Promise<HeadingLink[] | undefined> {
  const shown = [node, ...sections];
  if (!asked && !shown.some(({ body_md }) => mayLinkToHeading(body_md))) return undefined;
  const own = await anchorsJob(shown, link_titles);
  const sought = new Set(
    [asked ?? "", ...own.linked]
      .filter((anchor) => anchor && !placeAt(own, anchor))
      .slice(0, MOST_ANCHORS),
  );

  const found: HeadingLink[] = [];
  const line = node.child_count > 0 ? [...node.path, node] : node.path;
  for (const top of line.slice(-DOCUMENT.depth - 1).reverse()) {
    if (sought.size === 0) break;
    const depth = top === node.path[0] ? 1 : DOCUMENT.depth;
    const { nodes, isWhole } = await readDocument(db, reader, top.id, depth);
    const anchors = await anchorsJob(
      depth > 1 ? nodes : nodes.map((one) => ({ ...one, body_md: "" })),
      link_titles,
    );
    const titles = new Map(nodes.map(({ id, title }) => [id, title]));
    for (const anchor of sought) {
      const place = placeAt(anchors, anchor);
      if (!place) continue;
      sought.delete(anchor);
      found.push({ anchor, ...place, title: titles.get(place.id) ?? "" });
    }
    if (!isWhole) break;
  }
  return found;
}
