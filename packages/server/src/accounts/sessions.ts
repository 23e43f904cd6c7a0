import type { Session, User } from "@aiwiki/protocol/accounts";
import { WikiError } from "@aiwiki/protocol/errors";
import { hashToken, newSessionToken } from "../access/tokens";
import type { Database } from "../database/connect";
import { hashPassword, matchesPassword } from "./password-hash";
import { countAttempt, forgetAttempts, type RateLimit } from "./rate-limit";
import { findAccount, foldHandle } from "./users";

export const FAILED_SIGN_INS: RateLimit = { what: "failed sign-ins", attempts: 10, seconds: 300 };

/** The user with this handle and password, if there is one. Guesses are limited per handle. */
export async function checkPassword(
  db: Database,
  handle: string,
  password: string,
): Promise<User | undefined> {
  // Counted before the check, so that guesses sent all at once are limited too.
  await countAttempt(db, FAILED_SIGN_INS, foldHandle(handle));
  const account = await findAccount(db, handle);
  if (!account) {
    // Takes as long as a wrong password, so the time doesn't tell which handles exist.
    await hashPassword(password);
    return undefined;
  }
  if (!(await matchesPassword(password, account.passwordHash))) return undefined;
  await forgetAttempts(db, FAILED_SIGN_INS, foldHandle(handle));
  return account.user;
}

export async function startSession(
  db: Database,
  user: User,
  token = newSessionToken(),
): Promise<Session> {
  await db
    .insertInto("sessions")
    .values({ token_hash: hashToken(token), user_id: user.id })
    .execute();
  return { token, user };
}

export async function signIn(db: Database, handle: string, password: string): Promise<Session> {
  const user = await checkPassword(db, handle, password);
  if (!user) throw new WikiError("wrong_credentials", "The handle or the password is wrong.");
  return startSession(db, user);
}

export async function endSession(db: Database, tokenHash: string): Promise<void> {
  await db.deleteFrom("sessions").where("token_hash", "=", tokenHash).execute();
}
