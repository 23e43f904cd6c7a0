import { randomBytes } from "node:crypto";
import type { Session, signUpSchema } from "@aiwiki/protocol/accounts";
import { WikiError } from "@aiwiki/protocol/errors";
import type { z } from "zod";
import { hashToken } from "../access/tokens";
import type { Database } from "../database/connect";
import { hashPassword } from "./password-hash";
import { countAttempt, forgetAttempts, type RateLimit } from "./rate-limit";
import { startSession } from "./sessions";
import { createUser } from "./users";

export interface SignUpPolicy {
  code: string;
  isOpen: boolean;
}

const WRONG_CODES: RateLimit = { what: "wrong sign-up codes", attempts: 30, seconds: 300 };

/** The code that was generated at the first start. Servers that start together agree on one. */
export async function storedSignUpCode(db: Database): Promise<string> {
  const { value } = await db
    .insertInto("settings")
    .values({ name: "sign_up_code", value: randomBytes(10).toString("hex") })
    .onConflict((conflict) => conflict.column("name").doUpdateSet({ name: "sign_up_code" }))
    .returning("value")
    .executeTakeFirstOrThrow();
  return value;
}

async function requireCode(
  db: Database,
  policy: SignUpPolicy,
  given: string,
  remoteAddress: string,
): Promise<void> {
  await countAttempt(db, WRONG_CODES, remoteAddress);
  // Comparing hashes gives away nothing through timing. Phones capitalise what is typed.
  if (hashToken(given.toLowerCase()) !== hashToken(policy.code.trim().toLowerCase())) {
    throw new WikiError(
      "wrong_sign_up_code",
      "The sign-up code is missing or wrong. Ask someone on this server for the sign-up link.",
      { field: "code" },
    );
  }
  await forgetAttempts(db, WRONG_CODES, remoteAddress);
}

export async function signUp(
  db: Database,
  policy: SignUpPolicy,
  { handle, password, code = "", display_name = handle }: z.infer<typeof signUpSchema>,
  remoteAddress: string,
): Promise<Session> {
  if (!policy.isOpen) await requireCode(db, policy, code, remoteAddress);
  const passwordHash = await hashPassword(password);
  return db
    .transaction()
    .execute(async (trx) =>
      startSession(trx, await createUser(trx, { handle, display_name }, passwordHash)),
    );
}
