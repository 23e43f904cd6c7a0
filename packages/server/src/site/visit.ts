import { WikiError } from "@aiwiki/protocol/errors";
import type { Request, Response } from "express";
import type { Database } from "../database/connect";
import type { Setting } from "./pages/frame";
import type { PublicWiki, WikiFinder } from "./public-wiki";
import type { ReplyCache } from "./replies";

/** One anonymous request to a public wiki. */
export interface Visit {
  db: Database;
  cached: ReplyCache;
  findWiki: WikiFinder;
  request: Request;
  response: Response;
  origin: string;
  setting: Setting;
  wiki: PublicWiki;
}

export function noSuchPage(): WikiError {
  return new WikiError("not_found", "There is no such public page.");
}

/** What was just read may have been written after the wiki turned private. */
export async function requireStillPublic({ findWiki, wiki }: Visit): Promise<void> {
  if (!(await findWiki(wiki.slug))) throw noSuchPage();
}
