import { type Endpoint, endpoints } from "@aiwiki/protocol/endpoints";
import { outlineSchema, pageSchema } from "@aiwiki/protocol/nodes";
import { z } from "zod";
import { scopeOf } from "@/data/query-client";
import { currentAccount } from "@/data/session";
import type { ReplyCache } from "./reply-cache";
import { StoredWiki } from "./stored-wiki";

/** What it takes to get from a cold start to a page. */
const KEPT = new Set<Endpoint>([
  endpoints.listWikis,
  endpoints.readWiki,
  endpoints.readOutline,
  endpoints.readPage,
]);

/** Stored in place of a page's reply, so that older replies that hold the page don't bring it back. */
const deletionSchema = z.object({ deleted_id: z.string() });
export type Deletion = z.infer<typeof deletionSchema>;

const evidenceSchema = z.union([pageSchema, outlineSchema, deletionSchema]);

export function isKept(endpoint: Endpoint): boolean {
  return KEPT.has(endpoint);
}

export function replyName(endpoint: Endpoint, input: object): string {
  return `${endpoint.path} ${JSON.stringify(input)}`;
}

export function keepReply(
  cache: ReplyCache,
  endpoint: Endpoint,
  input: object,
  reply: unknown,
): void {
  cache.writeSoon(scopeOf(input), replyName(endpoint, input), reply);
}

export async function readStoredReply<Input extends z.ZodObject, Output extends z.ZodType>(
  endpoint: Endpoint<Input, Output>,
  input: z.input<Input>,
): Promise<z.output<Output> | undefined> {
  const stored = await currentAccount().cache.read(scopeOf(input), replyName(endpoint, input));
  return endpoint.output.safeParse(stored).data;
}

/** All that this device knows of a wiki's tree and pages. */
export async function readStoredWiki(wikiId: string): Promise<StoredWiki> {
  const wiki = new StoredWiki();
  for (const stored of await currentAccount().cache.readScope(wikiId)) {
    const evidence = evidenceSchema.safeParse(stored).data;
    if (!evidence) continue;
    if ("deleted_id" in evidence) wiki.noteDeletion(evidence.deleted_id);
    else if ("sections" in evidence) wiki.notePage(evidence);
    else wiki.noteOutline(evidence);
  }
  return wiki;
}
