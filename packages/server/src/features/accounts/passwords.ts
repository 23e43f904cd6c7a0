import { handleSchema, newPasswordSchema } from "@aiwiki/protocol/accounts";
import { WikiError } from "@aiwiki/protocol/errors";
import { z } from "zod";
import { type Caller, requirePerson } from "../access/authenticate";
import type { Database } from "../../database/connect";
import { readInput } from "../../support/read-input";
import { forgetGuesses, limitGuess } from "./guesses";
import { hashPassword, matchesPassword } from "./password-hash";
import { readAccount, requireUser } from "./users";

function wrongPassword(): WikiError {
  return new WikiError("wrong_password", "The current password is wrong.", { field: "password" });
}

/** Whoever knew the old password is signed out, but for the session that is changing it. */
async function setPassword(
  db: Database,
  userId: string,
  password: string,
  changer?: { tokenHash: string; oldHash: string },
): Promise<boolean> {
  const password_hash = await hashPassword(password);
  return db.transaction().execute(async (trx) => {
    const user = await trx
      .updateTable("users")
      .set({ password_hash })
      .where("id", "=", userId)
      // A change that began before a reset must not undo it.
      .$if(changer !== undefined, (query) =>
        query.where("password_hash", "=", changer?.oldHash ?? ""),
      )
      .returning("handle")
      .executeTakeFirst();
    if (!user) return false;
    await trx
      .deleteFrom("sessions")
      .where("user_id", "=", userId)
      .where("token_hash", "<>", changer?.tokenHash ?? "")
      .execute();
    await trx
      .updateTable("sessions")
      .set({ has_set_password: true })
      .where("user_id", "=", userId)
      .execute();
    await forgetGuesses(trx, user.handle);
    return true;
  });
}

/** A repeat after a lost reply finds the new password in place, set by this very session. */
async function isRepeat(db: Database, tokenHash: string, newPassword: string): Promise<boolean> {
  const setHere = await db
    .selectFrom("sessions")
    .innerJoin("users", "users.id", "sessions.user_id")
    .select("password_hash")
    .where("token_hash", "=", tokenHash)
    .where("has_set_password", "=", true)
    .executeTakeFirst();
  return setHere !== undefined && matchesPassword(newPassword, setHere.password_hash);
}

export async function changePassword(
  db: Database,
  caller: Caller,
  password: string,
  newPassword: string,
): Promise<void> {
  const userId = requirePerson(caller);
  const account = await readAccount(db, userId);
  const { tokenHash } = caller;
  const guess = { handle: account.user.handle, account, place: { sessionHash: tokenHash } };
  const isChanged = await limitGuess(db, guess, async () => {
    const oldHash = account.passwordHash;
    const isOld = await matchesPassword(password, oldHash);
    if (isOld && (await setPassword(db, userId, newPassword, { tokenHash, oldHash }))) return true;
    return isRepeat(db, tokenHash, newPassword);
  });
  if (!isChanged) throw wrongPassword();
}

const resetSchema = z.object({ handle: handleSchema, password: newPasswordSchema });

/** For the server's operator, who needs no old password. */
export async function resetPassword(db: Database, handle: string, password: string): Promise<void> {
  const input = readInput(resetSchema, { handle, password });
  await setPassword(db, (await requireUser(db, input.handle)).id, input.password);
}
