import type { Token } from "markdown-it";
import { inlineText } from "../markdown/plain-text";
import { destinationOf, imageLoading } from "./links";
import type { Span, Surroundings } from "./model";

type Wrapper = Extract<Span, { spans: Span[] }>;

/** The span that an opening token starts. Null where its content stands without one. */
function wrapperFor(token: Token, { origin }: Surroundings): Wrapper | null {
  switch (token.type) {
    case "strong_open":
      return { kind: "strong", spans: [] };
    case "em_open":
      return { kind: "italic", spans: [] };
    case "s_open":
      return { kind: "struck", spans: [] };
    case "link_open": {
      const destination = destinationOf(String(token.attrGet("href")), origin);
      const title = token.attrGet("title")?.toString() ?? null;
      return destination && { kind: "link", destination, title, spans: [] };
    }
    default:
      return null;
  }
}

function leafFor(token: Token, { audience }: Surroundings): Span {
  switch (token.type) {
    case "softbreak":
      return { kind: "text", text: " " };
    case "hardbreak":
      return { kind: "break" };
    case "code_inline":
      return { kind: "code", text: token.content };
    case "node_link":
      return { kind: "node-link", id: token.info, label: token.content };
    case "image": {
      const url = String(token.attrGet("src"));
      const alt = inlineText(token.children ?? []);
      return { kind: "image", url, alt, loading: imageLoading(url, audience) };
    }
    default:
      return { kind: "text", text: token.content };
  }
}

function append(spans: Span[], span: Span): void {
  const last = spans.at(-1);
  if (span.kind !== "text") spans.push(span);
  else if (last?.kind === "text") last.text += span.text;
  else if (span.text !== "") spans.push(span);
}

/**
 * No span lies within another of its kind. That would show nothing more, and a run of asterisks
 * could nest them deeper than a renderer's stack.
 */
export function readSpans(tokens: readonly Token[], surroundings: Surroundings): Span[] {
  const outermost: Span[] = [];
  const open: Wrapper[] = [];
  // For each opening token that is not yet closed, whether it started a span.
  const started: boolean[] = [];
  for (const token of tokens) {
    const spans = open.at(-1)?.spans ?? outermost;
    if (token.nesting === 0) append(spans, leafFor(token, surroundings));
    else if (token.nesting === 1) {
      const wrapper = wrapperFor(token, surroundings);
      const starts = wrapper !== null && open.every(({ kind }) => kind !== wrapper.kind);
      started.push(starts);
      if (!starts) continue;
      spans.push(wrapper);
      open.push(wrapper);
    } else if (started.pop()) open.pop();
  }
  return outermost;
}
