import { CallError, isUnanswered } from "@aiwiki/client/call-error";
import { type Endpoint, endpoints } from "@aiwiki/protocol/endpoints";
import type { z } from "zod";
import { failureCode, isGone } from "@/data/failure";
import { useConnection } from "@/data/online";
import { type Account, currentAccount } from "@/data/session";
import { honourErasures } from "./erasures";
import { forgetOtherWikis, forgetPage, forgetWiki } from "./forget";
import { isKept, keepReply, readStoredReply } from "./stored-replies";

/** Makes a read. The tree and pages are stored as they arrive, and come from there when offline. */
export function readThrough<Input extends z.ZodObject, Output extends z.ZodType>(
  endpoint: Endpoint<Input, Output>,
  input: z.input<Input>,
  signal?: AbortSignal,
): Promise<z.output<Output>> {
  if (!isKept(endpoint)) return readFromServer(endpoint, input, signal);
  return readOrRecall(endpoint, input, signal, () => readStoredReply(endpoint, input));
}

/** Like `readThrough`, for a read whose offline answer `recall` puts together from several replies. */
export async function readOrRecall<Input extends z.ZodObject, Output extends z.ZodType, Recalled>(
  endpoint: Endpoint<Input, Output>,
  input: z.input<Input>,
  signal: AbortSignal | undefined,
  recall: () => Promise<Recalled | undefined>,
): Promise<z.output<Output> | Recalled> {
  try {
    if (!useConnection.getState().online) throw new CallError("unreachable", "Offline.", null);
    return await readFromServer(endpoint, input, signal);
  } catch (error) {
    if (!isUnanswered(error)) throw error;
    const recalled = await recall();
    if (recalled === undefined) throw error;
    useConnection.setState({ behind: true });
    return recalled;
  }
}

/** Every reply and refusal also brings the device's store up to date. */
async function readFromServer<Input extends z.ZodObject, Output extends z.ZodType>(
  endpoint: Endpoint<Input, Output>,
  input: z.input<Input>,
  signal?: AbortSignal,
): Promise<z.output<Output>> {
  const account = currentAccount();
  const { client, cache } = account;
  try {
    const reply = await client.call(endpoint, input, { signal });
    if (isKept(endpoint)) keepReply(cache, endpoint, input, reply);
    noteWikiList(account, endpoint, reply);
    return reply;
  } catch (error) {
    if (isGone(error)) noteLoss(endpoint, input, error);
    throw error;
  }
}

function noteWikiList(account: Account, endpoint: Endpoint, reply: unknown): void {
  if (endpoint !== endpoints.listWikis) return;
  const { wikis } = endpoints.listWikis.output.parse(reply);
  void forgetOtherWikis(wikis.map(({ id }) => id));
  void honourErasures(account, wikis);
}

function noteLoss(endpoint: Endpoint, input: Record<string, unknown>, error: unknown): void {
  const { wiki_id: wikiId, node_id: nodeId } = input;
  if (typeof wikiId !== "string") return;
  if (endpoint === endpoints.readWiki) void forgetWiki(wikiId);
  // Elsewhere, "not_found" may be about something else than the node, such as one of its versions.
  const pageIsGone = endpoint === endpoints.readPage || failureCode(error) === "node_deleted";
  if (pageIsGone && typeof nodeId === "string") void forgetPage(wikiId, nodeId);
}
