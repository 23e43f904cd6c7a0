import { CallError } from "@aiwiki/client/call-error";
import { createWikiClient, type WikiClient } from "@aiwiki/client/wiki-client";
import { type Session, sessionSchema, type User } from "@aiwiki/protocol/accounts";
import { endpoints } from "@aiwiki/protocol/endpoints";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";
import { create } from "zustand";
import { readSecret, writeSecret } from "../device/secret-store";
import { ReplyCache } from "../offline/reply-cache";
import { useConnection } from "./online";
import { queryClient } from "./query-client";

const SESSION_KEY = "session";
const LAST_SERVER_KEY = "last-server";

// The token is stored with its server, so that it can never be read back beside another.
const storedSchema = sessionSchema.extend({ server: z.string() });

export interface Account {
  server: string;
  user: User;
  /** Holds the token, and sends it to `server` alone. */
  client: WikiClient;
  cache: ReplyCache;
}

interface SessionState {
  account: Account | null;
  /** The server of the last sign-in, for the picker to open on. */
  lastServer: string | null;
  /** Why there is no account. After "signed-out", Sign in doesn't lead back to the last screen. */
  ended: "signed-out" | "expired" | null;
}

export const useSession = create<SessionState>(() => ({
  account: null,
  lastServer: null,
  ended: null,
}));

function enter({ server, token, user }: z.infer<typeof storedSchema>): void {
  const account: Account = {
    server,
    user,
    cache: new ReplyCache(AsyncStorage, `${server} ${user.id}`),
    client: createWikiClient({
      server,
      token,
      onUnauthorized: () => void leave(account, "expired"),
    }),
  };
  useConnection.setState({ online: true });
  useSession.setState({ account, lastServer: server, ended: null });
}

async function leave(account: Account | null, ended: SessionState["ended"]): Promise<void> {
  // A late 401 for an earlier session must not end the present one.
  if (!account || useSession.getState().account !== account) return;
  useSession.setState({ account: null, ended });
  useConnection.setState({ online: true });
  queryClient.clear();
  await Promise.all([writeSecret(SESSION_KEY, null), account.cache.close()]);
}

export async function startSession(server: string, session: Session): Promise<void> {
  await leave(useSession.getState().account, null);
  const stored = { ...session, server };
  await writeSecret(SESSION_KEY, JSON.stringify(stored));
  await AsyncStorage.setItem(LAST_SERVER_KEY, server);
  enter(stored);
}

export async function restoreSession(): Promise<void> {
  useSession.setState({ lastServer: await AsyncStorage.getItem(LAST_SERVER_KEY) });
  const stored = storedSchema.safeParse(JSON.parse((await readSecret(SESSION_KEY)) ?? "null"));
  if (stored.success) enter(stored.data);
}

/** Works offline too: the server is told if it can be, and the device forgets in any case. */
export async function signOut(): Promise<void> {
  const { account } = useSession.getState();
  account?.client.call(endpoints.signOut, {}).catch(() => undefined);
  await leave(account, "signed-out");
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
