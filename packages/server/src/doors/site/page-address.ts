import { unescape as decodePercents } from "node:querystring";
import { isShortId, isUuid } from "@aiwiki/protocol/addresses";
import type { Request } from "express";
import type { Clues } from "../../features/publishing/nearest-pages";
import type { Continuation } from "../../features/publishing/reading";

export interface PageName extends Clues {
  extension: "" | ".md" | ".png";
}

const UUID_LENGTH = 36;
const EXTENSIONS = [".md", ".png"] as const;
// The llms.txt format puts the markdown of an address with no file name at the first of these.
const HOME_MARKDOWN = new Set(["index.html.md", "index.md"]);
const CURSOR = /^[\w-]{1,200}$/;

/** Reads the last part of an address: nothing for the home page, or an id and any words. */
export function readPageName(name: string, rootId: string): PageName {
  const extension = EXTENSIONS.find((each) => name.endsWith(each)) ?? "";
  const stem = name.slice(0, name.length - extension.length);
  if (stem === "" || HOME_MARKDOWN.has(name)) return { nodeId: rootId, words: "", extension };
  const start = stem.slice(0, UUID_LENGTH).toLowerCase();
  const nodeId = isUuid(start) || isShortId(start) ? start : undefined;
  const words = decodePercents(stem.slice(nodeId?.length)).replace(/[-_/]|\.html?$/g, " ");
  return { nodeId, words, extension };
}

export function readContinuation({ query: { after, links } }: Request): Continuation {
  if (typeof after === "string" && CURSOR.test(after)) return { after };
  return typeof links === "string" && CURSOR.test(links) ? { links } : {};
}

export function continuationQuery({ after, links }: Continuation): string {
  if (after !== undefined) return `?after=${after}`;
  return links === undefined ? "" : `?links=${links}`;
}
