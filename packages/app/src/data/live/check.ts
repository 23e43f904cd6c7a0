import { isUnanswered } from "@aiwiki/client/call-error";
import { endpoints } from "@aiwiki/protocol/endpoints";
import type { Wiki } from "@aiwiki/protocol/wikis";
import { isGone } from "@/data/failure";
import { honourErasures } from "@/data/offline/erasures";
import { forgetWiki } from "@/data/offline/forget";
import { useConnection } from "@/data/online";
import { queryClient, queryKeyOf, refreshQueries } from "@/data/query-client";
import { type Account, useSession } from "@/data/session";

const TIMEOUT_MS = 8000;

/** The state of each wiki for which its reads were last refreshed. */
const refreshedAt = new Map<string, string>();

/** Checking a page on another device leaves the revision as it is. */
function stateOf({ revision, unchecked, mark_revision }: Wiki): string {
  return `${revision} ${unchecked} ${mark_revision}`;
}

/** Asks whether the server is there and whether the open wiki has changed. Never raises a toast. */
export async function check(account: Account, wikiId: string | null): Promise<void> {
  const options = { timeoutMs: TIMEOUT_MS };
  let wiki: Wiki | null = null;
  let failure: unknown = null;
  try {
    if (wikiId === null) await account.client.call(endpoints.health, {}, options);
    else wiki = await account.client.call(endpoints.readWiki, { wiki_id: wikiId }, options);
  } catch (error) {
    failure = error;
  }
  if (useSession.getState().account !== account) return;
  if (isUnanswered(failure)) return goOffline();
  catchUp();
  if (wiki) await honourErasures(account, [wiki]);
  if (wiki) noteRevision(wiki);
  else if (wikiId !== null && isGone(failure)) await dropWiki(wikiId);
}

/** Makes up for the time offline, and for any single refresh that failed. */
function catchUp(): void {
  const { online, behind } = useConnection.getState();
  useConnection.setState({ online: true, behind: false });
  if (!online || behind) void refreshQueries();
  void queryClient.refetchQueries({
    type: "active",
    fetchStatus: "idle",
    predicate: ({ state }) => state.data !== undefined && !!state.error && !isGone(state.error),
  });
}

/** Screens that still wait for a first reply can have the stored one now. */
async function goOffline(): Promise<void> {
  if (!useConnection.getState().online) return;
  useConnection.setState({ online: false });
  await queryClient.cancelQueries();
  await queryClient.refetchQueries({
    type: "active",
    predicate: (query) => query.state.data === undefined,
  });
}

function noteRevision(wiki: Wiki): void {
  queryClient.setQueryData(queryKeyOf(endpoints.readWiki, { wiki_id: wiki.id }), wiki);
  if (refreshedAt.get(wiki.id) === stateOf(wiki)) return;
  refreshedAt.set(wiki.id, stateOf(wiki));
  void refreshQueries(wiki.id);
}

/** Notes the revision at which a wiki is first opened, before any of its pages is read. */
export function noteOpened(wiki: Wiki): void {
  if (!refreshedAt.has(wiki.id)) refreshedAt.set(wiki.id, stateOf(wiki));
}

/** The wiki was deleted, or the reader removed from it. */
async function dropWiki(wikiId: string): Promise<void> {
  await forgetWiki(wikiId);
  void refreshQueries("account");
}
