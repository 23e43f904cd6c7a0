import { createWikiClient } from "@aiwiki/client/wiki-client";
import { endpoints } from "@aiwiki/protocol/endpoints";
import { z } from "zod";
import { readSecret, writeSecret } from "@/device/secret-store";
import { failureCode } from "./failure";

const KEY = "abandoned-sessions";
const WAIT_MS = { first: 1000, longest: 30_000 };

const abandonedSchema = z.object({ server: z.string(), token: z.string() });
type Abandoned = z.infer<typeof abandonedSchema>;

let nextTry: ReturnType<typeof setTimeout> | undefined;

async function readAll(): Promise<Abandoned[]> {
  return abandonedSchema.array().parse(JSON.parse((await readSecret(KEY)) ?? "[]"));
}

function writeAll(sessions: Abandoned[]): Promise<void> {
  return writeSecret(KEY, sessions.length > 0 ? JSON.stringify(sessions) : null);
}

/** Whether the session is over now. */
function endOnServer(session: Abandoned): Promise<boolean> {
  return createWikiClient(session)
    .call(endpoints.signOut, {})
    .then(
      () => true,
      (error: unknown) => failureCode(error) === "unauthorized",
    );
}

/** Keeps a session that this device gives up until its server has ended it too. */
export async function abandonSession({ server, token }: Abandoned): Promise<void> {
  try {
    await writeAll([...(await readAll()), { server, token }]);
  } catch {
    // A full storage must not hold up a sign-out.
    void endOnServer({ server, token });
  }
}

/** Tries again, ever less often, for as long as a server is out of reach. */
export async function endAbandonedSessions(waitMs: number = WAIT_MS.first): Promise<void> {
  const sessions = await readAll().catch(() => []);
  const over = await Promise.all(sessions.map(endOnServer));
  const ended = new Set(sessions.filter((_, index) => over[index]).map(({ token }) => token));
  // Read again, as another may have been added meanwhile.
  if (ended.size > 0) await writeAll((await readAll()).filter(({ token }) => !ended.has(token)));
  if (ended.size === sessions.length) return;
  clearTimeout(nextTry);
  const longer = Math.min(waitMs * 2, WAIT_MS.longest);
  nextTry = setTimeout(() => void endAbandonedSessions(longer), waitMs);
}
