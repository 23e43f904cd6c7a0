import { shortId } from "@aiwiki/protocol/addresses";
import { NODE_LINK_PATTERN } from "@aiwiki/protocol/markdown/node-link-rules";

/** For reading a diff: a link's uuid gives way to its short id and its target's title. */
export function withNamedLinks(markdown: string, titles: Record<string, string>): string {
  return markdown.replace(NODE_LINK_PATTERN, (link: string, target: string) =>
    Object.hasOwn(titles, target)
      ? link.replace(target, () => `${shortId(target)} ${titles[target]}`)
      : link,
  );
}
