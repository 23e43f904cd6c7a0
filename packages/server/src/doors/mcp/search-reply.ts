import type { SearchHit } from "@aiwiki/protocol/search";
import { cursorAfter } from "../../features/search/cursor";
import type { Hit } from "../../features/search/hits";
import type { Findings } from "../../features/search/search";
import { snippetOf } from "../../features/search/snippet";
import { goOn, nodeLine } from "./format";
import { fitting, sizeOf } from "./reply-size";

/** In characters, before the reply's budget shortens it. */
export const LONGEST_SNIPPET = 320;

// In estimated tokens. Five hits stay under 350 real ones.
const TOKENS = { hit: 65, id: 11, task: 80, title: 18, ancestor: 10, path: 16, leastSnippet: 10 };
/** The first hits are the likeliest to answer, so their snippets get more of the budget. */
const SNIPPET_SHARES = [4, 2];

// A little more than tokenizers find: long words, other alphabets and signs split into several.
const TOKEN = /[A-Z]?[a-z]{1,6}|[A-Z]{1,2}|\d{1,2}|[\u0370-\u06FF]{1,2}|\S/g;

function tokensIn(text: string): number {
  return text.match(TOKEN)?.length ?? 0;
}

function clip(text: string, tokens: number): string {
  if (text.length <= tokens) return text;
  const end = [...text.matchAll(TOKEN)][tokens]?.index;
  return end === undefined
    ? text
    : `${text
        .slice(0, end)
        .trimEnd()
        .replace(/\p{Cs}/u, "")}…`;
}

/** As many of the nearest ancestors as fit. The root is left out, unless it is the parent. */
function pathLine(path: SearchHit["path"]): string {
  const titles = path
    .slice(path.length > 1 ? 1 : 0)
    .map(({ title }) => clip(title, TOKENS.ancestor));
  const from = titles.findIndex((_, at) => tokensIn(titles.slice(at).join(" > ")) <= TOKENS.path);
  return [...(from > 0 ? ["…"] : []), ...titles.slice(from)].join(" > ");
}

function snippetLine({ snippet, excerpt }: Hit, most: number): { text: string; tokens: number } {
  let { text } = snippet;
  let tokens = tokensIn(text);
  for (let length = text.length; tokens > most; tokens = tokensIn(text)) {
    length = Math.floor((Math.min(length, text.length) * most) / tokens);
    text = snippetOf(excerpt, length).text;
  }
  return { text, tokens };
}

/** Each hit's snippet. What one leaves of its share of the tokens goes to those after it. */
function snippetLines(hits: readonly Hit[], tokens: number): string[] {
  let budget = tokens;
  let shares = hits.reduce((total, _, index) => total + (SNIPPET_SHARES[index] ?? 1), 0);
  return hits.map((hit, index) => {
    const share = SNIPPET_SHARES[index] ?? 1;
    const line = snippetLine(hit, Math.max(TOKENS.leastSnippet, (budget * share) / shares));
    budget -= line.tokens;
    shares -= share;
    return line.text;
  });
}

function taskLines(tasks: readonly string[], room: number): string {
  const lines = fitting(
    tasks.map((task) => `- [ ] ${clip(task, TOKENS.task)}`),
    room,
  );
  const hidden = tasks.length - lines.length;
  return [...lines, ...(hidden > 0 ? [`${hidden} more open tasks: see read_node.`] : [])].join(
    "\n",
  );
}

function headingOf(
  hit: Hit,
  previous: Hit | undefined,
  lineOf: typeof nodeLine,
): { text: string; tokens: number } {
  const divider = hit.partial && !previous?.partial ? "Partial matches:\n" : "";
  const title = clip(hit.title, TOKENS.title);
  const place = hit.path.length > 0 ? ` in ${pathLine(hit.path)}` : "";
  const day = (hit.written_at ?? hit.updated_at).slice(0, 10);
  const date = ` (${day}${hit.outside_period ? "; text below is not from then" : ""})`;
  return {
    text: divider + lineOf({ ...hit, title }) + place + date,
    tokens: tokensIn(divider + title + place + date) + TOKENS.id,
  };
}

/** The last line, where there are results after the first `shown` of this page. */
function moreLines(found: Findings, shown: number): string[] {
  const { results, total, total_is_estimate, next_cursor, place } = found;
  const cursor = shown < results.length ? cursorAfter(place, shown) : next_cursor;
  return cursor === null
    ? []
    : [`${total_is_estimate ? "About " : ""}${total} hits. ${goOn(cursor)}`];
}

export function searchReply(found: Findings, room: number, lineOf = nodeLine): string {
  const { results, corrections, place } = found;
  if (results.length === 0) {
    return place.offset > 0 ? "No more hits." : "No matches. Try other words, or read_outline.";
  }
  const notes = corrections.map(({ from, to }) => `No "${from}"; searched for "${to}".`);
  const headings = results.map((hit, index) => headingOf(hit, results[index - 1], lineOf));
  const frame = tokensIn([...notes, ...moreLines(found, results.length)].join(" "));
  const spent = headings.reduce((total, { tokens }) => total + tokens, frame);
  const texts = results.some(({ open_tasks }) => open_tasks)
    ? results.map(({ open_tasks = [] }) => taskLines(open_tasks, room / 2))
    : snippetLines(results, TOKENS.hit * Math.max(5, results.length) - spent);
  const entries = headings.map(({ text }, index) =>
    texts[index] ? `${text}\n${texts[index]}` : text,
  );
  const shown = fitting(entries, room - sizeOf(notes.join("\n")));
  return [...notes, ...shown, ...moreLines(found, shown.length)].join("\n");
}
