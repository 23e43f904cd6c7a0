import type { Session } from "@aiwiki/protocol/accounts";
import { WikiError } from "@aiwiki/protocol/errors";
import { sql } from "kysely";
import { type Caller, requirePerson, SESSIONS_KEPT_SINCE } from "../access/authenticate";
import { hashToken, newSecret } from "../access/tokens";
import type { Database } from "../../database/connect";
import { limitGuess, rememberPlace } from "./guesses";
import { hashPassword, matchesPassword } from "./password-hash";
import { type Account, findAccount } from "./users";

function wrongCredentials(): WikiError {
  return new WikiError("wrong_credentials", "The handle or the password is wrong.");
}

/**
 * Starts a session only while the password is still the one that was checked. The row lock makes a
 * change of password either come first, or wait and then end this session with the others.
 */
export async function startSession(
  db: Database,
  { user, passwordHash }: Account,
  token = newSecret("session"),
): Promise<Session> {
  const { numAffectedRows } = await sql`
    insert into sessions (token_hash, user_id)
    select ${hashToken(token)}, id from users
    where id = ${user.id} and password_hash = ${passwordHash} for share`.execute(db);
  if (numAffectedRows === 0n) throw wrongCredentials();
  return { token, user };
}

export async function signIn(
  db: Database,
  { handle, password }: { handle: string; password: string },
  address: string,
): Promise<Session> {
  const account = await findAccount(db, handle);
  const isRight = await limitGuess(db, { handle, account, place: { address } }, async () => {
    if (account) return matchesPassword(password, account.passwordHash);
    // Takes as long as a wrong password, so the time doesn't tell which handles exist.
    await hashPassword(password);
    return false;
  });
  if (!account || !isRight) throw wrongCredentials();
  const session = await startSession(db, account);
  await rememberPlace(db, account.user.id, address);
  return session;
}

export async function signOut(db: Database, caller: Caller): Promise<void> {
  requirePerson(caller);
  await db.deleteFrom("sessions").where("token_hash", "=", caller.tokenHash).execute();
}

export async function dropExpiredSessions(db: Database): Promise<void> {
  await db.deleteFrom("sessions").where("last_used_at", "<=", SESSIONS_KEPT_SINCE).execute();
}
