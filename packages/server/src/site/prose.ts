import { publicPagePath } from "@aiwiki/protocol/addresses";
import { createMarkdownParser } from "@aiwiki/protocol/markdown/parser";
import { inlineText } from "@aiwiki/protocol/markdown/plain-text";
import Slugger from "github-slugger";
import type { Token } from "markdown-it";
import type { Labels } from "./labels";

export interface Prose {
  html: string;
  /** Its paragraphs as plain text, for a page's description. */
  opening: string;
}

export interface ProseWriter {
  /** Renders a body that stands under a heading of this level. */
  write(markdown: string, level: number): Prose;
  /** An id for a heading, unique on the page. */
  anchorFor(title: string): string;
}

interface PageLinks {
  wikiSlug: string;
  titles: Readonly<Record<string, string>>;
  labels: Labels;
}

// A relative link has nothing to be relative to, so it stays text, as in the app.
const FOLLOWABLE = /^(?:https?:|mailto:|tel:|#|\/n\/|\/w\/)/i;
const LOADABLE = /^(?:https:|data:image\/)/i;
const OPENING_CHARACTERS = 300;

const parser = createMarkdownParser();
const { escapeHtml } = parser.utils;

/** The parser escapes users' text. This is the only way in which other HTML gets into a body. */
function writeAs(token: Token, html: string): void {
  token.type = "html_inline";
  token.content = html;
}

function nodeLinkHtml({ info: id, content: label }: Token, page: PageLinks): string {
  const title = Object.hasOwn(page.titles, id) ? page.titles[id] : undefined;
  if (title !== undefined) {
    const href = publicPagePath(page.wikiSlug, { id, title });
    return `<a href="${escapeHtml(href)}">${escapeHtml(label || title)}</a>`;
  }
  const { missing } = page.labels;
  return `<span class="missing"><s>${escapeHtml(label || missing)}</s>${label && ` (${missing})`}</span>`;
}

function imageHtml(token: Token, labels: Labels): string {
  const source = String(token.attrGet("src"));
  const alt = escapeHtml(inlineText(token.children ?? []));
  return LOADABLE.test(source)
    ? `<img src="${escapeHtml(source)}" alt="${alt}" loading="lazy" referrerpolicy="no-referrer">`
    : `<span class="missing">[${alt || labels.image}]</span>`;
}

function adaptInline(tokens: Token[], page: PageLinks): void {
  let isFollowable = true;
  for (const token of tokens) {
    if (token.type === "link_open") isFollowable = FOLLOWABLE.test(String(token.attrGet("href")));
    if (token.tag === "a" && !isFollowable) writeAs(token, "");
    else if (token.type === "node_link") writeAs(token, nodeLinkHtml(token, page));
    else if (token.type === "image") writeAs(token, imageHtml(token, page.labels));
    else if (token.type === "task_box") {
      const [state, label] =
        token.info === "done" ? [" checked", page.labels.done] : ["", page.labels.toDo];
      writeAs(token, `<input type="checkbox" disabled${state} aria-label="${label}">`);
    }
  }
}

function adaptBlock(token: Token, level: number): void {
  if (token.type === "heading_open" || token.type === "heading_close") {
    token.tag = `h${Math.min(6, level + Math.max(1, Number(token.tag.slice(1)) - 1))}`;
  } else if (token.type === "table_open") {
    writeAs(token, '<div class="table" tabindex="0"><table>');
  } else if (token.type === "table_close") {
    writeAs(token, "</table></div>");
  } else if (token.type === "fence" || token.type === "code_block") {
    writeAs(token, `<pre tabindex="0" dir="ltr"><code>${escapeHtml(token.content)}</code></pre>`);
  } else if (token.type === "th_open" || token.type === "td_open") {
    // The Content-Security-Policy allows no style attribute.
    const side = /center|right/.exec(String(token.attrGet("style")))?.[0];
    token.attrs = side ? [["class", side]] : null;
  }
}

function textOf(tokens: Token[], { titles }: PageLinks): string {
  return tokens
    .map((token) => {
      if (token.type === "image") return "";
      const isTitled = token.type === "node_link" && Object.hasOwn(titles, token.info);
      return inlineText([token]) || (isTitled ? titles[token.info] : "");
    })
    .join("");
}

/** Renders the bodies of one page. */
export function createProseWriter(page: PageLinks): ProseWriter {
  const slugger = new Slugger();
  function anchorFor(title: string): string {
    return slugger.slug(title) || slugger.slug("section");
  }

  function write(markdown: string, level: number): Prose {
    const tokens = parser.parse(markdown, {});
    let opening = "";
    tokens.forEach((token, index) => {
      adaptBlock(token, level);
      const holder = tokens[index - 1];
      if (!token.children || !holder) return;
      if (holder.type === "heading_open") {
        holder.attrSet("id", anchorFor(textOf(token.children, page)));
      } else if (holder.type === "paragraph_open" && opening.length < OPENING_CHARACTERS) {
        opening += `${textOf(token.children, page)} `;
      }
      adaptInline(token.children, page);
    });
    return { html: parser.renderer.render(tokens, parser.options, {}), opening };
  }

  return { write, anchorFor };
}
