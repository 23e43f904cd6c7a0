import { nodePath, publicPagePath } from "@aiwiki/protocol/addresses";
import { fileIn, isPicture } from "@aiwiki/protocol/files";
import { markdownParser } from "@aiwiki/protocol/markdown/parser";
import type { HeadingLink } from "@aiwiki/protocol/nodes";
import { type LinkTitles, resolveNodeLink } from "@aiwiki/protocol/presentation/links";
import type { Destination, Image, Link, NodeLink, Span } from "@aiwiki/protocol/presentation/model";
import { EMPHASIS_TAGS } from "../../features/publishing/emphasis-tags";
import { headingElsewhere, publicHrefOf } from "../../features/publishing/page-links";
import type { DrawingWriter } from "./drawing-html";
import { fileLinkHtml, openablePictureHtml, type PageFiles, pictureHtml } from "./file-html";
import type { PageAnchors } from "./page-anchors";

/** Every text and attribute of the model passes through this. */
export const { escapeHtml } = markdownParser.utils;

export interface PageLinks extends PageFiles {
  titles: LinkTitles;
  anchors: PageAnchors;
  drawings: DrawingWriter;
  isInLink?: boolean;
  headingLinks?: readonly HeadingLink[] | undefined;
}

function hrefOf(destination: Exclude<Destination, { kind: "file" }>, page: PageLinks): string {
  switch (destination.kind) {
    case "outside":
      return destination.url;
    case "node":
      return nodePath(destination.id) + (destination.anchor ? `#${destination.anchor}` : "");
    case "public-page":
      return destination.path;
    case "heading":
      return (
        headingElsewhere(destination.anchor, page) ??
        `#${page.anchors.meantBy(destination.anchor) ?? destination.anchor}`
      );
  }
}

/** `label` is HTML. */
function missingHtml(label: string, { labels: { missing } }: PageLinks): string {
  return `<span class="missing"><s>${label || missing}</s>${label && ` (${missing})`}</span>`;
}

function linkHtml({ destination, title, spans }: Link, page: PageLinks): string {
  const label = spansHtml(spans, { ...page, isInLink: true });
  if (destination.kind === "file") {
    const file = fileIn(page.files, destination.id);
    return file ? fileLinkHtml(file, label, page) : missingHtml(label, page);
  }
  const tooltip = title === null ? "" : ` title="${escapeHtml(title)}"`;
  return `<a href="${escapeHtml(publicHrefOf(destination, page) ?? hrefOf(destination, page))}"${tooltip}>${label}</a>`;
}

function nodeLinkHtml(link: NodeLink, page: PageLinks): string {
  const { wikiSlug, titles } = page;
  const { id, label } = link;
  const live = resolveNodeLink(link, titles);
  if (live) {
    const href = publicPagePath(wikiSlug, { id, title: live.title });
    return `<a href="${escapeHtml(href)}">${escapeHtml(live.text)}</a>`;
  }
  return missingHtml(escapeHtml(label), page);
}

/** A file that is no picture, such as an embedded PDF, becomes a link. */
function ownImageHtml(image: Image, page: PageLinks): string {
  const file = fileIn(page.files, image.fileId);
  const alt = escapeHtml(image.alt);
  if (!file) return missingHtml(alt || page.labels.image, page);
  if (isPicture(file))
    return (page.isInLink ? pictureHtml : openablePictureHtml)(image, file, page);
  return page.isInLink ? alt || escapeHtml(file.name) : fileLinkHtml(file, alt, page);
}

function imageHtml({ url, alt, width, loading }: Image, { labels }: PageLinks): string {
  return loading.when === "at-once"
    ? `<img src="${escapeHtml(url)}" alt="${escapeHtml(alt)}"${width === null ? "" : ` width="${width}"`} loading="lazy" referrerpolicy="no-referrer">`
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
      return page.drawings.write(span);
    case "footnote-mark":
      return footnoteMarkHtml(span.number, page);
    case "anchor":
      return `<span id="${escapeHtml(page.anchors.of(span))}"></span>`;
    case "link":
      return linkHtml(span, page);
    case "node-link":
      return nodeLinkHtml(span, page);
    case "image":
      return span.fileId === null ? imageHtml(span, page) : ownImageHtml(span, page);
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
