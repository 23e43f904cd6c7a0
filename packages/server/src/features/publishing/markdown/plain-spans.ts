import { texWithoutComments } from "@aiwiki/protocol/markdown/hidden-notes";
import { nodePath, publicPagePath } from "@aiwiki/protocol/addresses";
import { fileIn, type FilesById, isPicture, publicFilePath } from "@aiwiki/protocol/files";
import type { HeadingLink } from "@aiwiki/protocol/nodes";
import { type LinkTitles, resolveNodeLink } from "@aiwiki/protocol/presentation/links";
import type { Destination, Image, NodeLink, Span } from "@aiwiki/protocol/presentation/model";
import { publicHrefOf } from "../page-links";
import type { PlainSpan } from "./write-spans";

/** What a public wiki's bodies refer to. */
export interface WikiLinks {
  origin: string;
  wikiSlug: string;
  titles: LinkTitles;
  files: FilesById;
  headingLinks?: readonly HeadingLink[] | undefined;
}

export interface BodyLinks extends WikiLinks {
  /** The path and fragment to which a link's `#anchor` leads. */
  headingPath: (anchor: string) => string;
  /** Keeps the footnotes of one document's bodies apart. */
  footnotePrefix: string;
}

type Within = BodyLinks & { inLink?: boolean };

function text(content: string): PlainSpan {
  return { kind: "text", text: content };
}

function urlOf(destination: Destination, links: BodyLinks): string | undefined {
  const { origin, wikiSlug } = links;
  const page = publicHrefOf(destination, links);
  if (page !== null) return origin + page;
  switch (destination.kind) {
    case "outside":
      return destination.url;
    case "node":
      return origin + nodePath(destination.id);
    case "public-page":
      return origin + destination.path;
    case "heading":
      return origin + links.headingPath(destination.anchor);
    case "file": {
      const file = fileIn(links.files, destination.id);
      return file && origin + publicFilePath(wikiSlug, file);
    }
  }
}

function linked(label: string, url: string, { inLink }: Within): PlainSpan {
  return inLink ? text(label) : { kind: "link", url, title: null, spans: [text(label)] };
}

function plainNodeLink(link: NodeLink, within: Within): PlainSpan {
  const live = resolveNodeLink(link, within.titles);
  if (!live) return text(`${link.label} (missing)`.trimStart());
  const path = publicPagePath(within.wikiSlug, { id: link.id, title: live.title });
  return linked(live.text, within.origin + path, within);
}

function plainImage({ url, fileId, alt, width, loading }: Image, within: Within): PlainSpan {
  const file = fileIn(within.files, fileId);
  if (loading.when !== "at-once" || (fileId !== null && !file)) return text(`[${alt || "Image"}]`);
  if (!file) return { kind: "image", url, alt, width };
  const address = within.origin + publicFilePath(within.wikiSlug, file);
  return isPicture(file)
    ? { kind: "image", url: address, alt, width }
    : linked(alt || file.name, address, within);
}

function plainSpan(span: Span, within: Within): PlainSpan | PlainSpan[] {
  switch (span.kind) {
    case "text":
    case "code":
      return span.text === "" ? [] : { ...span };
    case "break":
      return span;
    case "formula": {
      const tex = texWithoutComments(span.tex).replace(/\s+/g, " ").trim();
      return tex === "" ? [] : { kind: "formula", tex };
    }
    case "anchor":
      return [];
    case "footnote-mark":
      return { kind: "footnote-mark", label: within.footnotePrefix + span.number };
    case "link": {
      const url = urlOf(span.destination, within);
      if (url === undefined) return [...joined(span.spans, within), text(" (missing)")];
      const spans = joined(span.spans, { ...within, inLink: true });
      return { kind: "link", url, title: span.title, spans };
    }
    case "node-link":
      return plainNodeLink(span, within);
    case "image":
      return plainImage(span, within);
    default:
      return { kind: span.kind, spans: joined(span.spans, within) };
  }
}

/** Text that follows text becomes one span, so that it is escaped as one. So does code. */
function joined(spans: readonly Span[], within: Within): PlainSpan[] {
  const result: PlainSpan[] = [];
  for (const span of spans.flatMap((each) => plainSpan(each, within))) {
    const last = result.at(-1);
    if (last?.kind === span.kind && "text" in last && "text" in span) last.text += span.text;
    else result.push(span);
  }
  return result;
}

/** A block's spans with only what its public page shows, and with every address whole. */
export function plainSpans(spans: readonly Span[], links: BodyLinks): PlainSpan[] {
  const all = joined(spans, links);
  const endsLine = (index: number): boolean => (all[index]?.kind ?? "break") === "break";
  const shown = all.filter((span, index) => {
    if (span.kind !== "text") return true;
    // What was left out may have had spaces beside it.
    if (endsLine(index - 1)) span.text = span.text.trimStart();
    if (endsLine(index + 1)) span.text = span.text.trimEnd();
    return span.text !== "";
  });
  while (shown.at(-1)?.kind === "break") shown.pop();
  return shown;
}
