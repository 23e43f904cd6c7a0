import { handleSchema, newPasswordSchema, type User } from "@aiwiki/protocol/accounts";
import { WikiError } from "@aiwiki/protocol/errors";
import { z } from "zod";
import { type Caller, requirePerson } from "../access/authenticate";
import type { Database } from "../database/connect";
import { readInput } from "../read-input";
import { hashPassword } from "./password-hash";
import { forgetAttempts } from "./rate-limit";
import { checkPassword, FAILED_SIGN_INS } from "./sessions";
import { foldHandle, requireUser } from "./users";

/** Whoever knew the old password is signed out. */
async function setPassword(
  db: Database,
  user: User,
  password: string,
  keptTokenHash = "",
): Promise<void> {
  const hash = await hashPassword(password);
  await db.transaction().execute(async (trx) => {
    await trx.updateTable("users").set({ password_hash: hash }).where("id", "=", user.id).execute();
    await trx
      .deleteFrom("sessions")
      .where("user_id", "=", user.id)
      .where("token_hash", "<>", keptTokenHash)
      .execute();
    await forgetAttempts(trx, FAILED_SIGN_INS, foldHandle(user.handle));
  });
}

export async function changePassword(
  db: Database,
  caller: Caller,
  password: string,
  newPassword: string,
): Promise<void> {
  const { handle } = await db
    .selectFrom("users")
    .select("handle")
    .where("id", "=", requirePerson(caller))
    .executeTakeFirstOrThrow();
  const user = await checkPassword(db, handle, password);
  if (!user)
    throw new WikiError("wrong_password", "The current password is wrong.", { field: "password" });
  await setPassword(db, user, newPassword, caller.tokenHash);
}

const resetSchema = z.object({ handle: handleSchema, password: newPasswordSchema });

/** For the server's operator, who needs no old password. */
export async function resetPassword(db: Database, handle: string, password: string): Promise<void> {
  const input = readInput(resetSchema, { handle, password });
  await setPassword(db, await requireUser(db, input.handle), input.password);
}
