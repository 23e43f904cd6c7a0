import { diagramWithoutComments, texWithoutComments } from "@aiwiki/protocol/markdown/hidden-notes";
import type {
  Block,
  Callout,
  Details,
  Footnote,
  List,
  ListItem,
  Property,
  Row,
  Span,
  Table,
} from "@aiwiki/protocol/presentation/model";
import { fenceFor, guardHeading } from "./escapes";
import { type BodyLinks, plainSpans } from "./plain-spans";
import { lineMarkdown, paragraphMarkdown } from "./write-spans";

const ALIGNMENTS = { center: ":-:", right: "--:" };
/** What a pair of `$$` would not keep as it is. */
const NEEDS_FENCE = /^$|^[\s"')\],;]|\n\s|\s$|[$`]|<!--|:\/\//;
/** What ends a paragraph with no blank line before it. */
const INTERRUPTS = /^(?:(?:[-+]|1[.)]) \S|```)/;

function line(spans: readonly Span[], links: BodyLinks): string {
  return lineMarkdown(plainSpans(spans, links));
}

/** Puts a marker before the text, and its other lines under the first. */
function hanging(marker: string, text: string, indent = marker.length + 1): string {
  const rest = text.replace(/\n(?!\n)/g, `\n${" ".repeat(indent)}`);
  return text === "" || text.startsWith("\n") ? marker + rest : `${marker} ${rest}`;
}

function quoted(text: string): string {
  return text
    .split("\n")
    .map((each) => (each === "" ? ">" : `> ${each}`))
    .join("\n");
}

function fenced(language: string, text: string): string {
  const fence = fenceFor(text, 3);
  return `${fence}${language}\n${text}\n${fence}`;
}

function itemMarkdown({ task, blocks }: ListItem, tight: boolean, links: BodyLinks): string {
  const text = blocksMarkdown(blocks, links, tight);
  if (task === null) return /^-(?: |\n|$)/.test(text) ? `\n${text}` : text;
  const box = task === "done" ? "[x]" : "[ ]";
  const hasLabel = blocksMarkdown(blocks.slice(0, 1), links) !== "";
  return hasLabel ? `${box} ${text}` : `${box}\n\n${text}`.trimEnd();
}

/** Only another marker parts a list from the one before it. */
function listMarkdown({ start, tight, items }: List, links: BodyLinks, isOther: boolean): string {
  const [bullet, stop] = isOther ? ["+", ")"] : ["-", "."];
  const markerAt = (index: number): string =>
    start === null ? bullet : Math.min(start + index, 999_999_999) + stop;
  return items
    .map((item, index) => hanging(markerAt(index), itemMarkdown(item, tight, links)))
    .join(tight ? "\n" : "\n\n");
}

function tableMarkdown({ head, rows }: Table, links: BodyLinks): string {
  if (head && rows.every(({ cells }) => cells.length === head.cells.length)) {
    const texts = ({ cells }: Row): string[] =>
      cells.map(({ spans }) => line(spans, links).replaceAll("|", "\\|"));
    const rule = head.cells.map(({ align }) => (align ? ALIGNMENTS[align] : "---"));
    return [texts(head), rule, ...rows.map(texts)]
      .map((row) => `| ${row.join(" | ")} |`)
      .join("\n");
  }
  const tagged = ({ cells }: Row, tag: string): string =>
    `<tr>${cells.map(({ spans }) => `<${tag}>${line(spans, links)}</${tag}>`).join("")}</tr>\n`;
  return `<table>\n${head ? tagged(head, "th") : ""}${rows.map((row) => tagged(row, "td")).join("")}</table>`;
}

function calloutMarkdown({ type, title, open, blocks }: Callout, links: BodyLinks): string {
  const fold = open ? "+" : "-";
  const heading = `[!${type.toUpperCase()}]${open === null ? "" : fold} ${line(title.spans, links)}`;
  const text = blocksMarkdown(blocks, links);
  const gap = /^\p{L}/u.test(text) ? "\n" : "\n\n";
  return quoted(heading.trimEnd() + (text && gap + text));
}

function detailsMarkdown({ title, open, blocks }: Details, links: BodyLinks): string {
  const opening = `<details${open ? " open" : ""}>\n<summary>${line(title.spans, links)}</summary>`;
  return [opening, blocksMarkdown(blocks, links), "</details>"].filter(Boolean).join("\n\n");
}

function footnoteMarkdown({ number, blocks }: Footnote, links: BodyLinks): string {
  const text = blocksMarkdown(blocks, links);
  const opensWithText = text === "" || blocks[0]?.kind === "paragraph";
  return hanging(`[^${links.footnotePrefix}${number}]:`, opensWithText ? text : `\n${text}`, 4);
}

function propertyItem({ name, spans }: Property): ListItem {
  const label: Span = { kind: "text", text: name && `${name}: ` };
  return { kind: "item", task: null, blocks: [{ kind: "paragraph", spans: [label, ...spans] }] };
}

/** Front matter counts only at a document's very start, where a page has its title. */
export function propertiesAsList(properties: readonly Property[]): List {
  return { kind: "list", start: null, tight: true, items: properties.map(propertyItem) };
}

function blockMarkdown(block: Block, links: BodyLinks, isOtherList: boolean): string {
  switch (block.kind) {
    case "paragraph":
      return paragraphMarkdown(plainSpans(block.spans, links));
    case "heading":
      return hanging("#".repeat(block.level), guardHeading(line(block.spans, links)));
    case "code-block":
      return fenced(block.language ?? "", block.text);
    case "diagram":
      return fenced("mermaid", diagramWithoutComments(block.text));
    case "formula-block": {
      const tex = texWithoutComments(block.tex);
      return NEEDS_FENCE.test(tex) ? fenced("math", tex) : `$$\n${tex}\n$$`;
    }
    case "quote":
      return quoted(blocksMarkdown(block.blocks, links));
    case "callout":
      return calloutMarkdown(block, links);
    case "details":
      return detailsMarkdown(block, links);
    case "rule":
      return "***";
    case "list":
      return listMarkdown(block, links, isOtherList);
    case "table":
      return tableMarkdown(block, links);
    case "properties":
      return listMarkdown(propertiesAsList(block.items), links, isOtherList);
    case "footnotes":
      return block.items.map((note) => footnoteMarkdown(note, links)).join("\n\n");
    case "anchor":
      return "";
  }
}

export function blocksMarkdown(blocks: readonly Block[], links: BodyLinks, tight = false): string {
  let markdown = "";
  let previous: Block | undefined;
  let listsInRow = 0;
  for (const block of blocks) {
    const text = blockMarkdown(block, links, listsInRow % 2 === 1);
    if (text === "") continue;
    const followsClosely =
      previous?.kind === "code-block" || (previous?.kind === "paragraph" && INTERRUPTS.test(text));
    if (previous) markdown += tight && followsClosely ? "\n" : "\n\n";
    markdown += text;
    previous = block;
    listsInRow = block.kind === "list" || block.kind === "properties" ? listsInRow + 1 : 0;
  }
  return markdown;
}
