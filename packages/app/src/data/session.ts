import { CallError } from "@aiwiki/client/call-error";
import { createWikiClient, type WikiClient } from "@aiwiki/client/wiki-client";
import { type Session, sessionSchema, type User } from "@aiwiki/protocol/accounts";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";
import { create } from "zustand";
import { clearOfferedFiles } from "@/device/offer-file";
import { onStorageChange } from "@/device/other-tabs";
import { pictureStorage } from "@/device/picture-storage";
import { readSecret, writeSecret } from "@/device/secret-store";
import { withMergedAsGone } from "./merges";
import { abandonSession, endAbandonedSessions } from "./abandoned-sessions";
import { PictureCache } from "./offline/picture-cache";
import { ReplyCache } from "./offline/reply-cache";
import { useConnection } from "./online";
import { queryClient } from "./query-client";

const SESSION_KEY = "session";
/** How the last session ended, for the tabs that follow. */
const ENDED_KEY = "session-ended";
const LAST_SERVER_KEY = "last-server";

// The token is stored with its server, so that it can never be read back beside another.
const storedSchema = sessionSchema.extend({ server: z.string() });
type StoredSession = z.infer<typeof storedSchema>;

const endingSchema = z.enum(["signed-out", "expired"]);
type Ending = z.infer<typeof endingSchema>;

export interface Account {
  server: string;
  user: User;
  /** Tells one session from another. */
  token: string;
  /** Sends the token to `server` alone. */
  client: WikiClient;
  cache: ReplyCache;
  pictures: PictureCache;
}

interface SessionState {
  account: Account | null;
  /** The server of the last sign-in, for the picker to open on. */
  lastServer: string | null;
  /** Why there is no account. After "signed-out", Sign in doesn't lead back to the last screen. */
  ended: Ending | null;
}

export const useSession = create<SessionState>(() => ({
  account: null,
  lastServer: null,
  ended: null,
}));

function accountOf({ server, token, user }: StoredSession): Account {
  const account: Account = {
    server,
    user,
    token,
    cache: new ReplyCache(AsyncStorage, `${server} ${user.id}`),
    pictures: new PictureCache(pictureStorage, user.id),
    client: withMergedAsGone(
      createWikiClient({ server, token, onUnauthorized: () => void end(account, "expired") }),
    ),
  };
  return account;
}

/** What can't be read counts as not stored. */
function readStored(): Promise<StoredSession | null> {
  return readSecret(SESSION_KEY)
    .then((text) => storedSchema.parse(JSON.parse(text ?? "null")))
    .catch(() => null);
}

/** Puts this tab on a session, or on none, with nothing left of the one before. */
async function switchTo(session: StoredSession | null, ended: Ending | null): Promise<void> {
  const { account: before, lastServer } = useSession.getState();
  if (before?.token === session?.token) return;
  useSession.setState({
    account: session && accountOf(session),
    lastServer: session?.server ?? lastServer,
    ended,
  });
  useConnection.setState({ online: true });
  queryClient.clear();
  if (!before) return;
  await Promise.allSettled([before.cache.close(), before.pictures.close(), clearOfferedFiles()]);
}

/** The stored session is the one that counts: every tab is on that one. */
async function followStored(): Promise<void> {
  const ended = endingSchema.catch("expired").parse(await AsyncStorage.getItem(ENDED_KEY));
  const stored = await readStored();
  await switchTo(stored, stored ? null : ended);
}

async function end(account: Account, ended: Ending): Promise<void> {
  // The end of an earlier session must not take the present one with it, whichever tab began that.
  await followStored();
  if (!isCurrent(account)) return;
  await Promise.allSettled([
    AsyncStorage.setItem(ENDED_KEY, ended),
    writeSecret(SESSION_KEY, null),
  ]);
  await switchTo(null, ended);
}

export async function startSession(server: string, session: Session): Promise<void> {
  // Another tab may have signed in while this one waited for the server.
  const replaced = await readStored();
  if (replaced && replaced.token !== session.token) await abandonSession(replaced);
  const stored = { ...session, server };
  await writeSecret(SESSION_KEY, JSON.stringify(stored));
  await AsyncStorage.setItem(LAST_SERVER_KEY, server);
  await switchTo(stored, null);
  void endAbandonedSessions();
}

export async function restoreSession(): Promise<void> {
  useSession.setState({ lastServer: await AsyncStorage.getItem(LAST_SERVER_KEY) });
  await followStored();
  void endAbandonedSessions();
}

/** Works offline too: the device forgets at once, and the server is told when it can be. */
export async function signOut(account: Account): Promise<void> {
  await abandonSession(account);
  await end(account, "signed-out");
  void endAbandonedSessions();
}

/** Follows the sign-ins and sign-outs of other tabs. Returns a way to stop. */
export function followOtherTabs(): () => void {
  return onStorageChange((key) => {
    if (key === null || key === SESSION_KEY) void restoreSession();
  });
}

/** Calls `handler` when another tab has changed keys with this prefix, unless it ended the session. */
export function onOtherTabWrite(account: Account, prefix: string, handler: () => void): () => void {
  return onStorageChange((key) => {
    if (key !== null && !key.startsWith(prefix)) return;
    void followStored().then(() => isCurrent(account) && handler());
  });
}

export function isCurrent(account: Account): boolean {
  return useSession.getState().account === account;
}

export function currentAccount(): Account {
  const { account } = useSession.getState();
  if (!account) throw new CallError("unauthorized", "Nobody is signed in.", 401);
  return account;
}

/** The signed-in client: `api().call(endpoints.x, input)`. */
export function api(): WikiClient {
  return currentAccount().client;
}
