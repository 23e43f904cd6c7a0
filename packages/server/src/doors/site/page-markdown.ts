import { publicPagePath } from "@aiwiki/protocol/addresses";
import type { NodeLabel } from "@aiwiki/protocol/nodes";
import { titleLevel } from "@aiwiki/protocol/presentation/headings";
import { bodiesMarkdownJob } from "../../features/publishing/markdown/bodies";
import {
  escapeLabel,
  headingMarkdown,
  linkMarkdown,
} from "../../features/publishing/markdown/escapes";
import type { PublicPage } from "../../features/publishing/reading";
import type { Subpage } from "../../features/publishing/subpages";
import { continuationQuery } from "./page-address";

/** What a page shows, as one document. */
export async function pageMarkdown(
  origin: string,
  wikiSlug: string,
  { node, sections, subpages, link_titles: titles, files = {}, heading_links }: PublicPage,
): Promise<string> {
  const addressOf = (page: NodeLabel): string => `${origin}${publicPagePath(wikiSlug, page)}.md`;
  const item = (page: NodeLabel): string => `- ${linkMarkdown(page.title, addressOf(page))}`;

  function entryLines(entry: Subpage): string[] {
    const { summary, children, child_count } = entry;
    const unlisted = children.length > 0 ? child_count - children.length : 0;
    const listed = unlisted > 0 ? [linkMarkdown(`${unlisted} more`, addressOf(entry))] : [];
    return [
      item(entry) + (summary && `: ${escapeLabel(summary)}`),
      ...children.map((child) => `  ${item(child)}`),
      ...listed.map((link) => `  - ${link}`),
    ];
  }

  const own = { ...node, depth: 0 };
  const bodies = await bodiesMarkdownJob([own, ...sections], {
    origin,
    wikiSlug,
    titles,
    files,
    headingLinks: heading_links,
  });
  const after = subpages?.next_cursor ?? undefined;
  const contents = [
    ...(subpages?.entries.flatMap(entryLines) ?? []),
    ...(after ? [`- [More pages](${addressOf(node)}${continuationQuery({ after })})`] : []),
  ];
  const parts = [own, ...sections].flatMap(({ title, depth }, index) => [
    headingMarkdown(titleLevel(depth), title),
    bodies[index],
  ]);
  return `${[...parts, contents.join("\n")].filter(Boolean).join("\n\n")}\n`;
}
