import { CALLOUT_TONES } from "@aiwiki/protocol/presentation/callouts";
import type {
  Block,
  Callout,
  Footnote,
  Heading,
  List,
  ListItem,
  Properties,
  Row,
  Table,
} from "@aiwiki/protocol/presentation/model";
import type { Place } from "@aiwiki/protocol/presentation/places";
import { type PageNode, presentPage } from "../../features/publishing/present-page";
import { PageAnchors } from "./page-anchors";
import { concat, escapeHtml, type PageLinks, spansHtml } from "./span-html";

function fold(classes: string, open: boolean, title: string, content: string): string {
  return `<details class="${classes}"${open ? " open" : ""}><summary><span>${title}</span></summary>${content}</details>\n`;
}

/** Draws the bodies of one page as HTML, in reading order. */
export class ProseWriter {
  /** By node. */
  readonly bodies: ReadonlyMap<string, Block[]>;
  readonly places: Place[];
  readonly anchors: PageAnchors;
  private readonly page: PageLinks;

  constructor(origin: string, page: Omit<PageLinks, "anchors">, nodes: readonly PageNode[]) {
    ({ bodies: this.bodies, places: this.places } = presentPage(nodes, origin, page.titles));
    this.anchors = new PageAnchors(this.places);
    this.page = { ...page, anchors: this.anchors };
  }

  write(nodeId: string): string {
    this.anchors.startBody(nodeId);
    return this.blocks(this.bodies.get(nodeId) ?? []);
  }

  private blocks(blocks: readonly Block[]): string {
    return concat(blocks, (block) => this.block(block));
  }

  private block(block: Block): string {
    const { labels } = this.page;
    switch (block.kind) {
      case "paragraph":
        return `<p>${spansHtml(block.spans, this.page)}</p>\n`;
      case "heading":
        return this.heading(block);
      case "code-block":
      case "diagram":
      case "formula-block":
        return this.page.drawings.write(block);
      case "quote":
        return `<blockquote>${this.blocks(block.blocks)}</blockquote>\n`;
      case "callout":
        return this.callout(block);
      case "details": {
        const title = spansHtml(block.title.spans, this.page) || labels.details;
        return fold("fold", block.open, title, this.blocks(block.blocks));
      }
      case "rule":
        return "<hr>\n";
      case "list":
        return this.list(block);
      case "table":
        return this.table(block);
      case "properties":
        return this.properties(block);
      case "footnotes":
        return `<ol class="footnotes" aria-label="${labels.footnotes}">${concat(block.items, (note) => this.footnote(note))}</ol>\n`;
      case "anchor":
        return spansHtml([block], this.page);
    }
  }

  private heading(heading: Heading): string {
    const { level, spans } = heading;
    const id = escapeHtml(this.anchors.of(heading));
    const link = `<a class="anchor" href="#${id}" aria-label="${this.page.labels.sectionLink}"></a>`;
    return `<div class="head"><h${level} id="${id}">${spansHtml(spans, this.page)}</h${level}>${link}</div>\n`;
  }

  private callout({ type, title, open, blocks }: Callout): string {
    const classes = `callout tone-${CALLOUT_TONES[type]}`;
    const name = spansHtml(title.spans, this.page) || this.page.labels[type];
    return open === null
      ? `<div class="${classes}" role="note"><p><span>${name}</span></p>${this.blocks(blocks)}</div>\n`
      : fold(classes, open, name, this.blocks(blocks));
  }

  private properties({ open, items }: Properties): string {
    const html = concat(
      items,
      ({ name, spans }) => `<dt>${escapeHtml(name)}</dt><dd>${spansHtml(spans, this.page)}</dd>`,
    );
    return fold("fold properties", open, this.page.labels.properties, `<dl>${html}</dl>`);
  }

  private footnote({ number, cited, blocks }: Footnote): string {
    const { note, mark } = this.anchors.ofFootnote(number);
    const back = ` <a class="back" href="#${mark}" aria-label="${this.page.labels.backToText}">↩︎</a>`;
    const html = this.blocks(blocks).replace(/(?:<\/p>\n)?$/, (end) => (cited ? back : "") + end);
    return `<li id="${note}" value="${number}">${html}</li>`;
  }

  private list({ start, tight, items }: List): string {
    const html = concat(items, (item) => `<li>${this.item(item, tight)}</li>\n`);
    if (start === null) return `<ul>${html}</ul>\n`;
    return `<ol${start === 1 ? "" : ` start="${start}"`}>${html}</ol>\n`;
  }

  private item({ task, blocks }: ListItem, tight: boolean): string {
    return concat(blocks, (block) => {
      if (block.kind !== "paragraph") return this.block(block);
      const text =
        (block === blocks[0] && task ? this.taskBox(task) : "") + spansHtml(block.spans, this.page);
      return tight ? `${text}\n` : `<p>${text}</p>\n`;
    });
  }

  private taskBox(task: "open" | "done"): string {
    const { done, toDo } = this.page.labels;
    return task === "done"
      ? `<input type="checkbox" disabled checked aria-label="${done}">`
      : `<input type="checkbox" disabled aria-label="${toDo}">`;
  }

  private table({ head, rows }: Table): string {
    const body = concat(rows, (row) => this.row(row, "td"));
    return `<div class="table" tabindex="0"><table>${head ? `<thead>${this.row(head, "th")}</thead>` : ""}${body && `<tbody>${body}</tbody>`}</table></div>`;
  }

  private row({ cells }: Row, tag: "th" | "td"): string {
    // The Content-Security-Policy allows no style attribute.
    const html = concat(
      cells,
      ({ align, spans }) =>
        `<${tag}${align ? ` class="${align}"` : ""}>${spansHtml(spans, this.page)}</${tag}>`,
    );
    return `<tr>${html}</tr>\n`;
  }
}
