import { WikiError } from "@aiwiki/protocol/errors";
import type { Reader } from "../access/permissions";
import { countAttempt, type RateLimit } from "../accounts/rate-limit";
import { type Publication, type PublicWiki, whilePublic } from "./public-wiki";

export function visitorOf(wiki: PublicWiki): Reader {
  return { role: "visitor", wiki };
}

/** A member is told a deleted node's title, which no public page shows. */
function withoutDeletedTitle(error: unknown): never {
  const isDeleted = error instanceof WikiError && error.code === "node_deleted";
  throw isDeleted ? new WikiError("node_deleted", "This page was deleted.") : error;
}

/** Reads as anyone at all may. */
export function asVisitor<Result>(
  publication: Publication,
  read: (visitor: Reader) => Promise<Result>,
): Promise<Result> {
  return whilePublic(publication, () =>
    read(visitorOf(publication.wiki)).catch(withoutDeletedTitle),
  );
}

export const UNCACHED_READS: RateLimit = {
  what: "calls without a token",
  attempts: 1200,
  seconds: 60,
};

/** For what no cache stands before, as one does before pages. */
export async function countUncached({ db }: Publication, readerAddress: string): Promise<void> {
  await countAttempt(db, UNCACHED_READS, readerAddress);
}

export async function answerPublicCall<Result>(
  publication: Publication,
  readerAddress: string,
  answer: () => Promise<Result>,
): Promise<Result> {
  await countUncached(publication, readerAddress);
  return asVisitor(publication, answer);
}
