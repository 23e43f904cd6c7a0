import type { SearchHit, SearchResults } from "@aiwiki/protocol/search";
import { shortenSnippet } from "../../features/search/snippet";
import { nodeLine } from "./format";
import { fitting, sizeOf } from "./reply-size";

export const SEARCH_DESCRIPTION =
  'Full-text search; each hit has a snippet that often answers. Takes keywords, a whole question, or a "phrase". under_id keeps to one subtree. limit: default 5, at most 50.';

/** In characters, before the reply's budget shortens it. */
export const LONGEST_SNIPPET = 320;

// In estimated tokens. Five hits stay under 350 real ones.
const TOKENS = { hit: 62, id: 11, title: 18, ancestor: 10, path: 16, leastSnippet: 10 };
/** The first hits are the likeliest to answer, so their snippets get more of the budget. */
const SNIPPET_SHARES = [2.5, 1.5];

// A little more than tokenizers find: long words, other alphabets and signs split into several.
const TOKEN = /[A-Z]?[a-z]{1,6}|[A-Z]{1,2}|\d{1,2}|[\u0370-\u06FF]{1,2}|\S/g;

function tokensIn(text: string): number {
  return text.match(TOKEN)?.length ?? 0;
}

function clip(text: string, tokens: number): string {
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

function snippetLine(snippet: SearchHit["snippet"], tokens: number): string {
  let { text } = snippet;
  for (let length = text.length; tokensIn(text) > tokens;) {
    length = Math.floor((Math.min(length, text.length) * tokens) / tokensIn(text));
    text = shortenSnippet(snippet, length).text;
  }
  return text;
}

export function searchReply({ results, corrections }: SearchResults, room: number): string {
  if (results.length === 0) return "No matches. Try other words, or read_outline.";
  const notes = corrections.map(({ from, to }) => `No "${from}"; searched for "${to}".`);
  let budget = TOKENS.hit * Math.max(5, results.length) - tokensIn(notes.join(" "));
  const hits = results.map((hit, index) => {
    const divider = hit.partial && !results[index - 1]?.partial ? "Partial matches:\n" : "";
    const title = clip(hit.title, TOKENS.title);
    const place = hit.path.length > 0 ? ` in ${pathLine(hit.path)}` : "";
    budget -= tokensIn(divider + title + place) + TOKENS.id;
    const heading = divider + nodeLine({ ...hit, title }) + place;
    return { heading, snippet: hit.snippet, share: SNIPPET_SHARES[index] ?? 1 };
  });
  let shares = hits.reduce((total, { share }) => total + share, 0);
  const entries = hits.map(({ heading, snippet, share }) => {
    const text = snippetLine(snippet, Math.max(TOKENS.leastSnippet, (budget * share) / shares));
    budget -= tokensIn(text);
    shares -= share;
    return text === "" ? heading : `${heading}\n${text}`;
  });
  const shown = fitting(entries, room - sizeOf(notes.join("\n")));
  const hidden = entries.length - shown.length;
  const end = hidden > 0 ? [`${hidden} more hits don't fit. Add words, or give under_id.`] : [];
  return [...notes, ...shown, ...end].join("\n");
}
