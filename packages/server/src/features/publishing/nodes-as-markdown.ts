import { shortId } from "@aiwiki/protocol/addresses";
import type { NodeLabel, OutlineNode, Section, WikiNode } from "@aiwiki/protocol/nodes";
import type { Reader } from "../access/permissions";
import { readFilesNamedIn } from "../files/file-details";
import { possibleTargets, readLinkTitles } from "../links/link-targets";
import { readHeadingLinks } from "../tree/heading-links";
import { walkOutline } from "../tree/outline";
import { readSections, takeBytes } from "../tree/page";
import { readNode, readNodeWithChildren } from "../tree/read-node";
import { bodiesMarkdownJob } from "./markdown/bodies";
import { noSuchPage, type Publication } from "./public-wiki";
import { asVisitor } from "./visitor";

/** All that an agent with no token learns of a node. */
export interface PublicNode extends Pick<
  OutlineNode,
  "id" | "title" | "parent_id" | "child_count"
> {
  markdown: string;
}

export interface PublicNodeDetails
  extends PublicNode, Pick<WikiNode, "path" | "updated_at" | "backlinks"> {
  children: (NodeLabel & { child_count: number })[];
}

const CHILDREN = 50;
const DESCENDANTS = 200;

async function withMarkdown(
  { db, wiki }: Publication,
  visitor: Reader,
  origin: string,
  node: WikiNode,
  sections: Section[],
): Promise<PublicNode[]> {
  const nodes = [node, ...sections];
  const texts = nodes.map(({ body_md }) => body_md);
  const titles = await readLinkTitles(db, visitor, possibleTargets(texts));
  const files = await readFilesNamedIn(db, visitor, texts);
  const headingLinks = await readHeadingLinks(db, visitor, { node, sections, link_titles: titles });
  const written = await bodiesMarkdownJob(
    [{ ...node, depth: 0 }, ...sections.map((section) => ({ ...section, depth: 0 }))],
    { origin, wikiSlug: wiki.slug, titles, files, headingLinks },
  );
  return nodes.map(({ id, title, parent_id, child_count }, index) => ({
    id,
    title,
    parent_id,
    child_count,
    markdown: written[index] ?? "",
  }));
}

export function readPublicNode(
  publication: Publication,
  origin: string,
  nodeId: string,
): Promise<PublicNodeDetails> {
  return asVisitor(publication, async (visitor) => {
    const { node, children } = await readNodeWithChildren(
      publication.db,
      visitor,
      nodeId,
      CHILDREN,
    );
    const [shown] = await withMarkdown(publication, visitor, origin, node, []);
    if (!shown) throw noSuchPage();
    return {
      ...shown,
      path: node.path,
      updated_at: node.updated_at,
      backlinks: node.backlinks,
      children: children.map(({ id, title, child_count }) => ({ id, title, child_count })),
    };
  });
}

/** The descendants after the cursor, until their stored bodies take about `bytes`. */
export function readPublicDescendants(
  publication: Publication,
  origin: string,
  request: { nodeId: string; depth: number; cursor: string | undefined },
  bytes: number,
): Promise<{ nodes: PublicNode[]; next_cursor: string | null }> {
  const { db } = publication;
  return asVisitor(publication, async (visitor) => {
    const { below, next_cursor } = await walkOutline(db, visitor, {
      ...request,
      limit: DESCENDANTS,
    });
    const batch = takeBytes(below, bytes);
    const cutAfter = batch.length < below.length ? batch.at(-1) : undefined;
    const sections = await readSections(db, visitor, batch, 0);
    const top = { ...(await readNode(db, visitor, request.nodeId)), body_md: "" };
    return {
      nodes: (await withMarkdown(publication, visitor, origin, top, sections)).slice(1),
      next_cursor: cutAfter ? shortId(cutAfter.id) : next_cursor,
    };
  });
}
