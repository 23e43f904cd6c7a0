import { nodeAtAddress, nodePath, publicPagePath } from "@aiwiki/protocol/addresses";
import { markdownParser } from "@aiwiki/protocol/markdown/parser";
import { type LinkTitles, linkTitle, resolveNodeLink } from "@aiwiki/protocol/presentation/links";
import type {
  Destination,
  Emphasis,
  Image,
  Link,
  NodeLink,
  Span,
} from "@aiwiki/protocol/presentation/model";
import type { Labels } from "./labels";
import type { PageAnchors } from "./page-anchors";

/** Every text and attribute of the model passes through this. */
export const { escapeHtml } = markdownParser.utils;

export interface PageLinks {
  wikiSlug: string;
  titles: LinkTitles;
  labels: Labels;
  anchors: PageAnchors;
}

const EMPHASIS_TAGS: Record<Emphasis, string> = {
  strong: "strong",
  italic: "em",
  struck: "s",
  underlined: "u",
  marked: "mark",
  subscript: "sub",
  superscript: "sup",
  key: "kbd",
};

function hrefOf(destination: Destination, { anchors }: PageLinks): string {
  switch (destination.kind) {
    case "outside":
      return destination.url;
    case "node":
      return nodePath(destination.id) + (destination.anchor ? `#${destination.anchor}` : "");
    case "public-page":
      return destination.path;
    case "heading":
      return `#${anchors.meantBy(destination.anchor) ?? destination.anchor}`;
    case "file":
      return "#";
  }
}

/** The address of one of this wiki's nodes leads to its public page, and not to Sign in. */
function publicHrefOf(destination: Destination, { wikiSlug, titles }: PageLinks): string | null {
  const { id, anchor } =
    destination.kind === "node"
      ? destination
      : {
          id: destination.kind === "outside" ? nodeAtAddress(destination.url) : null,
          anchor: undefined,
        };
  const title = id && linkTitle(id, titles);
  return id && title
    ? publicPagePath(wikiSlug, { id, title }) + (anchor ? `#${anchor}` : "")
    : null;
}

function linkHtml({ destination, title, spans }: Link, page: PageLinks): string {
  const tooltip = title === null ? "" : ` title="${escapeHtml(title)}"`;
  return `<a href="${escapeHtml(publicHrefOf(destination, page) ?? hrefOf(destination, page))}"${tooltip}>${spansHtml(spans, page)}</a>`;
}

function nodeLinkHtml(link: NodeLink, { wikiSlug, titles, labels }: PageLinks): string {
  const { id, label } = link;
  const live = resolveNodeLink(link, titles);
  if (live) {
    const href = publicPagePath(wikiSlug, { id, title: live.title });
    return `<a href="${escapeHtml(href)}">${escapeHtml(live.text)}</a>`;
  }
  const { missing } = labels;
  return `<span class="missing"><s>${escapeHtml(label || missing)}</s>${label && ` (${missing})`}</span>`;
}

function imageHtml({ url, alt, loading }: Image, labels: Labels): string {
  return loading.when === "at-once"
    ? `<img src="${escapeHtml(url)}" alt="${escapeHtml(alt)}" loading="lazy" referrerpolicy="no-referrer">`
    : `<span class="missing">[${escapeHtml(alt) || labels.image}]</span>`;
}

function footnoteMarkHtml(number: number, { anchors }: PageLinks): string {
  const { note, mark } = anchors.ofFootnote(number);
  return `<sup><a href="#${note}"${anchors.cite(number) ? ` id="${mark}"` : ""}>[${number}]</a></sup>`;
}

function spanHtml(span: Span, page: PageLinks): string {
  switch (span.kind) {
    case "text":
      return escapeHtml(span.text);
    case "code":
      return `<code>${escapeHtml(span.text)}</code>`;
    case "break":
      return "<br>";
    case "formula":
      return `<code>${escapeHtml(span.tex)}</code>`;
    case "footnote-mark":
      return footnoteMarkHtml(span.number, page);
    case "anchor":
      return `<span id="${escapeHtml(page.anchors.of(span))}"></span>`;
    case "link":
      return linkHtml(span, page);
    case "node-link":
      return nodeLinkHtml(span, page);
    case "image":
      return imageHtml(span, page.labels);
    default:
      return `<${EMPHASIS_TAGS[span.kind]}>${spansHtml(span.spans, page)}</${EMPHASIS_TAGS[span.kind]}>`;
  }
}

export function spansHtml(spans: readonly Span[], page: PageLinks): string {
  return concat(spans, (span) => spanHtml(span, page));
}

/** Unlike `join`, this doesn't copy the text again at each level of nesting. */
export function concat<Part>(parts: readonly Part[], draw: (part: Part) => string): string {
  let html = "";
  for (const part of parts) html += draw(part);
  return html;
}
