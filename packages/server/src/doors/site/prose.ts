import { createAnchors } from "@aiwiki/protocol/presentation/headings";
import { linkTitle } from "@aiwiki/protocol/presentation/links";
import type { Block, List, ListItem, Row, Span, Table } from "@aiwiki/protocol/presentation/model";
import { presentBody } from "@aiwiki/protocol/presentation/present";
import { spansText } from "@aiwiki/protocol/presentation/text";
import { concat, escapeHtml, type PageLinks, spansHtml } from "./span-html";

export interface Prose {
  html: string;
  /** Its paragraphs as plain text, for a page's description. */
  opening: string;
}

const OPENING_CHARACTERS = 300;

/** Draws the bodies of one page as HTML, in reading order. */
export class ProseWriter {
  /** An id for a heading, unique on the page. */
  readonly anchorFor = createAnchors();
  private readonly origin: string;
  private readonly page: PageLinks;
  private opening = "";

  constructor(origin: string, page: PageLinks) {
    this.origin = origin;
    this.page = page;
  }

  /** Draws a body that stands under a heading of this level. */
  write(markdown: string, level: number): Prose {
    this.opening = "";
    const blocks = presentBody(markdown, { level, origin: this.origin, audience: "public" });
    return { html: this.blocks(blocks), opening: this.opening };
  }

  private blocks(blocks: readonly Block[]): string {
    return concat(blocks, (block) => this.block(block));
  }

  private block(block: Block): string {
    switch (block.kind) {
      case "paragraph":
        return `<p>${this.prose(block.spans)}</p>\n`;
      case "heading": {
        const id = escapeHtml(this.anchorFor(this.textOf(block.spans)));
        return `<h${block.level} id="${id}">${spansHtml(block.spans, this.page)}</h${block.level}>\n`;
      }
      case "code-block":
        return `<pre tabindex="0" dir="ltr"><code>${escapeHtml(block.text)}\n</code></pre>`;
      case "quote":
        return `<blockquote>${this.blocks(block.blocks)}</blockquote>\n`;
      case "rule":
        return "<hr>\n";
      case "list":
        return this.list(block);
      case "table":
        return this.table(block);
    }
  }

  private prose(spans: readonly Span[]): string {
    if (this.opening.length < OPENING_CHARACTERS) this.opening += `${this.textOf(spans)} `;
    return spansHtml(spans, this.page);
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
        (block === blocks[0] && task ? this.taskBox(task) : "") + this.prose(block.spans);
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
    return `<div class="table" tabindex="0"><table><thead>${this.row(head, "th")}</thead>${body && `<tbody>${body}</tbody>`}</table></div>`;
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

  private textOf(spans: readonly Span[]): string {
    const titleOf = (id: string): string => linkTitle(id, this.page.titles) ?? "";
    return spansText(spans, { titleOf, images: false });
  }
}
