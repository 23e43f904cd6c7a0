import { canonicalTarget, mayHoldNodeLinks, NODE_LINK_PATTERN } from "./node-link-rules";
import { markdownParser } from "./parser";

/** A node link outside code, with its place in the source. */
export interface NodeLink {
  /** A uuid or short id in lower case, an @ref, or whatever else was typed. */
  target: string;
  /** The label as typed, or null for a link that shows its target's title. */
  label: string | null;
  start: number;
  end: number;
}

/** The source of a link, pointed at another target. */
export function retargetNodeLink(source: string, target: string): string {
  return source.replace(/(: ?)@?[\w-]+/, (_, before: string) => before + target);
}

export function findNodeLinks(markdown: string): NodeLink[] {
  if (!mayHoldNodeLinks(markdown)) return [];
  // Inline tokens carry no offsets, so each candidate's number takes the place of its target.
  const candidates: NodeLink[] = [];
  const numbered = markdown.replace(
    NODE_LINK_PATTERN,
    (link: string, target: string, label: string | undefined, start: number) => {
      const number = candidates.length;
      candidates.push({
        target: canonicalTarget(target),
        label: label ?? null,
        start,
        end: start + link.length,
      });
      return retargetNodeLink(link, String(number));
    },
  );
  const links = new Set<string>();
  for (const block of markdownParser.parse(numbered, {})) {
    for (const token of block.children ?? []) {
      if (token.type === "node_link") links.add(token.info);
    }
  }
  return candidates.filter((_, number) => links.has(String(number)));
}

/** The source with each of its links replaced by what `write` makes of it. */
export function replaceLinksIn<Link extends Pick<NodeLink, "start" | "end">>(
  markdown: string,
  links: readonly Link[],
  write: (link: Link, source: string, index: number) => string,
): string {
  let written = "";
  let from = 0;
  for (const [index, link] of links.entries()) {
    const source = markdown.slice(link.start, link.end);
    written += markdown.slice(from, link.start) + write(link, source, index);
    from = link.end;
  }
  return written + markdown.slice(from);
}
