import { CallError } from "@aiwiki/client/call-error";
import { type Endpoint, endpoints } from "@aiwiki/protocol/endpoints";
import type { z } from "zod";
import { isConnectionFailure, isGone } from "../data/failure";
import { useConnection } from "../data/online";
import { scopeOf } from "../data/query-client";
import { currentAccount } from "../data/session";
import type { ReplyCache } from "./reply-cache";

/** What it takes to get from a cold start to a page. */
const KEPT = new Set<Endpoint>([
  endpoints.listWikis,
  endpoints.locateNode,
  endpoints.readWiki,
  endpoints.readOutline,
  endpoints.readPage,
]);

/** Makes a read. The tree and pages are stored as they arrive, and come from there when offline. */
export async function readThrough<Input extends z.ZodObject, Output extends z.ZodType>(
  endpoint: Endpoint<Input, Output>,
  input: z.input<Input>,
  signal?: AbortSignal,
): Promise<z.output<Output>> {
  const { client, cache } = currentAccount();
  if (!KEPT.has(endpoint)) return client.call(endpoint, input, { signal });
  const scope = scopeOf(input);
  const name = `${endpoint.path} ${JSON.stringify(input)}`;
  try {
    if (!useConnection.getState().online) throw new CallError("unreachable", "Offline.", null);
    const reply = await client.call(endpoint, input, { signal });
    // Storage is synchronous in a browser, so the screen draws first.
    setTimeout(() => void cache.write(scope, name, reply), 250);
    forgetLostWikis(cache, endpoint, reply);
    return reply;
  } catch (error) {
    if (isGone(error)) void cache.forget((_, other) => other === name);
    if (!isConnectionFailure(error)) throw error;
    const stored = endpoint.output.safeParse(await cache.read(scope, name));
    if (!stored.success) throw error;
    useConnection.setState({ behind: true });
    return stored.data;
  }
}

function forgetLostWikis(cache: ReplyCache, endpoint: Endpoint, reply: unknown): void {
  if (endpoint !== endpoints.listWikis) return;
  const ids = new Set(endpoints.listWikis.output.parse(reply).wikis.map((wiki) => wiki.id));
  void cache.forget((scope) => scope !== "account" && !ids.has(scope));
}
